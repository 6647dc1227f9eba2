import { buildChallenge, buildEntry } from '@test/builders';
import { prepareServices, renderApp } from '@test/renderApp';
import {
  getButton,
  pressButton,
  queryButton,
  runAndFlush,
  setInBackground,
  typeText,
} from '@test/userActions';
import { screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

const challenge = buildChallenge({ title: 'Private title' });
const entry = buildEntry({ body: 'Private entry' });
const records = { challenges: [challenge], entries: [entry], settings: { lockEnabled: true } };

async function openAndCancelPrompt({ url, storedValues } = {}) {
  const services = prepareServices({ ...records, storedValues });
  services.lock.authenticateUser.mockResolvedValueOnce(false);
  return renderApp({ url, services });
}

it.each(['/', '/journal', `/challenge/${challenge.id}`, `/entry/${entry.id}`])(
  'renders nothing private at %s until it is unlocked',
  async (url) => {
    await openAndCancelPrompt({ url });
    expect(JSON.stringify(screen.toJSON())).not.toContain('Private');
    expect(getButton('Unlock')).toBeVisible();
  },
);

it('opens the linked screen after Unlock', async () => {
  await openAndCancelPrompt({ url: `/challenge/${challenge.id}` });
  await pressButton('Unlock');
  expect(screen.getByRole('heading', { name: 'Private title' })).toBeVisible();
});

it('stays locked on the system Back', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openAndCancelPrompt();
  const [, handleBack] = addEventListener.mock.lastCall;
  expect(handleBack()).toBe(true);
  expect(getButton('Unlock')).toBeVisible();
});

it('counts unreadable settings as locked', async () => {
  await openAndCancelPrompt({ storedValues: { settings: '' } });
  expect(getButton('Unlock')).toBeVisible();
});

it('never prompts while the lock is off', async () => {
  const services = await renderApp();
  await setInBackground(services, true);
  await setInBackground(services, false);
  expect(services.lock.authenticateUser).not.toHaveBeenCalled();
});

it('covers the app switcher', async () => {
  const { lock } = await renderApp(records);
  expect(lock.setAppSwitcherCovered).toHaveBeenLastCalledWith(true);
});

it('locks as soon as the app enters the background', async () => {
  await setInBackground(await renderApp(records), true);
  expect(screen.getByText('Private title', { includeHiddenElements: true })).not.toBeVisible();
  expect(getButton('Unlock')).toBeVisible();
});

it('prompts on return and keeps an unsaved form', async () => {
  const services = await renderApp({ url: '/challenge/new', ...records });
  await typeText('Title', 'Half a title');
  await setInBackground(services, true);
  await setInBackground(services, false);
  expect(services.lock.authenticateUser).toHaveBeenCalledTimes(2);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Half a title');
});

it('lets in, and tells, a person who has removed their passcode', async () => {
  const services = prepareServices(records);
  services.lock.isAvailable.mockResolvedValue(false);
  await renderApp({ services });
  expect(screen.getByText('Private title')).toBeVisible();
  expect(screen.getByRole('alert')).toHaveTextContent(/has no passcode/);
});

describe("a prompt that sends the app to the background, as Android's PIN screen does", () => {
  async function answerPinScreen(isAuthenticated) {
    const services = await openAndCancelPrompt();
    let resolvePrompt;
    services.lock.authenticateUser.mockReturnValueOnce(
      new Promise((resolve) => (resolvePrompt = resolve)),
    );
    await pressButton('Unlock');
    await setInBackground(services, true);
    await runAndFlush(() => resolvePrompt(isAuthenticated));
    await setInBackground(services, false);
    return services;
  }

  it('does not lock again after a success', async () => {
    await answerPinScreen(true);
    expect(queryButton('Unlock')).toBeNull();
  });

  it('does not prompt again after a cancellation', async () => {
    const { lock } = await answerPinScreen(false);
    expect(lock.authenticateUser).toHaveBeenCalledTimes(2);
  });
});
