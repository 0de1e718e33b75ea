import clamp from 'lodash/clamp';
import { formatDisplayName, hasRequiredName } from '../../domain/contact';
import { isDiskFullError } from '../../domain/errors';
import { formatMethodValue } from '../../domain/method';
import { reportProgress, TaskControl } from '../../domain/progress';
import type {
  ImportedContact,
  ImportedGroup,
  ImportRecord,
} from '../../formats/records/ImportRecord';
import type { PhotoStore } from '../../services/PhotoStore';
import type { ContactConverter } from './ContactConverter';
import type { ExistingContacts } from './ExistingContacts';
import { findSizeProblem } from './findSizeProblem';
import type {
  RecordReference,
  ReportedValue,
  SkippedRecord,
  SkipReason,
} from './ImportSummary';
import type { ImportWriter, PendingContact } from './ImportWriter';

/** Each commit rewrites most of the name index and waits for the disk, so a large import has larger batches. */
const TARGET_BATCH_COUNT = 10;
const MIN_BATCH_SIZE = 400;
/** Bounds the time for which one transaction occupies the database. */
const MAX_BATCH_SIZE = 1600;
const MAX_BATCH_LENGTH = 2_000_000;
const MAX_REPORTED_LENGTH = 200;

export interface SourceRecord {
  record: ImportRecord;
  /** "Row 7" or "Card 6"; empty for a device contact. */
  location: string;
}

interface BatchEntry extends PendingContact {
  reportedValues: ReportedValue[];
  hasDetails: boolean;
}

export interface ImportJobOptions {
  photos: PhotoStore;
  converter: ContactConverter;
  writer: ImportWriter;
  existingContacts: ExistingContacts;
  shouldSkipIdentical: boolean;
  recordCount: number;
  control: TaskControl;
}

export function getRecordName(record: ImportRecord): string {
  if (record.type !== 'contact') {
    return record.name;
  }
  const [method] = record.methods;
  return formatDisplayName(record) || (method ? formatMethodValue(method) : '');
}

/** Adds or skips each record of one import. Its results cover committed contacts only. */
export class ImportJob {
  readonly skippedRecords: SkippedRecord[] = [];
  readonly reportedValues: ReportedValue[] = [];
  detailContactCount = 0;
  private readonly groups: ImportedGroup[] = [];
  private batch: BatchEntry[] = [];
  private batchLength = 0;
  private readCount = 0;

  constructor(private readonly options: ImportJobOptions) {}

  async addRecords(records: SourceRecord[]): Promise<void> {
    const { control, recordCount } = this.options;
    const batchSize = clamp(
      Math.ceil(recordCount / TARGET_BATCH_COUNT),
      MIN_BATCH_SIZE,
      MAX_BATCH_SIZE,
    );
    for (const { record, location } of records) {
      const reason = await this.addRecord(record, location);
      if (reason !== null) {
        this.skippedRecords.push({
          ...this.createReference(record, location),
          reason,
        });
      }
      this.readCount += 1;
      if (
        this.readCount % batchSize === 0 ||
        this.batchLength > MAX_BATCH_LENGTH
      ) {
        await this.commitBatch();
        reportProgress(control, this.readCount, recordCount);
      }
    }
  }

  async finish(): Promise<void> {
    await this.commitBatch();
    for (const group of this.groups) {
      await this.options.writer.writeGroup(group);
    }
  }

  private createReference(
    record: ImportRecord,
    location: string,
  ): RecordReference {
    const name = getRecordName(record).slice(0, MAX_REPORTED_LENGTH);
    return { index: this.readCount, location, name };
  }

  /** Returns why `record` is skipped, or null when it has joined the batch. */
  private async addRecord(
    record: ImportRecord,
    location: string,
  ): Promise<SkipReason | null> {
    const { converter, existingContacts, shouldSkipIdentical } = this.options;
    if (record.type === 'damaged') {
      return record.reason;
    }
    if (record.type === 'group') {
      this.groups.push(record);
      return 'groupCard';
    }
    if (!hasRequiredName(record)) {
      return 'noName';
    }
    const { systemContactId } = record;
    const partialId = existingContacts.findPartialContactId(systemContactId);
    if (!partialId && existingContacts.hasSystemContact(systemContactId)) {
      return 'alreadyImported';
    }
    const photoRef =
      record.photo && (await this.storePhoto(record, record.photo));
    const content = converter.convertContact(record);
    content.photoRef = photoRef;
    const sizeProblem = findSizeProblem(content);
    if (sizeProblem !== null) {
      return sizeProblem;
    }
    if (partialId) {
      const { writer } = this.options;
      const isChanged = await writer.completeContact(partialId, content);
      return isChanged ? 'completed' : 'alreadyImported';
    }
    if (
      shouldSkipIdentical &&
      existingContacts.hasIdenticalContact(content, photoRef !== null)
    ) {
      return 'identical';
    }
    this.batchLength += content.notesRich.length;
    this.batch.push({
      content,
      uid: record.uid,
      hasDetails: record.details.length > 0,
      reportedValues: record.rejectedValues.map(value => ({
        ...this.createReference(record, location),
        ...value,
        text: value.text.slice(0, MAX_REPORTED_LENGTH),
      })),
    });
    return null;
  }

  private async storePhoto(
    contact: ImportedContact,
    photo: NonNullable<ImportedContact['photo']>,
  ): Promise<string | null> {
    const { photos, control, recordCount } = this.options;
    reportProgress(control, this.readCount, recordCount);
    try {
      return await ('base64' in photo
        ? photos.addImageBytes(photo.base64)
        : photos.addImage(photo.source));
    } catch (error) {
      if (isDiskFullError(error)) {
        throw error;
      }
      contact.rejectedValues.push({
        label: 'Photo',
        text: '',
        problem: 'unreadablePhoto',
      });
      return null;
    }
  }

  private async commitBatch(): Promise<void> {
    const { batch } = this;
    this.batch = [];
    this.batchLength = 0;
    await this.options.writer.writeContacts(batch);
    for (const { reportedValues, hasDetails } of batch) {
      reportedValues.forEach(value => this.reportedValues.push(value));
      this.detailContactCount += hasDetails ? 1 : 0;
    }
  }
}
