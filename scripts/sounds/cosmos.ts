import { applyBandPass, applyLowPass } from './dsp/filters';
import { applyGain, mixSignals } from './dsp/mixing';
import { createOscillator, createPeriodicCurve, interpolateValue } from './dsp/modulation';
import { createPinkNoise } from './dsp/noise';
import { createSignal, createStereo, type Signal, type StereoSignal } from './dsp/signal';

interface Voice {
  /** The pitch as a multiple of ROOT_HZ. */
  ratio: number;
  /** Gains spaced evenly over the loop. */
  gains: readonly number[];
}

const ROOT_HZ = 72;
const HARMONIC_GAINS = [1, 0.35, 0.14, 0.05];
const DETUNED_GAIN = 0.22;
const NOISE_SWEEP_HZ = [420, 760, 340, 600];

// A major ninth chord in just intonation, which has no fast beating between shared harmonics.
// The roots and the fifth hold while the upper notes fade in and out in turn.
const VOICES: readonly Voice[] = [
  { ratio: 1, gains: [0.55, 0.65, 0.5] },
  { ratio: 2, gains: [0.8, 0.65, 0.8, 0.7] },
  { ratio: 3, gains: [0.65, 0.75, 0.5] },
  { ratio: 4, gains: [0.6, 0.35, 0.3, 0.6, 0.45] },
  { ratio: 5, gains: [0.2, 0.6, 0.35, 0.05, 0.05] },
  { ratio: 6, gains: [0.35, 0.1, 0.45, 0.5, 0.3] },
  { ratio: 7.5, gains: [0, 0.05, 0.28, 0.08, 0] },
  { ratio: 9, gains: [0.06, 0, 0, 0.16, 0.26] },
  { ratio: 12, gains: [0.05, 0.12, 0, 0, 0.03] },
];

/** A sine between two quieter, slightly detuned copies, which beat against it slowly. */
function createPartial(frequencyHz: number, random: () => number): Signal {
  // The phase depends only on the frequency, so equal partials cannot cancel in a mono downmix.
  // The square root keeps the harmonics from aligning into a pulse train, which would buzz.
  const center = createOscillator(frequencyHz, Math.sqrt(frequencyHz));
  const flat = createOscillator(frequencyHz - interpolateValue(0.06, 0.3, random()), random());
  const sharp = createOscillator(frequencyHz + interpolateValue(0.06, 0.3, random()), random());
  return createSignal((time) => center(time) + DETUNED_GAIN * (flat(time) + sharp(time)));
}

function createVoice({ ratio, gains }: Voice, random: () => number): Signal {
  const partials = HARMONIC_GAINS.map((gain, index) =>
    applyGain(createPartial(ROOT_HZ * ratio * (index + 1), random), gain),
  );
  return applyGain(mixSignals(partials), createPeriodicCurve(gains));
}

function createNoiseSweep(random: () => number): Signal {
  const sweep = applyBandPass(createPinkNoise(random), createPeriodicCurve(NOISE_SWEEP_HZ), 2);
  return applyGain(sweep, 0.7);
}

/** A slow, warm drone over a faint sweep of noise. */
export function createCosmos(random: () => number): StereoSignal {
  return createStereo(() => {
    const voices = VOICES.map((voice) => createVoice(voice, random));
    return applyLowPass(mixSignals([...voices, createNoiseSweep(random)]), 1400);
  });
}
