import { createFailure } from '@/core/result';
import type { ActionResult } from './actionErrors';
import type { Stores } from './stores';

/** Erases storage and reloads the stores from it, so that after a failure they show what remains. */
export async function eraseAllData(stores: Stores): ActionResult<null> {
  stores.sounds.getState().resetSounds();
  stores.sky.getState().resetSky();
  const result = await stores.eraseStorage();

  // The second reset discards a refresh that started during the erase.
  stores.sky.getState().resetSky();
  // Erased challenges must not stay in memory if the reload fails.
  if (result.ok) stores.challenges.setState({ challenges: [], unreadableCount: 0 });
  stores.journal.getState().unloadJournal();
  stores.lock.getState().dismissPasscodeNotice();
  await stores.challenges.getState().loadChallenges();
  await stores.settings.getState().loadSettings();
  return result.ok ? result : createFailure('erase-failed');
}
