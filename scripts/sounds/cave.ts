import { createChirp } from './dsp/chirp';
import { applyBandPass, applyLowPass } from './dsp/filters';
import { applyGain, mixClips, mixSignals, type Clip } from './dsp/mixing';
import { createEnvelope, createRandomCurve, interpolateValue } from './dsp/modulation';
import { createPinkNoise } from './dsp/noise';
import { applyReverb, type ReverbOptions } from './dsp/reverb';
import { createStereo, LOOP_SECONDS, type Signal, type StereoSignal } from './dsp/signal';

interface DripSource {
  dripCount: number;
  pitchHz: number;
  gain: number;
  pan: number;
}

const AIR_RESONANCES = [
  { centerHz: 95, q: 2, gain: 0.8 },
  { centerHz: 165, q: 5, gain: 1 },
  { centerHz: 270, q: 6, gain: 1 },
  { centerHz: 415, q: 7, gain: 0.8 },
  { centerHz: 610, q: 7, gain: 0.4 },
];

// The counts are coprime, so the sources never fall into a shared rhythm.
const DRIP_SOURCES: readonly DripSource[] = [
  { dripCount: 9, pitchHz: 1050, gain: 0.9, pan: -0.4 },
  { dripCount: 7, pitchHz: 1650, gain: 0.55, pan: 0.6 },
  { dripCount: 4, pitchHz: 680, gain: 0.8, pan: 0.15 },
];

const REVERB: ReverbOptions = {
  tailSeconds: 5,
  tailGain: 0.02,
  dampingHz: 2800,
  echoes: [
    { delaySeconds: 0.29, gain: 0.6 },
    { delaySeconds: 0.61, gain: 0.36 },
    { delaySeconds: 0.95, gain: 0.2 },
    { delaySeconds: 1.31, gain: 0.11 },
  ],
};

/** Low noise through resonances whose levels drift independently. */
function createAir(random: () => number): Signal {
  const resonances = AIR_RESONANCES.map(({ centerHz, q, gain }) => {
    const drift = createRandomCurve(random, 0.2);
    const resonance = applyBandPass(createPinkNoise(random), centerHz, q);
    return applyGain(resonance, (time) => gain * interpolateValue(0.5, 1, drift(time)));
  });
  return applyLowPass(mixSignals(resonances), 900);
}

/** A drop traps a bubble, which rings as a damped sine of rising pitch. Small ones decay faster. */
function createDrip(pitchHz: number): Signal {
  const decaySeconds = 22 / pitchHz;
  const durationSeconds = 8 * decaySeconds;
  return createChirp(
    durationSeconds,
    (time) => pitchHz * interpolateValue(1, 2.4, time / durationSeconds),
    createEnvelope(0.002, decaySeconds),
  );
}

function createDrips(source: DripSource, random: () => number): Clip[] {
  const intervalSeconds = LOOP_SECONDS / source.dripCount;
  return Array.from({ length: source.dripCount }, (_, index) => ({
    samples: createDrip(source.pitchHz * interpolateValue(0.85, 1.15, random())),
    startTime: (index + interpolateValue(0.15, 0.85, random())) * intervalSeconds,
    gain: source.gain * interpolateValue(0.6, 1, random()),
    pan: source.pan,
  }));
}

/** Low, resonant air and echoing drips. */
export function createCave(random: () => number): StereoSignal {
  const drips = DRIP_SOURCES.flatMap((source) => createDrips(source, random));
  return createStereo((channel) => {
    const echoingDrips = drips.map((drip) => applyReverb(drip, REVERB, random));
    return mixSignals([createAir(random), mixClips(echoingDrips, channel)]);
  });
}
