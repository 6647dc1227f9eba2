import {
  convertToFrames,
  createSignal,
  mapSignal,
  type Channel,
  type Curve,
  type Signal,
} from './signal';

/** A short mono sound positioned in the loop. */
export interface Clip {
  samples: Signal;
  startTime: number;
  gain: number;
  pan: number;
}

export function applyGain(signal: Signal, gain: number | Curve): Signal {
  const getGain = typeof gain === 'number' ? (): number => gain : gain;
  return mapSignal(signal, (sample, time) => sample * getGain(time));
}

/** Returns the constant-power gain of `channel` for a `pan` from -1 (left) to 1 (right). */
export function getPanGain(pan: number, channel: Channel): number {
  const angle = ((pan + 1) * Math.PI) / 4;
  return channel === 0 ? Math.cos(angle) : Math.sin(angle);
}

/** Sums `signals`, each of which is one loop long. */
export function mixSignals(signals: readonly Signal[]): Signal {
  const output = createSignal(() => 0);
  for (const signal of signals) {
    for (let index = 0; index < output.length; index++) {
      output[index]! += signal[index]!;
    }
  }
  return output;
}

/** Mixes `clips` into one channel of a loop. A clip that overruns the end wraps to the start. */
export function mixClips(clips: readonly Clip[], channel: Channel): Signal {
  const output = createSignal(() => 0);
  for (const clip of clips) {
    const startIndex = convertToFrames(clip.startTime);
    const gain = clip.gain * getPanGain(clip.pan, channel);
    clip.samples.forEach((sample, offset) => {
      output[(startIndex + offset) % output.length]! += sample * gain;
    });
  }
  return output;
}
