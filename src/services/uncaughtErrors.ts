import { Platform } from 'react-native';

/** Passes fatal errors thrown outside rendering to `listener`. Returns unsubscribe. */
export function subscribeToUncaughtErrors(listener: (error: unknown) => void): () => void {
  if (Platform.OS === 'web') {
    const handleErrorEvent = (event: ErrorEvent): void => {
      // Browser notices, such as a ResizeObserver loop, have no `error`.
      if (event.error) listener(event.error);
    };
    window.addEventListener('error', handleErrorEvent);
    return () => window.removeEventListener('error', handleErrorEvent);
  }

  const previousHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    if (isFatal) listener(error);
    // With isFatal set, the default handler would end the process before the recovery screen.
    previousHandler(error, false);
  });
  return () => ErrorUtils.setGlobalHandler(previousHandler);
}
