import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';
import type { ContactContent } from '../../domain/contact';
import type { CustomValue, CustomValues } from '../../domain/customField';
import { hasChoices } from '../../domain/fieldDraft';
import { parseList } from '../../domain/listText';
import type { MethodContent } from '../../domain/method';
import {
  parseCustomValue,
  ValueConventions,
} from '../../domain/parseCustomValue';
import {
  escapePlainText,
  extractPlainText,
} from '../../formats/notes/plainText';
import { BIRTHDAY_FIELD } from '../../formats/records/addValues';
import { parseCanonicalNumber } from '../../formats/records/fieldText';
import type {
  ImportedContact,
  ImportedValue,
  LabelledText,
} from '../../formats/records/ImportRecord';
import type { ImportSchema } from './ImportSchema';

/** Leaves exactly one preferred method of each kind: the first flagged one, else the first. */
function assignPreferredMethods(methods: MethodContent[]): void {
  const preferredByKind: Record<string, MethodContent | undefined> = {};
  for (const method of methods) {
    const current = preferredByKind[method.kind];
    if (!current || (method.preferred && !current.preferred)) {
      preferredByKind[method.kind] = method;
    }
  }
  for (const method of methods) {
    method.preferred = preferredByKind[method.kind] === method;
  }
}

function formatNoteLine({ label, text }: LabelledText): string {
  return label === '' ? text : `${label}: ${text}`;
}

/** Returns the Markdown of the record's own notes, followed by its details and rejected values. */
function composeNotes(contact: ImportedContact): string {
  const plainNotes = uniq(contact.notes).filter(Boolean).join('\n\n');
  const isRichCurrent =
    contact.richNotes !== '' &&
    (plainNotes === '' ||
      extractPlainText(contact.richNotes).trim() === plainNotes);
  const notes = isRichCurrent ? contact.richNotes : escapePlainText(plainNotes);
  const lines = [...contact.details, ...contact.rejectedValues]
    .filter(({ text }) => text !== '')
    .map(formatNoteLine);
  if (lines.length === 0) {
    return notes;
  }
  return (notes && `${notes}\n\n`) + escapePlainText(lines.join('\n'));
}

/** Converts imported contacts to the fields and groups of one list. */
export class ContactConverter {
  private readonly birthdayConventions: ValueConventions;

  constructor(
    private readonly schema: ImportSchema,
    private readonly conventions: ValueConventions,
    currentYear: number,
  ) {
    this.birthdayConventions = { ...conventions, maxYear: currentYear };
  }

  /** Returns the content without its photo. Values that do not convert join `contact.rejectedValues`. */
  convertContact(contact: ImportedContact): ContactContent {
    const custom: CustomValues = {};
    for (const value of contact.values) {
      this.convertValue(contact, value, custom);
    }
    assignPreferredMethods(contact.methods);
    const groupIds = contact.groupNames.map(name =>
      this.schema.resolveGroupId(name),
    );
    return {
      givenName: contact.givenName,
      middleName: contact.middleName,
      familyName: contact.familyName,
      company: contact.company,
      title: contact.title,
      photoRef: null,
      notesRich: composeNotes(contact),
      custom,
      systemContactId: contact.systemContactId,
      methods: contact.methods,
      groupIds: uniq(groupIds),
    };
  }

  private convertValue(
    contact: ImportedContact,
    importedValue: ImportedValue,
    custom: CustomValues,
  ): void {
    const { field, text } = importedValue;

    const value = hasChoices(field.type)
      ? this.parseChoices(importedValue)
      : this.parseValue(importedValue);
    if (value === null) {
      const problem = hasChoices(field.type) ? 'unknownChoice' : 'invalidValue';
      contact.rejectedValues.push({ label: field.name, text, problem });
      return;
    }
    const { id } = this.schema.resolveField(field);
    if (custom[id] === undefined) {
      custom[id] = value;
    } else if (!isEqual(custom[id], value)) {
      contact.rejectedValues.push({
        label: field.name,
        text,
        problem: 'repeatedValue',
      });
    }
  }

  private parseValue({
    field,
    text,
    isCanonical,
  }: ImportedValue): CustomValue | null {
    const canonicalNumber =
      isCanonical && field.type === 'number'
        ? parseCanonicalNumber(text)
        : null;
    return (
      canonicalNumber ??
      parseCustomValue(
        field,
        text,
        field === BIRTHDAY_FIELD ? this.birthdayConventions : this.conventions,
      )
    );
  }

  private parseChoices({
    field: definition,
    text,
  }: ImportedValue): CustomValue | null {
    const field = this.schema.resolveField(definition);
    this.schema.addChoices(
      field,
      field.type === 'multi' ? parseList(text) : [text],
    );
    return parseCustomValue(field, text, this.conventions);
  }
}
