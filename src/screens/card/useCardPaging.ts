import { useEffect, useMemo, useRef } from 'react';
import { getViewPosition } from '../../domain/viewPosition';
import { useCurrentView } from '../../hooks/useCurrentView';
import { useViewState } from '../../hooks/useViewState';

export interface CardPaging {
  /** Undefined while the view loads. */
  contactCount: number | undefined;
  /** Null when the contact is not in the view. */
  index: number | null;
  groupId: string | null;
  /** Undefined at the start of the view. */
  showPrevious: (() => void) | undefined;
  /** Undefined at the end of the view. */
  showNext: (() => void) | undefined;
}

export function useCardPaging(
  listId: string,
  contactId: string,
  onChangeContact: (contactId: string) => void,
): CardPaging {
  const [{ groupId }] = useViewState(listId);
  const contactIds = useCurrentView(listId).data?.contactIds;
  const earlierIdsRef = useRef<string[]>([]);
  const { index, previousId, nextId } = useMemo(
    () => getViewPosition(contactId, contactIds ?? [], earlierIdsRef.current),
    [contactId, contactIds],
  );

  useEffect(() => {
    if (contactIds && index !== null) {
      earlierIdsRef.current = contactIds;
    }
  }, [contactIds, index]);

  return {
    contactCount: contactIds?.length,
    index,
    groupId,
    showPrevious: previousId ? () => onChangeContact(previousId) : undefined,
    showNext: nextId ? () => onChangeContact(nextId) : undefined,
  };
}
