export const SOUND_KEYS = ['ocean', 'forest', 'cave', 'cosmos'] as const;

export type SoundKey = (typeof SOUND_KEYS)[number];

export const SOUND_LABELS: Record<SoundKey, string> = {
  ocean: 'Ocean',
  forest: 'Forest',
  cave: 'Cave',
  cosmos: 'Cosmos',
};
