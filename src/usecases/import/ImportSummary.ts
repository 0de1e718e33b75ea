import { LIMITS } from '../../domain/limits';
import type {
  RejectedValue,
  ValueProblem,
} from '../../formats/records/ImportRecord';

export type SkipReason =
  | 'noName'
  | 'groupCard'
  | 'incomplete'
  | 'tooLarge'
  | 'notesTooLong'
  | 'identical'
  | 'alreadyImported'
  | 'completed';

export const SKIP_MESSAGES: Record<SkipReason, string> = {
  noName: 'No name or company',
  groupCard: 'A group, not a contact',
  incomplete: 'The card is cut off before its end',
  tooLarge: 'Too large for one contact',
  notesTooLong: `Notes longer than ${LIMITS.notesLength.toLocaleString(
    'en-US',
  )} characters`,
  identical: 'Identical to a contact in this list',
  alreadyImported: 'Already imported from this device',
  completed: 'Picked earlier, and now updated with the missing details',
};

export const PROBLEM_MESSAGES: Record<ValueProblem, string> = {
  invalidEmail: 'Not a valid e-mail address',
  noYear: 'A date without a year',
  invalidValue: 'Doesn’t fit the field’s type',
  unknownChoice: 'Not one of the field’s choices',
  repeatedValue: 'A second value for one field',
  photoLink: 'A link to a photo, which isn’t downloaded',
  unreadablePhoto: 'The photo couldn’t be read',
  attachment: 'Kithbook doesn’t store attachments',
};

export const UNDECODABLE_MESSAGE =
  'Some characters couldn’t be read. Choose the encoding that the file was saved in.';

/** Identifies a record for the user. */
export interface RecordReference {
  /** The position among the source's records, starting at 0. */
  index: number;
  /** "Row 7" or "Card 6"; empty for a device contact. */
  location: string;
  /** The record's name, else its first phone or e-mail address. */
  name: string;
}

export interface SkippedRecord extends RecordReference {
  reason: SkipReason;
}

/** A value of an added contact that went into its notes, or was left out when `text` is empty. */
export interface ReportedValue extends RecordReference, RejectedValue {}

/** What `undoImport` needs. */
export interface ImportReceipt {
  isNewList: boolean;
  contactIds: string[];
  /** The number of methods and memberships of each of `contactIds`. */
  linkCounts: number[];
  /** No added contact was dated later than this. */
  lastUpdatedAt: number;
  groupIds: string[];
  fieldIds: string[];
}

export interface ImportSummary {
  /** Null when the import was to create a list and added nothing. */
  listId: string | null;
  /** Always `addedCount + skippedRecords.length + unreadCount`. */
  recordCount: number;
  addedCount: number;
  skippedRecords: SkippedRecord[];
  /** The records that a cancelled or failed import did not reach. */
  unreadCount: number;
  /** Why the import stopped early: a `CancelledError`, or a failure. Null when it finished. */
  stopError: Error | null;
  reportedValues: ReportedValue[];
  /** The number of added contacts whose notes hold details for which Kithbook has no field. */
  detailContactCount: number;
  hasUndecodableText: boolean;
  receipt: ImportReceipt;
}
