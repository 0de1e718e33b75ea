import uniqueId from 'lodash/uniqueId';
import {
  findConditionFault,
  getValueKind,
  listOperators,
} from '../../domain/conditions';
import { Field, findField } from '../../domain/field';
import type { ListSchema } from '../../domain/list';
import { foldText } from '../../domain/text';
import type { Condition, Operator } from '../../domain/view';

/** A row of the advanced search editor. */
export interface ConditionDraft extends Condition {
  key: string;
  /** The typed text of a number that does not parse. `value` is then empty. */
  invalidText?: string;
}

export function createDraft(condition: Condition): ConditionDraft {
  return { ...condition, key: uniqueId() };
}

export function getCondition(draft: ConditionDraft): Condition {
  return { fieldKey: draft.fieldKey, op: draft.op, value: draft.value };
}

function getInitialValue(field: Field, operator: Operator): string {
  return getValueKind(field.type, operator) === 'bool' ? 'true' : '';
}

export function createDraftForField(field: Field): ConditionDraft {
  const [op] = listOperators(field.type);
  const value = getInitialValue(field, op);
  return createDraft({ fieldKey: field.key, op, value });
}

/** Returns `draft` on `field` with `operator`, or with the default one when it does not fit. A value that still fits is kept. */
export function changeDraft(
  schema: ListSchema,
  draft: ConditionDraft,
  field: Field,
  operator: Operator,
): ConditionDraft {
  const operators = listOperators(field.type);
  const op = operators.includes(operator) ? operator : operators[0];
  const changedDraft = { ...draft, fieldKey: field.key, op };
  const previousField = findField(schema.fields, draft.fieldKey) ?? field;
  const isValueKept =
    getValueKind(previousField.type, draft.op) ===
      getValueKind(field.type, op) &&
    (isDraftIncomplete(schema, changedDraft) ||
      findConditionFault(schema, changedDraft) === null);
  return isValueKept
    ? changedDraft
    : {
        ...changedDraft,
        value: getInitialValue(field, op),
        invalidText: undefined,
      };
}

/** Returns whether the draft lacks the value that its operator needs. */
export function isDraftIncomplete(
  schema: ListSchema,
  draft: ConditionDraft,
): boolean {
  return (
    findConditionFault(schema, draft) === 'invalidValue' &&
    foldText(draft.value) === ''
  );
}

/** Returns why a complete draft matches nothing, in the user's words, or null when it is valid. */
export function describeDraftFault(
  schema: ListSchema,
  draft: ConditionDraft,
): string | null {
  const field = findField(schema.fields, draft.fieldKey);
  const fault = findConditionFault(schema, draft);
  if (fault === null || isDraftIncomplete(schema, draft)) {
    return null;
  }
  if (!field) {
    return 'This field was deleted. Choose another, or remove the condition.';
  }
  if (fault === 'unfitOperator') {
    return `${field.label} has changed type. Choose another comparison.`;
  }
  switch (getValueKind(field.type, draft.op)) {
    case 'group':
      return 'This group was deleted. Choose another.';
    case 'choice':
      return `“${draft.value}” is no longer a choice. Choose another.`;
    default:
      return `${field.label} has changed type. Enter the value again.`;
  }
}
