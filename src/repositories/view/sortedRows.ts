import type { SqlExecutor } from '../../database/Database';
import { VALUE_SEPARATOR } from '../../database/searchKeys';
import { Field, findField } from '../../domain/field';
import type { ListSchema } from '../../domain/list';
import { foldText } from '../../domain/text';
import type { SortLevel } from '../../domain/view';
import {
  buildKey,
  buildPreferredKey,
  isMethodField,
  PHONE_DIGITS_KEY,
} from './fieldKeys';
import { buildSql, joinSql, SqlFragment } from './SqlFragment';

/** The contacts of a list that are not deleted, in sort order. The three members are parallel. */
export interface SortedRows {
  rowIds: number[];
  contactIds: string[];
  /** The argument of `createRailIndex`. */
  initials: string;
}

function buildSortKey(field: Field): SqlFragment {
  switch (field.type) {
    case 'name':
      return buildSql`k.sort_name`;
    case 'groups':
      return buildSql`memberships.group_names`;
    case 'phone':
      return buildSql`coalesce(${buildPreferredKey(
        PHONE_DIGITS_KEY,
      )}, ${buildPreferredKey(buildKey(field))})`;
    case 'multi':
      return buildSql`replace(${buildKey(field)}, ${VALUE_SEPARATOR}, ', ')`;
    default:
      return isMethodField(field)
        ? buildPreferredKey(buildKey(field))
        : buildKey(field);
  }
}

/** Joins `memberships.group_names`: each contact's folded group names in the order of `schema.groups`. */
function buildGroupNamesJoin(schema: ListSchema): SqlFragment {
  const groups = schema.groups.map(group => [group.id, foldText(group.name)]);
  return buildSql`LEFT JOIN (
    SELECT m.contact_id, group_concat(g.value ->> 1, ', ' ORDER BY g.key) AS group_names
    FROM json_each(${JSON.stringify(groups)}) g
    CROSS JOIN records m INDEXED BY records_by_group ON m.group_id = g.value ->> 0
    GROUP BY m.contact_id
  ) memberships ON memberships.contact_id = k.contact_id`;
}

function buildInitial(field: Field): SqlFragment {
  const initial =
    field.type === 'bool'
      ? buildSql`iif(key0, 'y', 'n')`
      : buildSql`iif(key0 >= 'a' AND key0 < '{', substr(key0, 1, 1), '#')`;
  return buildSql`iif(key0 IS NULL, ' ', ${initial})`;
}

/** `sortLevels` must come from `getEffectiveSortLevels`. */
export async function getSortedRows(
  sql: SqlExecutor,
  schema: ListSchema,
  sortLevels: SortLevel[],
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
  // SQLite keeps the order of a subquery for any aggregate other than count, min and max.
  const statement = buildSql`
    SELECT json_group_array(row_id) AS rowIds, json_group_array(contact_id) AS contactIds,
      group_concat(${buildInitial(fields[0])}, '') AS initials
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
  }>(statement.text, statement.parameters);
  return {
    rowIds: JSON.parse(row.rowIds),
    contactIds: JSON.parse(row.contactIds),
    initials: row.initials ?? '',
  };
}

/** Returns the contacts of `rows` that are among `rowIds`, or all of them when it is null. */
export function selectRows(
  rows: SortedRows,
  rowIds: number[] | null,
): Omit<SortedRows, 'rowIds'> {
  if (rowIds === null || rowIds.length === rows.rowIds.length) {
    return rows;
  }
  const selectedRowIds = new Set(rowIds);
  const contactIds: string[] = [];
  const initials: string[] = [];
  for (let index = 0; index < rows.rowIds.length; index += 1) {
    if (selectedRowIds.has(rows.rowIds[index])) {
      contactIds.push(rows.contactIds[index]);
      initials.push(rows.initials[index]);
    }
  }
  return { contactIds, initials: initials.join('') };
}
