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
import { StyleSheet, View } from 'react-native';
import { TableRow } from './TableRow';
import type { TableRows } from './useTableRows';

const DRAW_DISTANCE = 300;
const SCROLL_ANCHORING = {
  data: true,
  size: false,
  autoscrollToTopThreshold: 1,
};

export interface TableBodyHandle {
  /** Puts the row at the top once its page is loaded. Of overlapping calls, the last one wins. */
  jumpToRow(rowIndex: number): void;
}

interface TableBodyProps {
  ref: Ref<TableBodyHandle>;
  rows: TableRows;
  selectedContactId: string | undefined;
}

function getContactKey(contactId: string): string {
  return contactId;
}

function renderRow({ item, extraData }: LegendListRenderItemProps<string>) {
  return <TableRow contactId={item} isSelected={item === extraData} />;
}

/** The vertically scrolling rows. */
export const TableBody = memo(function TableBody({
  ref,
  rows: { contactIds, viewState, rowCache, rowHeight, windowRowCount },
  selectedContactId,
}: TableBodyProps) {
  const listRef = useRef<LegendListRef>(null);
  const jumpIndexRef = useRef<number | null>(null);
  const dataKey = useMemo(() => JSON.stringify(viewState), [viewState]);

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

  useEffect(() => listRef.current?.clearCaches(), [rowHeight]);

  return (
    <View role="rowgroup" testID="table-rows" style={styles.list}>
      <LegendList
        ref={listRef}
        data={contactIds}
        dataKey={dataKey}
        extraData={selectedContactId}
        keyExtractor={getContactKey}
        renderItem={renderRow}
        recycleItems
        estimatedItemSize={rowHeight}
        getFixedItemSize={() => rowHeight}
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onFirstVisibleItemChanged={({ index }) => loadRowsFrom(index)}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
      />
    </View>
  );
});

const styles = StyleSheet.create({ list: { flex: 1 } });
