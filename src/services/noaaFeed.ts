import * as v from 'valibot';

import type { Timestamp } from '@/core/time';
import { kpSchema, windDensitySchema, windSpeedSchema } from '@/domain/spaceWeather';

interface KpReading {
  time: Timestamp;
  kp: number;
}

export interface WindReading {
  time: Timestamp;
  speed: number;
  density: number;
}

const TIME_TAG_PATTERN = /^(\d{4}-\d{2}-\d{2})[T ](\d{2}:\d{2}:\d{2})(?:\.\d+)?Z?$/;

// Time tags are UTC, but most lack the "Z" and some the "T". Hermes parses only strict ISO 8601.
const timeTagSchema = v.pipe(
  v.string(),
  v.regex(TIME_TAG_PATTERN),
  v.transform((timeTag) => Date.parse(timeTag.replace(TIME_TAG_PATTERN, '$1T$2Z'))),
  v.finite(),
);

const numericSchema = v.union([v.number(), v.pipe(v.string(), v.decimal(), v.transform(Number))]);
const speedSchema = v.pipe(numericSchema, windSpeedSchema);
const densitySchema = v.pipe(numericSchema, windDensitySchema);

const kpRowSchema = v.pipe(
  v.object({ time_tag: timeTagSchema, Kp: v.pipe(numericSchema, kpSchema) }),
  v.transform((row): KpReading => ({ time: row.time_tag, kp: row.Kp })),
);

const propagatedRowSchema = v.pipe(
  v.object({ time_tag: timeTagSchema, speed: speedSchema, density: densitySchema }),
  v.transform((row): WindReading => ({
    time: row.time_tag,
    speed: row.speed,
    density: row.density,
  })),
);

// The rtsw feed interleaves several spacecraft; `active` marks the operational one.
const rtswRowSchema = v.pipe(
  v.object({
    active: v.literal(true),
    time_tag: timeTagSchema,
    proton_speed: speedSchema,
    proton_density: densitySchema,
  }),
  v.transform((row): WindReading => ({
    time: row.time_tag,
    speed: row.proton_speed,
    density: row.proton_density,
  })),
);

const windRowSchema = v.union([rtswRowSchema, propagatedRowSchema]);

/** Accepts two defects that occur in NOAA's files: trailing NUL bytes and bare `NaN` values. */
function parseLenientJson(body: string): unknown {
  const nulIndex = body.indexOf('\0');
  const json = nulIndex === -1 ? body : body.slice(0, nulIndex);
  return JSON.parse(json.replace(/\bNaN\b/g, 'null'));
}

/** Returns rows keyed by field name, from a list of objects or a table with a header row. */
function parseRows(body: string): unknown[] {
  const rows = parseLenientJson(body);
  if (!Array.isArray(rows)) throw new Error('The NOAA feed is not a JSON array.');

  const header: unknown = rows[0];
  if (!Array.isArray(header)) return rows;
  return rows
    .slice(1)
    .filter(Array.isArray)
    .map((cells) => Object.fromEntries(header.map((field, index) => [field, cells[index]])));
}

function parseNewestReading<Reading extends { time: Timestamp }>(
  body: string,
  rowSchema: v.GenericSchema<unknown, Reading>,
): Reading {
  let newest: Reading | null = null;
  for (const row of parseRows(body)) {
    const result = v.safeParse(rowSchema, row, { abortEarly: true });
    if (result.success && (newest === null || result.output.time > newest.time)) {
      newest = result.output;
    }
  }
  if (newest === null) throw new Error('The NOAA feed has no valid row.');
  return newest;
}

/** Returns the newest valid Kp reading. Throws if `body` is unparseable or has none. */
export function parseKpFeed(body: string): KpReading {
  return parseNewestReading(body, kpRowSchema);
}

/** Returns the newest valid wind reading. Throws if `body` is unparseable or has none. */
export function parseWindFeed(body: string): WindReading {
  return parseNewestReading(body, windRowSchema);
}
