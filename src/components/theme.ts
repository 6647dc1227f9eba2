export type ColorScheme = 'light' | 'dark';

export const HERO_GRADIENT = ['#2D6A9F', '#1F5685'] as const;
export const NIGHT_GRADIENT = ['#17303A', '#0B1517'] as const;

/** Colours drawn on the two gradients, which are the same in both colour schemes. */
const GRADIENT_COLORS = {
  onHero: '#FFFFFF',
  onHeroSecondary: 'rgba(255, 255, 255, 0.92)',
  heroIcon: HERO_GRADIENT[1],
  heroTrack: 'rgba(255, 255, 255, 0.28)',
  moonLit: '#E4EEEE',
  moonUnlit: '#273639',
};

const LIGHT_PALETTE = {
  ...GRADIENT_COLORS,
  page: '#F2F7F6',
  card: '#FFFFFF',
  fill: '#E6EFEE',
  outline: '#D5E3E1',
  primaryText: '#12312F',
  secondaryText: '#4F6868',
  brand: '#2D6A9F',
  brandTint: '#E1EEF7',
  onBrand: '#FFFFFF',
  green: '#2A7048',
  greenTint: '#E6F3EB',
  amber: '#8F5200',
  amberTint: '#FBEFD5',
  red: '#B3261E',
  redTint: '#FBE9E7',
  backdrop: 'rgba(11, 21, 23, 0.55)',
  shadow: 'rgba(18, 49, 47, 0.16)',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorRole = keyof Palette;

const DARK_PALETTE: Palette = {
  ...GRADIENT_COLORS,
  page: '#101A1C',
  card: '#172427',
  fill: '#1F3033',
  outline: '#2C4144',
  primaryText: '#E4EEEE',
  secondaryText: '#9DB2B3',
  brand: '#7FB8E6',
  brandTint: '#1D3447',
  onBrand: '#0D1A22',
  green: '#6FCF97',
  greenTint: '#17302A',
  amber: '#E7B25C',
  amberTint: '#33290F',
  red: '#F2998F',
  redTint: '#3A1D1C',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.4)',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

export const SPACE = { tiny: 4, small: 8, medium: 12, large: 16, wide: 24, huge: 32 } as const;
export const CORNER = { control: 10, card: 12, hero: 16, round: 999 } as const;
export const MIN_TARGET_SIZE = 44;
export const MAX_COLUMN_WIDTH = 520;
export const MOTION_DURATION_MS = 200;
export const TAB_BAR_HEIGHT = 64;
export const TAB_BAR_MARGIN = SPACE.medium;

interface SurfaceStyle {
  backgroundColor: string;
  borderColor: string;
  borderWidth: number;
  borderRadius: number;
}

/** The flat, outlined surface of cards, tiles and chips. */
export function getOutlinedSurface(
  palette: Palette,
  borderRadius: number = CORNER.card,
): SurfaceStyle {
  return {
    backgroundColor: palette.card,
    borderColor: palette.outline,
    borderWidth: 1.5,
    borderRadius,
  };
}
