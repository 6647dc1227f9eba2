import type { ReactElement } from 'react';
import * as v from 'valibot';
import { Typography } from '@/components/Typography';
import { formatTime } from '@/core/dateFormat';
import type { NewChallengeInput } from '@/domain/challengeForm';
import { durationTextSchema } from '@/domain/fields';
import { resolveStart } from '@/domain/startTime';
import { getPlannedEnd } from '@/domain/streak';
import { useTick } from '@/hooks/useTick';
import { LockedTermsNote } from './LockedTermsNote';

type StartSummaryProps = Pick<NewChallengeInput, 'start' | 'durationDays'>;

/** Says when the day will turn and the challenge will end if the form is saved at this moment. */
export function StartSummary({ start, durationDays }: StartSummaryProps): ReactElement {
  const now = useTick((timestamp) => timestamp);
  const startedAt = resolveStart(start, now);
  const duration = v.safeParse(durationTextSchema, durationDays);
  const endsAt =
    startedAt.ok && duration.success ? getPlannedEnd(startedAt.value, duration.output) : null;

  return (
    <>
      <Typography variant="small">
        No check-ins: every 24 hours counts unless you report a break.
        {startedAt.ok && ` Your day turns at ${formatTime(startedAt.value)}.`}
      </Typography>
      <LockedTermsNote endsAt={endsAt} now={now} />
    </>
  );
}
