import type { SocketHandlers } from '../../../src/platform/Network';
import { SYNC_TIMINGS, SyncTimings } from '../../../src/sync/syncTimings';
import {
  MemoryServer,
  startMemoryServer,
} from '../../memoryServer/startMemoryServer';
import type { TestAdapters } from '../createTestAdapters';
import { createTestServices } from '../createTestServices';
import { EngineDevice } from './EngineDevice';

export const TEST_EMAIL = 'ada@example.com';

/** A delay that no test outlasts, so that only the trigger under test starts a sync. */
export const INFINITE_DELAY_MS = 3_600_000;
export const FAST_RETRIES = { minRetryDelayMs: 10, maxRetryDelayMs: 40 };

export interface EngineOptions extends Partial<SyncTimings> {
  adapters?: Partial<TestAdapters>;
}

/** Starts an engine on a device whose system events the test fires. Without `FAST_RETRIES` it never retries. */
async function createEngineDevice({ adapters, ...timings }: EngineOptions) {
  const events = {
    setOnline: (_isOnline: boolean): void => undefined,
    setForeground: (_isForeground: boolean): void => undefined,
    /** One entry per connection attempt. */
    sockets: [] as SocketHandlers[],
  };
  const services = await createTestServices({
    ...adapters,
    reachability: {
      subscribe(listener) {
        events.setOnline = listener;
        return () => undefined;
      },
    },
    lifecycle: {
      subscribe(listener) {
        events.setForeground = listener;
        return () => undefined;
      },
    },
    sockets: {
      connect(_url, handlers) {
        events.sockets.push(handlers);
        return { send: () => undefined, close: () => undefined };
      },
    },
  });
  const device = new EngineDevice(services, {
    ...SYNC_TIMINGS,
    writeDelayMs: 1,
    minRetryDelayMs: INFINITE_DELAY_MS,
    maxRetryDelayMs: INFINITE_DELAY_MS,
    ...timings,
  });
  await device.engine.start();
  return Object.assign(device, { events });
}

/** Gives each test of the enclosing Jest block a new in-memory server, and stops what the test started. */
export function setUpEngines() {
  let server: MemoryServer;
  const stops: (() => Promise<void>)[] = [];

  async function startServer(): Promise<MemoryServer> {
    const startedServer = await startMemoryServer();
    stops.push(startedServer.stop);
    return startedServer;
  }

  async function startDevice(options: EngineOptions = {}) {
    const device = await createEngineDevice(options);
    stops.push(() => device.engine.stop());
    return device;
  }

  async function startSignedInDevice(options: EngineOptions = {}) {
    const device = await startDevice(options);
    await device.signIn(server, TEST_EMAIL);
    await device.waitForState('upToDate');
    return device;
  }

  beforeEach(async () => {
    server = await startServer();
  });
  afterEach(async () => {
    for (const stop of stops.splice(0).reverse()) {
      await stop();
    }
    jest.restoreAllMocks();
  });
  return {
    getServer: () => server,
    startServer,
    startDevice,
    startSignedInDevice,
  };
}
