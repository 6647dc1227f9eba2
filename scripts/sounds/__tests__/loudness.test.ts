import { measureLoudness, measureRms } from '../dsp/loudness';
import { createSignal, type Signal } from '../dsp/signal';

function createSine(frequencyHz: number): Signal {
  return createSignal((time) => Math.sin(2 * Math.PI * frequencyHz * time), 1);
}

describe('measureRms', () => {
  it('returns -3.01 dBFS for a full-scale sine', () => {
    expect(measureRms([createSine(997)])).toBeCloseTo(-3.01);
  });
});

describe('measureLoudness', () => {
  it('returns -3.01 LUFS within 0.1 dB for a full-scale 997 Hz sine', () => {
    expect(Math.abs(measureLoudness([createSine(997)]) + 3.01)).toBeLessThan(0.1);
  });

  it('weights 8 kHz 4 dB above 400 Hz', () => {
    const differenceDb = measureLoudness([createSine(8000)]) - measureLoudness([createSine(400)]);
    expect(Math.abs(differenceDb - 4)).toBeLessThan(0.1);
  });
});
