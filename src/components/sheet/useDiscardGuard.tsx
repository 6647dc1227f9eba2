import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useBrowserBackGuard } from '@/hooks/useBrowserBackGuard';
import { navigateBack } from '../navigateBack';
import { ConfirmSheet } from './ConfirmSheet';
import { useSheet } from './sheetContext';

/**
 * While `hasUnsavedInput`, every way of leaving the screen asks first. Returns a function that
 * turns the guard off, to call after a successful save.
 */
export function useDiscardGuard(hasUnsavedInput: boolean, title: string): () => void {
  const navigation = useNavigation();
  const { openSheet } = useSheet();
  const isDisabledRef = useRef(false);

  useBrowserBackGuard(hasUnsavedInput, navigateBack);
  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isDisabledRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    openSheet(
      <ConfirmSheet
        title={title}
        consequence="What you typed has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={async () => {
          navigation.dispatch(data.action);
          return null;
        }}
      />,
    );
  });

  return () => {
    isDisabledRef.current = true;
  };
}
