import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Typography } from '../Typography';
import { SHEET_TITLE_ID, useSheet } from './sheetContext';

interface ConfirmSheetProps {
  title: string;
  /** What confirming does. The sheet adds that it cannot be undone. */
  consequence: string;
  confirmLabel: string;
  cancelLabel?: string;
  isConfirmDisabled?: boolean;
  /** Resolves to null to close the sheet, or to a message that keeps it open. */
  onConfirm: () => Promise<string | null>;
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  consequence,
  confirmLabel,
  cancelLabel = 'Cancel',
  isConfirmDisabled = false,
  onConfirm,
  children,
}: ConfirmSheetProps): ReactElement {
  const { closeSheet } = useSheet();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  async function handleConfirm(): Promise<void> {
    setIsSubmitted(true);
    setFailureMessage(null);
    const message = await onConfirm();
    if (message === null) {
      closeSheet();
      return;
    }
    setFailureMessage(message);
    setIsSubmitted(false);
  }

  return (
    <>
      <Typography id={SHEET_TITLE_ID} role="heading" aria-level={2} variant="heading">
        {title}
      </Typography>
      <Typography>
        {consequence} <Typography variant="emphasis">This cannot be undone.</Typography>
      </Typography>
      {children}
      <Notice message={failureMessage} />
      <Button
        label={confirmLabel}
        kind="destructive"
        isDisabled={isSubmitted || isConfirmDisabled}
        onPress={handleConfirm}
      />
      <Button label={cancelLabel} kind="tinted" isDisabled={isSubmitted} onPress={closeSheet} />
    </>
  );
}
