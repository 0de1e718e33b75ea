import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { findConditionFault } from '../../domain/conditions';
import { getStartOfLocalDate } from '../../domain/dates';
import { findField } from '../../domain/field';
import type { Group } from '../../domain/list';
import { foldText } from '../../domain/text';
import type { Condition, ConditionSet, Operator } from '../../domain/view';
import type { KeyedField, KeyedSchema } from './fieldKeys';
import { buildSql, joinSql, SqlFragment } from './SqlFragment';
import { buildMembershipPredicate, buildTextPredicate } from './textPredicates';

/** Returns the key's lowest value that equals `value`, and its highest. */
function getKeyRange(
  field: KeyedField,
  value: string,
): [string | number, string | number] {
  if (field.type === 'datetime') {
    const start = getStartOfLocalDate(value);
    return [start.getTime(), startOfDay(addDays(start, 1)).getTime() - 1];
  }
  return field.type === 'number'
    ? [Number(value), Number(value)]
    : [value, value];
}

export function buildEqualsPredicate(
  field: KeyedField,
  groups: Group[],
  value: string,
): SqlFragment {
  switch (field.type) {
    case 'groups':
      return buildMembershipPredicate(groups.filter(({ id }) => id === value));
    case 'bool':
      // A value that was never set counts as No.
      return buildSql`coalesce(${field.keySql}, 0) = ${Number(
        value === 'true',
      )}`;
    case 'number':
    case 'date':
    case 'datetime': {
      const [lowest, highest] = getKeyRange(field, value);
      return buildSql`${field.keySql} BETWEEN ${lowest} AND ${highest}`;
    }
    default:
      return buildTextPredicate(field, groups, 'equals', foldText(value));
  }
}

function buildOperatorPredicate(
  field: KeyedField,
  groups: Group[],
  operator: Operator,
  value: string,
): SqlFragment {
  const buildNegation = (negatedOperator: Operator) =>
    buildSql`(${buildOperatorPredicate(
      field,
      groups,
      negatedOperator,
      value,
    )}) IS NOT TRUE`;

  switch (operator) {
    case 'contains':
    case 'begins':
      return buildTextPredicate(field, groups, operator, foldText(value));
    case 'equals':
      return buildEqualsPredicate(field, groups, value);
    case 'lessThan':
    case 'before':
      return buildSql`${field.keySql} < ${getKeyRange(field, value)[0]}`;
    case 'greaterThan':
    case 'after':
      return buildSql`${field.keySql} > ${getKeyRange(field, value)[1]}`;
    case 'notEmpty':
      return field.type === 'groups'
        ? buildMembershipPredicate(groups)
        : buildSql`${field.keySql} IS NOT NULL`;
    case 'notContains':
      return buildNegation('contains');
    case 'notEquals':
      return buildNegation('equals');
    case 'empty':
      return buildNegation('notEmpty');
  }
}

function buildConditionPredicate(
  schema: KeyedSchema,
  condition: Condition,
): SqlFragment {
  const field = findField(schema.fields, condition.fieldKey);
  return field && findConditionFault(schema, condition) === null
    ? buildOperatorPredicate(
        field,
        schema.groups,
        condition.op,
        condition.value,
      )
    : buildSql`false`;
}

/** `conditions` must not be empty. */
export function buildConditionSetPredicate(
  schema: KeyedSchema,
  { match, conditions }: ConditionSet,
): SqlFragment {
  return buildSql`(${joinSql(
    conditions.map(condition => buildConditionPredicate(schema, condition)),
    match === 'all' ? ' AND ' : ' OR ',
  )})`;
}
