import {
  createMethodContent,
  MethodContent,
  MethodKind,
} from '../../domain/method';
import { parseBoolean } from '../../domain/parseCustomValue';
import { addMethod } from '../records/addValues';
import type { ImportedContact } from '../records/ImportRecord';
import type { ColumnMapping, MethodPart } from './ColumnMapping';

/** The columns that describe one method. */
export interface MethodColumns {
  kind: MethodKind;
  label: string;
  number: string;
  parts: { part: MethodPart; index: number }[];
}

/** Google puts several values in one cell, and pairs those of related cells by position. */
export const GOOGLE_SEPARATOR = ':::';

/** Groups the method columns of `mappings`. A repeated part starts another method, except a street line. */
export function groupMethodColumns(mappings: ColumnMapping[]): MethodColumns[] {
  const groups: MethodColumns[] = [];
  const latestGroups = new Map<string, MethodColumns>();
  mappings.forEach((mapping, index) => {
    if (mapping.target !== 'method') {
      return;
    }
    const { kind, label, number, part } = mapping;
    const key = JSON.stringify([kind, label, number]);
    let group = latestGroups.get(key);
    if (
      !group ||
      (part !== 'street' && group.parts.some(column => column.part === part))
    ) {
      group = { kind, label, number, parts: [] };
      groups.push(group);
      latestGroups.set(key, group);
    }
    group.parts.push({ part, index });
  });
  return groups;
}

/** Returns whether the whole address in `value` says more than the columns of its parts do. */
function hasTextBeyondParts({
  value,
  city,
  region,
  postcode,
  country,
}: MethodContent): boolean {
  const remainder = [city, country, postcode, region].reduce(
    (text, part) => text.replace(part, ''),
    value,
  );
  return /[^\s,]/.test(remainder);
}

function readMethod(
  contact: ImportedContact,
  { kind, label, parts }: MethodColumns,
  getText: (part: MethodPart, index: number) => string,
  isGoogle: boolean,
): void {
  const method = createMethodContent(kind);
  method.label = label;
  let streetSeparator = '';
  for (const { part, index } of parts) {
    const text = getText(part, index);
    if (text === '') {
      continue;
    }
    if (part === 'preferred') {
      method.preferred = parseBoolean(text) === true;
    } else if (part === 'label' && isGoogle && text[0] === '*') {
      method.preferred = true;
      method.label = text.slice(1).trim();
    } else if (part === 'street' || part === 'houseNumber') {
      const isLeadingNumber = part === 'houseNumber' && method.street === '';
      const isTrailingNumber = part === 'houseNumber' && !isLeadingNumber;
      method.street += (isTrailingNumber ? ' ' : streetSeparator) + text;
      streetSeparator = isLeadingNumber ? ' ' : '\n';
    } else {
      method[part] = text;
    }
  }
  if (kind === 'address') {
    if (method.street === '' && hasTextBeyondParts(method)) {
      method.street = method.value;
    }
    method.value = '';
  }
  addMethod(contact, method);
}

/** Adds the methods that `columns` holds in `cells`. */
export function readMethodColumns(
  contact: ImportedContact,
  columns: MethodColumns,
  cells: string[],
  isGoogle: boolean,
): void {
  if (!isGoogle) {
    readMethod(contact, columns, (_, index) => cells[index] ?? '', false);
    return;
  }
  const valuesByIndex = new Map(
    columns.parts.map(({ index }) => [
      index,
      (cells[index] ?? '').split(GOOGLE_SEPARATOR),
    ]),
  );
  const methodCount = Math.max(
    ...[...valuesByIndex.values()].map(values => values.length),
  );
  for (let position = 0; position < methodCount; position += 1) {
    const getText = (part: MethodPart, index: number) => {
      const values = valuesByIndex.get(index) ?? [];
      return (values[position] ?? (part === 'label' ? values[0] : '')).trim();
    };
    readMethod(contact, columns, getText, true);
  }
}
