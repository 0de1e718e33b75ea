import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../components/ui';
import type { ListSchema } from '../../domain/list';
import { hasFilters, ViewState } from '../../domain/view';
import { useAppDispatch } from '../../hooks/useAppStore';
import { clearFilters } from '../../store/viewSlice';
import { describeNoMatch } from './describeNoMatch';

interface EmptyTableProps {
  schema: ListSchema;
  view: ViewState;
}

/** What the table shows in place of rows: the first step for a new list, or the way out of filters. */
export function EmptyTable({ schema, view }: EmptyTableProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const listId = schema.list.id;
  return hasFilters(view) ? (
    <EmptyState
      icon="account-search-outline"
      title="No contacts match"
      message={describeNoMatch(schema, view)}
      action={{
        label: 'Clear filters',
        onPress: () => dispatch(clearFilters(listId)),
      }}
    />
  ) : (
    <EmptyState
      icon="account-plus-outline"
      title="No contacts yet"
      message="Add your first contact, or bring people in from your device or a file."
      action={{
        label: 'Add a contact',
        onPress: () => navigation.navigate('ContactEditor', { listId }),
      }}
      secondaryAction={{
        label: 'Import contacts',
        onPress: () => navigation.navigate('Import', { listId }),
      }}
    />
  );
}
