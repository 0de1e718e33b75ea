import { findField } from '../../domain/field';
import type { ListSchema } from '../../domain/list';
import { formatCount, Locale } from '../../domain/locale';
import { isBlank } from '../../domain/text';
import type { ViewState } from '../../domain/view';
import type { CurrentView } from '../../hooks/useCurrentView';

export interface ScopeDescription {
  title: string;
  detail: string;
}

/** Returns "214 contacts in Clients", and the other filters and the sort. */
export function describeViewScope(
  schema: ListSchema,
  view: ViewState,
  { contactIds, sortLevels }: CurrentView,
  locale: Locale,
): ScopeDescription {
  const group = schema.groups.find(({ id }) => id === view.groupId);
  const savedSearch = schema.savedSearches.find(
    ({ id }) => id === view.savedSearchId,
  );
  const sortLabels = sortLevels.flatMap(
    ({ fieldKey }) => findField(schema.fields, fieldKey)?.label ?? [],
  );
  const noun = view.markedOnly ? 'marked contact' : 'contact';
  const count = formatCount(contactIds.length, locale, noun);
  return {
    title: `${count} in ${group?.name ?? schema.list.name}`,
    detail: [
      !isBlank(view.quickText) && `Matching “${view.quickText.trim()}”`,
      view.advancedSearch && (savedSearch?.name ?? 'Advanced search'),
      `Sorted by ${sortLabels.join(', then ')}`,
    ]
      .filter(Boolean)
      .join(' · '),
  };
}

export function describeListScope(
  schema: ListSchema,
  contactCount: number,
  locale: Locale,
): ScopeDescription {
  const count = formatCount(contactCount, locale, 'contact');
  return {
    title: `${count} in ${schema.list.name}`,
    detail: 'An archive always covers the whole list',
  };
}
