import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { LockGate } from '@/features/lock/LockGate';
import { AppTheme } from '@/features/shell/AppTheme';
import { CrashBoundary } from '@/features/shell/CrashBoundary';
import { RootStack } from '@/features/shell/RootStack';
import { StartupGate } from '@/features/shell/StartupGate';
import { useAppRuntime } from '@/state/storeHooks';

/**
 * Puts the tabs under a deep link, so that a phone's Back leads home. A browser's Back follows its
 * own history, and there an anchor only makes the router load collation data during start-up.
 */
export const unstable_settings = Platform.OS === 'web' ? {} : { anchor: '(tabs)' };

export default function AppLayout(): ReactElement {
  const { reportCrash } = useAppRuntime().services;
  return (
    <AppTheme>
      <CrashBoundary reportCrash={reportCrash}>
        <StartupGate>
          <LockGate>
            <RootStack />
          </LockGate>
        </StartupGate>
      </CrashBoundary>
    </AppTheme>
  );
}
