import { MINUTE_MS } from '@/core/time';
import { isActive } from '@/domain/challenge';
import { getCompletionTime } from '@/domain/streak';
import type { Services } from '@/services/services';
import type { Stores } from './stores';

/**
 * Checks for completed challenges every minute, at each completion time, and on return from the
 * background. Returns a function that stops the checks.
 */
export function watchCompletions(
  { clock, appLifecycle }: Services,
  { challenges }: Stores,
): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function scheduleCheck(): void {
    const delays = challenges
      .getState()
      .challenges.filter(isActive)
      .map((challenge) => getCompletionTime(challenge) - clock.getNow())
      .filter((delayMs) => delayMs > 0);
    clearTimeout(timeoutId);
    timeoutId = setTimeout(runCheck, Math.min(MINUTE_MS, ...delays));
  }

  function runCheck(): void {
    if (appLifecycle.isInBackground()) return;
    void challenges.getState().completeDueChallenges();
    scheduleCheck();
  }

  scheduleCheck();
  const unsubscribeFromChallenges = challenges.subscribe(scheduleCheck);
  const unsubscribeFromLifecycle = appLifecycle.subscribe(runCheck);

  return () => {
    clearTimeout(timeoutId);
    unsubscribeFromChallenges();
    unsubscribeFromLifecycle();
  };
}
