// Marks, memberships, layouts and dismissed pairs derive their id from their keys, so two devices that
// do the same thing write the same record.
import uniq from 'lodash/uniq';
import { v5 as uuidv5 } from 'uuid';
import type { ContactContent } from './contact';
import type { ColumnSetting, WidthClass } from './layout';
import { createMethodContent, MethodContent } from './method';
import type { RecordWrite } from './record';

export function createMarkWrite(
  listId: string,
  contactId: string,
  isMarked: boolean,
): RecordWrite {
  return {
    type: 'contact_mark',
    id: contactId,
    payload: isMarked ? { listId, contactId } : null,
  };
}

export function createMembershipWrite(
  groupId: string,
  contactId: string,
  isMember: boolean,
): RecordWrite {
  return {
    type: 'group_membership',
    id: `${groupId}:${contactId}`,
    payload: isMember ? { groupId, contactId } : null,
  };
}

export function getLayoutId(listId: string, widthClass: WidthClass): string {
  return `${listId}:${widthClass}`;
}

export function createLayoutWrite(
  listId: string,
  widthClass: WidthClass,
  columns: ColumnSetting[],
): RecordWrite {
  return {
    type: 'list_layout',
    id: getLayoutId(listId, widthClass),
    payload: { listId, widthClass, columns },
  };
}

export function createDismissedPairWrite(
  listId: string,
  contactIds: [string, string],
): RecordWrite {
  const [contactIdA, contactIdB] = [...contactIds].sort();
  return {
    type: 'dismissed_duplicate',
    id: `${contactIdA}:${contactIdB}`,
    payload: { listId, contactIdA, contactIdB },
  };
}

/** Dismisses the entry of a value that many contacts share. */
export function createDismissedValueWrite(
  listId: string,
  matchKey: string,
): RecordWrite {
  return {
    type: 'dismissed_duplicate',
    id: uuidv5(`${listId}:${JSON.stringify(matchKey)}`, uuidv5.URL),
    payload: { listId, matchKey },
  };
}

export function createMethodWrite(
  methodId: string,
  contactId: string,
  method: MethodContent,
  order: number,
): RecordWrite {
  return {
    type: 'contact_method',
    id: methodId,
    payload: Object.assign(createMethodContent(method.kind, method), {
      contactId,
      order,
    }),
  };
}

export interface NewContact {
  id: string;
  listId: string;
  createdAt: number;
  content: ContactContent;
}

/** Returns the records of a new contact: the contact, its methods and its memberships. */
export function createContactWrites(
  { id, listId, createdAt, content }: NewContact,
  createId: () => string,
): RecordWrite[] {
  return [
    {
      type: 'contact',
      id,
      payload: {
        listId,
        givenName: content.givenName,
        middleName: content.middleName,
        familyName: content.familyName,
        company: content.company,
        title: content.title,
        photoRef: content.photoRef,
        notesRich: content.notesRich,
        custom: content.custom,
        createdAt,
        deletedAt: null,
        systemContactId: content.systemContactId,
      },
    },
    ...content.methods.map((method, order) =>
      createMethodWrite(createId(), id, method, order),
    ),
    ...uniq(content.groupIds).map(groupId =>
      createMembershipWrite(groupId, id, true),
    ),
  ];
}
