import { useNavigation } from '@react-navigation/native';
import {
  EmptyState,
  MenuItem,
  OverlayController,
  Row,
  Section,
  Sheet,
} from '../../components/ui';
import { findAppliedSearch, hasSameConditions } from '../../domain/conditions';
import type { ListSchema } from '../../domain/list';
import type { SavedSearch } from '../../domain/view';
import { useViewState } from '../../hooks/useViewState';
import { SavedSearchRow } from './SavedSearchRow';
import { useApplySavedSearch } from './useApplySavedSearch';
import { useSavedSearchActions } from './useSavedSearchActions';

type OverlayProps = OverlayController['overlayProps'];

interface SavedSearchMenuProps extends OverlayProps {
  schema: ListSchema;
}

/** Lists the saved searches, to apply, edit, update, rename or delete one. */
export function SavedSearchMenu({
  schema,
  ...overlayProps
}: SavedSearchMenuProps) {
  const listId = schema.list.id;
  const { onClose } = overlayProps;
  const navigation = useNavigation();
  const [view] = useViewState(listId);
  const applySearch = useApplySavedSearch(listId);
  const { saveSearch, updateSearch, renameSearch, deleteSearch } =
    useSavedSearchActions(listId);
  const { advancedSearch } = view;
  const appliedSearch = findAppliedSearch(schema, view);

  function selectSearch(search: SavedSearch | null) {
    applySearch(search);
    onClose();
  }

  function openEditor(savedSearchId: string | null) {
    onClose();
    navigation.navigate('AdvancedSearch', { listId, savedSearchId });
  }

  function listActions(search: SavedSearch): MenuItem[] {
    const updateActions: MenuItem[] =
      advancedSearch && !hasSameConditions(search, advancedSearch)
        ? [
            {
              label: 'Update with current search',
              icon: 'content-save-outline',
              onPress: () => {
                onClose();
                updateSearch(search, advancedSearch);
              },
            },
          ]
        : [];
    return [
      {
        label: 'Edit conditions',
        icon: 'tune-variant',
        onPress: () => openEditor(search.id),
      },
      ...updateActions,
      {
        label: 'Rename',
        icon: 'pencil-outline',
        onPress: () => renameSearch(search),
      },
      {
        label: 'Delete',
        icon: 'delete-outline',
        isDestructive: true,
        // The sheet closes, because it would keep screen readers from the toast's Undo.
        onPress: () => {
          onClose();
          deleteSearch(search);
        },
      },
    ];
  }

  return (
    <Sheet title="Saved searches" {...overlayProps}>
      {schema.savedSearches.length === 0 ? (
        <EmptyState
          icon="bookmark-outline"
          title="No saved searches"
          message="Save an advanced search to run it again with one tap."
        />
      ) : (
        <Section>
          {schema.savedSearches.map(search => (
            <SavedSearchRow
              key={search.id}
              schema={schema}
              search={search}
              isApplied={search === appliedSearch}
              actions={listActions(search)}
              onPress={() => selectSearch(search)}
            />
          ))}
        </Section>
      )}
      <Section>
        {appliedSearch && (
          <Row
            variant="action"
            icon="filter-off-outline"
            title="Turn off search"
            onPress={() => selectSearch(null)}
          />
        )}
        {advancedSearch && !appliedSearch && (
          <Row
            variant="action"
            icon="bookmark-plus-outline"
            title="Save current search"
            onPress={() => {
              onClose();
              saveSearch(advancedSearch);
            }}
          />
        )}
        <Row
          variant="action"
          icon="plus"
          title="New search"
          onPress={() => openEditor(null)}
        />
      </Section>
    </Sheet>
  );
}
