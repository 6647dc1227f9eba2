import { createBirdsong, type SongType } from './birdsong';
import { applyBandPass, applyLowPass } from './dsp/filters';
import { applyGain, mixClips, mixSignals, type Clip } from './dsp/mixing';
import { createPeriodicCurve, createRandomCurve, interpolateValue } from './dsp/modulation';
import { createPinkNoise } from './dsp/noise';
import { applyReverb, type ReverbOptions } from './dsp/reverb';
import { createStereo, type Curve, type Signal, type StereoSignal } from './dsp/signal';

interface Bird extends Omit<Clip, 'samples'> {
  songType: SongType;
}

const WIND_STRENGTHS = [
  0.6, 0.55, 0.25, 0.5, 0.9, 0.65, 0.3, 0.15, 0.45, 0.35, 0.75, 1, 0.55, 0.2, 0.3, 0.6,
];
// Each gust reaches the right channel first, so it seems to travel through the trees.
const GUST_LEAD_SECONDS = 0.7;
const LEAF_BANDS_HZ = [1800, 3200, 5200];

const BIRDS: readonly Bird[] = [
  { songType: 'warble', startTime: 3.9, gain: 0.13, pan: -0.6 },
  { songType: 'whistle', startTime: 8.1, gain: 0.08, pan: 0.7 },
  { songType: 'trill', startTime: 15.6, gain: 0.1, pan: 0.3 },
  { songType: 'coo', startTime: 19.2, gain: 0.11, pan: -0.3 },
  { songType: 'warble', startTime: 24.8, gain: 0.1, pan: -0.5 },
  { songType: 'whistle', startTime: 35.3, gain: 0.06, pan: 0.6 },
  { songType: 'warble', startTime: 38.6, gain: 0.08, pan: 0.2 },
];

const REVERB: ReverbOptions = {
  tailSeconds: 1.6,
  tailGain: 0.04,
  dampingHz: 4000,
  echoes: [{ delaySeconds: 0.14, gain: 0.25 }],
};

function createWind(strength: Curve, random: () => number): Signal {
  const wind = applyBandPass(
    createPinkNoise(random),
    (time) => interpolateValue(280, 620, strength(time)),
    0.9,
  );
  return applyGain(wind, (time) => interpolateValue(0.17, 0.45, strength(time)));
}

/** High noise, modulated at the rates of swaying branches and of fluttering leaves. */
function createLeaves(centerHz: number, strength: Curve, random: () => number): Signal {
  const sway = createRandomCurve(random, 2.5);
  const flutter = createRandomCurve(random, interpolateValue(30, 60, random()));
  const rustle = applyLowPass(applyBandPass(createPinkNoise(random), centerHz, 1.2), 7000);
  return applyGain(
    rustle,
    (time) =>
      interpolateValue(0.1, 0.55, strength(time) ** 2) *
      interpolateValue(0.6, 1, sway(time)) *
      interpolateValue(0.25, 1, flutter(time) ** 2),
  );
}

/** Gusts of wind in leaves, with sparse and distant birds. */
export function createForest(random: () => number): StereoSignal {
  const songs = BIRDS.map(({ songType, ...position }) => ({
    ...position,
    samples: createBirdsong(songType, random),
  }));
  const gusts = createPeriodicCurve(WIND_STRENGTHS);

  return createStereo((channel) => {
    const strength: Curve = (time) => gusts(time + channel * GUST_LEAD_SECONDS);
    const distantSongs = songs.map((song) => applyReverb(song, REVERB, random));
    return mixSignals([
      createWind(strength, random),
      ...LEAF_BANDS_HZ.map((centerHz) => createLeaves(centerHz, strength, random)),
      mixClips(distantSongs, channel),
    ]);
  });
}
