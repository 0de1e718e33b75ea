import {
  AUSTIN_ADDRESS,
  createLabelContact,
  createNumberedContacts,
  VARIED_CONTACTS,
} from '../../../dev/testing/labels/labelContacts';
import {
  createLabelList,
  planListLabels,
} from '../../../dev/testing/labels/renderLabelPdf';
import type { ContactContent } from '../../domain/contact';
import { createLocale } from '../../domain/locale';
import { createMethodContent } from '../../domain/method';
import { CancelledError } from '../../domain/progress';
import {
  LabelFormat,
  parseLabelSettings,
} from '../../formats/labels/labelSettings';
import { loadPrintFont, planLabels } from './PlanLabelsUseCase';

async function planContacts(
  contacts: Partial<ContactContent>[],
  format: Partial<LabelFormat> = {},
) {
  const { labels, problems } = await planListLabels(
    await createLabelList(contacts),
    format,
  );
  return { lines: labels.map(label => label.lines), ...problems };
}

test('a label has the preferred address', async () => {
  const methods = [
    createMethodContent('address', { street: '1 Old Road' }),
    createMethodContent('address', { street: '2 New Road', preferred: true }),
  ];
  const { lines } = await planContacts([
    createLabelContact('Priya Anand', null, { methods }),
  ]);
  expect(lines).toEqual([['Priya Anand', '2 New Road']]);
});

test('a contact without an address is skipped and named', async () => {
  const plan = await planContacts([createLabelContact('Mei Chen', null)]);
  expect(plan).toMatchObject({ lines: [], skipped: [{ name: 'Mei Chen' }] });
});

test('labels keep the order of the view across pages and batches', async () => {
  const contacts = createNumberedContacts(620);
  const { lines } = await planContacts([...contacts].reverse());
  expect(lines.map(([name]) => name)).toEqual(
    contacts.map(contact => `Member ${contact.familyName}`),
  );
});

test('only contacts with characters that the font lacks are listed as unprintable', async () => {
  const { unprintable } = await planContacts(VARIED_CONTACTS);
  expect(unprintable).toMatchObject([
    { name: 'Sora Kakuu', detail: expect.stringContaining('桜 町') },
  ]);
});

test('an accent without a composed form is listed as unprintable', async () => {
  const { unprintable } = await planContacts([
    createLabelContact('Ade\u0323\u0301 Oke'),
  ]);
  expect(unprintable).toHaveLength(1);
});

test('a truncated contact is listed with the line as it prints', async () => {
  const { truncated } = await planContacts(VARIED_CONTACTS);
  expect(truncated).toContainEqual(
    expect.objectContaining({
      name: 'Owen Davies',
      detail: expect.stringMatching(/… WI 53703-1234$/),
    }),
  );
});

test('truncation keeps a postcode that is in the street field', async () => {
  const street = `40 Quarry Road ${'Upper '.repeat(20)}Barre VT 05641`;
  const { lines } = await planContacts([
    createLabelContact('Barnaby Ives', { street }),
  ]);
  expect(lines[0][1]).toMatch(/^40 Quarry Road.*… 05641$/);
});

test('capitals apply to every line', async () => {
  const { lines } = await planContacts([createLabelContact('Priya Anand')], {
    usesCapitals: true,
  });
  expect(lines).toEqual([
    ['PRIYA ANAND', '47 ALDER STREET', 'AUSTIN, TX 78701'],
  ]);
});

test('abroad is relative to the region of the device', async () => {
  const contact = createLabelContact('Priya Anand', {
    ...AUSTIN_ADDRESS,
    country: 'USA',
  });
  const list = await createLabelList([contact], {
    locale: createLocale('en-GB'),
  });
  expect((await planListLabels(list)).labels[0].lines).toContain('USA');
});

test('a custom field replaces the name where it has a value', async () => {
  const list = await createLabelList([createLabelContact('Mei Chen')]);
  const nameFieldId = await list.addField('Envelope', 'text');
  await list.addContact(
    createLabelContact('Priya Anand', AUSTIN_ADDRESS, {
      custom: { [nameFieldId]: 'Dr P. Anand' },
    }),
  );
  const { labels } = await planListLabels(list, { nameFieldId });
  expect(labels.map(label => label.lines[0])).toEqual([
    'Dr P. Anand',
    'Mei Chen',
  ]);
});

describe('one label per household', () => {
  async function planNames(contacts: Partial<ContactContent>[]) {
    const { lines } = await planContacts(contacts, { mergesHouseholds: true });
    return lines.map(([name]) => name);
  }

  test('merges addresses that differ only in spelling', async () => {
    const respelled = {
      street: '47 alder street.',
      city: 'AUSTIN',
      region: 'Texas',
      postcode: '78701',
      country: 'USA',
    };
    expect(
      await planNames([
        createLabelContact('Priya Anand'),
        createLabelContact('Raj Anand', respelled),
      ]),
    ).toEqual(['Priya and Raj Anand']);
  });

  test.each([{ street: '47 Alder St.' }, { postcode: '78701-1234' }])(
    'merges an address with %j',
    async variation => {
      expect(
        await planNames([
          createLabelContact('Priya Anand'),
          createLabelContact('Raj Anand', { ...AUSTIN_ADDRESS, ...variation }),
        ]),
      ).toEqual(['Priya and Raj Anand']);
    },
  );

  test('keeps two apartments apart', async () => {
    const contacts = ['Priya', 'Raj'].map((name, index) =>
      createLabelContact(`${name} Anand`, {
        ...AUSTIN_ADDRESS,
        street: `47 Alder Street\nApt ${index + 1}`,
      }),
    );
    expect(await planNames(contacts)).toEqual(['Priya Anand', 'Raj Anand']);
  });

  test('does not merge addresses without a street', async () => {
    const contacts = ['Priya Anand', 'Mei Chen'].map(name =>
      createLabelContact(name, { city: 'Austin' }),
    );
    expect(await planNames(contacts)).toEqual(['Priya Anand', 'Mei Chen']);
  });
});

test('planning can be cancelled', async () => {
  const list = await createLabelList(createNumberedContacts(3));
  const controller = new AbortController();
  controller.abort();
  const result = planLabels(
    list.services,
    await loadPrintFont(list.services),
    { schema: await list.getSchema(), contactIds: await list.getViewIds() },
    parseLabelSettings(null).format,
    { signal: controller.signal },
  );
  await expect(result).rejects.toThrow(CancelledError);
});
