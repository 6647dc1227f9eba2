import { MINUTE_MS, SECOND_MS } from '@/core/time';

import { getFadeGain, getSleepDeadline, isSessionExpired } from '../sleepTimer';

const NOW = Date.parse('2026-11-04T22:00:00Z');
const DEADLINE = NOW + 5 * MINUTE_MS;

describe('getSleepDeadline', () => {
  it('adds the minutes to the current time', () => {
    expect(getSleepDeadline(90, NOW)).toBe(Date.parse('2026-11-04T23:30:00Z'));
  });

  it('returns null for Off', () => {
    expect(getSleepDeadline(0, NOW)).toBeNull();
  });
});

describe('getFadeGain', () => {
  it.each([
    { offsetSeconds: -60, expected: 1 },
    { offsetSeconds: 0, expected: 1 },
    { offsetSeconds: 2.5, expected: 0.75 },
    { offsetSeconds: 10, expected: 0 },
    { offsetSeconds: 60, expected: 0 },
  ])('is $expected at $offsetSeconds s from the deadline', ({ offsetSeconds, expected }) => {
    expect(getFadeGain(DEADLINE, DEADLINE + offsetSeconds * SECOND_MS)).toBe(expected);
  });

  it('is 1 without a deadline', () => {
    expect(getFadeGain(null, NOW)).toBe(1);
  });
});

describe('isSessionExpired', () => {
  it('expires a playing session 10 s after the deadline', () => {
    const session = { deadline: DEADLINE, isPlaying: true };

    expect(isSessionExpired(session, DEADLINE + 10 * SECOND_MS - 1)).toBe(false);
    expect(isSessionExpired(session, DEADLINE + 10 * SECOND_MS)).toBe(true);
  });

  it('expires a paused session at the deadline', () => {
    const session = { deadline: DEADLINE, isPlaying: false };

    expect(isSessionExpired(session, DEADLINE - 1)).toBe(false);
    expect(isSessionExpired(session, DEADLINE)).toBe(true);
  });

  it('never expires a session without a deadline', () => {
    expect(isSessionExpired({ deadline: null, isPlaying: false }, NOW)).toBe(false);
  });
});
