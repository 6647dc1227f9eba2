import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { usePalette } from './themeContext';

export function LoadingIndicator(): ReactElement {
  return <ActivityIndicator aria-label="Loading" color={usePalette().brand} />;
}
