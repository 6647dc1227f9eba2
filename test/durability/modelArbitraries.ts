import * as fc from 'fast-check';
import { MODEL_DAY_MS } from './model';

// The pools are small so that titles collide and steps address existing records.
const index = fc.nat(11);
const title = fc.constantFrom('No sugar', 'no  SUGAR', 'Walk', 'Read', 'Café ☕', '早起き');
const rule = fc.constantFrom('Any dessert.', 'A "missed" day\nor two', '🍰');
const entryId = fc.constantFrom('note-1', 'note-2', 'note-3', 'note-4', 'note-5', 'note-11');
const text = fc.string({ unit: 'binary', maxLength: 8 }).map((value) => `<${value}>`);
const draftText = text.map((value) => ` Draft ${value}\n`);

function defineStep(name, weight, parameters = {}) {
  return { weight, arbitrary: fc.tuple(fc.constant(name), fc.record(parameters)) };
}

/** Generates the name of one of STEPS and its parameters. */
export const stepArbitrary = fc.oneof(
  defineStep('createChallenge', 12, {
    title,
    rule,
    category: fc.constantFrom('change', 'quit', 'build', 'protect'),
    durationDays: fc.constantFrom(1, 2, 7, 21, 30, 365),
    daysAgo: fc.constantFrom(0, 0, 1, 3, 7),
  }),
  defineStep('editChallenge', 8, { index, title, rule }),
  defineStep('breakAttempt', 20, {
    index,
    reason: fc.option(text, { freq: 2 }),
    isRepeat: fc.constantFrom(false, false, false, true),
  }),
  defineStep('giveUpChallenge', 3, { index }),
  defineStep('dismissNotice', 3, { index }),
  defineStep('deleteChallenge', 4, { index }),
  defineStep('checkCompletions', 4),
  defineStep('saveEntry', 12, { entryId, linkIndex: index, body: text }),
  defineStep('deleteEntry', 3, { entryId }),
  defineStep('saveDraft', 6, { entryId, linkIndex: index, body: draftText }),
  defineStep('discardDraft', 3, { entryId }),
  defineStep('saveTheme', 2, { theme: fc.constantFrom('system', 'light', 'dark') }),
  defineStep('eraseData', 1),
  defineStep('restartApp', 4),
  defineStep('moveClock', 20, {
    dayCount: fc.constantFrom(0, 0, 1, 1, 1, 2, 3, 7, 21, 365, -1, -1, -3, -40),
    // Offsets near 0 reach both sides of the instant at which a day or a challenge ends.
    offsetMs: fc.oneof(
      { weight: 3, arbitrary: fc.constantFrom(0, 0, 1, -1) },
      { weight: 1, arbitrary: fc.integer({ min: -MODEL_DAY_MS, max: MODEL_DAY_MS }) },
    ),
  }),
);
