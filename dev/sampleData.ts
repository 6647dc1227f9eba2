import { DAY_MS, HOUR_MS, MINUTE_MS, type Timestamp } from '@/core/time';
import type { Challenge } from '@/domain/challenge';
import {
  addBreak,
  addRuleChange,
  buildChallenge,
  buildEntry,
  markAbandoned,
  markCompleted,
  type Records,
} from '../test/builders';

function buildFourthAttempt(now: Timestamp): Challenge {
  const startedAt = now - 39 * DAY_MS - 8 * HOUR_MS - 42 * MINUTE_MS;
  let challenge = buildChallenge({ title: 'No sugar', rule: 'Anything sweet.', startedAt });
  challenge = addBreak(challenge, 3.5 * DAY_MS, 'Late at work');
  challenge = addRuleChange(
    challenge,
    1.5 * DAY_MS,
    'Any dessert, sweets or sweetened drink. Whole fruit is fine.',
  );
  challenge = addBreak(challenge, 6 * DAY_MS, 'Late at work');
  return addBreak(challenge, 17 * DAY_MS + 13 * HOUR_MS, 'Birthday cake');
}

/** Returns some months of use that end at `now`. "Cold showers" is due to complete on load. */
export function buildSampleRecords(now: Timestamp): Required<Records> {
  const subtractDays = (days: number): Timestamp => Math.round(now - days * DAY_MS);
  const sugar = buildFourthAttempt(now);
  const writing = buildChallenge({
    title: 'Write 500 words',
    category: 'build',
    durationDays: 90,
    rule: 'Going to bed with fewer than 500 new words.',
    startedAt: subtractDays(63.4624),
  });
  const bedroom = buildChallenge({
    title: 'Phone-free bedroom',
    category: 'protect',
    durationDays: 365,
    rule: 'Taking my phone into the bedroom.',
    startedAt: subtractDays(188.8448),
  });
  const stairs = buildChallenge({
    title: 'Stairs, not the lift',
    category: 'change',
    durationDays: 21,
    rule: 'Taking a lift for fewer than six floors.',
    startedAt: subtractDays(0.1438),
  });
  const showers = buildChallenge({
    title: 'Cold showers',
    category: 'build',
    durationDays: 21,
    rule: 'A day without one cold minute.',
    startedAt: subtractDays(22),
  });
  const news = buildChallenge({
    title: 'No news before noon',
    rule: 'Any headline before 12:00.',
    startedAt: subtractDays(120),
  });
  const coffee = buildChallenge({
    title: 'No coffee',
    rule: 'Any coffee, decaf included.',
    startedAt: subtractDays(80),
  });

  return {
    challenges: [
      sugar,
      writing,
      addBreak(bedroom, 41 * DAY_MS, 'Waiting for a call'),
      stairs,
      showers,
      markCompleted(news),
      markAbandoned(coffee, 4.2 * DAY_MS),
    ],
    entries: [
      buildEntry({
        createdAt: subtractDays(0.1),
        body: 'Slept eight hours. Everything is easier after that.',
      }),
      buildEntry({
        createdAt: subtractDays(2),
        challengeId: sugar.id,
        body: 'Stayed late again, but I had almonds in my bag. The urge passed in ten minutes.',
      }),
      buildEntry({
        createdAt: subtractDays(4),
        challengeId: writing.id,
        body: 'Two months in. Starting is still the hard part.',
      }),
      buildEntry({
        createdAt: subtractDays(8),
        challengeId: sugar.id,
        body: 'Apples taste sweeter already.',
      }),
      buildEntry({
        createdAt: subtractDays(13),
        challengeId: sugar.id,
        body: 'There is a party tomorrow. I need a plan for the cake.',
      }),
    ],
  };
}
