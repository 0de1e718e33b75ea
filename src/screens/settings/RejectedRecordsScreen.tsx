import sortBy from 'lodash/sortBy';
import { useEffect } from 'react';
import { CardList } from '../../components/CardList';
import { QueryContent } from '../../components/QueryContent';
import { Banner, Button, EmptyState, Screen } from '../../components/ui';
import { useLocale } from '../../context/ServicesContext';
import { useSync } from '../../context/SyncContext';
import type { SqlExecutor } from '../../database/Database';
import { formatCount } from '../../domain/locale';
import { formatRecordKey } from '../../domain/recordOwners';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import type { ScreenProps } from '../../navigation/routes';
import { addOwners } from '../../repositories/RecordOwnerRepository';
import { getRejectedRecords } from '../../repositories/sync/PendingRepository';
import { RejectedRecordCard } from './RejectedRecordCard';

async function getRejectedEntries(sql: SqlExecutor) {
  const records = await getRejectedRecords(sql);
  return addOwners(sql, sortBy(records, ['listId', 'contactId', 'type', 'id']));
}

export function RejectedRecordsScreen({
  navigation,
}: ScreenProps<'RejectedRecords'>) {
  const locale = useLocale();
  const { status, syncNow } = useSync();
  const query = useDatabaseQuery(getRejectedEntries, [
    'contact',
    'contact_list',
  ]);
  const { retry: reloadRecords } = query;
  const recordCount = query.data?.length ?? 0;
  // A rejection changes only the envelope, which no commit announces.
  useEffect(reloadRecords, [
    reloadRecords,
    status.rejectedCount,
    status.isSyncing,
  ]);

  return (
    <Screen
      title="Refused changes"
      subtitle={
        recordCount > 0
          ? `${formatCount(recordCount, locale, 'change')} not synced`
          : undefined
      }
      dialogSize="medium"
      body="plain"
      onBack={navigation.goBack}
      footer={
        recordCount > 0 && (
          <Button
            size="large"
            icon="sync"
            label="Try again"
            isLoading={status.isSyncing}
            onPress={() => syncNow()}
          />
        )
      }
    >
      <QueryContent query={query}>
        {records =>
          records.length === 0 ? (
            <EmptyState
              tone="success"
              icon="cloud-check-outline"
              title="Nothing refused"
              message="If the server won’t take a change, it’s listed here with the reason."
              action={{ label: 'Done', onPress: navigation.goBack }}
            />
          ) : (
            <CardList
              data={records}
              keyExtractor={formatRecordKey}
              ListHeaderComponent={
                <Banner message="These changes are safe on this device, but your other devices don’t have them. Everything else still syncs." />
              }
              renderItem={({ item }) => (
                <RejectedRecordCard record={item} owner={item.owner} />
              )}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
