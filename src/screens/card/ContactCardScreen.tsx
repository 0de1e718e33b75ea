import { useLayoutEffect } from 'react';
import { Screen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { ContactCard } from './ContactCard';

export function ContactCardScreen({
  route,
  navigation,
}: ScreenProps<'ContactCard'>) {
  // A swipe across the card pages, so iOS goes back only from the edge.
  useLayoutEffect(
    () => navigation.setOptions({ fullScreenGestureEnabled: false }),
    [navigation],
  );
  return (
    <Screen body="plain">
      <ContactCard
        variant="screen"
        {...route.params}
        onChangeContact={contactId => navigation.setParams({ contactId })}
        onClose={navigation.goBack}
      />
    </Screen>
  );
}
