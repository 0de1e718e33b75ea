// What happens to a field's values when its type or its choices change.
import {
  CustomField,
  CustomValue,
  FieldType,
  formatCustomValue,
} from './customField';
import { formatLocalIsoDate, formatLocalIsoDateTime } from './dates';
import { FieldDraft, hasChoices, normalizeFieldDraft } from './fieldDraft';
import type { Locale } from './locale';
import { parseCustomValue, ValueConventions } from './parseCustomValue';
import { foldText } from './text';
import type { Condition } from './view';

export interface ConvertedValue {
  /** Null when the value is cleared. */
  value: CustomValue | null;
  /** True when all or part of the value is cleared. */
  isLossy: boolean;
}

/** Returns `value` as text that converts back to the same value. */
export function formatValueAsText(
  type: FieldType,
  value: CustomValue,
  locale: Locale,
): string {
  if (typeof value !== 'string') {
    return formatCustomValue(type, value, { ...locale, groupingSeparator: '' });
  }
  return type === 'datetime' ? formatLocalIsoDateTime(value) : value;
}

function createChoiceConverter(
  field: CustomField,
  draft: FieldDraft,
  locale: Locale,
) {
  // A renamed choice takes precedence, so two choices can swap their names.
  const namesByKey = new Map(
    draft.choices.map(({ name }) => [foldText(name), name]),
  );
  for (const { name, previousName } of draft.choices) {
    if (previousName !== null) {
      namesByKey.set(foldText(previousName), name);
    }
  }

  function splitValue(value: CustomValue): string[] {
    if (Array.isArray(value)) {
      return value;
    }
    const text = formatValueAsText(field.type, value, locale);
    const isList =
      draft.type === 'multi' &&
      !hasChoices(field.type) &&
      !namesByKey.has(foldText(text));
    return isList ? text.split(/[,;\n]/).filter(part => part.trim()) : [text];
  }

  return (value: CustomValue): ConvertedValue => {
    const names = splitValue(value).map(part => namesByKey.get(foldText(part)));
    const keptNames = [...new Set(names.filter(name => name !== undefined))];
    if (
      keptNames.length === 0 ||
      (draft.type === 'single' && keptNames.length > 1)
    ) {
      return { value: null, isLossy: true };
    }
    return {
      value: draft.type === 'single' ? keptNames[0] : keptNames,
      isLossy: names.includes(undefined),
    };
  };
}

function convertScalar(
  sourceType: FieldType,
  targetType: FieldType,
  value: CustomValue,
  conventions: ValueConventions,
): CustomValue | null {
  if (sourceType === targetType) {
    return value;
  }
  if (sourceType === 'datetime' && targetType === 'date') {
    return formatLocalIsoDate(String(value));
  }
  if (sourceType === 'bool' && targetType === 'number') {
    return Number(value);
  }
  const text = formatValueAsText(sourceType, value, conventions);
  return parseCustomValue(
    { type: targetType, choices: [] },
    (targetType === 'multiline' ? text : text.replace(/\s*\n\s*/g, ' ')).trim(),
    conventions,
  );
}

/** Returns the function that converts a value of `field` to the definition in `draft`. */
export function createValueConverter(
  field: CustomField,
  draft: FieldDraft,
  conventions: ValueConventions,
): (value: CustomValue) => ConvertedValue {
  if (hasChoices(draft.type)) {
    return createChoiceConverter(
      field,
      normalizeFieldDraft(draft),
      conventions,
    );
  }
  return value => {
    const convertedValue = convertScalar(
      field.type,
      draft.type,
      value,
      conventions,
    );
    return { value: convertedValue, isLossy: convertedValue === null };
  };
}

/** Returns `conditions` with the new name of each choice that `draft` renames in the field `fieldId`. */
export function renameChoicesInConditions(
  conditions: Condition[],
  fieldId: string,
  draft: FieldDraft,
): Condition[] {
  const { choices } = normalizeFieldDraft(draft);
  return conditions.map(condition => {
    const choice =
      condition.fieldKey === fieldId &&
      choices.find(({ previousName }) => previousName === condition.value);
    return choice ? { ...condition, value: choice.name } : condition;
  });
}
