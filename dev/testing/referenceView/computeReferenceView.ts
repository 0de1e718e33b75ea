// The rules of the current view, stated plainly over contacts in memory. The SQL must agree with them.
import { Buffer } from 'node:buffer';
import type { Contact } from '../../../src/domain/contact';
import { Field, findField } from '../../../src/domain/field';
import { parseFormattedValue } from '../../../src/domain/formattedValue';
import type { ListSchema } from '../../../src/domain/list';
import type { RailIndex } from '../../../src/domain/rail';
import { getEffectiveSortLevels } from '../../../src/domain/sortLevels';
import type { SortLevel, ViewState } from '../../../src/domain/view';
import type { SearchAdapters } from '../../../src/repositories/view/quickSearchFilters';
import { getSortValue, Value } from './fieldValues';
import { matchContact } from './matchContact';

const TIE_LEVELS: SortLevel[] = [
  { fieldKey: 'familyName', direction: 'asc' },
  { fieldKey: 'givenName', direction: 'asc' },
];

function compareValues(
  first: Value | undefined,
  second: Value | undefined,
  direction: SortLevel['direction'],
): number {
  if (first === undefined || second === undefined) {
    return Number(first === undefined) - Number(second === undefined);
  }
  // Text is in code point order, which is the order of its UTF-8 bytes.
  const order =
    typeof first === 'string'
      ? Buffer.compare(Buffer.from(first), Buffer.from(String(second)))
      : Number(first) - Number(second);
  return direction === 'asc' ? order : -order;
}

function getRailLetter(value: Value): string {
  if (typeof value === 'boolean') {
    return value ? 'Y' : 'N';
  }
  return /^[a-z]/.exec(String(value))?.[0].toUpperCase() ?? '#';
}

export function computeReferenceView(
  schema: ListSchema,
  contacts: Contact[],
  view: ViewState,
  { locale, clock }: SearchAdapters,
): { contactIds: string[]; railIndex: RailIndex } {
  const levels = [...getEffectiveSortLevels(schema, view), ...TIE_LEVELS];
  const formattedValue = parseFormattedValue(
    view.quickText,
    locale,
    clock.now(),
  );
  const rows = contacts
    .filter(contact => matchContact(schema, contact, view, formattedValue))
    .map(contact => ({
      id: contact.id,
      values: levels.map(({ fieldKey }) =>
        getSortValue(
          schema,
          contact,
          findField(schema.fields, fieldKey) as Field,
        ),
      ),
    }))
    .sort(
      (first, second) =>
        levels
          .map(({ direction }, index) =>
            compareValues(first.values[index], second.values[index], direction),
          )
          .find(order => order !== 0) ??
        compareValues(first.id, second.id, 'asc'),
    );

  const railIndex: RailIndex = {};
  rows.forEach(({ values: [primaryValue] }, rowIndex) => {
    if (primaryValue !== undefined) {
      railIndex[getRailLetter(primaryValue)] ??= rowIndex;
    }
  });
  return { contactIds: rows.map(row => row.id), railIndex };
}
