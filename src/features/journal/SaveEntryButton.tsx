import type { ReactElement } from 'react';
import { useFormState, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { SPACE } from '@/components/theme';
import type { EntryFormValues } from './entryForm';

interface SaveEntryButtonProps {
  control: Control<EntryFormValues>;
  onPress: () => void;
}

/** Subscribes to the form state itself, so that validating or submitting renders only the button. */
export function SaveEntryButton({ control, onPress }: SaveEntryButtonProps): ReactElement {
  const { errors, isSubmitting } = useFormState({ control });
  return (
    <Button
      label="Save"
      isDisabled={errors.body !== undefined || isSubmitting}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: SPACE.wide } });
