import type { CustomField, CustomValue } from './customField';
import { parseList } from './listText';
import { Locale, parseNumber } from './locale';
import { DateOrder, getDateOrder, parseDate, parseDateTime } from './parseDate';
import { foldText } from './text';

export interface ValueConventions extends Locale {
  dateOrder: DateOrder;
  /** A two-digit year is the latest matching year up to this one. */
  maxYear: number;
}

const FUTURE_YEAR_COUNT = 20;

export function createValueConventions(
  locale: Locale,
  now: number,
): ValueConventions {
  return {
    ...locale,
    dateOrder: getDateOrder(locale.languageTag),
    maxYear: new Date(now).getFullYear() + FUTURE_YEAR_COUNT,
  };
}

const TRUE_WORDS = new Set(
  'yes y true x 1 on checked paid ✓ ✔ ☑ ✅ ja j wahr oui vrai si sim vero waar'.split(
    ' ',
  ),
);
const FALSE_WORDS = new Set(
  'no n false 0 off unchecked unpaid ☐ ❌ nein falsch non faux nao falso nee onwaar'.split(
    ' ',
  ),
);

export function parseBoolean(text: string): boolean | null {
  // A phone's keyboard follows a check mark with the selector of its emoji form.
  const word = foldText(text).replace('\ufe0f', '');
  if (TRUE_WORDS.has(word)) {
    return true;
  }
  return FALSE_WORDS.has(word) ? false : null;
}

const CURRENCY =
  /[A-Z]{0,2}\$|[¢-¥₠-₿]|\b(USD|EUR|GBP|CHF|CAD|AUD|NZD|JPY|CNY|INR|BRL|MXN|SEK|NOK|DKK|PLN|CZK|kr\b\.?)|zł|Kč/;

/** Parses a number that can have a currency sign, and accounting's parentheses for a negative amount. */
export function parseAmount(text: string, locale: Locale): number | null {
  const numberText = text
    .replace(CURRENCY, '')
    .trim()
    .replace(/^\((.*)\)$/, '-$1')
    .replace(/^([+−-])\s+/, '$1');
  return /\d/.test(numberText) ? parseNumber(numberText, locale) : null;
}

/** Returns the choice that `text` names, ignoring letter case and accents. */
export function findChoice(choices: string[], text: string): string | null {
  if (choices.includes(text)) {
    return text;
  }
  const foldedText = foldText(text);
  return choices.find(choice => foldText(choice) === foldedText) ?? null;
}

/** Converts `text`, which is trimmed and not empty, to a value of `field`. Returns null when any of it does not fit. */
export function parseCustomValue(
  field: Pick<CustomField, 'type' | 'choices'>,
  text: string,
  conventions: ValueConventions,
): CustomValue | null {
  switch (field.type) {
    case 'text':
    case 'multiline':
      return text;
    case 'number':
      return parseAmount(text, conventions);
    case 'date':
      return parseDate(text, conventions);
    case 'datetime':
      return parseDateTime(text, conventions);
    case 'bool':
      return parseBoolean(text);
    case 'single':
      return findChoice(field.choices, text);
    case 'multi': {
      // A choice can have commas of its own.
      const names =
        !text.includes(';') && field.choices.includes(text)
          ? [text]
          : parseList(text);
      const choices = names.map(name => findChoice(field.choices, name));
      return choices.length === 0 || choices.includes(null)
        ? null
        : field.choices.filter(choice => choices.includes(choice));
    }
  }
}
