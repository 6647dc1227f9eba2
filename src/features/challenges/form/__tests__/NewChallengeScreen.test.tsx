import { buildChallenge, markCompleted, START_TIME } from '@test/builders';
import { renderApp, restartApp } from '@test/renderApp';
import {
  advanceTime,
  chooseRadio,
  failStorageCalls,
  getButton,
  getRadio,
  pressButton,
  typeText,
} from '@test/userActions';
import { screen } from 'expo-router/testing-library';
import { DAY_MS, MINUTE_MS } from '@/core/time';

async function openFilledForm(records = {}) {
  const services = await renderApp({ url: '/challenge/new', ...records });
  await typeText('Title', 'No sugar');
  await typeText('Failure rule', 'Any dessert.');
  return services;
}

it('saves a challenge that is still there after a restart', async () => {
  const services = await openFilledForm();
  await chooseRadio('Protect');
  await chooseRadio('90 days');
  await pressButton('Save');
  expect(screen).toHavePathname('/');

  await restartApp(services);
  expect(screen.getByLabelText('No sugar, Day 1 of 90, Attempt 1, Protect')).toBeVisible();
});

it('says why Save is disabled on a blank form', async () => {
  await renderApp({ url: '/challenge/new' });
  expect(getButton('Save')).toBeDisabled();
  expect(screen.getByText('To save, fill in or correct: title, failure rule.')).toBeVisible();
});

it.each([
  ['Duration in days', '366', '1–365 days'],
  ['Duration in days', '', '1–365 days'],
  ['Title', '   ', 'Enter a title.'],
  ['Title', 'a'.repeat(61), 'A title can have at most 60 characters.'],
  ['Title', ' cold  SHOWERS ', 'You already have an active challenge with this title.'],
])('disables Save and shows an error when %s is %j', async (label, text, expectedMessage) => {
  await openFilledForm({ challenges: [buildChallenge({ title: 'Cold showers' })] });
  await typeText(label, text);
  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(getButton('Save')).toBeDisabled();
});

it('counts 60 emoji as a full, valid title', async () => {
  await openFilledForm();
  await typeText('Title', '😀'.repeat(60));
  expect(screen.getByText('60 / 60')).toBeVisible();
  expect(getButton('Save')).toBeEnabled();
});

it('selects the preset that matches a duration typed in other digits', async () => {
  await openFilledForm();
  await typeText('Duration in days', '٢١');
  expect(getRadio('21 days')).toBeChecked();
});

it('shows when the day turns and the challenge ends before Save', async () => {
  await openFilledForm();
  await chooseRadio('Earlier');
  await chooseRadio('Yesterday');
  await typeText('Start time', '2130');
  expect(screen.getByText(/Your day turns at 9:30 PM/)).toBeVisible();
  expect(screen.getByText('Ends Sat, Feb 6, 9:30 PM')).toBeVisible();
});

it('suits the rule hint to the category', async () => {
  await openFilledForm();
  await chooseRadio('Build');
  expect(screen.getByText(/the least you must do each day/)).toBeVisible();
});

it('saves "7 days ago" after the form has been open for minutes', async () => {
  await openFilledForm();
  await chooseRadio('Earlier');
  await chooseRadio('7 days ago');
  await advanceTime(2 * MINUTE_MS);
  await pressButton('Save');
  expect(getButton('Day 8 of 30')).toBeVisible();
});

it('refuses a future start until that time arrives', async () => {
  await openFilledForm();
  await chooseRadio('Earlier');
  await typeText('Start time', '12:01');
  expect(screen.getByRole('alert')).toHaveTextContent(/in the future/);

  await advanceTime(MINUTE_MS);
  expect(getButton('Save')).toBeEnabled();
});

it('keeps the input and shows an error when the write fails', async () => {
  failStorageCalls(await openFilledForm(), 'setItem');
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/Could not save/);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('No sugar');
});

describe('Close', () => {
  it('leaves an unchanged form without asking', async () => {
    await renderApp({ url: '/challenge/new' });
    await pressButton('Close');
    expect(screen).toHavePathname('/');
  });

  it('keeps a changed form on "Keep editing"', async () => {
    await openFilledForm();
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('No sugar');
  });

  it('leaves a changed form on "Discard"', async () => {
    await openFilledForm();
    await pressButton('Close');
    await pressButton('Discard');
    expect(screen.getByText('No commitments yet')).toBeVisible();
  });
});

describe('starting again', () => {
  const buildCompleted = (daysAgo) =>
    markCompleted(buildChallenge({ startedAt: START_TIME - (30 + daysAgo) * DAY_MS }));

  it('can start when the last one ended, and leaves the old record as it was', async () => {
    const previous = buildCompleted(2);
    const services = await renderApp({ url: `/challenge/${previous.id}`, challenges: [previous] });
    const storedBefore = services.storage.values.get(`challenge:${previous.id}`);

    await pressButton('Start again');
    await chooseRadio('When the last one ended');
    await pressButton('Save');

    expect(getButton('Day 3 of 30')).toBeVisible();
    expect(services.storage.values.get(`challenge:${previous.id}`)).toBe(storedBefore);
  });

  it('does not offer that start after 7 days', async () => {
    const previous = buildCompleted(8);
    await renderApp({ url: `/challenge/new?from=${previous.id}`, challenges: [previous] });
    expect(screen.queryByText('When the last one ended')).toBeNull();
  });
});
