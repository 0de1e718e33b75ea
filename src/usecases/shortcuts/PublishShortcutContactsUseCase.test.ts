import { ManualClock } from '../../../dev/testing/createTestAdapters';
import { createTestList } from '../../../dev/testing/TestList';
import type { ShortcutContact } from '../../platform/SystemShortcuts';
import { deleteContacts } from '../contacts/DeleteContactsUseCase';
import { deleteList } from '../lists/EditListUseCases';
import { startPublishingShortcutContacts } from './PublishShortcutContactsUseCase';

let stopPublishing: () => void;
afterEach(() => stopPublishing());

async function startDevice() {
  const clock = new ManualClock();
  const publishContacts = jest.fn<Promise<void>, [ShortcutContact[]]>();
  let setForeground: (isForeground: boolean) => void;
  const list = await createTestList({
    clock,
    shortcuts: { publishContacts },
    lifecycle: {
      subscribe(listener) {
        setForeground = listener;
        return () => undefined;
      },
    },
  });
  stopPublishing = startPublishingShortcutContacts(list.services);

  /** Resolves with the contacts that the app then publishes. */
  const leaveApp = () =>
    new Promise<ShortcutContact[]>(resolve => {
      publishContacts.mockImplementation(async contacts => resolve(contacts));
      setForeground(false);
    });
  return { clock, list, publishContacts, leaveApp };
}

test('publishes the most recently edited contact first', async () => {
  const { clock, list, leaveApp } = await startDevice();
  const companyId = await list.addContact({ company: 'Acme' });
  clock.advance(1000);
  const personId = await list.addContact({
    givenName: 'Ada',
    familyName: 'Byron',
    company: 'Engines',
  });

  expect(await leaveApp()).toEqual([
    { id: personId, name: 'Ada Byron', subtitle: 'Engines' },
    { id: companyId, name: 'Acme', subtitle: '' },
  ]);
});

test('does not publish while the user edits', async () => {
  const { list, publishContacts } = await startDevice();

  await list.addContact({ givenName: 'Ada' });
  await list.getViewIds();

  expect(publishContacts).not.toHaveBeenCalled();
});

test('withdraws a deleted contact', async () => {
  const { list, leaveApp } = await startDevice();
  const contactId = await list.addContact({ givenName: 'Ada' });
  await leaveApp();

  await deleteContacts(list.services, [contactId]);

  expect(await leaveApp()).toEqual([]);
});

test('withdraws the contacts of a deleted list', async () => {
  const { list, leaveApp } = await startDevice();
  await list.addContact({ givenName: 'Ada' });
  await leaveApp();

  await deleteList(list.services, list.listId);

  expect(await leaveApp()).toEqual([]);
});
