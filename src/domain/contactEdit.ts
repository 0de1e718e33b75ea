import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import { Contact, ContactContent, createContactContent } from './contact';
import { CustomField, CustomValue, readCustomValue } from './customField';
import {
  createMethodContent,
  findPreferredMethod,
  isMethodBlank,
  MethodContent,
} from './method';

export const NAME_KEYS = [
  'givenName',
  'middleName',
  'familyName',
  'company',
  'title',
] as const;
export type NameKey = (typeof NAME_KEYS)[number];

export const METHOD_TEXT_KEYS = [
  'label',
  'value',
  'street',
  'city',
  'region',
  'postcode',
  'country',
] as const;

export interface DraftMethod extends MethodContent {
  /** The id of the method's record, which a new method gets when its row is added. */
  id: string;
}

/** The values in the editor. A number field holds its text while that is not a number. */
export interface ContactDraft extends ContactContent {
  methods: DraftMethod[];
}

/** One editing session. Saving it applies the difference between `original` and `draft`. */
export interface ContactEdit {
  listId: string;
  /** The contact when the editor opened; null for a new contact. */
  original: Contact | null;
  draft: ContactDraft;
}

/** Returns the draft that equals `contact`, or an empty draft for null. */
export function createDraft(contact: Contact | null): ContactDraft {
  const emptyContent = createContactContent();
  return {
    ...emptyContent,
    ...pick(contact, Object.keys(emptyContent)),
    methods: (contact?.methods ?? []).map(method => ({
      ...createMethodContent(method.kind, method),
      id: method.id,
    })),
  };
}

/** Returns an edit of `original`, or of a new contact for null, with `changes` applied to its draft. */
export function createContactEdit(
  listId: string,
  original: Contact | null,
  changes: Partial<ContactDraft> = {},
): ContactEdit {
  return { listId, original, draft: { ...createDraft(original), ...changes } };
}

/** Returns `methods` with exactly one preferred method of each kind: the first flagged one, else the first. */
export function assignPreferredMethods(methods: DraftMethod[]): DraftMethod[] {
  return methods.map(method => {
    const preferred = findPreferredMethod(methods, method.kind) === method;
    return preferred === method.preferred ? method : { ...method, preferred };
  });
}

/** Returns `methods` with `preferredMethod` as the only preferred method of its kind. */
export function preferMethod(
  methods: DraftMethod[],
  preferredMethod: DraftMethod,
): DraftMethod[] {
  return methods.map(method =>
    method.kind === preferredMethod.kind
      ? { ...method, preferred: method.id === preferredMethod.id }
      : method,
  );
}

function trimValues<Key extends string, Values extends Record<Key, string>>(
  values: Values,
  keys: readonly Key[],
): Values {
  const entries = keys.map(key => [key, values[key].trim()]);
  return { ...values, ...Object.fromEntries(entries) };
}

/** Returns the draft as it is saved: trimmed, without blank methods, and with its preferred methods. */
export function normalizeDraft(draft: ContactDraft): ContactDraft {
  return {
    ...trimValues(draft, NAME_KEYS),
    methods: assignPreferredMethods(
      draft.methods
        .filter(method => !isMethodBlank(method))
        .map(method => trimValues(method, METHOD_TEXT_KEYS)),
    ),
    groupIds: [...draft.groupIds].sort(),
  };
}

/** Returns whether discarding `edit` would lose input. The initial group of a new contact is not input. */
export function hasChanges({ original, draft }: ContactEdit): boolean {
  const baseline = createDraft(original);
  const groupIds = original ? baseline.groupIds : draft.groupIds;
  return !isEqual(
    normalizeDraft({ ...baseline, groupIds }),
    normalizeDraft(draft),
  );
}

export function isCustomValueChanged(
  { original, draft }: ContactEdit,
  fieldId: string,
): boolean {
  return !isEqual(original?.custom[fieldId], draft.custom[fieldId]);
}

/** Returns what the input of `field` shows: the user's entry, else the stored value when it fits. */
export function getDraftCustomValue(
  edit: ContactEdit,
  field: CustomField,
): CustomValue | null {
  return isCustomValueChanged(edit, field.id)
    ? (edit.draft.custom[field.id] as CustomValue | undefined) ?? null
    : readCustomValue(field, edit.draft.custom);
}
