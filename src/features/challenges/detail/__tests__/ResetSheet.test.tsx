import { addBreak, buildChallenge, START_TIME } from '@test/builders';
import { renderApp } from '@test/renderApp';
import {
  failStorageCalls,
  getButton,
  moveClock,
  pressButton,
  runAndFlush,
  typeText,
} from '@test/userActions';
import { fireEvent, screen } from 'expo-router/testing-library';
import { DAY_MS, HOUR_MS } from '@/core/time';

/** 4 hours into attempt 2. */
const challenge = addBreak(
  buildChallenge({ startedAt: START_TIME - 28 * HOUR_MS }),
  DAY_MS,
  'Late at work',
);

async function openResetSheet() {
  const services = await renderApp({ url: `/challenge/${challenge.id}`, challenges: [challenge] });
  await pressButton('I broke it');
  return services;
}

it('quotes the rule and says what is lost, in hours below a day', async () => {
  await openResetSheet();
  expect(screen.getByText('Any dessert.')).toBeVisible();
  expect(screen.getByText(/Your streak of 4 hours .* This cannot be undone/)).toBeVisible();
});

it('fills the reason from an earlier one', async () => {
  await openResetSheet();
  await pressButton('Late at work');
  expect(screen.getByLabelText('Reason (optional)')).toHaveDisplayValue('Late at work');
});

it('resets once when confirmed twice before the button is disabled', async () => {
  await openResetSheet();
  const confirmButton = getButton('Reset streak');
  await runAndFlush(() => {
    fireEvent.press(confirmButton);
    fireEvent.press(confirmButton);
  });
  expect(screen.getByLabelText('Attempt: #3')).toBeVisible();
});

it('answers a reset with a firm haptic', async () => {
  const services = await openResetSheet();
  await pressButton('Reset streak');
  expect(services.haptics.playFirmHaptic).toHaveBeenCalledTimes(1);
});

it('refuses a reason over 200 characters', async () => {
  await openResetSheet();
  await typeText('Reason (optional)', 'a'.repeat(201));
  expect(screen.getByRole('alert')).toHaveTextContent(/at most 200 characters/);
  expect(getButton('Reset streak')).toBeDisabled();
});

it('keeps the reason and the streak when the write fails', async () => {
  failStorageCalls(await openResetSheet(), 'setItem');
  await typeText('Reason (optional)', 'Cake');
  await pressButton('Reset streak');
  expect(screen.getByRole('alert')).toHaveTextContent(/Could not save/);
  expect(screen.getByLabelText('Reason (optional)')).toHaveDisplayValue('Cake');

  await pressButton('Cancel');
  expect(screen.getByLabelText('Attempt: #2')).toBeVisible();
});

it('completes the challenge, and says so, when confirmed after its end', async () => {
  await openResetSheet();
  moveClock(30 * DAY_MS);
  await pressButton('Reset streak');
  expect(screen.getByRole('alert')).toHaveTextContent(/already complete/);

  await pressButton('Cancel');
  expect(screen.getByText('30 days with no break reported')).toBeVisible();
});

it.each([
  ['Cancel', 'Cake'],
  ['Reset streak', ''],
])('reopens after %s with the reason %j', async (buttonName, expectedReason) => {
  await openResetSheet();
  await typeText('Reason (optional)', 'Cake');
  await pressButton(buttonName);
  await pressButton('I broke it');
  expect(screen.getByLabelText('Reason (optional)')).toHaveDisplayValue(expectedReason);
});
