import { buildChallenge, buildEntry } from '@test/builders';
import { renderApp, restartApp } from '@test/renderApp';
import {
  chooseRadio,
  failStorageCalls,
  getButton,
  getRadio,
  pressButton,
  openTab,
  queryButton,
  typeText,
} from '@test/userActions';
import { screen } from 'expo-router/testing-library';

const challenge = buildChallenge();

async function typeLinkedDraft(body = 'Half a thought', entries = []) {
  const services = await renderApp({ url: '/journal', challenges: [challenge], entries });
  await pressButton('New entry');
  await chooseRadio('No sugar');
  await typeText('Entry', body);
  return services;
}

function expectLinkedDraft() {
  expect(screen.getByLabelText('Entry')).toHaveDisplayValue('Half a thought');
  expect(getRadio('No sugar')).toBeChecked();
}

function countKeys(services, prefix) {
  return [...services.storage.values.keys()].filter((key) => key.startsWith(prefix)).length;
}

it('opens already linked from Add note, and returns to the detail on Save', async () => {
  await renderApp({ url: `/challenge/${challenge.id}`, challenges: [challenge] });
  await pressButton('Add note');
  await typeText('Entry', 'Going well');
  await pressButton('Save');
  expect(getButton('1 note')).toBeVisible();
});

it('refuses text over 10,000 characters without cutting it', async () => {
  await typeLinkedDraft('a'.repeat(10_001));
  expect(screen.getByRole('alert')).toHaveTextContent(/at most 10,000 characters/);
  expect(screen.getByLabelText('Entry').props.value).toHaveLength(10_001);
  expect(getButton('Save')).toBeDisabled();
});

it('asks before deleting an entry', async () => {
  const entry = buildEntry();
  const services = await renderApp({ url: `/entry/${entry.id}`, entries: [entry] });
  await pressButton('Delete');
  expect(countKeys(services, 'entry:')).toBe(1);
  await pressButton('Delete');
  expect(countKeys(services, 'entry:')).toBe(0);
});

it('shows a not-found screen for a missing entry', async () => {
  await renderApp({ url: '/entry/missing' });
  expect(screen.getByText('Entry not found')).toBeVisible();
});

describe('a draft', () => {
  it('survives Back', async () => {
    await typeLinkedDraft();
    await pressButton('Back');
    await pressButton('New entry');
    expectLinkedDraft();
  });

  it('survives the app being killed', async () => {
    await restartApp(await typeLinkedDraft(), '/journal');
    await pressButton('Draft');
    expectLinkedDraft();
  });

  it('survives a failed save', async () => {
    failStorageCalls(await typeLinkedDraft(), 'setItem');
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/Could not save/);
    expectLinkedDraft();
  });

  it('survives the editing of another entry', async () => {
    await typeLinkedDraft('Half a thought', [buildEntry({ body: 'Older entry' })]);
    await pressButton('Back');
    await pressButton('Older entry');
    await typeText('Entry', 'Older entry, edited');
    await pressButton('Back');
    await pressButton('New entry');
    expectLinkedDraft();
  });

  it('is not resumed under another filter', async () => {
    await typeLinkedDraft();
    await pressButton('Back');
    await chooseRadio('General');
    await pressButton('New entry');
    expect(screen.getByLabelText('Entry')).toHaveDisplayValue('');
  });

  it('is removed by Save', async () => {
    const services = await typeLinkedDraft();
    await pressButton('Save');
    expect(countKeys(services, 'draft:')).toBe(0);
  });

  it('is removed by Discard', async () => {
    const services = await typeLinkedDraft();
    await pressButton('Discard draft');
    await pressButton('Discard');
    expect(countKeys(services, 'draft:')).toBe(0);
  });

  it('is not offered again when it outlives its saved entry', async () => {
    const services = await typeLinkedDraft();
    failStorageCalls(services, 'removeItems');
    await pressButton('Save');
    await restartApp(services, '/journal');
    expect(queryButton('Draft')).toBeNull();
    await pressButton('New entry');
    expect(screen.getByLabelText('Entry')).toHaveDisplayValue('');
  });

  it('becomes General when its challenge is deleted', async () => {
    await typeLinkedDraft();
    await pressButton('Back');
    await openTab('Challenges');
    await pressButton('No sugar');
    await pressButton('Delete');
    await pressButton('Delete');
    await openTab('Journal');
    expect(getButton('Half a thought')).toHaveTextContent(/^General/);
  });

  it('is not stored over 100,000 characters, and the text stays on screen', async () => {
    const services = await typeLinkedDraft('a'.repeat(100_001));
    expect(countKeys(services, 'draft:')).toBe(0);
    expect(screen.getByLabelText('Entry').props.value).toHaveLength(100_001);
  });

  it('that could not be stored makes Back ask first', async () => {
    failStorageCalls(await typeLinkedDraft(), 'setItem');
    await typeText('Entry', 'Half a thought, and more');
    await pressButton('Back');
    expect(screen.getByText('Discard this text?')).toBeVisible();
  });
});

it('keeps no draft of an entry whose text was cleared', async () => {
  const entry = buildEntry();
  const services = await renderApp({ url: `/entry/${entry.id}`, entries: [entry] });
  await typeText('Entry', '');
  expect(countKeys(services, 'draft:')).toBe(0);
});
