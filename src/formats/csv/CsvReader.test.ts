import { Buffer } from 'node:buffer';
import fc from 'fast-check';
import Papa from 'papaparse';
import { CsvReader } from './CsvReader';
import { findLayout } from './findLayout';
import { escapeFormula, unescapeFormula } from './formulaEscaping';

const SEED = 20270111;

function readCsv(text: string, chunkBytes = 64 * 1024) {
  const bytes = Buffer.from(text);
  const layout = findLayout(bytes.subarray(0, 64 * 1024), 'utf-8');
  const reader = new CsvReader('utf-8', layout);
  const records = [];
  for (let offset = 0; offset < bytes.length; offset += chunkBytes) {
    records.push(
      ...reader.parseChunk(bytes.subarray(offset, offset + chunkBytes)),
    );
  }
  records.push(...reader.parseRemainder());
  return {
    headers: layout.headers,
    records,
    rows: records.map(record => record.cells),
  };
}

describe('layout', () => {
  test.each([',', ';', '\t', '|'])('the delimiter can be %j', delimiter => {
    expect(readCsv(`Name${delimiter}City\nAda${delimiter}Leeds`).rows).toEqual([
      ['Ada', 'Leeds'],
    ]);
  });

  test('the delimiter of unknown headers is the one that gives even rows', () => {
    expect(readCsv('Wer;Was\nAda;1,5\nBo;2').headers).toEqual(['Wer', 'Was']);
  });

  test.each([
    'Notes:\nSome addresses, it seems, are missing.\n\n',
    'sep=,\n',
    'Members 2027,\n,\n',
    'Exported by,Ada,on,2027-01-11\n',
    'Choir,Spring,Call (202) 555-0100,ada@example.com\n',
  ])('the rows %j above the header are no records', title => {
    expect(readCsv(`${title}Name,City\nAda,Leeds`)).toMatchObject({
      headers: ['Name', 'City'],
      rows: [['Ada', 'Leeds']],
    });
  });

  test('a file without a header keeps its first row', () => {
    expect(readCsv('Ada,ada@example.com\nBo,bo@example.com')).toMatchObject({
      headers: [],
      rows: [
        ['Ada', 'ada@example.com'],
        ['Bo', 'bo@example.com'],
      ],
    });
  });

  test('cells that spell known headers do not hide the rows above them', () => {
    expect(readCsv('Wer,Art,Wo\nAda,x,y\nBo,Mobile,Fax').rows).toHaveLength(2);
  });

  test('a single column keeps its commas', () => {
    expect(readCsv('Name\n"Reed, Ada"\nBo Lind').rows).toEqual([
      ['Reed, Ada'],
      ['Bo Lind'],
    ]);
  });

  test('empty rows, rules and a repeated header are no records, and keep the row numbers', () => {
    const { records } = readCsv(
      'Name,City\n---\nAda,Leeds\n\n , \nName,City\nBo,York\n',
    );
    expect(records.map(record => record.rowNumber)).toEqual([3, 7]);
  });
});

describe('quotes', () => {
  test.each(['"Bo,York', '"Bo" Lind,York'])(
    'the stray quote in %s affects its own row only',
    line => {
      const { rows } = readCsv(`Name,City\n${line}\nCy,Hull\n"Di","Bath"`);
      expect(rows.map(row => row[1])).toEqual(['York', 'Hull', 'Bath']);
    },
  );

  test('an unescaped quote inside a quoted cell is kept', () => {
    expect(readCsv('Name,City\n"Bo "Bear" Lind","York, UK"').rows).toEqual([
      ['Bo "Bear" Lind', 'York, UK'],
    ]);
  });

  test('a stray quote in every row loses no row', () => {
    expect(
      readCsv(`Name,City\n${'"Bo" Lind,York\n'.repeat(10_000)}`).rows,
    ).toHaveLength(10_000);
  });
});

test('NUL padding is removed', () => {
  expect(readCsv('Name,City\nAda\0\0,Leeds').rows).toEqual([['Ada', 'Leeds']]);
});

test('any cells survive any chunk size', () => {
  const cellArbitrary = fc
    .string({ unit: fc.constantFrom(...'a,;"\n é🌸') })
    .map(text => `a${text}z`);
  fc.assert(
    fc.property(
      fc.array(fc.tuple(cellArbitrary, cellArbitrary)),
      fc.integer({ min: 3, max: 50 }),
      (rows, chunkBytes) => {
        expect(
          readCsv(Papa.unparse([['Name', 'Notes'], ...rows]), chunkBytes).rows,
        ).toEqual(rows);
      },
    ),
    { seed: SEED },
  );
});

describe('formula escaping', () => {
  test.each(['=1+1', '+1 202 555 0117', '-2', '@SUM(A1)', '\t=1', ' =1'])(
    '%j gains an apostrophe',
    text => {
      expect(escapeFormula(text)).toBe(`'${text}`);
    },
  );

  test('an apostrophe before ordinary text is content', () => {
    expect(unescapeFormula("'t Hooft")).toBe("'t Hooft");
  });

  test('is reversible', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: fc.constantFrom(..."'=+-@\t a") }),
        text => {
          expect(unescapeFormula(escapeFormula(text))).toBe(text);
        },
      ),
      { seed: SEED, numRuns: 1000 },
    );
  });
});
