import { setTimeout as sleep } from 'node:timers/promises';
import type { Services } from '../../../src/services/Services';
import { AccountManager } from '../../../src/sync/AccountManager';
import { SyncEngine } from '../../../src/sync/SyncEngine';
import {
  getSyncState,
  INITIAL_SYNC_STATUS,
  SyncState,
} from '../../../src/sync/syncStatus';
import type { SyncTimings } from '../../../src/sync/syncTimings';
import type { TestServer } from './TestAccount';

const POLL_INTERVAL_MS = 5;

/** Resolves when `condition` holds, and rejects after `timeoutMs`. */
export async function waitUntil(
  condition: () => unknown,
  timeoutMs = 30_000,
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await condition())) {
    if (Date.now() > deadline) {
      throw new Error(`condition is false after ${timeoutMs} ms: ${condition}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

/** A device with the whole engine, timers included, and without React. */
export class EngineDevice<DeviceServices extends Services = Services> {
  status = INITIAL_SYNC_STATUS;
  readonly statusHistory = [this.status];
  readonly engine: SyncEngine;
  readonly account: AccountManager;

  constructor(readonly services: DeviceServices, timings?: SyncTimings) {
    this.engine = new SyncEngine(
      services,
      {
        getStatus: () => this.status,
        updateStatus: changes => {
          this.status = { ...this.status, ...changes };
          this.statusHistory.push(this.status);
        },
      },
      timings,
    );
    this.account = new AccountManager(this.engine);
  }

  getState(): SyncState {
    return getSyncState(this.status);
  }

  waitForState(state: SyncState, timeoutMs?: number): Promise<void> {
    return waitUntil(() => this.getState() === state, timeoutMs);
  }

  /** Signs in, which starts a sync that this does not wait for. */
  async signIn(
    server: TestServer,
    email: string,
    confirmAccountChange = async () => false,
  ): Promise<boolean> {
    await this.account.setServerUrl(server.url);
    await this.account.requestCode(email);
    const code = await server.getSignInCode(email);
    return this.account.verifyCode(email, code, confirmAccountChange);
  }
}
