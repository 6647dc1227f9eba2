import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;
const GUARD_RADIUS = 28;

interface TapPosition {
  pageX: number;
  pageY: number;
}

/** The function that a button calls with the position of each tap on it. */
export const DoubleTapGuardContext = createContext<(tap: TapPosition) => void>(() => undefined);

/**
 * Briefly covers the position of the last tap, so that the second tap of a double tap cannot press
 * whatever the first one brought there.
 */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactElement {
  const [lastTap, setLastTap] = useState<TapPosition | null>(null);

  useEffect(() => {
    if (!lastTap) return;
    const timeoutId = setTimeout(() => setLastTap(null), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [lastTap]);

  return (
    <DoubleTapGuardContext value={setLastTap}>
      {children}
      {lastTap && (
        <View
          collapsable={false}
          style={[styles.cover, { left: lastTap.pageX, top: lastTap.pageY }]}
        />
      )}
    </DoubleTapGuardContext>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    width: 2 * GUARD_RADIUS,
    height: 2 * GUARD_RADIUS,
    margin: -GUARD_RADIUS,
  },
});
