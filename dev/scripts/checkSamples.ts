// Usage: npm run check:samples -- DIRECTORY
import { resolve } from 'node:path';
import { checkSample, readExpectations } from '../testing/checkSample';

async function main(): Promise<void> {
  if (process.argv.length !== 3) {
    throw new Error('usage: check:samples -- DIRECTORY');
  }
  const directory = resolve(process.env.INIT_CWD ?? '', process.argv[2]);
  const expectations = readExpectations(directory);
  let passCount = 0;
  for (const [fileName, expected] of expectations) {
    const differences = await checkSample(directory, fileName, expected).catch(
      (error: Error) => [error.message],
    );
    console.log(`${differences.length === 0 ? 'pass' : 'FAIL'} ${fileName}`);
    differences.forEach(difference => console.log(`     ${difference}`));
    passCount += differences.length === 0 ? 1 : 0;
  }
  console.log(`${passCount} of ${expectations.length} samples pass`);
  process.exitCode = passCount === expectations.length ? 0 : 1;
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
