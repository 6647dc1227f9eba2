import { createSignal, SAMPLE_RATE, type Curve, type Signal } from './signal';

/** Returns a sine whose frequency and amplitude follow the given curves. */
export function createChirp(durationSeconds: number, frequencyHz: Curve, amplitude: Curve): Signal {
  let phase = 0;
  return createSignal((time) => {
    phase += (2 * Math.PI * frequencyHz(time)) / SAMPLE_RATE;
    return amplitude(time) * Math.sin(phase);
  }, durationSeconds);
}
