import { strToU8, unzipSync, zipSync } from 'fflate';
import mapKeys from 'lodash/mapKeys';
import omit from 'lodash/omit';
import times from 'lodash/times';
import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import { ManualClock } from '../../../dev/testing/createTestAdapters';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { describeList } from '../../../dev/testing/describeList';
import { createPickedFile } from '../../../dev/testing/importFile';
import { TestList } from '../../../dev/testing/TestList';
import { LIMITS } from '../../domain/limits';
import {
  ArchiveError,
  ArchiveProblem,
} from '../../formats/archive/archiveErrors';
import { importArchive } from './ImportArchiveUseCase';

const ARCHIVE = readFileSync(`${__dirname}/fixtures/version1.kithbook.zip`);
const ENTRIES = unzipSync(ARCHIVE);
const MANIFEST = 'kithbook.json';
const CONTACTS = 'contacts/00001.json';
const DEFINITIONS = 'definitions/00001.json';
const [, LAST_PHOTO] = Object.keys(ENTRIES).filter(name => /jpg$/.test(name));
/** Offsets in a central directory header. */
const HEADER_OFFSETS = { flags: 8, method: 10, size: 24 };
const HEADER_BYTES = 46;

function readJson(name: string) {
  return JSON.parse(Buffer.from(ENTRIES[name]).toString());
}

function replaceEntry(name: string, content: Uint8Array): Uint8Array {
  return zipSync({ ...ENTRIES, [name]: content });
}

function replaceJson(name: string, value: unknown): Uint8Array {
  return replaceEntry(name, strToU8(JSON.stringify(value)));
}

function replaceContact(changes: object): Uint8Array {
  const [contact, ...otherContacts] = readJson(CONTACTS);
  return replaceJson(CONTACTS, [{ ...contact, ...changes }, ...otherContacts]);
}

function patchHeader(
  zip: Uint8Array,
  key: keyof typeof HEADER_OFFSETS,
  value: number,
): Uint8Array {
  const bytes = Buffer.from(zip);
  const offset = bytes.lastIndexOf(CONTACTS) - HEADER_BYTES;
  bytes.writeUIntLE(
    value,
    offset + HEADER_OFFSETS[key],
    key === 'size' ? 4 : 2,
  );
  return bytes;
}

function flipByte(offset: number): Uint8Array {
  const bytes = Buffer.from(ARCHIVE);
  bytes[offset] = 0xff - bytes[offset];
  return bytes;
}

function createBomb(): Uint8Array {
  return replaceEntry(CONTACTS, Buffer.alloc(17 * 1024 * 1024, ' '));
}

function createFieldPage(fieldCount: number) {
  const [field] = readJson(DEFINITIONS);
  return times(fieldCount, index => ({ ...field, id: String(index) }));
}

async function pickOnNewDevice(bytes: Uint8Array) {
  const services = await createTestServices({ clock: new ManualClock() });
  return { services, path: createPickedFile(services, 'a.zip', bytes).path };
}

