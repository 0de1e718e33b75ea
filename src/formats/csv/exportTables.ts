// The two sets of columns of a CSV export. See docs/formats.md.
import { Contact, formatDisplayName } from '../../domain/contact';
import { CustomField, readCustomValue } from '../../domain/customField';
import { formatLocalIsoDateTime } from '../../domain/dates';
import { UserError } from '../../domain/errors';
import type { BuiltInFieldKey, Field } from '../../domain/field';
import type { ListSchema } from '../../domain/list';
import { formatList } from '../../domain/listText';
import {
  findPreferredMethod,
  formatMethodValue,
  METHOD_KINDS,
  MethodKind,
} from '../../domain/method';
import { extractPlainText } from '../notes/plainText';
import { getGroupNames, hasFormatting } from '../records/exportValues';
import { formatFieldText } from '../records/fieldText';
import type { CsvCell } from './CsvWriter';
import {
  CONTACT_HEADERS,
  formatFieldHeader,
  formatMethodHeader,
} from './kithbookHeaders';

export interface ExportTable {
  headers: string[];
  getCells(contact: Contact): CsvCell[];
}

/** The greatest number of methods of each kind that one contact has. */
export type MethodCounts = Record<MethodKind, number>;

const NAME_KEYS = [
  'givenName',
  'middleName',
  'familyName',
  'company',
  'title',
] as const;
const VALUE_PARTS = ['value', 'label'] as const;
const TEXT_PARTS_BY_KIND = {
  phone: VALUE_PARTS,
  email: VALUE_PARTS,
  url: VALUE_PARTS,
  address: ['street', 'city', 'region', 'postcode', 'country', 'label'],
} as const;

function getCustomCell(contact: Contact, field: CustomField): CsvCell {
  const value = readCustomValue(field, contact.custom) ?? '';
  return typeof value === 'number' ? value : formatFieldText(value);
}

function listMethodHeaders(kind: MethodKind, methodCount: number): string[] {
  const parts = [...TEXT_PARTS_BY_KIND[kind], 'preferred'] as const;
  return Array.from({ length: methodCount }).flatMap((_, index) =>
    parts.map(part => formatMethodHeader(kind, index + 1, part)),
  );
}

function addMethodCells(
  cells: CsvCell[],
  { methods }: Contact,
  kind: MethodKind,
  methodCount: number,
): void {
  const parts = TEXT_PARTS_BY_KIND[kind];
  const endIndex = cells.length + methodCount * (parts.length + 1);
  for (let index = 0; index < methods.length; index += 1) {
    const method = methods[index];
    if (method.kind !== kind) {
      continue;
    }
    // The order is that of `TEXT_PARTS_BY_KIND`.
    if (kind === 'address') {
      const { street, city, region, postcode, country } = method;
      cells.push(street, city, region, postcode, country);
    } else {
      cells.push(method.value);
    }
    cells.push(method.label, method.preferred ? 'Yes' : '');
  }
  // A sync can add a method after the header is written.
  if (cells.length > endIndex) {
    throw new UserError(
      'A contact changed while the file was being made. Please try again.',
    );
  }
  while (cells.length < endIndex) {
    cells.push('');
  }
}

/** Returns the columns that hold every method and custom value, which import reads without loss. */
export function createFullTable(
  { customFields, groups }: ListSchema,
  methodCounts: MethodCounts,
): ExportTable {
  return {
    headers: [
      ...NAME_KEYS.map(key => CONTACT_HEADERS[key]),
      ...METHOD_KINDS.flatMap(kind =>
        listMethodHeaders(kind, methodCounts[kind]),
      ),
      ...customFields.map(formatFieldHeader),
      CONTACT_HEADERS.groups,
      CONTACT_HEADERS.notes,
      CONTACT_HEADERS.richNotes,
    ],
    getCells(contact) {
      const cells: CsvCell[] = NAME_KEYS.map(key => contact[key]);
      for (const kind of METHOD_KINDS) {
        addMethodCells(cells, contact, kind, methodCounts[kind]);
      }
      for (const field of customFields) {
        cells.push(getCustomCell(contact, field));
      }
      const { notesRich } = contact;
      const plainNotes = extractPlainText(notesRich);
      cells.push(
        formatList(getGroupNames(contact, groups)),
        plainNotes,
        hasFormatting(notesRich, plainNotes) ? notesRich : '',
      );
      return cells;
    },
  };
}

function getBuiltInCell(
  contact: Contact,
  key: BuiltInFieldKey,
  schema: ListSchema,
): string {
  switch (key) {
    case 'name':
      return formatDisplayName(contact);
    case 'phone':
    case 'email':
    case 'url':
    case 'address': {
      const method = findPreferredMethod(contact.methods, key);
      return method ? formatMethodValue(method) : '';
    }
    case 'city':
    case 'region':
    case 'postcode':
    case 'country':
      return findPreferredMethod(contact.methods, 'address')?.[key] ?? '';
    case 'groups':
      return formatList(getGroupNames(contact, schema.groups));
    case 'notes':
      return extractPlainText(contact.notesRich);
    case 'createdAt':
    case 'updatedAt':
      return formatLocalIsoDateTime(contact[key]);
    default:
      return contact[key];
  }
}

function getVisibleCell(
  contact: Contact,
  { key, customField }: Field,
  schema: ListSchema,
): CsvCell {
  if (customField === null) {
    return getBuiltInCell(contact, key as BuiltInFieldKey, schema);
  }
  const cell = getCustomCell(contact, customField);
  return customField.type === 'datetime' && cell !== ''
    ? formatLocalIsoDateTime(cell)
    : cell;
}

/** Returns one column for each of `fields`, with the heading and the preferred value that the table shows. */
export function createVisibleTable(
  schema: ListSchema,
  fields: Field[],
): ExportTable {
  return {
    headers: fields.map(field => field.label),
    getCells: contact =>
      fields.map(field => getVisibleCell(contact, field, schema)),
  };
}
