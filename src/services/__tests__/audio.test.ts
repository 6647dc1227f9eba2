import {
  clearPreloadedSource,
  createAudioPlayer,
  preload,
  setAudioModeAsync,
  type AudioPlayer,
  type AudioStatus,
} from 'expo-audio';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { Platform } from 'react-native';

import type { SoundKey } from '@/domain/sounds';

import { deviceAudio, type LoopPlayer } from '../audio';

jest.mock('expo-audio', () => ({
  clearPreloadedSource: jest.fn(),
  createAudioPlayer: jest.fn(),
  preload: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));
jest.mock('../../../assets/sounds/ocean.wav', () => 'ocean.wav');
jest.mock('../../../assets/sounds/forest.wav', () => 'forest.wav');
jest.mock('../../../assets/sounds/cave.wav', () => 'cave.wav');
jest.mock('../../../assets/sounds/cosmos.wav', () => 'cosmos.wav');

type StatusListener = (event: Partial<AudioStatus>) => void;

function createMockPlayer() {
  const listeners = new Set<StatusListener>();
  const mock = {
    paused: true,
    isBuffering: false,
    loop: false,
    volume: 1,
    play: jest.fn(() => {
      mock.paused = false;
    }),
    pause: jest.fn(() => {
      mock.paused = true;
    }),
    // The web player creates a new audio element, with default properties.
    replace: jest.fn(() => {
      mock.loop = false;
      mock.volume = 1;
    }),
    setActiveForLockScreen: jest.fn(),
    updateLockScreenMetadata: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    addListener: (_eventName: string, listener: StatusListener) => listeners.add(listener),
    removeAllListeners: () => listeners.clear(),
    emitStatus: (event: Partial<AudioStatus> = {}) => {
      listeners.forEach((listener) => listener({ error: null, ...event }));
    },
  };
  return mock;
}

const PRESET_OS = Platform.OS;
const onStatus = jest.fn();
let mockPlayer: ReturnType<typeof createMockPlayer>;
let player: LoopPlayer;

async function playSound(key: SoundKey) {
  player.play(key);
  await flushPromises();
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', PRESET_OS);
  mockPlayer = createMockPlayer();
  jest.mocked(createAudioPlayer).mockReturnValue(mockPlayer as unknown as AudioPlayer);
  jest.mocked(setAudioModeAsync).mockResolvedValue();
  player = deviceAudio.createPlayer(onStatus);
  player.setVolume(0.5);
});

describe('play', () => {
  it('sets the audio mode before it creates a player', async () => {
    player.play('ocean');

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    });
    expect(createAudioPlayer).not.toHaveBeenCalled();
    await flushPromises();
    expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  });

  it('loops the sound at the requested volume', async () => {
    await playSound('forest');

    expect(createAudioPlayer).toHaveBeenCalledWith('forest.wav', { updateInterval: 250 });
    expect(mockPlayer).toMatchObject({ paused: false, loop: true, volume: 0.5 });
  });

  it('restores loop and volume after changing the sound', async () => {
    await playSound('ocean');
    player.setVolume(0.3);

    await playSound('cave');

    expect(mockPlayer.replace).toHaveBeenCalledWith('cave.wav');
    expect(mockPlayer).toMatchObject({ loop: true, volume: 0.3 });
  });

  it('activates the lock-screen controls once, then updates their title', async () => {
    await playSound('ocean');
    await playSound('cave');

    expect(mockPlayer.setActiveForLockScreen.mock.calls).toEqual([
      [true, { title: 'Ocean', artist: 'Stillvow' }, { isLiveStream: true }],
    ]);
    expect(mockPlayer.updateLockScreenMetadata).toHaveBeenCalledWith({
      title: 'Cave',
      artist: 'Stillvow',
    });
  });

  it('resumes the same sound without reloading it', async () => {
    await playSound('ocean');
    player.pause();
    expect(mockPlayer.paused).toBe(true);

    await playSound('ocean');

    expect(mockPlayer.paused).toBe(false);
    expect(mockPlayer.replace).not.toHaveBeenCalled();
  });

  it('loads only the last sound requested while the audio mode is pending', async () => {
    player.play('ocean');
    await playSound('cosmos');

    expect(jest.mocked(createAudioPlayer).mock.calls).toEqual([['cosmos.wav', expect.anything()]]);
  });

  it.each(['pause', 'release'] as const)('is cancelled by an immediate %s', async (method) => {
    player.play('ocean');
    player[method]();
    await flushPromises();

    expect(createAudioPlayer).not.toHaveBeenCalled();
  });
});

