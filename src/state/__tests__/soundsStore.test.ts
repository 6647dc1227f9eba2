import { createFakeAudio } from '@test/fakeAudio';
import { createFakeClock } from '@test/fakeClock';
import { createFakeKeepAwake } from '@test/fakeKeepAwake';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/core/time';
import type { SleepMinutes } from '@/domain/sleepTimer';

import { createSoundsStore } from '../soundsStore';

const START = Date.parse('2026-11-04T22:00:00Z');
const DEADLINE = START + 5 * MINUTE_MS;
const FADE_MIDPOINT = DEADLINE + 5 * SECOND_MS;
const FADE_END = DEADLINE + 10 * SECOND_MS;

let audio: ReturnType<typeof createFakeAudio>;
let keepAwake: ReturnType<typeof createFakeKeepAwake>;
let clock: ReturnType<typeof createFakeClock>;
let store: ReturnType<typeof createSoundsStore>;
let defaultSleepMinutes: SleepMinutes;

// No test advances these timers: JS timers are frozen, as on Android with the screen off.
jest.useFakeTimers();

beforeEach(() => {
  audio = createFakeAudio();
  keepAwake = createFakeKeepAwake();
  clock = createFakeClock(START);
  defaultSleepMinutes = 0;
  store = createSoundsStore({
    audio,
    keepAwake,
    clock,
    getDefaultSleepMinutes: () => defaultSleepMinutes,
  });
});

function playWithFiveMinuteTimer() {
  store.getState().playSound('ocean');
  store.getState().setSleepMinutes(5);
}

function emitStatusAt(now: number) {
  clock.setNow(now);
  audio.emitStatus();
}

function expectSessionEnded() {
  expect(store.getState()).toMatchObject({ isPlaying: false, sleepEndsAt: null });
  expect(audio.getPlayerCount()).toBe(0);
}

describe('playback', () => {
  it('starts paused on Ocean, without a player', () => {
    expect(store.getState()).toMatchObject({ soundKey: 'ocean', isPlaying: false });
    expect(audio.getPlayerCount()).toBe(0);
  });

  it('plays the selected sound at 50% volume', () => {
    store.getState().playSound('forest');

    expect(store.getState()).toMatchObject({ soundKey: 'forest', isPlaying: true });
    expect(audio.getPlayingKey()).toBe('forest');
    expect(audio.getAudibleVolume()).toBe(0.5);
  });

  it('keeps the player, the volume and the deadline when the sound changes', () => {
    playWithFiveMinuteTimer();
    store.getState().setVolume(0.8);
    clock.advanceBy(MINUTE_MS);

    store.getState().playSound('cave');

    expect(audio.getPlayingKey()).toBe('cave');
    expect(audio.getPlayerCount()).toBe(1);
    expect(audio.getAudibleVolume()).toBe(0.8);
    expect(store.getState().sleepEndsAt).toBe(DEADLINE);
  });

  it('pauses the player', () => {
    store.getState().playSound('ocean');

    store.getState().pauseSound();

    expect(store.getState().isPlaying).toBe(false);
    expect(audio.getPlayingKey()).toBeNull();
  });

  it.each([
    [-0.1, 0],
    [1.1, 1],
  ])('clamps the volume %d to %d', (volume, expected) => {
    store.getState().setVolume(volume);

    expect(store.getState().volume).toBe(expected);
  });

  it('does not notify subscribers of periodic status events', () => {
    playWithFiveMinuteTimer();
    const listener = jest.fn();
    store.subscribe(listener);

    emitStatusAt(START + MINUTE_MS);
    emitStatusAt(FADE_MIDPOINT);

    expect(listener).not.toHaveBeenCalled();
  });

  it('preloads the sounds without creating a player', () => {
    store.getState().preloadSounds();

    expect(audio.getPreloadCount()).toBe(1);
    expect(audio.getPlayerCount()).toBe(0);
  });
});

describe('playback failure', () => {
  beforeEach(() => {
    playWithFiveMinuteTimer();
    audio.failPlayback();
  });

  it('ends the session and sets hasPlaybackFailed', () => {
    expectSessionEnded();
    expect(store.getState().hasPlaybackFailed).toBe(true);
  });

  it('retries on the next Play', () => {
    store.getState().playSound('ocean');

    expect(store.getState().hasPlaybackFailed).toBe(false);
    expect(audio.getPlayingKey()).toBe('ocean');
  });
});

