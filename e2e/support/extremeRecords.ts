import { DAY_MS, HOUR_MS } from '@/core/time';
import { addBreak, addRuleChange, buildChallenge, buildEntry } from '../../test/builders';

const TITLES = [
  '🍩🚫 no doughnuts 👩‍👩‍👧',
  'لا سكر بعد الساعة الثامنة مساءً',
  'Никакого сахара после восьми',
];

/** Returns 20 active challenges with the longest texts. The first is in the last hour of day 365. */
export function buildExtremeRecords(now) {
  const startedAt = now - 375 * DAY_MS + HOUR_MS;
  let longest = buildChallenge({
    title: 'W'.repeat(60),
    rule: 'M'.repeat(500),
    durationDays: 365,
    startedAt,
  });
  longest = addRuleChange(longest, DAY_MS, 'Any sugar. '.repeat(45) + 'Ever.');
  longest = addBreak(longest, 10 * DAY_MS, 'R'.repeat(200));

  const others = Array.from({ length: 19 }, (_, index) =>
    buildChallenge({ title: TITLES[index] ?? `Habit ${index}`, startedAt: now - index * DAY_MS }),
  );
  const overdue = buildChallenge({
    title: 'C'.repeat(60),
    durationDays: 1,
    startedAt: now - 2 * DAY_MS,
  });
  const entries = ['N'.repeat(10_000), ...TITLES].map((body, index) =>
    buildEntry({ body, challengeId: longest.id, createdAt: now - index * DAY_MS }),
  );
  return { challenges: [longest, ...others, overdue], entries };
}
