import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { renderApp } from '../../../dev/testing/renderApp';
import { setWindowWidth } from '../../../dev/testing/renderWithUi';
import { createTestList, TestList } from '../../../dev/testing/TestList';
import { setStoredValue } from '../../database/keyValues';
import { createContactEdit } from '../../domain/contactEdit';
import { DEFAULT_VIEW_STATE } from '../../domain/view';
import { getStoredEdits, storeEdit } from '../../repositories/DraftRepository';

let list: TestList;

beforeEach(async () => {
  setWindowWidth(390);
  list = await createTestList();
});

afterEach(() => jest.restoreAllMocks());

async function openEditor(contactId?: string): Promise<void> {
  await renderApp(list.services, {
    name: 'ContactEditor',
    params: { listId: list.listId, contactId },
  });
  await screen.findByLabelText('First name');
}

function typeText(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

function pressButton(name: string): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

function waitForClose(): Promise<void> {
  return waitFor(() =>
    expect(screen.queryByLabelText('Company')).not.toBeOnTheScreen(),
  );
}

async function saveNewContact(): Promise<void> {
  pressButton('Save');
  await screen.findByText(/^1 of \d/);
}

async function writeRemotely(contactId: string, patch: object): Promise<void> {
  await act(() =>
    list.services.records.write([{ type: 'contact', id: contactId, patch }]),
  );
}

test('shows the name error only after Save', async () => {
  const message = 'Enter a first name, a last name or a company';
  await openEditor();
  expect(screen.queryByText(message)).toBeNull();
  pressButton('Save');
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a new contact joins the group that is showing', async () => {
  const groupId = await list.addGroup('Clients');
  await setStoredValue(list.services.database, `view:${list.listId}`, {
    ...DEFAULT_VIEW_STATE,
    groupId,
  });
  await openEditor();
  typeText('Company', 'Acme');
  await saveNewContact();
  expect(await list.getViewContacts()).toMatchObject([{ groupIds: [groupId] }]);
});

test('two presses of Save create one contact', async () => {
  await openEditor();
  typeText('Company', 'Acme');
  pressButton('Save');
  await saveNewContact();
  expect(await list.getViewIds()).toHaveLength(1);
});

test('a save leaves no draft', async () => {
  await openEditor();
  typeText('Company', 'Acm');
  typeText('Company', 'Acme');
  await saveNewContact();
  expect(await getStoredEdits(list.services.database)).toEqual([]);
});

test.each([
  ['Add phone', 'Phone', 'tel'],
  ['Add e-mail', 'E-mail', 'email'],
  ['Add website', 'Website', 'url'],
])('%s opens its keyboard', async (button, label, inputMode) => {
  await openEditor();
  pressButton(button);
  expect(screen.getByLabelText(label).props).toMatchObject({
    inputMode,
    autoFocus: true,
  });
});

test('a remote change leaves the open form alone', async () => {
  const contactId = await list.addContact({ givenName: 'Priya' });
  await openEditor(contactId);
  typeText('Company', 'Mine');
  await writeRemotely(contactId, { givenName: 'Pri', company: 'Theirs' });
  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Priya');
  expect(screen.getByLabelText('Company')).toHaveDisplayValue('Mine');
});

test('the form outlives a remote deletion of its list', async () => {
  await openEditor();
  typeText('Company', 'Acme');
  await act(() =>
    list.services.records.write([
      { type: 'contact_list', id: list.listId, patch: { deletedAt: 1 } },
    ]),
  );
  pressButton('Save');
  await screen.findByText(/This list was deleted on another device/);
  expect(screen.getByLabelText('Company')).toHaveDisplayValue('Acme');
});

test('Start over replaces a restored draft with the stored contact', async () => {
  const contactId = await list.addContact({ company: 'Stored' });
  const original = await list.getContact(contactId);
  await storeEdit(
    list.services.database,
    createContactEdit(list.listId, original, { company: 'Draft' }),
  );
  await openEditor(contactId);
  pressButton('Start over');
  fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));
  expect(await screen.findByDisplayValue('Stored')).toBeOnTheScreen();
});

describe('leaving', () => {
  test('Cancel closes a form whose only change is a blank row', async () => {
    await openEditor();
    pressButton('Add phone');
    pressButton('Cancel');
    await waitForClose();
  });

  test('the Android back button asks first', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openEditor();
    typeText('Company', 'Acme');
    act(() => {
      addListener.mock.calls.forEach(([, listener]) =>
        listener({ type: 'hardwareBackPress', timeStamp: 0 }),
      );
    });
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('the iOS back gesture asks first', async () => {
    await openEditor();
    typeText('Company', 'Acme');
    const [, editorItem] = screen.UNSAFE_getAllByType(ScreenStackItem);
    expect(editorItem.props.preventNativeDismiss).toBe(true);
    fireEvent(editorItem, 'nativeDismissCancelled', {
      nativeEvent: { dismissCount: 1 },
    });
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
