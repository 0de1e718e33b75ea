// The rules by which every source fills an `ImportedContact`.
import { isValidEmail, MethodContent } from '../../domain/method';
import { foldText } from '../../domain/text';
import type { FieldDefinition, ImportedContact } from './ImportRecord';

export const BIRTHDAY_FIELD: FieldDefinition = {
  name: 'Birthday',
  type: 'date',
  choices: [],
};

const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );
/** Outlook writes 0/0/00 for no date. */
const NO_DATE = /^[0./-]*$/;
/** Apple writes the year 1604, and some Android versions 0000, for a birthday without a year. */
const DATE_WITHOUT_YEAR = /^(?:--|(?:1604|0000)-?)(\d\d)-?(\d\d)(?:T|$)/;

const IGNORED_GROUP_NAMES = ['', 'myContacts', '* myContacts', '* My Contacts'];
const NAMED_ADDRESS = /(?:^|[,;\n])[^;<>@\n]{0,100}<([^<>]*)>/g;

export function addDetail(
  contact: ImportedContact,
  label: string,
  text: string,
): void {
  const trimmedText = text.trim();
  if (trimmedText !== '') {
    contact.details.push({ label, text: trimmedText });
  }
}

/** Spares most dates the patterns, which are slow without a JIT. */
function isRecentDate(text: string): boolean {
  return text.startsWith('19') || text.startsWith('20');
}

/** Returns "17 March" for `--03-17` and its other spellings, and null for any other text. */
export function formatDateWithoutYear(text: string): string | null {
  if (isRecentDate(text)) {
    return null;
  }
  const match = DATE_WITHOUT_YEAR.exec(text);
  const monthName = match && MONTH_NAMES[Number(match[1]) - 1];
  return monthName ? `${Number(match[2])} ${monthName}` : null;
}

export function addBirthday(contact: ImportedContact, text: string): void {
  const dayAndMonth = formatDateWithoutYear(text);
  if (dayAndMonth !== null) {
    contact.rejectedValues.push({
      label: BIRTHDAY_FIELD.name,
      text: dayAndMonth,
      problem: 'noYear',
    });
  } else if (isRecentDate(text) || !NO_DATE.test(text)) {
    contact.values.push({ field: BIRTHDAY_FIELD, text, isCanonical: false });
  }
}

/** Adds a birthday from its parts, each of which is digits or empty. */
export function addBirthdayParts(
  contact: ImportedContact,
  year: string,
  month: string,
  day: string,
): void {
  const monthAndDay = `${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  addBirthday(
    contact,
    month === '' && day === '' ? year : `${year || '-'}-${monthAndDay}`,
  );
}

/** Returns the addresses of "a@example.com; Bo <b@example.com>", or none when one of them is invalid. */
function parseEmailList(text: string): string[] {
  const addresses = text
    .replace(NAMED_ADDRESS, ';$1')
    .split(/[,;\n]/)
    .map(part => part.trim())
    .filter(address => address !== '');
  return addresses.every(isValidEmail) ? addresses : [];
}

function hasAddressPart(method: MethodContent): boolean {
  const { street, city, region, postcode, country } = method;
  return (street || city || region || postcode || country) !== '';
}

/** Adds `method`, whose texts are trimmed, unless it is empty. An invalid e-mail address is rejected. */
export function addMethod(
  contact: ImportedContact,
  method: MethodContent,
): void {
  const { kind, value } = method;
  if (value === '' && !hasAddressPart(method)) {
    return;
  }
  if (kind !== 'email' || isValidEmail(value)) {
    contact.methods.push(method);
    return;
  }
  const addresses = parseEmailList(value);
  for (const address of addresses) {
    contact.methods.push({ ...method, value: address });
  }
  if (addresses.length === 0) {
    contact.rejectedValues.push({
      label: 'E-mail',
      text: value,
      problem: 'invalidEmail',
    });
  }
}

/** Adds the group `name`, except Google's group of all contacts. Google marks its own groups with "* ". */
export function addGroupName(contact: ImportedContact, name: string): void {
  if (name === '* starred') {
    contact.groupNames.push('Starred');
  } else if (!IGNORED_GROUP_NAMES.includes(name)) {
    contact.groupNames.push(name);
  }
}

function splitWords(text: string): string[] {
  return foldText(text).split(/[\s,.()"']+/);
}

/**
 * Applies a name that is not split into parts. Call it last: it fills the name of a contact that has
 * none, with the last word as the family name, and is otherwise kept only if it has words of its own.
 */
export function addFullName(contact: ImportedContact, fullName: string): void {
  const { givenName, middleName, familyName, company } = contact;
  if (
    fullName === '' ||
    fullName === `${givenName} ${familyName}` ||
    fullName === company
  ) {
    return;
  }
  if (givenName + middleName + familyName === '') {
    const words = fullName.split(/\s+/);
    contact.familyName = words.pop() ?? '';
    contact.givenName = words.join(' ');
    return;
  }
  const knownWords = new Set(
    splitWords(
      [givenName, middleName, familyName, company, familyName + givenName]
        .concat(contact.details.map(detail => detail.text))
        .join(' '),
    ),
  );
  if (splitWords(fullName).some(word => word !== '' && !knownWords.has(word))) {
    addDetail(contact, 'Display name', fullName);
  }
}
