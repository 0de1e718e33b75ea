import { useEffect } from 'react';
import { View } from 'react-native';
import { QueryContent } from '../../components/QueryContent';
import { SyncStatusIndicator } from '../../components/sync/SyncStatusIndicator';
import { TableSkeleton } from '../../components/table/TableSkeleton';
import { useTableRows } from '../../components/table/useTableRows';
import { BottomBar, Button, ErrorState, Screen } from '../../components/ui';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useListCounts } from '../../hooks/useListCounts';
import { useListSchema } from '../../hooks/useListSchema';
import { useSearchPreload } from '../../hooks/useSearchPreload';
import { useWidthClass } from '../../hooks/useWidthClass';
import type { ScreenProps } from '../../navigation/routes';
import { updatePreferences } from '../../store/preferencesSlice';
import { createThemedStyles } from '../../theme';
import { useBulkActions } from '../bulk/useBulkActions';
import { ContactCard } from '../card/ContactCard';
import { ActionMenu } from './ActionMenu';
import { ColumnChooser } from './ColumnChooser';
import { EmptyTable } from './EmptyTable';
import { ListTable } from './ListTable';
import { MarkedBar } from './MarkedBar';
import { Sidebar } from './Sidebar';
import { SortButton } from './SortButton';
import { TableToolbar } from './TableToolbar';
import { useColumnLayout } from './useColumnLayout';
import { useOpenContact } from './useOpenContact';

/** Arranges the sidebar, the table and the card. The table keeps its position in the tree at every width, and so its state. */
export function ListWorkspace(props: ScreenProps<'Table'>) {
  const { navigation, route } = props;
  const { listId, shouldFocusSearch = false } = route.params;
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const widthClass = useWidthClass();
  const schemaQuery = useListSchema(listId);
  const schema = schemaQuery.data ?? undefined;
  const layoutQuery = useColumnLayout(listId, schema?.fields);
  const rowsQuery = useTableRows(listId);
  const { data: counts } = useListCounts(listId);
  const { paneContactId, openContact, closeContact } = useOpenContact(props);
  const bulkActions = useBulkActions(listId);
  useSearchPreload(listId);
  const layout = layoutQuery.data;
  const rows = rowsQuery.data;
  const failedQuery = [schemaQuery, layoutQuery, rowsQuery].find(
    query => query.error,
  );

  useEffect(() => {
    dispatch(updatePreferences({ lastListId: listId }));
  }, [dispatch, listId]);

  if (schemaQuery.data === null || schemaQuery.error) {
    return (
      <Screen body="plain" onBack={() => navigation.popTo('Lists')}>
        <QueryContent query={schemaQuery}>{() => null}</QueryContent>
      </Screen>
    );
  }

  function renderTable() {
    if (failedQuery) {
      return (
        <ErrorState
          title="Couldn’t load the contacts"
          error={failedQuery.error}
          onRetry={failedQuery.retry}
        />
      );
    }
    if (!schema || !layout || !rows) {
      return <TableSkeleton />;
    }
    if (rows.contactIds.length === 0) {
      return <EmptyTable schema={schema} view={rows.viewState} />;
    }
    return (
      <ListTable
        schema={schema}
        layout={layout}
        rows={rows}
        selectedContactId={paneContactId}
        onOpenContact={openContact}
      />
    );
  }

  const newContactButton = (
    <Button
      icon="plus"
      label="New contact"
      onPress={() => navigation.navigate('ContactEditor', { listId })}
      style={widthClass === 'desktop' && styles.toolbarButton}
    />
  );
  const actions = (
    <>
      <SortButton schema={schema} />
      <ColumnChooser listId={listId} layout={layout} />
      <ActionMenu
        listId={listId}
        widthClass={layout?.widthClass}
        showingCount={rows?.contactIds.length ?? 0}
        counts={counts}
        bulkActions={bulkActions}
      />
      {widthClass === 'desktop' && newContactButton}
    </>
  );

  return (
    <Screen body="plain" background="plain" contentStyle={styles.panes}>
      {widthClass === 'desktop' && schema && (
        <Sidebar schema={schema} counts={counts} />
      )}
      <View role="main" style={styles.main}>
        <TableToolbar
          listId={listId}
          schema={schema}
          counts={counts}
          showingCount={rows?.contactIds.length}
          shouldFocusSearch={shouldFocusSearch}
          actions={actions}
        />
        {renderTable()}
        {counts && counts.markedCount > 0 && (
          <MarkedBar
            listId={listId}
            markedCount={counts.markedCount}
            hasSafeArea={widthClass === 'desktop'}
            onUnmarkAll={bulkActions.unmarkAll}
          />
        )}
        {widthClass !== 'desktop' && (
          <BottomBar>
            <View style={styles.syncStatus}>
              <SyncStatusIndicator />
            </View>
            {newContactButton}
          </BottomBar>
        )}
      </View>
      {paneContactId !== undefined && (
        <View style={styles.cardPane}>
          <ContactCard
            variant="pane"
            listId={listId}
            contactId={paneContactId}
            onChangeContact={openContact}
            onClose={closeContact}
          />
        </View>
      )}
      {bulkActions.overlays}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  panes: { flexDirection: 'row' },
  main: { flex: 1, minWidth: 0 },
  syncStatus: { flex: 1, flexDirection: 'row', marginLeft: -spacing.sm },
  cardPane: {
    width: '46%',
    maxWidth: 380,
    borderLeftWidth: sizes.hairline,
    borderLeftColor: colors.border,
  },
  toolbarButton: { marginLeft: spacing.sm },
}));
