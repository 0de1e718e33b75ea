import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import isEqual from 'lodash/isEqual';
import { z } from 'zod';
import { UNDECODABLE_MESSAGE } from '../../src/usecases/import/ImportSummary';
import { inspectFile } from './inspectFile';

const expectationSchema = z.object({
  contactCount: z.number(),
  recordCount: z.number().optional(),
  first: z.record(z.string(), z.unknown()).optional(),
  encoding: z.string().optional(),
});
export type SampleExpectation = z.infer<typeof expectationSchema>;

/** Returns the expectations of `directory`/expected.json, by file name. */
export function readExpectations(
  directory: string,
): [string, SampleExpectation][] {
  const json = readFileSync(join(directory, 'expected.json'), 'utf8');
  return Object.entries(
    z.record(z.string(), expectationSchema).parse(JSON.parse(json)),
  );
}

async function hasEncodingWarning(
  fileName: string,
  bytes: Uint8Array,
): Promise<boolean> {
  const messages = await inspectFile(fileName, bytes).then(
    ({ warnings }) => warnings,
    (error: Error) => [error.message],
  );
  return messages.includes(UNDECODABLE_MESSAGE);
}

/** Imports one sample and returns each difference from `expected`. */
export async function checkSample(
  directory: string,
  fileName: string,
  expected: SampleExpectation,
): Promise<string[]> {
  const bytes = readFileSync(join(directory, fileName));
  const { contacts, skipped } = await inspectFile(fileName, bytes, {
    encoding: expected.encoding,
  });
  const firstContact: Record<string, unknown> = contacts[0] ?? {};
  const comparisons: [string, unknown, unknown][] = [
    ['contactCount', contacts.length, expected.contactCount],
    [
      'recordCount',
      contacts.length + skipped.length,
      expected.recordCount ?? expected.contactCount,
    ],
  ];
  for (const [key, value] of Object.entries(expected.first ?? {})) {
    comparisons.push([`first.${key}`, firstContact[key], value]);
  }
  if (expected.encoding) {
    comparisons.push([
      'warning without the encoding',
      await hasEncodingWarning(fileName, bytes),
      true,
    ]);
  }
  return comparisons
    .filter(
      ([, actualValue, expectedValue]) => !isEqual(actualValue, expectedValue),
    )
    .map(
      ([name, actualValue, expectedValue]) =>
        `${name} is ${JSON.stringify(actualValue)}, expected ${JSON.stringify(
          expectedValue,
        )}`,
    );
}
