import { randomUUID } from 'node:crypto';
import { ApiClient } from '../../../src/api/ApiClient';
import type { Session } from '../../../src/sync/sessionStorage';
import type { RemoteRecord } from '../../../src/sync/storeRemoteRecords';
import type { GoServer } from '../../server/startGoServer';

/** The Go development server or the in-memory server. */
export type TestServer = Pick<GoServer, 'url' | 'getSignInCode'>;

async function postDevelopmentRoute(
  server: TestServer,
  path: string,
  body: object = {},
): Promise<string> {
  const response = await fetch(`${server.url}/dev/${path}`, {
    method: 'POST',
    body: JSON.stringify(body),
  });
  const responseText = await response.text();
  if (!response.ok) {
    throw new Error(
      `/dev/${path} returned ${response.status}: ${responseText}`,
    );
  }
  return responseText;
}

/** Sets the clock of the whole server, relative to the real time. */
export async function setServerClockOffset(
  server: TestServer,
  offsetMs: number,
): Promise<void> {
  await postDevelopmentRoute(server, 'clock', { offsetMs });
}

export function createTestEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** A signed-in view of one account, as the server holds it. */
export class TestAccount {
  readonly api: ApiClient;

  private constructor(readonly server: TestServer, readonly session: Session) {
    this.api = new ApiClient(session);
  }

  static async signIn(server: TestServer, email = createTestEmail()) {
    const serverUrl = server.url;
    const api = new ApiClient({ serverUrl });
    await api.requestCode({ email });
    const code = await server.getSignInCode(email);
    const { token, accountId } = await api.verifyCode({ email, code });
    return new TestAccount(server, { token, accountId, email, serverUrl });
  }

  /** Returns every record, in the order in which the server stored them. */
  async getRecords(): Promise<RemoteRecord[]> {
    let page = await this.api.pullChanges({});
    const records = [...page.records];
    while (page.hasMore) {
      page = await this.api.pullChanges({ since: page.cursor ?? undefined });
      records.push(...page.records);
    }
    return records;
  }

  async getRecord(type: string, id: string) {
    const records = await this.getRecords();
    return records.find(record => record.type === type && record.id === id);
  }

  /** Returns a function that restores the account to its present state. */
  async createBackup(): Promise<() => Promise<unknown>> {
    const { accountId } = this.session;
    const { backupId } = JSON.parse(
      await postDevelopmentRoute(this.server, 'backups', { accountId }),
    );
    return () =>
      postDevelopmentRoute(this.server, `backups/${backupId}/restore`);
  }
}
