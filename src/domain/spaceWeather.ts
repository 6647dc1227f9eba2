import * as v from 'valibot';

import { HOUR_MS, MINUTE_MS, type Timestamp } from '@/core/time';

export interface SpaceWeather {
  kp: number;
  /** The start of the three-hour interval that `kp` covers. */
  kpTime: Timestamp;
  /** In km/s. */
  windSpeed: number;
  /** In protons per cm³. */
  windDensity: number;
  windTime: Timestamp;
  fetchedAt: Timestamp;
}

export type KpLevel = 'quiet' | 'active' | 'storm';

// The wind ranges admit extreme storms and exclude fill values such as -9999.
export const kpSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(9));
export const windSpeedSchema = v.pipe(v.number(), v.minValue(100), v.maxValue(5000));
export const windDensitySchema = v.pipe(v.number(), v.minValue(0), v.maxValue(500));

const ACTIVE_MIN_KP = 4;
const STORM_MIN_KP = 5;

const CACHE_TTL_MS = 15 * MINUTE_MS;
// A Kp value is published after its interval ends, so the newest is 3–6 hours old.
const KP_MAX_AGE_MS = 6 * HOUR_MS;
const WIND_MAX_AGE_MS = 15 * MINUTE_MS;

export function getKpLevel(kp: number): KpLevel {
  if (kp >= STORM_MIN_KP) return 'storm';
  return kp >= ACTIVE_MIN_KP ? 'active' : 'quiet';
}

/** A `fetchedAt` after `now` means that the clock was set back, and counts as expired. */
export function isCacheFresh(weather: SpaceWeather, now: Timestamp): boolean {
  const ageMs = now - weather.fetchedAt;
  return ageMs >= 0 && ageMs < CACHE_TTL_MS;
}

export function isKpStale(weather: SpaceWeather, now: Timestamp): boolean {
  return now - weather.kpTime > KP_MAX_AGE_MS;
}

export function isWindStale(weather: SpaceWeather, now: Timestamp): boolean {
  return now - weather.windTime > WIND_MAX_AGE_MS;
}
