import range from 'lodash/range';
import times from 'lodash/times';
import { ManualClock } from '../../../dev/testing/createTestAdapters';
import { computeReferenceView } from '../../../dev/testing/referenceView/computeReferenceView';
import {
  CHOICES,
  RandomViewData,
} from '../../../dev/testing/referenceView/RandomViewData';
import { createTestList, TestList } from '../../../dev/testing/TestList';
import { FIELD_TYPES } from '../../domain/customField';
import { DAY_MS } from '../../domain/limits';
import type { ListSchema } from '../../domain/list';
import type { RecordWrite } from '../../domain/record';
import {
  createMarkWrite,
  createMembershipWrite,
  createMethodWrite,
} from '../../domain/recordWrites';
import { DEFAULT_VIEW_STATE } from '../../domain/view';
import { addContacts } from '../../usecases/contacts/AddContactsUseCase';
import { createList } from '../../usecases/lists/CreateListUseCase';
import { getAllContactIds, getContacts } from '../ContactRepository';
import { countViewContacts } from './ViewRepository';

const SEED_COUNT = Number(process.env.VIEW_SEED_COUNT ?? 12);
const CONTACT_COUNT = 30;
const STEP_COUNT = 150;

/** Two fields of each type, which is more than there are slot columns. */
async function addDefinitions(list: TestList): Promise<ListSchema> {
  for (const [index, type] of [...FIELD_TYPES, ...FIELD_TYPES].entries()) {
    await list.addField(`Field ${index}`, type, CHOICES);
  }
  for (const name of ['b', 'Áb', 'a%']) {
    await list.addGroup(name);
  }
  return list.getSchema();
}

function createRandomWrite(
  random: RandomViewData,
  { list, customFields, groups }: ListSchema,
  id: string,
): RecordWrite {
  const { familyName, custom, methods } = random.createContact();
  const { id: fieldId, ...field } = random.getElement(customFields);
  const { id: groupId, ...group } = random.getElement(groups);
  const isOn = random.getBoolean(0.6);
  return random.getElement<RecordWrite>([
    createMarkWrite(list.id, id, isOn),
    createMembershipWrite(groupId, id, isOn),
    { type: 'contact', id, patch: { familyName, custom } },
    { type: 'contact', id, patch: { deletedAt: isOn ? null : 1 } },
    methods[0]
      ? createMethodWrite(`${id}:added`, id, methods[0], 9)
      : { type: 'contact_method', id: `${id}:added`, payload: null },
    { type: 'group', id: groupId, payload: isOn ? group : null },
    { type: 'custom_field', id: fieldId, payload: isOn ? field : null },
    {
      type: 'custom_field',
      id: fieldId,
      patch: { type: random.getElement(FIELD_TYPES) },
    },
  ]);
}

test.each(range(1, SEED_COUNT + 1))(
  'the SQL view and the cached view equal the reference for seed %i',
  async seed => {
    const clock = new ManualClock();
    const list = await createTestList({ clock });
    const { services, listId } = list;
    const { adapters, database, records, views } = services;
    const initialSchema = await addDefinitions(list);
    const random = new RandomViewData(seed, initialSchema);
    for (const id of [await createList(services, 'Other'), listId]) {
      const contents = times(CONTACT_COUNT, () => random.createContact());
      await addContacts(services, id, contents);
    }
    const contactIds = await getAllContactIds(database, listId);
    await records.write(
      contactIds.map(id => createMarkWrite(listId, id, random.getBoolean(0.5))),
    );

    let view = DEFAULT_VIEW_STATE;
    for (let step = 0; step < STEP_COUNT; step += 1) {
      if (random.getBoolean(0.25)) {
        clock.advance(DAY_MS / 3);
        await records.write(
          times(random.getInteger(1, 2), () =>
            createRandomWrite(
              random,
              initialSchema,
              random.getElement(contactIds),
            ),
          ),
        );
      } else {
        view = random.changeView(view);
      }
      const schema = await list.getSchema();
      const contacts = await getContacts(database, contactIds);
      const expected = computeReferenceView(schema, contacts, view, adapters);
      const cached = await views.getCurrentView(database, listId, view);

      // `step` and `view` are compared so that a failure prints them.
      expect({
        step,
        view,
        contactIds: cached.contactIds,
        railIndex: cached.railIndex,
        uncachedIds: await list.getViewIds(view),
        count: await countViewContacts(database, schema, view, adapters),
      }).toEqual({
        step,
        view,
        ...expected,
        uncachedIds: expected.contactIds,
        count: expected.contactIds.length,
      });
    }
  },
);
