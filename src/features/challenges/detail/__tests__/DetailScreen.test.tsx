import { addBreak, buildChallenge, buildEntry, START_TIME } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { advanceTime, getButton, moveClock, pressButton, queryButton } from '@test/userActions';
import { screen } from 'expo-router/testing-library';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@/core/time';

/** 12 days and 8 hours into attempt 2, after a first attempt of 17 days. */
const challenge = addBreak(
  buildChallenge({ startedAt: START_TIME - 29 * DAY_MS - 8 * HOUR_MS }),
  17 * DAY_MS,
);
const entries = [1, 1.1, 20].map((daysAgo) =>
  buildEntry({ challengeId: challenge.id, createdAt: START_TIME - daysAgo * DAY_MS }),
);

function openDetail(subject = challenge) {
  return renderApp({ url: `/challenge/${subject.id}`, challenges: [subject], entries });
}

it('shows the day, when the next begins and when the challenge ends', async () => {
  await openDetail();
  expect(screen.getByText('Day 13 of 30')).toBeVisible();
  expect(screen.getByText('Day 14 in 16h 0m')).toBeVisible();
  expect(screen.getByText('Ends Tue, Jan 26, 4:00 AM')).toBeVisible();
});

it('shows the streaks and the attempt', async () => {
  await openDetail();
  expect(screen.getByLabelText('Current streak: 12')).toBeVisible();
  expect(screen.getByLabelText('Longest streak: 17')).toBeVisible();
  expect(screen.getByLabelText('Attempt: #2')).toBeVisible();
});

it('summarises the grid in one label, with only the notes of this attempt', async () => {
  await openDetail();
  const expectedLabel =
    '12 of 30 days kept. Now on day 13. Best earlier attempt: 17 days. Notes on 1 day.';
  expect(screen.getByLabelText(expectedLabel)).toBeVisible();
});

it('names the nearest target', async () => {
  await openDetail();
  expect(screen.getByText('2 more days to reach 14')).toBeVisible();
});

it.each([
  [-SECOND_MS, 2],
  [0, 3],
])(
  'agrees with the card and the archive %i ms from a day boundary',
  async (offsetMs, streakDays) => {
    await renderApp({
      challenges: [buildChallenge({ startedAt: START_TIME - 3 * DAY_MS - offsetMs })],
    });
    await pressButton(`Day ${streakDays + 1} of 30`);
    expect(screen.getByLabelText(`Current streak: ${streakDays}`)).toBeVisible();
    await pressButton('Archive');
    expect(screen.getByText(`${streakDays} days`)).toBeVisible();
  },
);

it('turns into the finished view at completion', async () => {
  await openDetail(buildChallenge({ durationDays: 1, startedAt: START_TIME - DAY_MS + SECOND_MS }));
  await advanceTime(SECOND_MS);
  expect(screen.getByText('1 day with no break reported')).toBeVisible();
  expect(queryButton('I broke it')).toBeNull();
});

it('shows a not-found screen whose Back leads home', async () => {
  await renderApp({ url: '/challenge/missing' });
  expect(screen.getByText('Challenge not found')).toBeVisible();
  await pressButton('Back');
  expect(screen).toHavePathname('/');
});

describe('Give up', () => {
  it('ends the challenge as abandoned', async () => {
    await openDetail();
    await pressButton('Give up');
    await pressButton('Give up');
    expect(screen.getByText('Given up on day 13 of 30, after 12 days')).toBeVisible();
  });

  it('says that the challenge is complete when confirmed too late', async () => {
    await openDetail();
    await pressButton('Give up');
    moveClock(18 * DAY_MS);
    await pressButton('Give up');
    expect(screen.getByRole('alert')).toHaveTextContent(/already complete/);
  });
});

describe('Delete', () => {
  it('says how many attempts and notes go with it', async () => {
    await openDetail();
    await pressButton('Delete');
    expect(screen.getByText(/Its 2 attempts and 3 notes are deleted/)).toBeVisible();
  });

  it('changes nothing on Cancel', async () => {
    await openDetail();
    await pressButton('Delete');
    await pressButton('Cancel');
    expect(getButton('3 notes')).toBeVisible();
  });

  it('removes the challenge with its notes and returns home', async () => {
    const services = await openDetail();
    await pressButton('Delete');
    await pressButton('Delete');
    expect(screen.getByText('No commitments yet')).toBeVisible();
    expect(services.storage.values.size).toBe(0);
  });
});
