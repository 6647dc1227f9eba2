import type { ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { Button } from '@/components/Button';
import { layout } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Typography } from '@/components/Typography';

/** In the order of the form. */
const FIELD_NAMES = {
  title: 'title',
  durationDays: 'duration',
  rule: 'failure rule',
  start: 'start',
};

interface SaveControlsProps {
  errors: FieldErrors;
  isSubmitting: boolean;
  failureMessage: string | null;
  onSave: () => void;
}

/** The Save button, with the reason whenever it is disabled or the save has failed. */
export function SaveControls({
  errors,
  isSubmitting,
  failureMessage,
  onSave,
}: SaveControlsProps): ReactElement {
  const invalidNames = Object.entries(FIELD_NAMES)
    .filter(([field]) => errors[field])
    .map(([, name]) => name);
  const isInvalid = invalidNames.length > 0;

  return (
    <>
      <Notice message={failureMessage} />
      {isInvalid && (
        <Typography variant="small" aria-live="polite" style={layout.centerText}>
          {`To save, fill in or correct: ${invalidNames.join(', ')}.`}
        </Typography>
      )}
      <Button label="Save" isDisabled={isInvalid || isSubmitting} onPress={onSave} />
    </>
  );
}
