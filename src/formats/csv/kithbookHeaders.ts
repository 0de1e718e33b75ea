// The headers of Kithbook's own CSV. See docs/formats.md.
import upperFirst from 'lodash/upperFirst';
import { FIELD_TYPES, FieldType } from '../../domain/customField';
import type { MethodKind } from '../../domain/method';
import { formatList, parseList } from '../../domain/listText';
import { METHOD_KIND_NAMES } from '../../domain/methodLabels';
import type { FieldDefinition } from '../records/ImportRecord';
import type { MethodPart } from './ColumnMapping';

export const CONTACT_HEADERS = {
  givenName: 'First name',
  middleName: 'Middle name',
  familyName: 'Last name',
  company: 'Company',
  title: 'Job title',
  /** Cells come from `formatList`. */
  groups: 'Groups',
  notes: 'Notes',
  richNotes: 'Notes (formatted)',
} as const;

const FIELD_TYPE_NAMES: Record<FieldType, string> = {
  text: 'text',
  multiline: 'multiline text',
  number: 'number',
  date: 'date',
  datetime: 'date and time',
  bool: 'yes/no',
  single: 'single choice',
  multi: 'multiple choice',
};

/** An opening bracket in a field's name is doubled, so the first single one starts the type. */
const FIELD_HEADER = /^((?:[^[]|\[\[)+) \[([a-z/ ]+)(?:: ([^]*))?\]$/;

/** Returns "Phone 2" or "Address 1 City". `number` starts at 1. A `preferred` cell is "Yes" or empty. */
export function formatMethodHeader(
  kind: MethodKind,
  number: number,
  part: MethodPart,
): string {
  const name = `${METHOD_KIND_NAMES[kind]} ${number}`;
  return part === 'value' ? name : `${name} ${upperFirst(part)}`;
}

/** Returns "Tier [single choice: A; B]". Import creates the field of such a header even when its column is empty. */
export function formatFieldHeader(field: FieldDefinition): string {
  const { name, type, choices } = field;
  const choiceList = choices.length > 0 ? `: ${formatList(choices)}` : '';
  return `${name.replace(/\[/g, '[[')} [${
    FIELD_TYPE_NAMES[type]
  }${choiceList}]`;
}

/** Returns the field of a header that states its type, or null. */
export function parseFieldHeader(header: string): FieldDefinition | null {
  const match = FIELD_HEADER.exec(header);
  const type = FIELD_TYPES.find(
    candidate => FIELD_TYPE_NAMES[candidate] === match?.[2],
  );
  return match && type
    ? {
        name: match[1].replace(/\[\[/g, '['),
        type,
        choices: parseList(match[3] ?? ''),
      }
    : null;
}
