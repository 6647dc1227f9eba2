import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Section } from '@/components/Section';
import { getOutlinedSurface, SPACE } from '@/components/theme';
import { createThemedStyles } from '@/components/themeContext';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';
import { CATEGORIES, type Category } from '@/domain/challenge';
import { CATEGORY_PRESENTATION } from '../categories';

interface CategoryPickerProps {
  value: Category;
  onChange: (category: Category) => void;
}

export function CategoryPicker({ value, onChange }: CategoryPickerProps): ReactElement {
  const styles = useThemedStyles();
  return (
    <Section label="Category">
      <View role="radiogroup" aria-label="Category" style={layout.wrappingRow}>
        {CATEGORIES.map((category) => {
          const { label, icon } = CATEGORY_PRESENTATION[category];
          const isSelected = category === value;
          const color = isSelected ? 'onBrand' : 'primaryText';
          return (
            <Touchable
              key={category}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(category)}
              style={[styles.tile, isSelected && styles.selectedTile]}
            >
              <Icon name={icon} color={color} />
              <Typography variant="smallStrong" color={color}>
                {label}
              </Typography>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}

const useThemedStyles = createThemedStyles((palette) => ({
  tile: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    gap: SPACE.tiny,
    paddingHorizontal: SPACE.small,
    paddingVertical: SPACE.medium,
    ...getOutlinedSurface(palette),
  },
  selectedTile: { backgroundColor: palette.brand, borderColor: palette.brand },
}));
