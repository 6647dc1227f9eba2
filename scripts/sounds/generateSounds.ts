import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createRandom } from '../random';
import { createCave } from './cave';
import { createCosmos } from './cosmos';
import { measureLoudness, measureRms, normalizeLevel } from './dsp/loudness';
import { encodeWav } from './encodeWav';
import { createForest } from './forest';
import { createOcean } from './ocean';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/sounds');
const TARGET_LEVEL_DB = -21;

const SOUNDS = [
  { fileName: 'ocean.wav', seed: 1, createSound: createOcean },
  { fileName: 'forest.wav', seed: 2, createSound: createForest },
  { fileName: 'cave.wav', seed: 3, createSound: createCave },
  { fileName: 'cosmos.wav', seed: 4, createSound: createCosmos },
];

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const { fileName, seed, createSound } of SOUNDS) {
  const sound = normalizeLevel(createSound(createRandom(seed)), TARGET_LEVEL_DB);
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), encodeWav(sound));
  console.log(
    `${fileName}: ${measureRms(sound).toFixed(1)} dBFS RMS, ${measureLoudness(sound).toFixed(1)} LUFS`,
  );
}
