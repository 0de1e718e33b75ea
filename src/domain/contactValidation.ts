import { hasRequiredName } from './contact';
import { ContactEdit, getDraftCustomValue } from './contactEdit';
import { CustomField, CustomValue, readCustomValue } from './customField';
import { LIMITS } from './limits';
import { formatNumber, Locale } from './locale';
import { isValidEmail } from './method';
import { isBlank } from './text';

/** The user's messages, by `name`, `notes`, or the id of a method or a custom field. */
export type ContactErrors = Partial<Record<string, string>>;

/** Returns the user's message when `value` cannot be stored in `field`, else null. An empty value is valid. */
export function validateCustomValue(
  field: Pick<CustomField, 'type' | 'choices'>,
  value: CustomValue | null,
  locale: Locale,
): string | null {
  const isEmpty = value === null || isBlank(String(value));
  if (
    isEmpty ||
    readCustomValue({ ...field, id: '' }, { '': value }) !== null
  ) {
    return null;
  }
  switch (field.type) {
    case 'number':
      return `Enter a number of up to 15 digits, like ${formatNumber(
        1250.5,
        locale,
      )}`;
    case 'single':
    case 'multi':
      return 'Pick one of this field’s choices';
    default:
      return 'This field’s type has changed. Enter the value again.';
  }
}

/** Returns the errors of `edit`, which are none when it can be saved. `notesText` is its notes without markup. */
export function validateContactEdit(
  edit: ContactEdit,
  notesText: string,
  customFields: CustomField[],
  locale: Locale,
): ContactErrors {
  const errors: ContactErrors = {};
  if (!hasRequiredName(edit.draft)) {
    errors.name = 'Enter a first name, a last name or a company';
  }
  for (const { id, kind, value } of edit.draft.methods) {
    if (kind === 'email' && !isBlank(value) && !isValidEmail(value.trim())) {
      errors[id] = 'Use the form name@example.com';
    }
  }
  for (const field of customFields) {
    const value = getDraftCustomValue(edit, field);
    const message = validateCustomValue(field, value, locale);
    if (message !== null) {
      errors[field.id] = message;
    }
  }
  if (notesText.length > LIMITS.notesLength) {
    const limit = formatNumber(LIMITS.notesLength, locale);
    const excess = formatNumber(notesText.length - LIMITS.notesLength, locale);
    errors.notes = `Notes hold up to ${limit} characters. Remove ${excess}.`;
  }
  return errors;
}
