import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useDialogs } from '../../components/ui';
import { hasChanges } from '../../domain/contactEdit';
import type { DraftController } from './useDraft';

/**
 * Asks before Cancel, the back gesture or the back button discards changes.
 * Returns the function that asks, which closes the draft and resolves to true when the user agrees.
 */
export function useDiscardGuard(
  controller: DraftController,
): () => Promise<boolean> {
  const navigation = useNavigation();
  const { confirm } = useDialogs();

  async function confirmDiscard(): Promise<boolean> {
    const isConfirmed = await confirm({
      title: controller.edit.original
        ? 'Discard your changes?'
        : 'Discard this new contact?',
      message: 'What you entered hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) {
      controller.closeDraft();
    }
    return isConfirmed;
  }

  usePreventRemove(hasChanges(controller.edit), async ({ data }) => {
    if (controller.isClosed() || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return confirmDiscard;
}
