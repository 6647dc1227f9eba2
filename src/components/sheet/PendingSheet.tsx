import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSystemBack } from '@/hooks/useSystemBack';
import { Notice } from '../Notice';
import { SPACE } from '../theme';
import { useSheet } from './sheetContext';

/** Replaces an open sheet until SheetFrame has loaded. The screen stays mounted and usable. */
export function PendingSheet({ hasLoadFailed }: { hasLoadFailed: boolean }): ReactElement | null {
  const { closeSheet } = useSheet();
  useSystemBack(closeSheet);

  if (!hasLoadFailed) return null;
  return (
    <View style={styles.notice}>
      <Notice
        message="That could not open. Check your connection and try again."
        action={{ label: 'OK', onPress: closeSheet }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { padding: SPACE.medium } });
