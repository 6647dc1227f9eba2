import type { ReactElement } from 'react';
import { LockGate } from '@/features/lock/LockGate';
import { AppTheme } from '@/features/shell/AppTheme';
import { CrashBoundary } from '@/features/shell/CrashBoundary';
import { RootStack } from '@/features/shell/RootStack';
import { StartupGate } from '@/features/shell/StartupGate';
import { useAppRuntime } from '@/state/storeHooks';

/** Puts the tabs under a deep link, so that the system's Back leads home. */
export const unstable_settings = { anchor: '(tabs)' };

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
