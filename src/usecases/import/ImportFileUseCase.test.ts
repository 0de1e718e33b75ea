import { describeImport } from '../../../dev/testing/describeImport';
import { createPickedFile } from '../../../dev/testing/importFile';
import { createTestList, TestList } from '../../../dev/testing/TestList';
import type { FieldType } from '../../domain/customField';
import { LIMITS } from '../../domain/limits';
import { CancelledError, TaskControl } from '../../domain/progress';
import type { ColumnMapping } from '../../formats/csv/ColumnMapping';
import { suggestMappings } from '../../formats/csv/suggestMappings';
import { getColumnSettings } from '../../repositories/LayoutRepository';
import { getListSummaries } from '../../repositories/ListRepository';
import { deleteContacts } from '../contacts/DeleteContactsUseCase';
import { importCsv } from './ImportFileUseCase';
import { CsvPreview, previewFile } from './PreviewFileUseCase';
import type { ImportOptions } from './runImport';

let list: TestList;

beforeEach(async () => {
  list = await createTestList();
});

afterEach(() => {
  jest.restoreAllMocks();
});

interface Overrides extends ImportOptions {
  /** The mapping of the second column. */
  mapping?: ColumnMapping;
  control?: TaskControl;
}

async function importText(
  text: string,
  { mapping, control, ...options }: Overrides = {},
) {
  const { services, listId } = list;
  const file = createPickedFile(services, 'Choir.csv', text);
  const preview = (await previewFile(
    services.adapters.files,
    file,
  )) as CsvPreview;
  const mappings = suggestMappings(
    preview.columns,
    (await list.getSchema()).customFields,
  );
  mappings[1] = mapping ?? mappings[1];
  return importCsv(
    services,
    preview,
    mappings,
    { listId, ...options },
    control,
  );
}

async function importAndDescribe(text: string, overrides?: Overrides) {
  return describeImport(list.services, await importText(text, overrides));
}

function createFieldMapping(type: FieldType): ColumnMapping {
  return {
    target: 'field',
    field: { name: 'Value', type, choices: [] },
    isCanonical: false,
  };
}

function createRows(rowCount: number): string {
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `Ada No${index},555 ${index}`,
  );
  return ['Name,Phone', ...rows].join('\n');
}

describe('lists', () => {
  test('without listId, a list is named after the file and numbered when the name is taken', async () => {
    await importText(createRows(1), { listId: undefined });
    await importText(createRows(2), { listId: undefined });
    expect(await getListSummaries(list.services.database)).toMatchObject([
      { name: 'Work', contactCount: 0 },
      { name: 'Choir', contactCount: 1 },
      { name: 'Choir 2', contactCount: 2 },
    ]);
  });

  test('a new list without companies shows a typed field beside the name', async () => {
    const { database } = list.services;
    const { listId, receipt } = await importText('Name,Paid\nAda Reed,x', {
      listId: undefined,
      mapping: createFieldMapping('bool'),
    });
    const settings = await getColumnSettings(database, listId ?? '', 'phone');
    expect(
      settings.filter(setting => setting.visible).slice(0, 2),
    ).toMatchObject([{ fieldKey: 'name' }, { fieldKey: receipt.fieldIds[0] }]);
  });

  test('no list is created when nothing is added', async () => {
    const summary = await importText('Name,Phone\n,555', { listId: undefined });
    expect(summary.listId).toBeNull();
    expect(await getListSummaries(list.services.database)).toHaveLength(1);
  });

  test('imported contacts can be searched at once', async () => {
    await importText(createRows(3));
    expect(await list.getViewContacts({ quickText: 'no2' })).toMatchObject([
      { familyName: 'No2' },
    ]);
  });
});

describe('fields and groups', () => {
  test('a value that does not convert is kept in the notes and listed', async () => {
    const { contacts, warnings } = await importAndDescribe(
      'Name,Value\nAda,$5\nBo,soon',
      { mapping: createFieldMapping('number') },
    );
    expect(contacts).toMatchObject([
      { custom: { Value: 5 } },
      { notes: 'Value: soon' },
    ]);
    expect(warnings).toEqual([expect.stringContaining('Bo, Value')]);
  });

  test('a new choice field takes its choices from the cells', async () => {
    const { fields } = await importAndDescribe(
      'Name,Value\nAda,A; B\nBo,b; C',
      { mapping: createFieldMapping('multi') },
    );
    expect(fields).toEqual([
      { name: 'Value', type: 'multi', choices: ['A', 'B', 'C'] },
    ]);
  });

  test('an existing choice field gains no choice', async () => {
    await list.addField('Tier', 'single', ['Gold']);
    const { contacts, fields } = await importAndDescribe(
      'Name,Tier\nAda,gold\nBo,Tin',
    );
    expect(contacts).toMatchObject([
      { custom: { Tier: 'Gold' } },
      { notes: 'Tier: Tin' },
    ]);
    expect(fields[0].choices).toEqual(['Gold']);
  });

  test('the date order can differ from the locale’s', async () => {
    const { contacts } = await importAndDescribe(
      'Name,Birthday\nAda,3/4/1984',
      { dateOrder: 'dmy' },
    );
    expect(contacts[0].custom).toEqual({ Birthday: '1984-04-03' });
  });

  test('a two-digit birth year is never in the future', async () => {
    const year = String(new Date().getFullYear() + 2).slice(2);
    const { contacts } = await importAndDescribe(
      `Name,Birthday\nAda,3/4/${year}`,
    );
    expect(contacts[0].custom).toEqual({ Birthday: `19${year}-03-04` });
  });

  test('no birthday field is created without a readable date', async () => {
    expect(
      (await importAndDescribe('Name,Birthday\nAda,spring')).fields,
    ).toEqual([]);
  });

  test('birthdays get one field beside a text field of the same name', async () => {
    await list.addField('Birthday', 'text');
    await importText('Name,Birthday\nAda,1984-03-04');
    const { fields } = await importAndDescribe('Name,Birthday\nBo,1985-03-04');
    expect(fields).toMatchObject([
      { name: 'Birthday' },
      { name: 'Birthday 2', type: 'date' },
    ]);
  });

  test('an existing group is matched without letter case', async () => {
    await list.addGroup('Clients');
    const { contacts } = await importAndDescribe(
      'Name,Groups\nAda,clients; Choir; choir',
    );
    expect(contacts[0].groups).toEqual(['Choir', 'Clients']);
  });
});

