import { findConditionFault, getValueKind } from '../../domain/conditions';
import { ColumnType, Field, findField } from '../../domain/field';
import type { ListSchema } from '../../domain/list';
import { formatDate, formatNumber, Locale } from '../../domain/locale';
import type { Condition, ConditionSet, Operator } from '../../domain/view';

const OPERATOR_LABELS: Record<Operator, string> = {
  contains: 'contains',
  notContains: 'does not contain',
  begins: 'begins with',
  equals: 'equals',
  notEquals: 'is not',
  greaterThan: 'is greater than',
  lessThan: 'is less than',
  before: 'is before',
  after: 'is after',
  empty: 'is empty',
  notEmpty: 'is not empty',
};

const OPERATOR_LABELS_BY_TYPE: Partial<
  Record<ColumnType, Partial<Record<Operator, string>>>
> = {
  bool: { equals: 'is' },
  single: { equals: 'is' },
  date: { equals: 'is on', notEquals: 'is not on' },
  datetime: { equals: 'is on', notEquals: 'is not on' },
  multi: { equals: 'includes', notEquals: 'does not include' },
  groups: { equals: 'includes', notEquals: 'does not include' },
};

export function describeOperator(
  type: ColumnType | undefined,
  operator: Operator,
): string {
  return (
    (type && OPERATOR_LABELS_BY_TYPE[type]?.[operator]) ??
    OPERATOR_LABELS[operator]
  );
}

function describeValue(
  schema: ListSchema,
  field: Field,
  { op, value }: Condition,
  locale: Locale,
): string {
  switch (getValueKind(field.type, op)) {
    case 'none':
      return '';
    case 'text':
      return `“${value.trim()}”`;
    case 'number':
      return formatNumber(Number(value), locale);
    case 'date':
      return formatDate(value, locale);
    case 'bool':
      return value === 'true' ? 'Yes' : 'No';
    case 'choice':
      return value;
    case 'group':
      return schema.groups.find(group => group.id === value)?.name ?? '';
  }
}

function describeCondition(
  schema: ListSchema,
  condition: Condition,
  locale: Locale,
): string {
  const field = findField(schema.fields, condition.fieldKey);
  if (!field || findConditionFault(schema, condition) !== null) {
    return `${field?.label ?? 'Deleted field'} (broken)`;
  }
  const operator = describeOperator(field.type, condition.op);
  const value = describeValue(schema, field, condition, locale);
  return `${field.label} ${operator} ${value}`.trimEnd();
}

/** Returns the conditions as one sentence: "E-mail is empty or Tier is Gold". */
export function describeConditions(
  schema: ListSchema,
  { match, conditions }: ConditionSet,
  locale: Locale,
): string {
  return conditions
    .map(condition => describeCondition(schema, condition, locale))
    .join(match === 'all' ? ' and ' : ' or ');
}
