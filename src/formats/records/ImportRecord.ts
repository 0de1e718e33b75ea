// What every import source produces: text that has not yet been checked against a list.
import type { CustomField } from '../../domain/customField';
import type { MethodContent } from '../../domain/method';

export type FieldDefinition = Pick<CustomField, 'name' | 'type' | 'choices'>;

export interface ImportedValue {
  field: FieldDefinition;
  text: string;
  /** True when `text` came from `formatFieldText`, so that no locale applies. */
  isCanonical: boolean;
}

export interface LabelledText {
  label: string;
  text: string;
}

export type ValueProblem =
  | 'invalidEmail'
  | 'noYear'
  | 'invalidValue'
  | 'unknownChoice'
  | 'repeatedValue'
  | 'photoLink'
  | 'unreadablePhoto'
  | 'attachment';

/** A value that cannot be stored where it belongs. The notes keep `text` unless it is empty. */
export interface RejectedValue extends LabelledText {
  problem: ValueProblem;
}

export interface ImportedContact {
  type: 'contact';
  givenName: string;
  middleName: string;
  familyName: string;
  company: string;
  title: string;
  methods: MethodContent[];
  groupNames: string[];
  values: ImportedValue[];
  /** Plain text. */
  notes: string[];
  /** Markdown from a Kithbook export. It replaces `notes` while both show the same text. */
  richNotes: string;
  /** Details for which Kithbook has no field. They are appended to the notes. */
  details: LabelledText[];
  rejectedValues: RejectedValue[];
  photo: { base64: string } | { source: string } | null;
  /** The id by which group cards refer to the contact. */
  uid: string;
  systemContactId: string | null;
}

export interface ImportedGroup {
  type: 'group';
  name: string;
  memberUids: string[];
}

export interface DamagedRecord {
  type: 'damaged';
  name: string;
  reason: 'incomplete' | 'tooLarge';
}

export type ImportRecord = ImportedContact | ImportedGroup | DamagedRecord;

export function createImportedContact(): ImportedContact {
  return {
    type: 'contact',
    givenName: '',
    middleName: '',
    familyName: '',
    company: '',
    title: '',
    methods: [],
    groupNames: [],
    values: [],
    notes: [],
    richNotes: '',
    details: [],
    rejectedValues: [],
    photo: null,
    uid: '',
    systemContactId: null,
  };
}
