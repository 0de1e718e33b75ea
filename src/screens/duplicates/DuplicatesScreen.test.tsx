import { act, screen } from '@testing-library/react-native';
import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import { createTestList, TestList } from '../../../dev/testing/TestList';
import { createMethodContent } from '../../domain/method';
import { deleteContactsPermanently } from '../../usecases/purge/DeletePermanentlyUseCase';

let list: TestList;

beforeEach(async () => {
  list = await createTestList();
});

async function openPair(firstTitle: string, secondTitle: string) {
  const methods = [createMethodContent('phone', { value: '555 010 2000' })];
  const contactIds = [
    await list.addContact({ givenName: 'Priya', title: firstTitle, methods }),
    await list.addContact({ givenName: 'Priya', title: secondTitle, methods }),
  ];
  await renderApp(list.services, {
    name: 'Duplicates',
    params: { listId: list.listId },
  });
  return contactIds;
}

test('names the field that keeps a pair from being an exact match', async () => {
  await openPair('Manager', 'Director');
  expect(await screen.findByText('Title differs')).toBeOnTheScreen();
});

test.each([
  ['Merge all', 'Merge'],
  ['Merge…', 'Merge contacts'],
])(
  'refuses Undo of "%s" after the other contact was deleted permanently',
  async (openLabel, confirmLabel) => {
    const [survivorId, loserId] = await openPair('', 'Director');
    await pressButton(openLabel);
    await pressButton(confirmLabel);
    await screen.findByText(/^Merged/);
    await act(() => deleteContactsPermanently(list.services, [loserId]));
    await pressButton('Undo');
    await screen.findByText(/can’t be undone/);
    expect((await list.getContact(survivorId)).title).toBe('Director');
  },
);
