import { START_TIME } from '@test/builders';
import { formatDate, formatRecentDateTime } from '../dateFormat';
import { DAY_MS, HOUR_MS } from '../time';

describe('formatDate', () => {
  it('omits the current year', () => {
    expect(formatDate(START_TIME - DAY_MS, START_TIME)).toBe('Jan 7');
  });

  it('includes any other year', () => {
    expect(formatDate(START_TIME - 10 * DAY_MS, START_TIME)).toBe('Dec 29, 2026');
  });
});

describe('formatRecentDateTime', () => {
  it('uses the label from local midnight', () => {
    expect(formatRecentDateTime(START_TIME - 12 * HOUR_MS, START_TIME, 'Today')).toMatch(
      /^Today, 12:00\sAM$/,
    );
  });

  it('uses the date before local midnight, even on the same UTC day', () => {
    expect(formatRecentDateTime(START_TIME - 13 * HOUR_MS, START_TIME, 'Today')).toMatch(
      /^Jan 7, 11:00\sPM$/,
    );
  });
});
