import { DAY_MS, type Timestamp } from '@/core/time';

export interface MoonPhase {
  name: string;
  /** The illuminated fraction of the disc, 0–1. */
  illumination: number;
  /** The position in the synodic month: 0 is new and 0.5 is full. */
  cycleFraction: number;
}

const SYNODIC_MONTH_DAYS = 29.530588;
const REFERENCE_NEW_MOON: Timestamp = Date.UTC(2000, 0, 6, 18, 14);

// Eight equal sectors of the cycle; the first is centred on the new moon.
const PHASE_NAMES = [
  'New moon',
  'Waxing crescent',
  'First quarter',
  'Waxing gibbous',
  'Full moon',
  'Waning gibbous',
  'Last quarter',
  'Waning crescent',
] as const;

/** Models the mean moon, so `illumination` can differ from the true value by about 0.1. */
export function getMoonPhase(now: Timestamp): MoonPhase {
  const cycleCount = (now - REFERENCE_NEW_MOON) / (SYNODIC_MONTH_DAYS * DAY_MS);
  const cycleFraction = cycleCount - Math.floor(cycleCount);
  const sectorIndex = Math.round(cycleFraction * PHASE_NAMES.length);
  return {
    // The end of the cycle rounds past the last sector, into the next new moon.
    name: PHASE_NAMES[sectorIndex] ?? PHASE_NAMES[0],
    illumination: (1 - Math.cos(2 * Math.PI * cycleFraction)) / 2,
    cycleFraction,
  };
}
