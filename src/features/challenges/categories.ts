import type { GlyphName } from '@/components/Icon';
import { formatCount } from '@/core/text';
import type { Category, ChallengeTerms } from '@/domain/challenge';

interface CategoryPresentation {
  label: string;
  icon: GlyphName;
  ruleHint: string;
}

export const CATEGORY_PRESENTATION: Record<Category, CategoryPresentation> = {
  change: {
    label: 'Change',
    icon: 'swap-horizontal-outline',
    ruleHint: 'Name the old way that counts as a break, and any exception.',
  },
  quit: {
    label: 'Quit',
    icon: 'ban-outline',
    ruleHint: 'Name exactly what you are giving up, and what is still fine.',
  },
  build: {
    label: 'Build',
    icon: 'hammer-outline',
    ruleHint: 'Name the least you must do each day, and by when.',
  },
  protect: {
    label: 'Protect',
    icon: 'shield-checkmark-outline',
    ruleHint: 'Name the line that must not be crossed, and when it applies.',
  },
};

/** Returns, for example, "Quit · 30 days". */
export function describeTerms({ category, durationDays }: ChallengeTerms): string {
  return `${CATEGORY_PRESENTATION[category].label} · ${formatCount(durationDays, 'day')}`;
}
