import { addBreak, buildChallenge, markCompleted, START_TIME } from '@test/builders';
import { DAY_MS, HOUR_MS } from '@/core/time';
import {
  getAverageLength,
  getBestEarlierDays,
  getTotalLength,
  listFrequentReasons,
} from '../statistics';

function buildWithReasons(reasons) {
  return reasons.reduce(
    (challenge, reason) => addBreak(challenge, 20 * HOUR_MS, reason),
    buildChallenge(),
  );
}

describe('getTotalLength', () => {
  it('counts thirty attempts of 20 hours as 25 days', () => {
    const challenge = buildWithReasons(Array(30).fill(null));
    expect(getTotalLength(challenge, START_TIME + 600 * HOUR_MS)).toBe(25 * DAY_MS);
  });

  it('includes the running attempt', () => {
    expect(getTotalLength(buildChallenge(), START_TIME + 5 * HOUR_MS)).toBe(5 * HOUR_MS);
  });
});

describe('getAverageLength', () => {
  it('excludes the running attempt', () => {
    const challenge = addBreak(addBreak(buildChallenge(), 4 * HOUR_MS), 10 * HOUR_MS);
    expect(getAverageLength(challenge)).toBe(7 * HOUR_MS);
  });

  it('is null before any attempt has ended', () => {
    expect(getAverageLength(buildChallenge())).toBeNull();
  });
});

describe('getBestEarlierDays', () => {
  it('excludes the final attempt', () => {
    expect(getBestEarlierDays(markCompleted(addBreak(buildChallenge(), 4 * DAY_MS)))).toBe(4);
  });
});

describe('listFrequentReasons', () => {
  it('orders by use and then by recency', () => {
    const challenge = buildWithReasons(['Work', 'Cake', 'Work', null, 'Party', 'Travel']);
    expect(listFrequentReasons(challenge, 3)).toEqual(['Work', 'Travel', 'Party']);
  });

  it('merges spellings into the latest', () => {
    expect(listFrequentReasons(buildWithReasons(['late  at WORK', 'Late at work']), 3)).toEqual([
      'Late at work',
    ]);
  });
});
