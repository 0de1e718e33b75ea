import { startGoServer } from '../../dev/server/startGoServer';
import { createSyncedPair } from '../../dev/testing/sync/createSyncedPair';
import { setUpServer } from '../../dev/testing/sync/setUpServer';
import { syncDevices, TestDevice } from '../../dev/testing/sync/TestDevice';
import { addPhoto } from '../../dev/testing/sync/testRecords';
import { restoreConflict } from '../usecases/conflicts/RestoreConflictUseCase';
import { PhotoDownloader } from './PhotoDownloader';

const getServer = setUpServer(startGoServer);
let pair: Awaited<ReturnType<typeof createSyncedPair>>;
let overwrittenRef: string;

async function setPhoto({ services }: TestDevice): Promise<string> {
  const photoRef = await addPhoto(services);
  await services.records.write([
    { type: 'contact', id: pair.contactId, patch: { photoRef } },
  ]);
  return photoRef;
}

beforeEach(async () => {
  pair = await createSyncedPair(getServer());
  overwrittenRef = await setPhoto(pair.phone);
  await pair.advanceTime();
  await setPhoto(pair.tablet);
  await syncDevices(pair.tablet, pair.phone, pair.tablet);
});

test('an overwritten photo reaches the device whose edit won', async () => {
  const { tablet, account } = pair;
  await new PhotoDownloader(
    tablet.services,
    account.api,
  ).downloadMissingPhotos();
  expect(await tablet.services.photos.hasPhoto(overwrittenRef)).toBe(true);
});

test('an overwritten photo can be restored on either device', async () => {
  const { phone, tablet, readContact } = pair;
  const [conflict] = await tablet.getConflicts();
  await restoreConflict(tablet.services, conflict.id, ['photoRef']);
  await syncDevices(tablet, phone);
  expect(await readContact(phone)).toMatchObject({ photoRef: overwrittenRef });
  expect(await phone.getConflicts()).toEqual([]);
});
