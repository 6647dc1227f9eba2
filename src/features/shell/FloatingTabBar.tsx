import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import {
  CORNER,
  getOutlinedSurface,
  SPACE,
  TAB_BAR_HEIGHT,
  TAB_BAR_MARGIN,
} from '@/components/theme';
import { createThemedStyles } from '@/components/themeContext';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { TABS, type TabDefinition } from './tabs';

/** Four labels share one line, so they scale less than other text, as in the system's tab bars. */
const MAX_LABEL_SCALE = 1.2;

interface TabButtonProps extends TabDefinition, Pick<BottomTabBarProps, 'navigation'> {
  isSelected: boolean;
}

const TabButton = memo(function TabButton({
  routeName,
  label,
  icon,
  selectedIcon,
  isSelected,
  navigation,
}: TabButtonProps): ReactElement {
  const styles = useThemedStyles();
  const color = isSelected ? 'brand' : 'secondaryText';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={() => navigation.navigate(routeName)}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <Icon name={isSelected ? selectedIcon : icon} color={color} />
      <Typography
        variant="tab"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {label}
      </Typography>
    </Touchable>
  );
});

export function FloatingTabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement | null {
  const styles = useThemedStyles();
  if (useIsKeyboardVisible()) return null;

  return (
    <View role="tablist" style={[styles.bar, { bottom: insets.bottom + TAB_BAR_MARGIN }]}>
      {TABS.map((tab) => (
        <TabButton
          key={tab.routeName}
          {...tab}
          isSelected={state.routes[state.index]?.name === tab.routeName}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const useThemedStyles = createThemedStyles((palette) => ({
  bar: {
    position: 'absolute',
    left: TAB_BAR_MARGIN,
    right: TAB_BAR_MARGIN,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    padding: SPACE.tiny,
    ...getOutlinedSurface(palette, CORNER.hero),
    boxShadow: `0 4px 14px ${palette.shadow}`,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.card,
  },
  selectedTab: { backgroundColor: palette.brandTint },
}));
