import { applyBandPass, applyHighPass } from './filters';
import { applyGain, mixSignals } from './mixing';
import { createSignal, type Signal } from './signal';

const BAND_CENTERS_HZ = [80, 320, 1280, 5120];
const BAND_Q = 0.5;
const UNITY_GAIN_HZ = 1000;
// Phone speakers reproduce nothing this low, so it would only use up headroom.
const HIGH_PASS_HZ = 60;

/** Returns one loop of noise that falls by about 3 dB per octave. */
export function createPinkNoise(random: () => number): Signal {
  const whiteNoise = createSignal(() => 2 * random() - 1);
  const bands = BAND_CENTERS_HZ.map((centerHz) =>
    applyGain(applyBandPass(whiteNoise, centerHz, BAND_Q), Math.sqrt(UNITY_GAIN_HZ / centerHz)),
  );
  return applyHighPass(mixSignals(bands), HIGH_PASS_HZ);
}
