import { z } from 'zod';
import type { CustomField } from './customField';
import type { Field } from './field';
import { SavedSearch, sortLevelSchema } from './view';

export const listPayloadSchema = z.object({
  name: z.string(),
  createdAt: z.number(),
  sortLevels: z.array(sortLevelSchema),
  deletedAt: z.number().nullable(),
});
export type ListPayload = z.infer<typeof listPayloadSchema>;

export interface ContactList extends ListPayload {
  id: string;
}

export const groupPayloadSchema = z.object({
  listId: z.string(),
  name: z.string(),
});
export type GroupPayload = z.infer<typeof groupPayloadSchema>;

export interface Group extends GroupPayload {
  id: string;
}

/** A list with the definitions that its screens need. */
export interface ListSchema {
  list: ContactList;
  /** In the user's order. */
  customFields: CustomField[];
  /** The built-in fields followed by the custom fields. */
  fields: Field[];
  /** Ordered by name. */
  groups: Group[];
  /** Ordered by name. */
  savedSearches: SavedSearch[];
}
