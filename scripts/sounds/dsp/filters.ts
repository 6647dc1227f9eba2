import { convertToFrames, mapSignal, SAMPLE_RATE, type Curve, type Signal } from './signal';

const WARM_UP_FRAMES = convertToFrames(1);
const RADIANS_PER_HZ = (2 * Math.PI) / SAMPLE_RATE;

/** The gains weight the filter's low-pass, band-pass and high-pass outputs, and default to 0. */
interface FilterOptions {
  frequencyHz: number | Curve;
  q: number;
  lowGain?: number;
  bandGain?: number;
  highGain?: number;
}

/**
 * Applies a second-order state-variable filter. The filter first runs over the end of `signal`,
 * so its state at index 0 is the state it has on a repeat and the output stays periodic.
 */
export function applyFilter(signal: Signal, options: FilterOptions): Signal {
  const { frequencyHz, q, lowGain = 0, bandGain = 0, highGain = 0 } = options;
  const getFrequency = typeof frequencyHz === 'number' ? (): number => frequencyHz : frequencyHz;
  let bandState = 0;
  let lowState = 0;

  function filterSample(sample: number, time: number): number {
    const integratorGain = Math.tan((RADIANS_PER_HZ * getFrequency(time)) / 2);
    const feedback = integratorGain + 1 / q;
    const high = (sample - feedback * bandState - lowState) / (1 + integratorGain * feedback);
    const band = bandState + integratorGain * high;
    const low = lowState + integratorGain * band;
    bandState = band + integratorGain * high;
    lowState = low + integratorGain * band;
    return lowGain * low + (bandGain * band) / q + highGain * high;
  }

  for (let index = Math.max(0, signal.length - WARM_UP_FRAMES); index < signal.length; index++) {
    filterSample(signal[index]!, index / SAMPLE_RATE);
  }
  return mapSignal(signal, filterSample);
}

export function applyLowPass(signal: Signal, cutoffHz: number | Curve): Signal {
  return applyFilter(signal, { frequencyHz: cutoffHz, q: Math.SQRT1_2, lowGain: 1 });
}

export function applyHighPass(signal: Signal, cutoffHz: number): Signal {
  return applyFilter(signal, { frequencyHz: cutoffHz, q: Math.SQRT1_2, highGain: 1 });
}

export function applyBandPass(signal: Signal, centerHz: number | Curve, q: number): Signal {
  return applyFilter(signal, { frequencyHz: centerHz, q, bandGain: 1 });
}
