import { readFileSync } from 'node:fs';
import path from 'node:path';

import { applyHighPass } from '../dsp/filters';
import { measureLoudness, measureRms } from '../dsp/loudness';
import { applyGain, mixSignals } from '../dsp/mixing';
import { convertToFrames, SAMPLE_RATE, type Signal, type StereoSignal } from '../dsp/signal';

const SOUNDS_DIRECTORY = path.join(__dirname, '../../../assets/sounds');
const HEADER_BYTES = 44;
const FULL_SCALE = 32_768;

function decodeChannels(file: Buffer): StereoSignal {
  const samples = new Int16Array(new Uint8Array(file).buffer, HEADER_BYTES);
  const left = new Float64Array(samples.length / 2);
  const right = new Float64Array(samples.length / 2);
  for (let index = 0; index < left.length; index++) {
    left[index] = samples[2 * index]! / FULL_SCALE;
    right[index] = samples[2 * index + 1]! / FULL_SCALE;
  }
  return [left, right];
}

/** Returns `durationSeconds` of looped playback, centered on the seam. */
function sliceSeam(signal: Signal, durationSeconds: number): Signal {
  const frameCount = convertToFrames(durationSeconds / 2);
  return Float64Array.from([...signal.slice(-frameCount), ...signal.slice(0, frameCount)]);
}

/** Returns the RMS difference between adjacent samples. */
function measureRmsStep(signal: Signal): number {
  const steps = signal.slice(1).map((sample, index) => sample - signal[index]!);
  return 10 ** (measureRms([steps]) / 20);
}

function getRange(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}

const sounds = ['ocean', 'forest', 'cave', 'cosmos'].map((name) => {
  const file = readFileSync(path.join(SOUNDS_DIRECTORY, `${name}.wav`));
  return { name, file, channels: decodeChannels(file) };
});

describe.each(sounds)('the $name loop', ({ file, channels }) => {
  it('is a 16-bit stereo PCM WAV file', () => {
    expect({
      container: file.toString('ascii', 0, 4),
      format: file.toString('ascii', 8, 12),
      formatTag: file.readUInt16LE(20),
      channelCount: file.readUInt16LE(22),
      sampleRate: file.readUInt32LE(24),
      bitsPerSample: file.readUInt16LE(34),
      dataBytes: file.readUInt32LE(40),
    }).toEqual({
      container: 'RIFF',
      format: 'WAVE',
      formatTag: 1,
      channelCount: 2,
      sampleRate: SAMPLE_RATE,
      bitsPerSample: 16,
      dataBytes: file.length - HEADER_BYTES,
    });
  });

  it('lasts at least 45 seconds', () => {
    expect(channels[0].length / SAMPLE_RATE).toBeGreaterThanOrEqual(45);
  });

  it('has no step at the seam above 3 times the RMS step around it', () => {
    for (const signal of channels) {
      const seamStep = Math.abs(signal[0]! - signal.at(-1)!);
      expect(seamStep).toBeLessThan(3 * measureRmsStep(sliceSeam(signal, 0.2)));
    }
  });

  it.each([
    { windowSeconds: 0.02, referenceSeconds: 0.2 },
    { windowSeconds: 0.2, referenceSeconds: 2 },
    { windowSeconds: 1, referenceSeconds: 10 },
  ])(
    'has no dip in the $windowSeconds s around the seam',
    ({ windowSeconds, referenceSeconds }) => {
      const seamDb = measureRms(channels.map((signal) => sliceSeam(signal, windowSeconds)));
      const referenceDb = measureRms(channels.map((signal) => sliceSeam(signal, referenceSeconds)));
      expect(seamDb).toBeGreaterThan(referenceDb - 2);
    },
  );

  it('has no sample above -1 dBFS', () => {
    const limit = 10 ** (-1 / 20);
    for (const signal of channels) {
      expect(signal.find((sample) => sample > limit || sample < -limit)).toBeUndefined();
    }
  });

  it('exceeds -30 dBFS in mono above 200 Hz, as a phone speaker plays it', () => {
    const mono = applyGain(mixSignals(channels), 0.5);
    expect(measureRms([applyHighPass(mono, 200)])).toBeGreaterThan(-30);
  });
});

describe('the four loops', () => {
  it('total at most 16 MB', () => {
    const totalBytes = sounds.reduce((sum, { file }) => sum + file.length, 0);
    expect(totalBytes).toBeLessThanOrEqual(16_000_000);
  });

  it('are within 2 dB of each other in RMS level', () => {
    expect(getRange(sounds.map(({ channels }) => measureRms(channels)))).toBeLessThan(2);
  });

  it('are within 2 dB of each other in K-weighted loudness', () => {
    expect(getRange(sounds.map(({ channels }) => measureLoudness(channels)))).toBeLessThan(2);
  });
});
