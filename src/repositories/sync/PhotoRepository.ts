import { queryJsonElements, SqlExecutor } from '../../database/Database';
import { PHOTO_REF_PATTERN } from '../../domain/contact';

/** Returns the photos of all contacts, deleted ones included, and of all conflicts. */
export async function getReferencedPhotoRefs(
  sql: SqlExecutor,
): Promise<Set<string>> {
  const photoRefs = await queryJsonElements<unknown>(
    sql,
    'json_quote(photo_ref)',
    `(SELECT photo_ref FROM contact_keys UNION ALL
      SELECT payload ->> '$.payload.photoRef' FROM records WHERE type = 'conflict' AND live = 1)
     WHERE photo_ref IS NOT NULL`,
    [],
  );
  return new Set(
    photoRefs.map(String).filter(photoRef => PHOTO_REF_PATTERN.test(photoRef)),
  );
}

/** Returns every hash in an editor draft or other local value, and in a contact that this version cannot read. */
export async function getMentionedPhotoRefs(
  sql: SqlExecutor,
): Promise<Set<string>> {
  const rows = await sql.query<{ value: string }>(
    `SELECT value FROM key_values UNION ALL
     SELECT payload FROM records WHERE type = 'contact' AND live = 0 AND payload IS NOT NULL`,
  );
  return new Set(rows.flatMap(row => row.value.match(/[0-9a-f]{64}/g) ?? []));
}
