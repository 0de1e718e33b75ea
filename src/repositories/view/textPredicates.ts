import { VALUE_SEPARATOR } from '../../database/searchKeys';
import type { Group } from '../../domain/list';
import { getPhoneDigits } from '../../domain/quickSearch';
import { foldText } from '../../domain/text';
import {
  buildTextKey,
  isMethodField,
  KeyedField,
  PHONE_DIGITS_KEY,
} from './fieldKeys';
import { buildSql, SqlFragment } from './SqlFragment';

export type TextOperator = 'contains' | 'begins' | 'equals';

/** GLOB is faster than `instr`, but SQLite refuses a pattern over 50,000 bytes. */
const MAX_GLOB_TEXT_LENGTH = 1000;

function buildContains(key: SqlFragment, text: string): SqlFragment {
  return text.length > MAX_GLOB_TEXT_LENGTH
    ? buildSql`instr(${key}, ${text}) > 0`
    : buildSql`${key} GLOB ${`*${text.replace(/[*?[]/g, '[$&]')}*`}`;
}

/** Matches when any of the values in `key` does. */
function buildKeyPredicate(
  key: SqlFragment,
  operator: TextOperator,
  text: string,
): SqlFragment {
  if (operator === 'contains') {
    return buildContains(key, text);
  }
  const terminator = operator === 'equals' ? VALUE_SEPARATOR : '';
  return buildContains(
    buildSql`(${VALUE_SEPARATOR} || ${key} || ${VALUE_SEPARATOR})`,
    VALUE_SEPARATOR + text + terminator,
  );
}

/** Widens `predicate` to the phone numbers whose digits match those of `text`. */
function addPhoneDigits(
  predicate: SqlFragment,
  operator: TextOperator,
  text: string,
): SqlFragment {
  const digits = getPhoneDigits(text);
  if (digits === null) {
    return predicate;
  }
  const digitsPredicate = buildKeyPredicate(PHONE_DIGITS_KEY, operator, digits);
  return buildSql`(${digitsPredicate} OR ${predicate})`;
}

export function buildMembershipPredicate(groups: Group[]): SqlFragment {
  const groupIds = JSON.stringify(groups.map(group => group.id));
  return buildSql`k.contact_id IN (
    SELECT m.contact_id FROM json_each(${groupIds}) g
    CROSS JOIN records m INDEXED BY records_by_group ON m.group_id = g.value)`;
}

/** `text` is folded. The predicate is null, not false, for an empty value. */
export function buildTextPredicate(
  field: KeyedField,
  groups: Group[],
  operator: TextOperator,
  text: string,
): SqlFragment {
  if (field.type === 'groups') {
    return buildMembershipPredicate(
      groups.filter(({ name }) =>
        operator === 'contains'
          ? foldText(name).includes(text)
          : foldText(name).startsWith(text),
      ),
    );
  }
  const key = buildTextKey(field);
  if (
    operator === 'equals' &&
    field.type !== 'multi' &&
    !isMethodField(field)
  ) {
    return buildSql`${key} = ${text}`;
  }
  const predicate = buildKeyPredicate(key, operator, text);
  return field.type === 'phone'
    ? addPhoneDigits(predicate, operator, text)
    : predicate;
}

export function buildAllFieldsPredicate(word: string): SqlFragment {
  const inFields = buildContains(buildSql`t.fields`, word);
  const inNotes = buildContains(buildSql`t.notes`, word);
  return addPhoneDigits(
    buildSql`(${inFields} OR ${inNotes})`,
    'contains',
    word,
  );
}
