import type { Result } from '@/core/result';
import { START_ERROR_MESSAGES } from '@/domain/startTime';
import { DUPLICATE_TITLE_MESSAGE } from '@/domain/titles';

const ACTION_ERROR_MESSAGES = {
  ...START_ERROR_MESSAGES,
  'duplicate-title': DUPLICATE_TITLE_MESSAGE,
  'storage-failed':
    'Could not save this change. Storage may be full: free some space and try again.',
  'erase-failed': 'Could not erase everything. Some data is still on this device. Try again.',
  'not-authenticated': 'Your phone did not confirm that it is you, so the lock was not changed.',
  'not-found': 'This has already been deleted.',
  unreadable: 'The saved copy could not be read, so it was left as it is.',
  'already-completed': 'This challenge is already complete. Nothing was changed.',
  'already-abandoned': 'You have already given up this challenge. Nothing was changed.',
  'attempt-already-ended': 'That attempt was already reset. Nothing was changed.',
  'text-limit-reached':
    'This challenge has no room for more reasons or rule changes. You can still reset it without a reason.',
  'attempt-limit-reached':
    'This challenge has no room for another attempt. Give up, then start it again as a new challenge.',
};

export type ActionError = keyof typeof ACTION_ERROR_MESSAGES;
export type ActionResult<Value> = Promise<Result<Value, ActionError>>;

/** Returns the sentence to show for a failed action, or null if it succeeded. */
export function getFailureMessage(result: Result<unknown, ActionError>): string | null {
  return result.ok ? null : ACTION_ERROR_MESSAGES[result.error];
}
