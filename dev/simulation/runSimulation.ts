// Usage: npm run test:simulation -- [--runs N] [--seed S] [--trace]
import { parseArgs } from 'node:util';
import { GoServer, startGoServer } from '../server/startGoServer';
import { setServerClockOffset, TestAccount } from '../testing/sync/TestAccount';
import { findViolations, getLosers } from './invariants';
import { Simulation } from './Simulation';

const PRINTED_VIOLATION_COUNT = 5;

const totals = { versions: 0, conflicts: 0, purgedRecords: 0, failedRuns: 0 };

function parseCount(option: string, text: string): number {
  if (!/^[1-9]\d{0,5}$/.test(text)) {
    throw new Error(`--${option} must be from 1 to 999999, got "${text}"`);
  }
  return Number(text);
}

async function checkSimulation(simulation: Simulation): Promise<string[]> {
  const state = await simulation.run();
  const versions = state.history.getAllVersions();
  totals.versions += versions.length;
  totals.conflicts += getLosers(state.history).length;
  totals.purgedRecords += versions.filter(version => version.purged).length;
  return findViolations(state);
}

async function runSeed(server: GoServer, seed: number, printsTrace: boolean) {
  await setServerClockOffset(server, 0);
  const simulation = new Simulation(await TestAccount.signIn(server), seed);
  const violations = await checkSimulation(simulation).catch((error: Error) => [
    String(error.stack),
  ]);
  if (printsTrace) {
    console.log(simulation.trace.join('\n'));
  }
  if (violations.length > 0) {
    totals.failedRuns += 1;
    console.error(`Seed ${seed} failed:`);
    violations
      .slice(0, PRINTED_VIOLATION_COUNT)
      .forEach(violation => console.error(`  ${violation}`));
  }
}

async function runSimulation(): Promise<void> {
  const { values: options } = parseArgs({
    options: {
      runs: { type: 'string', default: '36' },
      seed: { type: 'string', default: '1' },
      trace: { type: 'boolean', default: false },
    },
  });
  const runCount = parseCount('runs', options.runs);
  const firstSeed = parseCount('seed', options.seed);
  const server = await startGoServer();
  try {
    for (let index = 0; index < runCount; index += 1) {
      await runSeed(server, firstSeed + index, options.trace);
    }
  } finally {
    await server.stop();
  }
  console.log(
    `${
      runCount - totals.failedRuns
    } of ${runCount} runs passed, from seed ${firstSeed}: ` +
      `${totals.versions} versions, ${totals.conflicts} conflicts, ${totals.purgedRecords} purge tombstones.`,
  );
  process.exitCode = totals.failedRuns > 0 ? 1 : 0;
}

runSimulation().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
