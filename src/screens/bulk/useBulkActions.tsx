import { useState } from 'react';
import { TaskDialog } from '../../components/TaskDialog';
import { Action, useDialogs, useToast } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import type { CustomField, CustomValue } from '../../domain/customField';
import { LIMITS } from '../../domain/limits';
import type { Group } from '../../domain/list';
import { formatCount } from '../../domain/locale';
import { useAction } from '../../hooks/useAction';
import { useListSchema } from '../../hooks/useListSchema';
import { useTask } from '../../hooks/useTask';
import { useViewState } from '../../hooks/useViewState';
import { deleteContacts } from '../../usecases/contacts/DeleteContactsUseCase';
import {
  setContactsMarked,
  unmarkAllContacts,
} from '../../usecases/contacts/MarkContactsUseCase';
import { setFieldValue } from '../../usecases/fields/SetFieldValueUseCase';
import { setMemberships } from '../../usecases/groups/SetMembershipsUseCase';
import { useGroupActions } from '../groups/useGroupActions';
import { GroupSheet } from './GroupSheet';
import { SetFieldSheet } from './SetFieldSheet';

type OverlayName = 'addToGroup' | 'removeFromGroup' | 'setField';

/** The actions on all contacts showing. Each names its count and offers Undo. Render `overlays` once. */
export function useBulkActions(listId: string) {
  const services = useServices();
  const schema = useListSchema(listId).data;
  const [view] = useViewState(listId);
  const { confirm } = useDialogs();
  const { showToast, showError } = useToast();
  const runAction = useAction();
  const task = useTask();
  const groupActions = useGroupActions(listId, schema?.groups ?? []);
  const [overlayName, setOverlayName] = useState<OverlayName | null>(null);
  // An overlay acts on the contacts whose count it shows, even if a sync changes the view meanwhile.
  const [targetIds, setTargetIds] = useState<string[]>([]);

  const formatContactCount = (count: number) =>
    formatCount(count, services.adapters.locale, 'contact');
  const closeOverlay = () => setOverlayName(null);

  async function withViewIds(
    callback: (contactIds: string[]) => unknown,
  ): Promise<void> {
    try {
      const { contactIds } = await services.database.read(sql =>
        services.views.getCurrentView(sql, listId, view),
      );
      await (contactIds.length > 0
        ? callback(contactIds)
        : showToast('No contacts are showing'));
    } catch (error) {
      showError(error);
    }
  }

  function openOverlay(name: OverlayName): Promise<void> {
    return withViewIds(contactIds => {
      setTargetIds(contactIds);
      setOverlayName(name);
    });
  }

  function changeMemberships(group: Group, isMember: boolean) {
    runAction(
      () =>
        task.run(control =>
          setMemberships(services, group.id, targetIds, isMember, control),
        ),
      ({ length }) => {
        if (length === 0) {
          return `${
            isMember ? 'Everyone showing is already' : 'Nobody showing is'
          } in “${group.name}”`;
        }
        return isMember
          ? `Added ${formatContactCount(length)} to “${group.name}”`
          : `Removed ${formatContactCount(length)} from “${group.name}”`;
      },
    );
  }

  function createGroupItems(isMember: boolean): Action[] {
    return (schema?.groups ?? []).map(group => ({
      label: group.name,
      icon: 'account-multiple-outline',
      onPress: () => changeMemberships(group, isMember),
    }));
  }

  async function addToNewGroup() {
    const group = await groupActions.create();
    if (group) {
      changeMemberships(group, true);
    }
  }

  async function submitFieldValue(
    field: CustomField,
    value: CustomValue | null,
  ) {
    const isSaved = await runAction(
      () =>
        task.run(control =>
          setFieldValue(services, targetIds, field.id, value, control),
        ),
      changes =>
        `${value === null ? 'Cleared' : 'Set'} “${
          field.name
        }” for ${formatContactCount(changes.length)}`,
    );
    if (isSaved) {
      closeOverlay();
    }
  }

  async function confirmAndDelete(contactIds: string[]) {
    const countText = formatContactCount(contactIds.length);
    const isConfirmed = await confirm({
      title: `Delete ${countText}?`,
      message: `Everyone showing moves to Recently deleted for ${LIMITS.retentionDays} days.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(
        () =>
          task.run(control => deleteContacts(services, contactIds, control)),
        `Deleted ${countText}`,
      );
    }
  }

  const targetText = formatContactCount(targetIds.length);
  return {
    addToGroup: () => openOverlay('addToGroup'),
    removeFromGroup: () =>
      schema?.groups.length
        ? openOverlay('removeFromGroup')
        : showToast('This list has no groups yet'),
    setField: () => openOverlay('setField'),
    markAll: () =>
      withViewIds(contactIds =>
        runAction(
          () =>
            task.run(control =>
              setContactsMarked(services, listId, contactIds, true, control),
            ),
          `Marked ${formatContactCount(contactIds.length)}`,
        ),
      ),
    unmarkAll: () =>
      runAction(
        () => task.run(control => unmarkAllContacts(services, listId, control)),
        changes =>
          changes.length > 0 ? 'Cleared all marks' : 'No contacts are marked',
      ),
    deleteAll: () => withViewIds(confirmAndDelete),
    overlays: (
      <>
        <GroupSheet
          title={`Add ${targetText} to`}
          visible={overlayName === 'addToGroup'}
          items={[
            ...createGroupItems(true),
            { label: 'New group…', icon: 'plus', onPress: addToNewGroup },
          ]}
          onClose={closeOverlay}
        />
        <GroupSheet
          title={`Remove ${targetText} from`}
          visible={overlayName === 'removeFromGroup'}
          items={createGroupItems(false)}
          onClose={closeOverlay}
        />
        {schema && (
          <SetFieldSheet
            visible={overlayName === 'setField'}
            schema={schema}
            countText={targetText}
            onClose={closeOverlay}
            onSubmit={submitFieldValue}
          />
        )}
        <TaskDialog task={task} title="Updating contacts" />
      </>
    ),
  };
}
