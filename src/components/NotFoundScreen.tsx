import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from './EmptyState';
import { ScrollScreen } from './ScrollScreen';

interface NotFoundScreenProps {
  subject?: 'Page' | 'Challenge' | 'Entry';
}

export function NotFoundScreen({ subject = 'Page' }: NotFoundScreenProps): ReactElement {
  return (
    <ScrollScreen header={{ title: 'Stillvow', hasBackButton: true }} pageTitle="Not found">
      <EmptyState
        icon="search-outline"
        title={`${subject} not found`}
        message="It may have been deleted, or the link may be wrong."
        action={{ label: 'Go to Challenges', onPress: () => router.dismissTo('/') }}
      />
    </ScrollScreen>
  );
}