describe('sleep timer', () => {
  it('plays indefinitely when Off', () => {
    store.getState().playSound('ocean');

    emitStatusAt(START + 8 * HOUR_MS);

    expect(audio.getAudibleVolume()).toBe(0.5);
  });

  it('counts the default duration from the first Play', () => {
    defaultSleepMinutes = 30;
    clock.advanceBy(HOUR_MS);

    store.getState().playSound('ocean');

    expect(store.getState().sleepEndsAt).toBe(clock.getNow() + 30 * MINUTE_MS);
  });

  it('ignores a change of the default during a session', () => {
    store.getState().playSound('ocean');
    defaultSleepMinutes = 30;

    store.getState().playSound('cave');

    expect(store.getState()).toMatchObject({ sleepMinutes: 0, sleepEndsAt: null });
  });

  it('reads the default again for the next session', () => {
    defaultSleepMinutes = 5;
    store.getState().playSound('ocean');
    emitStatusAt(FADE_END);
    defaultSleepMinutes = 30;

    store.getState().playSound('ocean');

    expect(store.getState().sleepEndsAt).toBe(FADE_END + 30 * MINUTE_MS);
  });

  it('prefers a selected Off to the default', () => {
    defaultSleepMinutes = 30;
    store.getState().setSleepMinutes(0);

    store.getState().playSound('ocean');

    expect(store.getState().sleepEndsAt).toBeNull();
  });

  it('counts from the selection during playback', () => {
    store.getState().playSound('ocean');
    clock.advanceBy(MINUTE_MS);

    store.getState().setSleepMinutes(15);

    expect(store.getState().sleepEndsAt).toBe(clock.getNow() + 15 * MINUTE_MS);
  });

  it('counts from the first Play when selected before it', () => {
    store.getState().setSleepMinutes(15);
    clock.advanceBy(MINUTE_MS);

    store.getState().playSound('ocean');

    expect(store.getState().sleepEndsAt).toBe(clock.getNow() + 15 * MINUTE_MS);
  });
});

describe('fade', () => {
  beforeEach(playWithFiveMinuteTimer);

  it('lowers the volume with each status event after the deadline', () => {
    const volumes = [-1, 0, 2.5, 5, 7.5].map((offsetSeconds) => {
      emitStatusAt(DEADLINE + offsetSeconds * SECOND_MS);
      return audio.getAudibleVolume();
    });

    expect(volumes).toEqual([0.5, 0.5, 0.375, 0.25, 0.125]);
  });

  it('ends the session after 10 s', () => {
    emitStatusAt(FADE_END);

    expectSessionEnded();
  });

  it('scales a volume that is set during the fade', () => {
    emitStatusAt(FADE_MIDPOINT);

    store.getState().setVolume(0.8);

    expect(audio.getAudibleVolume()).toBe(0.4);
  });

  it('continues when the sound changes', () => {
    emitStatusAt(FADE_MIDPOINT);

    store.getState().playSound('cosmos');

    expect(audio.getAudibleVolume()).toBe(0.25);
    expect(store.getState().sleepEndsAt).toBe(DEADLINE);
  });

  it.each([
    { minutes: 0, expectedDeadline: null },
    { minutes: 5, expectedDeadline: FADE_MIDPOINT + 5 * MINUTE_MS },
  ] as const)('is cancelled by selecting $minutes minutes', ({ minutes, expectedDeadline }) => {
    emitStatusAt(FADE_MIDPOINT);

    store.getState().setSleepMinutes(minutes);

    expect(audio.getAudibleVolume()).toBe(0.5);
    expect(store.getState().sleepEndsAt).toBe(expectedDeadline);
  });

  it("leaves the next Play at the user's volume, with a fresh timer", () => {
    store.getState().setVolume(0.8);
    emitStatusAt(FADE_MIDPOINT);
    emitStatusAt(FADE_END);

    store.getState().playSound('ocean');

    expect(audio.getAudibleVolume()).toBe(0.8);
    expect(store.getState().sleepEndsAt).toBe(FADE_END + 5 * MINUTE_MS);
  });
});

