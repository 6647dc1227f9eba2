import { applyBandPass, applyLowPass } from './dsp/filters';
import { applyGain, getPanGain, mixSignals } from './dsp/mixing';
import { createEnvelope, createRandomCurve, interpolateValue, repeatCurve } from './dsp/modulation';
import { createPinkNoise } from './dsp/noise';
import { createStereo, type Channel, type Signal, type StereoSignal } from './dsp/signal';

interface Wave {
  breakTime: number;
  /** From 0 to 1. A larger wave is louder, brighter and slower. */
  size: number;
  pan: number;
}

// The last wave is still washing in at the seam, so the loop does not restart in a lull.
const WAVES: readonly Wave[] = [
  { breakTime: 6.4, size: 0.8, pan: -0.25 },
  { breakTime: 14.6, size: 1, pan: 0.15 },
  { breakTime: 25.7, size: 0.62, pan: -0.1 },
  { breakTime: 32.5, size: 0.92, pan: -0.3 },
  { breakTime: 42.4, size: 0.74, pan: 0.3 },
];

/** A low rumble that builds until the wave breaks. */
function createSwell({ breakTime, size }: Wave, random: () => number): Signal {
  const riseSeconds = 4 * size;
  const envelope = repeatCurve(createEnvelope(riseSeconds + 0.5, 1.2), breakTime - riseSeconds);
  const rumble = applyLowPass(createPinkNoise(random), (time) =>
    interpolateValue(250, 850, envelope(time)),
  );
  return applyGain(rumble, (time) => 0.45 * envelope(time));
}

/** A broadband crash that darkens as it decays. */
function createBreak({ breakTime, size }: Wave, random: () => number): Signal {
  const envelope = repeatCurve(createEnvelope(1.4, 2.8 * size), breakTime);
  const turbulence = createRandomCurve(random, 7);
  const crash = applyLowPass(createPinkNoise(random), (time) =>
    interpolateValue(700, 3800 * size, envelope(time)),
  );
  return applyGain(crash, (time) => envelope(time) * interpolateValue(0.6, 0.8, turbulence(time)));
}

/** A grainy hiss that rises in pitch as the water drains back over the sand. */
function createBackwash({ breakTime, size }: Wave, random: () => number): Signal {
  const envelope = repeatCurve(createEnvelope(3.8 * size, 1.8), breakTime + 1);
  const waterDepth = repeatCurve(createEnvelope(0.5, 5 * size), breakTime);
  const grain = createRandomCurve(random, 90);
  const hiss = applyBandPass(
    createPinkNoise(random),
    (time) => interpolateValue(4200, 900, waterDepth(time)),
    0.7,
  );
  return applyGain(hiss, (time) => envelope(time) * interpolateValue(0.3, 0.6, grain(time) ** 2));
}

function createWave(wave: Wave, channel: Channel, random: () => number): Signal {
  const incoming = mixSignals([createSwell(wave, random), createBreak(wave, random)]);
  return mixSignals([
    applyGain(incoming, wave.size * getPanGain(wave.pan, channel)),
    applyGain(createBackwash(wave, random), wave.size * getPanGain(-wave.pan, channel)),
  ]);
}

function createDistantSurf(random: () => number): Signal {
  const level = createRandomCurve(random, 0.4);
  const surf = applyLowPass(createPinkNoise(random), 800);
  return applyGain(surf, (time) => interpolateValue(0.13, 0.17, level(time)));
}

/** Uneven swells that break and draw back, over distant surf. */
export function createOcean(random: () => number): StereoSignal {
  return createStereo((channel) =>
    mixSignals([
      createDistantSurf(random),
      ...WAVES.map((wave) => createWave(wave, channel, random)),
    ]),
  );
}
