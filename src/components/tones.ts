import type { ColorRole } from './theme';

/** Text and background pairs, each with a contrast ratio of at least 4.5. */
export const TONES = {
  brand: { text: 'brand', background: 'brandTint' },
  neutral: { text: 'secondaryText', background: 'fill' },
  positive: { text: 'green', background: 'greenTint' },
  caution: { text: 'amber', background: 'amberTint' },
  error: { text: 'red', background: 'redTint' },
} satisfies Record<string, { text: ColorRole; background: ColorRole }>;

export type Tone = keyof typeof TONES;
