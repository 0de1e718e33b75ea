import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/ui';
import { useListSchema } from '../../hooks/useListSchema';
import type { ScreenProps } from '../../navigation/routes';
import { AdvancedSearchForm } from './AdvancedSearchForm';

export function AdvancedSearchScreen({
  navigation,
  route,
}: ScreenProps<'AdvancedSearch'>) {
  const { listId, savedSearchId } = route.params;
  const schemaQuery = useListSchema(listId);
  return schemaQuery.data ? (
    <AdvancedSearchForm
      schema={schemaQuery.data}
      savedSearchId={savedSearchId}
      onCancel={navigation.goBack}
    />
  ) : (
    <Screen
      title="Advanced search"
      dialogSize="medium"
      body="plain"
      onCancel={navigation.goBack}
    >
      <QueryContent query={schemaQuery}>{() => null}</QueryContent>
    </Screen>
  );
}
