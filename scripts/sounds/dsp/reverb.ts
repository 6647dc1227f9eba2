import { applyLowPass } from './filters';
import type { Clip } from './mixing';
import { createEnvelope } from './modulation';
import { convertToFrames, createSignal, type Signal } from './signal';

const TAIL_ATTACK_SECONDS = 0.05;
const MAX_ECHO_JITTER_SECONDS = 0.02;

export interface ReverbOptions {
  /** The time that the diffuse tail takes to fall by 60 dB. */
  tailSeconds: number;
  tailGain: number;
  /** The low-pass cutoff of the tail and the echoes. */
  dampingHz: number;
  echoes: readonly { delaySeconds: number; gain: number }[];
}

function createImpulseResponse(options: ReverbOptions, random: () => number): Signal {
  const envelope = createEnvelope(TAIL_ATTACK_SECONDS, options.tailSeconds / Math.log(1000));
  const reflections = createSignal(
    (time) => options.tailGain * envelope(time) * (2 * random() - 1),
    options.tailSeconds,
  );
  for (const { delaySeconds, gain } of options.echoes) {
    reflections[convertToFrames(delaySeconds + MAX_ECHO_JITTER_SECONDS * random())]! += gain;
  }
  const response = applyLowPass(reflections, options.dampingHz);
  response[0] = 1; // The direct sound.
  return response;
}

function convolveSignals(signal: Signal, response: Signal): Signal {
  const output = new Float64Array(signal.length + response.length - 1);
  for (const [index, sample] of signal.entries()) {
    for (let offset = 0; offset < response.length; offset++) {
      output[index + offset]! += sample * response[offset]!;
    }
  }
  return output;
}

/**
 * Extends `clip` with echoes and a diffuse tail. Each call draws a new impulse response, so one
 * call per channel gives a stereo reverb.
 */
export function applyReverb(clip: Clip, options: ReverbOptions, random: () => number): Clip {
  const response = createImpulseResponse(options, random);
  return { ...clip, samples: convolveSignals(clip.samples, response) };
}
