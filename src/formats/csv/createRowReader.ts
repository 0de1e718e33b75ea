import {
  addBirthday,
  addBirthdayParts,
  addDetail,
  addFullName,
  addGroupName,
} from '../records/addValues';
import { parseList } from '../../domain/listText';
import {
  createImportedContact,
  ImportedContact,
} from '../records/ImportRecord';
import type { ColumnMapping } from './ColumnMapping';
import { CsvColumn, isCellEmpty } from './CsvColumn';
import {
  GOOGLE_SEPARATOR,
  groupMethodColumns,
  readMethodColumns,
} from './methodColumns';

const GOOGLE_HEADER = /^(\S+ \d+ - (Value|Formatted)|Group Membership)$/i;
/** "Venn, Marisol" or "de la Cruz, Ana", but not "Acme, Inc.". */
const FAMILY_NAME_FIRST =
  /^([^,]+), *(?! |(?:Inc|LL[CP]|Ltd|PLC|GmbH)\b)([^,]+)$/i;
const NAME_SUFFIX = /,? ([JS]r|I{2,3}|IV|Ph\.?D|M\.?D|DDS|MBA|CPA|Esq)\.?$/;
/** The name cell of the row of sums that ends a spreadsheet. */
const TOTAL_LABEL = /^((grand )?totals?|summe|gesamt|totaal):?$/i;

function isGoogleColumn(
  { header, samples }: CsvColumn,
  { target }: ColumnMapping,
): boolean {
  if (header === 'Labels') {
    return samples.some(sample => sample.includes(GOOGLE_SEPARATOR));
  }
  // A custom field can have a header like Google's, from an earlier import.
  return target !== 'field' && GOOGLE_HEADER.test(header);
}

function readFullName(contact: ImportedContact, fullName: string): void {
  const { givenName, middleName, familyName, company, methods } = contact;
  if (givenName + middleName + familyName !== '' || fullName === company) {
    addFullName(contact, fullName);
    return;
  }
  if (methods.length === 0 && TOTAL_LABEL.test(fullName)) {
    return;
  }
  const suffix = NAME_SUFFIX.exec(fullName);
  const name = fullName.slice(0, suffix?.index);
  addDetail(contact, 'Name suffix', suffix?.[0].replace(',', '') ?? '');
  const match = FAMILY_NAME_FIRST.exec(name);
  if (match) {
    contact.familyName = match[1].trim();
    contact.givenName = match[2];
  } else {
    addFullName(contact, name);
  }
}

/** Returns the function that turns the cells of one record into a contact. */
export function createRowReader(
  columns: CsvColumn[],
  mappings: ColumnMapping[],
): (cells: string[]) => ImportedContact {
  const isGoogle = columns.some((column, index) =>
    isGoogleColumn(column, mappings[index]),
  );
  const methodGroups = groupMethodColumns(mappings);
  const otherColumns = columns
    .map((column, index) => ({ column, index, mapping: mappings[index] }))
    .filter(({ mapping }) => !['method', 'ignore'].includes(mapping.target));
  const placeholderColumns = columns
    .map((column, index) => ({ column, index }))
    .filter(({ column }) => column.placeholder);

  return rawCells => {
    const cells = [...rawCells];
    for (const { column, index } of placeholderColumns) {
      cells[index] = isCellEmpty(column, cells[index] ?? '')
        ? ''
        : cells[index];
    }
    const contact = createImportedContact();
    const parts = { fullName: '', birthYear: '', birthMonth: '', birthDay: '' };
    for (const { column, index, mapping } of otherColumns) {
      const text = cells[index];
      if (!text) {
        continue;
      }
      switch (mapping.target) {
        case 'givenName':
        case 'middleName':
        case 'familyName':
        case 'company':
        case 'title':
        case 'richNotes':
          contact[mapping.target] += contact[mapping.target]
            ? ` ${text}`
            : text;
          break;
        case 'fullName':
        case 'birthYear':
        case 'birthMonth':
        case 'birthDay':
          parts[mapping.target] += parts[mapping.target] ? ` ${text}` : text;
          break;
        case 'birthday':
          addBirthday(contact, text);
          break;
        case 'groups':
          for (const name of isGoogle
            ? text.split(GOOGLE_SEPARATOR)
            : parseList(text)) {
            addGroupName(contact, name.trim());
          }
          break;
        case 'notes':
          contact.notes.push(text);
          break;
        case 'detail':
          addDetail(contact, column.header, text);
          break;
        case 'field':
          contact.values.push({
            field: mapping.field,
            text,
            isCanonical: mapping.isCanonical,
          });
          break;
      }
    }
    for (const group of methodGroups) {
      if (group.parts.some(({ index }) => cells[index])) {
        readMethodColumns(contact, group, cells, isGoogle);
      }
    }
    if (parts.birthYear || parts.birthMonth || parts.birthDay) {
      addBirthdayParts(
        contact,
        parts.birthYear,
        parts.birthMonth,
        parts.birthDay,
      );
    }
    readFullName(contact, parts.fullName);
    return contact;
  };
}
