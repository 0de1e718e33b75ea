// Usage: npm run --silent import:inspect -- FILE [--encoding NAME] [--locale TAG]
import { readFile } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { normalizeEncoding } from '@exodus/bytes/encoding.js';
import { inspectFile } from '../testing/inspectFile';

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      encoding: { type: 'string', default: 'utf-8' },
      locale: { type: 'string' },
    },
  });
  if (positionals.length !== 1) {
    throw new Error(
      'usage: import:inspect -- FILE [--encoding NAME] [--locale TAG]',
    );
  }
  const encoding = normalizeEncoding(values.encoding);
  if (encoding === null) {
    throw new Error(
      `--encoding is not a known encoding name: ${values.encoding}`,
    );
  }
  // npm runs scripts in the project's root, and INIT_CWD is where it was called.
  const path = resolve(process.env.INIT_CWD ?? '', positionals[0]);
  const description = await inspectFile(basename(path), await readFile(path), {
    encoding,
    locale: values.locale,
  });
  console.log(JSON.stringify(description, null, 2));
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
