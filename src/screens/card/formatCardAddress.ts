import type { MethodContent } from '../../domain/method';
import { joinParts } from '../../domain/text';
import {
  AddressFormatter,
  PostalAddress,
  readAddress,
} from '../../formats/labels/AddressFormatter';

/** Returns the address in the line order of its country. A region that the postal format omits precedes the country. */
export function formatCardAddress(
  method: MethodContent,
  homeCountryCode: string,
): string {
  const address = readAddress(method);
  if (!address) {
    return method.country;
  }
  const formatter = new AddressFormatter(homeCountryCode, 'never');
  const formatPostalText = (parts: PostalAddress) =>
    formatter
      .formatLines(parts)
      .map(line => line.text)
      .join('\n');
  const postalText = formatPostalText(address);
  const isRegionOmitted =
    postalText === formatPostalText({ ...address, region: '' });
  const lastLine = joinParts(
    [isRegionOmitted ? address.region : '', address.country],
    ', ',
  );
  return joinParts([postalText, lastLine], '\n');
}
