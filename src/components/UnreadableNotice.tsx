import type { ReactElement } from 'react';
import { formatCount } from '@/core/text';
import { Notice } from './Notice';

interface UnreadableNoticeProps {
  count: number;
  singular: string;
  plural: string;
  onRetry: () => void;
}

export function UnreadableNotice({
  count,
  singular,
  plural,
  onRetry,
}: UnreadableNoticeProps): ReactElement | null {
  if (count === 0) return null;
  const subject = count === 1 ? 'It is' : 'They are';
  return (
    <Notice
      tone="caution"
      message={`${formatCount(count, singular, plural)} could not be read. ${subject} still on this device, untouched.`}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
