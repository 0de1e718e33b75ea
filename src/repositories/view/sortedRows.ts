import type { SqlExecutor } from '../../database/Database';
import { VALUE_SEPARATOR } from '../../database/searchKeys';
import { findField } from '../../domain/field';
import { foldText } from '../../domain/text';
import type { SortLevel } from '../../domain/view';
import {
  buildPreferredKey,
  isMethodField,
  KeyedField,
  KeyedSchema,
  PHONE_DIGITS_KEY,
} from './fieldKeys';
import { buildSql, joinSql, SqlFragment } from './SqlFragment';

/** The contacts of a list that are not deleted, in sort order. The two arrays and `initials` are parallel. */
export interface SortedRows {
  rowIds: number[];
  contactIds: string[];
  /** The argument of `createRailIndex`. */
  initials: string;
  /** No element of `rowIds` is greater. */
  maxRowId: number;
}

function buildSortKey(field: KeyedField): SqlFragment {
  switch (field.type) {
    case 'name':
      return buildSql`k.sort_name`;
    case 'groups':
      return buildSql`memberships.group_names`;
    case 'phone':
      return buildSql`coalesce(${buildPreferredKey(
        PHONE_DIGITS_KEY,
      )}, ${buildPreferredKey(field.keySql)})`;
    case 'multi':
      return buildSql`replace(${field.keySql}, ${VALUE_SEPARATOR}, ', ')`;
    default:
      return isMethodField(field)
        ? buildPreferredKey(field.keySql)
        : field.keySql;
  }
}

/** Joins `memberships.group_names`: each contact's folded group names in the order of `schema.groups`. */
function buildGroupNamesJoin(schema: KeyedSchema): SqlFragment {
  const groups = schema.groups.map(group => [group.id, foldText(group.name)]);
  return buildSql`LEFT JOIN (
    SELECT m.contact_id, group_concat(g.value ->> 1, ', ' ORDER BY g.key) AS group_names
    FROM json_each(${JSON.stringify(groups)}) g
    CROSS JOIN records m INDEXED BY records_by_group ON m.group_id = g.value ->> 0
    GROUP BY m.contact_id
  ) memberships ON memberships.contact_id = k.contact_id`;
}

function buildInitial(field: KeyedField): SqlFragment {
  const initial =
    field.type === 'bool'
      ? buildSql`iif(key0, 'y', 'n')`
      : buildSql`iif(key0 >= 'a' AND key0 < '{', substr(key0, 1, 1), '#')`;
  return buildSql`iif(key0 IS NULL, ' ', ${initial})`;
}

function lookUpContactIds(rows: SortedRows, rowIds: number[]): string[] {
  const contactIdsByRowId = new Array<string>(rows.maxRowId + 1);
  for (let index = 0; index < rows.rowIds.length; index += 1) {
    contactIdsByRowId[rows.rowIds[index]] = rows.contactIds[index];
  }
  return rowIds.map(rowId => contactIdsByRowId[rowId]);
}

/**
 * `sortLevels` must come from `getEffectiveSortLevels`.
 * `knownRows`, the same contacts in another order, saves transferring their ids again.
 */
export async function getSortedRows(
  sql: SqlExecutor,
  schema: KeyedSchema,
  sortLevels: SortLevel[],
  knownRows?: SortedRows,
): Promise<SortedRows> {
  const fields = sortLevels.flatMap(
    level => findField(schema.fields, level.fieldKey) ?? [],
  );
  const [primaryKey, ...otherKeys] = fields.map(buildSortKey);
  const orderTerms = [buildSql`key0`, ...otherKeys].map((key, index) =>
    sortLevels[index].direction === 'asc'
      ? buildSql`${key} ASC NULLS LAST`
      : buildSql`${key} DESC NULLS LAST`,
  );
  const groupsJoin = fields.some(field => field.type === 'groups')
    ? buildGroupNamesJoin(schema)
    : buildSql``;
  const contactIds = knownRows
    ? buildSql`NULL`
    : buildSql`json_group_array(contact_id)`;
  // SQLite keeps the order of a subquery for any aggregate other than count, min and max.
  const statement = buildSql`
    SELECT json_group_array(row_id) AS rowIds, ${contactIds} AS contactIds,
      group_concat(${buildInitial(fields[0])}, '') AS initials,
      (SELECT max(row_id) FROM contact_keys) AS maxRowId
    FROM (
      SELECT k.row_id, k.contact_id, ${primaryKey} AS key0
      FROM contact_keys k LEFT JOIN contact_text t ON t.row_id = k.row_id ${groupsJoin}
      WHERE k.list_id = ${schema.list.id} AND k.deleted_at IS NULL
      ORDER BY ${joinSql(orderTerms, ', ')}, k.tie_key, k.contact_id
    )`;
  const [row] = await sql.query<{
    rowIds: string;
    contactIds: string;
    initials: string | null;
    maxRowId: number | null;
  }>(statement.text, statement.parameters);
  const rowIds = JSON.parse(row.rowIds);
  return {
    rowIds,
    contactIds: knownRows
      ? lookUpContactIds(knownRows, rowIds)
      : JSON.parse(row.contactIds),
    initials: row.initials ?? '',
    maxRowId: row.maxRowId ?? 0,
  };
}

/** Returns the contacts of `rows` that are among `rowIds`, or all of them when it is null. */
export function selectRows(
  rows: SortedRows,
  rowIds: number[] | null,
): Pick<SortedRows, 'contactIds' | 'initials'> {
  if (rowIds === null || rowIds.length === rows.rowIds.length) {
    return rows;
  }
  // Without a JIT, a byte per row id is several times faster than a Set.
  const isSelected = new Uint8Array(rows.maxRowId + 1);
  for (let index = 0; index < rowIds.length; index += 1) {
    isSelected[rowIds[index]] = 1;
  }
  const contactIds: string[] = [];
  const initials: string[] = [];
  const sortedRowIds = rows.rowIds;
  for (let index = 0; index < sortedRowIds.length; index += 1) {
    if (isSelected[sortedRowIds[index]] === 1) {
      contactIds.push(rows.contactIds[index]);
      initials.push(rows.initials[index]);
    }
  }
  return { contactIds, initials: initials.join('') };
}
