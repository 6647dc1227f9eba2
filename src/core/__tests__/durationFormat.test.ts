import { formatDurationInWords, formatExactDuration } from '../durationFormat';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';

describe.each([
  [59_999, '<1m', 'less than a minute'],
  [MINUTE_MS, '1m', '1 minute'],
  [4 * HOUR_MS + 12 * MINUTE_MS, '4h 12m', '4 hours'],
  [DAY_MS - 1, '23h 59m', '23 hours'],
  [DAY_MS, '1d 0h', '1 day'],
  [17 * DAY_MS + 13 * HOUR_MS, '17d 13h', '17 days'],
])('a duration of %i ms', (durationMs, expectedExact, expectedWords) => {
  it(`is exactly "${expectedExact}"`, () => {
    expect(formatExactDuration(durationMs)).toBe(expectedExact);
  });

  it(`is "${expectedWords}" in words`, () => {
    expect(formatDurationInWords(durationMs)).toBe(expectedWords);
  });
});
