import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createAppWrapper } from '../../dev/testing/renderWithServices';
import { createTestList } from '../../dev/testing/TestList';
import { deleteContacts } from '../usecases/contacts/DeleteContactsUseCase';
import { setContactsMarked } from '../usecases/contacts/MarkContactsUseCase';
import { useListCounts } from './useListCounts';

test('a deleted contact counts only as deleted', async () => {
  const list = await createTestList();
  const { services, listId } = list;
  const groupId = await list.addGroup('Clients');
  const emptyGroupId = await list.addGroup('Suppliers');
  const memberIds = [
    await list.addContact({ givenName: 'A', groupIds: [groupId] }),
    await list.addContact({ givenName: 'B', groupIds: [groupId] }),
  ];
  await list.addContact({ givenName: 'C' });
  await setContactsMarked(services, listId, memberIds, true);
  const { wrapper } = await createAppWrapper(services);
  const { result } = renderHook(() => useListCounts(listId), { wrapper });
  await waitFor(() => expect(result.current.data?.markedCount).toBe(2));

  await act(() => deleteContacts(services, [memberIds[0]]));

  await waitFor(() =>
    expect(result.current.data).toEqual({
      contactCount: 2,
      markedCount: 1,
      deletedCount: 1,
      memberCountsByGroupId: { [groupId]: 1, [emptyGroupId]: 0 },
    }),
  );
});
