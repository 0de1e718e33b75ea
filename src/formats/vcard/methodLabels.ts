import upperFirst from 'lodash/upperFirst';
import { DEFAULT_ENCODING } from '../text/encodings';
import { decodeByteString, decodeQuotedPrintable } from './valueText';

/** The labels that TYPE expresses. Any other label is written as X-ABLabel in the property's group. */
export const TYPES_BY_LABEL = new Map([
  ['Mobile', ['CELL']],
  ['Home', ['HOME']],
  ['Work', ['WORK']],
  ['Other', ['OTHER']],
  ['Main', ['MAIN']],
  ['Pager', ['PAGER']],
  ['Fax', ['FAX']],
  ['Home fax', ['HOME', 'FAX']],
  ['Work fax', ['WORK', 'FAX']],
]);

/** Types that say how a value is used, not whose it is. */
const UNLABELLED_TYPE =
  /^(|PREF|VOICE|INTERNET|X400|MSG|TEXT|POSTAL|PARCEL|DOM|INTL)$/i;
const LOCATION_TYPE = /^(HOME|WORK|OTHER)$/i;

/** Android writes a custom label as `X-Label` or `X-CUSTOM(CHARSET=UTF-8,ENCODING=QUOTED-PRINTABLE,label)`. */
function formatType(type: string): string {
  const customLabel = /^X-CUSTOM\((?:[A-Z]+=[\w-]+,)*([^]*)\)$/i.exec(
    type,
  )?.[1];
  if (customLabel !== undefined) {
    return /^[ -~]*$/.test(type) && /QUOTED-PRINTABLE/i.test(type)
      ? decodeByteString(decodeQuotedPrintable(customLabel), DEFAULT_ENCODING)
      : customLabel;
  }
  const name = type.replace(/^X-/i, '');
  if (/^CELL$/i.test(name)) {
    return 'Mobile';
  }
  if (/^IPHONE$/i.test(name)) {
    return 'iPhone';
  }
  return upperFirst(name === name.toUpperCase() ? name.toLowerCase() : name);
}

/** Returns the label for the TYPE values of a property: "Work fax" for WORK and FAX. */
export function getTypeLabel(types: string[]): string {
  const labelledTypes = types.filter(type => !UNLABELLED_TYPE.test(type));
  const location = labelledTypes.find(type => LOCATION_TYPE.test(type));
  const device = labelledTypes.find(type => !LOCATION_TYPE.test(type));
  if (location && device) {
    return /^(FAX|CELL|PAGER)$/i.test(device)
      ? `${formatType(location)} ${formatType(device).toLowerCase()}`
      : formatType(device);
  }
  return formatType(device ?? location ?? '');
}

/** Removes the wrapper of Apple's built-in labels: `_$!<HomePage>!$_` is "Home page". */
export function unwrapAppleLabel(label: string): string {
  const name = /^_\$!<(.*)>!\$_$/.exec(label)?.[1];
  return name === undefined
    ? label
    : upperFirst(name.replace(/([a-z])([A-Z])/g, '$1 $2').toLowerCase());
}
