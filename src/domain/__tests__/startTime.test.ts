import { buildChallenge, markAbandoned, markCompleted, START_TIME } from '@test/builders';
import { DAY_MS } from '@/core/time';
import { findContinuationStart, resolveStart } from '../startTime';

const AFTER_SPRING_CHANGE = Date.parse('2027-03-15T12:00:00-04:00');
const AFTER_AUTUMN_CHANGE = Date.parse('2027-11-08T12:00:00-05:00');

function resolveEarlier(daysAgo, timeText, now = START_TIME) {
  return resolveStart({ mode: 'earlier', daysAgo, timeText }, now);
}

describe('resolveStart', () => {
  it.each([0, 3, 7])('reads %i days ago with no time as that many times 24 hours', (daysAgo) => {
    expect(resolveEarlier(daysAgo, '').value).toBe(START_TIME - daysAgo * DAY_MS);
  });

  it.each([AFTER_SPRING_CHANGE, AFTER_AUTUMN_CHANGE])(
    'allows 7 days across a clock change at %i',
    (now) => {
      expect(resolveEarlier(7, '', now).value).toBe(now - 7 * DAY_MS);
    },
  );

  it('reads a typed time as local time on that calendar day', () => {
    expect(resolveEarlier(2, '9:30 pm', AFTER_SPRING_CHANGE).value).toBe(
      Date.parse('2027-03-13T21:30:00-05:00'),
    );
  });

  it('reads a time that daylight saving repeats as its first occurrence', () => {
    expect(resolveEarlier(1, '1:30', AFTER_AUTUMN_CHANGE).value).toBe(
      Date.parse('2027-11-07T01:30:00-04:00'),
    );
  });

  it('refuses a time that daylight saving skipped', () => {
    expect(resolveEarlier(1, '2:30', AFTER_SPRING_CHANGE).error).toBe('start-nonexistent');
  });

  it.each([
    [0, '12:01', 'start-in-future'],
    [7, '11:59', 'start-too-early'],
    [1, 'evening', 'start-unparseable'],
  ])('refuses %i days ago at %j with %s', (daysAgo, timeText, expectedError) => {
    expect(resolveEarlier(daysAgo, timeText).error).toBe(expectedError);
  });
});

describe('findContinuationStart', () => {
  const completed = markCompleted(buildChallenge());

  it('offers the completion time for 7 days', () => {
    expect(findContinuationStart(completed, completed.endedAt + 7 * DAY_MS)).toBe(
      completed.endedAt,
    );
  });

  it('offers nothing after 7 days', () => {
    expect(findContinuationStart(completed, completed.endedAt + 7 * DAY_MS + 1)).toBeNull();
  });

  it('offers nothing after giving up', () => {
    expect(findContinuationStart(markAbandoned(buildChallenge(), 0), START_TIME)).toBeNull();
  });
});
