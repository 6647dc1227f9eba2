import type { SleepMinutes } from './sleepTimer';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export interface Settings {
  theme: ThemeChoice;
  defaultSleepMin: SleepMinutes;
  lockEnabled: boolean;
}

export const INITIAL_SETTINGS: Settings = {
  theme: 'system',
  defaultSleepMin: 0,
  lockEnabled: false,
};
