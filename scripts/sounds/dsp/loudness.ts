import { applyFilter } from './filters';
import { applyGain } from './mixing';
import { createStereo, type Signal, type StereoSignal } from './signal';

// ITU-R BS.1770 subtracts the gain that K-weighting has at 997 Hz.
const K_WEIGHTING_OFFSET_DB = -0.691;

function convertToGain(decibels: number): number {
  return 10 ** (decibels / 20);
}

function measurePower(signal: Signal): number {
  return signal.reduce((sum, sample) => sum + sample * sample, 0) / signal.length;
}

function sumPower(channels: readonly Signal[]): number {
  return channels.reduce((sum, signal) => sum + measurePower(signal), 0);
}

function applyKWeighting(signal: Signal): Signal {
  const shelved = applyFilter(signal, {
    frequencyHz: 1682,
    q: Math.SQRT1_2,
    lowGain: 1,
    bandGain: convertToGain(2),
    highGain: convertToGain(4),
  });
  return applyFilter(shelved, { frequencyHz: 38, q: 0.5, highGain: 1 });
}

/** Returns the RMS level of all channels in dBFS. */
export function measureRms(channels: readonly Signal[]): number {
  return 10 * Math.log10(sumPower(channels) / channels.length);
}

/** Returns the ungated K-weighted loudness in LUFS. */
export function measureLoudness(channels: readonly Signal[]): number {
  return K_WEIGHTING_OFFSET_DB + 10 * Math.log10(sumPower(channels.map(applyKWeighting)));
}

/**
 * Scales `sound` so that the mean of its RMS level and its loudness is `targetDb`. The two differ
 * more for bright sounds than for dark ones, so matching the mean keeps both close across sounds.
 */
export function normalizeLevel(sound: StereoSignal, targetDb: number): StereoSignal {
  const gain = convertToGain(targetDb - (measureRms(sound) + measureLoudness(sound)) / 2);
  return createStereo((channel) => applyGain(sound[channel], gain));
}
