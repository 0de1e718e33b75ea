import { useCallback, useMemo } from 'react';
import { useLocale, useServices } from '../../context/ServicesContext';
import { formatCount } from '../../domain/locale';
import { useAction } from '../../hooks/useAction';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { getMarkedContactIds } from '../../repositories/MarkRepository';
import { setContactsMarked } from '../../usecases/contacts/MarkContactsUseCase';

function getMarkState(
  contactIds: string[],
  markedIds: string[] = [],
): boolean | 'mixed' {
  const markedIdSet = new Set(markedIds);
  const isMarked = (id: string) => markedIdSet.has(id);
  if (markedIds.length === 0 || !contactIds.some(isMarked)) {
    return false;
  }
  return contactIds.every(isMarked) || 'mixed';
}

/** The state of the header's mark box, and what the mark boxes do. */
export function useTableMarks(listId: string, contactIds: string[]) {
  const services = useServices();
  const locale = useLocale();
  const runAction = useAction();
  const { data: markedIds } = useDatabaseQuery(
    useCallback(sql => getMarkedContactIds(sql, listId), [listId]),
    ['contact_mark'],
  );
  return {
    markState: useMemo(
      () => getMarkState(contactIds, markedIds),
      [contactIds, markedIds],
    ),
    onMarkContact: useCallback(
      (contactId: string, isMarked: boolean) =>
        runAction(() =>
          setContactsMarked(services, listId, [contactId], isMarked),
        ),
      [runAction, services, listId],
    ),
    onMarkAll: useCallback(
      (isMarked: boolean) =>
        runAction(
          () => setContactsMarked(services, listId, contactIds, isMarked),
          ({ length }) =>
            `${isMarked ? 'Marked' : 'Unmarked'} ${formatCount(
              length,
              locale,
              'contact',
            )}`,
        ),
      [runAction, services, listId, contactIds, locale],
    ),
  };
}
