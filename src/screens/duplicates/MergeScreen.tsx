import { useState } from 'react';
import { QueryContent } from '../../components/QueryContent';
import { Button, EmptyState, Screen } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { DEFAULT_MERGE_CHOICES } from '../../domain/duplicates/mergeWrites';
import { useAction } from '../../hooks/useAction';
import { useListSchema } from '../../hooks/useListSchema';
import type { ScreenProps } from '../../navigation/routes';
import { mergeContacts } from '../../usecases/duplicates/MergeContactsUseCase';
import { MergeForm } from './MergeForm';
import { useContactPair } from './useContactPair';

export function MergeScreen({ navigation, route }: ScreenProps<'Merge'>) {
  const { listId, contactIds } = route.params;
  const services = useServices();
  const runAction = useAction();
  const schemaQuery = useListSchema(listId);
  const contactsQuery = useContactPair(contactIds);
  const [choices, setChoices] = useState(DEFAULT_MERGE_CHOICES);
  const [isMerging, setIsMerging] = useState(false);
  // The merge itself deletes one contact, which must not flash the notice before the screen closes.
  const [first, second] =
    contactsQuery.data?.filter(
      contact => isMerging || contact.deletedAt === null,
    ) ?? [];

  async function merge() {
    setIsMerging(true);
    if (
      await runAction(
        () => mergeContacts(services, contactIds, choices),
        'Merged 2 contacts',
        { isAtomic: true },
      )
    ) {
      navigation.goBack();
    } else {
      setIsMerging(false);
    }
  }

  return (
    <Screen
      title="Merge"
      subtitle="What you leave out stays in Recently deleted"
      dialogSize="medium"
      onBack={navigation.goBack}
      footer={
        second && (
          <Button
            size="large"
            icon="call-merge"
            label="Merge contacts"
            isLoading={isMerging}
            onPress={merge}
          />
        )
      }
    >
      <QueryContent query={schemaQuery}>
        {schema => (
          <QueryContent query={contactsQuery}>
            {() =>
              second ? (
                <MergeForm
                  schema={schema}
                  contacts={[first, second]}
                  choices={choices}
                  onChange={setChoices}
                />
              ) : (
                <EmptyState
                  icon="account-off-outline"
                  title="Nothing to merge"
                  message="One of these contacts has been deleted."
                  action={{
                    label: 'Back to duplicates',
                    onPress: navigation.goBack,
                  }}
                />
              )
            }
          </QueryContent>
        )}
      </QueryContent>
    </Screen>
  );
}
