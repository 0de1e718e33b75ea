import { z } from 'zod';
import type { ContactMethod, MethodContent } from './method';
import { isBlank, joinParts } from './text';

export const PHOTO_REF_PATTERN = /^[0-9a-f]{64}$/;

export const contactPayloadSchema = z.object({
  listId: z.string(),
  givenName: z.string(),
  middleName: z.string(),
  familyName: z.string(),
  company: z.string(),
  title: z.string(),
  /** SHA-256 of the stored JPEG. */
  photoRef: z.string().regex(PHOTO_REF_PATTERN).nullable(),
  /** Markdown. */
  notesRich: z.string(),
  custom: z.record(z.string(), z.unknown()),
  createdAt: z.number(),
  deletedAt: z.number().nullable(),
  /** `<deviceId>:<id in that device's contacts store>`. */
  systemContactId: z.string().nullable(),
});
export type ContactPayload = z.infer<typeof contactPayloadSchema>;

/** A contact as it is read: its record joined with its mark, methods and memberships. */
export interface Contact extends ContactPayload {
  id: string;
  /** The time of the last change to the contact or to one of its methods. */
  updatedAt: number;
  marked: boolean;
  /** In their order, with exactly one preferred method of each kind. */
  methods: ContactMethod[];
  groupIds: string[];
}

/** What a user enters or a file supplies for one contact. */
export interface ContactContent
  extends Omit<ContactPayload, 'listId' | 'createdAt' | 'deletedAt'> {
  methods: MethodContent[];
  groupIds: string[];
}

export type ContactName = Pick<
  ContactPayload,
  'givenName' | 'middleName' | 'familyName' | 'company'
>;

export function createContactContent(
  values: Partial<ContactContent> = {},
): ContactContent {
  return {
    givenName: '',
    middleName: '',
    familyName: '',
    company: '',
    title: '',
    photoRef: null,
    notesRich: '',
    custom: {},
    systemContactId: null,
    methods: [],
    groupIds: [],
    ...values,
  };
}

/** Returns whether `name` has a given name, a family name or a company, as every contact must. */
export function hasRequiredName(name: ContactName): boolean {
  return !isBlank(name.givenName + name.familyName + name.company);
}

/** Returns the given, middle and family name; empty for a company. */
export function formatPersonName(name: ContactName): string {
  return joinParts([name.givenName, name.middleName, name.familyName], ' ');
}

export function formatDisplayName(name: ContactName): string {
  return isBlank(name.givenName + name.familyName)
    ? name.company
    : formatPersonName(name);
}

/** Returns the text that the Name column sorts by: family name, else given name, else company. */
export function getSortName(name: ContactName): string {
  return name.familyName.trim() || name.givenName.trim() || name.company;
}
