import {
  CommonActions,
  NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ConfirmOptions, useDialogs } from '../components/ui';

export const DISCARD_QUESTION: ConfirmOptions = {
  title: 'Discard your changes?',
  message: 'What you entered hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * While `hasChanges`, asks before Cancel, the back gesture or the back button closes the route.
 * Returns a function that closes the route without asking, for use after a save. Its `action` defaults to going back.
 */
export function useDiscardConfirmation(
  hasChanges: boolean,
  onDiscard?: () => void,
): (action?: NavigationAction) => void {
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const [closingAction, setClosingAction] = useState<NavigationAction>();

  usePreventRemove(hasChanges && !closingAction, async ({ data }) => {
    if (await confirm(DISCARD_QUESTION)) {
      onDiscard?.();
      navigation.dispatch(data.action);
    }
  });

  useEffect(() => {
    if (closingAction) {
      navigation.dispatch(closingAction);
    }
  }, [closingAction, navigation]);

  return (action = CommonActions.goBack()) =>
    setClosingAction(firstAction => firstAction ?? action);
}
