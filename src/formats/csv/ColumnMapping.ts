import type { MethodKind } from '../../domain/method';
import type { FieldDefinition } from '../records/ImportRecord';

export type SimpleTarget =
  | 'ignore'
  | 'givenName'
  | 'middleName'
  | 'familyName'
  | 'fullName'
  | 'company'
  | 'title'
  | 'birthday'
  | 'birthYear'
  | 'birthMonth'
  | 'birthDay'
  | 'groups'
  | 'notes'
  /** The notes as Markdown. */
  | 'richNotes'
  /** A line of the notes that starts with the column's header. */
  | 'detail';

export type MethodPart =
  /** For an address, its whole text, which stands in for an empty street. */
  | 'value'
  | 'label'
  | 'preferred'
  | 'street'
  /** Joins the street's line, before or after it as their columns are. */
  | 'houseNumber'
  | 'city'
  | 'region'
  | 'postcode'
  | 'country';

export interface MethodMapping {
  target: 'method';
  kind: MethodKind;
  part: MethodPart;
  /** Columns with the same `kind`, `label` and `number` describe one method. */
  label: string;
  number: string;
}

export interface FieldMapping {
  target: 'field';
  /** An existing field when the list has one of this name and type, else a new one. */
  field: FieldDefinition;
  /** True for a column that Kithbook exported. */
  isCanonical: boolean;
}

/** Where the cells of one column go. */
export type ColumnMapping =
  | { target: SimpleTarget }
  | MethodMapping
  | FieldMapping;
