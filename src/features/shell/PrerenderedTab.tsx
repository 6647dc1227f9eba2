import { useIsFocused } from 'expo-router';
import { Activity, useState, type ReactElement, type ReactNode } from 'react';
import { useChallenges } from '@/state/storeHooks';

interface PrerenderedTabProps {
  /** True for a tab that mounts selected. It is not focused if a link opened a screen over it. */
  isInitiallyOpen: boolean;
  children: ReactNode;
}

/**
 * Until its tab first opens, renders `children` in idle time and runs none of their effects. They
 * therefore read no storage and make no request.
 */
export function PrerenderedTab({ isInitiallyOpen, children }: PrerenderedTabProps): ReactElement {
  const isFocused = useIsFocused();
  const [hasOpened, setHasOpened] = useState(isInitiallyOpen);
  if (isFocused && !hasOpened) setHasOpened(true);

  // Hidden children receive no store updates, so they are remounted to drop a deleted challenge.
  const challengeCount = useChallenges((state) => state.challenges.length);
  const [renderKey, setRenderKey] = useState(challengeCount);
  if (!hasOpened && renderKey !== challengeCount) setRenderKey(challengeCount);

  return (
    <Activity key={renderKey} mode={hasOpened ? 'visible' : 'hidden'}>
      {children}
    </Activity>
  );
}
