import { Buffer } from 'node:buffer';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { inspectFile } from '../../../dev/testing/inspectFile';
import { UserError } from '../../domain/errors';
import { readCard } from './readCard';
import { VcardParser } from './VcardParser';

const SEED = 20270111;
const FIXTURE_DIRECTORY = join(__dirname, '../fixtures');
const FIXTURES = readdirSync(FIXTURE_DIRECTORY)
  .filter(name => name.endsWith('.vcf'))
  .map(name => readFileSync(join(FIXTURE_DIRECTORY, name)));

function readRecords(content: Buffer | string, chunkBytes = 64 * 1024) {
  const bytes = Buffer.from(content);
  const parser = new VcardParser('utf-8');
  const cards = [];
  for (let offset = 0; offset < bytes.length; offset += chunkBytes) {
    cards.push(
      ...parser.parseChunk(bytes.subarray(offset, offset + chunkBytes)),
    );
  }
  return [...cards, ...parser.parseRemainder()].map(readCard);
}

function createCard(name: string): string {
  return `BEGIN:VCARD\nN:${name}\nEND:VCARD`;
}

test.each(['\n', '\r\n', '\r', '\r\r\n', '\n\n'])(
  'lines can end with %j',
  lineEnding => {
    const text = 'BEGIN:VCARD\nN:Re\n ed;Ada\nEND:VCARD\n'.replaceAll(
      '\n',
      lineEnding,
    );
    expect(readRecords(text)).toMatchObject([
      { familyName: 'Reed', givenName: 'Ada' },
    ]);
  },
);

test.each(['', '\n', '\n\ufeff', '\n\ntext between cards\n'])(
  'cards can be joined by %j',
  separator => {
    expect(
      readRecords(createCard('A') + separator + createCard('B')),
    ).toMatchObject([{ familyName: 'A' }, { familyName: 'B' }]);
  },
);

test('property names can be in lower case', () => {
  expect(readRecords('begin:vcard\nn:Reed\nend:vcard')).toMatchObject([
    { familyName: 'Reed' },
  ]);
});

test('a card without END is damaged, and the next one is read', () => {
  expect(
    readRecords(`BEGIN:VCARD\nN:A\n${createCard('B')}\nBEGIN:VCARD\nN:C`),
  ).toMatchObject([
    { type: 'damaged', name: 'A' },
    { familyName: 'B' },
    { type: 'damaged', name: 'C' },
  ]);
});

test('a card nested in AGENT does not end its parent', () => {
  expect(
    readRecords(
      `BEGIN:VCARD\nN:A\nAGENT:\n${createCard('B')}\nTITLE:Owner\nEND:VCARD`,
    ),
  ).toMatchObject([{ familyName: 'B' }, { familyName: 'A', title: 'Owner' }]);
});

test.each([
  ['NOTE;QUOTED-PRINTABLE:one=\n two', 'one two'],
  ['NOTE;QUOTED-PRINTABLE:one=  \ntwo', 'onetwo'],
  ['NOTE;QUOTED-PRINTABLE:one=', 'one'],
  ['NOTE:x=\n y', 'x=y'],
])('%j is the note "%s" and leaves the next property', (lines, note) => {
  expect(readRecords(`BEGIN:VCARD\n${lines}\nN:Reed\nEND:VCARD`)).toMatchObject(
    [{ notes: [note], familyName: 'Reed' }],
  );
});

test('an oversized card is damaged, and the next one is read', () => {
  const text = `BEGIN:VCARD\nN:A\nNOTE:${'x'.repeat(
    25 * 1024 * 1024,
  )}\nEND:VCARD\n${createCard('B')}`;
  expect(readRecords(text)).toMatchObject([
    { reason: 'tooLarge' },
    { familyName: 'B' },
  ]);
});

test('the chunk size makes no difference', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...FIXTURES),
      fc.integer({ min: 3, max: 200 }),
      (bytes, chunkBytes) => {
        expect(readRecords(bytes, chunkBytes)).toEqual(readRecords(bytes));
      },
    ),
    { seed: SEED, numRuns: 300 },
  );
});

describe('mutated input', () => {
  const TOKENS = [
    ...'\\ ; : , " = ^ \r \n \t \0'.split(' '),
    '\n ',
    '=\n',
    '\nBEGIN:VCARD\n',
    '\nEND:VCARD\n',
    '\nAGENT:\n',
    '\nKIND:group\n',
    '\nX-KITHBOOK-VALUE;X-TYPE=multi:',
    '\n__proto__:',
    '\nconstructor.TEL:',
    ';ENCODING=QUOTED-PRINTABLE',
    ';ENCODING=b',
    ';CHARSET=utf-16',
    ';CHARSET=iso-2022-kr',
    ';CHARSET=unknown',
  ];
  const mutationArbitrary = fc.record({
    position: fc.nat(),
    removedCount: fc.nat(12),
    insertedBytes: fc.oneof(
      fc.constantFrom(...TOKENS).map(token => Buffer.from(token)),
      fc.uint8Array({ maxLength: 4 }),
    ),
  });
  const fileArbitrary = fc
    .tuple(
      fc.constantFrom(...FIXTURES),
      fc.array(mutationArbitrary, { minLength: 1, maxLength: 12 }),
    )
    .map(([fixture, mutations]) =>
      mutations.reduce((bytes, { position, removedCount, insertedBytes }) => {
        const index = position % (bytes.length + 1);
        return Buffer.concat([
          bytes.subarray(0, index),
          insertedBytes,
          bytes.subarray(index + removedCount),
        ]);
      }, fixture),
    );

  test('never throws in the parser', () => {
    fc.assert(
      fc.property(
        fileArbitrary,
        fc.integer({ min: 3, max: 2000 }),
        (bytes, chunkBytes) => {
          expect(() => readRecords(bytes, chunkBytes)).not.toThrow();
        },
      ),
      { seed: SEED, numRuns: 3000 },
    );
  });

  test('is imported with every card accounted for, or refused with a message', async () => {
    await fc.assert(
      fc.asyncProperty(fileArbitrary, async bytes => {
        const result = await inspectFile('mutated.vcf', bytes).catch(
          error => error,
        );
        if (!(result instanceof UserError)) {
          expect(result.contacts.length + result.skipped.length).toBe(
            readRecords(bytes).length,
          );
        }
      }),
      { seed: SEED, numRuns: 100 },
    );
  });

  // A quadratic scan of any of these exceeds the test's timeout.
  test.each([...TOKENS, ' ', '<', '(', '0', 'a=', 'a.', '""'])(
    'terminates on long runs of %j',
    token => {
      const run = token.repeat(Math.ceil(200_000 / token.length));
      for (const line of [
        `TEL;${run}:1`,
        `EMAIL:${run}`,
        `FN:${run}`,
        `ADR:${run}`,
        `PHOTO:${run}`,
        `X-A:${run}`,
      ]) {
        expect(
          readRecords(`BEGIN:VCARD\nN:A\n${line}\nEND:VCARD`).length,
        ).toBeGreaterThan(0);
      }
    },
  );
});

test('an open quote in one line does not affect a quoted colon in the next', () => {
  const text = createCard('Reed\nTEL;X="a:1\nTEL;X="a:b":2');
  expect(readRecords(text)).toMatchObject([
    { methods: [{ value: '1' }, { value: '2' }] },
  ]);
});
