import { getFieldTypeIcon } from '../../components/fields/getFieldIcon';
import { QueryContent } from '../../components/QueryContent';
import {
  Button,
  EmptyState,
  ReorderableList,
  Row,
  Screen,
  Section,
} from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { CustomField, FIELD_TYPE_LABELS } from '../../domain/customField';
import { joinParts } from '../../domain/text';
import { useAction } from '../../hooks/useAction';
import { useListSchema } from '../../hooks/useListSchema';
import type { ScreenProps } from '../../navigation/routes';
import { reorderFields } from '../../usecases/fields/ReorderFieldsUseCase';

const SHOWN_CHOICE_COUNT = 3;

function describeField({ type, choices }: CustomField): string {
  const hiddenCount = choices.length - SHOWN_CHOICE_COUNT;
  const choiceText =
    choices.slice(0, SHOWN_CHOICE_COUNT).join(', ') +
    (hiddenCount > 0 ? ` +${hiddenCount}` : '');
  return joinParts([FIELD_TYPE_LABELS[type], choiceText], ' · ');
}

export function CustomFieldsScreen({
  navigation,
  route,
}: ScreenProps<'CustomFields'>) {
  const { listId } = route.params;
  const services = useServices();
  const runAction = useAction();
  const schemaQuery = useListSchema(listId);
  const openEditor = (fieldId?: string) =>
    navigation.navigate('FieldEditor', { listId, fieldId });

  return (
    <Screen
      title="Custom fields"
      subtitle={schemaQuery.data?.list.name}
      dialogSize="medium"
      onBack={navigation.goBack}
      footer={
        <Button
          size="large"
          icon="plus"
          label="New custom field"
          onPress={() => openEditor()}
        />
      }
    >
      <QueryContent query={schemaQuery}>
        {({ customFields }) =>
          customFields.length === 0 ? (
            <EmptyState
              icon="form-textbox"
              title="No custom fields yet"
              message="Add what this list needs to know about everyone, such as a tier, a balance or a renewal date."
            />
          ) : (
            <Section
              isPlain
              footer="Cards and the editor show the fields in this order. Each can also be a column."
            >
              <ReorderableList
                items={customFields}
                getKey={field => field.id}
                getLabel={field => field.name}
                onReorder={fields =>
                  runAction(() =>
                    reorderFields(
                      services,
                      fields.map(field => field.id),
                    ),
                  )
                }
                renderItem={field => (
                  <Row
                    icon={getFieldTypeIcon(field.type)}
                    variant="prominent"
                    title={field.name}
                    subtitle={describeField(field)}
                    hasChevron
                    onPress={() => openEditor(field.id)}
                  />
                )}
              />
            </Section>
          )
        }
      </QueryContent>
    </Screen>
  );
}
