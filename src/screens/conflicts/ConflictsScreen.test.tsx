import { screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { renderApp } from '../../../dev/testing/renderApp';
import { addConflict } from '../../../dev/testing/sync/addConflict';
import { createConflictWrite } from '../../../dev/testing/sync/createConflictWrite';
import { pressButton } from '../../../dev/testing/pressButton';
import { createTestList, TestList } from '../../../dev/testing/TestList';
import type { Payload } from '../../domain/record';

let list: TestList;
let contactId: string;

beforeEach(async () => {
  list = await createTestList();
  contactId = await list.addContact({
    givenName: 'Priya',
    title: 'Buyer',
    notesRich: 'Call on **Monday**',
  });
});

function renderConflicts(params: { contactId?: string } = {}) {
  return renderApp(list.services, { name: 'Conflicts', params });
}

async function renderContactConflict(changes: Payload) {
  await addConflict(list.services, 'contact', contactId, changes);
  await renderConflicts();
}

test('both versions of the notes show as plain text', async () => {
  await renderContactConflict({ notesRich: 'Call on **Friday**' });
  expect(await screen.findByText('Call on Monday')).toBeTruthy();
  expect(screen.getByText('Call on Friday')).toBeTruthy();
});

test('notes that differ only in emphasis show their markers', async () => {
  await renderContactConflict({ notesRich: 'Call on Monday' });
  expect(await screen.findByText('Call on **Monday**')).toBeTruthy();
});

test('Take back all restores every field', async () => {
  await renderContactConflict({ title: 'Chef', company: 'Acme' });
  await pressButton('Take back all');
  await screen.findByText('Nothing to review');
  expect(await list.getContact(contactId)).toMatchObject({
    title: 'Chef',
    company: 'Acme',
  });
});

test('Undo brings a dismissed edit back', async () => {
  await renderContactConflict({ title: 'Chef' });
  await pressButton('Dismiss');
  await screen.findByText('Nothing to review');
  await pressButton('Undo');
  expect(await screen.findByText('Chef')).toBeTruthy();
});

test('contactId hides the edits of other contacts', async () => {
  const otherId = await list.addContact({ givenName: 'Mei' });
  await addConflict(list.services, 'contact', otherId, { title: 'Pilot' });
  await addConflict(list.services, 'contact', contactId, { title: 'Chef' });
  await renderConflicts({ contactId });
  await screen.findByText('Chef');
  expect(screen.queryByText('Pilot')).toBeNull();
});

test('a saved search shows its conditions as a sentence', async () => {
  const search = { listId: list.listId, name: 'Follow up', conditions: [] };
  await list.services.records.write([
    { type: 'saved_search', id: 'one', payload: { ...search, match: 'all' } },
  ]);
  await addConflict(list.services, 'saved_search', 'one', {
    conditions: [{ fieldKey: 'email', op: 'empty', value: '' }],
  });
  await renderConflicts();
  expect(await screen.findByText('E-mail is empty')).toBeTruthy();
});

test('taking back a field’s choices warns of the values that are lost', async () => {
  const tierId = await list.addField('Tier', 'single', ['Gold', 'Silver']);
  await list.addContact({ givenName: 'Mei', custom: { [tierId]: 'Silver' } });
  await addConflict(list.services, 'custom_field', tierId, {
    choices: ['Gold'],
  });
  await renderConflicts();
  await pressButton('Take back');
  expect(await screen.findByText(/1 contact will lose a choice/)).toBeTruthy();
});

test.each([
  ['an unknown type', 'reminder'],
  ['an unreadable payload', 'contact'],
])('%s shows its content and cannot be taken back', async (_, type) => {
  await list.services.records.write([
    createConflictWrite(type, contactId, { text: 'Call Mei' }),
  ]);
  await renderConflicts();
  expect(await screen.findByText('text: Call Mei')).toBeTruthy();
  expect(screen.queryByRole('button', { name: /Take back/ })).toBeNull();
});

test('Dismiss all covers the edits that are not rendered', async () => {
  await list.services.records.write(
    times(3000, () => createConflictWrite('contact', contactId, null)),
  );
  await renderConflicts();
  await screen.findByText('3,000 edits to review');
  expect(screen.getAllByText('Delete again').length).toBeLessThan(30);
  await pressButton('Dismiss all');
  await screen.findByText('Dismiss 3,000 edits?');
  await pressButton('Dismiss all');
  expect(await screen.findByText('Nothing to review')).toBeTruthy();
});

test('a deleted contact’s overwritten version lists its values', async () => {
  await addConflict(list.services, 'contact', contactId, { title: 'Chef' });
  await list.services.records.write([
    { type: 'contact', id: contactId, payload: null },
  ]);
  await renderConflicts();
  expect(
    await screen.findByText(/First name: Priya\s+Title: Chef/),
  ).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Bring back' })).toBeTruthy();
});