const REFUSALS: Record<string, [ArchiveProblem, () => Uint8Array]> = {
  'a truncated file': ['damaged', () => ARCHIVE.subarray(0, -40)],
  'a file without its start': ['damaged', () => ARCHIVE.subarray(100)],
  'a flipped byte in a page': [
    'damaged',
    () => flipByte(ARCHIVE.indexOf('Partner')),
  ],
  'a flipped byte in a photo': [
    'damaged',
    () => flipByte(ARCHIVE.indexOf('second photo')),
  ],
  'a missing page': ['damaged', () => zipSync(omit(ENTRIES, [CONTACTS]))],
  'a missing photo': ['damaged', () => zipSync(omit(ENTRIES, [LAST_PHOTO]))],
  'a page that is not JSON': [
    'damaged',
    () => replaceEntry(CONTACTS, strToU8('[{')),
  ],
  'a value of the wrong type': ['damaged', () => replaceContact({ title: 7 })],
  'a photoRef that is a path': [
    'damaged',
    () => replaceContact({ photoRef: '../kithbook.sqlite' }),
  ],
  'a repeated contact id': [
    'damaged',
    () => replaceContact({ id: readJson(CONTACTS)[1].id }),
  ],
  'a list record among the definitions': [
    'damaged',
    () =>
      replaceJson(DEFINITIONS, [
        { type: 'contact_list', id: '1', payload: {} },
      ]),
  ],
  'a newer version': [
    'newerVersion',
    () => replaceJson(MANIFEST, { format: 'kithbook-archive', version: 2 }),
  ],
  ...Object.fromEntries(
    ['../a', 'photos/../../a', '/a', '..\\a', 'C:\\a'].map(name => [
      `the entry name ${name}`,
      ['unsafePath', () => replaceEntry(name, new Uint8Array(1))],
    ]),
  ),
  'an unpacked size over the limit': [
    'oversized',
    () => patchHeader(ARCHIVE, 'size', LIMITS.unpackedArchiveBytes),
  ],
  'a zip bomb': ['oversizedEntry', createBomb],
  'a zip bomb that understates its size': [
    'damaged',
    () => patchHeader(createBomb(), 'size', 1000),
  ],
  'an oversized photo': [
    'oversizedEntry',
    () => replaceEntry(LAST_PHOTO, new Uint8Array(LIMITS.photoBytes + 1)),
  ],
  'oversized notes': [
    'oversizedEntry',
    () => replaceContact({ notesRich: 'a'.repeat(LIMITS.notesLength + 1) }),
  ],
  'an oversized record': [
    'oversizedEntry',
    () => replaceContact({ title: 'a'.repeat(LIMITS.recordBytes) }),
  ],
  'too many fields': [
    'tooManyFields',
    () => replaceJson(DEFINITIONS, createFieldPage(LIMITS.fieldsPerList + 1)),
  ],
  'an encrypted entry': ['encrypted', () => patchHeader(ARCHIVE, 'flags', 1)],
  'an LZMA entry': [
    'unknownCompression',
    () => patchHeader(ARCHIVE, 'method', 14),
  ],
  'another zip': ['noManifest', () => zipSync({ 'a.vcf': new Uint8Array(1) })],
  'a zip of an archive': ['nestedZip', () => zipSync({ 'a.zip': ARCHIVE })],
  'a zip of two unpacked archives': [
    'severalManifests',
    () =>
      zipSync({ ...ENTRIES, ...mapKeys(ENTRIES, (_, name) => `b/${name}`) }),
  ],
};

test.each(Object.entries(REFUSALS))(
  '%s is refused and changes nothing',
  async (_, [problem, createBytes]) => {
    const { services, path } = await pickOnNewDevice(createBytes());
    await expect(importArchive(services, path)).rejects.toMatchObject({
      problem,
    });
    expect(await services.database.query('SELECT 1 FROM records')).toEqual([]);
    expect(await services.photos.listPhotos()).toEqual([]);
  },
);

test('too many contacts are refused', async () => {
  const limit = jest.replaceProperty(
    LIMITS as { contactsPerList: number },
    'contactsPerList',
    1,
  );
  const { services, path } = await pickOnNewDevice(ARCHIVE);
  await expect(
    importArchive(services, path).finally(() => limit.restore()),
  ).rejects.toMatchObject({ problem: 'tooManyContacts' });
});

test('a file over the size limit is refused unread', async () => {
  const { services, path } = await pickOnNewDevice(ARCHIVE);
  jest
    .spyOn(services.adapters.files, 'getSize')
    .mockResolvedValue(LIMITS.unpackedArchiveBytes + 1);
  await expect(importArchive(services, path)).rejects.toThrow(
    'the limit is 2 GB',
  );
});

test('a flipped byte anywhere is refused or makes no difference', async () => {
  async function describeImported(bytes: Uint8Array) {
    const { services, path } = await pickOnNewDevice(bytes);
    const { listId } = await importArchive(services, path);
    return describeList(new TestList(services, listId));
  }
  const expectedDescription = await describeImported(ARCHIVE);
  for (let offset = 0; offset < ARCHIVE.length; offset += 29) {
    const outcome = await describeImported(flipByte(offset)).catch(error =>
      error instanceof ArchiveError ? 'refused' : error,
    );
    expect(['refused', expectedDescription]).toContainEqual(outcome);
  }
});
