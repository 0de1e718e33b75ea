import { Contact, formatDisplayName } from '../../domain/contact';
import { CustomField, readCustomValue } from '../../domain/customField';
import type { ListSchema } from '../../domain/list';
import type { MethodContent } from '../../domain/method';
import { foldText, isBlank } from '../../domain/text';
import { extractPlainText } from '../notes/plainText';
import { BIRTHDAY_FIELD, formatDateWithoutYear } from '../records/addValues';
import { getGroupNames, hasFormatting } from '../records/exportValues';
import { formatFieldText } from '../records/fieldText';
import { escapeComponent, escapeText, escapeUri } from './contentLines';
import {
  FIELD_PROPERTY,
  FIELD_TYPE_PARAMETER,
  RICH_NOTES_PROPERTY,
  VALUE_PROPERTY,
} from './kithbookProperties';
import { TYPES_BY_LABEL } from './methodLabels';

const PROPERTIES_BY_KIND = {
  phone: 'TEL',
  email: 'EMAIL',
  url: 'URL',
  address: 'ADR',
};

export interface CardOptions {
  /** The JPEG as base64. */
  photo: string | null;
  /** Whether the card defines the list's custom fields, as the first card of a list's export does. */
  definesFields: boolean;
}

const UNLABELLED_TYPES = ['', ';TYPE=PREF'];
/** The TYPE parameter of each label that needs no X-ABLabel, without and with the preferred flag. */
const TYPE_PARAMETERS = new Map([
  ['', UNLABELLED_TYPES],
  ...[...TYPES_BY_LABEL].map(([label, types]): [string, string[]] => [
    label,
    [`;TYPE=${types.join(',')}`, `;TYPE=${types.join(',')},PREF`],
  ]),
]);

function formatMethodValue(method: MethodContent): string {
  if (method.kind === 'address') {
    const { street, city, region, postcode, country } = method;
    const components = [street, city, region, postcode, country];
    return `;;${components.map(escapeComponent).join(';')}`;
  }
  return (method.kind === 'url' ? escapeUri : escapeText)(method.value);
}

function formatMethodLines(methods: MethodContent[]): string {
  let lines = '';
  let itemCount = 0;
  for (const method of methods) {
    const { kind, label, preferred } = method;
    const types = TYPE_PARAMETERS.get(label);
    const line = `${PROPERTIES_BY_KIND[kind]}${
      (types ?? UNLABELLED_TYPES)[preferred ? 1 : 0]
    }:${formatMethodValue(method)}\r\n`;
    if (types) {
      lines += line;
    } else {
      itemCount += 1;
      const group = `item${itemCount}`;
      lines += `${group}.${line}${group}.X-ABLabel:${escapeText(label)}\r\n`;
    }
  }
  return lines;
}

function formatNameLines(contact: Contact): string {
  const { familyName, givenName, middleName, company, title } = contact;
  const components = [familyName, givenName, middleName].map(escapeComponent);
  let lines = `N:${components.join(';')};;\r\n`;
  lines += `FN:${escapeText(formatDisplayName(contact))}\r\n`;
  if (company !== '') {
    lines += `ORG:${escapeComponent(company)}\r\n`;
  }
  if (isBlank(familyName) && isBlank(givenName)) {
    lines += 'X-ABShowAs:COMPANY\r\n';
  }
  return title === '' ? lines : `${lines}TITLE:${escapeText(title)}\r\n`;
}

function formatNotesLines(notesRich: string): string {
  if (notesRich === '') {
    return '';
  }
  const plainNotes = extractPlainText(notesRich);
  const lines = plainNotes && `NOTE:${escapeText(plainNotes)}\r\n`;
  return hasFormatting(notesRich, plainNotes)
    ? `${lines}${RICH_NOTES_PROPERTY}:${escapeText(notesRich)}\r\n`
    : lines;
}

/** Returns the line of `property` up to the end of the field's name. */
function formatFieldHead(property: string, field: CustomField): string {
  const name = escapeComponent(field.name);
  return `${property};${FIELD_TYPE_PARAMETER}=${field.type}:${name}`;
}

function formatDefinitionLine(field: CustomField): string {
  const head = formatFieldHead(FIELD_PROPERTY, field);
  return `${[head, ...field.choices.map(escapeComponent)].join(';')}\r\n`;
}

/** Formats the contacts of one list as vCard 3.0. See docs/formats.md. */
export class VcardWriter {
  private readonly valueHeads: string[];
  private readonly birthdayField: CustomField | undefined;

  constructor(private readonly schema: ListSchema) {
    this.valueHeads = schema.customFields.map(field =>
      formatFieldHead(VALUE_PROPERTY, field),
    );
    this.birthdayField = schema.customFields.find(
      ({ name, type }) =>
        type === BIRTHDAY_FIELD.type &&
        foldText(name) === foldText(BIRTHDAY_FIELD.name),
    );
  }

  /** Returns the unfolded lines of the card, for `encodeFoldedLines`. */
  formatCard(contact: Contact, { photo, definesFields }: CardOptions): string {
    let lines = formatNameLines(contact) + formatMethodLines(contact.methods);
    const groupNames = getGroupNames(contact, this.schema.groups);
    if (groupNames.length > 0) {
      lines += `CATEGORIES:${groupNames.map(escapeText).join(',')}\r\n`;
    }
    lines += formatNotesLines(contact.notesRich);
    if (definesFields) {
      lines += this.schema.customFields.map(formatDefinitionLine).join('');
    }
    lines += this.formatValueLines(contact);
    if (photo !== null) {
      lines += `PHOTO;ENCODING=b;TYPE=JPEG:${photo}\r\n`;
    }
    return `BEGIN:VCARD\r\nVERSION:3.0\r\n${lines}END:VCARD\r\n`;
  }

  private formatValueLines({ custom }: Contact): string {
    const { customFields } = this.schema;
    let lines = '';
    for (let index = 0; index < customFields.length; index += 1) {
      const field = customFields[index];
      const value = readCustomValue(field, custom);
      if (value === null) {
        continue;
      }
      const text = formatFieldText(value);
      lines += `${this.valueHeads[index]};${escapeComponent(text)}\r\n`;
      // In BDAY, the years 0000 and 1604 mean that the year is unknown.
      if (field === this.birthdayField && !formatDateWithoutYear(text)) {
        lines += `BDAY:${text}\r\n`;
      }
    }
    return lines;
  }
}
