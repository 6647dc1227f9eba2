import type { ActionResult } from './actionErrors';
import type { Stores } from './stores';

/** Deletes the notes first, so an interruption leaves a challenge to delete again and no orphan. */
export async function deleteChallengeWithNotes(
  { challenges, journal }: Stores,
  challengeId: string,
): ActionResult<null> {
  const notesResult = await journal.getState().deleteLinkedEntries(challengeId);
  if (!notesResult.ok) return notesResult;

  const result = await challenges.getState().removeChallenge(challengeId);
  if (result.ok) journal.getState().unlinkChallenge(challengeId);
  return result;
}
