import { DAY_MS } from '@/core/time';

import { getMoonPhase } from '../moon';

const REFERENCE_NEW_MOON = Date.parse('2000-01-06T18:14:00Z');
const SYNODIC_MONTH_MS = 29.530588 * DAY_MS;

function getPhaseAfterCycles(cycleCount: number) {
  return getMoonPhase(REFERENCE_NEW_MOON + cycleCount * SYNODIC_MONTH_MS);
}

describe('getMoonPhase', () => {
  // Phase times from the US Naval Observatory, as republished by CraigChamberlain/moon-data.
  it.each([
    ['2026-01-03T10:03:00Z', 'Full moon'],
    ['2026-01-10T15:48:00Z', 'Last quarter'],
    ['2026-01-18T19:52:00Z', 'New moon'],
    ['2026-01-26T04:47:00Z', 'First quarter'],
    ['2027-12-13T16:09:00Z', 'Full moon'],
    ['2027-12-27T20:12:00Z', 'New moon'],
  ])('matches the published phase at %s: %s', (isoTime, expectedName) => {
    expect(getMoonPhase(Date.parse(isoTime)).name).toBe(expectedName);
  });

  it.each([
    { cycleFraction: 0, name: 'New moon', illumination: 0 },
    { cycleFraction: 0.125, name: 'Waxing crescent', illumination: 0.146 },
    { cycleFraction: 0.25, name: 'First quarter', illumination: 0.5 },
    { cycleFraction: 0.375, name: 'Waxing gibbous', illumination: 0.854 },
    { cycleFraction: 0.5, name: 'Full moon', illumination: 1 },
    { cycleFraction: 0.625, name: 'Waning gibbous', illumination: 0.854 },
    { cycleFraction: 0.75, name: 'Last quarter', illumination: 0.5 },
    { cycleFraction: 0.875, name: 'Waning crescent', illumination: 0.146 },
  ])('returns $name at $cycleFraction of the cycle', ({ cycleFraction, name, illumination }) => {
    expect(getPhaseAfterCycles(cycleFraction)).toEqual({
      name,
      illumination: expect.closeTo(illumination, 3),
      cycleFraction: expect.closeTo(cycleFraction, 6),
    });
  });

  it.each([
    [0.937, 'Waning crescent'],
    [0.938, 'New moon'],
    [1.062, 'New moon'],
    [1.063, 'Waxing crescent'],
  ])('centres the sector on the new moon: %d cycles is %s', (cycleCount, expectedName) => {
    expect(getPhaseAfterCycles(cycleCount).name).toBe(expectedName);
  });

  it('wraps a time before the reference new moon into the cycle', () => {
    expect(getPhaseAfterCycles(-0.25)).toMatchObject({
      name: 'Last quarter',
      cycleFraction: expect.closeTo(0.75, 6),
    });
  });
});
