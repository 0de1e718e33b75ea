import isEqual from 'lodash/isEqual';
import { isIsoDate } from './dates';
import { ColumnType, Field, findField } from './field';
import type { ListSchema } from './list';
import { foldText } from './text';
import type {
  Condition,
  ConditionSet,
  Operator,
  SavedSearch,
  ViewState,
} from './view';

const EMPTY_OPERATORS: Operator[] = ['empty', 'notEmpty'];
const EQUALITY_OPERATORS: Operator[] = ['equals', 'notEquals'];
const SUBSTRING_OPERATORS: Operator[] = ['contains', 'notContains', 'begins'];

/** Returns the operators that fit a field of `type`, the default first. */
export function listOperators(type: ColumnType): Operator[] {
  switch (type) {
    case 'number':
      return [
        ...EQUALITY_OPERATORS,
        'greaterThan',
        'lessThan',
        ...EMPTY_OPERATORS,
      ];
    case 'date':
    case 'datetime':
      return [...EQUALITY_OPERATORS, 'before', 'after', ...EMPTY_OPERATORS];
    case 'bool':
      return [...EQUALITY_OPERATORS, ...EMPTY_OPERATORS];
    case 'single':
    case 'multi':
    case 'groups':
      return [
        ...EQUALITY_OPERATORS,
        ...SUBSTRING_OPERATORS,
        ...EMPTY_OPERATORS,
      ];
    default:
      return [
        ...SUBSTRING_OPERATORS,
        ...EQUALITY_OPERATORS,
        ...EMPTY_OPERATORS,
      ];
  }
}

export type ValueKind =
  | 'none'
  | 'text'
  | 'number'
  | 'date'
  | 'bool'
  | 'choice'
  | 'group';

/** Returns what `Condition.value` holds for `operator` on a field of `type`. */
export function getValueKind(type: ColumnType, operator: Operator): ValueKind {
  if (EMPTY_OPERATORS.includes(operator)) {
    return 'none';
  }
  if (SUBSTRING_OPERATORS.includes(operator)) {
    return 'text';
  }
  switch (type) {
    case 'number':
    case 'date':
    case 'bool':
      return type;
    case 'datetime':
      return 'date';
    case 'single':
    case 'multi':
      return 'choice';
    case 'groups':
      return 'group';
    default:
      return 'text';
  }
}

function isValidValue(
  schema: ListSchema,
  field: Field,
  { op, value }: Condition,
): boolean {
  switch (getValueKind(field.type, op)) {
    case 'none':
      return true;
    case 'text':
      return foldText(value) !== '';
    case 'number':
      return value.trim() !== '' && Number.isFinite(Number(value));
    case 'date':
      return isIsoDate(value);
    case 'bool':
      return value === 'true' || value === 'false';
    case 'choice':
      return (field.customField?.choices ?? [])
        .map(foldText)
        .includes(foldText(value));
    case 'group':
      return schema.groups.some(group => group.id === value);
  }
}

export type ConditionFault = 'missingField' | 'unfitOperator' | 'invalidValue';

/**
 * Returns why `condition` is broken, or null when it is valid. A broken condition matches nothing,
 * because dropping it would widen a bulk action.
 */
export function findConditionFault(
  schema: ListSchema,
  condition: Condition,
): ConditionFault | null {
  const field = findField(schema.fields, condition.fieldKey);
  if (!field) {
    return 'missingField';
  }
  if (!listOperators(field.type).includes(condition.op)) {
    return 'unfitOperator';
  }
  return isValidValue(schema, field, condition) ? null : 'invalidValue';
}

export function hasSameConditions(
  first: ConditionSet | null,
  second: ConditionSet | null,
): boolean {
  return isEqual(
    [first?.match, first?.conditions],
    [second?.match, second?.conditions],
  );
}

/** Returns the saved search that `view` shows, unless it was changed or deleted since it was applied. */
export function findAppliedSearch(
  schema: ListSchema,
  view: ViewState,
): SavedSearch | undefined {
  return schema.savedSearches.find(
    search =>
      search.id === view.savedSearchId &&
      hasSameConditions(search, view.advancedSearch),
  );
}
