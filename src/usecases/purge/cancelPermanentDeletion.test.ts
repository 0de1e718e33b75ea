import { createTestList } from '../../../dev/testing/TestList';
import { createContactContent } from '../../domain/contact';
import { CancelledError } from '../../domain/progress';
import { getDeletedContactIds } from '../../repositories/DeletedContactRepository';
import { addContacts } from '../contacts/AddContactsUseCase';
import { deleteContacts } from '../contacts/DeleteContactsUseCase';
import { deleteContactsPermanently } from './DeletePermanentlyUseCase';
import { PURGE_BATCH_SIZE } from './purgeInBatches';

it('erases no contact when it is cancelled during the first batch', async () => {
  const { services, listId } = await createTestList();
  const contents = Array.from({ length: PURGE_BATCH_SIZE + 1 }, () =>
    createContactContent({ givenName: 'Priya' }),
  );
  const contactIds = await addContacts(services, listId, contents);
  await deleteContacts(services, contactIds);
  const controller = new AbortController();
  const control = {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  };

  await expect(
    deleteContactsPermanently(services, contactIds, control),
  ).rejects.toThrow(CancelledError);

  expect(await getDeletedContactIds(services.database, listId)).toHaveLength(
    contactIds.length,
  );
});
