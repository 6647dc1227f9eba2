import { addBreak, buildChallenge, buildEntry, markCompleted, START_TIME } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';
import { screen } from 'expo-router/testing-library';
import { DAY_MS, HOUR_MS } from '@/core/time';

const startedAt = START_TIME - 6 * DAY_MS;
const challenge = addBreak(
  addBreak(buildChallenge({ startedAt }), 84 * HOUR_MS, 'Cake'),
  4 * HOUR_MS,
);

function openArchive(challenges, entries = []) {
  return renderApp({ url: `/challenge/${challenges[0].id}/archive`, challenges, entries });
}

it('lists attempts by number, latest first', async () => {
  await openArchive([addBreak(challenge, -5 * DAY_MS)]);
  const titles = screen.getAllByText(/^Attempt #/).map((text) => text.props.children);
  expect(titles).toEqual(['Attempt #4', 'Attempt #3', 'Attempt #2', 'Attempt #1']);
});

it('shows the period, days, exact length and reason of an attempt', async () => {
  await openArchive([challenge]);
  expect(screen.getByText('Jan 2, 12:00 PM – Jan 6, 12:00 AM')).toBeVisible();
  expect(screen.getByText('3 days')).toBeVisible();
  expect(screen.getByText('3d 12h')).toBeVisible();
  expect(screen.getByText('Cake')).toBeVisible();
});

it('shows the hours of an attempt shorter than a day', async () => {
  await openArchive([challenge]);
  expect(screen.getByText('4h 0m')).toBeVisible();
});

it('shows the total, the longest streak and the average', async () => {
  await openArchive([challenge]);
  expect(screen.getByLabelText('Days kept: 6')).toBeVisible();
  expect(screen.getByLabelText('Longest streak: 3')).toBeVisible();
  expect(screen.getByLabelText('Average: 1d 20h')).toBeVisible();
});

it('shows a total below a day in hours', async () => {
  await openArchive([buildChallenge({ startedAt: START_TIME - 20 * HOUR_MS })]);
  expect(screen.getByLabelText('Time kept: 20h 0m')).toBeVisible();
});

it('opens only the notes of an attempt in one tap', async () => {
  await openArchive(
    [challenge],
    [
      buildEntry({ challengeId: challenge.id, createdAt: startedAt, body: 'First try' }),
      buildEntry({ challengeId: challenge.id, body: 'Third try' }),
    ],
  );
  await pressButton('Attempt #1');
  expect(screen.getByText('First try')).toBeVisible();
  expect(screen.queryByText('Third try')).toBeNull();
});

it('has a section of past challenges', async () => {
  const past = markCompleted(buildChallenge({ title: 'Cold showers' }));
  await openArchive([challenge, past]);
  expect(screen.getByRole('heading', { name: 'Past challenges' })).toBeVisible();
  await pressButton('Cold showers');
  expect(screen).toHavePathname(`/challenge/${past.id}`);
});
