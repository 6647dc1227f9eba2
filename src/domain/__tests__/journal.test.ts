import { addBreak, buildChallenge, buildEntry, markAbandoned, START_TIME } from '@test/builders';
import { DAY_MS } from '@/core/time';
import { listNoteDays, listUnsavedDrafts, locateEntry } from '../journal';

describe('locateEntry', () => {
  const challenge = addBreak(buildChallenge(), 3 * DAY_MS);

  it.each([
    [0, 1, 1],
    [3 * DAY_MS - 1, 1, 3],
    [3 * DAY_MS, 2, 1],
    [13.5 * DAY_MS, 2, 11],
  ])('puts an offset of %i ms in attempt %i on day %i', (offsetMs, attemptNumber, dayNumber) => {
    expect(locateEntry(challenge, START_TIME + offsetMs)).toEqual({ attemptNumber, dayNumber });
  });

  it('is null before the first attempt', () => {
    expect(locateEntry(challenge, START_TIME - 1)).toBeNull();
  });

  it('is null after the challenge has ended', () => {
    expect(locateEntry(markAbandoned(challenge, DAY_MS), START_TIME + 5 * DAY_MS)).toBeNull();
  });
});

describe('listUnsavedDrafts', () => {
  const entry = buildEntry({ body: 'Saved' });
  const draft = { id: entry.id, challengeId: null, body: 'Saved ', updatedAt: START_TIME };

  it('omits a draft that equals its saved entry', () => {
    expect(listUnsavedDrafts([draft], [entry])).toEqual([]);
  });

  it.each([{ body: 'Edited' }, { challengeId: 'other' }])(
    'keeps a draft with the change %j',
    (change) => {
      expect(listUnsavedDrafts([{ ...draft, ...change }], [entry])).toHaveLength(1);
    },
  );
});

describe('listNoteDays', () => {
  it('counts a note once when a clock change makes attempts overlap', () => {
    const challenge = addBreak(addBreak(buildChallenge(), 3 * DAY_MS), -2 * DAY_MS);
    const notes = [buildEntry({ createdAt: START_TIME + 2 * DAY_MS })];
    expect(challenge.attempts.map((attempt) => listNoteDays(challenge, attempt, notes))).toEqual([
      [],
      [],
      [2],
    ]);
  });
});
