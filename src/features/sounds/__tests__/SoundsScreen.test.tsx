import { renderApp } from '@test/renderApp';
import {
  chooseRadio,
  getButton,
  getRadio,
  moveClock,
  pressButton,
  openTab,
  pressControl,
  runAndFlush,
  setInBackground,
  skipTime,
} from '@test/userActions';
import { fireEvent, screen } from 'expo-router/testing-library';
import { MINUTE_MS, SECOND_MS } from '@/core/time';

async function playWithTimer() {
  const services = await renderApp({ url: '/sounds' });
  await pressButton('Play');
  await chooseRadio('5 minutes');
  return services;
}

it('plays a tapped tile at half volume', async () => {
  const { audio } = await renderApp({ url: '/sounds' });
  await chooseRadio('Forest');
  expect(audio.getPlayingKey()).toBe('forest');
  expect(audio.getAudibleVolume()).toBe(0.5);
});

it('sets the volume from the slider', async () => {
  const { audio } = await playWithTimer();
  fireEvent(screen.getByLabelText('Volume'), 'valueChange', 80);
  expect(audio.getAudibleVolume()).toBe(0.8);
});

it('keeps playing on another tab', async () => {
  const { audio } = await playWithTimer();
  await openTab('Challenges');
  expect(audio.getPlayingKey()).toBe('ocean');
});

it('starts from the default sleep timer', async () => {
  await renderApp({ url: '/sounds', settings: { defaultSleepMin: 30 } });
  expect(getRadio('30 minutes')).toBeChecked();
  moveClock(10 * MINUTE_MS);
  await pressButton('Play');
  expect(screen.getByText('30:00')).toBeVisible();
});

it('shows a call as paused', async () => {
  const { audio } = await playWithTimer();
  await runAndFlush(audio.startCall);
  expect(getButton('Play')).toBeVisible();
});

it('shows a failure to play', async () => {
  const { audio } = await playWithTimer();
  await runAndFlush(audio.failPlayback);
  expect(screen.getByRole('alert')).toHaveTextContent(/could not be played/);
});

it('fades and stops with the screen off, on status events alone', async () => {
  const services = await playWithTimer();
  await setInBackground(services, true);

  moveClock(5 * MINUTE_MS + 5 * SECOND_MS);
  await runAndFlush(services.audio.emitStatus);
  expect(services.audio.getAudibleVolume()).toBe(0.25);

  moveClock(5 * SECOND_MS);
  await runAndFlush(services.audio.emitStatus);
  expect(services.audio.getPlayingKey()).toBeNull();
});

it('removes the countdown when the deadline passes during a pause', async () => {
  await playWithTimer();
  await pressButton('Pause');
  await skipTime(5 * MINUTE_MS);
  expect(screen.queryByText(/\d:\d\d/)).toBeNull();
});

it('keeps the screen awake when the toggle is turned on during playback', async () => {
  const { keepAwake } = await playWithTimer();
  await pressControl('switch', 'Keep screen awake');
  expect(keepAwake.isActive()).toBe(true);
});

it('uses a default sleep timer that was chosen after earlier playback', async () => {
  await renderApp({ url: '/sounds' });
  await pressButton('Play');
  await pressButton('Pause');
  await openTab('Challenges');
  await pressButton('Settings');
  await chooseRadio('30 minutes');
  await pressButton('Back');
  await openTab('Sounds');
  await pressButton('Play');
  expect(screen.getByText('30:00')).toBeVisible();
});

it('does not lengthen the timer when the clock is set back', async () => {
  const { audio } = await playWithTimer();
  moveClock(-60 * MINUTE_MS);
  await runAndFlush(audio.emitStatus);
  expect(screen.getByText('5:00')).toBeVisible();
});
