import type { GoServer } from '../../server/startGoServer';
import { setServerClockOffset } from './TestAccount';

/** Covers a cold Go build cache. */
const START_TIMEOUT_MS = 10 * 60_000;

/** Runs one server for the enclosing Jest block, and resets its clock before each test. Returns its getter. */
export function setUpServer(startServer: () => Promise<GoServer>) {
  let server: GoServer;
  beforeAll(async () => {
    server = await startServer();
  }, START_TIMEOUT_MS);
  beforeEach(() => setServerClockOffset(server, 0));
  afterAll(() => server?.stop());
  return () => server;
}
