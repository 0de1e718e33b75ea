import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {
  createTestAdapters,
  ManualClock,
} from '../dev/testing/createTestAdapters';
import { renderApp } from '../dev/testing/renderApp';
import { createTestList } from '../dev/testing/TestList';
import { RETENTION_MS } from './domain/limits';
import { KithbookApp } from './KithbookApp';
import { deleteList } from './usecases/lists/EditListUseCases';

describe('when the database fails to open', () => {
  function renderFailingApp() {
    const adapters = createTestAdapters({
      sharer: { shareFile: jest.fn(async () => true) },
    });
    adapters.files.setBytes(adapters.sql.databasePath, 'database content');
    jest
      .spyOn(adapters.sql, 'open')
      .mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
    render(<KithbookApp adapters={adapters} />);
    return adapters;
  }

  it('opens it on a retry', async () => {
    renderFailingApp();
    fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
    expect(await screen.findByText('Create your first list')).toBeTruthy();
  });

  it('shares a copy of the file', async () => {
    const { sharer, files } = renderFailingApp();
    fireEvent.press(
      await screen.findByRole('button', { name: 'Share the database file' }),
    );
    await waitFor(() => expect(sharer.shareFile).toHaveBeenCalled());
    const [path] = jest.mocked(sharer.shareFile).mock.calls[0];
    expect(files.getBytes(path).toString()).toBe('database content');
  });
});

it('offers no restore of a list that was deleted 30 days ago', async () => {
  const clock = new ManualClock();
  const { services, listId } = await createTestList({ clock });
  await deleteList(services, listId);
  clock.advance(RETENTION_MS);
  await renderApp(services);
  await screen.findByText('Create your first list');
  expect(screen.queryByText('Work')).toBeNull();
});
