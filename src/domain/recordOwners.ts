import { PHOTO_REF_PATTERN } from './contact';
import { getParentKeys, Payload, RecordKey } from './record';

/** Returns whether records of `type` pass through Recently deleted and own other records. */
export function isOwnerType(type: string): type is 'contact' | 'contact_list' {
  return type === 'contact' || type === 'contact_list';
}

/** Returns the records whose tombstone ends the record with `payload`, which may be unreadable. */
export function getOwnerKeys(type: string, payload: Payload): RecordKey[] {
  const { listId, contactId } = getParentKeys(type, payload);
  const keys = [
    { type: 'contact_list', id: listId },
    { type: 'contact', id: contactId },
  ] as { type: unknown; id: unknown }[];
  if (type === 'dismissed_duplicate') {
    keys.push(
      { type: 'contact', id: payload.contactIdA },
      { type: 'contact', id: payload.contactIdB },
    );
  }
  // A deletion that lost has no content that names a contact or a list.
  if (type === 'conflict' && payload.payload === null) {
    keys.push({ type: payload.recordType, id: payload.recordId });
  }
  return keys.filter((key): key is RecordKey => typeof key.id === 'string');
}

/** Returns a string that identifies the record in a `Map` or a `Set`. */
export function formatRecordKey({ type, id }: RecordKey): string {
  return `${type}/${id}`;
}

/** Returns the photo of a contact, or of the contact version that a conflict holds. */
export function getPhotoRef(
  type: string,
  payload: Payload | null,
): string | null {
  const contact = type === 'conflict' ? payload?.payload : payload;
  const photoRef = (contact as Payload | null | undefined)?.photoRef;
  return typeof photoRef === 'string' && PHOTO_REF_PATTERN.test(photoRef)
    ? photoRef
    : null;
}
