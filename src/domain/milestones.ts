import type { Challenge } from './challenge';
import { getBestEarlierDays } from './statistics';

const MILESTONE_DAYS = [1, 3, 7, 14, 30, 60, 100, 180];

export interface Target {
  kind: 'finish' | 'beat-best' | 'milestone';
  /** The streak at which the target is reached. */
  streakDays: number;
}

/** Returns the nearest target above `streakDays`. A tie goes to the finish, then to the best. */
export function findNextTarget(challenge: Challenge, streakDays: number): Target {
  let target: Target = { kind: 'finish', streakDays: challenge.durationDays };

  const bestDays = getBestEarlierDays(challenge);
  if (bestDays > 0 && bestDays >= streakDays && bestDays + 1 < target.streakDays) {
    target = { kind: 'beat-best', streakDays: bestDays + 1 };
  }
  const milestoneDays = MILESTONE_DAYS.find((days) => days > streakDays);
  if (milestoneDays !== undefined && milestoneDays < target.streakDays) {
    target = { kind: 'milestone', streakDays: milestoneDays };
  }
  return target;
}
