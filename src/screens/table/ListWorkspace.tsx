import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { QueryContent } from '../../components/QueryContent';
import { TableSkeleton } from '../../components/table/TableSkeleton';
import { useTableRows } from '../../components/table/useTableRows';
import { ErrorState, Screen } from '../../components/ui';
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
import { NewContactButton } from './NewContactButton';
import { Sidebar, SidebarSkeleton } from './Sidebar';
import { SortButton } from './SortButton';
import { TableFooter } from './TableFooter';
import { TableToolbar } from './TableToolbar';
import { useColumnLayout } from './useColumnLayout';
import { useIsLowWindow } from './useIsLowWindow';
import { useOpenContact } from './useOpenContact';

/** In a narrower window, the sidebar and the card leave the toolbar no room for the count or the label of "New contact". */
const MIN_FULL_TOOLBAR_WINDOW_WIDTH = 1280;

/** Arranges the sidebar, the table and the card. The table keeps its position in the tree at every width, and so its state. */
export function ListWorkspace(props: ScreenProps<'Table'>) {
  const { navigation, route } = props;
  const { listId, shouldFocusSearch = false } = route.params;
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const windowWidth = useWindowDimensions().width;
  const isDesktop = useWidthClass() === 'desktop';
  const hasBottomBar = !useIsLowWindow() && !isDesktop;
  const schemaQuery = useListSchema(listId);
  const schema = schemaQuery.data ?? undefined;
  const layoutQuery = useColumnLayout(listId, schema?.fields);
  const rowsQuery = useTableRows(listId);
  const { data: counts } = useListCounts(listId);
  const { paneContactId, openContact, closeContact } = useOpenContact(props);
  const bulkActions = useBulkActions(listId);
  useSearchPreload(listId);
  const isToolbarNarrow =
    isDesktop &&
    paneContactId !== undefined &&
    windowWidth < MIN_FULL_TOOLBAR_WINDOW_WIDTH;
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
      {!hasBottomBar && (
        <NewContactButton listId={listId} isCompact={isToolbarNarrow} />
      )}
    </>
  );

  return (
    <Screen body="plain" background="plain" contentStyle={styles.panes}>
      {isDesktop &&
        (schema ? (
          <Sidebar schema={schema} counts={counts} />
        ) : (
          <SidebarSkeleton />
        ))}
      <View role="main" style={styles.main}>
        <TableToolbar
          listId={listId}
          schema={schema}
          counts={counts}
          showingCount={isToolbarNarrow ? undefined : rows?.contactIds.length}
          shouldFocusSearch={shouldFocusSearch}
          actions={actions}
        />
        {renderTable()}
        <TableFooter
          listId={listId}
          markedCount={counts?.markedCount ?? 0}
          mainAction={hasBottomBar && <NewContactButton listId={listId} />}
          onUnmarkAll={bulkActions.unmarkAll}
        />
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

const useStyles = createThemedStyles(({ colors, sizes }) => ({
  panes: { flexDirection: 'row' },
  main: { flex: 1, minWidth: 0 },
  cardPane: {
    width: '46%',
    maxWidth: 380,
    borderLeftWidth: sizes.hairline,
    borderLeftColor: colors.border,
  },
}));
