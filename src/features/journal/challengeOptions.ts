import type { ChipOption } from '@/components/ChipGroup';
import { groupItems } from '@/core/collections';
import { formatDateWithYear } from '@/core/dateFormat';
import { getComparisonKey } from '@/core/text';
import { isActive, listPastChallenges, type Challenge } from '@/domain/challenge';

/**
 * Lists active challenges and then past ones, each with a distinct label. A past challenge whose
 * title is shared gains its end date, and a number if that is shared too.
 */
export function listChallengeOptions(challenges: readonly Challenge[]): ChipOption<string>[] {
  const byTitle = groupItems(challenges, (challenge) => getComparisonKey(challenge.title));
  const labelCounts = new Map<string, number>();

  return [...challenges.filter(isActive), ...listPastChallenges(challenges)].map(
    ({ id, title, endedAt }) => {
      const isTitleShared = byTitle.get(getComparisonKey(title))?.length !== 1;
      const label =
        isTitleShared && endedAt !== null
          ? `${title} · ended ${formatDateWithYear(endedAt)}`
          : title;
      const occurrence = (labelCounts.get(label) ?? 0) + 1;
      labelCounts.set(label, occurrence);
      return { value: id, label: occurrence === 1 ? label : `${label} (${occurrence})` };
    },
  );
}
