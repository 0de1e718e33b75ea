import { createContext, ReactNode, useContext, useMemo } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { TableColumn, TableGeometry } from './tableGeometry';
import { ColumnWindow, useColumnsNearViewport } from './useColumnsNearViewport';

const VISIBLE_WINDOW: ColumnWindow = { segmentWidth: 60, marginWidth: 0 };
/** Covers a sideways fling, while 200 columns cost no more than 20. */
const NEARBY_WINDOW: ColumnWindow = { segmentWidth: 800, marginWidth: 1200 };

/** The columns after the first that the rows render. */
interface ScrollingColumns {
  /** For a row that has just been recycled. */
  visibleColumns: TableColumn[];
  /** For a settled row. */
  nearbyColumns: TableColumn[];
}

const ScrollingColumnsContext = createContext<ScrollingColumns>({
  visibleColumns: [],
  nearbyColumns: [],
});

interface ScrollingColumnsProviderProps {
  geometry: TableGeometry;
  scrollOffset: SharedValue<number>;
  children: ReactNode;
}

/** Follows `scrollOffset` without rendering the header or the pinned cells again. */
export function ScrollingColumnsProvider({
  geometry,
  scrollOffset,
  children,
}: ScrollingColumnsProviderProps) {
  const visibleColumns = useColumnsNearViewport(
    geometry,
    scrollOffset,
    VISIBLE_WINDOW,
  );
  const nearbyColumns = useColumnsNearViewport(
    geometry,
    scrollOffset,
    NEARBY_WINDOW,
  );
  const columns = useMemo(
    () => ({ visibleColumns, nearbyColumns }),
    [visibleColumns, nearbyColumns],
  );
  return (
    <ScrollingColumnsContext value={columns}>
      {children}
    </ScrollingColumnsContext>
  );
}

export function useScrollingColumns(): ScrollingColumns {
  return useContext(ScrollingColumnsContext);
}
