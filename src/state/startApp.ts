import type { Stores } from './stores';

/** Reads the settings and the challenges. The journal is read when a screen first needs it. */
export async function startApp({ settings, lock, challenges }: Stores): Promise<void> {
  await settings.getState().loadSettings();
  void lock.getState().initializeLock();
  await challenges.getState().loadChallenges();
}
