import { getComparisonKey } from '@/core/text';
import type { Timestamp } from '@/core/time';
import { isActive, type Challenge } from './challenge';
import { isCompletionDue } from './lifecycle';

export const DUPLICATE_TITLE_MESSAGE = 'You already have an active challenge with this title.';

/** Compares `title` with the titles of those `challenges` that are still running at `now`. */
export function isTitleTaken(
  title: string,
  challenges: readonly Challenge[],
  now: Timestamp,
): boolean {
  const titleKey = getComparisonKey(title);
  return challenges
    .filter((challenge) => isActive(challenge) && !isCompletionDue(challenge, now))
    .some((challenge) => getComparisonKey(challenge.title) === titleKey);
}