describe('formatted notes', () => {
  test.each([
    ['Call soon', '**Call** soon'],
    ['Edited', 'Edited'],
  ])('beside the plain notes "%s" give "%s"', async (plainNotes, notesRich) => {
    await importText(
      `Name,Notes,Notes (formatted)\nAda,${plainNotes},**Call** soon`,
    );
    expect(await list.getViewContacts()).toMatchObject([{ notesRich }]);
  });
});

describe('identical contacts', () => {
  const HEADER = 'Name,Phone,Size,Groups,Notes\n';
  const ROW = 'Ada,555,M,Choir,Hello';

  test('are skipped on request', async () => {
    await importText(HEADER + ROW);
    const summary = await importText(HEADER + ROW, {
      shouldSkipIdentical: true,
    });
    expect(summary).toMatchObject({
      addedCount: 0,
      skippedRecords: [{ reason: 'identical', location: 'Row 2' }],
    });
  });

  test('are added otherwise', async () => {
    await importText(HEADER + ROW);
    expect((await importText(HEADER + ROW)).addedCount).toBe(1);
  });

  test.each(['555', 'M', 'Choir', 'Hello'])(
    'exclude one that differs in %s',
    async cell => {
      await importText(HEADER + ROW);
      const summary = await importText(HEADER + ROW.replace(cell, '9'), {
        shouldSkipIdentical: true,
      });
      expect(summary.addedCount).toBe(1);
    },
  );

  test('exclude deleted contacts', async () => {
    const { receipt } = await importText(HEADER + ROW);
    await deleteContacts(list.services, receipt.contactIds);
    expect(
      (await importText(HEADER + ROW, { shouldSkipIdentical: true }))
        .addedCount,
    ).toBe(1);
  });
});

describe('limits', () => {
  test('a file with too many contacts is refused before any write', async () => {
    jest.replaceProperty(
      LIMITS as { contactsPerList: number },
      'contactsPerList',
      2,
    );
    await expect(importText(createRows(3))).rejects.toThrow(
      'A list holds up to 2 contacts',
    );
    expect(await list.getViewIds()).toEqual([]);
  });

  test('a full list accepts a file whose contacts it skips', async () => {
    jest.replaceProperty(
      LIMITS as { contactsPerList: number },
      'contactsPerList',
      3,
    );
    await importText(createRows(2));
    expect(
      (await importText(createRows(3), { shouldSkipIdentical: true }))
        .addedCount,
    ).toBe(1);
  });

  test('a file with too many fields is refused before any write', async () => {
    const headers = Array.from(
      { length: LIMITS.fieldsPerList },
      (_, index) => `Answer ${index}`,
    ).join();
    await expect(
      importText(`Name,Birthday,${headers}\nAda,1984-03-04,${headers}`),
    ).rejects.toThrow('up to 200 custom fields');
    expect((await list.getSchema()).customFields).toEqual([]);
  });

  test.each([
    ['Notes', LIMITS.notesLength + 1, 'notesTooLong'],
    ['Story', LIMITS.recordBytes, 'tooLarge'],
  ])(
    'a record with an oversized %s is skipped',
    async (header, length, reason) => {
      const summary = await importText(
        `Name,${header}\nAda,${'x'.repeat(length)}\nBo,short`,
      );
      expect(summary).toMatchObject({
        addedCount: 1,
        skippedRecords: [{ name: 'Ada', reason }],
      });
    },
  );
});

test('an import with several inserts per transaction adds every contact', async () => {
  const { receipt } = await importText(createRows(4100));
  expect(new Set(receipt.contactIds).size).toBe(4100);
  expect(await list.getViewContacts()).toHaveLength(4100);
});

describe('stopping early', () => {
  const ROW_COUNT = 1000;

  async function expectWholeContacts(addedCount: number): Promise<void> {
    const contacts = await list.getViewContacts();
    expect(addedCount).toBeGreaterThan(0);
    expect(addedCount).toBeLessThan(ROW_COUNT);
    expect(contacts.map(contact => contact.methods.length)).toEqual(
      Array(addedCount).fill(1),
    );
  }

  test('a cancelled import keeps whole contacts and counts the rest', async () => {
    const controller = new AbortController();
    const control = {
      signal: controller.signal,
      onProgress: (fraction: number) => fraction > 0 && controller.abort(),
    };
    const { stopError, addedCount, unreadCount } = await importText(
      createRows(ROW_COUNT),
      { control },
    );
    expect(stopError).toBeInstanceOf(CancelledError);
    expect(addedCount + unreadCount).toBe(ROW_COUNT);
    await expectWholeContacts(addedCount);
  });

  test('a full disk keeps whole contacts and reports the failure', async () => {
    await list.services.database.query(
      `CREATE TRIGGER fill_disk BEFORE INSERT ON records WHEN new.payload LIKE '%555 900%'
       BEGIN SELECT raise(ABORT, 'database or disk is full'); END`,
    );
    const { stopError, addedCount } = await importText(createRows(ROW_COUNT));
    expect(stopError?.message).toContain('disk is full');
    await expectWholeContacts(addedCount);
  });
});
