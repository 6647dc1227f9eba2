import { padTwoDigits } from '@/core/text';
import { splitDuration, type DurationParts } from '@/core/time';
import type { Challenge } from '@/domain/challenge';
import { getElapsedMs } from '@/domain/streak';
import { useTick } from '@/hooks/useTick';

export const TIMER_UNITS = ['days', 'hours', 'minutes', 'seconds'] as const;

export interface TimerFieldProps {
  challenge: Challenge;
  unit: keyof DurationParts;
}

/** Returns the digits of one timer field. Each field subscribes alone, so a tick redraws only it. */
export function useTimerField({ challenge, unit }: TimerFieldProps): string {
  const value = useTick((now) => splitDuration(getElapsedMs(challenge, now))[unit]);
  return unit === 'days' ? String(value) : padTwoDigits(value);
}
