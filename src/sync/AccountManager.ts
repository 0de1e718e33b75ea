import { ApiClient } from '../api/ApiClient';
import { ApiError, isApiFailure } from '../api/ApiError';
import { parseServerUrl } from '../api/serverUrl';
import { isValidEmail } from '../domain/method';
import {
  getSyncValue,
  hasLiveRecords,
  setSyncValue,
} from '../repositories/sync/SyncStateRepository';
import { isSameAccount, Session } from './sessionStorage';
import type { SyncEngine } from './SyncEngine';
import { getSyncFailure, SyncError } from './syncFailures';

const CODE_PATTERN = /^\d{6}$/;

export interface PreviousAccount {
  email: string;
  serverUrl: string;
}

/** Asks whether the data that was synced with `previousAccount` may be uploaded to the new account. */
export type ConfirmAccountChange = (
  previousAccount: PreviousAccount,
) => Promise<boolean>;

/** The user's actions on the account. A request that fails rejects with a `SyncError`. */
export class AccountManager {
  constructor(private readonly engine: SyncEngine) {}

  async requestCode(email: string): Promise<{ expiresInSeconds: number }> {
    if (!isValidEmail(email.trim())) {
      throw new SyncError('invalidEmail');
    }
    const api = this.createClient({ serverUrl: this.getServerUrl() });
    return this.convertFailure(api.requestCode({ email: email.trim() }));
  }

  /** Signs in and starts a sync. Returns false, and uploads nothing, when `confirmAccountChange` declines. */
  async verifyCode(
    email: string,
    code: string,
    confirmAccountChange: ConfirmAccountChange,
  ): Promise<boolean> {
    const digits = code.replace(/[\s-]/g, '');
    if (!CODE_PATTERN.test(digits)) {
      throw new SyncError('codeIncorrect');
    }
    const { database, adapters } = this.engine.services;
    const serverUrl = this.getServerUrl();
    const { serverTime, ...credentials } = await this.convertFailure(
      this.createClient({ serverUrl }).verifyCode({
        email: email.trim(),
        code: digits,
      }),
    );
    const clockOffset = serverTime - adapters.clock.now();
    const session = { ...credentials, serverUrl };
    const account = await getSyncValue(database, 'syncAccount');
    if (
      account &&
      !isSameAccount(account, session) &&
      (await hasLiveRecords(database)) &&
      !(await confirmAccountChange({
        email: account.email,
        serverUrl: account.serverUrl,
      }))
    ) {
      this.revokeSession(session);
      return false;
    }
    await setSyncValue(database, 'serverClockOffset', clockOffset);
    await this.engine.beginSession(session);
    return true;
  }

  /** Works offline, and keeps all data on this device. */
  async signOut(): Promise<void> {
    const session = this.engine.getSession();
    try {
      await this.engine.endSession();
    } finally {
      if (session) {
        this.revokeSession(session);
      }
    }
  }

  /** Deletes the account with its data on the server, and keeps all data on this device. */
  async deleteAccount(): Promise<void> {
    const session = this.engine.getSession();
    if (!session) {
      throw new SyncError('unauthorized');
    }
    await this.convertFailure(
      this.createClient(session)
        .deleteAccount()
        .catch(async error => {
          if (isApiFailure(error, 'unauthorized')) {
            await this.engine.expireSession(session);
          }
          throw error;
        }),
    );
    // The user can sign in to another account while the request is in flight.
    if ((this.engine.getSession() ?? session) === session) {
      await this.engine.endSession();
    }
  }

  /** Saves the address. Another address than the session's signs out first. */
  async setServerUrl(text: string): Promise<void> {
    const serverUrl = this.requireServerUrl(text);
    const session = this.engine.getSession();
    if (session && session.serverUrl !== serverUrl) {
      await this.signOut();
    }
    await setSyncValue(this.engine.services.database, 'serverUrl', serverUrl);
    this.engine.statusStore.updateStatus({ serverUrl });
  }

  /** Returns `text` as a base URL. Throws a `SyncError` when this build cannot use it. */
  requireServerUrl(text: string): string {
    const { allowsInsecureServer } =
      this.engine.services.adapters.configuration;
    const serverUrl = parseServerUrl(text);
    if (serverUrl === null) {
      throw new SyncError(
        text.trim() ? 'invalidServerUrl' : 'missingServerUrl',
      );
    }
    if (!serverUrl.startsWith('https:') && !allowsInsecureServer) {
      throw new SyncError('insecureServerUrl');
    }
    return serverUrl;
  }

  private getServerUrl(): string {
    return this.requireServerUrl(this.engine.statusStore.getStatus().serverUrl);
  }

  private createClient(target: { serverUrl: string; token?: string }) {
    const timeoutMs = this.engine.timings.requestTimeoutMs;
    return new ApiClient({ ...target, timeoutMs });
  }

  /** The device has forgotten the token, so a failure only leaves a session that expires unused. */
  private revokeSession(session: Session): void {
    this.createClient(session)
      .signOut()
      .catch(() => undefined);
  }

  private async convertFailure<Response>(
    request: Promise<Response>,
  ): Promise<Response> {
    try {
      return await request;
    } catch (error) {
      throw new SyncError(
        getSyncFailure(error, this.engine.isOnline),
        error instanceof ApiError ? error.retryAfterSeconds : undefined,
      );
    }
  }
}
