import { z } from 'zod';
import { contactPayloadSchema } from './contact';
import { customFieldPayloadSchema } from './customField';
import { layoutPayloadSchema } from './layout';
import { groupPayloadSchema, listPayloadSchema } from './list';
import { methodPayloadSchema } from './method';
import { savedSearchPayloadSchema } from './view';

const versionVectorSchema = z.record(z.string(), z.number());

/** Maps each device id to the last write counter of that device that the record includes. */
export type VersionVector = z.infer<typeof versionVectorSchema>;

export const PAYLOAD_SCHEMAS = {
  contact_list: listPayloadSchema,
  list_layout: layoutPayloadSchema,
  custom_field: customFieldPayloadSchema,
  group: groupPayloadSchema,
  saved_search: savedSearchPayloadSchema,
  contact: contactPayloadSchema,
  contact_method: methodPayloadSchema,
  contact_mark: z.object({ listId: z.string(), contactId: z.string() }),
  group_membership: z.object({ groupId: z.string(), contactId: z.string() }),
  dismissed_duplicate: z.union([
    z.object({
      listId: z.string(),
      contactIdA: z.string(),
      contactIdB: z.string(),
    }),
    // A value that so many contacts share that it is listed as one entry.
    z.object({ listId: z.string(), matchKey: z.string() }),
  ]),
  // The version of another record that lost to a concurrent edit.
  conflict: z.object({
    recordType: z.string(),
    recordId: z.string(),
    updatedAt: z.number(),
    deviceId: z.string(),
    versions: versionVectorSchema,
    payload: z.record(z.string(), z.unknown()).nullable(),
  }),
};

export type RecordType = keyof typeof PAYLOAD_SCHEMAS;
export type PayloadOf<Type extends RecordType> = z.infer<
  (typeof PAYLOAD_SCHEMAS)[Type]
>;
export type Payload = Record<string, unknown>;

export interface RecordKey {
  /** A `RecordType`, or a type that a later version of the app wrote. */
  type: string;
  id: string;
}

/** The part of a record that is the same on every device and on the server. */
export interface Envelope extends RecordKey {
  updatedAt: number;
  /** The device that wrote this version. */
  deviceId: string;
  versions: VersionVector;
  /** Null for a tombstone. */
  payload: Payload | null;
  /** Set on a tombstone that a purge wrote. */
  purged: boolean;
}

export interface StoredRecord extends Envelope {
  changeTag: string | null;
  /** When the server stored the version named by `changeTag`, by the server's clock. */
  storedAt: number | null;
  pending: boolean;
}

/**
 * A local write: the new `payload` of a record, null to delete it, or a `patch` of some of its keys.
 * A patch of a record that does not exist writes nothing.
 */
export type RecordWrite = {
  [Type in RecordType]:
    | { type: Type; id: string; payload: PayloadOf<Type> | null }
    | { type: Type; id: string; patch: Partial<PayloadOf<Type>> };
}[RecordType];

/** A write that changed a record. Undo writes `previousPayload` back. */
export interface RecordChange {
  type: RecordType;
  id: string;
  previousPayload: Payload | null;
  payload: Payload | null;
}

export function isRecordType(type: string): type is RecordType {
  return Object.hasOwn(PAYLOAD_SCHEMAS, type);
}

/** Returns whether this version of the app can read `payload` as a record of `type`. */
export function isReadablePayload(type: string, payload: unknown): boolean {
  return isRecordType(type) && PAYLOAD_SCHEMAS[type].safeParse(payload).success;
}

export interface ParentKeys {
  listId?: string;
  contactId?: string;
  groupId?: string;
}

/** Returns the ids of the records that own the readable `payload`. A conflict has the owners of its loser. */
export function getParentKeys(
  type: string,
  payload: Payload | null,
): ParentKeys {
  if (type !== 'conflict' || payload === null) {
    return payload ?? {};
  }
  const conflict = payload as PayloadOf<'conflict'>;
  const loser: ParentKeys = conflict.payload ?? {};
  return {
    listId:
      conflict.recordType === 'contact_list' ? conflict.recordId : loser.listId,
    contactId:
      conflict.recordType === 'contact' ? conflict.recordId : loser.contactId,
  };
}
