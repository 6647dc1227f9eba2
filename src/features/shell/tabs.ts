import type { GlyphName } from '@/components/Icon';

export interface TabDefinition {
  routeName: string;
  label: string;
  icon: GlyphName;
  selectedIcon: GlyphName;
}

export const TABS: TabDefinition[] = [
  // Without its group, this route would have its layout's URL pattern. The router orders equal
  // patterns with localeCompare, whose first call loads collation data during start-up.
  {
    routeName: '(challenges)/index',
    label: 'Challenges',
    icon: 'flag-outline',
    selectedIcon: 'flag',
  },
  { routeName: 'sounds', label: 'Sounds', icon: 'headset-outline', selectedIcon: 'headset' },
  { routeName: 'journal', label: 'Journal', icon: 'book-outline', selectedIcon: 'book' },
  { routeName: 'sky', label: 'Sky', icon: 'moon-outline', selectedIcon: 'moon' },
];
