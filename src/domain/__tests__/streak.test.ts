import { addBreak, buildChallenge, START_TIME } from '@test/builders';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/core/time';
import {
  getCurrentDay,
  getElapsedMs,
  getLongestStreak,
  getStreakDays,
  getTimeLeftInDay,
} from '../streak';

describe('getStreakDays', () => {
  it.each([
    ['an ordinary day', '2027-01-08T12:00:00-05:00', '2027-01-09T12:00:00-05:00'],
    ['the spring clock change', '2027-03-13T12:00:00-05:00', '2027-03-14T13:00:00-04:00'],
    ['the autumn clock change', '2027-11-06T12:00:00-04:00', '2027-11-07T11:00:00-05:00'],
    ['a leap day', '2028-02-28T12:00:00-05:00', '2028-02-29T12:00:00-05:00'],
  ])('turns at exactly 86,400,000 ms across %s', (_description, start, turn) => {
    const challenge = buildChallenge({ startedAt: Date.parse(start) });
    expect(getStreakDays(challenge, Date.parse(turn) - 1)).toBe(0);
    expect(getStreakDays(challenge, Date.parse(turn))).toBe(1);
  });

  it('is 0 on day 1 a minute after a break at 23:59', () => {
    const challenge = addBreak(buildChallenge(), 12 * HOUR_MS - MINUTE_MS);
    const midnight = Date.parse('2027-01-09T00:00:00-05:00');
    expect(getStreakDays(challenge, midnight)).toBe(0);
    expect(getCurrentDay(challenge, midnight)).toBe(1);
  });
});

describe('a clock set back before the start', () => {
  it('shows no elapsed time on day 1', () => {
    const now = START_TIME - 3 * DAY_MS;
    expect(getElapsedMs(buildChallenge(), now)).toBe(0);
    expect(getCurrentDay(buildChallenge(), now)).toBe(1);
  });
});

describe('getCurrentDay', () => {
  it('is capped at the duration', () => {
    expect(getCurrentDay(buildChallenge({ durationDays: 21 }), START_TIME + 40 * DAY_MS)).toBe(21);
  });
});

describe('getTimeLeftInDay', () => {
  it('counts down to the next multiple of 24 hours from the start', () => {
    expect(getTimeLeftInDay(buildChallenge(), START_TIME + 2 * DAY_MS + 7 * HOUR_MS)).toBe(
      17 * HOUR_MS,
    );
  });
});

describe('getLongestStreak', () => {
  const challenge = addBreak(buildChallenge(), 3 * DAY_MS);

  it('is the earlier attempt while that is longer', () => {
    expect(getLongestStreak(challenge, START_TIME + 5 * DAY_MS)).toBe(3);
  });

  it('is the running attempt once that is longer', () => {
    expect(getLongestStreak(challenge, START_TIME + 8 * DAY_MS)).toBe(5);
  });
});
