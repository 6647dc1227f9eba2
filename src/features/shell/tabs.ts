import type { GlyphName } from '@/components/Icon';

interface TabDefinition {
  routeName: string;
  label: string;
  icon: GlyphName;
  selectedIcon: GlyphName;
}

export const TABS: TabDefinition[] = [
  { routeName: 'index', label: 'Challenges', icon: 'flag-outline', selectedIcon: 'flag' },
  { routeName: 'sounds', label: 'Sounds', icon: 'headset-outline', selectedIcon: 'headset' },
  { routeName: 'journal', label: 'Journal', icon: 'book-outline', selectedIcon: 'book' },
  { routeName: 'sky', label: 'Sky', icon: 'moon-outline', selectedIcon: 'moon' },
];
