import type { LegendListRef } from '@legendapp/list/react-native';
import { RefObject, useLayoutEffect, useMemo, useRef } from 'react';
import type { ViewState } from '../../domain/view';

/** Returns whether `ids[index]` is followed by the same id as in `previousIds`. An edit that moves a row breaks this. */
function hasSameSuccessor(
  previousIds: string[],
  ids: readonly string[],
  index: number,
): boolean {
  return previousIds[previousIds.indexOf(ids[index]) + 1] === ids[index + 1];
}

/**
 * Returns the list's `maintainVisibleContentPosition`. A change of the data keeps the visible rows still,
 * and a change of the filters or the sort scrolls to the top.
 */
export function useScrollAnchoring(
  listRef: RefObject<LegendListRef | null>,
  contactIds: string[],
  viewState: ViewState,
) {
  const committedRef = useRef({ contactIds, viewState });
  useLayoutEffect(() => {
    if (committedRef.current.viewState !== viewState) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
    committedRef.current = { contactIds, viewState };
  }, [listRef, contactIds, viewState]);

  return useMemo(() => {
    const previous = committedRef.current;
    return {
      data: true,
      size: false,
      autoscrollToTopThreshold: 1,
      shouldRestorePosition: (_id: string, index: number) =>
        previous.viewState === viewState &&
        hasSameSuccessor(previous.contactIds, contactIds, index),
    };
  }, [contactIds, viewState]);
}
