import { ApiError } from '../../src/api/ApiError';
import { UserError } from '../../src/domain/errors';
import { DAY_MS } from '../../src/domain/limits';
import type { SyncApi } from '../../src/sync/RecordSync';
import { SeededRandom } from '../sampleData/SeededRandom';
import { ManualClock } from '../testing/createTestAdapters';
import { setServerClockOffset, TestAccount } from '../testing/sync/TestAccount';
import {
  createConnectionError,
  getStoredRecords,
} from '../testing/sync/TestDevice';
import type { FinalState } from './invariants';
import { pickWeighted } from './pickWeighted';
import { ProcessKilledError, SimulatedDevice } from './SimulatedDevice';
import { addInitialContent, performUserAction } from './userActions';
import { readVersionLog, VersionHistory } from './VersionHistory';

const STEP_COUNT = 120;
const MINUTE_MS = 60_000;
const CLOCK_SKEWS_MS = [0, 2 * MINUTE_MS, 10 * MINUTE_MS, DAY_MS, 400 * DAY_MS];
/** A session ends after 90 days without a request. */
const MAX_MONTH_JUMPS = 2;
const MAX_SETTLING_ROUNDS = 20;

/** One random history of three devices and one account. */
export class Simulation {
  /** One line per event. */
  readonly trace: string[] = [];
  private readonly random: SeededRandom;
  private readonly clock = new ManualClock(Date.now());
  private readonly devices: SimulatedDevice[];
  private readonly syncingDevices = new Set<SimulatedDevice>();
  private restoreBackup: (() => Promise<unknown>) | null = null;
  private monthJumpCount = 0;

  constructor(private readonly account: TestAccount, seed: number) {
    this.random = new SeededRandom(seed);
    this.devices = ['A', 'B', 'C'].map(
      name => new SimulatedDevice(name, account, this.clock, this.random),
    );
  }

  async run(): Promise<FinalState> {
    for (const device of this.devices) {
      await device.install();
    }
    await addInitialContent(this.devices[0].process.services);
    await this.settleDevices();
    for (let step = 0; step < STEP_COUNT; step += 1) {
      await this.performStep(this.random.getElement(this.devices));
    }
    await this.settleDevices();
    return this.readFinalState();
  }

  private async performStep(device: SimulatedDevice): Promise<void> {
    const { random } = this;
    const [name, performEvent] = pickWeighted<() => unknown>(random, {
      act: [50, () => this.performAction(device)],
      sync: [28, () => this.syncWithFaults(device)],
      syncAndKill: [4, () => this.syncAndKill(device)],
      toggleOnline: [5, () => (device.isOnline = !device.isOnline)],
      skewClock: [3, () => this.skewClock(device)],
      changeSession: [3, () => device.setSignedIn(random.getBoolean(0.6))],
      restart: [3, () => device.restart()],
      jumpMonth: [1.5, () => this.jumpMonth()],
      backUpOrRestore: [2.5, () => this.backUpOrRestore()],
    });
    this.trace.push(`${device.name} ${name}`);
    this.clock.advance(random.getInteger(1, 120) * 1000);
    await performEvent();
  }

  private async performAction(device: SimulatedDevice): Promise<void> {
    this.clock.advance(1000);
    try {
      const name = await performUserAction(device, this.random);
      this.trace.push(`  ${device.name} ${name}`);
    } catch (error) {
      if (!(error instanceof UserError)) {
        throw error;
      }
    }
  }

  private skewClock(device: SimulatedDevice): void {
    device.clockSkewMs =
      this.random.getElement(CLOCK_SKEWS_MS) * this.random.getElement([1, -1]);
  }

  private jumpMonth(): void {
    this.monthJumpCount += 1;
    if (this.monthJumpCount <= MAX_MONTH_JUMPS) {
      this.clock.advance(31 * DAY_MS);
    }
  }

