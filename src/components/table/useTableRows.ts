import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import type { ViewState } from '../../domain/view';
import { CurrentView, useCurrentView } from '../../hooks/useCurrentView';
import type { QueryResult } from '../../hooks/useDatabaseQuery';
import { useViewState } from '../../hooks/useViewState';
import { addFractionalKeys } from './cellValues';
import { ContactRowCache } from './ContactRowCache';
import { getRowHeight } from './tableGeometry';

/** A view whose first visible rows are in `rowCache`. */
export interface TableRows extends CurrentView {
  /** The filters and sort that produced the rows. */
  viewState: ViewState;
  rowCache: ContactRowCache;
  rowHeight: number;
  /** The most rows that the window can show at once. */
  windowRowCount: number;
  fractionalKeys: string[];
}

interface LoadedView {
  view: CurrentView;
  viewState: ViewState;
}

/** Follows the list's current view. The previous rows stay until the new ones are loaded, so typing shows no blank rows. */
export function useTableRows(listId: string): QueryResult<TableRows> {
  const services = useServices();
  const [viewState] = useViewState(listId);
  const { data: view, isStale, error, retry } = useCurrentView(listId);
  const { height, fontScale } = useWindowDimensions();
  const rowHeight = getRowHeight(fontScale);
  const windowRowCount = Math.ceil(height / rowHeight) + 1;
  const [loadedView, setLoadedView] = useState<LoadedView>();
  const loadedViewStateRef = useRef<ViewState>(undefined);
  const [loadError, setLoadError] = useState<unknown>();
  const [fractionalKeys, setFractionalKeys] = useState<string[]>([]);
  const [rowCache] = useState(
    () =>
      new ContactRowCache(services, {
        onLoad: contacts =>
          setFractionalKeys(keys => addFractionalKeys(keys, contacts)),
        onError: setLoadError,
      }),
  );
  useEffect(() => rowCache.watchCommits(), [rowCache]);

  useEffect(() => {
    if (view === undefined || isStale || loadError !== undefined) {
      return;
    }
    let isActive = true;
    const { contactIds } = view;
    // A change of the data keeps the scroll position; a change of the filters or the sort starts at the top.
    const startIndex =
      loadedViewStateRef.current === viewState
        ? rowCache.findFirstVisibleIndex(contactIds)
        : 0;
    rowCache
      .preloadRange({ contactIds, startIndex, rowCount: windowRowCount })
      .then(() => {
        if (isActive) {
          loadedViewStateRef.current = viewState;
          setLoadedView({ view, viewState });
        }
      });
    return () => {
      isActive = false;
    };
  }, [rowCache, view, viewState, isStale, windowRowCount, loadError]);

  const data = useMemo(
    () =>
      loadedView && {
        ...loadedView.view,
        viewState: loadedView.viewState,
        rowCache,
        rowHeight,
        windowRowCount,
        fractionalKeys,
      },
    [loadedView, rowCache, rowHeight, windowRowCount, fractionalKeys],
  );
  const retryLoad = useCallback(() => {
    setLoadError(undefined);
    retry();
  }, [retry]);
  return {
    data,
    isStale: loadedView?.viewState !== viewState,
    error: error ?? loadError,
    retry: retryLoad,
  };
}
