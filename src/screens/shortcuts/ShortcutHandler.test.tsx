import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import {
  createTestServices,
  type TestServices,
} from '../../../dev/testing/createTestServices';
import { createTestList } from '../../../dev/testing/TestList';
import { AppProviders } from '../../context/AppProviders';
import { openStore } from '../../store/openStore';
import { updatePreferences } from '../../store/preferencesSlice';
import { updateView } from '../../store/viewSlice';
import { deleteContacts } from '../../usecases/contacts/DeleteContactsUseCase';
import { createList } from '../../usecases/lists/CreateListUseCase';
import { deleteList } from '../../usecases/lists/EditListUseCases';
import { ShortcutHandler } from './ShortcutHandler';

const Stack = createNativeStackNavigator();
const ROUTE_NAMES = ['Lists', 'Table', 'ContactCard', 'ContactEditor'];
const MISSING_CONTACT_MESSAGE = /was deleted or isn’t on this device/;
const EmptyScreen = () => null;

async function renderHandler(services: TestServices, initialLink?: string) {
  const listeners: ((link: string) => void)[] = [];
  services.adapters.links.getInitialUrl = async () => initialLink ?? null;
  services.adapters.links.subscribe = listener => {
    listeners.push(listener);
    return () => undefined;
  };
  const store = await openStore(services.database);
  const navigationRef = createNavigationContainerRef();
  render(
    <AppProviders runtime={{ services, store }}>
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator>
          {ROUTE_NAMES.map(name => (
            <Stack.Screen key={name} name={name} component={EmptyScreen} />
          ))}
        </Stack.Navigator>
        <ShortcutHandler />
      </NavigationContainer>
    </AppProviders>,
  );
  // The second read is queued behind the one that a link starts.
  const waitForQueries = () =>
    act(async () => {
      await services.database.query('SELECT 1');
      await services.database.query('SELECT 1');
    });
  await waitForQueries();

  return {
    store,
    getRoutes: () => navigationRef.getRootState()!.routes,
    async deliverLink(link: string) {
      listeners.forEach(listener => listener(link));
      await waitForQueries();
    },
  };
}

test('opens a contact in its own list from a cold start', async () => {
  const list = await createTestList();
  const contactId = await list.addContact({ givenName: 'Ada' });

  const app = await renderHandler(
    list.services,
    `kithbook://contact/${contactId}`,
  );

  expect(app.getRoutes()).toMatchObject([
    { name: 'Lists' },
    { name: 'Table', params: { listId: list.listId, contactId } },
  ]);
});

test('creates a contact in the list that was open last', async () => {
  const { services } = await createTestList();
  const listId = await createList(services, 'Family');
  const app = await renderHandler(services);
  act(() => {
    app.store.dispatch(updatePreferences({ lastListId: listId }));
  });

  await app.deliverLink('kithbook://new-contact');

  expect(app.getRoutes().at(-1)).toMatchObject({
    name: 'ContactEditor',
    params: { listId },
  });
});

test('searches the whole list, whatever was filtered before', async () => {
  const { services, listId } = await createTestList();
  const app = await renderHandler(services);
  app.store.dispatch(updateView({ listId, changes: { markedOnly: true } }));

  await app.deliverLink('kithbook://find?q=ada');

  expect(app.store.getState().views[listId]).toMatchObject({
    quickText: 'ada',
    markedOnly: false,
  });
});

test.each(['kithbook://new-contact', 'kithbook://find'])(
  'asks for a list when %s finds none',
  async link => {
    await renderHandler(await createTestServices(), link);

    expect(await screen.findByText(/Create a list first/)).toBeTruthy();
  },
);

test('explains an unknown id', async () => {
  await renderHandler(await createTestServices(), 'kithbook://contact/unknown');

  expect(await screen.findByText(MISSING_CONTACT_MESSAGE)).toBeTruthy();
});

test('explains a deleted contact', async () => {
  const list = await createTestList();
  const contactId = await list.addContact({ givenName: 'Ada' });
  await deleteContacts(list.services, [contactId]);

  await renderHandler(list.services, `kithbook://contact/${contactId}`);

  expect(await screen.findByText(MISSING_CONTACT_MESSAGE)).toBeTruthy();
});

test('explains a contact of a deleted list', async () => {
  const list = await createTestList();
  const contactId = await list.addContact({ givenName: 'Ada' });
  await deleteList(list.services, list.listId);

  await renderHandler(list.services, `kithbook://contact/${contactId}`);

  expect(await screen.findByText(MISSING_CONTACT_MESSAGE)).toBeTruthy();
});

test.each(['contact/ID', 'find'])(
  'kithbook://%s keeps an open editor mounted',
  async path => {
    const list = await createTestList();
    const contactId = await list.addContact({ givenName: 'Ada' });
    const app = await renderHandler(list.services, 'kithbook://new-contact');
    const routesWithEditor = app.getRoutes();

    await app.deliverLink(`kithbook://${path.replace('ID', contactId)}`);

    expect(app.getRoutes().slice(0, -1)).toEqual(routesWithEditor);
  },
);

test('returns to an open draft instead of starting a second one', async () => {
  const { services } = await createTestList();
  const app = await renderHandler(services, 'kithbook://new-contact');
  const routesWithEditor = app.getRoutes();
  await app.deliverLink('kithbook://find');

  await app.deliverLink('kithbook://new-contact');

  expect(app.getRoutes()).toEqual(routesWithEditor);
});

test('writes no record', async () => {
  const list = await createTestList();
  const contactId = await list.addContact({ givenName: 'Ada' });
  const app = await renderHandler(list.services);
  const handleCommit = jest.fn();
  list.services.records.subscribe(handleCommit);

  await app.deliverLink(`kithbook://contact/${contactId}`);
  await app.deliverLink('kithbook://find?q=ada');
  await app.deliverLink('kithbook://new-contact?givenName=Eve');

  expect(handleCommit).not.toHaveBeenCalled();
});
