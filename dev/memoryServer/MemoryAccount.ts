import { createHash, randomUUID } from 'node:crypto';
import isEqual from 'lodash/isEqual';
import type { ApiSchemas } from '../../src/api/responseSchemas';
import { formatRecordKey, getPhotoRef } from '../../src/domain/recordOwners';

type Envelope = ApiSchemas['RecordEnvelope'];
type StoredRecord = ApiSchemas['StoredRecord'];

const MAX_CLOCK_SKEW_MS = 5 * 60_000;
const MAX_PAYLOAD_BYTES = 1024 * 1024;
const TYPES_WITHOUT_CONFLICTS = [
  'conflict',
  'contact_mark',
  'list_layout',
  'group_membership',
];

function getCounter(record: Envelope): number {
  return record.versions[record.deviceId];
}

function includesVersion(record: Envelope, other: Envelope): boolean {
  return record.versions[other.deviceId] >= getCounter(other);
}

function isNewer(record: Envelope, other: Envelope): boolean {
  if (record.updatedAt !== other.updatedAt) {
    return record.updatedAt > other.updatedAt;
  }
  if (!record.payload !== !other.payload) {
    return other.payload === null;
  }
  return record.deviceId >= other.deviceId;
}

function getVersionId(record: Envelope): string {
  const { type, id, deviceId } = record;
  return createHash('sha256')
    .update([type, id, deviceId, getCounter(record)].join('\0'))
    .digest('hex')
    .slice(0, 32);
}

function validateRecord(record: Envelope): ApiSchemas['RecordError'] | null {
  if (!/^[ -~]{1,200}$/.test(record.id) || !(getCounter(record) >= 1)) {
    const message = 'id or versions is invalid';
    return { httpStatus: 400, code: 'invalid_record', message };
  }
  if (Buffer.byteLength(JSON.stringify(record.payload)) > MAX_PAYLOAD_BYTES) {
    const message = `payload exceeds ${MAX_PAYLOAD_BYTES} bytes`;
    return { httpStatus: 413, code: 'record_too_large', message };
  }
  return null;
}

export interface AccountData {
  /** In the order in which they were stored. */
  records: Map<string, StoredRecord>;
  /** Every tag ever issued, in order. */
  tags: string[];
  /** The conflict that a version caused, by winning or by losing. */
  conflictIdsByVersionId: Map<string, string>;
  photos: Map<string, Buffer>;
}

/** One account's records under the rules of docs/sync.md. */
export class MemoryAccount {
  readonly accountId = randomUUID();
  data: AccountData = {
    records: new Map(),
    tags: [],
    conflictIdsByVersionId: new Map(),
    photos: new Map(),
  };

  constructor(readonly email: string) {}

  getLatestTag(): string | null {
    return this.data.tags.at(-1) ?? null;
  }

  isKnownTag(tag: string | null | undefined): boolean {
    return !tag || this.data.tags[parseInt(tag, 10) - 1] === tag;
  }

  getRecordsAfter(tag: string | null): StoredRecord[] {
    return [...this.data.records.values()].filter(
      record => parseInt(record.changeTag, 10) > parseInt(tag ?? '0', 10),
    );
  }

  getMissingPhotos(): string[] {
    const hashes = [...this.data.records.values()].flatMap(
      ({ type, payload }) => getPhotoRef(type, payload) ?? [],
    );
    return [...new Set(hashes)].filter(hash => !this.data.photos.has(hash));
  }

  pushPhoto({ hash, data }: ApiSchemas['PhotoUpload']) {
    const bytes = Buffer.from(data, 'base64');
    if (createHash('sha256').update(bytes).digest('hex') !== hash) {
      const message = 'hash is not the SHA-256 of data';
      const error = { code: 'hash_mismatch', message } as const;
      return { hash, status: 'rejected', error } as const;
    }
    this.data.photos.set(hash, bytes);
    return { hash, status: 'stored' } as const;
  }

  pushRecord(record: Envelope, now: number): ApiSchemas['RecordResult'] {
    const { type, id } = record;
    const error = validateRecord(record);
    if (error) {
      return { status: 'rejected', type, id, error };
    }
    const current = this.data.records.get(formatRecordKey(record));
    if (current && includesVersion(current, record)) {
      const conflict = this.findConflict(record);
      return { status: 'superseded', type, id, current, conflict };
    }
    const correctedUpdatedAt = Math.max(now, (current?.updatedAt ?? 0) + 1);
    if (
      record.updatedAt > Math.max(now + MAX_CLOCK_SKEW_MS, correctedUpdatedAt)
    ) {
      const message = 'updatedAt is more than 5 minutes ahead';
      const clockError = {
        httpStatus: 422,
        code: 'clock_ahead',
        message,
        correctedUpdatedAt,
      } as const;
      return { status: 'rejected', type, id, error: clockError };
    }
    if (current && !isNewer(record, current)) {
      const conflict = this.keepLoser(current, record, now);
      return { status: 'superseded', type, id, current, conflict };
    }
    const conflict = current && this.keepLoser(record, current, now);
    const { changeTag, storedAt } = this.storeRecord(record, now);
    return { status: 'accepted', type, id, changeTag, storedAt, conflict };
  }

  private findConflict(record: Envelope): StoredRecord | undefined {
    const id = this.data.conflictIdsByVersionId.get(getVersionId(record));
    return this.data.records.get(`conflict/${id}`);
  }

  private keepLoser(winner: Envelope, loser: Envelope, now: number) {
    if (
      TYPES_WITHOUT_CONFLICTS.includes(loser.type) ||
      winner.purged ||
      loser.purged ||
      includesVersion(winner, loser) ||
      isEqual(winner.payload, loser.payload)
    ) {
      return undefined;
    }
    const { type: recordType, id: recordId, updatedAt } = loser;
    const { deviceId, versions, payload } = loser;
    const id = getVersionId(loser);
    this.data.conflictIdsByVersionId.set(id, id).set(getVersionId(winner), id);
    const conflict = {
      type: 'conflict',
      id,
      updatedAt,
      deviceId: 'server',
      versions: { server: 1 },
      payload: { recordType, recordId, updatedAt, deviceId, versions, payload },
      purged: false,
    };
    return this.findConflict(loser) ?? this.storeRecord(conflict, now);
  }

  private storeRecord(record: Envelope, storedAt: number): StoredRecord {
    const { records, tags } = this.data;
    const changeTag = `${tags.length + 1}-${randomUUID().slice(0, 8)}`;
    const storedRecord = { ...record, changeTag, storedAt };
    tags.push(changeTag);
    records.delete(formatRecordKey(record));
    records.set(formatRecordKey(record), storedRecord);
    return storedRecord;
  }
}
