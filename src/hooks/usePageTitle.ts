import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { Platform } from 'react-native';

/** Sets the browser tab's title. Browsers keep titles in their history, so pass no user text. */
export function usePageTitle(pageTitle: string): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web') document.title = `${pageTitle} · Stillvow`;
    }, [pageTitle]),
  );
}
