import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { TextField } from '@/components/TextField';
import { getComparisonKey } from '@/core/text';
import { getFailureMessage } from '@/state/actionErrors';
import { eraseAllData } from '@/state/eraseAllData';
import { useAppRuntime } from '@/state/storeHooks';

const CONFIRMATION_WORD = 'ERASE';

export function EraseSheet(): ReactElement {
  const { stores } = useAppRuntime();
  const [typedText, setTypedText] = useState('');

  async function handleConfirm(): Promise<string | null> {
    const result = await eraseAllData(stores);
    if (result.ok) router.dismissTo('/');
    return getFailureMessage(result);
  }

  return (
    <ConfirmSheet
      title="Erase all data?"
      consequence="Every challenge, attempt, journal entry, draft and setting is removed from this device."
      confirmLabel="Erase"
      isConfirmDisabled={getComparisonKey(typedText) !== getComparisonKey(CONFIRMATION_WORD)}
      onConfirm={handleConfirm}
    >
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        value={typedText}
        onChangeText={setTypedText}
      />
    </ConfirmSheet>
  );
}
