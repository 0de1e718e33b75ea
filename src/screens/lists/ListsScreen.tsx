import { DraftBanners } from '../../components/contacts/DraftBanners';
import { QueryContent } from '../../components/QueryContent';
import { SyncStatusBanner } from '../../components/sync/SyncStatusBanner';
import { TaskDialog } from '../../components/TaskDialog';
import { Button, EmptyState, IconButton, Screen } from '../../components/ui';
import { useLists } from '../../hooks/useLists';
import { useTask } from '../../hooks/useTask';
import { useWidthClass } from '../../hooks/useWidthClass';
import type { ScreenProps } from '../../navigation/routes';
import { ActiveListSection, DeletedListSection } from './ListSections';
import { useListActions } from './useListActions';

const COLUMN_WIDTH = 680;

export function ListsScreen({ navigation }: ScreenProps<'Lists'>) {
  const query = useLists();
  const duplication = useTask();
  const activeLists = query.data?.filter(list => list.deletedAt === null) ?? [];
  const actions = useListActions(activeLists, duplication);
  const isPhone = useWidthClass() === 'phone';
  const newListButton = (
    <Button
      size="large"
      icon="plus"
      label="New list"
      onPress={actions.create}
    />
  );
  const openImport = () => navigation.navigate('Import', {});
  const importAction = { label: 'Import contacts', onPress: openImport };

  return (
    <Screen
      title="Lists"
      hasLargeTitle
      actions={
        <>
          <IconButton
            icon="tray-arrow-down"
            label="Import into a new list"
            onPress={openImport}
          />
          <IconButton
            icon="cog-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
      footer={isPhone && newListButton}
      maxWidth={COLUMN_WIDTH}
    >
      <DraftBanners lists={activeLists} />
      <QueryContent query={query}>
        {lists => (
          <>
            {activeLists.length > 0 ? (
              <>
                <ActiveListSection lists={activeLists} actions={actions} />
                {!isPhone && newListButton}
              </>
            ) : (
              <EmptyState
                icon="book-account-outline"
                title="Create your first list"
                message="A list holds contacts with their own fields and groups, such as work, family or a club."
                action={
                  isPhone
                    ? importAction
                    : {
                        label: 'New list',
                        icon: 'plus',
                        onPress: actions.create,
                      }
                }
                actionVariant={isPhone ? 'tinted' : 'primary'}
                secondaryAction={isPhone ? undefined : importAction}
              />
            )}
            <SyncStatusBanner />
            <DeletedListSection lists={lists} actions={actions} />
          </>
        )}
      </QueryContent>
      <TaskDialog task={duplication} title="Duplicating the list" />
    </Screen>
  );
}
