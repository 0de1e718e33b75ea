import type { ListSchema } from '../../domain/list';
import { isBlank } from '../../domain/text';
import type { ViewState } from '../../domain/view';

/** Names the filters of `view` that apply together with its advanced search. Null when there are none. */
export function describeOtherFilters(
  schema: ListSchema,
  { groupId, markedOnly, quickText }: ViewState,
): string | null {
  const group = schema.groups.find(({ id }) => id === groupId);
  const filters = [
    groupId !== null && (group?.name ?? 'a deleted group'),
    markedOnly && 'marked contacts',
    !isBlank(quickText) && `“${quickText.trim()}”`,
  ].filter(Boolean);
  return filters.length > 0 ? `Also limited to ${filters.join(' · ')}` : null;
}
