import { createContext, useContext, type ReactElement } from 'react';

export interface SheetControls {
  /** Shows `content` in the app's one sheet. Its props stay as they were at this call. */
  openSheet: (content: ReactElement) => void;
  closeSheet: () => void;
}

/** The id of the sheet's heading, which names the dialog. */
export const SHEET_TITLE_ID = 'sheet-title';

export const SheetContext = createContext<SheetControls | null>(null);

export function useSheet(): SheetControls {
  const controls = useContext(SheetContext);
  if (!controls) throw new Error('useSheet was called outside SheetHost');
  return controls;
}
