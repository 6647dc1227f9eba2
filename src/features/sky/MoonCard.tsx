import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { HeroCard } from '@/components/HeroCard';
import { layout } from '@/components/layout';
import { NIGHT_GRADIENT, SPACE } from '@/components/theme';
import { usePalette } from '@/components/themeContext';
import { Typography } from '@/components/Typography';
import type { Timestamp } from '@/core/time';
import { getMoonPhase } from '@/domain/moon';
import { buildLitPath, MOON_RADIUS } from './moonPath';

const MOON_SIZE = 168;
const VIEW_BOX = `${-MOON_RADIUS} ${-MOON_RADIUS} ${2 * MOON_RADIUS} ${2 * MOON_RADIUS}`;

export function MoonCard({ now }: { now: Timestamp }): ReactElement {
  const palette = usePalette();
  const phase = getMoonPhase(now);
  return (
    <HeroCard gradient={NIGHT_GRADIENT} style={styles.card}>
      <Svg aria-hidden width={MOON_SIZE} height={MOON_SIZE} viewBox={VIEW_BOX}>
        <Circle r={MOON_RADIUS} fill={palette.moonUnlit} />
        <Path d={buildLitPath(phase)} fill={palette.moonLit} />
      </Svg>
      <View accessible>
        <Typography variant="heading" color="onHero" style={layout.centerText}>
          {phase.name}
        </Typography>
        <Typography variant="small" color="onHeroSecondary" style={layout.centerText}>
          {`${Math.round(phase.illumination * 100)}% illuminated`}
        </Typography>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACE.wide, paddingVertical: SPACE.huge },
});
