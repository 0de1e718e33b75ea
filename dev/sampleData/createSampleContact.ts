import { ContactContent, createContactContent } from '../../src/domain/contact';
import type { CustomValues } from '../../src/domain/customField';
import { DAY_MS } from '../../src/domain/limits';
import { createMethodContent, MethodContent } from '../../src/domain/method';
import { foldText } from '../../src/domain/text';
import * as words from './sampleWords';
import type { SeededRandom } from './SeededRandom';

export const TIER_CHOICES = ['Gold', 'Silver', 'Trial'];
export const INTEREST_CHOICES = [
  'Events',
  'Newsletter',
  'Training',
  'Wholesale',
];

export interface SampleIds {
  fields: Record<
    'tier' | 'balance' | 'renewal' | 'paid' | 'interests' | 'account',
    string
  >;
  groups: Record<'clients' | 'suppliers' | 'holidayCards', string>;
}

const AVERAGE_NOTES_LENGTH = 600;
const FIRST_RENEWAL_TIME = Date.UTC(2027, 0, 1);

function createDate(random: SeededRandom, firstTime: number): string {
  return new Date(firstTime + random.getInteger(0, 364) * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

function createNotes(random: SeededRandom): string {
  const length = random.getInteger(-100, AVERAGE_NOTES_LENGTH * 2);
  let notes = '';
  while (notes.length < length) {
    const date = createDate(random, FIRST_RENEWAL_TIME - 365 * DAY_MS);
    const sentences = [
      random.getElement(words.NOTE_SENTENCES),
      random.getElement(words.NOTE_SENTENCES),
    ];
    notes += `**${date} ${random.getInteger(10, 17)}:30** ${sentences.join(
      ' ',
    )}\n\n`;
  }
  return notes.trimEnd();
}

function createMethods(
  random: SeededRandom,
  fullName: string,
  company: string,
): MethodContent[] {
  const createPhone = (label: string) =>
    createMethodContent('phone', {
      label,
      value: `(${random.getInteger(201, 989)}) 555-${String(
        random.getInteger(0, 9999),
      ).padStart(4, '0')}`,
    });
  const mailbox = foldText(fullName).replace(/ /g, '.').replace(/'/g, '');
  const domain = `${foldText(company).replace(/ /g, '') || 'mail'}.example`;
  const [city, region, postcodePrefix] = random.getElement(words.CITIES);
  const methods = [createPhone('Mobile')];
  if (random.getBoolean(0.7)) {
    methods.push(createPhone('Work'));
  }
  if (random.getBoolean(0.9)) {
    methods.push(
      createMethodContent('email', {
        label: 'Work',
        value: `${mailbox}@${domain}`,
      }),
    );
  }
  if (random.getBoolean(0.45)) {
    methods.push(
      createMethodContent('url', {
        label: 'Work',
        value: `https://${domain}/${mailbox}`,
      }),
    );
  }
  if (random.getBoolean(0.95)) {
    methods.push(
      createMethodContent('address', {
        label: 'Office',
        street: `${random.getInteger(1, 4999)} ${random.getElement(
          words.STREET_NAMES,
        )} Street`,
        city,
        region,
        postcode: `${postcodePrefix}${random.getInteger(10, 99)}`,
        country: 'United States',
      }),
    );
  }
  return methods;
}

function createCustomValues(
  random: SeededRandom,
  fields: SampleIds['fields'],
): CustomValues {
  const values = {
    [fields.tier]: random.getElement(TIER_CHOICES),
    [fields.balance]: random.getInteger(20, 12_000) / 2,
    [fields.renewal]: createDate(random, FIRST_RENEWAL_TIME),
    [fields.paid]: random.getBoolean(0.7),
    [fields.interests]: INTEREST_CHOICES.slice(
      random.getInteger(0, 1),
      random.getInteger(2, 4),
    ),
    [fields.account]: `AC-${random.getInteger(10_000, 99_999)}`,
  };
  return Object.fromEntries(
    Object.entries(values).filter(() => random.getBoolean(0.85)),
  );
}

/** Returns an invented contact with about four methods and notes that average 600 characters. */
export function createSampleContact(
  random: SeededRandom,
  ids: SampleIds,
): ContactContent {
  const givenName = random.getElement(words.GIVEN_NAMES);
  const familyName = random.getBoolean(0.4)
    ? random.getElement(words.FAMILY_NAMES)
    : random.getElement(words.FAMILY_NAME_STARTS) +
      random.getElement(words.FAMILY_NAME_ENDS);
  const company = random.getBoolean(0.9)
    ? `${random.getElement(words.COMPANY_NAMES)} ${random.getElement(
        words.COMPANY_TRADES,
      )}`
    : '';
  const { clients, suppliers, holidayCards } = ids.groups;
  return createContactContent({
    givenName,
    familyName,
    company,
    title: company && random.getElement(words.TITLES),
    notesRich: createNotes(random),
    custom: createCustomValues(random, ids.fields),
    methods: createMethods(random, `${givenName} ${familyName}`, company),
    groupIds: [
      ...(random.getBoolean(0.3) ? [clients] : []),
      ...(random.getBoolean(0.1) ? [suppliers] : []),
      ...(random.getBoolean(0.25) ? [holidayCards] : []),
    ],
  });
}
