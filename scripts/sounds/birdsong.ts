import { createChirp } from './dsp/chirp';
import { easeInOut, interpolateValue } from './dsp/modulation';
import { convertToFrames, type Signal } from './dsp/signal';

const VIBRATO_HZ = 32;
const VIBRATO_DEPTH = 0.008;

interface Note {
  startHz: number;
  endHz: number;
  durationSeconds: number;
  restSeconds: number;
  gain: number;
}

export type SongType = 'whistle' | 'warble' | 'trill' | 'coo';

function createWhistleNotes(): Note[] {
  return [
    { startHz: 3350, endHz: 3200, durationSeconds: 0.4, restSeconds: 0.1, gain: 1 },
    { startHz: 2760, endHz: 2700, durationSeconds: 0.48, restSeconds: 0, gain: 0.85 },
  ];
}

function createWarbleNotes(random: () => number): Note[] {
  return Array.from({ length: Math.round(interpolateValue(5, 9, random())) }, () => {
    const startHz = interpolateValue(1800, 3000, random());
    return {
      startHz,
      endHz: startHz * interpolateValue(0.75, 1.35, random()),
      durationSeconds: interpolateValue(0.08, 0.24, random()),
      restSeconds: interpolateValue(0.02, 0.12, random()),
      gain: interpolateValue(0.6, 1, random()),
    };
  });
}

function createTrillNotes(random: () => number): Note[] {
  const noteCount = Math.round(interpolateValue(10, 16, random()));
  return Array.from({ length: noteCount }, (_, index) => {
    const progress = (index + 0.5) / noteCount;
    return {
      startHz: interpolateValue(4600, 4000, progress),
      endHz: interpolateValue(3400, 2900, progress),
      durationSeconds: 0.055,
      restSeconds: 0.035,
      gain: Math.sin(Math.PI * progress),
    };
  });
}

function createCooNotes(): Note[] {
  return [
    { startHz: 500, endHz: 680, durationSeconds: 0.38, restSeconds: 0.02, gain: 0.9 },
    { startHz: 600, endHz: 530, durationSeconds: 0.45, restSeconds: 0.35, gain: 1 },
    { startHz: 545, endHz: 515, durationSeconds: 0.45, restSeconds: 0.25, gain: 0.8 },
    { startHz: 540, endHz: 505, durationSeconds: 0.45, restSeconds: 0, gain: 0.65 },
  ];
}

const NOTE_FACTORIES: Record<SongType, (random: () => number) => Note[]> = {
  whistle: createWhistleNotes,
  warble: createWarbleNotes,
  trill: createTrillNotes,
  coo: createCooNotes,
};

function renderNote(note: Note, pitchRatio: number): number[] {
  const tone = createChirp(
    note.durationSeconds,
    (time) => {
      const glideHz = interpolateValue(
        note.startHz,
        note.endHz,
        easeInOut(time / note.durationSeconds),
      );
      const vibrato = 1 + VIBRATO_DEPTH * Math.sin(2 * Math.PI * VIBRATO_HZ * time);
      return glideHz * vibrato * pitchRatio;
    },
    (time) => note.gain * Math.sin((Math.PI * time) / note.durationSeconds),
  );
  const rest = new Float64Array(convertToFrames(note.restSeconds));
  return [...tone, ...rest];
}

/** Returns one phrase, transposed at random so that no two are identical. */
export function createBirdsong(songType: SongType, random: () => number): Signal {
  const pitchRatio = interpolateValue(0.92, 1.08, random());
  const notes = NOTE_FACTORIES[songType](random);
  return Float64Array.from(notes.flatMap((note) => renderNote(note, pitchRatio)));
}
