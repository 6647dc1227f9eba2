import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

interface InertViewProps extends ViewProps {
  isInert: boolean;
}

/** While `isInert`, the children take no touch, keyboard focus or screen-reader focus. */
export function InertView({ isInert, style, ...viewProps }: InertViewProps): ReactElement {
  return (
    <View
      {...viewProps}
      {...(Platform.OS === 'web' && { inert: isInert })}
      // A flattened view would reparent the native screens whenever `isInert` changes.
      collapsable={false}
      aria-hidden={isInert}
      style={[styles.container, isInert && styles.inert, style]}
    />
  );
}

const styles = StyleSheet.create({ container: { flex: 1 }, inert: { pointerEvents: 'none' } });
