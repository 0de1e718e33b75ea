// Runs the server's tests on PostgreSQL. Arguments go to `go test`, in place of `./...`.
import { spawnSync } from 'node:child_process';
import {
  getTestDatabaseUrl,
  SERVER_DIRECTORY,
} from '../server/goServerSettings';

const testArguments = process.argv.slice(2);
const { status, error } = spawnSync(
  'go',
  ['test', ...(testArguments.length > 0 ? testArguments : ['./...'])],
  {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, TEST_DATABASE_URL: getTestDatabaseUrl() },
    stdio: 'inherit',
  },
);
if (error) {
  console.error(`Cannot run go. Is Go on PATH? (${error.message})`);
}
process.exitCode = status ?? 1;
