import type { LegendListRef } from '@legendapp/list/react-native';
import clamp from 'lodash/clamp';
import { RefObject, useMemo, useState } from 'react';

const PAGE_ROW_COUNT = 10;
const STEPS_BY_KEY: Partial<Record<string, number>> = {
  ArrowUp: -1,
  ArrowDown: 1,
  PageUp: -PAGE_ROW_COUNT,
  PageDown: PAGE_ROW_COUNT,
  Home: -Infinity,
  End: Infinity,
};

/** React Native's type definitions lack the event of `onKeyDown`. */
export interface KeyEvent {
  nativeEvent: { key: string };
  preventDefault(): void;
}

/** The row that has the keyboard. While there is one, Tab skips the others and so leaves the table. */
export interface KeyboardRow {
  contactId: string;
  shouldTakeFocus: boolean;
}

export interface RowKeyHandlers {
  onKeyDown(contactId: string, event: KeyEvent): void;
  onBlur(contactId: string): void;
}

/** Moves the focus between rows with the arrow, page, Home and End keys, and calls `onMove` with the new row. */
export function useRowKeyboard(
  listRef: RefObject<LegendListRef | null>,
  onMove: (contactId: string) => void,
): [KeyboardRow | null, RowKeyHandlers] {
  const [keyboardRow, setKeyboardRow] = useState<KeyboardRow | null>(null);
  const handlers = useMemo(
    (): RowKeyHandlers => ({
      onKeyDown(contactId, event) {
        const list = listRef.current;
        const step = STEPS_BY_KEY[event.nativeEvent.key];
        if (event.nativeEvent.key === 'Tab') {
          setKeyboardRow({ contactId, shouldTakeFocus: false });
        } else if (list && step !== undefined) {
          event.preventDefault();
          const { data } = list.getState();
          const index = clamp(
            data.indexOf(contactId) + step,
            0,
            data.length - 1,
          );
          list.scrollIndexIntoView({ index, animated: false });
          setKeyboardRow({ contactId: data[index], shouldTakeFocus: true });
          onMove(data[index]);
        }
      },
      onBlur: contactId =>
        setKeyboardRow(row => (row?.contactId === contactId ? null : row)),
    }),
    [listRef, onMove],
  );
  return [keyboardRow, handlers];
}
