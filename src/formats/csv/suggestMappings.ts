import { isValidEmail } from '../../domain/method';
import { createUniqueName } from '../../domain/names';
import { foldText } from '../../domain/text';
import type { FieldDefinition } from '../records/ImportRecord';
import type { ColumnMapping, MethodMapping } from './ColumnMapping';
import type { CsvColumn } from './CsvColumn';
import { isPhoneNumber } from './findLayout';
import { LABELS_BY_WORD, PERSON_WORDS } from './headerAliases';
import { parseFieldHeader } from './kithbookHeaders';
import { getHeaderAlias, recognizeHeader } from './recognizeHeader';

type Suggestion = ColumnMapping | null;

const SINGLE_COLUMN_TARGETS = new Set([
  'givenName',
  'middleName',
  'familyName',
  'fullName',
  'company',
  'title',
  'birthday',
]);

const FORM_OF_ADDRESS =
  /^(Mrs?|Ms|Miss|Mx|Dr|Prof|Rev|Sir|M|Mme|Herr|Frau)\.?$/i;

const NAME_TARGETS = ['givenName', 'familyName', 'fullName'];
/** Such a text is a number, a date or an amount, never a name. */
const NO_LETTER = /^[^A-Za-z\u00c0-\u1fff\u3040-\uffff]*$/;

/** Returns the mapping of a column whose `samples` are all e-mail addresses or all phone numbers. */
function recognizeMethodSamples(samples: string[], label: string): Suggestion {
  if (samples.length === 0) {
    return null;
  }
  const method = {
    target: 'method',
    part: 'value',
    label,
    number: '',
  } as const;
  if (samples.every(isValidEmail)) {
    return { ...method, kind: 'email' };
  }
  return samples.every(isPhoneNumber) ? { ...method, kind: 'phone' } : null;
}

/** Recognises a column by its values when its header is missing or only a label, such as "Home". */
function recognizeSamples({ header, samples }: CsvColumn): Suggestion {
  const label = /^Column \d+$/.test(header)
    ? ''
    : LABELS_BY_WORD.get(getHeaderAlias(header));
  return label === undefined ? null : recognizeMethodSamples(samples, label);
}

/** Returns the mapping that the header of `column` names, unless its values contradict it. */
function recognizeColumn({ header, samples }: CsvColumn): Suggestion {
  const field = parseFieldHeader(header);
  if (field) {
    return { target: 'field', field, isCanonical: true };
  }
  // "Contact" is as often the way to reach a person as the person's name.
  const method =
    getHeaderAlias(header) === 'contact'
      ? recognizeMethodSamples(samples, '')
      : null;
  return method ?? recognizeHeader(header);
}

/** Applies the meanings that depend on the values or on the other headers. */
function resolveAmbiguity(
  suggestion: Suggestion,
  column: CsvColumn,
  targets: (string | undefined)[],
): Suggestion {
  const alias = getHeaderAlias(column.header);
  const { samples } = column;
  if (
    /^(title|titre|titel)$/.test(alias) &&
    samples.length > 0 &&
    samples.every(sample => FORM_OF_ADDRESS.test(sample))
  ) {
    return { target: 'detail' };
  }
  // Beside "Job Title", Outlook's "Title" is "Dr." or "Ms".
  if (
    alias === 'title' &&
    targets.filter(target => target === 'title').length > 1
  ) {
    return { target: 'detail' };
  }
  // Beside "Vorname" or "Prénom", "Name" or "Nom" is the family name.
  if (
    /^(name|nom|naam)$/.test(alias) &&
    targets.includes('givenName') &&
    !targets.includes('familyName')
  ) {
    return { target: 'familyName' };
  }
  // Beside "Surname", "Name" is the given name.
  if (
    /^(your)?name$/.test(alias) &&
    targets.includes('familyName') &&
    !targets.includes('givenName')
  ) {
    return { target: 'givenName' };
  }
  // Without a name column, "Member" or "Player" holds the name, unless it is a membership number.
  if (
    PERSON_WORDS.has(alias) &&
    !NAME_TARGETS.some(target => targets.includes(target)) &&
    samples.some(sample => !NO_LETTER.test(sample))
  ) {
    return { target: 'fullName' };
  }
  if (suggestion?.target === 'birthday' && targets.includes('birthMonth')) {
    return { target: 'birthDay' };
  }
  return suggestion;
}

function isAddress(suggestion: Suggestion): suggestion is MethodMapping {
  return suggestion?.target === 'method' && suggestion.kind === 'address';
}

/**
 * Joins a street column that no city, postcode or other part accompanies to the address that has them:
 * "Street 2" is a second line, and "Home Address" belongs to a plain "City".
 */
function joinStreetLine(street: MethodMapping, suggestions: Suggestion[]) {
  const addresses = suggestions.filter(isAddress);
  const parts = addresses.filter(address => address.part !== 'street');
  const owner =
    parts.find(
      ({ label, number }) => label === street.label && number === street.number,
    ) ??
    parts.find(({ label }) => label === street.label) ??
    parts.find(
      part =>
        !addresses.some(
          address => address.part === 'street' && address.label === part.label,
        ),
    );
  return {
    ...street,
    label: owner?.label ?? street.label,
    number: owner?.number ?? '',
  };
}

function suggestOtherMapping(
  column: CsvColumn,
  fields: FieldDefinition[],
  newFieldNames: string[],
): ColumnMapping {
  if (column.samples.length === 0) {
    return { target: 'ignore' };
  }
  const name = createUniqueName(
    column.header.replace(/\s+/g, ' '),
    newFieldNames,
  );
  newFieldNames.push(name);
  const field = fields.find(
    candidate => foldText(candidate.name) === foldText(name),
  ) ?? { name, type: 'text', choices: [] };
  return { target: 'field', field, isCanonical: false };
}

/**
 * Returns a mapping for each of `columns`. A column with an unknown header goes to the field of that
 * name among `fields`, else to a new text field; an empty one is ignored.
 */
export function suggestMappings(
  columns: CsvColumn[],
  fields: FieldDefinition[],
): ColumnMapping[] {
  const recognized = columns.map(recognizeColumn);
  const targets = recognized.map(suggestion => suggestion?.target);
  const usedTargets = new Set<string>();
  const newFieldNames: string[] = [];
  return columns.map((column, index) => {
    const suggestion =
      resolveAmbiguity(recognized[index], column, targets) ??
      recognizeSamples(column);
    if (suggestion === null || usedTargets.has(suggestion.target)) {
      return suggestOtherMapping(column, fields, newFieldNames);
    }
    if (
      SINGLE_COLUMN_TARGETS.has(suggestion.target) &&
      column.samples.length > 0
    ) {
      usedTargets.add(suggestion.target);
    }
    return isAddress(suggestion) && suggestion.part === 'street'
      ? joinStreetLine(suggestion, recognized)
      : suggestion;
  });
}
