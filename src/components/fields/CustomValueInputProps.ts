import type { CustomField, CustomValue } from '../../domain/customField';

export interface CustomValueInputProps {
  field: Pick<CustomField, 'name' | 'type' | 'choices'>;
  /** Null is empty. */
  value: CustomValue | null;
  /** A number field passes its text while that is not a number: check with `validateCustomValue`. */
  onChange: (value: CustomValue | null) => void;
  error?: string | null;
}
