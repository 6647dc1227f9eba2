import type { EntryContent } from '@/domain/journal';

export const ALL_FILTER = 'all';
export const GENERAL_FILTER = 'general';

/** ALL_FILTER, GENERAL_FILTER or a challenge id. */
export type JournalFilter = string;

export function getFilterChallengeId(filter: JournalFilter): string | null {
  return filter === ALL_FILTER || filter === GENERAL_FILTER ? null : filter;
}

export function matchesFilter(content: EntryContent, filter: JournalFilter): boolean {
  return filter === ALL_FILTER || content.challengeId === getFilterChallengeId(filter);
}
