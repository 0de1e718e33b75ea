import { fireEvent, screen } from '@testing-library/react-native';
import { createFullList } from '../../../dev/testing/createFullList';
import { renderApp } from '../../../dev/testing/renderApp';
import type { TestList } from '../../../dev/testing/TestList';

function renderExport({ services, listId }: TestList) {
  return renderApp(services, {
    name: 'Export',
    params: { listId, format: 'archive' },
  });
}

async function pressButton(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('a shared archive sets lastArchiveAt', async () => {
  const list = await createFullList();
  const { store } = await renderExport(list);
  await pressButton('Export archive');
  await screen.findByText('2 contacts exported');
  expect(store.getState().preferences.lastArchiveAt).toBe(
    list.services.adapters.clock.now(),
  );
});

test('an archive that was not shared leaves lastArchiveAt unset', async () => {
  const sharer = { shareFile: async () => false };
  const { store } = await renderExport(await createFullList({ sharer }));
  await pressButton('Export archive');
  await screen.findByText('Your file is ready');
  expect(store.getState().preferences.lastArchiveAt).toBeNull();
});

test('a photo that has not been downloaded is announced before the export', async () => {
  const list = await createFullList();
  await list.addContact({ givenName: 'Ada', photoRef: 'a'.repeat(64) });
  await renderExport(list);
  expect(await screen.findByText('1 photo hasn’t downloaded yet')).toBeTruthy();
});
