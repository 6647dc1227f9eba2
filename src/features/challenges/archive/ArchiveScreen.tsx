import { memo, useMemo, type ReactElement } from 'react';
import type { ListRenderItemInfo } from 'react-native';
import { ListScreen } from '@/components/ListScreen';
import { Typography } from '@/components/Typography';
import { removeById } from '@/core/collections';
import { listPastChallenges, type Attempt, type Challenge } from '@/domain/challenge';
import { listAttemptNotes } from '@/domain/journal';
import { useToday } from '@/hooks/useTick';
import { useChallenges } from '@/state/storeHooks';
import { ChallengeLoader, type ChallengeProps } from '../ChallengeLoader';
import { useChallengeNotes } from '../useChallengeNotes';
import { ArchiveStatistics } from './ArchiveStatistics';
import { AttemptCard } from './AttemptCard';
import { PastChallengeRow } from './PastChallengeRow';

type ArchiveRow =
  | { kind: 'attempt'; id: string; attempt: Attempt }
  | { kind: 'heading'; id: string }
  | { kind: 'past'; id: string; challenge: Challenge };

function buildRows(challenge: Challenge, challenges: Challenge[]): ArchiveRow[] {
  const attemptRows = challenge.attempts
    .map((attempt): ArchiveRow => ({ kind: 'attempt', id: attempt.id, attempt }))
    .reverse();
  const pastRows = listPastChallenges(removeById(challenges, challenge.id)).map(
    (past): ArchiveRow => ({ kind: 'past', id: past.id, challenge: past }),
  );
  if (pastRows.length === 0) return attemptRows;
  return [...attemptRows, { kind: 'heading', id: 'past-heading' }, ...pastRows];
}

const ChallengeArchive = memo(function ChallengeArchive({
  challenge,
}: ChallengeProps): ReactElement {
  const today = useToday();
  const notes = useChallengeNotes(challenge.id);
  const challenges = useChallenges((state) => state.challenges);
  const rows = useMemo(() => buildRows(challenge, challenges), [challenge, challenges]);

  function renderRow({ item }: ListRenderItemInfo<ArchiveRow>): ReactElement {
    switch (item.kind) {
      case 'attempt': {
        const noteCount = listAttemptNotes(challenge, item.attempt, notes ?? []).length;
        return (
          <AttemptCard
            challenge={challenge}
            attempt={item.attempt}
            noteCount={noteCount}
            today={today}
          />
        );
      }
      case 'heading':
        return (
          <Typography role="heading" aria-level={2} variant="section">
            Past challenges
          </Typography>
        );
      case 'past':
        return <PastChallengeRow challenge={item.challenge} today={today} />;
    }
  }

  return (
    <ListScreen
      header={{ title: 'Archive', subtitle: challenge.title, hasBackButton: true }}
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={<ArchiveStatistics challenge={challenge} />}
    />
  );
});

export function ArchiveScreen(): ReactElement {
  return <ChallengeLoader component={ChallengeArchive} />;
}
