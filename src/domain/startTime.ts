import dayjs from 'dayjs';
import * as v from 'valibot';
import { createFailure, createSuccess, type Result } from '@/core/result';
import { isBlank } from '@/core/text';
import { DAY_MS, type Timestamp } from '@/core/time';
import { parseTimeOfDay } from '@/core/timeOfDay';
import type { Challenge } from './challenge';

export const MAX_BACKDATE_DAYS = 7;

export const startChoiceSchema = v.variant('mode', [
  v.object({ mode: v.literal('now') }),
  v.object({ mode: v.literal('earlier'), daysAgo: v.number(), timeText: v.string() }),
  v.object({ mode: v.literal('previous-end'), previousEnd: v.number() }),
]);

export type StartChoice = v.InferOutput<typeof startChoiceSchema>;

export const START_ERROR_MESSAGES = {
  'start-unparseable': 'Enter a time such as 21:30 or 9:30 pm.',
  'start-nonexistent': 'The clocks skipped that time for daylight saving. Choose another.',
  'start-in-future': 'That start is in the future. Choose an earlier day or time.',
  'start-too-early': `The start can be at most ${MAX_BACKDATE_DAYS} days ago. Choose a later time.`,
};

type StartError = keyof typeof START_ERROR_MESSAGES;
type StartResult = Result<Timestamp, StartError>;

function checkStartRange(startedAt: Timestamp, now: Timestamp): StartResult {
  if (startedAt > now) return createFailure('start-in-future');
  if (startedAt < now - MAX_BACKDATE_DAYS * DAY_MS) return createFailure('start-too-early');
  return createSuccess(startedAt);
}

function resolveLocalTime(daysAgo: number, timeText: string, now: Timestamp): StartResult {
  const time = parseTimeOfDay(timeText);
  if (!time) return createFailure('start-unparseable');

  const day = dayjs(now).startOf('day').subtract(daysAgo, 'day');
  const start = new Date(day.year(), day.month(), day.date(), time.hour, time.minute);
  // Date moves a local time inside a daylight-saving gap forward, past the gap.
  if (start.getHours() !== time.hour || start.getMinutes() !== time.minute) {
    return createFailure('start-nonexistent');
  }
  return checkStartRange(start.getTime(), now);
}

/** Converts `choice` to an instant. A blank `timeText` means exactly `daysAgo` × 24 h before `now`. */
export function resolveStart(choice: StartChoice, now: Timestamp): StartResult {
  switch (choice.mode) {
    case 'now':
      return createSuccess(now);
    case 'previous-end':
      return checkStartRange(choice.previousEnd, now);
    case 'earlier':
      return isBlank(choice.timeText)
        ? checkStartRange(now - choice.daysAgo * DAY_MS, now)
        : resolveLocalTime(choice.daysAgo, choice.timeText, now);
  }
}

/** Returns the completion time of `challenge` if a new challenge may still start then. */
export function findContinuationStart(challenge: Challenge, now: Timestamp): Timestamp | null {
  if (challenge.status !== 'completed' || challenge.endedAt === null) return null;
  return checkStartRange(challenge.endedAt, now).ok ? challenge.endedAt : null;
}
