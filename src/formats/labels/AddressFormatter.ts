import { formatAddress } from 'localized-address-format';
import memoize from 'lodash/memoize';
import { findCountryCode, formatCountryName } from '../../domain/countries';
import type { MethodContent } from '../../domain/method';
import { createHouseholdKey } from './householdKey';
import type { LabelFormat } from './labelSettings';
import { cleanText, LabelLine, splitLines, wrapAtCommas } from './labelText';

/** An address whose parts are cleaned. */
export interface PostalAddress {
  streetLines: string[];
  city: string;
  region: string;
  postcode: string;
  country: string;
}

const PARTS = ['street', 'city', 'region', 'postcode'] as const;
type Part = (typeof PARTS)[number];

/** One line: separators at the even indexes, and a `Part` at the odd ones. */
type LineTemplate = string[];

const COMPLETE_FORMAT = ['{street}', '{city} {region} {postcode}'];
/** localized-address-format omits the city for Japan. */
const JAPAN_FORMAT = ['{street}, {city}', '{region} {postcode}'];

const MAX_STATE_CODE_LENGTH = 3;
/** About this many characters fit the smallest label at its largest font size. */
const MAX_LINE_LENGTH = 34;

/** Numeric, British and Canadian postcodes. */
const POSTCODES =
  /\b(\d{4,6}(-\d{3,4})?|\d{2,3}[- ]\d{2,4}|[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z]{2}|[A-Z]\d[A-Z] ?\d[A-Z]\d)\b/g;

/** Returns null when `method` has nothing to deliver to. */
export function readAddress(method: MethodContent): PostalAddress | null {
  const streetLines = splitLines(method.street);
  const city = cleanText(method.city);
  const region = cleanText(method.region);
  const postcode = cleanText(method.postcode);
  const hasLocality = city !== '' || region !== '' || postcode !== '';
  return streetLines.length > 0 || hasLocality
    ? {
        // A spreadsheet's single address column puts the whole address on one street line.
        streetLines: hasLocality
          ? streetLines
          : streetLines.flatMap(line => wrapAtCommas(line, MAX_LINE_LENGTH)),
        city,
        region,
        postcode,
        country: cleanText(method.country),
      }
    : null;
}

function getCountryFormat(countryCode: string): string[] {
  if (countryCode === 'JP') {
    return JAPAN_FORMAT;
  }
  return formatAddress(
    {
      postalCountry: countryCode,
      addressLines: ['{street}'],
      locality: '{city}',
      administrativeArea: '{region}',
      postalCode: '{postcode}',
    },
    'latin',
    // The postcode prints as typed, because it may already have the prefix of "CH-8001".
  ).map(line => line.replace(/^[A-Z]{1,2}[- ]?(?=\{postcode)/, ''));
}

/** Returns the country's format, or `COMPLETE_FORMAT` when that would omit a part that is needed. */
function createTemplates(
  countryCode: string,
  needsRegion: boolean,
): LineTemplate[] {
  const format = getCountryFormat(countryCode);
  const isComplete = PARTS.every(
    part =>
      (part === 'region' && !needsRegion) ||
      format.some(line => line.includes(`{${part}}`)),
  );
  return (isComplete ? format : COMPLETE_FORMAT).map(line =>
    line.split(/\{(\w+)\}/),
  );
}

/** Fills in `values`. A separator prints only between two parts that are not empty. */
function fillTemplate(
  template: LineTemplate,
  values: Record<Part, string>,
): string {
  let text = template[0];
  let hasPart = false;
  for (let index = 1; index < template.length; index += 2) {
    const value = values[template[index] as Part];
    if (value !== '') {
      text += hasPart ? template[index - 1] + value : value;
      hasPart = true;
    }
  }
  return text;
}

/** Returns the postcode, together with a state code that precedes it in `text`. */
function getKeptPart(
  text: string,
  { region, postcode }: PostalAddress,
): string {
  const partWithRegion = `${region} ${postcode}`;
  return region !== '' &&
    region.length <= MAX_STATE_CODE_LENGTH &&
    text.endsWith(partWithRegion)
    ? partWithRegion
    : postcode;
}

/** Protects the last text that looks like a postcode, for an address that is all in the street field. */
function markEmbeddedPostcode(lines: LabelLine[]): void {
  for (const line of [...lines].reverse()) {
    line.postcode = line.text.match(POSTCODES)?.pop();
    if (line.postcode) {
      return;
    }
  }
}

/** Puts addresses in the line order of their country. An address without a country is in `homeCountryCode`. */
export class AddressFormatter {
  private readonly getCountryCode = memoize((country: string) =>
    country === '' ? this.homeCountryCode : findCountryCode(country),
  );
  private readonly getTemplates = memoize(
    createTemplates,
    (countryCode, needsRegion) => `${countryCode} ${needsRegion}`,
  );

  constructor(
    private readonly homeCountryCode: string,
    private readonly countryMode: LabelFormat['countryMode'],
  ) {}

  formatLines(address: PostalAddress): LabelLine[] {
    const { streetLines, city, region, postcode, country } = address;
    const countryCode = this.getCountryCode(country);
    // Only a country that the user named may drop the region, and only beside a city and a postcode.
    const needsRegion =
      region !== '' &&
      region !== city &&
      (country === '' || city === '' || postcode === '');
    const street = streetLines[streetLines.length - 1] ?? '';
    const values = { street, city, region, postcode };
    const lines: LabelLine[] = [];
    for (const template of this.getTemplates(countryCode ?? '', needsRegion)) {
      if (streetLines.length > 1 && template.includes('street')) {
        streetLines.slice(0, -1).forEach(text => lines.push({ text }));
      }
      const text = fillTemplate(template, values);
      if (text !== '') {
        lines.push(
          template.includes('postcode')
            ? { text, postcode: getKeptPart(text, address) }
            : { text },
        );
      }
    }
    if (postcode === '') {
      markEmbeddedPostcode(lines);
    }
    const printsCountry =
      this.countryMode === 'abroad'
        ? countryCode !== this.homeCountryCode
        : this.countryMode === 'always';
    if (printsCountry && country !== '') {
      lines.push({ text: formatCountryName(country, countryCode) });
    }
    return lines;
  }

  /** Returns a key that is equal for two spellings of one address. Null without a street. */
  createHouseholdKey(address: PostalAddress): string | null {
    const { country } = address;
    return createHouseholdKey({
      ...address,
      country: this.getCountryCode(country) ?? country,
    });
  }
}
