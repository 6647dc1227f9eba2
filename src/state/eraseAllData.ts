import { createFailure } from '@/core/result';
import type { ActionResult } from './actionErrors';
import type { Stores } from './stores';

/** Erases storage and reloads the stores from it, so that after a failure they show what remains. */
export async function eraseAllData(stores: Stores): ActionResult<null> {
  stores.sounds.getState().resetSounds();
  stores.sky.getState().resetSky();
  const result = await stores.eraseStorage();

  stores.journal.getState().unloadJournal();
  stores.lock.getState().dismissPasscodeNotice();
  await stores.challenges.getState().loadChallenges();
  await stores.settings.getState().loadSettings();
  return result.ok ? result : createFailure('erase-failed');
}
