import type { FieldType } from '../../src/domain/customField';
import type { RecordWrite } from '../../src/domain/record';
import type { Services } from '../../src/services/Services';
import { addContacts } from '../../src/usecases/contacts/AddContactsUseCase';
import { createList } from '../../src/usecases/lists/CreateListUseCase';
import {
  createSampleContact,
  INTEREST_CHOICES,
  SampleIds,
  TIER_CHOICES,
} from './createSampleContact';
import { SeededRandom } from './SeededRandom';

const BATCH_SIZE = 1000;

async function createDefinitions(
  services: Services,
  listId: string,
): Promise<SampleIds> {
  const writes: RecordWrite[] = [];
  function addField(
    name: string,
    type: FieldType,
    choices: string[] = [],
  ): string {
    const id = services.createId();
    writes.push({
      type: 'custom_field',
      id,
      payload: { listId, name, type, choices, order: writes.length },
    });
    return id;
  }
  function addGroup(name: string): string {
    const id = services.createId();
    writes.push({ type: 'group', id, payload: { listId, name } });
    return id;
  }

  const ids: SampleIds = {
    fields: {
      tier: addField('Tier', 'single', TIER_CHOICES),
      balance: addField('Balance', 'number'),
      renewal: addField('Renewal', 'date'),
      paid: addField('Paid', 'bool'),
      interests: addField('Interests', 'multi', INTEREST_CHOICES),
      account: addField('Account', 'text'),
    },
    groups: {
      clients: addGroup('Clients'),
      suppliers: addGroup('Suppliers'),
      holidayCards: addGroup('Holiday cards'),
    },
  };
  writes.push({
    type: 'saved_search',
    id: services.createId(),
    payload: {
      listId,
      name: 'Not paid',
      match: 'all',
      conditions: [{ fieldKey: ids.fields.paid, op: 'equals', value: 'false' }],
    },
  });
  await services.records.write(writes);
  return ids;
}

/** Creates the list "Work" with `contactCount` invented contacts and returns its id. The same `seed` gives the same content. */
export async function loadSampleList(
  services: Services,
  contactCount: number,
  seed = 1,
  addBatch: (
    ...args: Parameters<typeof addContacts>
  ) => Promise<unknown> = addContacts,
): Promise<string> {
  const listId = await createList(services, 'Work');
  const ids = await createDefinitions(services, listId);
  const random = new SeededRandom(seed);
  for (let offset = 0; offset < contactCount; offset += BATCH_SIZE) {
    const length = Math.min(BATCH_SIZE, contactCount - offset);
    await addBatch(
      services,
      listId,
      Array.from({ length }, () => createSampleContact(random, ids)),
    );
  }
  return listId;
}