  private async backUpOrRestore(): Promise<void> {
    if (this.restoreBackup && this.random.getBoolean(0.7)) {
      this.trace.push('  the server is restored');
      await this.restoreBackup();
    } else {
      this.restoreBackup = await this.account.createBackup();
    }
  }

  private alignServerClock(): Promise<void> {
    const offsetMs = this.clock.now() - Date.now();
    return setServerClockOffset(this.account.server, offsetMs);
  }

  /** Loses the request or the response, or lets a user or another device act before the response arrives. */
  private async sendWithFaults<Response>(
    device: SimulatedDevice,
    sendRequest: () => Promise<Response>,
  ): Promise<Response> {
    const { random } = this;
    if (random.getBoolean(0.05)) {
      this.trace.push(`  ${device.name} loses a request`);
      throw createConnectionError();
    }
    const response = await sendRequest();
    if (random.getBoolean(0.2)) {
      await this.performAction(device);
    }
    if (random.getBoolean(0.05)) {
      await this.syncWithFaults(random.getElement(this.devices));
    }
    if (random.getBoolean(0.07)) {
      this.trace.push(`  ${device.name} loses a response`);
      throw createConnectionError();
    }
    return response;
  }

  private async syncWithFaults(device: SimulatedDevice): Promise<void> {
    const { isOnline, isSignedIn } = device;
    if (!isOnline || !isSignedIn || this.syncingDevices.has(device)) {
      return;
    }
    const { api } = this.account;
    // Small batches and pages put other events between the records of one change.
    const limit = this.random.getElement([4, 4, 1000]);
    const faultyApi: SyncApi = {
      pushChanges: request =>
        request.records.length > limit
          ? Promise.reject(new ApiError('request_too_large', 'simulated 413'))
          : this.sendWithFaults(device, () => api.pushChanges(request)),
      pullChanges: query =>
        this.sendWithFaults(device, () => api.pullChanges({ ...query, limit })),
    };
    this.syncingDevices.add(device);
    this.trace.push(`  ${device.name} syncs`);
    await this.alignServerClock();
    try {
      await device.process.sync(faultyApi);
    } catch (error) {
      if (!(error instanceof ApiError && error.failure === 'unreachable')) {
        throw error;
      }
    } finally {
      this.syncingDevices.delete(device);
    }
  }

  private async syncAndKill(device: SimulatedDevice): Promise<void> {
    device.remainingStatements = this.random.getInteger(1, 40);
    await this.syncWithFaults(device).catch(error => {
      if (!(error instanceof ProcessKilledError)) {
        throw error;
      }
    });
    await device.restart();
  }

  /** Syncs every device without faults until a whole round stores nothing on the server. */
  private async settleDevices(): Promise<void> {
    await this.alignServerClock();
    let previousTag: string | null | undefined;
    for (let round = 0; round < MAX_SETTLING_ROUNDS; round += 1) {
      for (const device of this.devices) {
        await device.setSignedIn(true);
        await device.process.sync();
      }
      const { latestTag } = await this.account.api.pullChanges({ limit: 1 });
      if (latestTag === previousTag) {
        return;
      }
      previousTag = latestTag;
    }
    throw new Error(`devices still write after ${MAX_SETTLING_ROUNDS} rounds`);
  }

  private async readFinalState(): Promise<FinalState> {
    const devices = await Promise.all(
      this.devices.map(async ({ name, process }) => {
        const { database, deviceId } = process.services;
        const searchRows = await database.query<{ id: string }>(
          'SELECT contact_id AS id FROM contact_keys ORDER BY contact_id',
        );
        return {
          name,
          deviceId,
          records: await getStoredRecords(database),
          searchIds: searchRows.map(row => row.id),
          log: await readVersionLog(database),
        };
      }),
    );
    return {
      devices,
      serverRecords: await this.account.getRecords(),
      history: new VersionHistory(
        new Map(devices.map(({ deviceId, log }) => [deviceId, log])),
      ),
    };
  }
}
