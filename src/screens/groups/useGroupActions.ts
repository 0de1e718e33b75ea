import { useDialogs } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import type { Group } from '../../domain/list';
import { validateName } from '../../domain/names';
import { useViewAction } from '../../hooks/useViewAction';
import {
  createGroup,
  deleteGroup,
  renameGroup,
} from '../../usecases/groups/EditGroupUseCases';

/** Creates, renames and deletes the list's `groups`, each with its dialog. */
export function useGroupActions(listId: string, groups: Group[]) {
  const services = useServices();
  const { confirm, promptText } = useDialogs();
  const runViewAction = useViewAction(listId);

  function createNamePrompt(groupId?: string) {
    const otherNames = groups
      .filter(group => group.id !== groupId)
      .map(group => group.name);
    return {
      label: 'Group name',
      validate: (name: string) => validateName(name, otherNames),
    };
  }

  return {
    /** Resolves to the new group, or to null when the user cancels. */
    async create(): Promise<Group | null> {
      let id = '';
      const name = await promptText({
        ...createNamePrompt(),
        title: 'New group',
        confirmLabel: 'Create',
        onSubmit: async text => {
          id = await createGroup(services, listId, text);
        },
      });
      return name === null ? null : { id, listId, name: name.trim() };
    },

    rename(group: Group) {
      promptText({
        ...createNamePrompt(group.id),
        title: 'Rename group',
        initialValue: group.name,
        confirmLabel: 'Rename',
        onSubmit: name => renameGroup(services, listId, group.id, name),
      });
    },

    async delete(group: Group, memberText: string) {
      const isConfirmed = await confirm({
        title: `Delete “${group.name}”?`,
        message: `The group has ${memberText}. Deleting it never deletes a contact.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed) {
        await runViewAction(
          () => deleteGroup(services, group.id),
          `Deleted “${group.name}”`,
          ({ groupId }) => (groupId === group.id ? { groupId: null } : {}),
        );
      }
    },
  };
}
