import { buildChallenge, markAbandoned, markCompleted, START_TIME } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { screen } from 'expo-router/testing-library';
import { DAY_MS } from '@/core/time';

it('lists each result, most recently ended first', async () => {
  const completed = markCompleted(buildChallenge({ startedAt: START_TIME - 35 * DAY_MS }));
  const abandoned = markAbandoned(
    buildChallenge({ startedAt: START_TIME - 5 * DAY_MS }),
    4 * DAY_MS,
  );
  await renderApp({ url: '/past', challenges: [completed, abandoned] });
  expect(screen.getAllByText(/ · /).map((text) => text.props.children)).toEqual([
    'Abandoned · 4 of 30 days · Jan 7',
    'Completed · 30 days · Jan 3',
  ]);
});

it('explains itself while every challenge is active', async () => {
  await renderApp({ url: '/past', challenges: [buildChallenge()] });
  expect(screen.getByText('Nothing here yet')).toBeVisible();
});
