import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { SPACE } from './theme';
import { createThemedStyles } from './themeContext';

/** An opaque page that covers its parent. It does not depend on the navigator. */
export function FullScreenMessage(props: EmptyStateProps): ReactElement {
  const styles = useThemedStyles();
  return (
    <ScrollView
      role="main"
      style={[StyleSheet.absoluteFill, styles.page]}
      contentContainerStyle={styles.content}
    >
      <EmptyState {...props} headingLevel={1} />
    </ScrollView>
  );
}

const useThemedStyles = createThemedStyles((palette) => ({
  page: { backgroundColor: palette.page },
  content: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACE.huge },
}));
