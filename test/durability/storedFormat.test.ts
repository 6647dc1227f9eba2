import {
  getChallengeKey,
  getDraftKey,
  getEntryKey,
  SETTINGS_KEY,
  SPACE_WEATHER_KEY,
} from '@/data/keys';
import { encodeRecord } from '@/data/recordCodec';
import { createServices, getStoredValues, getVisibleState, openApp, visitSky } from './appHarness';
import { FIXTURE_VALUES } from './fixtureRecords';
import { EXPECTED_CHALLENGES, EXPECTED_DRAFTS, EXPECTED_ENTRIES } from './fixtureExpectations';

// Users' phones hold this format. If a test here fails, change the code and never the fixture.
describe('stored format 1', () => {
  let services;
  let stores;

  beforeEach(async () => {
    services = createServices(FIXTURE_VALUES);
    stores = await openApp(services);
    await visitSky(stores);
  });

  it('opens every record of the user', () => {
    expect(getVisibleState(stores)).toEqual({
      challenges: EXPECTED_CHALLENGES,
      entries: EXPECTED_ENTRIES,
      drafts: EXPECTED_DRAFTS,
      settings: { theme: 'dark', defaultSleepMin: 30, lockEnabled: true },
      unreadableCount: 0,
      hasLoadFailed: false,
    });
  });

  it('opens the space weather cache', () => {
    expect(stores.sky.getState().weather).toEqual({
      kp: 4.67,
      kpTime: Date.parse('2027-01-08T12:00Z'),
      windSpeed: 512.3,
      windDensity: 6.1,
      windTime: Date.parse('2027-01-08T16:50Z'),
      fetchedAt: Date.parse('2027-01-08T16:55Z'),
    });
  });

  it('is not changed by being opened', () => {
    expect(getStoredValues(services)).toEqual(FIXTURE_VALUES);
  });

  it('encodes to the same keys and bytes', () => {
    const { challenges, entries, drafts, settings } = getVisibleState(stores);
    const records = [
      ...challenges.map((challenge) => [getChallengeKey(challenge.id), challenge]),
      ...entries.map((entry) => [getEntryKey(entry), entry]),
      ...drafts.map((draft) => [getDraftKey(draft.id), draft]),
      [SETTINGS_KEY, settings],
      [SPACE_WEATHER_KEY, stores.sky.getState().weather],
    ];

    const encodedPairs = records.map(([key, record]) => [key, encodeRecord(record)]);

    expect(Object.fromEntries(encodedPairs)).toEqual(FIXTURE_VALUES);
  });

  it('opens with the trailing spaces that are added on iOS', async () => {
    const pairs = Object.entries(FIXTURE_VALUES).map(([key, value]) => [key, value.padEnd(1025)]);

    const paddedStores = await openApp(createServices(Object.fromEntries(pairs)));

    expect(getVisibleState(paddedStores)).toEqual(getVisibleState(stores));
  });

  it('opens with its keys in reverse order', async () => {
    const pairs = Object.entries(FIXTURE_VALUES).reverse();

    const reversedStores = await openApp(createServices(Object.fromEntries(pairs)));

    expect(getVisibleState(reversedStores)).toEqual(getVisibleState(stores));
  });
});
