import { encodeWav } from '../encodeWav';

describe('encodeWav', () => {
  it('interleaves the left and right channels after the header', () => {
    const file = encodeWav([Float64Array.of(1, 0), Float64Array.of(-1, 0.5)]);
    const samples = [44, 46, 48, 50].map((offset) => file.readInt16LE(offset));
    expect(samples).toEqual([32_767, -32_767, 0, 16_384]);
  });

  it('throws for a sample above full scale', () => {
    expect(() => encodeWav([Float64Array.of(1.01), Float64Array.of(0)])).toThrow('out of range');
  });
});
