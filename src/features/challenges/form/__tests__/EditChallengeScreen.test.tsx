import { buildChallenge, markCompleted, START_TIME } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { getButton, moveClock, pressButton, typeText } from '@test/userActions';
import { screen } from 'expo-router/testing-library';
import { DAY_MS } from '@/core/time';

async function openEditForm(challenge = buildChallenge({ startedAt: START_TIME - DAY_MS })) {
  const challenges = [challenge, buildChallenge({ title: 'Cold showers' })];
  await renderApp({ url: `/challenge/${challenge.id}`, challenges });
  await pressButton('Edit');
}

it('has no control for the category, duration or start', async () => {
  await openEditForm();
  expect(screen.queryAllByRole('radio')).toEqual([]);
  expect(screen.queryByLabelText('Duration in days')).toBeNull();
});

it('accepts its own title in another case', async () => {
  await openEditForm();
  await typeText('Title', 'NO SUGAR');
  await pressButton('Save');
  expect(screen.getByRole('heading', { name: 'NO SUGAR' })).toBeVisible();
});

it('refuses the title of another active challenge', async () => {
  await openEditForm();
  await typeText('Title', 'cold showers');
  expect(getButton('Save')).toBeDisabled();
});

it('shows a rule change in the archive', async () => {
  await openEditForm();
  await typeText('Failure rule', 'Cake only.');
  await pressButton('Save');
  await pressButton('Archive');
  expect(screen.getByText('Rule changed on day 2. Before: “Any dessert.”')).toBeVisible();
});

it('explains the refusal when the challenge completes during the edit', async () => {
  await openEditForm();
  await typeText('Failure rule', 'Cake only.');
  moveClock(30 * DAY_MS);
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/already complete/);
});

it('redirects a link to a past challenge to its detail', async () => {
  const challenge = markCompleted(buildChallenge());
  await renderApp({ url: `/challenge/${challenge.id}/edit`, challenges: [challenge] });
  expect(screen).toHavePathname(`/challenge/${challenge.id}`);
});
