import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { AlertText } from '@/components/AlertText';
import { ChipGroup } from '@/components/ChipGroup';
import { Input } from '@/components/Input';
import { layout } from '@/components/layout';
import { Section } from '@/components/Section';
import { durationTextSchema } from '@/domain/fields';

const LABEL = 'Duration in days';
const PRESET_OPTIONS = [21, 30, 90, 365].map((days) => ({
  value: days,
  label: String(days),
  spokenLabel: `${days} days`,
}));

interface DurationFieldProps {
  value: string;
  onChange: (text: string) => void;
  errorMessage?: string;
}

export function DurationField({ value, onChange, errorMessage }: DurationFieldProps): ReactElement {
  const duration = v.safeParse(durationTextSchema, value);
  return (
    <Section label={LABEL}>
      <View style={layout.wrappingRow}>
        <ChipGroup
          label="Ready-made lengths"
          options={PRESET_OPTIONS}
          selectedValue={duration.success ? duration.output : null}
          onSelect={(days) => onChange(String(days))}
        />
        <Input
          label={LABEL}
          inputMode="numeric"
          selectTextOnFocus
          value={value}
          onChangeText={onChange}
          isInvalid={errorMessage !== undefined}
          style={styles.input}
        />
      </View>
      {errorMessage !== undefined && <AlertText message={errorMessage} />}
    </Section>
  );
}

const styles = StyleSheet.create({ input: { flexGrow: 1, width: 80 } });
