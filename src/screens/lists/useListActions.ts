import { useNavigation } from '@react-navigation/native';
import { useDialogs, useToast } from '../../components/ui';
import { useLocale, useServices } from '../../context/ServicesContext';
import { LIMITS } from '../../domain/limits';
import { formatCount } from '../../domain/locale';
import { createUniqueName, validateName } from '../../domain/names';
import { useAction } from '../../hooks/useAction';
import type { Task } from '../../hooks/useTask';
import type { ListSummary } from '../../repositories/ListRepository';
import { createList } from '../../usecases/lists/CreateListUseCase';
import { duplicateList } from '../../usecases/lists/DuplicateListUseCase';
import {
  deleteList,
  renameList,
  restoreList,
} from '../../usecases/lists/EditListUseCases';
import { deleteListPermanently } from '../../usecases/purge/DeletePermanentlyUseCase';

const NAME_PROMPT = { label: 'List name', validate: validateName };

/** The list picker's actions, each with its dialog. */
export function useListActions(lists: ListSummary[], duplication: Task) {
  const services = useServices();
  const locale = useLocale();
  const navigation = useNavigation();
  const { confirm, promptText } = useDialogs();
  const { showToast, showError } = useToast();
  const runAction = useAction();

  return {
    open(list: ListSummary) {
      navigation.navigate('Table', { listId: list.id });
    },

    async create() {
      let listId = '';
      const name = await promptText({
        ...NAME_PROMPT,
        title: 'New list',
        confirmLabel: 'Create',
        inputProps: { placeholder: 'Work, Family, Rowing club…' },
        onSubmit: async text => {
          listId = await createList(services, text);
        },
      });
      if (name !== null) {
        navigation.navigate('Table', { listId });
      }
    },

    rename(list: ListSummary) {
      promptText({
        ...NAME_PROMPT,
        title: 'Rename list',
        initialValue: list.name,
        confirmLabel: 'Rename',
        onSubmit: name => renameList(services, list.id, name),
      });
    },

    async duplicate(list: ListSummary) {
      const name = await promptText({
        ...NAME_PROMPT,
        title: 'Duplicate list',
        message:
          'The copy gets every contact, group, custom field and saved search.',
        initialValue: createUniqueName(
          `${list.name} copy`,
          lists.map(other => other.name),
        ),
        confirmLabel: 'Duplicate',
      });
      if (
        name !== null &&
        (await duplication.run(control =>
          duplicateList(services, list.id, name, control),
        ))
      ) {
        showToast(`Created “${name.trim()}”`);
      }
    },

    async delete(list: ListSummary) {
      const isConfirmed = await confirm({
        title: `Delete “${list.name}”?`,
        message: `It has ${formatCount(
          list.contactCount,
          locale,
          'contact',
        )}. You can restore it for ${LIMITS.retentionDays} days.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed) {
        runAction(
          () => deleteList(services, list.id),
          `Deleted “${list.name}”`,
        );
      }
    },

    async deletePermanently(list: ListSummary) {
      const isConfirmed = await confirm({
        title: `Delete “${list.name}” permanently?`,
        message: `The list and its ${formatCount(
          list.contactCount,
          locale,
          'contact',
        )} will be erased. This can’t be undone.`,
        confirmLabel: 'Delete permanently',
        isDestructive: true,
      });
      if (isConfirmed) {
        await deleteListPermanently(services, list.id).catch(error =>
          showError(error),
        );
      }
    },

    restore(list: ListSummary) {
      runAction(
        () => restoreList(services, list.id),
        `Restored “${list.name}”`,
      );
    },
  };
}

export type ListActions = ReturnType<typeof useListActions>;
