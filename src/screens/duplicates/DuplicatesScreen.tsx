import { useCallback } from 'react';
import { CardList } from '../../components/CardList';
import { QueryContent } from '../../components/QueryContent';
import { TaskDialog } from '../../components/TaskDialog';
import { EmptyState, Screen } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import type {
  DuplicatePair,
  SharedValue,
} from '../../domain/duplicates/DuplicateFinder';
import { parseMatchKey } from '../../domain/duplicates/matchKeys';
import { listMergeFields } from '../../domain/duplicates/mergeFields';
import { formatCount } from '../../domain/locale';
import { DEFAULT_VIEW_STATE } from '../../domain/view';
import { useAction } from '../../hooks/useAction';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useListSchema } from '../../hooks/useListSchema';
import { useTask } from '../../hooks/useTask';
import { useViewState } from '../../hooks/useViewState';
import type { ScreenProps } from '../../navigation/routes';
import { findDuplicates } from '../../repositories/DuplicateRepository';
import {
  dismissPair,
  dismissSharedValue,
} from '../../usecases/duplicates/DismissDuplicateUseCases';
import { ExactMatchBanner } from './ExactMatchBanner';
import { PairCard } from './PairCard';
import { SharedValueCard } from './SharedValueCard';

type Entry = DuplicatePair | SharedValue;

export function DuplicatesScreen({
  navigation,
  route,
}: ScreenProps<'Duplicates'>) {
  const { listId } = route.params;
  const services = useServices();
  const runAction = useAction();
  const task = useTask();
  const [{ sortLevels }, changeView] = useViewState(listId);
  const query = useDatabaseQuery(
    useCallback(sql => findDuplicates(sql, listId), [listId]),
    ['contact', 'contact_method', 'dismissed_duplicate'],
  );
  const fields = listMergeFields(
    useListSchema(listId).data?.customFields ?? [],
  );
  const pairCount = query.data?.pairs.length ?? 0;

  function showInTable({ matchKey }: SharedValue) {
    const { kind, value } = parseMatchKey(matchKey);
    changeView({
      ...DEFAULT_VIEW_STATE,
      sortLevels,
      quickFieldKey: kind,
      quickText: value,
    });
    navigation.goBack();
  }

  function renderEntry({ item }: { item: Entry }) {
    return 'matchKey' in item ? (
      <SharedValueCard
        sharedValue={item}
        onShow={() => showInTable(item)}
        onDismiss={() =>
          runAction(
            () => dismissSharedValue(services, listId, item.matchKey),
            'Dismissed',
          )
        }
      />
    ) : (
      <PairCard
        pair={item}
        fields={fields}
        onMerge={() =>
          navigation.navigate('Merge', { listId, contactIds: item.contactIds })
        }
        onDismiss={() =>
          runAction(
            () => dismissPair(services, listId, item.contactIds),
            'Marked as not duplicates',
          )
        }
      />
    );
  }

  return (
    <Screen
      title="Duplicates"
      subtitle={
        pairCount > 0
          ? `${formatCount(
              pairCount,
              services.adapters.locale,
              'pair',
            )} to review`
          : undefined
      }
      dialogSize="medium"
      body="plain"
      onBack={navigation.goBack}
    >
      <QueryContent query={query}>
        {({ pairs, sharedValues }) =>
          pairs.length + sharedValues.length === 0 ? (
            <EmptyState
              tone="success"
              icon="check-all"
              title="No duplicates"
              message="Nobody left to review shares a name, phone number or e-mail address."
              action={{ label: 'Back to contacts', onPress: navigation.goBack }}
            />
          ) : (
            <CardList<Entry>
              data={[...sharedValues, ...pairs]}
              keyExtractor={entry =>
                'matchKey' in entry ? entry.matchKey : entry.contactIds.join()
              }
              initialNumToRender={5}
              ListHeaderComponent={
                <ExactMatchBanner listId={listId} pairs={pairs} task={task} />
              }
              renderItem={renderEntry}
            />
          )
        }
      </QueryContent>
      <TaskDialog task={task} title="Merging contacts" />
    </Screen>
  );
}
