import type { JournalEntry } from '@/domain/journal';

export const CHALLENGE_PREFIX = 'challenge:';
export const ENTRY_PREFIX = 'entry:';
export const DRAFT_PREFIX = 'draft:';
export const SETTINGS_KEY = 'settings';
export const SPACE_WEATHER_KEY = 'space-weather';

export function getChallengeKey(challengeId: string): string {
  return CHALLENGE_PREFIX + challengeId;
}

export function getDraftKey(entryId: string): string {
  return DRAFT_PREFIX + entryId;
}

/** Entry keys sort by `createdAt`, so the newest entries can be read without reading the rest. */
export function getEntryKey(entry: JournalEntry): string {
  return `${ENTRY_PREFIX}${new Date(entry.createdAt).toISOString()}:${entry.id}`;
}

export function filterKeys(keys: readonly string[], prefix: string): string[] {
  return keys.filter((key) => key.startsWith(prefix));
}

export function findEntryKey(keys: readonly string[], entryId: string): string | undefined {
  const suffix = `:${entryId}`;
  return filterKeys(keys, ENTRY_PREFIX).find((key) => key.endsWith(suffix));
}
