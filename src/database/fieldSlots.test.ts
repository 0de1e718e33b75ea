import { createTestList } from '../../dev/testing/TestList';
import { getFieldSlots } from './fieldSlots';

test('a field that reuses a slot does not inherit the deleted field’s values', async () => {
  const list = await createTestList();
  const deletedId = await list.addField('Old', 'text');
  await list.addContact({ givenName: 'A', custom: { [deletedId]: 'secret' } });
  await list.services.records.write([
    { type: 'custom_field', id: deletedId, payload: null },
  ]);

  const fieldId = await list.addField('New', 'text');

  expect(await getFieldSlots(list.services.database, list.listId)).toEqual(
    new Map([[fieldId, 0]]),
  );
  expect(
    await list.getViewIds({ quickText: 'secret', quickFieldKey: fieldId }),
  ).toEqual([]);
});
