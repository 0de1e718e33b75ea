import { RETENTION_MS } from '../../domain/limits';
import {
  findExpiredByDeletedAt,
  findExpiredByStoredAt,
  getEarliestDeletionStoredAt,
} from '../../repositories/sync/PurgeRepository';
import {
  getSyncValue,
  setSyncValue,
} from '../../repositories/sync/SyncStateRepository';
import type { Services } from '../../services/Services';
import { purgeInBatches } from './purgeInBatches';
import { purgeOrphans } from './PurgeOrphansUseCase';

/** The purge of a signed-in device, after a complete pull. With nothing to do it reads two values. */
export async function purgeAfterPull(
  services: Services,
  serverTime: number,
): Promise<void> {
  const { database } = services;
  const nextExpiryAt = await getSyncValue(database, 'nextExpiryAt');
  if (nextExpiryAt !== null && nextExpiryAt <= serverTime) {
    await purgeInBatches(services, (sql, limit) =>
      findExpiredByStoredAt(sql, serverTime - RETENTION_MS, limit),
    );
    const storedAt = await getEarliestDeletionStoredAt(database);
    await setSyncValue(
      database,
      'nextExpiryAt',
      storedAt === null ? null : storedAt + RETENTION_MS,
    );
  }
  await purgeOrphans(services, { isSignedIn: true });
}

/** The purge of a signed-out device, at start. */
export async function purgeWhileSignedOut(services: Services): Promise<void> {
  const cutoff = services.adapters.clock.now() - RETENTION_MS;
  await purgeInBatches(services, async (sql, limit) => {
    const keys = await findExpiredByDeletedAt(sql, cutoff, limit);
    if (keys.length > 0) {
      await setSyncValue(sql, 'hasOrphans', true);
    }
    return keys;
  });
  await purgeOrphans(services, { isSignedIn: false });
}
