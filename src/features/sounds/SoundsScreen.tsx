import { memo, type ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SleepTimerChips } from '@/components/SleepTimerChips';
import { ToggleRow } from '@/components/ToggleRow';
import { usePreload } from '@/hooks/usePreload';
import { useSettings, useSounds } from '@/state/storeHooks';
import { PlayerCard } from './PlayerCard';
import { SoundTiles } from './SoundTiles';
import { VolumeSlider } from './VolumeSlider';

export const SoundsScreen = memo(function SoundsScreen(): ReactElement {
  const defaultSleepMinutes = useSettings((state) => state.settings.defaultSleepMin);
  const sleepMinutes = useSounds((state) => state.sleepMinutes);
  const setSleepMinutes = useSounds((state) => state.setSleepMinutes);
  const isKeepAwakeEnabled = useSounds((state) => state.isKeepAwakeEnabled);
  const setKeepAwakeEnabled = useSounds((state) => state.setKeepAwakeEnabled);
  const hasPlaybackFailed = useSounds((state) => state.hasPlaybackFailed);
  const preloadSounds = useSounds((state) => state.preloadSounds);

  usePreload(preloadSounds);

  return (
    <ScrollScreen header={{ title: 'Sounds' }}>
      <SoundTiles />
      {hasPlaybackFailed && (
        <Notice message="This sound could not be played. Tap it to try again." />
      )}
      <PlayerCard />
      <VolumeSlider />
      <SleepTimerChips
        label="Sleep timer"
        selectedValue={sleepMinutes ?? defaultSleepMinutes}
        onSelect={setSleepMinutes}
      />
      <ToggleRow
        label="Keep screen awake"
        description="While a sound is playing"
        isOn={isKeepAwakeEnabled}
        onChange={setKeepAwakeEnabled}
      />
    </ScrollScreen>
  );
});
