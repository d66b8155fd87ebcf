import { type RefObject, useMemo, useRef } from 'react';
import type { ActionSheetRef } from 'react-native-actions-sheet';

export interface SheetController {
  sheetRef: RefObject<ActionSheetRef | null>;
  open(): void;
  /** `afterClose` runs once the sheet is gone; iOS cannot present anything before that. */
  close(afterClose?: () => void): void;
  handleClose(): void;
}

export function useSheet(): SheetController {
  const sheetRef = useRef<ActionSheetRef>(null);
  const afterCloseRef = useRef<() => void>(undefined);
  return useMemo(
    () => ({
      sheetRef,
      open: () => sheetRef.current?.show(),
      close(afterClose) {
        afterCloseRef.current = afterClose;
        sheetRef.current?.hide();
      },
      handleClose() {
        const afterClose = afterCloseRef.current;
        afterCloseRef.current = undefined;
        if (afterClose) {
          requestAnimationFrame(() => afterClose());
        }
      },
    }),
    []
  );
}
