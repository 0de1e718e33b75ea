import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../dev/testing/pressButton';
import { renderApp } from '../../dev/testing/renderApp';
import { createTestList, TestList } from '../../dev/testing/TestList';
import type { ViewState } from '../domain/view';
import { updateView } from '../store/viewSlice';

let list: TestList;

beforeEach(async () => {
  list = await createTestList();
});

async function renderScreen(route: Parameters<typeof renderApp>[1]) {
  const { services, listId } = list;
  const { store } = await renderApp(services, route);
  return {
    getView: () => store.getState().views[listId],
    changeView(changes: Partial<ViewState>) {
      act(() => {
        store.dispatch(updateView({ listId, changes }));
      });
    },
  };
}

async function deleteShowingGroup() {
  const groupId = await list.addGroup('Clients');
  const { getView, changeView } = await renderScreen({
    name: 'Groups',
    params: { listId: list.listId },
  });
  changeView({ groupId });
  await pressButton('Actions for Clients');
  fireEvent.press(await screen.findByRole('menuitem', { name: 'Delete' }));
  await screen.findByText('Delete “Clients”?');
  await pressButton('Delete');
  await waitFor(() => expect(getView().groupId).toBeNull());
  return { groupId, getView, changeView };
}

it('shows a deleted group again after Undo', async () => {
  const { groupId, getView } = await deleteShowingGroup();
  await pressButton('Undo');
  await waitFor(() => expect(getView().groupId).toBe(groupId));
});

it('keeps a group that was chosen before Undo', async () => {
  const otherGroupId = await list.addGroup('Suppliers');
  const { getView, changeView } = await deleteShowingGroup();
  changeView({ groupId: otherGroupId });
  await pressButton('Undo');
  await screen.findByText('Clients');
  expect(getView().groupId).toBe(otherGroupId);
});

it('searches for the previous name of a renamed choice after Undo', async () => {
  const fieldId = await list.addField('Tier', 'single', ['Gold']);
  const { getView, changeView } = await renderScreen({
    name: 'FieldEditor',
    params: { listId: list.listId, fieldId },
  });
  const getValue = () => getView().advancedSearch?.conditions[0].value;
  changeView({
    advancedSearch: {
      match: 'all',
      conditions: [{ fieldKey: fieldId, op: 'equals', value: 'Gold' }],
    },
  });
  fireEvent.changeText(await screen.findByLabelText('Choice 1'), 'Platinum');
  await pressButton('Save');
  await waitFor(() => expect(getValue()).toBe('Platinum'));
  await pressButton('Undo');
  await waitFor(() => expect(getValue()).toBe('Gold'));
});
