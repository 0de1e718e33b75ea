import type { ContactEdit } from '../../src/domain/contactEdit';
import type { RecordChange } from '../../src/domain/record';
import type { Clock } from '../../src/platform/PlatformAdapters';
import type { SqlDriver } from '../../src/platform/SqlDriver';
import { clearSession, saveSession } from '../../src/sync/sessionStorage';
import { purgeWhileSignedOut } from '../../src/usecases/purge/PurgeExpiredUseCase';
import type { SeededRandom } from '../sampleData/SeededRandom';
import { createMemorySqlDriver } from '../testing/createMemorySqlDriver';
import { createTestAdapters } from '../testing/createTestAdapters';
import { createTestServices } from '../testing/createTestServices';
import type { TestAccount } from '../testing/sync/TestAccount';
import { TestDevice } from '../testing/sync/TestDevice';
import { installVersionLog } from './VersionHistory';

/** Thrown by every statement of a process that the simulation has killed. */
export class ProcessKilledError extends Error {}

/** One device, with a clock that can be wrong and a process that can be killed between two statements. */
export class SimulatedDevice {
  /** The running process, which `restart` replaces. */
  process!: TestDevice;
  clockSkewMs = 0;
  isOnline = true;
  isSignedIn = true;
  /** An open editor, whose snapshot a pull can make stale. */
  openEdit: ContactEdit | null = null;
  /** What the Undo toast would revert. */
  undoableChanges: RecordChange[] = [];
  /** The number of statements until the process is killed. */
  remainingStatements = Infinity;
  private readonly adapters;

  constructor(
    readonly name: string,
    private readonly account: TestAccount,
    trueClock: Clock,
    random: SeededRandom,
  ) {
    this.adapters = createTestAdapters({
      sql: this.createKillableDriver(),
      clock: { now: () => trueClock.now() + this.clockSkewMs },
      random: {
        getBytes: length =>
          Uint8Array.from({ length }, () => random.getInteger(0, 255)),
      },
    });
  }

  async install(): Promise<void> {
    this.process = await TestDevice.open(this.account, this.adapters);
    await installVersionLog(this.process.services.database);
  }

  async restart(): Promise<void> {
    this.remainingStatements = Infinity;
    this.openEdit = null;
    this.undoableChanges = [];
    const services = await createTestServices(this.adapters);
    this.process = new TestDevice(services, this.account);
    if (!this.isSignedIn) {
      await purgeWhileSignedOut(services);
    }
  }

  async setSignedIn(isSignedIn: boolean): Promise<void> {
    const { services } = this.process;
    this.isSignedIn = isSignedIn;
    await (isSignedIn
      ? saveSession(services, this.account.session)
      : clearSession(services));
  }

  private createKillableDriver(): SqlDriver {
    const driver = createMemorySqlDriver();
    return {
      ...driver,
      open: async () => {
        const connection = await driver.open();
        // SQLite discards the open transaction of a killed process. The savepoint opens one if there is none.
        await connection.execute('SAVEPOINT restart', []);
        await connection.execute('ROLLBACK', []);
        return {
          ...connection,
          execute: async (sql, parameters) => {
            this.remainingStatements -= 1;
            if (this.remainingStatements < 0) {
              throw new ProcessKilledError(`${this.name} was killed`);
            }
            return connection.execute(sql, parameters);
          },
        };
      },
    };
  }
}
