import { View } from 'react-native';
import { FieldMenu } from '../../components/fields/FieldMenu';
import { getFieldIcon } from '../../components/fields/getFieldIcon';
import {
  Banner,
  IconButton,
  Menu,
  Section,
  useOverlay,
} from '../../components/ui';
import { getValueKind, listOperators } from '../../domain/conditions';
import { findField } from '../../domain/field';
import type { ListSchema } from '../../domain/list';
import { createThemedStyles } from '../../theme';
import {
  changeDraft,
  ConditionDraft,
  describeDraftFault,
  isDraftIncomplete,
} from './conditionDraft';
import { ConditionValueInput } from './ConditionValueInput';
import { describeOperator } from './describeConditions';
import { DropdownButton } from './DropdownButton';

interface ConditionCardProps {
  schema: ListSchema;
  draft: ConditionDraft;
  /** Starts at 1. */
  position: number;
  /** Shows a missing value as an error. */
  isValidated: boolean;
  onChange(draft: ConditionDraft): void;
  onRemove(): void;
}

export function ConditionCard({
  schema,
  draft,
  position,
  isValidated,
  onChange,
  onRemove,
}: ConditionCardProps) {
  const styles = useStyles();
  const fieldMenu = useOverlay();
  const operatorMenu = useOverlay();
  const field = findField(schema.fields, draft.fieldKey);
  const fieldLabel = field?.label ?? 'Deleted field';
  const operators = field ? listOperators(field.type) : [];
  const operatorLabel = describeOperator(field?.type, draft.op);
  const faultMessage = describeDraftFault(schema, draft);
  const hasValueInput =
    field &&
    operators.includes(draft.op) &&
    getValueKind(field.type, draft.op) !== 'none';
  const missingValueMessage = draft.invalidText
    ? 'Enter a number.'
    : 'Add a value, or remove this condition.';

  return (
    <View role="group" aria-label={`Condition ${position}`}>
      <Section>
        <View style={styles.header}>
          <View style={styles.dropdowns}>
            <DropdownButton
              label={fieldLabel}
              icon={field ? getFieldIcon(field) : 'help-circle-outline'}
              color={field ? 'text' : 'warning'}
              aria-label={`Field: ${fieldLabel}`}
              {...fieldMenu.triggerProps}
            />
            {field && (
              <DropdownButton
                label={operatorLabel}
                color={operators.includes(draft.op) ? 'accent' : 'warning'}
                aria-label={`Comparison: ${operatorLabel}`}
                {...operatorMenu.triggerProps}
              />
            )}
          </View>
          <IconButton
            icon="close"
            iconSize={20}
            color="muted"
            label={`Remove condition ${position}`}
            onPress={onRemove}
          />
        </View>
        {hasValueInput && (
          <ConditionValueInput
            field={field}
            groups={schema.groups}
            draft={draft}
            error={
              isValidated && isDraftIncomplete(schema, draft)
                ? missingValueMessage
                : null
            }
            onChange={onChange}
          />
        )}
        {faultMessage && (
          <Banner
            tone="warning"
            title="This condition matches nobody"
            message={faultMessage}
            style={styles.fault}
          />
        )}
      </Section>
      <FieldMenu
        title="Field"
        fields={schema.fields}
        selectedKey={draft.fieldKey}
        onSelect={newField =>
          onChange(changeDraft(schema, draft, newField, draft.op))
        }
        {...fieldMenu.overlayProps}
      />
      {field && (
        <Menu
          title={field.label}
          width={220}
          items={operators.map(operator => ({
            label: describeOperator(field.type, operator),
            isChecked: operator === draft.op,
            onPress: () =>
              onChange(changeDraft(schema, draft, field, operator)),
          }))}
          {...operatorMenu.overlayProps}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.xs,
  },
  dropdowns: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  fault: { margin: spacing.sm },
}));
