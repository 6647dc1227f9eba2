import { useEffect, useRef, useState, type RefObject } from 'react';
import { Platform, type View } from 'react-native';

const FOCUSABLE_SELECTOR = 'button:not([disabled]), input, textarea';

function wrapTabKey(dialog: HTMLElement, event: KeyboardEvent): void {
  if (event.key !== 'Tab') return;
  const controls = Array.from(dialog.querySelectorAll<HTMLElement>(FOCUSABLE_SELECTOR));
  if (event.shiftKey) controls.reverse();
  const focusedIndex = controls.findIndex((control) => control === document.activeElement);
  event.preventDefault();
  controls[(focusedIndex + 1) % controls.length]?.focus();
}

/**
 * In a browser, keeps keyboard focus in the dialog while `isOpen`, and then returns it to the
 * control that opened it. Phones move focus themselves when the content behind is hidden.
 */
export function useDialogFocus(isOpen: boolean): RefObject<View | null> {
  const dialogRef = useRef<View>(null);
  const [opener] = useState(() => (Platform.OS === 'web' ? document.activeElement : null));

  useEffect(() => {
    const dialog = dialogRef.current;
    if (Platform.OS !== 'web' || !isOpen || !(dialog instanceof HTMLElement)) return;

    const handleKeyDown = (event: KeyboardEvent): void => wrapTabKey(dialog, event);
    document.addEventListener('keydown', handleKeyDown, { capture: true });
    dialog.focus({ preventScroll: true });
    return () => {
      document.removeEventListener('keydown', handleKeyDown, { capture: true });
      if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    };
  }, [isOpen, opener]);

  return dialogRef;
}
