import { createTestList } from '../../../dev/testing/TestList';
import { createContactContent } from '../../domain/contact';
import { createMethodContent } from '../../domain/method';
import { createMethodWrite } from '../../domain/recordWrites';
import { addContacts } from '../../usecases/contacts/AddContactsUseCase';
import { ContactRowCache, MAX_CACHED_ROW_COUNT } from './ContactRowCache';

async function createCache(contactCount: number) {
  const { services, listId } = await createTestList();
  const contactIds = await addContacts(
    services,
    listId,
    Array.from({ length: contactCount }, (_, index) =>
      createContactContent({ givenName: `Contact ${index}` }),
    ),
  );
  const listener = { onLoad: jest.fn(), onError: jest.fn() };
  const cache = new ContactRowCache(services, listener);
  cache.watchCommits();
  const waitForReads = () => services.database.query('SELECT 1');
  async function showRows(startIndex: number) {
    cache.setVisibleRange({ contactIds, startIndex, rowCount: 20 });
    await waitForReads();
  }
  return { services, contactIds, cache, listener, showRows, waitForReads };
}

describe('ContactRowCache', () => {
  it('loads the pages around the visible rows and no others', async () => {
    const { cache, contactIds, showRows } = await createCache(600);

    await showRows(300);

    expect(cache.getContact(contactIds[300])?.givenName).toBe('Contact 300');
    expect(cache.getContact(contactIds[0])).toBeNull();
  });

  it('stays bounded while the whole list scrolls by', async () => {
    const { cache, showRows } = await createCache(1000);

    for (let startIndex = 0; startIndex < 1000; startIndex += 50) {
      await showRows(startIndex);
    }

    expect(cache.size).toBe(MAX_CACHED_ROW_COUNT);
  });

  it('skips the ranges that were scrolled past before their read began', async () => {
    const { cache, contactIds, showRows } = await createCache(600);

    await Promise.all([showRows(0), showRows(250), showRows(500)]);

    expect(cache.getContact(contactIds[250])).toBeNull();
    expect(cache.getContact(contactIds[500])).not.toBeNull();
  });

  it('reloads a contact whose method changed, and notifies that row alone', async () => {
    const { services, cache, contactIds, showRows, waitForReads } =
      await createCache(2);
    await showRows(0);
    const notifiedIds: string[] = [];
    contactIds.forEach(id =>
      cache.subscribeToRow(id, () => notifiedIds.push(id)),
    );

    await services.records.write([
      createMethodWrite(
        'method',
        contactIds[1],
        createMethodContent('phone', { value: '555' }),
        0,
      ),
    ]);
    await waitForReads();

    expect(cache.getContact(contactIds[1])?.methods[0].value).toBe('555');
    expect(notifiedIds).toEqual([contactIds[1]]);
  });

  it('reloads a contact that changed while it was scrolled out of view', async () => {
    const { services, cache, contactIds, showRows } = await createCache(300);
    await showRows(0);
    await showRows(250);
    await services.records.write([
      { type: 'contact', id: contactIds[0], patch: { givenName: 'Edited' } },
    ]);

    await showRows(0);

    expect(cache.getContact(contactIds[0])?.givenName).toBe('Edited');
  });

  it('reports a failed read', async () => {
    const { services, cache, contactIds, listener } = await createCache(1);
    await services.database.query('DROP TABLE records');

    await cache.preloadRange({ contactIds, startIndex: 0, rowCount: 1 });

    expect(listener.onError).toHaveBeenCalledTimes(1);
  });
});
