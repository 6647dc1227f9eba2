import type { Timestamp } from '@/core/time';
import { locateEntry } from '@/domain/journal';
import { useChallenges } from '@/state/storeHooks';

/** Returns "General", or the challenge's title with the attempt and day that contain `createdAt`. */
export function useLinkLabel(challengeId: string | null, createdAt: Timestamp | null): string {
  const challenge = useChallenges((state) => state.challenges.find(({ id }) => id === challengeId));
  if (challengeId === null) return 'General';
  if (!challenge) return 'A challenge that could not be read';

  const position = createdAt === null ? null : locateEntry(challenge, createdAt);
  if (!position) return challenge.title;
  return `${challenge.title} · Attempt ${position.attemptNumber} · Day ${position.dayNumber}`;
}
