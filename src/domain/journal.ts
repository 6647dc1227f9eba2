import type { Timestamp } from '@/core/time';
import type { Attempt, Challenge } from './challenge';
import { getDayNumber, getPlannedEnd } from './streak';

export interface JournalEntry {
  id: string;
  /** Null for a General entry. */
  challengeId: string | null;
  body: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

/** What the editor holds. `id` is the id that the entry has, or will have once saved. */
export type EntryContent = Pick<JournalEntry, 'id' | 'challengeId' | 'body'>;

export interface Draft extends EntryContent {
  updatedAt: Timestamp;
}

interface EntryPosition {
  attemptNumber: number;
  dayNumber: number;
}

export function hasSameContent(first: EntryContent, second: EntryContent): boolean {
  return first.body.trim() === second.body.trim() && first.challengeId === second.challengeId;
}

function containsTime(challenge: Challenge, attempt: Attempt, timestamp: Timestamp): boolean {
  const endsAt = attempt.endedAt ?? getPlannedEnd(attempt.startedAt, challenge.durationDays);
  return attempt.startedAt <= timestamp && timestamp <= endsAt;
}

/**
 * Returns the attempt and day that contain `createdAt`, or null if no attempt does. Attempts
 * overlap after the clock is set back, and then the one with the highest number is used.
 */
export function locateEntry(challenge: Challenge, createdAt: Timestamp): EntryPosition | null {
  const attempt = challenge.attempts.findLast((item) => containsTime(challenge, item, createdAt));
  if (!attempt) return null;
  return { attemptNumber: attempt.number, dayNumber: getDayNumber(challenge, attempt, createdAt) };
}

/** Returns those of `notes` that were written during `attempt`. */
export function listAttemptNotes(
  challenge: Challenge,
  attempt: Attempt,
  notes: readonly JournalEntry[],
): JournalEntry[] {
  // The first filter keeps locateEntry from scanning every attempt for every note.
  return notes
    .filter((note) => containsTime(challenge, attempt, note.createdAt))
    .filter((note) => locateEntry(challenge, note.createdAt)?.attemptNumber === attempt.number);
}

/** Returns the day number of each of `notes` that was written during `attempt`. */
export function listNoteDays(
  challenge: Challenge,
  attempt: Attempt,
  notes: readonly JournalEntry[],
): number[] {
  return listAttemptNotes(challenge, attempt, notes).map((note) =>
    getDayNumber(challenge, attempt, note.createdAt),
  );
}

/** Omits drafts equal to their saved entry, which remain if the app stops in the middle of a save. */
export function listUnsavedDrafts(
  drafts: readonly Draft[],
  entries: readonly JournalEntry[],
): Draft[] {
  return drafts
    .filter(
      (draft) => !entries.some((entry) => entry.id === draft.id && hasSameContent(entry, draft)),
    )
    .sort((first, second) => second.updatedAt - first.updatedAt);
}
