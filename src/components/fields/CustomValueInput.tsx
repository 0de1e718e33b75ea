import type { ComponentType } from 'react';
import { View } from 'react-native';
import type { FieldType } from '../../domain/customField';
import { FieldError } from '../ui';
import { BooleanInput } from './BooleanInput';
import { ChoiceInput } from './ChoiceInput';
import type { CustomValueInputProps } from './CustomValueInputProps';
import { DateInput } from './DateInput';
import { NumberInput } from './NumberInput';
import { TextValueInput } from './TextValueInput';

const ROWS_BY_TYPE: Partial<
  Record<FieldType, ComponentType<CustomValueInputProps>>
> = {
  date: DateInput,
  datetime: DateInput,
  bool: BooleanInput,
  single: ChoiceInput,
  multi: ChoiceInput,
};

/** A row of a Section that edits or clears a value of any field type, with its error below. */
export function CustomValueInput(props: CustomValueInputProps) {
  if (props.field.type === 'number') {
    return <NumberInput {...props} />;
  }
  const InputRow = ROWS_BY_TYPE[props.field.type];
  return InputRow ? (
    <View>
      <InputRow {...props} />
      <FieldError message={props.error} />
    </View>
  ) : (
    <TextValueInput {...props} />
  );
}
