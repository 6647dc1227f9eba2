import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import type { ColorRole } from './theme';
import { usePalette } from './themeContext';

const HEIGHT = 6;
/** Any progress above zero stays visible, even a few hours of 365 days. */
const MIN_VISIBLE_FRACTION = 0.02;

export interface ProgressTrackProps {
  fraction: number;
  color?: ColorRole;
  trackColor?: ColorRole;
}

/** A decorative progress bar. The text beside it carries the same figure. */
export function ProgressTrack({
  fraction,
  color = 'brand',
  trackColor = 'fill',
}: ProgressTrackProps): ReactElement {
  const palette = usePalette();
  const width = `${Math.max(fraction, MIN_VISIBLE_FRACTION) * 100}%`;
  return (
    <Svg aria-hidden width="100%" height={HEIGHT}>
      <Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={palette[trackColor]} />
      {fraction > 0 && <Rect width={width} height={HEIGHT} rx={HEIGHT / 2} fill={palette[color]} />}
    </Svg>
  );
}
