import { useCallback } from 'react';
import { CardList } from '../../components/CardList';
import { QueryContent } from '../../components/QueryContent';
import { TaskDialog } from '../../components/TaskDialog';
import {
  Banner,
  EmptyState,
  MenuButton,
  Screen,
  useDialogs,
  useToast,
} from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { LIMITS } from '../../domain/limits';
import { formatCount } from '../../domain/locale';
import { useAction } from '../../hooks/useAction';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useTask } from '../../hooks/useTask';
import type { ScreenProps } from '../../navigation/routes';
import { getDeletedContactIds } from '../../repositories/DeletedContactRepository';
import { restoreContacts } from '../../usecases/contacts/RestoreContactsUseCase';
import { deleteContactsPermanently } from '../../usecases/purge/DeletePermanentlyUseCase';
import { DeletedContactRow } from './DeletedContactRow';

const RETENTION_TEXT = `Deleted contacts stay here for ${LIMITS.retentionDays} days, with their groups.`;

export function RecentlyDeletedScreen({
  navigation,
  route,
}: ScreenProps<'RecentlyDeleted'>) {
  const { listId } = route.params;
  const services = useServices();
  const { confirm } = useDialogs();
  const { showToast } = useToast();
  const runAction = useAction();
  const task = useTask();
  const query = useDatabaseQuery(
    useCallback(sql => getDeletedContactIds(sql, listId), [listId]),
    ['contact'],
  );
  const allIds = query.data ?? [];
  const countText = formatCount(
    allIds.length,
    services.adapters.locale,
    'contact',
  );

  function restore(contactIds: string[], name: string) {
    runAction(
      () =>
        task.run(control =>
          restoreContacts(services, listId, contactIds, control),
        ),
      `Restored ${name}`,
    );
  }

  async function deletePermanently(contactIds: string[], name: string) {
    const isConfirmed = await confirm({
      title: `Delete ${name} permanently?`,
      message: 'This can’t be undone.',
      confirmLabel: 'Delete permanently',
      isDestructive: true,
    });
    if (
      isConfirmed &&
      (await task.run(control =>
        deleteContactsPermanently(services, contactIds, control),
      )) !== null
    ) {
      showToast(`Deleted ${name} permanently`);
    }
  }

  return (
    <Screen
      title="Recently deleted"
      subtitle={allIds.length > 0 ? countText : undefined}
      dialogSize="medium"
      body="plain"
      onBack={navigation.goBack}
      actions={
        allIds.length > 0 && (
          <MenuButton
            label="Actions for all deleted contacts"
            title={countText}
            items={[
              {
                label: 'Restore all',
                icon: 'restore',
                onPress: () => restore(allIds, countText),
              },
              {
                label: 'Delete all permanently',
                icon: 'delete-forever-outline',
                isDestructive: true,
                onPress: () => deletePermanently(allIds, countText),
              },
            ]}
          />
        )
      }
    >
      <QueryContent query={query}>
        {contactIds =>
          contactIds.length === 0 ? (
            <EmptyState
              icon="trash-can-outline"
              title="Nothing deleted lately"
              message={RETENTION_TEXT}
              action={{ label: 'Back to contacts', onPress: navigation.goBack }}
            />
          ) : (
            <CardList
              data={contactIds}
              keyExtractor={contactId => contactId}
              ListHeaderComponent={
                <Banner icon="clock-outline" message={RETENTION_TEXT} />
              }
              renderItem={({ item }) => (
                <DeletedContactRow
                  contactId={item}
                  onRestore={restore}
                  onDeletePermanently={deletePermanently}
                />
              )}
            />
          )
        }
      </QueryContent>
      <TaskDialog task={task} title="Updating contacts" />
    </Screen>
  );
}
