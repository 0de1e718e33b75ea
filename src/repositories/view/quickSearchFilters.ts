import { findField } from '../../domain/field';
import {
  FormattedValue,
  parseFormattedValue,
} from '../../domain/formattedValue';
import { splitSearchWords } from '../../domain/quickSearch';
import { foldText } from '../../domain/text';
import type { ViewState } from '../../domain/view';
import type { PlatformAdapters } from '../../platform/PlatformAdapters';
import { buildEqualsPredicate } from './conditionPredicates';
import type { KeyedField, KeyedSchema } from './fieldKeys';
import { buildSql, joinSql, SqlFragment } from './SqlFragment';
import { buildAllFieldsPredicate, buildTextPredicate } from './textPredicates';
import type { ViewFilter } from './viewFilters';

/** What a quick search needs to read a number or a date. */
export type SearchAdapters = Pick<PlatformAdapters, 'locale' | 'clock'>;

function listValuePredicates(
  fields: KeyedField[],
  formattedValue: FormattedValue,
): SqlFragment[] {
  const { value } = formattedValue;
  if (formattedValue.type === 'date') {
    return fields
      .filter(({ type }) => type === 'date' || type === 'datetime')
      .map(field => buildEqualsPredicate(field, [], value));
  }
  return fields
    .filter(({ type }) => type === 'number')
    .map(field =>
      formattedValue.isExact
        ? buildEqualsPredicate(field, [], value)
        : buildTextPredicate(field, [], 'contains', value),
    );
}

/** Returns a filter per word, or a single one when the text can also be a number or a date as the table shows it. */
export function listQuickSearchFilters(
  schema: KeyedSchema,
  { quickText, quickFieldKey }: ViewState,
  { locale, clock }: SearchAdapters,
): ViewFilter[] {
  // A scope whose field was deleted falls back to all fields.
  const scope = findField(schema.fields, quickFieldKey);
  const formattedValue = parseFormattedValue(quickText, locale, clock.now());
  // Matched one by one, the words of "Mar 4, 2027" would also find Marta at postcode 97224.
  const words =
    formattedValue?.type === 'date'
      ? [foldText(quickText)]
      : splitSearchWords(quickText);
  const wordFilters = words.map(word => ({
    key: `word ${scope?.key ?? ''}`,
    word,
    buildPredicate: () =>
      scope
        ? buildTextPredicate(scope, schema.groups, 'contains', word)
        : buildAllFieldsPredicate(word),
  }));
  const valuePredicates = formattedValue
    ? listValuePredicates(
        scope ? [scope] : schema.fields.filter(field => field.customField),
        formattedValue,
      )
    : [];
  if (valuePredicates.length === 0) {
    return wordFilters;
  }
  const wordsPredicate = joinSql(
    wordFilters.map(filter => filter.buildPredicate()),
    ' AND ',
  );
  return [
    {
      key: `value ${scope?.key ?? ''} ${quickText}`,
      word: '',
      buildPredicate: () =>
        buildSql`(${joinSql(valuePredicates, ' OR ')} OR (${wordsPredicate}))`,
    },
  ];
}
