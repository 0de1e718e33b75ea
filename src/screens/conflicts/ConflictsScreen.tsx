import { CardList } from '../../components/CardList';
import { QueryContent } from '../../components/QueryContent';
import { TaskDialog } from '../../components/TaskDialog';
import {
  Banner,
  Button,
  EmptyState,
  Screen,
  useDialogs,
} from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { formatCount } from '../../domain/locale';
import { useAction } from '../../hooks/useAction';
import { useTask } from '../../hooks/useTask';
import type { ScreenProps } from '../../navigation/routes';
import { dismissConflicts } from '../../usecases/conflicts/DismissConflictsUseCase';
import { ConflictCard } from './ConflictCard';
import { useConflicts } from './useConflicts';

export function ConflictsScreen({
  navigation,
  route,
}: ScreenProps<'Conflicts'>) {
  const services = useServices();
  const runAction = useAction();
  const task = useTask();
  const { confirm } = useDialogs();
  const { query, loadNextPage } = useConflicts(route.params.contactId);
  const ids = query.data?.ids ?? [];
  const countText = formatCount(ids.length, services.adapters.locale, 'edit');

  async function dismissAll() {
    const isConfirmed = await confirm({
      title: `Dismiss ${countText}?`,
      message:
        'The current versions stay. The overwritten ones are discarded on all your devices.',
      confirmLabel: 'Dismiss all',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(
        () => task.run(control => dismissConflicts(services, ids, control)),
        `Dismissed ${countText}`,
      );
    }
  }

  return (
    <Screen
      title="Overwritten edits"
      subtitle={ids.length > 0 ? `${countText} to review` : undefined}
      dialogSize="medium"
      body="plain"
      onBack={navigation.goBack}
      actions={
        ids.length > 1 && (
          <Button variant="plain" label="Dismiss all" onPress={dismissAll} />
        )
      }
    >
      <QueryContent query={query}>
        {({ entries }) =>
          entries.length === 0 ? (
            <EmptyState
              tone="success"
              icon="check-all"
              title="Nothing to review"
              message="When two devices change the same thing, the newer edit wins and the older one waits here."
              action={{ label: 'Done', onPress: navigation.goBack }}
            />
          ) : (
            <CardList
              data={entries}
              keyExtractor={entry => entry.conflict.id}
              initialNumToRender={4}
              ListHeaderComponent={
                <Banner
                  icon="source-merge"
                  message="Two devices changed the same thing, and the newer edit won. Take back what you need, then dismiss the rest."
                />
              }
              renderItem={({ item }) => (
                <ConflictCard entry={item} task={task} />
              )}
              onEndReached={loadNextPage}
            />
          )
        }
      </QueryContent>
      <TaskDialog task={task} title="Saving changes" />
    </Screen>
  );
}
