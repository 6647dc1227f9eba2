import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InertView } from '@/components/InertView';
import { Notice } from '@/components/Notice';
import { SPACE } from '@/components/theme';
import { useAppRuntime, useLock, useSettings } from '@/state/storeHooks';
import { LockScreen } from './LockScreen';

function PasscodeNotice(): ReactElement {
  const dismissPasscodeNotice = useLock((state) => state.dismissPasscodeNotice);
  return (
    <View
      role="complementary"
      style={[styles.notice, { marginBottom: useSafeAreaInsets().bottom }]}
    >
      <Notice
        tone="caution"
        message="Stillvow opened without its lock because this phone has no passcode. Set one to lock it again."
        action={{ label: 'OK', onPress: dismissPasscodeNotice }}
      />
    </View>
  );
}

/**
 * Mounts `children` only after the first unlock. When the app locks again they are hidden but stay
 * mounted, so that unsaved input survives.
 */
export function LockGate({ children }: PropsWithChildren): ReactElement {
  const { lock } = useAppRuntime().services;
  const isLockEnabled = useSettings((state) => state.settings.lockEnabled);
  const isLocked = useLock((state) => state.isLocked);
  const isPasscodeNoticeVisible = useLock((state) => state.isPasscodeNoticeVisible);
  const [hasOpened, setHasOpened] = useState(!isLocked);
  if (!isLocked && !hasOpened) setHasOpened(true);

  // Android keeps the cover on the activity. A new activity remounts this gate, which renews it.
  useEffect(() => {
    if (!isLockEnabled) return;
    void lock.setAppSwitcherCovered(true);
    return () => void lock.setAppSwitcherCovered(false);
  }, [lock, isLockEnabled]);

  return (
    <>
      {hasOpened && (
        <InertView isInert={isLocked} style={isLocked && styles.hidden}>
          {children}
          {isPasscodeNoticeVisible && <PasscodeNotice />}
        </InertView>
      )}
      {isLocked && <LockScreen />}
    </>
  );
}

const styles = StyleSheet.create({
  // On a phone, display: 'none' would destroy the native views and their scroll positions.
  hidden: Platform.OS === 'web' ? { display: 'none' } : { opacity: 0 },
  notice: { padding: SPACE.medium },
});