describe('setVolume', () => {
  it('changes the volume during playback', async () => {
    await playSound('ocean');

    player.setVolume(0.2);

    expect(mockPlayer.volume).toBe(0.2);
  });
});

describe('status', () => {
  beforeEach(() => playSound('ocean'));

  it('reports a pause and a resume made outside the app', () => {
    mockPlayer.paused = true;
    mockPlayer.emitStatus({ playing: false });
    mockPlayer.paused = false;
    mockPlayer.emitStatus({ playing: true });

    expect(onStatus.mock.calls).toEqual([['paused'], ['playing']]);
  });

  it('reports playing when an event says otherwise during a load or a loop', () => {
    mockPlayer.emitStatus({ playing: false });

    expect(onStatus.mock.calls).toEqual([['playing']]);
  });

  it('reports paused for a playing event that was queued before the pause', () => {
    player.pause();

    mockPlayer.emitStatus({ playing: true });

    expect(onStatus.mock.calls).toEqual([['paused']]);
  });
});

describe('failure', () => {
  it('is reported when the file does not load', async () => {
    await playSound('ocean');

    mockPlayer.emitStatus({ error: 'Source error' });

    expect(onStatus.mock.calls).toEqual([['failed']]);
  });

  it('is reported when play() throws', async () => {
    mockPlayer.play.mockImplementation(() => {
      throw new Error('Session activation failed');
    });

    await playSound('ocean');

    expect(onStatus.mock.calls).toEqual([['failed']]);
  });

  it('is reported when the audio mode is rejected', async () => {
    jest.mocked(setAudioModeAsync).mockRejectedValue(new Error('Invalid category'));

    await playSound('ocean');

    expect(onStatus.mock.calls).toEqual([['failed']]);
  });

  it('is not reported after release', async () => {
    jest.mocked(setAudioModeAsync).mockRejectedValue(new Error('Invalid category'));

    player.play('ocean');
    player.release();
    await flushPromises();

    expect(onStatus).not.toHaveBeenCalled();
  });
});

describe('release', () => {
  beforeEach(() => playSound('ocean'));

  it('pauses, removes and releases the native player', () => {
    player.release();

    expect(mockPlayer.paused).toBe(true);
    expect(mockPlayer.remove).toHaveBeenCalledTimes(1);
    expect(mockPlayer.release).toHaveBeenCalledTimes(1);
  });

  it('stops status events', () => {
    player.release();

    mockPlayer.emitStatus();

    expect(onStatus).not.toHaveBeenCalled();
  });
});

describe('preloadSounds', () => {
  it('does nothing on a phone', () => {
    deviceAudio.preloadSounds();

    expect(preload).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await playSound('ocean');
  });

  it('does not report buffering as a pause', () => {
    mockPlayer.paused = true;
    mockPlayer.isBuffering = true;

    mockPlayer.emitStatus();

    expect(onStatus).not.toHaveBeenCalled();
  });

  it('calls play() once to request audio focus after a lock-screen resume', () => {
    mockPlayer.play.mockClear();
    mockPlayer.paused = true;
    mockPlayer.emitStatus();

    mockPlayer.paused = false;
    mockPlayer.emitStatus();
    mockPlayer.emitStatus();

    expect(mockPlayer.play).toHaveBeenCalledTimes(1);
  });
});

describe('on web', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'web');
  });

  it('preloads every sound', () => {
    deviceAudio.preloadSounds();

    expect(jest.mocked(preload).mock.calls.flat()).toEqual([
      'ocean.wav',
      'forest.wav',
      'cave.wav',
      'cosmos.wav',
    ]);
  });

  it('reports a failure when the element stays paused after play()', async () => {
    mockPlayer.play.mockImplementation(() => {});

    await playSound('ocean');

    expect(onStatus.mock.calls).toEqual([['failed']]);
  });

  it('evicts a preloaded file that fails to play', async () => {
    await playSound('forest');

    mockPlayer.emitStatus({ error: 'Playback error (code 4)' });

    expect(clearPreloadedSource).toHaveBeenCalledWith('forest.wav');
  });
});
