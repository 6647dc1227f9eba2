import {
  clearPreloadedSource,
  createAudioPlayer,
  preload,
  setAudioModeAsync,
  type AudioMode,
  type AudioPlayer,
  type AudioStatus,
} from 'expo-audio';
import { Platform } from 'react-native';

import { SOUND_KEYS, SOUND_LABELS, type SoundKey } from '@/domain/sounds';

import caveAsset from '../../assets/sounds/cave.wav';
import cosmosAsset from '../../assets/sounds/cosmos.wav';
import forestAsset from '../../assets/sounds/forest.wav';
import oceanAsset from '../../assets/sounds/ocean.wav';

export type PlaybackStatus = 'playing' | 'paused' | 'failed';

/** Loops one sound at a time, in the background too, with lock-screen controls. */
export interface LoopPlayer {
  /** Starts, resumes or switches to `key`. Errors arrive later as the status 'failed'. */
  play: (key: SoundKey) => void;
  pause: () => void;
  /** `volume` is in the range 0–1, and is kept when the sound changes. */
  setVolume: (volume: number) => void;
  /** Stops playback, status events and the lock-screen controls. The player cannot be reused. */
  release: () => void;
}

export interface AudioService {
  /**
   * `onStatus` is called when playback starts, pauses or fails, whatever the cause, and several
   * times a second during playback. The calls come from native code and need no JS timer.
   */
  createPlayer: (onStatus: (status: PlaybackStatus) => void) => LoopPlayer;
  /** Makes the sounds available offline. Does nothing on phones, where they are in the bundle. */
  preloadSounds: () => void;
}

// The sleep timer's fade advances one step per status event.
const STATUS_INTERVAL_MS = 250;

const AUDIO_MODE: Partial<AudioMode> = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  // Required for lock-screen controls, and for Android to pause during a call.
  interruptionMode: 'doNotMix',
};

function getSoundAsset(key: SoundKey): number {
  return { ocean: oceanAsset, forest: forestAsset, cave: caveAsset, cosmos: cosmosAsset }[key];
}

/**
 * Reads the player rather than an event's `playing` field, which can predate the latest command
 * and is false while a file loads and, on web, after each loop. Returns null when undetermined.
 */
function readPlaybackStatus(player: AudioPlayer): PlaybackStatus | null {
  // Android reports a buffering player as paused even when it is about to play.
  if (Platform.OS === 'android' && player.isBuffering) return null;
  return player.paused ? 'paused' : 'playing';
}

function releasePlayer(player: AudioPlayer): void {
  player.removeAllListeners('playbackStatusUpdate');
  // Only pause() gives up Android's audio focus and deactivates the iOS audio session.
  if (!player.paused) player.pause();
  // remove() stops the system from resuming the player; release() frees it and its controls.
  player.remove();
  player.release();
}

function createLoopPlayer(onStatus: (status: PlaybackStatus) => void): LoopPlayer {
  let loaded: { player: AudioPlayer; key: SoundKey } | null = null;
  let audioModePromise: Promise<void> | null = null;
  let requestedKey: SoundKey | null = null;
  let previousStatus: PlaybackStatus | null = null;
  let volume = 0;

  function handleStatusEvent(event: AudioStatus): void {
    if (loaded === null) return;
    if (event.error) {
      // The web preloader also caches HTTP error pages, which would fail every retry.
      if (Platform.OS === 'web') void clearPreloadedSource(getSoundAsset(loaded.key));
      onStatus('failed');
      return;
    }

    const status = readPlaybackStatus(loaded.player);
    if (status === null) return;
    // Android's lock-screen Play requests no audio focus, so a later call would not pause it.
    if (Platform.OS === 'android' && previousStatus === 'paused' && status === 'playing') {
      loaded.player.play();
    }
    previousStatus = status;
    onStatus(status);
  }

  function loadSound(key: SoundKey): AudioPlayer {
    const metadata = { title: SOUND_LABELS[key], artist: 'Stillvow' };
    if (loaded === null) {
      const player = createAudioPlayer(getSoundAsset(key), { updateInterval: STATUS_INTERVAL_MS });
      loaded = { player, key };
      player.addListener('playbackStatusUpdate', handleStatusEvent);
      // This also starts the foreground service that keeps Android playing with the screen off.
      player.setActiveForLockScreen(true, metadata, { isLiveStream: true });
    } else if (loaded.key !== key) {
      loaded.key = key;
      loaded.player.replace(getSoundAsset(key));
      loaded.player.updateLockScreenMetadata(metadata);
    }
    // On web, replace() resets both properties.
    loaded.player.loop = true;
    loaded.player.volume = volume;
    return loaded.player;
  }

  async function startPlayback(): Promise<void> {
    audioModePromise ??= setAudioModeAsync(AUDIO_MODE);
    await audioModePromise;
    if (requestedKey === null) return;

    const player = loadSound(requestedKey);
    player.play();
    // expo-audio discards the promise of the element's play(); a refusal leaves it paused.
    if (Platform.OS === 'web' && player.paused) throw new Error('The browser rejected play().');
  }

  return {
    play: (key) => {
      requestedKey = key;
      startPlayback().catch(() => {
        if (requestedKey !== null) onStatus('failed');
      });
    },
    pause: () => {
      requestedKey = null;
      loaded?.player.pause();
    },
    setVolume: (nextVolume) => {
      if (loaded !== null && nextVolume !== volume) loaded.player.volume = nextVolume;
      volume = nextVolume;
    },
    release: () => {
      requestedKey = null;
      if (loaded !== null) releasePlayer(loaded.player);
      loaded = null;
    },
  };
}

function preloadSounds(): void {
  if (Platform.OS !== 'web') return;
  // On web, preload() ignores its own failures and skips the files that it already holds.
  for (const key of SOUND_KEYS) void preload(getSoundAsset(key));
}

export const deviceAudio: AudioService = { createPlayer: createLoopPlayer, preloadSounds };
