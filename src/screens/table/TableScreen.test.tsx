import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { renderApp } from '../../../dev/testing/renderApp';
import { createTestList, TestList } from '../../../dev/testing/TestList';
import * as cellValues from '../../components/table/cellValues';
import { UserError } from '../../domain/errors';
import { createMethodContent } from '../../domain/method';
import { getColumnSettings } from '../../repositories/LayoutRepository';

const LAYOUT_EVENT = {
  nativeEvent: { layout: { x: 0, y: 0, width: 750, height: 600 } },
};

/** Renders the table in Jest's window, which has tablet width. */
async function renderTable({ services, listId }: TestList) {
  const result = await renderApp(services, {
    name: 'Table',
    params: { listId },
  });
  fireEvent(await screen.findByTestId('contact-table'), 'layout', LAYOUT_EVENT);
  fireEvent(
    screen.getByTestId('table-rows').findByType(ScrollView),
    'layout',
    LAYOUT_EVENT,
  );
  await screen.findAllByRole('checkbox', { name: /^Mark (?!all)/ });
  return result;
}

async function getStoredColumns({ services, listId }: TestList) {
  const settings = await getColumnSettings(services.database, listId, 'tablet');
  return settings.filter(setting => setting.visible);
}

async function runHeaderAction(label: string, actionName: string) {
  const header = screen.getByRole('button', { name: label });
  await act(async () =>
    fireEvent(header, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

afterEach(() => jest.restoreAllMocks());

describe('cells', () => {
  it('shows each custom value in the form of its type', async () => {
    const list = await createTestList();
    const custom = {
      [await list.addField('Balance', 'number')]: 1250.5,
      [await list.addField('Renewal', 'date')]: '2027-03-14',
      [await list.addField('Paid', 'bool')]: true,
      [await list.addField('Interests', 'multi', [
        'Cross-country skiing',
        'Jazz',
        'Golf',
      ])]: ['Cross-country skiing', 'Jazz', 'Golf'],
    };
    await list.addContact({ givenName: 'Priya', custom });

    await renderTable(list);

    expect(screen.getByText('1,250.50')).toHaveStyle({ textAlign: 'right' });
    expect(screen.getByText('Mar 14, 2027')).toBeTruthy();
    expect(screen.getByLabelText('Paid: Yes')).toBeTruthy();
    expect(screen.getByText('+2')).toBeTruthy();
  });

  it('shows the preferred method and the number of others', async () => {
    const list = await createTestList();
    const methods = [
      createMethodContent('phone', { value: '555-0100' }),
      createMethodContent('phone', { value: '555-0199', preferred: true }),
    ];
    await list.addContact({ givenName: 'Priya', methods });

    await renderTable(list);

    expect(screen.getByText('555-0199')).toBeTruthy();
    expect(screen.getByText('+1')).toBeTruthy();
  });

  it('shows the method that matches the search instead of the preferred one', async () => {
    const list = await createTestList();
    const methods = [
      createMethodContent('phone', { value: '555-0100', preferred: true }),
      createMethodContent('phone', { value: '555-0199' }),
    ];
    await list.addContact({ givenName: 'Priya', methods });
    await renderTable(list);

    fireEvent.changeText(screen.getByLabelText('Search'), '5550199');

    expect(await screen.findByTestId('search-match')).toHaveTextContent(
      '555-0199',
    );
  });

  it('shows a change that is written while the table is open', async () => {
    const list = await createTestList();
    const id = await list.addContact({ givenName: 'Priya', company: 'Acme' });
    await renderTable(list);

    await act(() =>
      list.services.records.write([
        { type: 'contact', id, patch: { company: 'Zenith' } },
      ]),
    );

    expect(await screen.findByText('Zenith')).toBeTruthy();
  });
});

describe('marks', () => {
  async function renderThreeContacts() {
    const list = await createTestList();
    for (const givenName of ['Amara', 'Jonas', 'Priya']) {
      await list.addContact({ givenName });
    }
    await renderTable(list);
    return list;
  }

  it('renders only the marked row again', async () => {
    await renderThreeContacts();
    const getCellValues = jest.spyOn(cellValues, 'getCellValues');

    fireEvent.press(screen.getByRole('checkbox', { name: 'Mark Jonas' }));
    await screen.findByText('1 marked');

    const renderedNames = getCellValues.mock.calls.map(
      ([, contact]) => contact.givenName,
    );
    expect(new Set(renderedNames)).toEqual(new Set(['Jonas']));
  });

  it('shows a mixed header box while some rows are marked', async () => {
    await renderThreeContacts();

    fireEvent.press(screen.getByRole('checkbox', { name: 'Mark Jonas' }));

    await waitFor(() =>
      expect(
        screen.getByRole('checkbox', { name: 'Mark all showing' }),
      ).toBePartiallyChecked(),
    );
  });

  it('marks only the showing contacts with the header box', async () => {
    const list = await renderThreeContacts();
    fireEvent.changeText(screen.getByLabelText('Search'), 'r');
    await screen.findByText('2 of 3 contacts');

    fireEvent.press(screen.getByRole('checkbox', { name: 'Mark all showing' }));

    await screen.findByText('2 marked');
    const contacts = await list.getViewContacts({ markedOnly: true });
    expect(contacts.map(contact => contact.givenName)).toEqual([
      'Amara',
      'Priya',
    ]);
  });
});

describe('columns', () => {
  async function renderOneContact() {
    const list = await createTestList();
    await list.addContact({ givenName: 'Priya' });
    await renderTable(list);
    return list;
  }

  it('limits a dragged edge to 600 pt', async () => {
    const list = await renderOneContact();

    await act(async () =>
      fireGestureHandler(getByGestureTestId('resize-column-Name'), [
        { state: State.BEGAN, absoluteX: 0 },
        { state: State.ACTIVE, absoluteX: 10 },
        { state: State.END, absoluteX: 2000 },
      ]),
    );

    await waitFor(async () =>
      expect((await getStoredColumns(list))[0]?.width).toBe(600),
    );
  });

  it('moves a column by its accessibility action', async () => {
    const list = await renderOneContact();

    await runHeaderAction('Company', 'moveLeft');

    await waitFor(async () =>
      expect((await getStoredColumns(list))[0]?.fieldKey).toBe('company'),
    );
  });

  it('widens a column by its accessibility action', async () => {
    const list = await renderOneContact();

    await runHeaderAction('Company', 'widen');

    await waitFor(async () =>
      expect((await getStoredColumns(list))[1]?.width).toBe(210),
    );
  });

  it('leaves the layouts of the other width classes alone', async () => {
    const list = await renderOneContact();

    await runHeaderAction('Company', 'widen');
    await waitFor(async () =>
      expect(await getStoredColumns(list)).not.toEqual([]),
    );

    expect(
      await getColumnSettings(list.services.database, list.listId, 'phone'),
    ).toEqual([]);
  });

  it('shows an error and the previous columns when a change cannot be saved', async () => {
    const list = await renderOneContact();
    jest
      .spyOn(list.services.records, 'write')
      .mockRejectedValue(new UserError('The disk is full.'));
    fireEvent.press(screen.getByRole('button', { name: 'Columns' }));

    fireEvent.press(await screen.findByRole('switch', { name: 'Company' }));

    expect(await screen.findByText('The disk is full.')).toBeTruthy();
    expect(screen.getByRole('switch', { name: 'Company' })).toBeChecked();
  });
});

describe('the list', () => {
  it('becomes the last opened list', async () => {
    const list = await createTestList();
    await list.addContact({ givenName: 'Priya' });

    const { store } = await renderTable(list);

    expect(store.getState().preferences.lastListId).toBe(list.listId);
  });

  it('says when it was deleted meanwhile', async () => {
    const list = await createTestList();
    await list.addContact({ givenName: 'Priya' });
    await renderTable(list);

    await act(() =>
      list.services.records.write([
        { type: 'contact_list', id: list.listId, patch: { deletedAt: 1 } },
      ]),
    );

    expect(await screen.findByText('This list was deleted')).toBeTruthy();
  });

  it('loads again after an error when the user retries', async () => {
    const { services, listId } = await createTestList();
    const getCurrentView = jest
      .spyOn(services.views, 'getCurrentView')
      .mockRejectedValue(new Error('disk I/O error'));
    await renderApp(services, { name: 'Table', params: { listId } });
    await screen.findByText('Couldn’t load the contacts');
    getCurrentView.mockRestore();

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('No contacts yet')).toBeTruthy();
  });
});
