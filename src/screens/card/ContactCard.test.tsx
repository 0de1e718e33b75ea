import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/renderApp';
import { createTestList, TestList } from '../../../dev/testing/TestList';
import type { ContactContent } from '../../domain/contact';
import { createMethodContent } from '../../domain/method';
import type { RecordWrite } from '../../domain/record';

let list: TestList;

beforeEach(async () => {
  list = await createTestList();
});

async function openCard(values: Partial<ContactContent> = {}) {
  const contactId = await list.addContact({ givenName: 'Priya', ...values });
  await renderApp(list.services, {
    name: 'ContactCard',
    params: { listId: list.listId, contactId },
  });
  await screen.findByText('1 of 1');
  return contactId;
}

async function writeRecord(write: RecordWrite): Promise<void> {
  await act(() => list.services.records.write([write]));
}

test('shows a remote change', async () => {
  const id = await openCard({ company: 'Acme' });
  await writeRecord({ type: 'contact', id, patch: { title: 'Director' } });
  expect(await screen.findByText('Director at Acme')).toBeOnTheScreen();
});

test('says so when the contact is deleted remotely', async () => {
  const id = await openCard();
  await writeRecord({ type: 'contact', id, patch: { deletedAt: 1 } });
  expect(await screen.findByText('This contact was deleted')).toBeOnTheScreen();
});

test('promises no restore for a purged contact', async () => {
  const id = await openCard();
  await writeRecord({ type: 'contact', id, payload: null });
  expect(
    await screen.findByText('It can no longer be restored.'),
  ).toBeOnTheScreen();
});

test('shows a banner for an overwritten edit', async () => {
  const recordId = await openCard();
  await writeRecord({
    type: 'conflict',
    id: 'conflict-1',
    payload: {
      recordType: 'contact',
      recordId,
      updatedAt: 1,
      deviceId: 'other',
      versions: {},
      payload: null,
    },
  });
  expect(await screen.findByText('1 edit overwritten')).toBeOnTheScreen();
});

test('marks the contact', async () => {
  const contactId = await openCard();
  fireEvent.press(screen.getByRole('checkbox', { name: 'Marked' }));
  await screen.findByRole('checkbox', { name: 'Marked', checked: true });
  expect((await list.getContact(contactId)).marked).toBe(true);
});

test('copies a value through its accessibility action', async () => {
  const copyText = jest.spyOn(list.services.adapters.clipboard, 'copyText');
  await openCard({ methods: [createMethodContent('phone', { value: '111' })] });
  fireEvent(screen.getByRole('link'), 'accessibilityAction', {
    nativeEvent: { actionName: 'copy' },
  });
  expect(copyText).toHaveBeenCalledWith('111');
});

test('does not open a website with another scheme', async () => {
  const openUrl = jest.spyOn(list.services.adapters.links, 'openUrl');
  await openCard({
    methods: [createMethodContent('url', { value: 'kithbook://new' })],
  });
  fireEvent.press(screen.getByRole('link'));
  await screen.findByText(/can’t be opened/);
  expect(openUrl).not.toHaveBeenCalled();
});

test('shows an empty custom field', async () => {
  await list.addField('Tier', 'single', ['A']);
  await openCard();
  expect(screen.getByText('Tier')).toBeOnTheScreen();
});

test('collapses many empty custom fields', async () => {
  for (const name of 'ABCDEF') {
    await list.addField(name, 'text');
  }
  await openCard();
  fireEvent.press(screen.getByText('Show 6 empty fields'));
  expect(screen.getAllByText('Not set')).toHaveLength(6);
});
