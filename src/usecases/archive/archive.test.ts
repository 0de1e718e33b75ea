import { unzipSync, zipSync } from 'fflate';
import mapKeys from 'lodash/mapKeys';
import { readFileSync } from 'node:fs';
import { loadSampleList } from '../../../dev/sampleData/loadSampleList';
import { createFullList } from '../../../dev/testing/createFullList';
import { ManualClock } from '../../../dev/testing/createTestAdapters';
import {
  createTestServices,
  TestServices,
} from '../../../dev/testing/createTestServices';
import { describeList } from '../../../dev/testing/describeList';
import { readExportedFile } from '../../../dev/testing/exportSupport';
import { createPickedFile } from '../../../dev/testing/importFile';
import { createTestList, TestList } from '../../../dev/testing/TestList';
import { DAY_MS } from '../../domain/limits';
import { CancelledError, TaskControl } from '../../domain/progress';
import { ZipWriter } from '../../formats/archive/ZipWriter';
import { FILE_CHUNK_BYTES } from '../../platform/FileSystem';
import { countContacts } from '../../repositories/ContactRepository';
import { getListSummaries } from '../../repositories/ListRepository';
import { purgeWhileSignedOut } from '../purge/PurgeExpiredUseCase';
import { isArchiveFile } from './ArchiveFile';
import { exportArchive } from './ExportArchiveUseCase';
import { importArchive } from './ImportArchiveUseCase';

async function exportBytes(list: TestList): Promise<Uint8Array> {
  return readExportedFile(
    list,
    await exportArchive(list.services, list.listId),
  );
}

function importBytes(
  services: TestServices,
  bytes: Uint8Array,
  control?: TaskControl,
) {
  const { path } = createPickedFile(services, 'archive.zip', bytes);
  return importArchive(services, path, control);
}

async function importOnNewDevice(bytes: Uint8Array, clock = new ManualClock()) {
  const services = await createTestServices({ clock });
  return new TestList(services, (await importBytes(services, bytes)).listId);
}

async function expectFullList(bytes: Uint8Array): Promise<void> {
  expect(await describeList(await importOnNewDevice(bytes))).toEqual(
    await describeList(await createFullList()),
  );
}

test('an archive holds the whole list', async () => {
  await expectFullList(await exportBytes(await createFullList()));
});

test('the version 1 fixture still opens', async () => {
  await expectFullList(
    readFileSync(`${__dirname}/fixtures/version1.kithbook.zip`),
  );
});

test('the result names the new list and counts its contents', async () => {
  const list = await createFullList();
  expect(await importBytes(list.services, await exportBytes(list))).toEqual({
    listId: expect.any(String),
    listName: 'Work 2',
    contactCount: 2,
    deletedContactCount: 1,
    fieldCount: 3,
    groupCount: 2,
    savedSearchCount: 1,
    photoCount: 2,
    missingPhotoCount: 0,
  });
});

test('an import beside the original list leaves that list unchanged', async () => {
  const list = await createFullList();
  const expectedDescription = await describeList(list);
  await importBytes(list.services, await exportBytes(list));
  expect(await describeList(list)).toEqual(expectedDescription);
});

test('a list of many pages is read in chunks', async () => {
  const services = await createTestServices();
  const list = new TestList(services, await loadSampleList(services, 800));
  const bytes = await exportBytes(list);
  const readChunk = jest.spyOn(services.adapters.files, 'readChunk');
  const { contactCount } = await importBytes(services, bytes);
  const readSizes = readChunk.mock.calls.map(([, , byteCount]) => byteCount);
  expect(contactCount).toBe(800);
  expect(Math.max(...readSizes)).toBeLessThanOrEqual(FILE_CHUNK_BYTES);
});

