import { Contact, formatDisplayName } from '../../domain/contact';
import { CustomField, readCustomValue } from '../../domain/customField';
import type { ListSchema } from '../../domain/list';
import type { MethodContent } from '../../domain/method';
import { foldText, isBlank } from '../../domain/text';
import { extractPlainText } from '../notes/plainText';
import { BIRTHDAY_FIELD, formatDateWithoutYear } from '../records/addValues';
import { getGroupNames, hasFormatting } from '../records/exportValues';
import { formatFieldText } from '../records/fieldText';
import {
  escapeComponent,
  escapeText,
  escapeUri,
  foldAsciiLine,
  foldLine,
} from './contentLines';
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

function formatMethodValue(method: MethodContent): string {
  if (method.kind === 'address') {
    const { street, city, region, postcode, country } = method;
    const components = [street, city, region, postcode, country];
    return `;;${components.map(escapeComponent).join(';')}`;
  }
  return (method.kind === 'url' ? escapeUri : escapeText)(method.value);
}

function addMethodLines(lines: string[], methods: MethodContent[]): void {
  let itemCount = 0;
  for (const method of methods) {
    const labelTypes = TYPES_BY_LABEL.get(method.label);
    let types = labelTypes?.join(',') ?? '';
    if (method.preferred) {
      types += types === '' ? 'PREF' : ',PREF';
    }
    const line = `${PROPERTIES_BY_KIND[method.kind]}${
      types && `;TYPE=${types}`
    }:${formatMethodValue(method)}`;
    if (labelTypes || method.label === '') {
      lines.push(line);
    } else {
      itemCount += 1;
      lines.push(
        `item${itemCount}.${line}`,
        `item${itemCount}.X-ABLabel:${escapeText(method.label)}`,
      );
    }
  }
}

function addNameLines(lines: string[], contact: Contact): void {
  const { familyName, givenName, middleName, company, title } = contact;
  lines.push(
    `N:${[familyName, givenName, middleName].map(escapeComponent).join(';')};;`,
    `FN:${escapeText(formatDisplayName(contact))}`,
  );
  if (company !== '') {
    lines.push(`ORG:${escapeComponent(company)}`);
  }
  if (isBlank(familyName + givenName)) {
    lines.push('X-ABShowAs:COMPANY');
  }
  if (title !== '') {
    lines.push(`TITLE:${escapeText(title)}`);
  }
}

function addNotesLines(lines: string[], notesRich: string): void {
  const plainNotes = extractPlainText(notesRich);
  if (plainNotes !== '') {
    lines.push(`NOTE:${escapeText(plainNotes)}`);
  }
  if (hasFormatting(notesRich, plainNotes)) {
    lines.push(`${RICH_NOTES_PROPERTY}:${escapeText(notesRich)}`);
  }
}

/** Returns the line of `property` up to the end of the field's name. */
function formatFieldHead(property: string, field: CustomField): string {
  const name = escapeComponent(field.name);
  return `${property};${FIELD_TYPE_PARAMETER}=${field.type}:${name}`;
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

  formatCard(contact: Contact, { photo, definesFields }: CardOptions): string {
    const lines: string[] = [];
    addNameLines(lines, contact);
    addMethodLines(lines, contact.methods);
    const groupNames = getGroupNames(contact, this.schema.groups);
    if (groupNames.length > 0) {
      lines.push(`CATEGORIES:${groupNames.map(escapeText).join(',')}`);
    }
    addNotesLines(lines, contact.notesRich);
    if (definesFields) {
      this.addDefinitionLines(lines);
    }
    this.addValueLines(lines, contact);
    const foldedLines = lines.map(foldLine);
    if (photo !== null) {
      foldedLines.push(foldAsciiLine(`PHOTO;ENCODING=b;TYPE=JPEG:${photo}`));
    }
    const content = foldedLines.join('\r\n');
    return `BEGIN:VCARD\r\nVERSION:3.0\r\n${content}\r\nEND:VCARD\r\n`;
  }

  private addDefinitionLines(lines: string[]): void {
    for (const field of this.schema.customFields) {
      const head = formatFieldHead(FIELD_PROPERTY, field);
      lines.push([head, ...field.choices.map(escapeComponent)].join(';'));
    }
  }

  private addValueLines(lines: string[], contact: Contact): void {
    this.schema.customFields.forEach((field, index) => {
      const value = readCustomValue(field, contact.custom);
      if (value === null) {
        return;
      }
      const text = formatFieldText(value);
      lines.push(`${this.valueHeads[index]};${escapeComponent(text)}`);
      // In BDAY, the years 0000 and 1604 mean that the year is unknown.
      if (field === this.birthdayField && !formatDateWithoutYear(text)) {
        lines.push(`BDAY:${text}`);
      }
    });
  }
}
