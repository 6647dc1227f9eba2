import { parseKpFeed, parseWindFeed } from '../noaaFeed';

const OLDER_TAG = '2026-03-10T06:00:00';
const NEWER_TAG = '2026-03-10T09:00:00';
const OLDER_TIME = Date.UTC(2026, 2, 10, 6);
const NEWER_TIME = Date.UTC(2026, 2, 10, 9);

describe('parseKpFeed', () => {
  const olderRow = { time_tag: OLDER_TAG, Kp: 2.33 };
  const newerRow = { time_tag: NEWER_TAG, Kp: 4.67 };

  it.each([
    ['ascending', [olderRow, newerRow]],
    ['descending', [newerRow, olderRow]],
  ])('returns the newest of rows in %s order', (_order, rows) => {
    expect(parseKpFeed(JSON.stringify(rows))).toEqual({ time: NEWER_TIME, kp: 4.67 });
  });

  it.each(['2026-03-10T09:00:00', '2026-03-10T09:00:00Z', '2026-03-10 09:00:00.000'])(
    'reads the time tag %s as UTC',
    (timeTag) => {
      expect(parseKpFeed(JSON.stringify([{ time_tag: timeTag, Kp: 1 }])).time).toBe(NEWER_TIME);
    },
  );

  it('accepts Kp 0', () => {
    expect(parseKpFeed(JSON.stringify([olderRow, { ...newerRow, Kp: 0 }])).kp).toBe(0);
  });

  it('reads a table of strings', () => {
    const body = JSON.stringify([
      ['time_tag', 'Kp'],
      [NEWER_TAG, '3.33'],
    ]);

    expect(parseKpFeed(body)).toEqual({ time: NEWER_TIME, kp: 3.33 });
  });

  it.each([null, undefined, '', ' ', 'high', true, -1, 10])('skips a row with Kp %p', (kp) => {
    expect(parseKpFeed(JSON.stringify([olderRow, { ...newerRow, Kp: kp }])).time).toBe(OLDER_TIME);
  });

  it.each([null, NEWER_TIME, '', 'March 11, 2026', '2026-13-10T09:00:00'])(
    'skips a row with the time tag %p',
    (timeTag) => {
      const body = JSON.stringify([{ ...newerRow, time_tag: timeTag }, olderRow]);

      expect(parseKpFeed(body).time).toBe(OLDER_TIME);
    },
  );
});

describe('parseWindFeed', () => {
  const rtswRow = { time_tag: OLDER_TAG, active: true, proton_speed: 410.5, proton_density: 3.2 };
  const expectedReading = { time: OLDER_TIME, speed: 410.5, density: 3.2 };

  it.each([
    [
      ['time_tag', 'speed', 'density', 'propagated_time_tag'],
      [OLDER_TAG, 410.5, 3.2, NEWER_TAG],
    ],
    [
      ['time_tag', 'density', 'speed'],
      [OLDER_TAG, '3.2', '410.5'],
    ],
  ])('reads the columns %j by name', (header, cells) => {
    expect(parseWindFeed(JSON.stringify([header, cells]))).toEqual(expectedReading);
  });

  it('skips table rows that are short or are not arrays', () => {
    const rows = [
      ['time_tag', 'speed', 'density'],
      [OLDER_TAG, 410.5, 3.2],
      null,
      [NEWER_TAG, 500],
    ];

    expect(parseWindFeed(JSON.stringify(rows))).toEqual(expectedReading);
  });

  it.each([
    { active: false },
    { active: undefined },
    { proton_speed: -9999 },
    { proton_density: -9999 },
    { proton_density: null },
  ])('skips a newer rtsw row with %p', (overrides) => {
    const rows = [{ ...rtswRow, time_tag: NEWER_TAG, ...overrides }, rtswRow];

    expect(parseWindFeed(JSON.stringify(rows))).toEqual(expectedReading);
  });

  it('skips a row with a bare NaN', () => {
    const nanRow = `{"time_tag":"${NEWER_TAG}","active":true,"proton_speed":NaN,"proton_density":NaN}`;

    expect(parseWindFeed(`[${nanRow},${JSON.stringify(rtswRow)}]`)).toEqual(expectedReading);
  });

  it('ignores trailing NUL bytes', () => {
    expect(parseWindFeed(`${JSON.stringify([rtswRow])}\0\0\0`)).toEqual(expectedReading);
  });

  it.each([
    ['a header alone', '[["time_tag","speed","density"]]', /no valid row/],
    ['an empty array', '[]', /no valid row/],
    ['an object', '{"message":"Forbidden"}', /not a JSON array/],
    ['HTML', '<html></html>', /JSON/],
    ['a truncated body', JSON.stringify([rtswRow, rtswRow]).slice(0, -10), /JSON/],
  ])('throws for %s', (_description, body, expectedMessage) => {
    expect(() => parseWindFeed(body)).toThrow(expectedMessage);
  });
});
