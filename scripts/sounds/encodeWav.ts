import { SAMPLE_RATE, type StereoSignal } from './dsp/signal';

const HEADER_BYTES = 44;
const CHUNK_HEADER_BYTES = 8;
const FORMAT_CHUNK_BYTES = 16;
const PCM_FORMAT_TAG = 1;
const BYTES_PER_SAMPLE = 2;
const INT16_MAX = 32_767;

/** Encodes `sound` as 16-bit PCM WAV. Throws a RangeError rather than clip a sample. */
export function encodeWav(sound: StereoSignal): Buffer {
  const bytesPerFrame = sound.length * BYTES_PER_SAMPLE;
  const dataBytes = sound[0].length * bytesPerFrame;
  const buffer = Buffer.alloc(HEADER_BYTES + dataBytes);

  buffer.write('RIFF', 0);
  buffer.writeUInt32LE(buffer.length - CHUNK_HEADER_BYTES, 4);
  buffer.write('WAVE', 8);
  buffer.write('fmt ', 12);
  buffer.writeUInt32LE(FORMAT_CHUNK_BYTES, 16);
  buffer.writeUInt16LE(PCM_FORMAT_TAG, 20);
  buffer.writeUInt16LE(sound.length, 22);
  buffer.writeUInt32LE(SAMPLE_RATE, 24);
  buffer.writeUInt32LE(SAMPLE_RATE * bytesPerFrame, 28);
  buffer.writeUInt16LE(bytesPerFrame, 32);
  buffer.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  buffer.write('data', 36);
  buffer.writeUInt32LE(dataBytes, 40);

  sound.forEach((signal, channel) => {
    signal.forEach((sample, index) => {
      const offset = HEADER_BYTES + index * bytesPerFrame + channel * BYTES_PER_SAMPLE;
      buffer.writeInt16LE(Math.round(sample * INT16_MAX), offset);
    });
  });
  return buffer;
}
