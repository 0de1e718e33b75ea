import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useWidthClass } from '../../hooks/useWidthClass';
import type { RouteParams, ScreenProps } from '../../navigation/routes';

/** Shows the route's `contactId` in the side pane of a wide window, and on the card's own screen on a phone. A resize moves it between the two. */
export function useOpenContact({ navigation, route }: ScreenProps<'Table'>) {
  const { listId, contactId } = route.params;
  const isPhone = useWidthClass() === 'phone';
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isPhone && isFocused && contactId !== undefined) {
      navigation.setParams({ contactId: undefined });
      navigation.navigate('ContactCard', { listId, contactId });
    }
  }, [navigation, isPhone, isFocused, listId, contactId]);

  const coveringContactId = useNavigationState(({ routes }) => {
    const [previousRoute, topRoute] = routes.slice(-2);
    return previousRoute.key === route.key && topRoute?.name === 'ContactCard'
      ? (topRoute.params as RouteParams['ContactCard']).contactId
      : undefined;
  });
  useEffect(() => {
    if (!isPhone && coveringContactId !== undefined) {
      navigation.popTo('Table', { listId, contactId: coveringContactId });
    }
  }, [navigation, isPhone, listId, coveringContactId]);

  return {
    paneContactId: isPhone ? undefined : contactId,
    openContact: useCallback(
      (id: string) =>
        isPhone
          ? navigation.navigate('ContactCard', { listId, contactId: id })
          : navigation.setParams({ contactId: id }),
      [navigation, isPhone, listId],
    ),
    closeContact: useCallback(
      () => navigation.setParams({ contactId: undefined }),
      [navigation],
    ),
  };
}
