import type { ReactElement } from 'react';
import { EmptyState } from './EmptyState';

interface LoadFailureProps {
  subject: 'challenges' | 'journal';
  onRetry: () => void;
}

export function LoadFailure({ subject, onRetry }: LoadFailureProps): ReactElement {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={`Could not load your ${subject}`}
      message="Nothing has been changed or removed. Try again, or restart your phone."
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
