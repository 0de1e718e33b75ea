import { createContactContent } from '../../src/domain/contact';
import { createFieldDraft } from '../../src/domain/fieldDraft';
import { createMethodContent } from '../../src/domain/method';
import type { RecordChange } from '../../src/domain/record';
import type { Services } from '../../src/services/Services';
import { addContacts } from '../../src/usecases/contacts/AddContactsUseCase';
import { createField } from '../../src/usecases/fields/CreateFieldUseCase';
import { createGroup } from '../../src/usecases/groups/EditGroupUseCases';
import { createList } from '../../src/usecases/lists/CreateListUseCase';
import type { SeededRandom } from '../sampleData/SeededRandom';
import { ActionContext } from './ActionContext';
import { CONTACT_ACTIONS } from './contactActions';
import { LIST_ACTIONS } from './listActions';
import { pickWeighted } from './pickWeighted';
import type { SimulatedDevice } from './SimulatedDevice';

/** Returns its changes when the app offers Undo for it. */
type UserAction = (context: ActionContext) => Promise<RecordChange[] | void>;
export type WeightedActions = Record<string, [number, UserAction]>;

async function undoLastAction({ services, device }: ActionContext) {
  await services.records.undo(device.undoableChanges);
}

async function dismissConflict(context: ActionContext) {
  const { id } = await context.pickRecord('conflict');
  await context.services.records.write([
    { type: 'conflict', id, payload: null },
  ]);
}

const ACTIONS: WeightedActions = {
  ...CONTACT_ACTIONS,
  ...LIST_ACTIONS,
  undoLastAction: [3, undoLastAction],
  dismissConflict: [3, dismissConflict],
};

/** Performs one random action and returns its name. Throws a `UserError` when the device cannot perform it. */
export async function performUserAction(
  device: SimulatedDevice,
  random: SeededRandom,
): Promise<string> {
  const [name, performAction] = pickWeighted(random, ACTIONS);
  const changes = await performAction(new ActionContext(device, random));
  device.undoableChanges = changes ?? [];
  return name;
}

/** Creates two lists with few contacts, so that the devices often change the same record. */
export async function addInitialContent(services: Services): Promise<void> {
  for (const listName of ['Work', 'Home']) {
    const listId = await createList(services, listName);
    const groupId = await createGroup(services, listId, 'Clients');
    await createField(services, listId, {
      ...createFieldDraft(),
      name: 'Code',
    });
    await addContacts(
      services,
      listId,
      ['Ada', 'Ben', 'Cleo'].map(givenName =>
        createContactContent({
          givenName,
          methods: [createMethodContent('phone', { value: '555 0100' })],
          groupIds: [groupId],
        }),
      ),
    );
  }
}
