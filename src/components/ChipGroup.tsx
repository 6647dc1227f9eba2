import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Chip } from './Chip';
import { layout } from './layout';
import { useContentWidth } from './Screen';
import { MIN_TARGET_SIZE, SPACE } from './theme';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  spokenLabel?: string;
}

interface ChipGroupProps<Value> {
  label: string;
  options: readonly ChipOption<Value>[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
  isStretched?: boolean;
}

/** Divides `rowWidth` equally, over two even rows when `chipCount` targets do not fit on one. */
function getStretchedStyle(chipCount: number, rowWidth: number): ViewStyle {
  const fitsOneRow = chipCount * (MIN_TARGET_SIZE + SPACE.tiny) <= rowWidth;
  const columnCount = fitsOneRow ? chipCount : Math.ceil(chipCount / 2);
  return {
    flexGrow: 1,
    minWidth: Math.max(MIN_TARGET_SIZE, rowWidth / columnCount - SPACE.medium),
    paddingHorizontal: SPACE.small,
  };
}

export function ChipGroup<Value extends string | number>({
  label,
  options,
  selectedValue,
  onSelect,
  isStretched,
}: ChipGroupProps<Value>): ReactElement {
  const stretchedStyle = getStretchedStyle(options.length, useContentWidth());
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[layout.wrappingRow, layout.shrink, isStretched && styles.stretched]}
    >
      {options.map(({ value, ...labels }) => (
        <Chip
          key={value}
          {...labels}
          isSelected={value === selectedValue}
          style={isStretched && stretchedStyle}
          onPress={() => onSelect(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stretched: { columnGap: SPACE.tiny } });
