import type { ReactElement } from 'react';
import { ProgressTrack, type ProgressTrackProps } from '@/components/ProgressTrack';
import { getElapsedMs, getGoalFraction } from '@/domain/streak';
import { useTick } from '@/hooks/useTick';
import type { ChallengeProps } from './ChallengeLoader';

type LiveProgressProps = ChallengeProps & Omit<ProgressTrackProps, 'fraction'>;

export function LiveProgress({ challenge, ...colors }: LiveProgressProps): ReactElement {
  const fraction = useTick((now) => getGoalFraction(challenge, getElapsedMs(challenge, now)));
  return <ProgressTrack fraction={fraction} {...colors} />;
}
