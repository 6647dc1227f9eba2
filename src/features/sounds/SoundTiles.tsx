import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { GlyphName } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { getOutlinedSurface, SPACE } from '@/components/theme';
import { createThemedStyles } from '@/components/themeContext';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';
import { SOUND_KEYS, SOUND_LABELS, type SoundKey } from '@/domain/sounds';
import { useSounds } from '@/state/storeHooks';

const SOUND_ICONS: Record<SoundKey, GlyphName> = {
  ocean: 'water-outline',
  forest: 'leaf-outline',
  cave: 'triangle-outline',
  cosmos: 'planet-outline',
};

export function SoundTiles(): ReactElement {
  const styles = useThemedStyles();
  const selectedKey = useSounds((state) => state.soundKey);
  const playSound = useSounds((state) => state.playSound);

  return (
    <View role="radiogroup" aria-label="Environment" style={styles.grid}>
      {SOUND_KEYS.map((key) => {
        const isSelected = key === selectedKey;
        return (
          <Touchable
            key={key}
            role="radio"
            aria-checked={isSelected}
            onPress={() => playSound(key)}
            style={[styles.tile, isSelected && styles.selectedTile]}
          >
            <IconBadge
              name={SOUND_ICONS[key]}
              color={isSelected ? 'onBrand' : 'brand'}
              background={isSelected ? 'brand' : 'brandTint'}
            />
            <Typography variant="cardTitle">{SOUND_LABELS[key]}</Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const useThemedStyles = createThemedStyles((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.medium },
  tile: {
    ...getOutlinedSurface(palette),
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    gap: SPACE.small,
    paddingVertical: SPACE.large,
  },
  selectedTile: { backgroundColor: palette.brandTint, borderColor: palette.brand },
}));
