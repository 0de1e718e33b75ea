import isoCodes from 'i18n-iso-countries/codes.json';
import cs from 'i18n-iso-countries/langs/cs.json';
import da from 'i18n-iso-countries/langs/da.json';
import de from 'i18n-iso-countries/langs/de.json';
import el from 'i18n-iso-countries/langs/el.json';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import fi from 'i18n-iso-countries/langs/fi.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import it from 'i18n-iso-countries/langs/it.json';
import ja from 'i18n-iso-countries/langs/ja.json';
import ko from 'i18n-iso-countries/langs/ko.json';
import nb from 'i18n-iso-countries/langs/nb.json';
import nl from 'i18n-iso-countries/langs/nl.json';
import pl from 'i18n-iso-countries/langs/pl.json';
import pt from 'i18n-iso-countries/langs/pt.json';
import ru from 'i18n-iso-countries/langs/ru.json';
import sv from 'i18n-iso-countries/langs/sv.json';
import tr from 'i18n-iso-countries/langs/tr.json';
import uk from 'i18n-iso-countries/langs/uk.json';
import vi from 'i18n-iso-countries/langs/vi.json';
import zh from 'i18n-iso-countries/langs/zh.json';
import memoize from 'lodash/memoize';
import minBy from 'lodash/minBy';
import { foldText } from './text';

type NamesByCode = Record<string, string | string[]>;

const CODES: NamesByCode = Object.fromEntries(
  isoCodes.map(([alpha2, alpha3]) => [alpha2, [alpha2, alpha3]]),
);

const INFORMAL_NAMES: NamesByCode = {
  US: ['America', 'EE. UU.', 'EUA', 'Vereinigte Staaten', 'États-Unis', 'США'],
  GB: ['Britain', 'England', 'Scotland', 'Wales', 'Northern Ireland'],
  DE: ['BRD'],
  NL: ['Holland'],
  CN: ['PRC'],
  KR: ['Korea'],
  RU: ['Россия', 'РФ'],
};

/** The countries whose shortest English name is ambiguous or names only a part. */
const POSTAL_NAMES: Partial<Record<string, string>> = {
  CD: 'Democratic Republic of the Congo',
  CG: 'Republic of the Congo',
  GB: 'United Kingdom',
};

const CJK = /[\u2e80-\ud7ff]/;

// prettier-ignore
const LANGUAGES = [en, de, fr, es, it, pt, nl, pl, sv, da, nb, fi, cs, el, ru, uk, vi, tr, ja, zh, ko];

/** The first table with a match wins. */
const NAME_TABLES: NamesByCode[] = [
  CODES,
  INFORMAL_NAMES,
  ...LANGUAGES.map(language => language.countries),
];

function createNameKey(name: string): string {
  return foldText(name).replace(/^the |[\s.,'-]/g, '');
}

/** Folding is slow on Android, so a table is indexed only when the tables before it have no match. */
const getCodesByKey = memoize(
  (table: NamesByCode) =>
    new Map(
      Object.entries(table).flatMap(([code, names]) =>
        [names].flat().map(name => [createNameKey(name), code] as const),
      ),
    ),
);

/** Returns the ISO 3166-1 alpha-2 code of a country's name, abbreviation or code; null when it is unknown. */
export function findCountryCode(text: string): string | null {
  const key = createNameKey(text);
  for (const table of NAME_TABLES) {
    const code = getCodesByKey(table).get(key);
    if (code) {
      return code;
    }
  }
  return null;
}

/**
 * Returns `text` as typed, or the English name for a two-letter code, which postal services reject,
 * and for a Chinese, Japanese or Korean name, which the font lacks.
 */
export function formatCountryName(text: string, code: string | null): string {
  if (code === null || (text.toUpperCase() !== code && !CJK.test(text))) {
    return text;
  }
  const names = [(en.countries as NamesByCode)[code] ?? []].flat();
  const fullNames = names.filter(name => /[a-z]/.test(name));
  return POSTAL_NAMES[code] ?? minBy(fullNames, name => name.length) ?? text;
}
