import { queryJsonElements, SqlExecutor } from '../database/Database';
import type { CustomField } from '../domain/customField';

export interface StoredCustomValue {
  contactId: string;
  isDeleted: boolean;
  /** May not fit the field's type. */
  value: unknown;
}

/** Returns every stored value of `field`, those of deleted contacts included. */
export async function getStoredCustomValues(
  sql: SqlExecutor,
  field: CustomField,
): Promise<StoredCustomValue[]> {
  const path = `$.custom.${JSON.stringify(field.id)}`;
  const rows = await queryJsonElements<[string, number | null, unknown]>(
    sql,
    "json_array(id, payload ->> 'deletedAt', payload -> ?)",
    "records WHERE list_id = ? AND type = 'contact' AND payload -> ? IS NOT NULL",
    [path, field.listId, path],
  );
  return rows.map(([contactId, deletedAt, value]) => ({
    contactId,
    isDeleted: deletedAt !== null,
    value,
  }));
}
