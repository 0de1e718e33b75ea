import { TextField } from '../ui';
import type { CustomValueInputProps } from './CustomValueInputProps';

export function TextValueInput({
  field,
  value,
  onChange,
  error,
}: CustomValueInputProps) {
  return (
    <TextField
      label={field.name}
      value={String(value ?? '')}
      multiline={field.type === 'multiline'}
      error={error}
      onChangeText={text => onChange(text === '' ? null : text)}
    />
  );
}
