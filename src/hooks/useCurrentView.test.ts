import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createAppWrapper } from '../../dev/testing/renderWithServices';
import { createTestList, TestList } from '../../dev/testing/TestList';
import type { ViewState } from '../domain/view';
import { updateView } from '../store/viewSlice';
import { setContactsMarked } from '../usecases/contacts/MarkContactsUseCase';
import { useCurrentView } from './useCurrentView';

let list: TestList;
let anandId: string;
let chenId: string;

beforeEach(async () => {
  list = await createTestList();
  anandId = await list.addContact({ familyName: 'Anand' });
  chenId = await list.addContact({ familyName: 'Chen' });
});

/** Renders the hook twice, as the table and the card do. */
async function renderView() {
  const { listId, services } = list;
  const { store, wrapper } = await createAppWrapper(services);
  const renderedIds: (string[] | undefined)[] = [];
  const { result } = renderHook(
    () => {
      const table = useCurrentView(listId);
      renderedIds.push(table.data?.contactIds);
      return { table, card: useCurrentView(listId) };
    },
    { wrapper },
  );
  await waitFor(() => expect(result.current.card.data).toBeDefined());
  const changeView = (changes: Partial<ViewState>) =>
    act(async () => {
      store.dispatch(updateView({ listId, changes }));
    });
  const waitForIds = (ids: string[]) =>
    waitFor(() => expect(result.current.table.data?.contactIds).toEqual(ids));
  return { result, renderedIds, changeView, waitForIds };
}

function markContact(contactId: string) {
  return act(() =>
    setContactsMarked(list.services, list.listId, [contactId], true),
  );
}

test('two callers share one result', async () => {
  const { result } = await renderView();
  expect(result.current.card.data).toBe(result.current.table.data);
});

test('a stale search result never replaces a newer one', async () => {
  const { renderedIds, changeView, waitForIds } = await renderView();
  const { views } = list.services;
  const getCurrentView = views.getCurrentView.bind(views);
  let releaseSearch: (() => void) | undefined;
  jest
    .spyOn(views, 'getCurrentView')
    .mockImplementationOnce(async (...args) => {
      const view = await getCurrentView(...args);
      await new Promise<void>(resolve => (releaseSearch = resolve));
      return view;
    });

  await changeView({ quickText: 'anand' });
  await waitFor(() => expect(releaseSearch).toBeDefined());
  await changeView({ quickText: 'chen' });
  await act(async () => releaseSearch?.());

  await waitForIds([chenId]);
  expect(renderedIds).not.toContainEqual([anandId]);
});

test('an edit that moves no contact keeps the identity of contactIds', async () => {
  const { result } = await renderView();
  const previous = result.current.table;
  await act(() =>
    list.services.records.write([
      { type: 'contact', id: chenId, patch: { familyName: 'Zhen' } },
    ]),
  );
  await waitFor(() => expect(result.current.table.data?.railIndex.Z).toBe(1));
  expect(result.current.table.data?.contactIds).toBe(previous.data?.contactIds);
});

test('a mark does not rerun a view that is independent of marks', async () => {
  await renderView();
  const getCurrentView = jest.spyOn(list.services.views, 'getCurrentView');
  await markContact(chenId);
  await act(() => list.services.database.query('SELECT 1'));
  expect(getCurrentView).not.toHaveBeenCalled();
});

test('a mark updates "marked only"', async () => {
  const { changeView, waitForIds } = await renderView();
  await changeView({ markedOnly: true });
  await waitForIds([]);
  await markContact(chenId);
  await waitForIds([chenId]);
});
