import { findConditionFault } from '../../../src/domain/conditions';
import type { Contact } from '../../../src/domain/contact';
import {
  formatLocalIsoDate,
  formatLocalIsoDateTime,
} from '../../../src/domain/dates';
import { Field, findField } from '../../../src/domain/field';
import type { FormattedValue } from '../../../src/domain/formattedValue';
import type { ListSchema } from '../../../src/domain/list';
import { foldText } from '../../../src/domain/text';
import type { Condition, ViewState } from '../../../src/domain/view';
import { listValues, Value } from './fieldValues';

const UNSEARCHED_KEYS = ['groups', 'createdAt', 'updatedAt'];

function matchText(
  field: Field,
  values: Value[],
  text: string,
  compare: (value: string, text: string) => boolean,
): boolean {
  const digits = text.replace(/\D/g, '');
  const isPhoneNumber =
    field.type === 'phone' && digits !== '' && !/[^\d\s()+./-]/.test(text);
  return values
    .map(String)
    .some(
      value =>
        compare(value, text) ||
        (isPhoneNumber && compare(value.replace(/\D/g, ''), digits)),
    );
}

function matchWord(
  schema: ListSchema,
  contact: Contact,
  field: Field,
  word: string,
): boolean {
  let values = listValues(schema, contact, field);
  if (field.type === 'bool') {
    values = [values[0] ? 'yes' : 'no'];
  } else if (field.type === 'datetime') {
    values = values.map(value => formatLocalIsoDateTime(Number(value)));
  }
  return matchText(field, values, word, (value, text) => value.includes(text));
}

function matchCondition(
  schema: ListSchema,
  contact: Contact,
  condition: Condition,
): boolean {
  const field = findField(schema.fields, condition.fieldKey);
  if (!field || findConditionFault(schema, condition)) {
    return false;
  }
  const text = foldText(condition.value);
  const values = listValues(schema, contact, field).map(value =>
    field.type === 'datetime' ? formatLocalIsoDate(Number(value)) : value,
  );
  const isContained = matchText(field, values, text, (value, part) =>
    value.includes(part),
  );
  let isEqual = matchText(field, values, text, (value, part) => value === part);
  if (field.type === 'groups') {
    isEqual = contact.groupIds.includes(condition.value);
  } else if (field.type === 'bool') {
    isEqual = String(values[0] ?? false) === text;
  } else if (field.type === 'number') {
    isEqual = values[0] === Number(text);
  }
  return {
    contains: isContained,
    notContains: !isContained,
    begins: matchText(field, values, text, (value, part) =>
      value.startsWith(part),
    ),
    equals: isEqual,
    notEquals: !isEqual,
    greaterThan: values.some(value => Number(value) > Number(text)),
    lessThan: values.some(value => Number(value) < Number(text)),
    before: values.some(value => String(value) < text),
    after: values.some(value => String(value) > text),
    empty: values.length === 0,
    notEmpty: values.length > 0,
  }[condition.op];
}

function matchFormattedValue(
  schema: ListSchema,
  contact: Contact,
  field: Field,
  formattedValue: FormattedValue,
): boolean {
  const { value } = formattedValue;
  const isEqual = matchCondition(schema, contact, {
    fieldKey: field.key,
    op: 'equals',
    value,
  });
  if (formattedValue.type === 'date') {
    return ['date', 'datetime'].includes(field.type) && isEqual;
  }
  return (
    field.type === 'number' &&
    (formattedValue.isExact
      ? isEqual
      : matchWord(schema, contact, field, value))
  );
}

export function matchContact(
  schema: ListSchema,
  contact: Contact,
  view: ViewState,
  formattedValue: FormattedValue | null,
): boolean {
  const scope = findField(schema.fields, view.quickFieldKey);
  const searchedFields = scope
    ? [scope]
    : schema.fields.filter(
        field => field.type !== 'bool' && !UNSEARCHED_KEYS.includes(field.key),
      );
  const text = foldText(view.quickText);
  const words =
    formattedValue?.type === 'date'
      ? [text]
      : text.split(/\s+/).filter(Boolean);
  const hasWords = words.every(word =>
    searchedFields.some(field => matchWord(schema, contact, field, word)),
  );
  const hasValue =
    formattedValue !== null &&
    searchedFields.some(field =>
      matchFormattedValue(schema, contact, field, formattedValue),
    );
  const results = (view.advancedSearch?.conditions ?? []).map(condition =>
    matchCondition(schema, contact, condition),
  );
  return (
    contact.deletedAt === null &&
    (view.groupId === null || contact.groupIds.includes(view.groupId)) &&
    (!view.markedOnly || contact.marked) &&
    (hasWords || hasValue) &&
    (view.advancedSearch?.match === 'any' && results.length > 0
      ? results.includes(true)
      : !results.includes(false))
  );
}
