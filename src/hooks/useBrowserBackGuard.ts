import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/**
 * While `isEnabled`, cancels the browser's Back and calls `onBack` instead. The router answers that
 * button by resetting its state, which usePreventRemove does not intercept.
 */
export function useBrowserBackGuard(isEnabled: boolean, onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (Platform.OS !== 'web' || !isEnabled) return;

    const handleNavigate = (event: NavigateEvent): void => {
      if (event.navigationType !== 'traverse' || !event.cancelable) return;
      event.preventDefault();
      handleBack();
    };
    window.navigation?.addEventListener('navigate', handleNavigate);
    return () => window.navigation?.removeEventListener('navigate', handleNavigate);
  }, [isEnabled]);
}
