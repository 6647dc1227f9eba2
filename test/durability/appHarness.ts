import { listUnsavedDrafts } from '@/domain/journal';
import { createFakeClock } from '../fakeClock';
import { createFakeServices } from '../fakeServices';
import { createFakeStorage } from '../fakeStorage';
import { startStores } from '../startStores';
import { FIXTURE_TIME, FIXTURE_VALUES } from './fixtureRecords';

export function createServices(storedValues = FIXTURE_VALUES) {
  return createFakeServices({
    storage: createFakeStorage(storedValues),
    clock: createFakeClock(FIXTURE_TIME),
  });
}

export function getStoredValues({ storage }) {
  return Object.fromEntries(storage.values);
}

/** Starts the stores and loads the journal. */
export async function openApp(services) {
  const stores = await startStores(services);
  await stores.journal.getState().loadJournal();
  return stores;
}

/** Opens Sky, waits for its refresh and closes it. */
export async function visitSky({ sky }) {
  const stopWatching = sky.getState().watchWeather();
  await sky.getState().refreshWeather();
  stopWatching();
}

/** Returns the user's data and the load errors, as the screens receive them. */
export function getVisibleState(stores) {
  const challenges = stores.challenges.getState();
  const journal = stores.journal.getState();
  const settings = stores.settings.getState();
  // Drafts written in the same millisecond have no defined order.
  const drafts = [...journal.drafts].sort((first, second) => (first.id < second.id ? -1 : 1));
  return {
    challenges: challenges.challenges,
    entries: journal.entries,
    drafts: listUnsavedDrafts(drafts, journal.entries),
    settings: settings.settings,
    unreadableCount: challenges.unreadableCount + journal.unreadableCount,
    hasLoadFailed: [challenges, journal, settings].some(({ loadStatus }) =>
      ['failed', 'unreadable'].includes(loadStatus),
    ),
  };
}

/** Opens a new app on a copy of the persisted bytes, so the running app is not affected. */
export async function getStateAfterRestart(services) {
  const storage = createFakeStorage(getStoredValues(services));
  return getVisibleState(await openApp({ ...services, storage }));
}

/** Reads the stored bytes, because the repository presents an orphaned entry as General. */
export function listOrphanedEntryKeys({ storage: { values } }) {
  return [...values.keys()]
    .filter((key) => key.startsWith('entry:'))
    .filter((key) => {
      const { challengeId } = JSON.parse(values.get(key));
      return challengeId !== null && !values.has(`challenge:${challengeId}`);
    });
}
