import type { ChallengeTerms } from '@/domain/challenge';

export const STARTER_IDEAS: (ChallengeTerms & { id: string })[] = [
  {
    id: 'no-sugar',
    title: 'No sugar',
    category: 'quit',
    durationDays: 30,
    rule: 'Any dessert, sweets or sweetened drink. Whole fruit is fine.',
  },
  {
    id: 'daily-walk',
    title: 'Walk every day',
    category: 'build',
    durationDays: 21,
    rule: 'Going to bed without having walked for 20 minutes that day.',
  },
  {
    id: 'phone-free-bedroom',
    title: 'Phone-free bedroom',
    category: 'protect',
    durationDays: 90,
    rule: 'Taking my phone into the bedroom, for any reason but an emergency.',
  },
];
