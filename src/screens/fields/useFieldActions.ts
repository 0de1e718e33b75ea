import { useDialogs } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import type { CustomField } from '../../domain/customField';
import { renameChoicesInConditions } from '../../domain/fieldConversion';
import type { FieldDraft } from '../../domain/fieldDraft';
import { formatCount, formatNumber, Locale } from '../../domain/locale';
import { useAction } from '../../hooks/useAction';
import type { Task } from '../../hooks/useTask';
import { useViewAction } from '../../hooks/useViewAction';
import { createField } from '../../usecases/fields/CreateFieldUseCase';
import {
  deleteField,
  getDeletionLoss,
} from '../../usecases/fields/DeleteFieldUseCase';
import {
  getUpdateLoss,
  updateField,
} from '../../usecases/fields/UpdateFieldUseCase';
import type { ValueLoss } from '../../usecases/fields/ValueLoss';

function describeLoss(
  { contactCount, deletedContactCount }: ValueLoss,
  locale: Locale,
  noun: string,
): string {
  const deletedText =
    deletedContactCount > 0
      ? ` (${formatNumber(deletedContactCount, locale)} in Recently deleted)`
      : '';
  return formatCount(contactCount, locale, noun) + deletedText;
}

/** Saves and deletes a custom field, after a warning when values would be lost. Each resolves to whether it was done. */
export function useFieldActions(listId: string, task: Task) {
  const services = useServices();
  const { database, adapters } = services;
  const { confirm } = useDialogs();
  const runAction = useAction();
  const runViewAction = useViewAction(listId);

  async function confirmUpdate(
    field: CustomField,
    draft: FieldDraft,
  ): Promise<boolean> {
    const loss = await getUpdateLoss(services, field, draft);
    const lossText = describeLoss(
      loss,
      adapters.locale,
      field.type === draft.type ? 'contact' : 'value',
    );
    return (
      loss.contactCount === 0 ||
      confirm({
        title: `Change “${field.name}”?`,
        message:
          field.type === draft.type
            ? `${lossText} will lose a choice that you removed.`
            : `${lossText} can’t be converted and will be cleared.`,
        confirmLabel: 'Change field',
        isDestructive: true,
      })
    );
  }

  async function confirmDeletion(field: CustomField): Promise<boolean> {
    const loss = await getDeletionLoss(database, field);
    return confirm({
      title: `Delete “${field.name}”?`,
      message:
        loss.contactCount === 0
          ? 'No contact has a value in this field.'
          : `${describeLoss(loss, adapters.locale, 'value')} will be lost.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
  }

  return {
    confirmUpdate,

    async create(draft: FieldDraft): Promise<boolean> {
      return (
        (await task.run(() => createField(services, listId, draft))) !== null
      );
    },

    update(field: CustomField, draft: FieldDraft): Promise<boolean> {
      return runViewAction(
        async () =>
          (await confirmUpdate(field, draft))
            ? task.run(control => updateField(services, field, draft, control))
            : null,
        `Saved “${draft.name.trim()}”`,
        ({ advancedSearch }) => ({
          advancedSearch: advancedSearch && {
            ...advancedSearch,
            conditions: renameChoicesInConditions(
              advancedSearch.conditions,
              field.id,
              draft,
            ),
          },
        }),
      );
    },

    delete(field: CustomField): Promise<boolean> {
      return runAction(
        async () =>
          (await confirmDeletion(field))
            ? task.run(control => deleteField(services, field, control))
            : null,
        `Deleted “${field.name}”`,
      );
    },
  };
}
