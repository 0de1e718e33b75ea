import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import type { ContactName } from '../../domain/contact';
import { joinParts } from '../../domain/text';
import type { NameFormat } from './labelSettings';

/** The cleaned name parts of one contact. */
export interface Addressee extends ContactName {
  title: string;
  /** The lines of the chosen custom field; empty without one. */
  customLines: string[];
}

/** A larger household with one family name is "The Anand family". */
const MAX_LISTED_NAME_COUNT = 3;

function isPerson({ givenName, familyName }: Addressee): boolean {
  return givenName !== '' || familyName !== '';
}

/** Returns "A", "A and B" or "A, B and C". */
function formatList(names: string[]): string {
  return joinParts(
    [names.slice(0, -1).join(', '), names[names.length - 1] ?? ''],
    ' and ',
  );
}

function formatName(
  givenNames: string,
  familyName: string,
  format: NameFormat,
): string {
  return format === 'lastFirst'
    ? joinParts([familyName, givenNames], ', ')
    : joinParts([givenNames, familyName], ' ');
}

function formatPerson(person: Addressee, format: NameFormat): string {
  const givenNames = joinParts([person.givenName, person.middleName], ' ');
  return formatName(givenNames, person.familyName, format);
}

/** Names `people` who have the same family name. */
function formatFamily(people: Addressee[], format: NameFormat): string {
  const { familyName } = people[0];
  const givenNames = people.map(person => person.givenName);
  if (people.length === 1) {
    return formatPerson(people[0], format);
  }
  const isUnlisted =
    people.length > MAX_LISTED_NAME_COUNT || givenNames.includes('');
  return isUnlisted && familyName !== ''
    ? `The ${familyName} family`
    : formatName(formatList(givenNames), familyName, format);
}

function formatAddresseeLines(
  addressee: Addressee,
  format: NameFormat,
): string[] {
  const { company, title, customLines } = addressee;
  if (customLines.length > 0) {
    return customLines;
  }
  if (!isPerson(addressee) || (format === 'companyOnly' && company !== '')) {
    return [company];
  }
  return [
    formatPerson(addressee, format),
    format === 'withTitle' ? title : '',
    format === 'withTitle' || format === 'withCompany' ? company : '',
  ];
}

function formatHouseholdLines(
  members: Addressee[],
  format: NameFormat,
): string[] {
  const hasPersonalName = (member: Addressee) =>
    isPerson(member) &&
    member.customLines.length === 0 &&
    !(format === 'companyOnly' && member.company !== '');
  const people = uniqBy(
    members.filter(hasPersonalName),
    person => `${person.givenName}\n${person.familyName}`,
  );
  const families = groupBy(people, person => person.familyName);
  const names = uniq([
    ...Object.values(families).map(family => formatFamily(family, format)),
    ...members
      .filter(member => !hasPersonalName(member))
      .map(member => formatAddresseeLines(member, format).join(' ')),
  ]);
  const { company } = members[0];
  const printsCompany =
    (format === 'withCompany' || format === 'withTitle') &&
    members.every(member => member.company === company);
  return printsCompany
    ? [formatList(names.filter(name => name !== company)), company]
    : [formatList(names)];
}

/** Returns the lines above the address, for one contact or for the `members` of a household. */
export function formatNameLines(
  members: Addressee[],
  format: NameFormat,
): string[] {
  const lines =
    members.length === 1
      ? formatAddresseeLines(members[0], format)
      : formatHouseholdLines(members, format);
  return lines.filter(Boolean);
}
