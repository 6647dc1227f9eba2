import * as v from 'valibot';

import { HOUR_MS, MINUTE_MS } from '@/core/time';

import {
  getKpLevel,
  isCacheFresh,
  isKpStale,
  isWindStale,
  kpSchema,
  windDensitySchema,
  windSpeedSchema,
  type SpaceWeather,
} from '../spaceWeather';

const WEATHER: SpaceWeather = {
  kp: 2.33,
  kpTime: Date.parse('2026-11-04T18:00:00Z'),
  windSpeed: 400,
  windDensity: 5,
  windTime: Date.parse('2026-11-04T21:55:00Z'),
  fetchedAt: Date.parse('2026-11-04T22:00:00Z'),
};

describe.each([
  { name: 'kpSchema', schema: kpSchema, valid: [0, 4.67, 9], invalid: [-0.01, 9.01] },
  { name: 'windSpeedSchema', schema: windSpeedSchema, valid: [250, 2500], invalid: [0, 9999.9] },
  { name: 'windDensitySchema', schema: windDensitySchema, valid: [0, 120], invalid: [-1, 999.9] },
])('$name', ({ schema, valid, invalid }) => {
  it.each(valid)('accepts %p', (value) => {
    expect(v.is(schema, value)).toBe(true);
  });

  it.each([...invalid, -9999, NaN, Infinity, '5', null])('rejects %p', (value) => {
    expect(v.is(schema, value)).toBe(false);
  });
});

describe('getKpLevel', () => {
  it.each([
    [0, 'quiet'],
    [3.67, 'quiet'],
    [4, 'active'],
    [4.67, 'active'],
    [5, 'storm'],
    [9, 'storm'],
  ])('classifies Kp %d as %s', (kp, expectedLevel) => {
    expect(getKpLevel(kp)).toBe(expectedLevel);
  });
});

describe('isCacheFresh', () => {
  it('is true for 15 minutes from fetchedAt', () => {
    expect(isCacheFresh(WEATHER, WEATHER.fetchedAt)).toBe(true);
    expect(isCacheFresh(WEATHER, WEATHER.fetchedAt + 15 * MINUTE_MS - 1)).toBe(true);
    expect(isCacheFresh(WEATHER, WEATHER.fetchedAt + 15 * MINUTE_MS)).toBe(false);
  });

  it('is false when fetchedAt is in the future', () => {
    expect(isCacheFresh(WEATHER, WEATHER.fetchedAt - 1)).toBe(false);
  });
});

describe('isKpStale', () => {
  it('is true more than 6 hours after kpTime', () => {
    expect(isKpStale(WEATHER, WEATHER.kpTime + 6 * HOUR_MS)).toBe(false);
    expect(isKpStale(WEATHER, WEATHER.kpTime + 6 * HOUR_MS + 1)).toBe(true);
  });
});

describe('isWindStale', () => {
  it('is true more than 15 minutes after windTime', () => {
    expect(isWindStale(WEATHER, WEATHER.windTime + 15 * MINUTE_MS)).toBe(false);
    expect(isWindStale(WEATHER, WEATHER.windTime + 15 * MINUTE_MS + 1)).toBe(true);
  });
});
