import { padTwoDigits } from '@/core/text';
import { splitDuration, type DurationParts } from '@/core/time';
import { getElapsedMs } from '@/domain/streak';
import { useTick } from '@/hooks/useTick';
import type { ChallengeProps } from './ChallengeLoader';

type TimerUnit = keyof DurationParts;

export const TIMER_UNITS: TimerUnit[] = ['days', 'hours', 'minutes', 'seconds'];

/** Assistant has no tabular figures, so a field reserves this many of its widest digit. */
export function countTimerDigits(unit: TimerUnit, streakDays: number): number {
  return unit === 'days' ? String(streakDays).length : 2;
}

/** The bare digits of one timer field, to put inside text. A tick renders nothing but these. */
export function TimerDigits({ challenge, unit }: ChallengeProps & { unit: TimerUnit }): string {
  const value = useTick((now) => splitDuration(getElapsedMs(challenge, now))[unit]);
  return unit === 'days' ? String(value) : padTwoDigits(value);
}
