import type { MethodKind } from '../../domain/method';
import { getTypeLabel } from './methodLabels';

/** The part of a content line before its value. Cards repeat heads, so parsed ones are shared. */
export interface PropertyHead {
  /** In upper case; empty without a group. */
  group: string;
  /** In upper case. */
  name: string;
  /** True for a property that says how to read the others, such as BEGIN or VERSION. */
  isStructural: boolean;
  /** Undefined for a property that is no contact method. */
  methodKind: MethodKind | undefined;
  /** The label that TYPE, or the bare parameters of version 2.1, express. */
  typeLabel: string;
  /** The other parameters, by upper-case name. */
  parameters: Map<string, string>;
  transferEncoding: 'none' | 'quotedPrintable' | 'base64';
  /** True for a quoted-printable value and for one with a CHARSET. */
  hasOwnEncoding: boolean;
  /** 1 for the most preferred value; `Infinity` without a preference. */
  preference: number;
}

const STRUCTURAL_NAMES = ['BEGIN', 'END', 'VERSION', 'X-ABLABEL'];
const KINDS_BY_PROPERTY = new Map<string, MethodKind>([
  ['TEL', 'phone'],
  ['EMAIL', 'email'],
  ['URL', 'url'],
  ['ADR', 'address'],
  ['LABEL', 'address'],
]);
const PROPERTY_NAME = /^(?:([\w-]+)\.)?([a-z][\w-]*)$/i;
const PARAMETER = /(?:"[^"]*"|[^;])+/g;
const ENCODING_TYPE = /^(QUOTED-PRINTABLE|BASE64|B|[78]BIT)$/i;
const CARET_ESCAPES: Record<string, string> = { n: '\n', "'": '"', '^': '^' };

/** Returns the index of the colon that ends the head of `line`, or -1. */
export function findValueSeparator(line: string): number {
  const firstColonIndex = line.indexOf(':');
  let colonIndex = firstColonIndex;
  let quoteIndex = line.indexOf('"');
  while (quoteIndex >= 0 && quoteIndex < colonIndex) {
    const closingIndex = line.indexOf('"', quoteIndex + 1);
    if (closingIndex < 0) {
      return firstColonIndex;
    }
    if (closingIndex > colonIndex) {
      colonIndex = line.indexOf(':', closingIndex);
    }
    quoteIndex = line.indexOf('"', closingIndex + 1);
  }
  return colonIndex < 0 ? firstColonIndex : colonIndex;
}

function unescapeParameter(text: string): string {
  return text
    .replace(/"/g, '')
    .replace(/\^([n'^])/g, (_, character) => CARET_ESCAPES[character])
    .trim();
}

function getTransferEncoding(name = ''): PropertyHead['transferEncoding'] {
  if (/^QUOTED-PRINTABLE$/i.test(name)) {
    return 'quotedPrintable';
  }
  return /^(B|BASE64)$/i.test(name) ? 'base64' : 'none';
}

/** Returns null when `text` does not start with a property name. */
export function parsePropertyHead(text: string): PropertyHead | null {
  const [qualifiedName = '', ...parameterTexts] = text.match(PARAMETER) ?? [];
  const nameMatch = PROPERTY_NAME.exec(qualifiedName.trim());
  if (!nameMatch) {
    return null;
  }
  const types: string[] = [];
  const parameters = new Map<string, string>();
  for (const parameterText of parameterTexts) {
    const match = /^\s*([\w-]+)\s*=([^]*)$/.exec(parameterText);
    const value = unescapeParameter(match ? match[2] : parameterText);
    const name = match ? match[1].toUpperCase() : 'TYPE';
    if (name !== 'TYPE') {
      parameters.set(name, value);
    } else if (ENCODING_TYPE.test(value)) {
      parameters.set('ENCODING', value);
    } else if (/^X-CUSTOM\(/i.test(value)) {
      // Android's custom label has commas of its own.
      types.push(value);
    } else {
      value.split(',').forEach(type => types.push(type.trim()));
    }
  }
  const transferEncoding = getTransferEncoding(parameters.get('ENCODING'));
  const propertyName = nameMatch[2].toUpperCase();
  const isPreferred = types.some(type => type.toUpperCase() === 'PREF');
  return {
    group: nameMatch[1]?.toUpperCase() ?? '',
    name: propertyName,
    isStructural: STRUCTURAL_NAMES.includes(propertyName),
    methodKind: KINDS_BY_PROPERTY.get(propertyName),
    typeLabel: getTypeLabel(types),
    parameters,
    transferEncoding,
    hasOwnEncoding:
      transferEncoding === 'quotedPrintable' || parameters.has('CHARSET'),
    preference: isPreferred ? 1 : Number(parameters.get('PREF')) || Infinity,
  };
}
