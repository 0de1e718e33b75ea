// The X- properties that carry what vCard has no property for. See docs/formats.md.
import { FIELD_TYPES } from '../../domain/customField';
import type { FieldDefinition } from '../records/ImportRecord';
import type { PropertyHead } from './propertyHead';
import { splitValue } from './valueText';

/** `X-KITHBOOK-FIELD;X-TYPE=single:Tier;A;B;C` defines a custom field: its name, then its choices. */
export const FIELD_PROPERTY = 'X-KITHBOOK-FIELD';

/** `X-KITHBOOK-VALUE;X-TYPE=single:Tier;A` is a custom value: the field's name, then `formatFieldText`. */
export const VALUE_PROPERTY = 'X-KITHBOOK-VALUE';

/** The parameter of both properties that holds the `FieldType`. */
export const FIELD_TYPE_PARAMETER = 'X-TYPE';

/** The notes as Markdown, beside their plain text in NOTE. */
export const RICH_NOTES_PROPERTY = 'X-KITHBOOK-NOTE';

/** Reads a `FIELD_PROPERTY` or a `VALUE_PROPERTY`. */
export function readFieldProperty(
  head: PropertyHead,
  value: string,
): { field: FieldDefinition; text: string } {
  const [name, ...texts] = splitValue(value, ';', false);
  const typeName = head.parameters.get(FIELD_TYPE_PARAMETER);
  const type = FIELD_TYPES.find(candidate => candidate === typeName) ?? 'text';
  const choices = head.name === FIELD_PROPERTY ? texts.filter(Boolean) : [];
  return { field: { name, type, choices }, text: texts.join(';') };
}
