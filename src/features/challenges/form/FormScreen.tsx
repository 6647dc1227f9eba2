import type { PropsWithChildren, ReactElement } from 'react';
import { IconButton } from '@/components/IconButton';
import { navigateBack } from '@/components/navigateBack';
import { ScrollScreen } from '@/components/ScrollScreen';

export function FormScreen({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  const closeButton = <IconButton label="Close" icon="close" onPress={navigateBack} />;
  return <ScrollScreen header={{ title, actions: closeButton }}>{children}</ScrollScreen>;
}
