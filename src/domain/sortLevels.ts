import uniqBy from 'lodash/uniqBy';
import { findField } from './field';
import { LIMITS } from './limits';
import type { ListSchema } from './list';
import { DEFAULT_SORT_LEVELS, SortLevel, ViewState } from './view';

/** Returns the sort in force, which is never empty. A level on a deleted field is ignored. */
export function getEffectiveSortLevels(
  schema: ListSchema,
  view: Pick<ViewState, 'sortLevels'>,
): SortLevel[] {
  const levels = uniqBy(view.sortLevels ?? schema.list.sortLevels, 'fieldKey')
    .filter(level => findField(schema.fields, level.fieldKey))
    .slice(0, LIMITS.sortLevels);
  return levels.length > 0 ? levels : DEFAULT_SORT_LEVELS;
}
