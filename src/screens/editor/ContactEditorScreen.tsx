import { useEffect, useState } from 'react';
import { QueryContent } from '../../components/QueryContent';
import {
  EmptyState,
  ErrorState,
  Screen,
  SkeletonRows,
} from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { useListSchema } from '../../hooks/useListSchema';
import { useViewState } from '../../hooks/useViewState';
import type { ScreenProps } from '../../navigation/routes';
import { OpenedEdit, openEdit } from '../../usecases/contacts/DraftUseCases';
import { ContactForm } from './ContactForm';

export function ContactEditorScreen(props: ScreenProps<'ContactEditor'>) {
  const { listId, contactId } = props.route.params;
  const [sessionCount, setSessionCount] = useState(0);
  return (
    <EditorSession
      key={`${listId}:${contactId}:${sessionCount}`}
      onRestart={() => setSessionCount(count => count + 1)}
      {...props}
    />
  );
}

interface EditorSessionProps extends ScreenProps<'ContactEditor'> {
  onRestart: () => void;
}

/** Reads the contact once, so that no later change of its records touches the form. */
function EditorSession({ route, navigation, onRestart }: EditorSessionProps) {
  const services = useServices();
  const { listId, contactId } = route.params;
  const [{ groupId }] = useViewState(listId);
  const [target] = useState({ listId, contactId, groupId });
  const [result, setResult] = useState<{
    openedEdit?: OpenedEdit | null;
    error?: unknown;
  }>({});
  const schemaQuery = useListSchema(listId);
  // The form outlives a deletion of its list on another device.
  const [schema, setSchema] = useState(schemaQuery.data);
  if (schemaQuery.data && schemaQuery.data !== schema) {
    setSchema(schemaQuery.data);
  }

  useEffect(() => {
    openEdit(services, target).then(
      openedEdit => setResult({ openedEdit }),
      error => setResult({ error }),
    );
  }, [services, target]);

  const title = contactId === undefined ? 'New contact' : 'Edit contact';
  if (schema && result.openedEdit) {
    return (
      <ContactForm
        title={title}
        schema={schema}
        openedEdit={result.openedEdit}
        onRestart={onRestart}
      />
    );
  }
  return (
    <Screen title={title} dialogSize="medium" onCancel={navigation.goBack}>
      <QueryContent query={schemaQuery}>
        {() => {
          if (result.error) {
            return <ErrorState error={result.error} onRetry={onRestart} />;
          }
          return result.openedEdit === null ? (
            <EmptyState
              icon="account-off-outline"
              title="This contact no longer exists"
              message="It was deleted permanently."
              action={{ label: 'Go back', onPress: navigation.goBack }}
            />
          ) : (
            <SkeletonRows />
          );
        }}
      </QueryContent>
    </Screen>
  );
}
