import { useEffect, useState, type ComponentProps } from 'react';
import type { Control, DefaultValues, FieldValues } from 'react-hook-form';
import type * as v from 'valibot';
import { useDiscardGuard } from '@/components/sheet/useDiscardGuard';
import type { Timestamp } from '@/core/time';
import { useCurrentMinute } from '@/hooks/useTick';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { getFailureMessage, type ActionResult } from '@/state/actionErrors';
import type { SaveControls } from './SaveControls';

interface ChallengeFormOptions<Input, Output> {
  schema: v.GenericSchema<Input, Output>;
  defaultValues: DefaultValues<Input>;
  discardTitle: string;
  saveValues: (values: Output) => ActionResult<unknown>;
  onSaved: () => void;
}

interface ChallengeForm<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  saveControlsProps: ComponentProps<typeof SaveControls>;
  currentMinute: Timestamp;
}

/** Validation, saving and the discard question, shared by the new and edit forms. */
export function useChallengeForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  discardTitle,
  saveValues,
  onSaved,
}: ChallengeFormOptions<Input, Output>): ChallengeForm<Input, Output> {
  const { control, formState, handleSubmit, trigger } = useValidatedForm(schema, defaultValues);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const disableDiscardGuard = useDiscardGuard(formState.isDirty, discardTitle);
  const currentMinute = useCurrentMinute();

  // A start time moves in and out of range as the clock advances.
  useEffect(() => {
    void trigger();
  }, [trigger, currentMinute]);

  const onSave = handleSubmit(async (values) => {
    const result = await saveValues(values);
    setFailureMessage(getFailureMessage(result));
    if (!result.ok) return;
    disableDiscardGuard();
    onSaved();
  });

  const { errors, isSubmitting } = formState;
  return {
    control,
    saveControlsProps: { errors, isSubmitting, failureMessage, onSave },
    currentMinute,
  };
}