test('a deleted contact of an old archive survives the next purge', async () => {
  const clock = new ManualClock();
  clock.advance(400 * DAY_MS);
  const bytes = await exportBytes(await createFullList());
  const list = await importOnNewDevice(bytes, clock);
  await purgeWhileSignedOut(list.services);
  expect((await describeList(list)).contacts).toContainEqual(
    expect.objectContaining({ givenName: 'Otto', deletedAt: clock.now() }),
  );
});

test('an archive that needs several transactions restores every contact', async () => {
  const list = await createTestList();
  for (let index = 0; index < 60; index += 1) {
    await list.addContact({
      givenName: `Ada ${index}`,
      notesRich: 'x'.repeat(50_000),
    });
  }
  const services = await createTestServices();
  const { listId } = await importBytes(services, await exportBytes(list));
  expect(await countContacts(services.database, listId)).toBe(60);
});

test('a cancelled import leaves no list and no photo', async () => {
  const services = await createTestServices();
  const controller = new AbortController();
  services.records.subscribe(() => controller.abort());
  await expect(
    importBytes(services, await exportBytes(await createFullList()), {
      signal: controller.signal,
    }),
  ).rejects.toThrow(CancelledError);
  expect(await getListSummaries(services.database)).toEqual([]);
  expect(await services.photos.listPhotos()).toEqual([]);
});

describe('a photo that the device lacks', () => {
  test('is counted by the export and by the import', async () => {
    const list = await createFullList();
    const { services, listId } = list;
    await list.addContact({ givenName: 'Ada', photoRef: 'a'.repeat(64) });
    const { file, missingPhotoCount } = await exportArchive(services, listId);
    expect(missingPhotoCount).toBe(1);
    expect(await importArchive(services, file.path)).toMatchObject({
      photoCount: 2,
      missingPhotoCount: 1,
    });
  });

  test('includes a corrupt one, so the archive stays importable', async () => {
    const list = await createFullList();
    const { adapters, photos } = list.services;
    const [{ photoRef }] = await photos.listPhotos();
    adapters.files.setBytes(photos.getPath(photoRef), 'corrupt');
    expect(
      await importBytes(await createTestServices(), await exportBytes(list)),
    ).toMatchObject({ photoCount: 1, missingPhotoCount: 1 });
  });
});

describe('an archive that was unpacked and zipped again', () => {
  let entries: Record<string, Uint8Array>;
  beforeAll(async () => {
    entries = unzipSync(await exportBytes(await createFullList()));
  });

  test('by macOS imports the same', async () => {
    await expectFullList(
      zipSync({
        'Work/': new Uint8Array(),
        'Work/.DS_Store': new Uint8Array(20),
        '__MACOSX/Work/._kithbook.json': new Uint8Array(20),
        ...mapKeys(entries, (_, name) => `Work/${name}`),
      }),
    );
  });

  test('with backslashes imports the same', async () => {
    await expectFullList(
      zipSync(mapKeys(entries, (_, name) => name.replace('/', '\\'))),
    );
  });

  test('with over 65,535 entries, as Zip64, imports the same', async () => {
    const chunks: Uint8Array[] = [];
    const zip = new ZipWriter(async chunk => {
      chunks.push(chunk);
    }, Date.UTC(2027, 0));
    for (let index = 0; index < 65_536; index += 1) {
      await zip.addEntry(String(index), new Uint8Array());
    }
    for (const [name, content] of Object.entries(entries)) {
      await zip.addEntry(name, content);
    }
    await zip.finish();
    await expectFullList(Buffer.concat(chunks));
  });
});

test.each([
  ['an archive', true, () => createFullList().then(exportBytes)],
  ['another zip', false, async () => zipSync({ 'a.txt': new Uint8Array(1) })],
  ['a text file', false, async () => 'BEGIN:VCARD'],
])('isArchiveFile for %s is %s', async (_, isExpected, createContent) => {
  const services = await createTestServices();
  const { path } = createPickedFile(services, 'file', await createContent());
  expect(await isArchiveFile(services.adapters.files, path)).toBe(isExpected);
});
