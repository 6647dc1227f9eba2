import { LOOP_SECONDS, type Curve } from './signal';

export function interpolateValue(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Rises from 0 to 1 along a half cosine. `fraction` is clamped to [0, 1]. */
export function easeInOut(fraction: number): number {
  const clampedFraction = Math.min(1, Math.max(0, fraction));
  return (1 - Math.cos(Math.PI * clampedFraction)) / 2;
}

/** Returns an envelope that eases from 0 to 1, then decays with time constant `decaySeconds`. */
export function createEnvelope(attackSeconds: number, decaySeconds: number): Curve {
  return (time) =>
    time < attackSeconds
      ? easeInOut(time / attackSeconds)
      : Math.exp((attackSeconds - time) / decaySeconds);
}

/** Restarts `curve` at `startTime` in every loop. `curve` must decay to 0 within one loop. */
export function repeatCurve(curve: Curve, startTime: number): Curve {
  return (time) => curve((time - startTime + LOOP_SECONDS) % LOOP_SECONDS);
}

/**
 * Returns a sine with `frequencyHz` rounded to a whole number of cycles per loop.
 * `phase` is in cycles.
 */
export function createOscillator(frequencyHz: number, phase: number): Curve {
  const cycleCount = Math.round(frequencyHz * LOOP_SECONDS);
  return (time) => Math.sin(2 * Math.PI * ((cycleCount * time) / LOOP_SECONDS + phase));
}

/** Returns a periodic curve that eases through `values`, spaced evenly over the loop. */
export function createPeriodicCurve(values: readonly number[]): Curve {
  return (time) => {
    const position = (time / LOOP_SECONDS) * values.length;
    const index = Math.floor(position);
    const start = values[index % values.length]!;
    const end = values[(index + 1) % values.length]!;
    return interpolateValue(start, end, easeInOut(position - index));
  };
}

/** Returns a periodic curve that eases to a new random value in [0, 1) at `rateHz`. */
export function createRandomCurve(random: () => number, rateHz: number): Curve {
  return createPeriodicCurve(Array.from({ length: Math.round(rateHz * LOOP_SECONDS) }, random));
}