describe.each([
  { cause: 'a call', pause: () => audio.startCall(), resume: () => audio.endCall() },
  {
    cause: 'the lock screen',
    pause: () => audio.pressLockScreenPause(),
    resume: () => audio.pressLockScreenPlay(),
  },
  {
    cause: 'the app',
    pause: () => store.getState().pauseSound(),
    resume: () => audio.pressLockScreenPlay(),
  },
])('a pause by $cause, resumed outside the app', ({ pause, resume }) => {
  beforeEach(playWithFiveMinuteTimer);

  it('shows as paused', () => {
    pause();

    expect(store.getState().isPlaying).toBe(false);
  });

  it('resumes with the same volume and deadline', () => {
    pause();
    clock.advanceBy(MINUTE_MS);

    resume();

    expect(store.getState()).toMatchObject({ isPlaying: true, sleepEndsAt: DEADLINE });
    expect(audio.getAudibleVolume()).toBe(0.5);
  });

  it('counts a duration selected during the pause from the resume', () => {
    pause();
    store.getState().setSleepMinutes(15);
    clock.advanceBy(HOUR_MS);

    resume();

    expect(store.getState().sleepEndsAt).toBe(clock.getNow() + 15 * MINUTE_MS);
  });

  it.each([0, 5, 3600])('ends silently when resumed %d s after the deadline', (offsetSeconds) => {
    pause();
    clock.setNow(DEADLINE + offsetSeconds * SECOND_MS);

    resume();

    expectSessionEnded();
    expect(audio.getPeakVolume()).toBe(0);
  });

  it('stays muted when the volume is set during the pause', () => {
    pause();
    store.getState().setVolume(1);
    clock.setNow(DEADLINE);

    resume();

    expect(audio.getPeakVolume()).toBe(0);
  });

  it('ends the session during the fade', () => {
    emitStatusAt(FADE_MIDPOINT);

    pause();

    expectSessionEnded();
  });

  it('releases the wake lock until the resume', () => {
    store.getState().setKeepAwakeEnabled(true);

    pause();
    expect(keepAwake.isActive()).toBe(false);

    resume();
    expect(keepAwake.isActive()).toBe(true);
  });
});

describe('a paused session', () => {
  beforeEach(() => {
    playWithFiveMinuteTimer();
    store.getState().pauseSound();
  });

  it('keeps its deadline on Play', () => {
    clock.setNow(DEADLINE - 1);

    store.getState().playSound('ocean');

    expect(store.getState().sleepEndsAt).toBe(DEADLINE);
  });

  it('is replaced by a new session on Play after the deadline', () => {
    clock.setNow(FADE_MIDPOINT);

    store.getState().playSound('ocean');

    expect(store.getState().sleepEndsAt).toBe(FADE_MIDPOINT + 5 * MINUTE_MS);
    expect(audio.getAudibleVolume()).toBe(0.5);
    expect(audio.getPlayerCount()).toBe(1);
  });

  it('is not revived by selecting a duration after the deadline', () => {
    clock.setNow(DEADLINE);

    store.getState().setSleepMinutes(15);

    expectSessionEnded();
  });

  it('is ended by checkSleepDeadline at the deadline', () => {
    clock.setNow(DEADLINE);

    store.getState().checkSleepDeadline();

    expectSessionEnded();
  });
});

describe('checkSleepDeadline', () => {
  it.each([
    { phase: 'before the deadline', now: DEADLINE - 1, expectedVolume: 0.5 },
    { phase: 'during the fade', now: FADE_MIDPOINT, expectedVolume: 0.25 },
    { phase: 'after the fade', now: FADE_END, expectedVolume: 0 },
  ])('is idempotent $phase', ({ now, expectedVolume }) => {
    playWithFiveMinuteTimer();
    clock.setNow(now);

    store.getState().checkSleepDeadline();
    store.getState().checkSleepDeadline();

    expect(audio.getAudibleVolume()).toBe(expectedVolume);
  });
});

describe('wake lock', () => {
  it('is not held for the toggle alone', () => {
    store.getState().setKeepAwakeEnabled(true);

    expect(keepAwake.isActive()).toBe(false);
  });

  it('is not held for playback alone', () => {
    store.getState().playSound('ocean');

    expect(keepAwake.isActive()).toBe(false);
  });

  it.each([
    ['the toggle is turned off', () => store.getState().setKeepAwakeEnabled(false)],
    ['the fade ends', () => emitStatusAt(FADE_END)],
    ['playback fails', () => audio.failPlayback()],
    ['the store is reset', () => store.getState().resetSounds()],
  ])('is held until %s', (_description, triggerRelease) => {
    store.getState().setKeepAwakeEnabled(true);
    playWithFiveMinuteTimer();
    expect(keepAwake.isActive()).toBe(true);

    triggerRelease();

    expect(keepAwake.isActive()).toBe(false);
  });
});

describe('resetSounds', () => {
  it('releases the player and restores the initial state', () => {
    playWithFiveMinuteTimer();
    store.getState().playSound('cave');
    store.getState().setVolume(1);
    store.getState().setKeepAwakeEnabled(true);

    store.getState().resetSounds();

    expect(store.getState()).toEqual(store.getInitialState());
    expect(audio.getPlayerCount()).toBe(0);
  });

  it('discards the selected duration for later sessions', () => {
    store.getState().setSleepMinutes(90);

    store.getState().resetSounds();
    store.getState().playSound('ocean');
    audio.failPlayback();

    expect(store.getState().sleepMinutes).toBeNull();
  });
});
