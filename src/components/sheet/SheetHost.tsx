import { usePathname } from 'expo-router';
import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { InertView } from '../InertView';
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
  const frameModule = useSheetFrameModule(sheet.isOpen);

  const controls = useMemo<SheetControls>(
    () => ({
      openSheet: (content) => {
        Keyboard.dismiss();
        setSheet((current) =>
          current.isOpen ? current : { key: current.key + 1, content, isOpen: true },
        );
      },
      closeSheet: () => {
        setSheet((current) => (current.isOpen ? { ...current, isOpen: false } : current));
      },
    }),
    [],
  );

  // A sheet belongs to the screen that opened it.
  useEffect(() => controls.closeSheet, [controls, pathname]);

  return (
    <SheetContext value={controls}>
      <InertView role="main" isInert={sheet.isOpen && frameModule !== null}>
        {children}
      </InertView>
      {sheet.key === 0 && frameModule && <frameModule.SheetPreloader />}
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
