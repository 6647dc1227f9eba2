import { createStore, type StoreApi } from 'zustand';

import { clampNumber } from '@/core/math';
import type { Timestamp } from '@/core/time';
import {
  getFadeGain,
  getSleepDeadline,
  isSessionExpired,
  type SleepMinutes,
} from '@/domain/sleepTimer';
import type { SoundKey } from '@/domain/sounds';
import type { AudioService, LoopPlayer, PlaybackStatus } from '@/services/audio';
import type { Clock } from '@/services/clock';
import type { KeepAwakeService } from '@/services/keepAwake';

interface SoundsValues {
  soundKey: SoundKey;
  isPlaying: boolean;
  /** The user's volume, 0–1. The fade does not change it. */
  volume: number;
  /** The selected or running duration; null when the default from Settings applies. */
  sleepMinutes: SleepMinutes | null;
  /** The start of the fade. It stays set, in the past, until the fade ends. */
  sleepEndsAt: Timestamp | null;
  isKeepAwakeEnabled: boolean;
  hasPlaybackFailed: boolean;
}

export interface SoundsState extends SoundsValues {
  /** Starts, resumes or switches to `key`, keeping the volume and a running sleep timer. */
  playSound: (key: SoundKey) => void;
  pauseSound: () => void;
  setVolume: (volume: number) => void;
  /** Counts from now during playback, otherwise from the next Play. Cancels a fade. */
  setSleepMinutes: (minutes: SleepMinutes) => void;
  setKeepAwakeEnabled: (isEnabled: boolean) => void;
  /** Applies the fade, or ends the session, according to the clock. Idempotent. */
  checkSleepDeadline: () => void;
  preloadSounds: () => void;
  /** Releases the player and the wake lock, and restores the initial state. */
  resetSounds: () => void;
}

interface SoundsDependencies {
  audio: AudioService;
  keepAwake: KeepAwakeService;
  clock: Clock;
  getDefaultSleepMinutes: () => SleepMinutes;
}

const INITIAL_VALUES: SoundsValues = {
  soundKey: 'ocean',
  isPlaying: false,
  volume: 0.5,
  sleepMinutes: null,
  sleepEndsAt: null,
  isKeepAwakeEnabled: false,
  hasPlaybackFailed: false,
};

/**
 * A session owns one player, from the first Play until the sleep timer, a failure or a reset ends
 * it. The player's status events drive the sleep timer, because Android suspends JS timers while
 * the screen is off.
 */
export function createSoundsStore({
  audio,
  keepAwake,
  clock,
  getDefaultSleepMinutes,
}: SoundsDependencies): StoreApi<SoundsState> {
  return createStore<SoundsState>((set, get) => {
    let player: LoopPlayer | null = null;
    // An explicit selection outlasts the session; a default is read again for the next one.
    let selectedSleepMinutes: SleepMinutes | null = null;

    function syncPlayerVolume(): void {
      const { isPlaying, volume, sleepEndsAt } = get();
      // A paused player is muted, because the system can resume it after the deadline.
      player?.setVolume(isPlaying ? volume * getFadeGain(sleepEndsAt, clock.getNow()) : 0);
    }

    function updateState(changes: Partial<SoundsValues>): void {
      set(changes);
      syncPlayerVolume();
      keepAwake.setActive(get().isKeepAwakeEnabled && get().isPlaying);
    }

    function endSession(): void {
      player?.release();
      player = null;
      updateState({ isPlaying: false, sleepMinutes: selectedSleepMinutes, sleepEndsAt: null });
    }

    /** A clock that was set back must not leave more time than the timer's whole duration. */
    function capSleepDeadline(): void {
      const { sleepMinutes, sleepEndsAt } = get();
      const latestDeadline = getSleepDeadline(sleepMinutes ?? 0, clock.getNow());
      if (sleepEndsAt !== null && latestDeadline !== null && sleepEndsAt > latestDeadline) {
        set({ sleepEndsAt: latestDeadline });
      }
    }

    function checkSleepDeadline(): void {
      capSleepDeadline();
      const { isPlaying, sleepEndsAt } = get();
      if (isSessionExpired({ deadline: sleepEndsAt, isPlaying }, clock.getNow())) {
        endSession();
      } else {
        syncPlayerVolume();
      }
    }

    function markPlaying(): void {
      const sleepMinutes = get().sleepMinutes ?? getDefaultSleepMinutes();
      const sleepEndsAt = get().sleepEndsAt ?? getSleepDeadline(sleepMinutes, clock.getNow());
      updateState({ isPlaying: true, sleepMinutes, sleepEndsAt });
    }

    function markPaused(): void {
      // With no timer running, the next Play reads the default again, which may have changed.
      if (get().sleepEndsAt === null) set({ sleepMinutes: selectedSleepMinutes });
      updateState({ isPlaying: false });
      checkSleepDeadline();
    }

    function handleStatus(status: PlaybackStatus): void {
      // The deadline comes first, so that a resume after it never restores the volume.
      checkSleepDeadline();
      if (player === null) return;

      if (status === 'failed') {
        endSession();
        set({ hasPlaybackFailed: true });
      } else if (status === 'playing' && !get().isPlaying) {
        markPlaying();
      } else if (status === 'paused' && get().isPlaying) {
        markPaused();
      }
    }

    return {
      ...INITIAL_VALUES,
      playSound: (key) => {
        checkSleepDeadline();
        player ??= audio.createPlayer(handleStatus);
        set({ soundKey: key, hasPlaybackFailed: false });
        markPlaying();
        player.play(key);
      },
      pauseSound: () => {
        player?.pause();
        markPaused();
      },
      setVolume: (volume) => updateState({ volume: clampNumber(volume, 0, 1) }),
      setSleepMinutes: (minutes) => {
        checkSleepDeadline();
        selectedSleepMinutes = minutes;
        const sleepEndsAt = get().isPlaying ? getSleepDeadline(minutes, clock.getNow()) : null;
        updateState({ sleepMinutes: minutes, sleepEndsAt });
      },
      setKeepAwakeEnabled: (isEnabled) => updateState({ isKeepAwakeEnabled: isEnabled }),
      checkSleepDeadline,
      preloadSounds: () => audio.preloadSounds(),
      resetSounds: () => {
        selectedSleepMinutes = null;
        endSession();
        set(INITIAL_VALUES);
      },
    };
  });
}
