import { EngineDevice, waitUntil } from '../../dev/testing/sync/EngineDevice';
import {
  FAST_RETRIES,
  setUpEngines,
  TEST_EMAIL,
} from '../../dev/testing/sync/setUpEngines';
import { TestAccount } from '../../dev/testing/sync/TestAccount';
import { addPhoto, createPhoto } from '../../dev/testing/sync/testRecords';
import { ApiClient } from '../api/ApiClient';
import { createContactContent } from '../domain/contact';
import { addContacts } from '../usecases/contacts/AddContactsUseCase';

const { getServer, startDevice, startSignedInDevice } = setUpEngines();
let account: TestAccount;

beforeEach(async () => {
  account = await TestAccount.signIn(getServer(), TEST_EMAIL);
});

async function addContactWithPhoto(device: EngineDevice, photoRef?: string) {
  const content = createContactContent({
    givenName: 'Ada',
    photoRef: photoRef ?? (await addPhoto(device.services)),
  });
  await addContacts(device.services, 'list-1', [content]);
  return String(content.photoRef);
}

async function expectPhotoOnServer(device: EngineDevice, photoRef: string) {
  await waitUntil(() => account.api.downloadPhoto(photoRef).catch(() => null));
  expect(await account.api.downloadPhoto(photoRef)).toBe(
    await device.services.photos.readPhoto(photoRef),
  );
}

async function expectPhotoOnDevice(device: EngineDevice, photoRef: string) {
  const { photos } = device.services;
  await waitUntil(() => photos.hasPhoto(photoRef));
  expect(await photos.readPhoto(photoRef)).toBe(
    await account.api.downloadPhoto(photoRef),
  );
}

test('a new photo travels in the push of its record', async () => {
  const phone = await startSignedInDevice();
  const pushChanges = jest.spyOn(ApiClient.prototype, 'pushChanges');
  const hash = await addContactWithPhoto(phone);
  await phone.engine.syncNow();
  expect(pushChanges.mock.calls[0][0]).toMatchObject({
    records: [{ type: 'contact' }],
    photos: [{ hash }],
  });
});

test('a photo from before the sign-in is uploaded', async () => {
  const phone = await startDevice();
  const photoRef = await addContactWithPhoto(phone);
  await phone.signIn(getServer(), TEST_EMAIL);
  await expectPhotoOnServer(phone, photoRef);
});

test('a photo that a restored server has lost is uploaded again', async () => {
  const phone = await startSignedInDevice();
  const restoreBackup = await account.createBackup();
  const photoRef = await addContactWithPhoto(phone);
  await phone.engine.syncNow();
  await restoreBackup();
  await phone.engine.syncNow();
  await expectPhotoOnServer(phone, photoRef);
});

test('another device downloads the photo in the background', async () => {
  const phone = await startSignedInDevice();
  const tablet = await startSignedInDevice();
  const photoRef = await addContactWithPhoto(phone);
  await phone.engine.syncNow();
  await tablet.engine.syncNow();
  await expectPhotoOnDevice(tablet, photoRef);
});

test('a photo that the server lacks blocks no other, and arrives once it is uploaded', async () => {
  const phone = await startSignedInDevice();
  const latePhoto = createPhoto();
  await addContactWithPhoto(phone, latePhoto.hash);
  const photoRef = await addContactWithPhoto(phone);
  await phone.engine.syncNow();
  const tablet = await startSignedInDevice(FAST_RETRIES);
  await expectPhotoOnDevice(tablet, photoRef);
  await account.api.pushChanges({ records: [], photos: [latePhoto] });
  await expectPhotoOnDevice(tablet, latePhoto.hash);
});

test('a download that a restart interrupted is resumed', async () => {
  const phone = await startSignedInDevice();
  const photo = createPhoto();
  await addContactWithPhoto(phone, photo.hash);
  await phone.engine.syncNow();
  await phone.engine.stop();
  await account.api.pushChanges({ records: [], photos: [photo] });
  await expectPhotoOnDevice(await startDevice(phone.services), photo.hash);
});

test('a damaged photo file blocks no record and no other photo', async () => {
  const phone = await startDevice();
  const { photos, adapters } = phone.services;
  adapters.files.setBytes(
    photos.getPath(await addContactWithPhoto(phone)),
    'x',
  );
  const photoRef = await addContactWithPhoto(phone);
  await phone.signIn(getServer(), TEST_EMAIL);
  await expectPhotoOnServer(phone, photoRef);
  await phone.waitForState('upToDate');
  expect(await account.getRecords()).toHaveLength(2);
});
