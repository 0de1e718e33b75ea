import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDialogs } from '../components/ui';

/**
 * While `hasChanges`, asks before Cancel, the back gesture or the back button closes the route.
 * Returns a function that closes the route without asking, for use after a save.
 */
export function useDiscardConfirmation(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const [isClosing, setIsClosing] = useState(false);

  usePreventRemove(hasChanges && !isClosing, async ({ data }) => {
    const isConfirmed = await confirm({
      title: 'Discard your changes?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });

  useEffect(() => {
    if (isClosing) {
      navigation.goBack();
    }
  }, [isClosing, navigation]);

  return () => setIsClosing(true);
}
