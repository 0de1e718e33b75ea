import { createMethodContent } from '../../../src/domain/method';
import { getContact } from '../../../src/repositories/ContactRepository';
import { createList } from '../../../src/usecases/lists/CreateListUseCase';
import { ManualClock } from '../createTestAdapters';
import { TestList } from '../TestList';
import { setServerClockOffset, TestAccount, TestServer } from './TestAccount';
import { syncDevices, TestDevice } from './TestDevice';

/** Returns two synced devices of a new account, which hold one contact with a phone number and a group. */
export async function createSyncedPair(server: TestServer) {
  const account = await TestAccount.signIn(server);
  const clock = new ManualClock(Date.now());
  const phone = await TestDevice.open(account, { clock });
  const tablet = await TestDevice.open(account, { clock });
  const listId = await createList(phone.services, 'Work');
  const list = new TestList(phone.services, listId);
  const groupId = await list.addGroup('Clients');
  const contactId = await list.addContact({
    givenName: 'Ada',
    methods: [createMethodContent('phone', { value: '555 0100' })],
    groupIds: [groupId],
  });
  await syncDevices(phone, tablet);

  /** Moves the clocks of the devices and of the server. */
  async function advanceTime(durationMs = 60_000): Promise<void> {
    clock.advance(durationMs);
    await setServerClockOffset(server, clock.now() - Date.now());
  }
  await advanceTime();

  return {
    account,
    clock,
    phone,
    tablet,
    /** The list on the phone. */
    list,
    listId,
    groupId,
    contactId,
    advanceTime,
    readContact: (device: TestDevice) =>
      getContact(device.services.database, contactId),
  };
}
