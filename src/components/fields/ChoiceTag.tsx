import type { CustomField } from '../../domain/customField';
import { Tag, TagProps } from '../ui';

/** Theme tint indexes, in an order that keeps similar hues apart. */
const CHOICE_TINT_INDEXES = [2, 0, 1, 3, 5, 6, 4, 7];

export interface ChoiceTagProps {
  field: Pick<CustomField, 'choices'>;
  choice: string;
  /** Replaces the text of `choice`, such as with a search match highlighted. */
  label?: TagProps['label'];
  style?: TagProps['style'];
}

/** A choice on the tint of its position in the field, so neighbouring choices differ. */
export function ChoiceTag({
  field,
  choice,
  label = choice,
  style,
}: ChoiceTagProps) {
  const index = field.choices.indexOf(choice) % CHOICE_TINT_INDEXES.length;
  return (
    <Tag label={label} tintIndex={CHOICE_TINT_INDEXES[index]} style={style} />
  );
}
