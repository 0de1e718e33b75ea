import { createTestList, TestList } from '../../../dev/testing/TestList';
import { CustomField, FIELD_TYPES } from '../../domain/customField';
import type { FieldDraft } from '../../domain/fieldDraft';
import { LIMITS } from '../../domain/limits';
import { CancelledError } from '../../domain/progress';
import { deleteContacts } from '../contacts/DeleteContactsUseCase';
import { createField } from './CreateFieldUseCase';
import { deleteField, getDeletionLoss } from './DeleteFieldUseCase';
import { reorderFields } from './ReorderFieldsUseCase';
import { setFieldValue } from './SetFieldValueUseCase';
import {
  getUpdateLoss,
  suggestChoices,
  updateField,
} from './UpdateFieldUseCase';

let list: TestList;
let tier: CustomField;
let contactIds: string[];

function createDraft(choices: Record<string, string>): FieldDraft {
  return {
    name: 'Tier',
    type: 'single',
    choices: Object.entries(choices).map(([previousName, name]) => ({
      name,
      previousName,
    })),
  };
}

async function getTiers(): Promise<unknown[]> {
  const contacts = await Promise.all(contactIds.map(id => list.getContact(id)));
  return contacts.map(contact => contact.custom[tier.id]);
}

beforeEach(async () => {
  list = await createTestList();
  await createField(
    list.services,
    list.listId,
    createDraft({ A: 'A', B: 'B' }),
  );
  [tier] = (await list.getSchema()).customFields;
  contactIds = [];
  for (const custom of [
    { [tier.id]: 'A' },
    { [tier.id]: 'A' },
    { [tier.id]: 'B' },
    {},
  ]) {
    contactIds.push(await list.addContact({ givenName: 'Priya', custom }));
  }
});

describe('createField', () => {
  it.each(FIELD_TYPES)('appends a field of type %s', async type => {
    await createField(list.services, list.listId, {
      ...createDraft({ A: 'A' }),
      name: 'New',
      type,
    });
    expect((await list.getSchema()).customFields[1]).toMatchObject({
      name: 'New',
      type,
    });
  });

  it.each([
    ['a name in use', createDraft({ A: 'A' }), 'already in use'],
    [
      'a choice field without choices',
      { ...createDraft({ A: ' ' }), name: 'New' },
      'at least one choice',
    ],
    [
      'a repeated choice',
      { ...createDraft({ A: 'Gold', B: 'gold' }), name: 'New' },
      'listed twice',
    ],
  ])('refuses %s', async (_, draft, message) => {
    await expect(
      createField(list.services, list.listId, draft),
    ).rejects.toThrow(message);
  });

  it('refuses a field past the limit', async () => {
    for (let index = 1; index < LIMITS.fieldsPerList; index += 1) {
      await list.addField(`Field ${index}`, 'text');
    }
    await expect(
      createField(list.services, list.listId, {
        name: 'New',
        type: 'text',
        choices: [],
      }),
    ).rejects.toThrow('up to 200');
  });
});

it('reorderFields sets the order', async () => {
  const paidId = await list.addField('Paid', 'bool');
  await reorderFields(list.services, [paidId, tier.id]);
  expect(
    (await list.getSchema()).customFields.map(field => field.name),
  ).toEqual(['Paid', 'Tier']);
});

describe('renaming a choice', () => {
  const draft = createDraft({ A: 'Gold', B: 'B' });

  it('keeps its values', async () => {
    await updateField(list.services, tier, draft);
    expect(await getTiers()).toEqual(['Gold', 'Gold', 'B', undefined]);
  });

  it('follows in saved searches', async () => {
    const conditions = [
      { fieldKey: tier.id, op: 'equals', value: 'A' } as const,
    ];
    await list.services.records.write([
      {
        type: 'saved_search',
        id: 'search',
        payload: { listId: list.listId, name: 'Top', match: 'all', conditions },
      },
    ]);
    await updateField(list.services, tier, draft);
    expect((await list.getSchema()).savedSearches[0].conditions[0].value).toBe(
      'Gold',
    );
  });
});

describe('removing a choice', () => {
  const draft = createDraft({ B: 'B' });

  it('counts the values that it clears, those of deleted contacts too', async () => {
    await deleteContacts(list.services, [contactIds[0]]);
    expect(await getUpdateLoss(list.services, tier, draft)).toEqual({
      contactCount: 2,
      deletedContactCount: 1,
    });
  });

  it('clears its values', async () => {
    await updateField(list.services, tier, draft);
    expect(await getTiers()).toEqual([undefined, undefined, 'B', undefined]);
  });
});

describe('changing the type', () => {
  it('counts only the values that cannot be converted', async () => {
    await updateField(list.services, tier, createDraft({ A: '12', B: 'B' }));
    const [field] = (await list.getSchema()).customFields;
    const loss = await getUpdateLoss(list.services, field, {
      name: 'Tier',
      type: 'number',
      choices: [],
    });
    expect(loss.contactCount).toBe(1);
  });

  it('converts what it can and clears the rest', async () => {
    await updateField(list.services, tier, createDraft({ A: '12', B: 'B' }));
    await updateField(list.services, tier, {
      name: 'Tier',
      type: 'number',
      choices: [],
    });
    expect(await getTiers()).toEqual([12, 12, undefined, undefined]);
  });

  it('suggests the distinct values as choices', async () => {
    expect(
      await suggestChoices(
        list.services.database,
        tier,
        list.services.adapters.locale,
      ),
    ).toEqual(['A', 'B']);
  });
});

describe('deleting a field', () => {
  it('counts only values that the user can see', async () => {
    await list.addContact({ givenName: 'Raj', custom: { [tier.id]: 7 } });
    expect(
      (await getDeletionLoss(list.services.database, tier)).contactCount,
    ).toBe(3);
  });

  it('removes its values', async () => {
    await deleteField(list.services, tier);
    expect(await getTiers()).toEqual([
      undefined,
      undefined,
      undefined,
      undefined,
    ]);
  });

  it('can be undone', async () => {
    await list.services.records.undo(await deleteField(list.services, tier));
    const advancedSearch = {
      match: 'all' as const,
      conditions: [{ fieldKey: tier.id, op: 'equals' as const, value: 'B' }],
    };
    expect(await list.getViewIds({ advancedSearch })).toEqual([contactIds[2]]);
  });
});

describe('setFieldValue', () => {
  it('sets the value of the given contacts only', async () => {
    await setFieldValue(list.services, contactIds.slice(1), tier.id, 'B');
    expect(await getTiers()).toEqual(['A', 'B', 'B', 'B']);
  });

  it('refuses a value that is no choice', async () => {
    await expect(
      setFieldValue(list.services, contactIds, tier.id, 'C'),
    ).rejects.toThrow('Choose the value again');
  });

  it('can be undone', async () => {
    await list.services.records.undo(
      await setFieldValue(list.services, contactIds, tier.id, null),
    );
    expect(await getTiers()).toEqual(['A', 'A', 'B', undefined]);
  });

  it('changes nothing when it is cancelled', async () => {
    const controller = new AbortController();
    controller.abort();
    await expect(
      setFieldValue(list.services, contactIds, tier.id, 'B', {
        signal: controller.signal,
      }),
    ).rejects.toThrow(CancelledError);
    expect(await getTiers()).toEqual(['A', 'A', 'B', undefined]);
  });
});
