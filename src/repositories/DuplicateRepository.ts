import { queryJsonElements, SqlExecutor } from '../database/Database';
import { getListRecords } from '../database/recordQueries';
import { VALUE_SEPARATOR } from '../database/searchKeys';
import {
  Dismissals,
  DuplicateFinder,
  Duplicates,
  getPairKey,
} from '../domain/duplicates/DuplicateFinder';
import { normalizeName, normalizePhone } from '../domain/duplicates/matchKeys';

/** Bounds the time between two statements, during which the JavaScript thread is busy. */
const PAGE_SIZE = 4000;

type KeyRow = [
  rowId: number,
  contactId: string,
  name: string | null,
  phoneDigits: string | null,
  emails: string | null,
];

export async function getDismissals(
  sql: SqlExecutor,
  listId: string,
): Promise<Dismissals> {
  const records = await getListRecords(sql, 'dismissed_duplicate', listId);
  return new Set(
    records.map(({ payload }) =>
      'matchKey' in payload
        ? payload.matchKey
        : getPairKey(payload.contactIdA, payload.contactIdB),
    ),
  );
}

function addKeyRow(
  { indexes }: DuplicateFinder,
  [, contactId, name, phoneDigits, emails]: KeyRow,
): void {
  indexes.name.addValue(normalizeName(name ?? ''), contactId);
  for (const digits of phoneDigits?.split(VALUE_SEPARATOR) ?? []) {
    indexes.phone.addValue(normalizePhone(digits), contactId);
  }
  for (const email of emails?.split(VALUE_SEPARATOR) ?? []) {
    indexes.email.addValue(email, contactId);
  }
}

/** Returns the candidates among the list's contacts that are not deleted, without the dismissed ones. */
export async function findDuplicates(
  sql: SqlExecutor,
  listId: string,
): Promise<Duplicates> {
  const finder = new DuplicateFinder();
  let lastRowId = 0;
  let rows: KeyRow[];
  do {
    rows = await queryJsonElements<KeyRow>(
      sql,
      'json_array(row_id, contact_id, name, phone_digits, email)',
      `(SELECT * FROM contact_keys WHERE list_id = ? AND deleted_at IS NULL AND row_id > ? ORDER BY row_id LIMIT ${PAGE_SIZE})`,
      [listId, lastRowId],
    );
    for (const row of rows) {
      lastRowId = Math.max(lastRowId, row[0]);
      addKeyRow(finder, row);
    }
  } while (rows.length === PAGE_SIZE);
  return finder.findDuplicates(await getDismissals(sql, listId));
}
