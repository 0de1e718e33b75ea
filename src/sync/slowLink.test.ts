import { startMemoryServer } from '../../dev/memoryServer/startMemoryServer';
import { createSyncedPair } from '../../dev/testing/sync/createSyncedPair';
import { setUpServer } from '../../dev/testing/sync/setUpServer';
import type { TestDevice } from '../../dev/testing/sync/TestDevice';
import { addPhoto, setTitle } from '../../dev/testing/sync/testRecords';
import { ApiError, ApiFailure } from '../api/ApiError';
import { getRejectedRecords } from '../repositories/sync/PendingRepository';
import type { SyncApi } from './RecordSync';

const MAX_BODY_LENGTH = 20_000;

const getServer = setUpServer(startMemoryServer);
let pair: Awaited<ReturnType<typeof createSyncedPair>>;

beforeEach(async () => {
  pair = await createSyncedPair(getServer());
});

/** Returns a link on which a body over `MAX_BODY_LENGTH` ends in `failure`. */
function createLimitedLink(failure: ApiFailure): SyncApi {
  function checkLength<Body>(body: Body): Body {
    if (JSON.stringify(body).length > MAX_BODY_LENGTH) {
      throw new ApiError(failure, `body exceeds ${MAX_BODY_LENGTH}`);
    }
    return body;
  }
  const { api } = pair.account;
  return {
    pushChanges: async request => api.pushChanges(checkLength(request)),
    pullChanges: async query => checkLength(await api.pullChanges(query)),
  };
}

/** Retries as the engine does, and returns whether a sync has succeeded. */
async function syncWithRetries(device: TestDevice, link: Partial<SyncApi>) {
  for (let attempt = 0; attempt < 40; attempt += 1) {
    if (await device.sync(link).catch(() => false)) {
      return true;
    }
  }
  return false;
}

function addGroups(groupCount: number) {
  return pair.phone.services.records.write(
    Array.from({ length: groupCount }, (_, index) => ({
      type: 'group',
      id: `group-${index}`,
      payload: { listId: pair.listId, name: 'Group' },
    })),
  );
}

function addLargeContact() {
  return pair.list.addContact({
    givenName: 'B',
    notesRich: 'x'.repeat(90_000),
  });
}

test('batches and pages shrink until they fit the timeout', async () => {
  const link = createLimitedLink('timeout');
  await addGroups(300);
  expect(await syncWithRetries(pair.phone, link)).toBe(true);
  expect(await syncWithRetries(pair.tablet, link)).toBe(true);
  expect(await pair.tablet.getRecord('group', 'group-299')).toBeDefined();
});

test('batches shrink within one sync when a proxy answers 413', async () => {
  const { pushChanges } = createLimitedLink('request_too_large');
  await addGroups(300);
  expect(await pair.phone.sync({ pushChanges })).toBe(true);
  expect(await pair.phone.countPendingRecords()).toBe(0);
});

test('a record that is too large for a proxy is rejected alone', async () => {
  const { pushChanges } = createLimitedLink('request_too_large');
  const id = await addLargeContact();
  await addGroups(1);
  await pair.phone.sync({ pushChanges });
  expect(await getRejectedRecords(pair.phone.services.database)).toMatchObject([
    { id, rejection: { code: 'record_too_large' } },
  ]);
  expect(await pair.phone.countPendingRecords()).toBe(1);
});

test('a record that never fits the timeout blocks neither other records nor the pull', async () => {
  const { phone, tablet, contactId } = pair;
  await addLargeContact();
  await addGroups(1);
  await setTitle(tablet.services, contactId, 'Director');
  await tablet.sync();
  await syncWithRetries(phone, createLimitedLink('timeout'));
  expect(await phone.countPendingRecords()).toBe(1);
  expect(await pair.readContact(phone)).toMatchObject({ title: 'Director' });
});

test('a photo that never fits the timeout does not block its record', async () => {
  const photoRef = await addPhoto(pair.phone.services, 100_000);
  await pair.list.addContact({ givenName: 'Ben', photoRef });
  await syncWithRetries(pair.phone, createLimitedLink('timeout'));
  expect(await pair.phone.countPendingRecords()).toBe(0);
});
