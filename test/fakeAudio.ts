import type { SoundKey } from '@/domain/sounds';
import type { AudioService, PlaybackStatus } from '@/services/audio';

interface FakeAudio extends AudioService {
  /** The sound that is playing, or null when paused or released. */
  getPlayingKey: () => SoundKey | null;
  /** The volume that the speaker emits: 0 when paused or released. */
  getAudibleVolume: () => number;
  /** The highest volume emitted since playback last started or resumed. */
  getPeakVolume: () => number;
  /** The number of players that have not been released. */
  getPlayerCount: () => number;
  getPreloadCount: () => number;
  /** Delivers one periodic status event. Commands from the app emit none by themselves. */
  emitStatus: () => void;
  startCall: () => void;
  /** Resumes a player that the call interrupted, even if the app paused it in the meantime. */
  endCall: () => void;
  pressLockScreenPlay: () => void;
  pressLockScreenPause: () => void;
  /** Reports that the current sound failed to load or play. */
  failPlayback: () => void;
}

interface PlayerState {
  onStatus: (status: PlaybackStatus) => void;
  key: SoundKey | null;
  volume: number;
  isPlaying: boolean;
  isInterrupted: boolean;
}

/** As on a phone, calls and lock-screen buttons change the player before the app is notified. */
export function createFakeAudio(): FakeAudio {
  const players = new Set<PlayerState>();
  let peakVolume = 0;
  let preloadCount = 0;

  function findPlayingPlayer(): PlayerState | undefined {
    return [...players].find((player) => player.isPlaying);
  }

  function startPlayer(player: PlayerState): void {
    if (!player.isPlaying) peakVolume = player.volume;
    player.isPlaying = true;
  }

  function pauseExternally(player: PlayerState): void {
    player.isPlaying = false;
    player.onStatus('paused');
  }

  function resumeExternally(player: PlayerState): void {
    startPlayer(player);
    player.onStatus('playing');
  }

  return {
    createPlayer: (onStatus) => {
      const player: PlayerState = {
        onStatus,
        key: null,
        volume: 0,
        isPlaying: false,
        isInterrupted: false,
      };
      players.add(player);

      function assertNotReleased(): void {
        if (!players.has(player)) throw new Error('The player was used after release().');
      }

      return {
        play: (key) => {
          assertNotReleased();
          player.key = key;
          startPlayer(player);
        },
        pause: () => {
          assertNotReleased();
          player.isPlaying = false;
        },
        setVolume: (volume) => {
          assertNotReleased();
          if (!(volume >= 0 && volume <= 1)) throw new RangeError(`volume ${volume} is not 0–1.`);
          player.volume = volume;
          if (player.isPlaying) peakVolume = Math.max(peakVolume, volume);
        },
        release: () => {
          assertNotReleased();
          players.delete(player);
        },
      };
    },
    preloadSounds: () => {
      preloadCount += 1;
    },
    getPlayingKey: () => findPlayingPlayer()?.key ?? null,
    getAudibleVolume: () => findPlayingPlayer()?.volume ?? 0,
    getPeakVolume: () => peakVolume,
    getPlayerCount: () => players.size,
    getPreloadCount: () => preloadCount,
    emitStatus: () => {
      for (const player of players) player.onStatus(player.isPlaying ? 'playing' : 'paused');
    },
    startCall: () => {
      const player = findPlayingPlayer();
      if (player === undefined) return;
      player.isInterrupted = true;
      pauseExternally(player);
    },
    endCall: () => {
      const player = [...players].find(({ isInterrupted }) => isInterrupted);
      if (player === undefined) return;
      player.isInterrupted = false;
      resumeExternally(player);
    },
    pressLockScreenPlay: () => players.forEach(resumeExternally),
    pressLockScreenPause: () => players.forEach(pauseExternally),
    failPlayback: () => {
      for (const player of players) {
        player.isPlaying = false;
        player.onStatus('failed');
      }
    },
  };
}
