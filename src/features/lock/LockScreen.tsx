import { useEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { FullScreenMessage } from '@/components/FullScreenMessage';
import { useSystemBack } from '@/hooks/useSystemBack';
import { useLock } from '@/state/storeHooks';

export function LockScreen(): ReactElement {
  const unlockApp = useLock((state) => state.unlockApp);

  // Back must not reach the hidden screens.
  useSystemBack(() => undefined);
  // The keyboard's suggestion strip can show the word that was being typed.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <FullScreenMessage
      icon="lock-closed-outline"
      title="Stillvow is locked"
      message="Use your face, fingerprint or passcode to open it."
      action={{ label: 'Unlock', onPress: unlockApp }}
    />
  );
}
