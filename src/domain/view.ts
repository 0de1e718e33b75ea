import { z } from 'zod';

export const sortLevelSchema = z.object({
  fieldKey: z.string(),
  direction: z.enum(['asc', 'desc']),
});
export type SortLevel = z.infer<typeof sortLevelSchema>;

export const DEFAULT_SORT_LEVELS: SortLevel[] = [
  { fieldKey: 'name', direction: 'asc' },
];

export const OPERATORS = [
  'contains',
  'notContains',
  'begins',
  'equals',
  'notEquals',
  'greaterThan',
  'lessThan',
  'before',
  'after',
  'empty',
  'notEmpty',
] as const;
export type Operator = (typeof OPERATORS)[number];

export const conditionSchema = z.object({
  fieldKey: z.string(),
  op: z.enum(OPERATORS),
  /**
   * Independent of the locale: `String(number)` for a number, `YYYY-MM-DD` for a date or a date and time,
   * `true` or `false` for yes/no, a group id for `equals` and `notEquals` on groups, otherwise text.
   */
  value: z.string(),
});
export type Condition = z.infer<typeof conditionSchema>;

export const conditionSetSchema = z.object({
  match: z.enum(['all', 'any']),
  conditions: z.array(conditionSchema),
});
export type ConditionSet = z.infer<typeof conditionSetSchema>;

export const savedSearchPayloadSchema = conditionSetSchema.extend({
  listId: z.string(),
  name: z.string(),
});
export type SavedSearchPayload = z.infer<typeof savedSearchPayloadSchema>;

export interface SavedSearch extends SavedSearchPayload {
  id: string;
}

/** The filters and the sort of one list on this device. */
export interface ViewState {
  groupId: string | null;
  quickText: string;
  /** Null searches all fields. */
  quickFieldKey: string | null;
  advancedSearch: ConditionSet | null;
  /** The saved search that `advancedSearch` was loaded from. */
  savedSearchId: string | null;
  markedOnly: boolean;
  /** Null until the user sorts, which leaves the list's `sortLevels` in force. */
  sortLevels: SortLevel[] | null;
}

export const DEFAULT_VIEW_STATE: ViewState = {
  groupId: null,
  quickText: '',
  quickFieldKey: null,
  advancedSearch: null,
  savedSearchId: null,
  markedOnly: false,
  sortLevels: null,
};

export function hasFilters(view: ViewState): boolean {
  return (
    view.groupId !== null ||
    view.quickText.trim() !== '' ||
    view.advancedSearch !== null ||
    view.markedOnly
  );
}
