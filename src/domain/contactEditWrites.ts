import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import union from 'lodash/union';
import type { Contact } from './contact';
import {
  ContactDraft,
  createDraft,
  METHOD_TEXT_KEYS,
  NAME_KEYS,
  normalizeDraft,
} from './contactEdit';
import type { CustomValues } from './customField';
import { findPreferredMethod, METHOD_KINDS } from './method';
import type { RecordKey, RecordWrite } from './record';
import { createMembershipWrite, createMethodWrite } from './recordWrites';

const CONTACT_KEYS = [...NAME_KEYS, 'photoRef', 'notesRich'] as const;

function pickChangedValues<Values extends object, Key extends keyof Values>(
  before: Values,
  after: Values,
  keys: readonly Key[],
): Partial<Pick<Values, Key>> {
  return pick(
    after,
    keys.filter(key => before[key] !== after[key]),
  );
}

function mergeCustomValues(
  before: CustomValues,
  after: CustomValues,
  current: CustomValues,
): CustomValues {
  const values = { ...current };
  for (const fieldId of union(Object.keys(before), Object.keys(after))) {
    if (after[fieldId] === undefined) {
      delete values[fieldId];
    } else if (!isEqual(before[fieldId], after[fieldId])) {
      values[fieldId] = after[fieldId];
    }
  }
  return values;
}

function createMethodWrites(
  before: ContactDraft,
  after: ContactDraft,
  current: Contact,
): RecordWrite[] {
  const type = 'contact_method';
  const writes: RecordWrite[] = before.methods
    .filter(({ id }) => !after.methods.some(method => method.id === id))
    .map(({ id }) => ({ type, id, payload: null }));
  let order = Math.max(-1, ...current.methods.map(method => method.order));
  for (const method of after.methods) {
    const { id } = method;
    const previous = before.methods.find(other => other.id === id);
    const patch = previous
      ? pickChangedValues(previous, method, METHOD_TEXT_KEYS)
      : pick(method, METHOD_TEXT_KEYS);
    if (Object.keys(patch).length === 0) {
      continue;
    }
    if (current.methods.some(other => other.id === id)) {
      writes.push({ type, id, patch });
    } else {
      // A new method, or an edited one that another device removed.
      order += 1;
      writes.push(createMethodWrite(id, current.id, method, order));
    }
  }
  return writes;
}

/** Flags the preferred method of each kind for which the user picked another. */
function createPreferenceWrites(
  before: ContactDraft,
  after: ContactDraft,
  current: Contact,
): RecordWrite[] {
  return METHOD_KINDS.flatMap(kind => {
    const preferredId = findPreferredMethod(after.methods, kind)?.id;
    if (preferredId === findPreferredMethod(before.methods, kind)?.id) {
      return [];
    }
    return current.methods
      .filter(method => method.kind === kind)
      .map(({ id }) => ({
        type: 'contact_method',
        id,
        patch: { preferred: id === preferredId },
      }));
  });
}

/**
 * Returns the writes that apply the difference from `original` to `draft` to `current`, the contact as it
 * is stored now. Values that the user left alone keep what another device wrote meanwhile.
 */
export function createEditWrites(
  original: Contact,
  draft: ContactDraft,
  current: Contact,
): RecordWrite[] {
  const before = normalizeDraft(createDraft(original));
  const after = normalizeDraft(draft);
  return [
    {
      type: 'contact',
      id: current.id,
      patch: {
        ...pickChangedValues(before, after, CONTACT_KEYS),
        custom: mergeCustomValues(before.custom, after.custom, current.custom),
        deletedAt: null,
      },
    },
    ...createMethodWrites(before, after, current),
    ...createPreferenceWrites(before, after, current),
    ...difference(after.groupIds, before.groupIds).map(groupId =>
      createMembershipWrite(groupId, current.id, true),
    ),
    ...difference(before.groupIds, after.groupIds).map(groupId =>
      createMembershipWrite(groupId, current.id, false),
    ),
  ];
}

/** Returns whether both sides changed one of `keys`, to different values. */
function hasClash<Values>(
  before: Values,
  after: Partial<Values>,
  current: Values,
  keys: readonly (keyof Values)[],
): boolean {
  return keys.some(
    key =>
      !isEqual(before[key], after[key]) &&
      !isEqual(before[key], current[key]) &&
      !isEqual(after[key], current[key]),
  );
}

/** Returns the records in which `createEditWrites` replaces a value that changed after the editor opened. */
export function findOverwrittenRecords(
  original: Contact,
  draft: ContactDraft,
  current: Contact,
): RecordKey[] {
  const before = normalizeDraft(createDraft(original));
  const after = normalizeDraft(draft);
  const stored = normalizeDraft(createDraft(current));
  const fieldIds = Object.keys(stored.custom);
  const isContactOverwritten =
    hasClash(before, after, stored, CONTACT_KEYS) ||
    hasClash(before.custom, after.custom, stored.custom, fieldIds);
  const overwrittenMethods = stored.methods.filter(method => {
    const previous = before.methods.find(({ id }) => id === method.id);
    const edited = after.methods.find(({ id }) => id === method.id) ?? {};
    return previous && hasClash(previous, edited, method, METHOD_TEXT_KEYS);
  });
  return [
    ...(isContactOverwritten ? [{ type: 'contact', id: current.id }] : []),
    ...overwrittenMethods.map(({ id }) => ({ type: 'contact_method', id })),
  ];
}
