import {
  LegendList,
  LegendListRef,
  LegendListRenderItemProps,
} from '@legendapp/list/react-native';
import {
  memo,
  Ref,
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
} from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { RAIL_WIDTH } from './tableGeometry';
import { TableRow } from './TableRow';
import { KeyboardRow, RowKeyHandlers, useRowKeyboard } from './useRowKeyboard';
import { useScrollAnchoring } from './useScrollAnchoring';
import type { TableRows } from './useTableRows';

const DRAW_DISTANCE = 300;

export interface TableBodyHandle {
  /** Puts the row at the top once its page is loaded. Of overlapping calls, the last one wins. */
  jumpToRow(rowIndex: number): void;
}

interface TableBodyProps {
  ref: Ref<TableBodyHandle>;
  rows: TableRows;
  selectedContactId: string | undefined;
  onOpenContact(contactId: string): void;
}

interface RowState {
  selectedContactId: string | undefined;
  keyboardRow: KeyboardRow | null;
  keyHandlers: RowKeyHandlers;
}

function getContactKey(contactId: string): string {
  return contactId;
}

function renderRow({ item, extraData }: LegendListRenderItemProps<string>) {
  const { selectedContactId, keyboardRow, keyHandlers }: RowState = extraData;
  const hasKeyboard = keyboardRow?.contactId === item;
  return (
    <TableRow
      contactId={item}
      isSelected={item === selectedContactId}
      isTabStop={keyboardRow === null || hasKeyboard}
      shouldTakeFocus={hasKeyboard && keyboardRow.shouldTakeFocus}
      keyHandlers={keyHandlers}
    />
  );
}

/** The vertically scrolling rows. */
export const TableBody = memo(function TableBodyComponent({
  ref,
  rows: { contactIds, viewState, rowCache, rowHeight, windowRowCount },
  selectedContactId,
  onOpenContact,
}: TableBodyProps) {
  const styles = useStyles();
  const listRef = useRef<LegendListRef>(null);
  const jumpIndexRef = useRef<number | null>(null);
  const laidOutRowHeightRef = useRef(rowHeight);
  const anchoring = useScrollAnchoring(listRef, contactIds, viewState);
  const hasOpenCard = selectedContactId !== undefined;
  const [keyboardRow, keyHandlers] = useRowKeyboard(
    listRef,
    useCallback(
      contactId => hasOpenCard && onOpenContact(contactId),
      [hasOpenCard, onOpenContact],
    ),
  );
  const rowState = useMemo(
    (): RowState => ({ selectedContactId, keyboardRow, keyHandlers }),
    [selectedContactId, keyboardRow, keyHandlers],
  );

  const loadRowsFrom = useCallback(
    (startIndex: number) =>
      rowCache.setVisibleRange({
        contactIds,
        startIndex,
        rowCount: windowRowCount,
      }),
    [rowCache, contactIds, windowRowCount],
  );
  useEffect(() => {
    loadRowsFrom(Math.max(listRef.current?.getState().start ?? 0, 0));
  }, [loadRowsFrom]);

  useImperativeHandle(ref, () => ({
    async jumpToRow(rowIndex) {
      const isJumping = jumpIndexRef.current !== null;
      jumpIndexRef.current = rowIndex;
      while (!isJumping && jumpIndexRef.current !== null) {
        const index: number = jumpIndexRef.current;
        await rowCache.preloadRange({
          contactIds,
          startIndex: Math.min(index, contactIds.length - windowRowCount),
          rowCount: windowRowCount,
        });
        listRef.current?.scrollToIndex({ index, animated: false });
        if (jumpIndexRef.current === index) {
          jumpIndexRef.current = null;
        }
      }
    },
  }));

  // Paging through the cards keeps the open contact's row in view.
  useEffect(() => {
    const list = listRef.current;
    const index = list?.getState().data.indexOf(selectedContactId) ?? -1;
    if (index !== -1) {
      list?.scrollIndexIntoView({ index, animated: false });
    }
  }, [selectedContactId]);

  useEffect(() => {
    if (laidOutRowHeightRef.current !== rowHeight) {
      laidOutRowHeightRef.current = rowHeight;
      listRef.current?.clearCaches();
    }
  }, [rowHeight]);

  return (
    <View role="rowgroup" testID="table-rows" style={styles.body}>
      <LegendList
        ref={listRef}
        data={contactIds}
        extraData={rowState}
        keyExtractor={getContactKey}
        renderItem={renderRow}
        recycleItems
        estimatedItemSize={rowHeight}
        getFixedItemSize={() => rowHeight}
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={anchoring}
        onFirstVisibleItemChanged={({ index }) => loadRowsFrom(index)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        style={styles.list}
      />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  body: { flex: 1, marginRight: RAIL_WIDTH },
  // One opaque fill for all rows, so a plain row paints no background.
  list: { flex: 1, backgroundColor: colors.background },
}));
