import { usePathname } from 'expo-router';
import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Keyboard } from 'react-native';
import { InertView } from '../InertView';
import { PendingSheet } from './PendingSheet';
import { SheetContext, type SheetControls } from './sheetContext';
import { useSheetFrameModule } from './useSheetFrameModule';

interface SheetState {
  /** Increases with each opening, so that no state carries over from the previous sheet. */
  key: number;
  content: ReactElement | null;
  /** False during the closing animation, while `content` is still mounted. */
  isOpen: boolean;
}

/** Draws the open sheet over `children`. It avoids Modal, whose Android window ignores the keyboard. */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const [sheet, setSheet] = useState<SheetState>({ key: 0, content: null, isOpen: false });
  const pathname = usePathname();
  const { frameModule, hasLoadFailed } = useSheetFrameModule(sheet.isOpen ? sheet.key : null);

  const closeSheet = useCallback(() => {
    setSheet((current) => (current.isOpen ? { ...current, isOpen: false } : current));
  }, []);

  const controls = useMemo<SheetControls>(
    () => ({
      openSheet: (content) => {
        Keyboard.dismiss();
        // A drawn sheet stays. One that still waits for `frameModule` is replaced.
        setSheet((current) =>
          current.isOpen && frameModule ? current : { key: current.key + 1, content, isOpen: true },
        );
      },
      closeSheet,
    }),
    [frameModule, closeSheet],
  );

  // A sheet belongs to the screen that opened it.
  useEffect(() => closeSheet, [closeSheet, pathname]);

  return (
    <SheetContext value={controls}>
      <InertView role="main" isInert={sheet.isOpen && frameModule !== null}>
        {children}
      </InertView>
      {sheet.key === 0 && frameModule && <frameModule.SheetPreloader />}
      {sheet.isOpen && !frameModule && <PendingSheet hasLoadFailed={hasLoadFailed} />}
      {sheet.content && frameModule && (
        <frameModule.SheetFrame
          key={sheet.key}
          isOpen={sheet.isOpen}
          onClosed={() => setSheet((current) => ({ ...current, content: null, isOpen: false }))}
        >
          {sheet.content}
        </frameModule.SheetFrame>
      )}
    </SheetContext>
  );
}
