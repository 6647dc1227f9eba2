import { getComparisonKey } from '@/core/text';
import type { AppRuntime } from '@/state/storeHooks';
import { buildStoredValues } from '../test/builders';
import { buildSampleRecords } from './sampleData';

/** Adds each sample challenge, with its notes, unless its title is already in use. */
export async function loadSampleData({ services, stores }: AppRuntime): Promise<void> {
  const samples = buildSampleRecords(services.clock.getNow());
  const titleKeys = stores.challenges
    .getState()
    .challenges.map(({ title }) => getComparisonKey(title));
  const challenges = samples.challenges.filter(
    ({ title }) => !titleKeys.includes(getComparisonKey(title)),
  );
  const entries = samples.entries.filter(({ challengeId }) =>
    challenges.some(({ id }) => challengeId === null || challengeId === id),
  );

  for (const [key, value] of Object.entries(buildStoredValues({ challenges, entries }))) {
    await services.storage.setItem(key, value);
  }
  stores.journal.getState().unloadJournal();
  await stores.challenges.getState().loadChallenges();
}
