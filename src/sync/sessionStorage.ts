// The keychain holds the token together with its server, so the token cannot be sent to another.
import { z } from 'zod';
import {
  getSyncValue,
  resetSyncPosition,
  setSyncValue,
  SyncAccount,
} from '../repositories/sync/SyncStateRepository';
import type { Services } from '../services/Services';

const sessionSchema = z.object({
  token: z.string(),
  accountId: z.string(),
  email: z.string(),
  serverUrl: z.string(),
});
export type Session = z.infer<typeof sessionSchema>;

export function isSameAccount(account: SyncAccount, session: Session): boolean {
  return (
    account.accountId === session.accountId &&
    account.serverUrl === session.serverUrl
  );
}

/**
 * Returns the session when the database and the keychain agree on it. They do not after a reinstall,
 * which keeps the keychain, or on a phone restored from a backup, which does not.
 */
export async function loadSession(services: Services): Promise<Session | null> {
  const account = await getSyncValue(services.database, 'syncAccount');
  if (!account?.isSignedIn) {
    return null;
  }
  const secret = await services.adapters.secrets.getSecret('session');
  const session = sessionSchema.safeParse(JSON.parse(secret ?? 'null')).data;
  return session && isSameAccount(account, session) ? session : null;
}

/** Makes `session` the current one. For another account than the last, every record becomes pending. */
export async function saveSession(
  { adapters, database }: Services,
  session: Session,
): Promise<void> {
  await adapters.secrets.setSecret('session', JSON.stringify(session));
  await database.runTransaction(async sql => {
    const account = await getSyncValue(sql, 'syncAccount');
    if (account && !isSameAccount(account, session)) {
      await resetSyncPosition(sql);
      await setSyncValue(sql, 'lastSyncedAt', null);
    }
    const { accountId, email, serverUrl } = session;
    await setSyncValue(sql, 'syncAccount', {
      accountId,
      email,
      serverUrl,
      isSignedIn: true,
      isExpired: false,
    });
  });
}

/** Forgets the token. Records, tags and the account stay, so signing in again resumes. */
export async function clearSession(
  { adapters, database }: Services,
  { isExpired = false } = {},
): Promise<void> {
  const account = await getSyncValue(database, 'syncAccount');
  // Either of the two ends the session, so a full disk or a locked keychain cannot keep it.
  await Promise.all([
    adapters.secrets.removeSecret('session'),
    setSyncValue(
      database,
      'syncAccount',
      account && { ...account, isSignedIn: false, isExpired },
    ),
  ]);
}
