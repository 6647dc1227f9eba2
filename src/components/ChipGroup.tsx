import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from './Chip';
import { layout } from './layout';
import { SPACE } from './theme';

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

export function ChipGroup<Value extends string | number>({
  label,
  options,
  selectedValue,
  onSelect,
  isStretched,
}: ChipGroupProps<Value>): ReactElement {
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
          isStretched={isStretched}
          onPress={() => onSelect(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stretched: { columnGap: SPACE.tiny } });
