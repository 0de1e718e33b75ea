import Papa from 'papaparse';
import { createFullList } from '../../../dev/testing/createFullList';
import {
  getExportSource,
  readExportedFile,
} from '../../../dev/testing/exportSupport';
import {
  createPickedFile,
  importPickedFile,
} from '../../../dev/testing/importFile';
import { createTestList, TestList } from '../../../dev/testing/TestList';
import { createMethodContent } from '../../domain/method';
import { createMethodWrite } from '../../domain/recordWrites';
import { exportCsv } from './ExportCsvUseCase';

async function exportBytes(list: TestList, visibleLabels?: string[]) {
  const source = await getExportSource(list);
  const fields = visibleLabels?.flatMap(label =>
    source.schema.fields.filter(field => field.label === label),
  );
  const result = await exportCsv(list.services, source, fields ?? null);
  return readExportedFile(list, result);
}

async function exportRows(list: TestList, visibleLabels?: string[]) {
  const text = (await exportBytes(list, visibleLabels)).toString();
  return Papa.parse<Record<string, string>>(text, {
    header: true,
    delimiter: ',',
    skipEmptyLines: true,
  }).data;
}

test('the file starts with the UTF-8 byte order mark', async () => {
  const bytes = await exportBytes(await createFullList());
  expect(bytes.toString('hex', 0, 3)).toBe('efbbbf');
});

test('a row has every method and custom value', async () => {
  const [row] = await exportRows(await createFullList());
  expect(row).toMatchObject({
    'Last name': 'Åberg',
    Company: 'Fjord; Sons, Ltd',
    'Phone 1': '555 0100',
    'Phone 1 Label': 'Boat',
    'Phone 2': "'+1 202 555 0117",
    'Phone 2 Preferred': 'Yes',
    'Address 1 Street': '1 Quay St\nFloor 2',
    'Tier [single choice: Gold; Silver]': 'Gold',
    'Birthday [date]': '1984-03-17',
    Groups: 'Clients',
  });
});

test('a negative number stays a number', async () => {
  const [row] = await exportRows(await createFullList());
  expect(row['Balance [number]']).toBe('-1250.5');
});

test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', '\t=1+1'])(
  'the cell %j is not a formula',
  async company => {
    const list = await createTestList();
    await list.addContact({ company });
    expect((await exportRows(list))[0].Company).toBe(`'${company}`);
  },
);

test('a header is not a formula', async () => {
  const list = await createTestList();
  await list.addField('=1+1', 'text');
  await list.addContact({ company: 'Acme' });
  expect(Object.keys((await exportRows(list))[0])).toContain("'=1+1 [text]");
});

test('a text field without values is created again by import', async () => {
  const list = await createTestList();
  await list.addField('Account', 'text');
  await list.addContact({ company: 'Acme' });
  const { services } = list;
  const file = createPickedFile(services, 'Work.csv', await exportBytes(list));
  const { listId } = await importPickedFile(services, file);
  const schema = await new TestList(services, listId ?? '').getSchema();
  expect(schema.customFields).toMatchObject([
    { name: 'Account', type: 'text' },
  ]);
});

test('visible columns are the only ones, in their order', async () => {
  const list = await createFullList();
  const bytes = await exportBytes(list, ['Tier', 'Name', 'Phone', 'City']);
  expect(bytes.toString().split('\r\n')).toEqual([
    '\ufeffTier,Name,Phone,City',
    "Gold,Zoë Åberg,'+1 202 555 0117,Malmö",
    'Silver,Acme,,',
    '',
  ]);
});

test('a method that arrives after the header fails the export instead of shifting cells', async () => {
  const list = await createTestList();
  const { services } = list;
  const contactId = await list.addContact({ company: 'Acme' });
  const phone = createMethodContent('phone', { value: '555 0100' });
  const onProgress = () =>
    services.records.write([createMethodWrite('new', contactId, phone, 0)]);
  await expect(
    exportCsv(services, await getExportSource(list), null, { onProgress }),
  ).rejects.toThrow('A contact changed');
});
