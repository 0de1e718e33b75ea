import type { SqlExecutor } from '../../database/Database';
import { getAllRecords } from '../../database/recordQueries';
import { createUniqueName } from '../../domain/names';

/** Returns `name`, numbered when a list that is not deleted has it. */
export async function createUniqueListName(
  sql: SqlExecutor,
  name: string,
): Promise<string> {
  const existingNames = (await getAllRecords(sql, 'contact_list'))
    .filter(({ payload }) => payload.deletedAt === null)
    .map(({ payload }) => payload.name);
  return createUniqueName(name, existingNames);
}
