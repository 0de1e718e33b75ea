import type { SqlExecutor } from '../../database/Database';
import { getListRecords, getPayload } from '../../database/recordQueries';
import type { ComparableConflict } from '../../domain/conflicts/conflict';
import { ContactPayload, hasRequiredName } from '../../domain/contact';
import { UserError } from '../../domain/errors';
import { LIMITS } from '../../domain/limits';
import { isMethodBlank, MethodPayload } from '../../domain/method';
import { validateName } from '../../domain/names';
import type { Payload } from '../../domain/record';

async function requireOwners(sql: SqlExecutor, conflict: ComparableConflict) {
  const { recordType, listId, contactId } = conflict;
  const isOrphan =
    recordType === 'contact_method'
      ? !(await getPayload(sql, 'contact', contactId ?? ''))
      : recordType !== 'contact_list' &&
        !(await getPayload(sql, 'contact_list', listId ?? ''));
  if (isOrphan) {
    throw new UserError(
      'This can’t be taken back, because its contact or list was deleted permanently.',
    );
  }
}

async function requireValidSibling(
  sql: SqlExecutor,
  type: 'custom_field' | 'group' | 'saved_search',
  { recordId, listId, current }: ComparableConflict,
  name: string,
) {
  const siblings = (await getListRecords(sql, type, listId ?? '')).filter(
    record => record.id !== recordId,
  );
  const nameError = validateName(
    name,
    siblings.map(record => record.payload.name),
  );
  if (nameError && name !== current.payload?.name) {
    throw new UserError(`${nameError} Rename the other one first.`);
  }
  if (
    type === 'custom_field' &&
    current.payload === null &&
    siblings.length >= LIMITS.fieldsPerList
  ) {
    throw new UserError(
      `A list holds up to ${LIMITS.fieldsPerList} custom fields.`,
    );
  }
}

/** Throws a `UserError` when `payload`, a mix of two valid versions, breaks a rule that the editors enforce. */
export async function requireValidRestore(
  sql: SqlExecutor,
  conflict: ComparableConflict,
  payload: Payload,
): Promise<void> {
  await requireOwners(sql, conflict);
  const { recordType } = conflict;
  if (recordType === 'contact') {
    if (!hasRequiredName(payload as ContactPayload)) {
      throw new UserError(
        'That would leave the contact without a name or company. Take back one of those first.',
      );
    }
  } else if (recordType === 'contact_method') {
    if (isMethodBlank(payload as MethodPayload)) {
      throw new UserError(
        'That would leave the address empty. Take back another part first.',
      );
    }
  } else if (recordType !== 'contact_list') {
    await requireValidSibling(sql, recordType, conflict, String(payload.name));
  }
}
