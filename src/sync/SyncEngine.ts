import type { Commit } from '../database/RecordWriter';
import type { Unsubscribe } from '../platform/Network';
import { getSyncValue } from '../repositories/sync/SyncStateRepository';
import type { Services } from '../services/Services';
import { purgeWhileSignedOut } from '../usecases/purge/PurgeExpiredUseCase';
import { removeUnusedPhotos } from '../usecases/purge/RemoveUnusedPhotosUseCase';
import { SessionRunner } from './SessionRunner';
import {
  clearSession,
  loadSession,
  saveSession,
  Session,
} from './sessionStorage';
import { StatusCounter } from './StatusCounter';
import { SIGNED_OUT_STATUS, StatusStore } from './syncStatus';
import { SYNC_TIMINGS, SyncTimings } from './syncTimings';

/** Owns the current session, and passes the device's events to it. */
export class SyncEngine {
  isOnline = true;
  private runner: SessionRunner | null = null;
  private isKeychainUnread = false;
  private unsubscribes: Unsubscribe[] = [];
  private transitionQueue: Promise<unknown> = Promise.resolve();
  private readonly statusCounter: StatusCounter;

  constructor(
    readonly services: Services,
    readonly statusStore: StatusStore,
    readonly timings: SyncTimings = SYNC_TIMINGS,
  ) {
    this.statusCounter = new StatusCounter(services.database, statusStore);
  }

  getSession(): Session | null {
    return this.runner?.session ?? null;
  }

  /** Resumes the saved session, or purges when there is none. It waits for no request. */
  async start(): Promise<void> {
    const { services } = this;
    const { reachability, lifecycle } = services.adapters;
    this.unsubscribes = [
      services.records.subscribe(commit => this.handleCommit(commit)),
      reachability.subscribe(isOnline => this.handleReachability(isOnline)),
      lifecycle.subscribe(isForeground => this.handleLifecycle(isForeground)),
    ];
    await this.runTransition(() => this.restoreSession());
    try {
      if (!this.runner && !this.isKeychainUnread) {
        await purgeWhileSignedOut(services);
      }
      await removeUnusedPhotos(services);
    } catch {
      // No data is at stake, and the next start repeats both.
    }
  }

  stop(): Promise<void> {
    this.unsubscribes.forEach(unsubscribe => unsubscribe());
    return this.runTransition(async () => {
      await this.stopRunner();
      this.statusCounter.scheduleRecount.cancel();
    });
  }

  async syncNow(): Promise<void> {
    await this.runner?.syncNow();
  }

  beginSession(session: Session): Promise<void> {
    return this.runTransition(async () => {
      await this.stopRunner();
      await saveSession(this.services, session);
      this.isKeychainUnread = false;
      await this.loadStatus(session);
      this.startRunner(session);
    });
  }

  /** Ends the session on this device. Every record stays. */
  endSession(): Promise<void> {
    return this.runTransition(() => this.closeSession({ isExpired: false }));
  }

  /** Ends `session`, which the server has refused, unless it has ended already. */
  expireSession(session: Session): Promise<void> {
    return this.runTransition(async () => {
      if (this.getSession() === session) {
        // If the token cannot be removed, the next start gets the same 401.
        await this.closeSession({ isExpired: true }).catch(() => undefined);
      }
    });
  }

  /** Serializes changes of the session, so a response for one account is never applied under another. */
  private runTransition(transition: () => Promise<void>): Promise<void> {
    const result = this.transitionQueue.then(transition);
    this.transitionQueue = result.catch(() => undefined);
    return result;
  }

  private async closeSession({ isExpired }: { isExpired: boolean }) {
    await this.stopRunner();
    this.statusStore.updateStatus({
      ...SIGNED_OUT_STATUS,
      isSessionExpired: isExpired,
    });
    await clearSession(this.services, { isExpired });
  }

  private async restoreSession(): Promise<void> {
    // The keychain fails while the device is locked. The return to the foreground reads it again.
    const session = await loadSession(this.services).catch(() => undefined);
    this.isKeychainUnread = session === undefined;
    await this.loadStatus(session ?? null);
    if (session) {
      this.startRunner(session);
    } else if (
      session === null &&
      this.statusStore.getStatus().isSessionExpired
    ) {
      await clearSession(this.services, { isExpired: true }).catch(
        () => undefined,
      );
    }
  }

  private async loadStatus(session: Session | null): Promise<void> {
    const { database, adapters } = this.services;
    const account = await getSyncValue(database, 'syncAccount');
    this.statusStore.updateStatus({
      ...SIGNED_OUT_STATUS,
      isLoaded: true,
      isSyncing: session !== null,
      email: session?.email ?? null,
      lastEmail: account?.email ?? null,
      isSessionExpired:
        !session && !!(account?.isSignedIn || account?.isExpired),
      serverUrl:
        session?.serverUrl ??
        (await getSyncValue(database, 'serverUrl')) ??
        adapters.configuration.defaultServerUrl,
      lastSyncedAt: await getSyncValue(database, 'lastSyncedAt'),
    });
    await this.statusCounter.recount();
  }

  private startRunner(session: Session): void {
    const { services, timings, statusStore, statusCounter } = this;
    this.runner = new SessionRunner(
      {
        services,
        timings,
        statusStore,
        statusCounter,
        isOnline: () => this.isOnline,
        onUnauthorized: () => this.expireSession(session),
      },
      session,
    );
    this.runner.resume();
  }

  private async stopRunner(): Promise<void> {
    const { runner } = this;
    this.runner = null;
    await runner?.stop();
  }

  private handleCommit(commit: Commit): void {
    this.runner?.handleCommit(commit);
    if (this.runner || commit.changedTypes.has('conflict')) {
      this.statusCounter.scheduleRecount();
    }
  }

  /** Being offline stops no retry, because the system can be wrong about a server on the local network. */
  private handleReachability(isOnline: boolean): void {
    this.isOnline = isOnline;
    if (isOnline) {
      this.runner?.resume();
    } else if (this.runner) {
      this.statusStore.updateStatus({ failure: 'offline' });
    }
  }

  private handleLifecycle(isForeground: boolean): void {
    if (!isForeground) {
      this.runner?.suspend();
    } else if (this.isKeychainUnread) {
      this.isKeychainUnread = false;
      this.runTransition(() => this.restoreSession());
    } else {
      this.runner?.resume();
    }
  }
}
