import { findField } from '../../domain/field';
import type { ListSchema } from '../../domain/list';
import type { ViewState } from '../../domain/view';

const MAX_QUOTED_LENGTH = 40;

/** Returns one sentence that names the filters of `view`, which no contact passes. */
export function describeNoMatch(schema: ListSchema, view: ViewState): string {
  const group = schema.groups.find(({ id }) => id === view.groupId);
  if (view.groupId !== null && !group) {
    return 'The group that was showing has been deleted.';
  }
  const scopeField = findField(schema.fields, view.quickFieldKey ?? '');
  const characters = Array.from(view.quickText.trim());
  const text =
    characters.slice(0, MAX_QUOTED_LENGTH).join('') +
    (characters.length > MAX_QUOTED_LENGTH ? '…' : '');
  const clauses = [
    view.markedOnly && 'is marked',
    text && `has “${text}” in ${scopeField?.label ?? 'any field'}`,
    view.advancedSearch && 'matches the advanced search',
  ].filter(Boolean);
  const scopeName = group?.name ?? schema.list.name;
  return clauses.length > 0
    ? `Nobody in ${scopeName} ${clauses.join(' and ')}.`
    : `Nobody is in ${scopeName} yet.`;
}
