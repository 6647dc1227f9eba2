// Four 16-bit stereo loops of this rate and duration total 15.9 MB, under the 16 MB budget.
export const SAMPLE_RATE = 22_050;
export const LOOP_SECONDS = 45;

/** The samples of one channel, where full scale is ±1. */
export type Signal = Float64Array;
export type StereoSignal = readonly [left: Signal, right: Signal];
export type Channel = 0 | 1;

/** A value as a function of time in seconds. */
export type Curve = (time: number) => number;

export function convertToFrames(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE);
}

/** Returns a new signal of the results of `transform`, which is called in time order. */
export function mapSignal(
  signal: Signal,
  transform: (sample: number, time: number) => number,
): Signal {
  const output = new Float64Array(signal.length);
  for (let index = 0; index < signal.length; index++) {
    output[index] = transform(signal[index]!, index / SAMPLE_RATE);
  }
  return output;
}

/** Samples `curve` over `durationSeconds`, by default one loop. */
export function createSignal(curve: Curve, durationSeconds: number = LOOP_SECONDS): Signal {
  return mapSignal(new Float64Array(convertToFrames(durationSeconds)), (_, time) => curve(time));
}

export function createStereo(createChannel: (channel: Channel) => Signal): StereoSignal {
  return [createChannel(0), createChannel(1)];
}
