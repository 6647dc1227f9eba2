import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { layout } from './layout';
import { Screen, useContentPadding } from './Screen';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScrollScreenProps extends Pick<ScrollViewProps, 'refreshControl'> {
  header: ScreenHeaderProps;
  /** Defaults to `header.title`. Set it when that is user text. */
  pageTitle?: string;
  /** For a title that can be long enough to fill a small screen. */
  isHeaderScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

export function ScrollScreen({
  header,
  pageTitle = header.title,
  isHeaderScrollable = false,
  refreshControl,
  scrollRef,
  children,
}: ScrollScreenProps): ReactElement {
  const contentPadding = useContentPadding();
  return (
    <Screen pageTitle={pageTitle}>
      {!isHeaderScrollable && <ScreenHeader {...header} />}
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={layout.grow}
      >
        {isHeaderScrollable && <ScreenHeader {...header} />}
        <View style={[layout.grow, layout.stack, contentPadding]}>{children}</View>
      </ScrollView>
    </Screen>
  );
}
