import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/ui';
import { useCurrentView } from '../../hooks/useCurrentView';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useListSchema } from '../../hooks/useListSchema';
import type { ScreenProps } from '../../navigation/routes';
import { getLabelSettings } from '../../repositories/LabelSettingsRepository';
import { LabelsWorkspace } from './LabelsWorkspace';

export function LabelsScreen({ navigation, route }: ScreenProps<'Labels'>) {
  const { listId } = route.params;
  const schema = useListSchema(listId);
  const view = useCurrentView(listId);
  const settings = useDatabaseQuery(getLabelSettings, []);
  const failedQuery = [schema, view, settings].find(query => query.error);

  if (!failedQuery && schema.data && view.data && settings.data) {
    return (
      <LabelsWorkspace
        schema={schema.data}
        contactIds={view.data.contactIds}
        storedSettings={settings.data}
        onBack={navigation.goBack}
      />
    );
  }
  // Without data, `QueryContent` shows the loading, error or deleted state.
  const data = schema.data === null ? null : undefined;
  return (
    <Screen title="Labels" onBack={navigation.goBack}>
      <QueryContent query={{ ...(failedQuery ?? schema), data }}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}
