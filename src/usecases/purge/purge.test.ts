import { ManualClock } from '../../../dev/testing/createTestAdapters';
import { getStoredRecords } from '../../../dev/testing/sync/TestDevice';
import { createPhoto } from '../../../dev/testing/sync/testRecords';
import { createTestList, TestList } from '../../../dev/testing/TestList';
import { createContactContent } from '../../domain/contact';
import { createContactEdit } from '../../domain/contactEdit';
import { DAY_MS } from '../../domain/limits';
import { createMethodContent } from '../../domain/method';
import { getStoredEdits, storeEdit } from '../../repositories/DraftRepository';
import { addContacts } from '../contacts/AddContactsUseCase';
import { deleteContacts } from '../contacts/DeleteContactsUseCase';
import { setContactsMarked } from '../contacts/MarkContactsUseCase';
import { deleteList } from '../lists/EditListUseCases';
import {
  deleteContactsPermanently,
  deleteListPermanently,
} from './DeletePermanentlyUseCase';
import { purgeWhileSignedOut } from './PurgeExpiredUseCase';
import { removeUnusedPhotos } from './RemoveUnusedPhotosUseCase';

const CONTENT = createContactContent({
  givenName: 'Ada',
  methods: [createMethodContent('phone', { value: '555 0100' })],
});

let clock: ManualClock;
let list: TestList;

beforeEach(async () => {
  clock = new ManualClock();
  list = await createTestList({ clock });
});

async function getLiveTypes(): Promise<string[]> {
  const records = await getStoredRecords(list.services.database);
  return records.flatMap(record => (record.payload ? record.type : [])).sort();
}

describe('on a signed-out device', () => {
  it.each([
    [30 * DAY_MS - 1, ['contact', 'contact_list', 'contact_method']],
    [30 * DAY_MS, ['contact_list']],
  ])('%d ms after a deletion the purge leaves %j', async (ageMs, expected) => {
    await deleteContacts(list.services, [await list.addContact(CONTENT)]);
    clock.advance(ageMs);
    await purgeWhileSignedOut(list.services);
    expect(await getLiveTypes()).toEqual(expected);
  });

  it('an expired list is purged with more children than fit one batch', async () => {
    const { services, listId } = list;
    const ids = await addContacts(services, listId, Array(1100).fill(CONTENT));
    await setContactsMarked(services, listId, ids, true);
    await deleteList(services, listId);
    clock.advance(30 * DAY_MS);
    await purgeWhileSignedOut(services);
    expect(await getLiveTypes()).toEqual([]);
  });

  it('deleting a contact permanently purges its children at once', async () => {
    const contactId = await list.addContact(CONTENT);
    await deleteContacts(list.services, [contactId]);
    await deleteContactsPermanently(list.services, [contactId]);
    expect(await getLiveTypes()).toEqual(['contact_list']);
  });

  it('deleting a list permanently removes its drafts', async () => {
    const { services, listId } = list;
    await storeEdit(services.database, createContactEdit(listId, null));
    await deleteList(services, listId);
    await deleteListPermanently(services, listId);
    expect(await getStoredEdits(services.database)).toEqual([]);
  });
});

test('deleting permanently is dated now', async () => {
  const contactId = await list.addContact(CONTENT);
  await deleteContacts(list.services, [contactId]);
  clock.advance(DAY_MS);
  await deleteContactsPermanently(list.services, [contactId]);
  expect(await getStoredRecords(list.services.database)).toContainEqual(
    expect.objectContaining({ id: contactId, updatedAt: clock.now() }),
  );
});

test('deleting permanently leaves alone a contact that is not deleted', async () => {
  const contactId = await list.addContact(CONTENT);
  await deleteContactsPermanently(list.services, [contactId]);
  expect((await list.getContact(contactId)).methods).toHaveLength(1);
});

describe('the photo cleanup', () => {
  const { hash: photoRef, data: photoData } = createPhoto();

  beforeEach(async () => {
    // A file from before this start.
    const { adapters, photos } = list.services;
    await adapters.files.writeFile(photos.getPath(photoRef), photoData);
  });

  async function isPhotoKeptAfter(durationMs: number): Promise<boolean> {
    clock.advance(durationMs);
    await removeUnusedPhotos(list.services);
    return list.services.photos.hasPhoto(photoRef);
  }

  it('removes a photo that nothing uses', async () => {
    expect(await isPhotoKeptAfter(DAY_MS)).toBe(false);
  });

  it('keeps a recent file, which an import or an editor may not have saved yet', async () => {
    expect(await isPhotoKeptAfter(DAY_MS - 1)).toBe(true);
  });

  it('keeps an old file that an import or an editor has added again', async () => {
    await list.services.photos.addImageBytes(photoData);
    expect(await isPhotoKeptAfter(DAY_MS)).toBe(true);
  });

  it('keeps the photo of a deleted contact', async () => {
    const contactId = await list.addContact({ givenName: 'Ada', photoRef });
    await deleteContacts(list.services, [contactId]);
    expect(await isPhotoKeptAfter(DAY_MS)).toBe(true);
  });

  it('keeps the photo of a conflict', async () => {
    const loser = { updatedAt: 1, deviceId: 'a', versions: { a: 1 } };
    const key = { recordType: 'contact', recordId: 'contact-1' };
    const payload = { ...key, ...loser, payload: { photoRef } };
    await list.services.records.write([{ type: 'conflict', id: '1', payload }]);
    expect(await isPhotoKeptAfter(DAY_MS)).toBe(true);
  });

  it('keeps the photo of a draft', async () => {
    const edit = createContactEdit(list.listId, null, { photoRef });
    await storeEdit(list.services.database, edit);
    expect(await isPhotoKeptAfter(DAY_MS)).toBe(true);
  });
});
