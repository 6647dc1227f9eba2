import * as v from 'valibot';
import { countCharacters, formatInteger, isBlank, normalizeDigits } from '@/core/text';

/** Maximum lengths in code points. */
export const TEXT_LIMITS = { title: 60, rule: 500, reason: 200, entry: 10_000, draft: 100_000 };

const MIN_DURATION_DAYS = 1;
const MAX_DURATION_DAYS = 365;
const DURATION_MESSAGE = `${MIN_DURATION_DAYS}–${MAX_DURATION_DAYS} days`;

function createLengthCheck(subject: string, limit: number): v.CheckAction<string, string> {
  // A string never has more code points than UTF-16 units, so short text needs no counting.
  return v.check(
    (text: string) => text.length <= limit || countCharacters(text) <= limit,
    `${subject} can have at most ${formatInteger(limit)} characters.`,
  );
}

function createRequiredCheck(message: string): v.CheckAction<string, string> {
  return v.check((text: string) => !isBlank(text), message);
}

export const titleSchema = v.pipe(
  v.string(),
  v.trim(),
  createRequiredCheck('Enter a title.'),
  createLengthCheck('A title', TEXT_LIMITS.title),
);

export const ruleSchema = v.pipe(
  v.string(),
  v.trim(),
  createRequiredCheck('Write what counts as breaking it.'),
  createLengthCheck('A rule', TEXT_LIMITS.rule),
);

export const reasonSchema = v.pipe(
  v.string(),
  v.trim(),
  createLengthCheck('A reason', TEXT_LIMITS.reason),
);

/** The reason field of the reset sheet: blank text means no reason. */
export const optionalReasonSchema = v.pipe(
  reasonSchema,
  v.transform((reason) => (isBlank(reason) ? null : reason)),
);

export const entryBodySchema = v.pipe(
  v.string(),
  v.trim(),
  createRequiredCheck('Write something to save.'),
  createLengthCheck('An entry', TEXT_LIMITS.entry),
);

export const draftBodySchema = v.pipe(v.string(), createLengthCheck('A draft', TEXT_LIMITS.draft));

export const durationDaysSchema = v.pipe(
  v.number(DURATION_MESSAGE),
  v.integer(DURATION_MESSAGE),
  v.minValue(MIN_DURATION_DAYS, DURATION_MESSAGE),
  v.maxValue(MAX_DURATION_DAYS, DURATION_MESSAGE),
);

/** The duration as typed. Only digits pass, because Number() also accepts "1e2" and "0x1e". */
export const durationTextSchema = v.pipe(
  v.string(),
  v.transform(normalizeDigits),
  v.digits(DURATION_MESSAGE),
  v.transform(Number),
  durationDaysSchema,
);
