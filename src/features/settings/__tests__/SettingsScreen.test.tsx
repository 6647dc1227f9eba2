import { buildChallenge, buildEntry } from '@test/builders';
import { prepareServices, renderApp, restartApp } from '@test/renderApp';
import {
  chooseRadio,
  failStorageCalls,
  getButton,
  getRadio,
  pressButton,
  openTab,
  pressControl,
  typeText,
} from '@test/userActions';
import { screen } from 'expo-router/testing-library';
import { PALETTES } from '@/components/theme';

function getLockSwitch() {
  return screen.getByRole('switch', { name: 'Lock on open' });
}

it('starts with the system theme, no sleep timer and no lock', async () => {
  await renderApp({ url: '/settings' });
  expect(getRadio('System')).toBeChecked();
  expect(getRadio('Off')).toBeChecked();
  expect(getLockSwitch()).not.toBeChecked();
});

it('keeps the dark theme after a restart', async () => {
  const services = await renderApp({ url: '/settings' });
  await chooseRadio('Dark');
  await restartApp(services);
  expect(screen.getByText('No commitments yet')).toHaveStyle({ color: PALETTES.dark.primaryText });
});

it('keeps the previous setting and shows an error when the write fails', async () => {
  failStorageCalls(await renderApp({ url: '/settings' }), 'setItem');
  await chooseRadio('Dark');
  expect(screen.getByRole('alert')).toHaveTextContent(/Could not save/);
  expect(getRadio('System')).toBeChecked();
});

it('saves unreadable settings afresh', async () => {
  const services = await renderApp({ storedValues: { settings: '{"vers' } });
  await pressButton('Review');
  await pressButton('Save');
  await restartApp(services);
  expect(screen.queryByRole('alert')).toBeNull();
});

describe('Lock on open', () => {
  it.each([true, false])('changes from %s after a successful prompt', async (lockEnabled) => {
    await renderApp({ url: '/settings', settings: { lockEnabled } });
    await pressControl('switch', 'Lock on open');
    expect(screen.getByRole('switch', { checked: !lockEnabled })).toBeVisible();
  });

  it.each([true, false])('stays %s after a cancelled prompt', async (lockEnabled) => {
    const { lock } = await renderApp({ url: '/settings', settings: { lockEnabled } });
    lock.authenticateUser.mockResolvedValue(false);
    await pressControl('switch', 'Lock on open');
    expect(screen.getByRole('switch', { checked: lockEnabled })).toBeVisible();
  });

  it('is disabled, and says why, on a device with no lock', async () => {
    const services = prepareServices();
    services.lock.isAvailable.mockResolvedValue(false);
    await renderApp({ url: '/settings', services });
    expect(getLockSwitch()).toBeDisabled();
    expect(getLockSwitch()).toHaveTextContent(/has no passcode/);
  });
});

describe('Erase all data', () => {
  const records = {
    challenges: [buildChallenge()],
    entries: [buildEntry()],
    storedValues: { 'draft:cut': '{' },
  };

  async function typeConfirmation(text) {
    await pressButton('Settings');
    await pressButton('Erase all data');
    await typeText('Type ERASE to confirm', text);
  }

  it('is disabled until the word is typed', async () => {
    await renderApp(records);
    await typeConfirmation('eras');
    expect(getButton('Erase')).toBeDisabled();
  });

  it('accepts the word in any case, removes every key and returns to the empty home', async () => {
    const services = await renderApp(records);
    await typeConfirmation('Erase ');
    await pressButton('Erase');
    expect(screen.getByText('No commitments yet')).toBeVisible();
    expect(services.storage.values.size).toBe(0);
  });

  it('stops the sound', async () => {
    const { audio } = await renderApp({ url: '/sounds' });
    await pressButton('Play');
    await openTab('Challenges');
    await typeConfirmation('ERASE');
    await pressButton('Erase');
    expect(audio.getPlayingKey()).toBeNull();
  });

  it('says so when it fails', async () => {
    failStorageCalls(await renderApp(records), 'removeItems');
    await typeConfirmation('ERASE');
    await pressButton('Erase');
    expect(screen.getByRole('alert')).toHaveTextContent(/Could not erase everything/);
  });
});
