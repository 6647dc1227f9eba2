import { addBreak, buildChallenge, markAbandoned, markCompleted, START_TIME } from '@test/builders';
import { prepareServices, renderApp, restartApp } from '@test/renderApp';
import {
  advanceTime,
  failStorageCalls,
  getButton,
  moveClock,
  pressButton,
  openTab,
  queryButton,
  setInBackground,
} from '@test/userActions';
import { screen } from 'expo-router/testing-library';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/core/time';

/** The timer is hidden from screen readers, so text queries skip it. */
function expectTimer(expectedText) {
  const card = screen.getByLabelText(/^No sugar, Day/, { includeHiddenElements: true });
  expect(card).toHaveTextContent(expectedText.replaceAll(' ', ''), { exact: false });
}

describe('the empty home', () => {
  it('offers to create a challenge', async () => {
    await renderApp();
    expect(screen.getByText('No commitments yet')).toBeVisible();
    await pressButton('Create');
    expect(screen).toHavePathname('/challenge/new');
  });

  it('fills the form from a starter idea and saves nothing', async () => {
    const services = await renderApp();
    await pressButton('Walk every day');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Walk every day');
    expect(screen.getByLabelText('Duration in days')).toHaveDisplayValue('21');
    expect(services.storage.values.size).toBe(0);
  });

  it('still leads to past challenges', async () => {
    await renderApp({
      challenges: [markCompleted(buildChallenge()), markAbandoned(buildChallenge(), 0)],
    });
    await pressButton('1 completed · 1 abandoned');
    expect(screen).toHavePathname('/past');
  });
});

describe('a card', () => {
  it('reads as one phrase with no seconds', async () => {
    const challenge = addBreak(buildChallenge({ startedAt: START_TIME - 15 * DAY_MS }), 3 * DAY_MS);
    await renderApp({ challenges: [challenge] });
    expect(screen.getByLabelText('No sugar, Day 13 of 30, Attempt 2, Quit')).toBeVisible();
  });

  it('counts each second', async () => {
    await renderApp({ challenges: [buildChallenge()] });
    await advanceTime(61 * SECOND_MS);
    expectTimer('0d 00h 01m 01s');
  });

  it('is right at once after 26 hours in the background', async () => {
    const services = await renderApp({ challenges: [buildChallenge()] });
    await setInBackground(services, true);
    moveClock(26 * HOUR_MS);
    await setInBackground(services, false);
    expectTimer('1d 02h 00m 00s');
  });

  it('does not tick behind another tab', async () => {
    await renderApp({ challenges: [buildChallenge()] });
    await openTab('Journal');
    await advanceTime(5 * SECOND_MS);
    expectTimer('0d 00h 00m 00s');
  });

  it('keeps its creation order when an earlier card has a later timestamp', async () => {
    const first = buildChallenge({ title: 'First' });
    const second = buildChallenge({ title: 'Second', startedAt: START_TIME - DAY_MS });
    await renderApp({ challenges: [second, first] });
    const titles = screen.getAllByText(/^(First|Second)$/).map((text) => text.props.children);
    expect(titles).toEqual(['First', 'Second']);
  });
});

describe('the completion notice', () => {
  const buildOverdue = () => buildChallenge({ startedAt: START_TIME - 40 * DAY_MS });

  it('replaces the card at the moment of completion', async () => {
    await renderApp({
      challenges: [buildChallenge({ startedAt: START_TIME - 30 * DAY_MS + 5 * SECOND_MS })],
    });
    await advanceTime(5 * SECOND_MS);
    expect(getButton('Completed: No sugar')).toHaveTextContent(/30 days with no break reported/);
    expect(queryButton('Day 30 of 30')).toBeNull();
  });

  it('appears within a minute when the clock jumps forward', async () => {
    await renderApp({ challenges: [buildChallenge()] });
    moveClock(31 * DAY_MS);
    await advanceTime(MINUTE_MS);
    expect(getButton('Completed: No sugar')).toBeVisible();
  });

  it('survives a restart', async () => {
    await restartApp(await renderApp({ challenges: [buildOverdue()] }));
    expect(getButton('Completed: No sugar')).toBeVisible();
  });

  it('stays dismissed after a restart', async () => {
    const services = await renderApp({ challenges: [buildOverdue()] });
    await pressButton('Dismiss');
    await restartApp(services);
    expect(queryButton('Completed: No sugar')).toBeNull();
  });

  it('says so when the completion cannot be saved', async () => {
    const services = prepareServices({ challenges: [buildOverdue()] });
    failStorageCalls(services, 'setItem');
    await renderApp({ services });
    expect(screen.getByRole('alert')).toHaveTextContent(/complete, but that could not be saved/);
  });
});

describe('storage faults', () => {
  it('offers Retry in place of the empty home after a failed load', async () => {
    const services = prepareServices({ challenges: [buildChallenge()] });
    const failure = failStorageCalls(services, 'getAllKeys');
    await renderApp({ services });
    expect(screen.queryByText('No commitments yet')).toBeNull();

    failure.mockRestore();
    await pressButton('Retry');
    expect(getButton('Day 1 of 30')).toBeVisible();
  });

  it('shows the readable challenges beside a banner for the others', async () => {
    await renderApp({
      challenges: [buildChallenge()],
      storedValues: { 'challenge:cut': '{"vers' },
    });
    expect(screen.getByRole('alert')).toHaveTextContent(/1 challenge could not be read/);
    expect(getButton('Day 1 of 30')).toBeVisible();
  });

  it('does not look empty when the only challenge is unreadable', async () => {
    await renderApp({ storedValues: { 'challenge:cut': '{"vers' } });
    expect(screen.queryByText('No commitments yet')).toBeNull();
  });
});
