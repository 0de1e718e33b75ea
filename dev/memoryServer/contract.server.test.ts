import range from 'lodash/range';
import { ApiClient } from '../../src/api/ApiClient';
import { getLiveUpdatesUrl } from '../../src/api/serverUrl';
import type { Envelope } from '../../src/domain/record';
import { startGoServer } from '../server/startGoServer';
import { waitUntil } from '../testing/sync/EngineDevice';
import { nodeSocketConnector } from '../testing/sync/nodeSocketConnector';
import { setUpServer } from '../testing/sync/setUpServer';
import {
  createTestEmail,
  setServerClockOffset,
  TestAccount,
} from '../testing/sync/TestAccount';
import { createEnvelope, createPhoto } from '../testing/sync/testRecords';
import { startMemoryServer } from './startMemoryServer';

const MINUTE_MS = 60_000;

describe.each([
  ['the in-memory server', () => startMemoryServer()],
  ['the Go server', () => startGoServer()],
])('%s', (_name, startServer) => {
  const getServer = setUpServer(startServer);
  let account: TestAccount;

  beforeEach(async () => {
    account = await TestAccount.signIn(getServer());
  });

  async function push(...records: Envelope[]) {
    return (await account.api.pushChanges({ records })).results;
  }

  async function requestCode() {
    const api = new ApiClient({ serverUrl: getServer().url });
    const email = createTestEmail();
    await api.requestCode({ email });
    return { api, email, code: await getServer().getSignInCode(email) };
  }

  it('accepts a sign-in code once', async () => {
    const { api, email, code } = await requestCode();
    await api.verifyCode({ email, code });
    await expect(api.verifyCode({ email, code })).rejects.toMatchObject({
      failure: 'code_incorrect',
    });
  });

  it('refuses a sign-in code after 10 minutes', async () => {
    const { api, email, code } = await requestCode();
    await setServerClockOffset(getServer(), 11 * MINUTE_MS);
    await expect(api.verifyCode({ email, code })).rejects.toMatchObject({
      failure: 'code_expired',
    });
  });

  it('answers 401 after a sign-out', async () => {
    await account.api.signOut();
    await expect(account.api.pullChanges({})).rejects.toMatchObject({
      failure: 'unauthorized',
    });
  });

  it('gives a deleted address a new, empty account', async () => {
    await push(createEnvelope());
    await account.api.deleteAccount();
    const next = await TestAccount.signIn(getServer(), account.session.email);
    expect(next.session.accountId).not.toBe(account.session.accountId);
    expect(await next.getRecords()).toEqual([]);
  });

  it('keeps accounts apart', async () => {
    await push(createEnvelope());
    const other = await TestAccount.signIn(getServer());
    expect(await other.getRecords()).toEqual([]);
  });

  it('GORM: stores updatedAt, zero values and deleted contacts as they were sent', async () => {
    await push(
      createEnvelope({ type: 'contact', payload: null, purged: true }),
    );
    const record = createEnvelope({
      type: 'contact',
      updatedAt: 2000,
      versions: { a: 2 },
      payload: { title: '', order: 0, deletedAt: 5 },
    });
    await push(record);
    expect(await account.getRecords()).toMatchObject([record]);
  });

  it.each([
    ['the newer updatedAt wins', { updatedAt: 1001 }, {}],
    ['content beats a tombstone on a tie', {}, { payload: null }],
    ['the greater deviceId wins a tie of content', { deviceId: 'c' }, {}],
  ])('%s, in either order', async (_rule, winnerValues, loserValues) => {
    const winner = createEnvelope(winnerValues);
    const loser = createEnvelope({ deviceId: 'b', ...loserValues });
    await push(winner, { ...loser, id: 'group-2' });
    await push(loser, { ...winner, id: 'group-2' });
    for (const id of ['group-1', 'group-2']) {
      expect(await account.getRecord('group', id)).toMatchObject({
        ...winner,
        id,
      });
    }
  });

  it('changes nothing on a repeated push', async () => {
    await push(createEnvelope());
    const records = await account.getRecords();
    expect(await push(createEnvelope())).toMatchObject([
      { status: 'superseded', current: records[0] },
    ]);
    expect(await account.getRecords()).toEqual(records);
  });

  it('stores the loser as a conflict before the winner', async () => {
    const loser = createEnvelope();
    await push(loser);
    await push(createEnvelope({ deviceId: 'b', updatedAt: 2000 }));
    expect(await account.getRecords()).toMatchObject([
      {
        type: 'conflict',
        payload: { recordId: loser.id, payload: loser.payload },
      },
      { type: 'group', deviceId: 'b' },
    ]);
  });

  it('returns the conflict again on a repeated push', async () => {
    const winner = createEnvelope({ deviceId: 'b', updatedAt: 2000 });
    await push(createEnvelope());
    await push(winner);
    const [conflict] = await account.getRecords();
    expect(await push(winner)).toMatchObject([{ conflict }]);
    expect(await push(createEnvelope())).toMatchObject([{ conflict }]);
  });

  it.each<[string, Partial<Envelope>]>([
    ['an ancestor', { versions: { a: 1, b: 1 } }],
    ['equal content', { payload: createEnvelope().payload }],
    ['a purge tombstone', { payload: null, purged: true }],
    ['a mark', { type: 'contact_mark' }],
    ['a layout', { type: 'list_layout' }],
    ['a membership', { type: 'group_membership' }],
  ])('makes no conflict for %s', async (_case, values) => {
    const winner = createEnvelope({
      deviceId: 'b',
      updatedAt: 2000,
      ...values,
    });
    await push(createEnvelope({ type: winner.type }));
    await push(winner);
    expect(await account.getRecords()).toMatchObject([winner]);
  });

  it('rejects a record over 5 minutes ahead, and accepts its correction', async () => {
    const record = createEnvelope({ updatedAt: Date.now() + 10 * MINUTE_MS });
    const [result] = await push(record);
    expect(result).toMatchObject({ error: { code: 'clock_ahead' } });
    const updatedAt = 'error' in result ? result.error.correctedUpdatedAt : 0;
    expect(await push({ ...record, updatedAt: updatedAt ?? 0 })).toMatchObject([
      { status: 'accepted' },
    ]);
  });

  it('rejects invalid and oversized records without blocking others', async () => {
    const results = await push(
      createEnvelope({ id: '' }),
      createEnvelope({ id: 'large', payload: { name: 'x'.repeat(1_100_000) } }),
      createEnvelope(),
    );
    expect(results).toMatchObject([
      { error: { httpStatus: 400, code: 'invalid_record' } },
      { error: { httpStatus: 413, code: 'record_too_large' } },
      { status: 'accepted' },
    ]);
  });

  it('pages a pull', async () => {
    await push(...['1', '2', '3'].map(id => createEnvelope({ id })));
    const first = await account.api.pullChanges({ limit: 2 });
    const second = await account.api.pullChanges({ since: first.cursor ?? '' });
    expect([first, second]).toMatchObject([
      { records: [{ id: '1' }, { id: '2' }], hasMore: true, remainingCount: 1 },
      { records: [{ id: '3' }], hasMore: false, remainingCount: 0 },
    ]);
  });

  it('Cursor: a pull during concurrent pushes skips no record', async () => {
    const pushes = Promise.all(
      range(20).map(index =>
        push(
          ...range(index % 2 === 0 ? 99 : 1).map(offset =>
            createEnvelope({ id: `${index}-${offset}` }),
          ),
        ),
      ),
    );
    const pulledIds = new Set<string>();
    let since: string | undefined;
    await waitUntil(async () => {
      const page = await account.api.pullChanges({ since });
      page.records.forEach(record => pulledIds.add(record.id));
      since = page.cursor ?? undefined;
      return pulledIds.size === 1000;
    });
    expect((await pushes).flat()).toHaveLength(pulledIds.size);
  });

  it('answers 410 to a tag from after its backup, even once the counter has caught up', async () => {
    const restoreBackup = await account.createBackup();
    const { latestTag } = await account.api.pushChanges({
      records: [createEnvelope()],
    });
    await restoreBackup();
    await push(createEnvelope({ id: 'group-2' }));
    await expect(
      account.api.pushChanges({ latestTag, records: [] }),
    ).rejects.toMatchObject({ failure: 'unknown_tag' });
    await expect(
      account.api.pullChanges({ latestTag: latestTag ?? '' }),
    ).rejects.toMatchObject({ failure: 'unknown_tag' });
  });

  it('lists a referenced photo as missing until it is uploaded', async () => {
    const photo = createPhoto();
    await push(
      createEnvelope({ type: 'contact', payload: { photoRef: photo.hash } }),
    );
    const before = await account.api.pullChanges({});
    const after = await account.api.pushChanges({
      records: [],
      photos: [photo],
    });
    expect(before.missingPhotos).toEqual([photo.hash]);
    expect(after.missingPhotos).toEqual([]);
    expect(await account.api.downloadPhoto(photo.hash)).toBe(photo.data);
  });

  it('rejects a photo with the wrong hash without blocking a record', async () => {
    const response = await account.api.pushChanges({
      records: [createEnvelope()],
      photos: [{ ...createPhoto(), hash: createPhoto().hash }],
    });
    expect(response).toMatchObject({
      results: [{ status: 'accepted' }],
      photoResults: [{ error: { code: 'hash_mismatch' } }],
    });
  });

  it('announces a push on the WebSocket', async () => {
    const { serverUrl, token } = account.session;
    const events: unknown[] = [];
    const socket = nodeSocketConnector.connect(getLiveUpdatesUrl(serverUrl), {
      onOpen: () =>
        socket.send(JSON.stringify({ type: 'authenticate', token })),
      onMessage: text => events.push(JSON.parse(text)),
      onClose: () => undefined,
    });
    await waitUntil(() => events.length === 1);
    await push(createEnvelope());
    await waitUntil(() => events.length === 2);
    socket.close();
    expect(events).toEqual([{ type: 'ready' }, { type: 'changed' }]);
  });
});
