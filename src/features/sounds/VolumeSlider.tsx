import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { getKeyboardProps } from '@/components/keyboardProps';
import { layout } from '@/components/layout';
import { MIN_TARGET_SIZE } from '@/components/theme';
import { usePalette } from '@/components/themeContext';
import { useSounds } from '@/state/storeHooks';

const KEYBOARD_STEP_PERCENT = 5;

/** The browser slider has no keyboard control or spoken value of its own. */
function getBrowserProps(percent: number, setPercent: (percent: number) => void): object {
  const increaseVolume = (): void => setPercent(percent + KEYBOARD_STEP_PERCENT);
  const decreaseVolume = (): void => setPercent(percent - KEYBOARD_STEP_PERCENT);
  return {
    tabIndex: 0,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
    ...getKeyboardProps({
      ArrowRight: increaseVolume,
      ArrowUp: increaseVolume,
      ArrowLeft: decreaseVolume,
      ArrowDown: decreaseVolume,
      Home: () => setPercent(0),
      End: () => setPercent(100),
    }),
  };
}

export function VolumeSlider(): ReactElement {
  const palette = usePalette();
  const percent = useSounds((state) => Math.round(state.volume * 100));
  const setVolume = useSounds((state) => state.setVolume);
  const setPercent = (value: number): void => setVolume(value / 100);

  return (
    <View style={layout.row}>
      <Icon name="volume-low-outline" color="secondaryText" />
      <Slider
        {...(Platform.OS === 'web' && getBrowserProps(percent, setPercent))}
        accessibilityLabel="Volume"
        maximumValue={100}
        step={1}
        tapToSeek
        value={percent}
        onValueChange={setPercent}
        minimumTrackTintColor={palette.brand}
        maximumTrackTintColor={palette.outline}
        thumbTintColor={palette.brand}
        style={styles.slider}
      />
      <Icon name="volume-high-outline" color="secondaryText" />
    </View>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: MIN_TARGET_SIZE } });
