import { addBreak, buildChallenge, buildEntry, markAbandoned, START_TIME } from '@test/builders';
import { prepareServices, renderApp } from '@test/renderApp';
import {
  chooseRadio,
  failStorageCalls,
  getRadio,
  pressButton,
  openTab,
  typeText,
} from '@test/userActions';
import { screen } from 'expo-router/testing-library';
import { DAY_MS } from '@/core/time';

const challenge = addBreak(buildChallenge({ startedAt: START_TIME - 12 * DAY_MS }), 2 * DAY_MS);
const records = {
  challenges: [challenge],
  entries: [
    buildEntry({ body: 'General note', createdAt: START_TIME - DAY_MS }),
    buildEntry({ body: 'Linked note', challengeId: challenge.id }),
  ],
};

function listEntryBodies() {
  return screen.queryAllByText(/^\w+ note$/).map((text) => text.props.children);
}

it('shows the empty state', async () => {
  await renderApp({ url: '/journal' });
  expect(screen.getByText('Your thoughts stay on this device.')).toBeVisible();
});

it('is not read at start-up', async () => {
  const services = prepareServices(records);
  const getItems = jest.spyOn(services.storage, 'getItems');
  await renderApp({ services });
  expect(getItems.mock.calls.flat(2)).toEqual(['settings', `challenge:${challenge.id}`]);
});

it.each([
  ['All', ['Linked note', 'General note']],
  ['General', ['General note']],
  ['No sugar', ['Linked note']],
])('lists the entries under %s, newest first', async (filter, expectedBodies) => {
  await renderApp({ url: '/journal', ...records });
  await chooseRadio(filter);
  expect(listEntryBodies()).toEqual(expectedBodies);
});

it('shows the attempt and day of a linked entry', async () => {
  await renderApp({ url: '/journal', ...records });
  expect(screen.getByText('No sugar · Attempt 2 · Day 11')).toBeVisible();
});

it('does not move an edited entry', async () => {
  await renderApp({ url: '/journal', ...records });
  await pressButton('General note');
  await typeText('Entry', 'Edited note');
  await pressButton('Save');
  expect(listEntryBodies()).toEqual(['Linked note', 'Edited note']);
});

it('links a new entry to the challenge of the filter', async () => {
  await renderApp({ url: '/journal', ...records });
  await chooseRadio('No sugar');
  await pressButton('New entry');
  expect(getRadio('No sugar')).toBeChecked();
});

it('finds one of 200 challenges by search', async () => {
  const challenges = Array.from({ length: 200 }, (_, index) =>
    markAbandoned(buildChallenge({ title: `Habit ${index}` }), 0),
  );
  await renderApp({ url: '/journal', challenges });
  await typeText('Find a challenge', ' HABIT 187');
  await chooseRadio('Habit 187');
  expect(getRadio('Habit 187')).toBeChecked();
});

it('returns to All when the challenge of the filter is deleted', async () => {
  await renderApp({ url: '/journal', ...records });
  await chooseRadio('No sugar');
  await openTab('Challenges');
  await pressButton('No sugar');
  await pressButton('Delete');
  await pressButton('Delete');
  await openTab('Journal');
  expect(listEntryBodies()).toEqual(['General note']);
});

it('lists the readable entries beside a banner for the others', async () => {
  await renderApp({ url: '/journal', ...records, storedValues: { 'entry:cut': '{"vers' } });
  expect(screen.getByRole('alert')).toHaveTextContent(/1 entry could not be read/);
  expect(listEntryBodies()).toHaveLength(2);
});

it('offers Retry after a failed load', async () => {
  const failure = failStorageCalls(await renderApp(records), 'getAllKeys');
  await openTab('Journal');
  failure.mockRestore();
  await pressButton('Retry');
  expect(listEntryBodies()).toHaveLength(2);
});

describe('opened from a challenge', () => {
  it('shows only the notes of that challenge', async () => {
    await renderApp({ url: `/challenge/${challenge.id}`, ...records });
    await pressButton('Notes');
    expect(listEntryBodies()).toEqual(['Linked note']);
  });

  it('returns to the detail on Back', async () => {
    await renderApp({ url: `/challenge/${challenge.id}`, ...records });
    await pressButton('Notes');
    await pressButton('Back');
    expect(screen).toHavePathname(`/challenge/${challenge.id}`);
  });
});

it('shows a note that was added from the notes of an earlier attempt', async () => {
  await renderApp({ url: `/challenge/${challenge.id}/notes?attempt=1`, ...records });
  await pressButton('New entry');
  await typeText('Entry', 'Fresh note');
  await pressButton('Save');
  expect(listEntryBodies()).toContain('Fresh note');
});
