import type { TagProps } from '@/components/Tag';
import { formatCount } from '@/core/text';
import type { AttemptOutcome, Challenge } from '@/domain/challenge';

export const OUTCOME_TAGS: Record<AttemptOutcome, TagProps> = {
  running: { label: 'Running', tone: 'brand' },
  broken: { label: 'Broken', tone: 'neutral' },
  completed: { label: 'Completed', tone: 'positive' },
  abandoned: { label: 'Abandoned', tone: 'neutral' },
};

export function describeCompletion(challenge: Challenge): string {
  return `${formatCount(challenge.durationDays, 'day')} with no break reported`;
}
