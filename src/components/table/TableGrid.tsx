import { useCallback, useMemo, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useSharedValue } from 'react-native-reanimated';
import { useLocale } from '../../context/ServicesContext';
import { clampColumnWidth, Column } from '../../domain/columns';
import { findField } from '../../domain/field';
import type { ListSchema } from '../../domain/list';
import { splitSearchWords } from '../../domain/quickSearch';
import { createThemedStyles } from '../../theme';
import type { ColumnActions } from './ColumnActions';
import { ColumnMeasurer } from './ColumnMeasurer';
import { IdleQueue } from './IdleQueue';
import { LetterRail } from './LetterRail';
import { PinnedShadow } from './PinnedShadow';
import { ResizeGuide } from './ResizeGuide';
import { RowContext, RowEnvironment } from './RowContext';
import { ScrollingColumnsProvider } from './ScrollingColumnsProvider';
import { TableBody, TableBodyHandle } from './TableBody';
import { ColumnSpan, computeGeometry, getHeaderHeight } from './tableGeometry';
import { TableHeader } from './TableHeader';
import { useHorizontalScroll } from './useHorizontalScroll';
import type { TableRows } from './useTableRows';

export interface TableGridProps {
  width: number;
  height: number;
  schema: ListSchema;
  /** Hidden ones included. */
  columns: Column[];
  rows: TableRows;
  selectedContactId: string | undefined;
  /** Whether the showing contacts are marked. */
  markState: boolean | 'mixed';
  columnActions: ColumnActions;
  onOpenContact(contactId: string): void;
  onMarkContact(contactId: string, isMarked: boolean): void;
  onMarkAll(isMarked: boolean): void;
}

/** The header and the rows share one horizontal ScrollView, so they cannot drift apart. */
export function TableGrid({
  width,
  height,
  schema: { fields, groups },
  columns,
  rows,
  selectedContactId,
  markState,
  columnActions,
  onOpenContact,
  onMarkContact,
  onMarkAll,
}: TableGridProps) {
  const styles = useStyles();
  const locale = useLocale();
  const { fontScale } = useWindowDimensions();
  const { rowCache, rowHeight, sortLevels, fractionalKeys } = rows;
  const { quickText, quickFieldKey } = rows.viewState;
  const headerHeight = getHeaderHeight(fontScale);
  const geometry = useMemo(
    () => computeGeometry(columns, width),
    [columns, width],
  );
  const scroll = useHorizontalScroll(geometry);
  const { pinnedStyle } = scroll;
  const [idleQueue] = useState(() => new IdleQueue());
  const resizeGuide = useSharedValue<ColumnSpan | null>(null);
  const [fittingKey, setFittingKey] = useState<string | null>(null);
  const fittingField = fittingKey && findField(fields, fittingKey);
  const bodyRef = useRef<TableBodyHandle>(null);
  const jumpToRow = useCallback(
    (rowIndex: number) => bodyRef.current?.jumpToRow(rowIndex),
    [],
  );

  const rowEnvironment = useMemo(
    (): RowEnvironment => ({
      rowCache,
      rowHeight,
      firstColumn: geometry.columns[0],
      idleQueue,
      shownFields: geometry.shownFields,
      allFields: fields,
      format: { locale, groups, fontScale, fractionalKeys },
      search: {
        words: splitSearchWords(quickText),
        fieldKey: findField(fields, quickFieldKey ?? '')?.key ?? null,
      },
      pinnedStyle,
      onOpenContact,
      onMarkContact,
    }),
    [
      rowCache,
      rowHeight,
      geometry,
      idleQueue,
      fields,
      locale,
      groups,
      fontScale,
      fractionalKeys,
      quickText,
      quickFieldKey,
      pinnedStyle,
      onOpenContact,
      onMarkContact,
    ],
  );

  return (
    <RowContext value={rowEnvironment}>
      <View style={styles.viewport}>
        <Animated.ScrollView
          ref={scroll.scrollRef}
          testID="table-columns"
          horizontal
          bounces={false}
          overScrollMode="never"
          directionalLockEnabled
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={1}
          onScroll={scroll.onScroll}
        >
          <View
            role="table"
            aria-label="Contacts"
            style={{ width: geometry.contentWidth }}
          >
            <TableHeader
              geometry={geometry}
              height={headerHeight}
              tableHeight={height}
              sortLevels={sortLevels}
              markState={markState}
              scroll={scroll}
              resizeGuide={resizeGuide}
              actions={columnActions}
              onFit={setFittingKey}
              onMarkAll={onMarkAll}
            />
            <ScrollingColumnsProvider
              geometry={geometry}
              scrollOffset={scroll.offset}
            >
              <TableBody
                ref={bodyRef}
                rows={rows}
                selectedContactId={selectedContactId}
                onOpenContact={onOpenContact}
              />
            </ScrollingColumnsProvider>
          </View>
        </Animated.ScrollView>
        {geometry.pinnedWidth > 0 && (
          <PinnedShadow
            left={geometry.pinnedWidth}
            scrollOffset={scroll.offset}
          />
        )}
        <ResizeGuide
          guide={resizeGuide}
          viewportWidth={geometry.viewportWidth}
          headerHeight={headerHeight}
        />
        {fittingField ? (
          <ColumnMeasurer
            key={fittingField.key}
            field={fittingField}
            sortLevels={sortLevels}
            onMeasure={contentWidth => {
              setFittingKey(null);
              columnActions.resizeColumn(
                fittingField.key,
                clampColumnWidth(contentWidth),
              );
            }}
          />
        ) : null}
      </View>
      <View style={[styles.rail, { top: headerHeight }]}>
        <LetterRail
          height={height - headerHeight}
          direction={sortLevels[0].direction}
          railIndex={rows.railIndex}
          onJump={jumpToRow}
        />
      </View>
    </RowContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewport: { flex: 1, overflow: 'hidden' },
  rail: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    backgroundColor: colors.background,
  },
}));
