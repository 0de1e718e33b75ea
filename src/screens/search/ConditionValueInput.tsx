import { View } from 'react-native';
import { CustomValueInput } from '../../components/fields/CustomValueInput';
import {
  FieldError,
  SegmentedControl,
  SelectRow,
  TextField,
} from '../../components/ui';
import { getValueKind } from '../../domain/conditions';
import type { CustomValue } from '../../domain/customField';
import type { Field } from '../../domain/field';
import type { Group } from '../../domain/list';
import { createThemedStyles } from '../../theme';
import type { ConditionDraft } from './conditionDraft';

const BOOLEAN_OPTIONS = [
  { value: 'true', label: 'Yes' },
  { value: 'false', label: 'No' },
];

interface ConditionValueInputProps {
  field: Field;
  groups: Group[];
  draft: ConditionDraft;
  error: string | null;
  onChange(draft: ConditionDraft): void;
}

export function ConditionValueInput({
  field,
  groups,
  draft,
  error,
  onChange,
}: ConditionValueInputProps) {
  const styles = useStyles();
  const valueKind = getValueKind(field.type, draft.op);

  function changeValue(value: CustomValue | null) {
    onChange(
      valueKind === 'number' && typeof value === 'string'
        ? { ...draft, value: '', invalidText: value }
        : { ...draft, value: String(value ?? ''), invalidText: undefined },
    );
  }

  switch (valueKind) {
    case 'none':
      return null;
    case 'text':
      return (
        <TextField
          label="Text"
          value={draft.value}
          error={error}
          autoCapitalize="none"
          autoCorrect={false}
          inputMode={field.type === 'email' ? 'email' : 'text'}
          onChangeText={changeValue}
        />
      );
    case 'bool':
      return (
        <SegmentedControl
          label={field.label}
          options={BOOLEAN_OPTIONS}
          value={draft.value}
          onChange={changeValue}
          style={styles.segments}
        />
      );
    case 'group':
      return (
        <View>
          <SelectRow
            title="Group"
            options={groups.map(({ id, name }) => ({ value: id, label: name }))}
            value={draft.value}
            placeholder={groups.length > 0 ? 'Choose' : 'No groups yet'}
            isDisabled={groups.length === 0}
            onChange={changeValue}
          />
          <FieldError message={error} />
        </View>
      );
    case 'number': {
      const number = draft.value === '' ? NaN : Number(draft.value);
      return (
        <CustomValueInput
          field={{ name: 'Number', type: 'number', choices: [] }}
          value={draft.invalidText ?? (Number.isFinite(number) ? number : null)}
          error={error}
          onChange={changeValue}
        />
      );
    }
    case 'date':
    case 'choice':
      return (
        <CustomValueInput
          field={
            valueKind === 'date'
              ? { name: 'Date', type: 'date', choices: [] }
              : {
                  name: 'Choice',
                  type: 'single',
                  choices: field.customField?.choices ?? [],
                }
          }
          value={draft.value || null}
          error={error}
          onChange={changeValue}
        />
      );
  }
}

const useStyles = createThemedStyles(({ spacing }) => ({
  segments: { margin: spacing.sm },
}));
