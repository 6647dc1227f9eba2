import { memo, type ReactElement } from 'react';
import {
  FlatList,
  InteractionManager,
  Platform,
  StyleSheet,
  View,
  type FlatListProps,
} from 'react-native';
import { Screen, useContentPadding } from './Screen';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { SPACE } from './theme';

/** Enough rows to fill a phone screen. */
export const ROWS_PER_SCREEN = 7;
/** Screen heights of rows that stay mounted. */
const DEFAULT_WINDOW_SIZE = 5;
const BATCH_DEADLINE_MS = 16;

// Without a deadline, React Native Web adds rows in requestIdleCallback, which Chromium may not
// call until the page next changes. With one, it uses setTimeout, as phones do.
if (Platform.OS === 'web') InteractionManager.setDeadline(BATCH_DEADLINE_MS);

type ListProps<Item> = Pick<
  FlatListProps<Item>,
  | 'data'
  | 'renderItem'
  | 'windowSize'
  | 'ListHeaderComponent'
  | 'ListEmptyComponent'
  | 'ListFooterComponent'
>;

interface ListScreenProps<Item> extends ListProps<Item> {
  header: ScreenHeaderProps;
}

const RowSeparator = memo(function RowSeparator(): ReactElement {
  return <View style={styles.separator} />;
});

/** A virtualised list under a fixed header. */
export function ListScreen<Item extends { id: string }>({
  header,
  ...listProps
}: ListScreenProps<Item>): ReactElement {
  const contentPadding = useContentPadding();
  return (
    <Screen pageTitle={header.title}>
      <ScreenHeader {...header} />
      <FlatList
        windowSize={DEFAULT_WINDOW_SIZE}
        {...listProps}
        initialNumToRender={ROWS_PER_SCREEN}
        maxToRenderPerBatch={ROWS_PER_SCREEN}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={RowSeparator}
        ListHeaderComponentStyle={styles.listHeader}
        ListFooterComponentStyle={styles.listFooter}
        contentContainerStyle={contentPadding}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  separator: { height: SPACE.medium },
  listHeader: { paddingBottom: SPACE.medium },
  listFooter: { paddingTop: SPACE.medium },
});
