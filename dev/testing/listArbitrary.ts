// Generates lists whose text is made of what vCard, CSV, JSON and Markdown treat specially.
import fc from 'fast-check';
import { hasRequiredName } from '../../src/domain/contact';
import { FIELD_TYPES, FieldType } from '../../src/domain/customField';
import { createMethodContent } from '../../src/domain/method';
import { foldText } from '../../src/domain/text';
import { escapePlainText } from '../../src/formats/notes/plainText';
import { deleteContacts } from '../../src/usecases/contacts/DeleteContactsUseCase';
import { setContactsMarked } from '../../src/usecases/contacts/MarkContactsUseCase';
import { ManualClock } from './createTestAdapters';
import { addTestPhoto } from './exportSupport';
import { createTestList, TestList } from './TestList';

const FRAGMENTS = [
  ...'aZ7 ,;:"\'\\=+-@*_[]|\téß李😀',
  '\\n',
  ':::',
  '=SUM(A1)',
  'END:VCARD',
  'Notes',
  'Phone 1',
  'twenty-six characters here',
];

/** Trimmed and not empty, as the editors save text. */
function createTextArbitrary(fragments: string[], maxLength: number) {
  return fc
    .array(fc.constantFrom(...fragments), { maxLength, size: 'max' })
    .map(parts => parts.join('').trim())
    .filter(text => text !== '');
}

const lineArbitrary = createTextArbitrary(FRAGMENTS, 12);
const multilineArbitrary = createTextArbitrary([...FRAGMENTS, '\n', '\n'], 60);
const optionalLineArbitrary = fc.oneof(fc.constant(''), lineArbitrary);
const nameArbitrary = fc.oneof(
  createTextArbitrary(FRAGMENTS, 4).filter(
    name => name.length <= 50 && !name.includes('\t'),
  ),
  fc.constantFrom('Birthday', 'City', 'Name', 'Tier', 'Gender'),
);
const dateArbitrary = fc.date({
  min: new Date('1600-01-01'),
  max: new Date('2200-01-01'),
  noInvalidDate: true,
});

const methodArbitrary = fc
  .tuple(
    fc.oneof(
      fc.record({
        kind: fc.constantFrom('phone', 'url'),
        value: lineArbitrary,
      }),
      fc.record({ kind: fc.constant('email'), value: fc.emailAddress() }),
      fc.record({
        kind: fc.constant('address'),
        street: multilineArbitrary,
        city: optionalLineArbitrary,
        region: optionalLineArbitrary,
        postcode: optionalLineArbitrary,
        country: optionalLineArbitrary,
      }),
    ),
    fc.oneof(fc.constantFrom('Mobile', 'Work fax'), optionalLineArbitrary),
    fc.boolean(),
  )
  .map(([values, label, preferred]) =>
    createMethodContent(values.kind, { ...values, label, preferred }),
  );

const notesArbitrary = fc.oneof(
  fc.constant(''),
  multilineArbitrary.map(escapePlainText),
  multilineArbitrary.map(text => `**Bold**\n- ${escapePlainText(text)}`),
);

interface FieldDescription {
  name: string;
  type: FieldType;
  choices: string[];
}

const fieldArbitrary: fc.Arbitrary<FieldDescription> = fc
  .record({
    name: nameArbitrary,
    type: fc.constantFrom(...FIELD_TYPES),
    choices: fc.uniqueArray(nameArbitrary, {
      minLength: 1,
      maxLength: 3,
      selector: foldText,
    }),
  })
  .map(field =>
    ['single', 'multi'].includes(field.type)
      ? field
      : { ...field, choices: [] },
  );

function createValueArbitrary({
  type,
  choices,
}: FieldDescription): fc.Arbitrary<unknown> {
  switch (type) {
    case 'text':
      return lineArbitrary;
    case 'multiline':
      return multilineArbitrary;
    case 'number':
      return fc.double({ noNaN: true, noDefaultInfinity: true });
    case 'date':
      return dateArbitrary.map(date => date.toISOString().slice(0, 10));
    case 'datetime':
      return dateArbitrary.map(date => date.toISOString());
    case 'bool':
      return fc.boolean();
    case 'single':
      return fc.constantFrom(...choices);
    case 'multi':
      return fc.subarray(choices);
  }
}

function createContactArbitrary(fields: FieldDescription[], groups: string[]) {
  return fc.record({
    content: fc
      .record({
        givenName: optionalLineArbitrary,
        middleName: optionalLineArbitrary,
        familyName: optionalLineArbitrary,
        company: optionalLineArbitrary,
        title: optionalLineArbitrary,
        notesRich: notesArbitrary,
        methods: fc.array(methodArbitrary, { maxLength: 6 }),
      })
      .filter(hasRequiredName),
    values: fc.tuple(
      ...fields.map(field => fc.option(createValueArbitrary(field))),
    ),
    groupNames: fc.subarray(groups),
    photo: fc.option(fc.uint8Array({ maxLength: 300, size: 'max' })),
    isMarked: fc.boolean(),
  });
}

export const listArbitrary = fc
  .record({
    fields: fc.uniqueArray(fieldArbitrary, {
      maxLength: 6,
      selector: field => foldText(field.name),
    }),
    groups: fc.uniqueArray(nameArbitrary, { maxLength: 3, selector: foldText }),
  })
  .chain(({ fields, groups }) => {
    const contactArbitrary = createContactArbitrary(fields, groups);
    return fc.record({
      fields: fc.constant(fields),
      groups: fc.constant(groups),
      contacts: fc.array(contactArbitrary, { minLength: 1, maxLength: 4 }),
      deletedContacts: fc.array(contactArbitrary, { maxLength: 1 }),
    });
  });

type ListDescription = typeof listArbitrary extends fc.Arbitrary<infer Value>
  ? Value
  : never;

/** Opens a fresh device with the list that `listArbitrary` generated. */
export async function createGeneratedList({
  fields,
  groups,
  contacts,
  deletedContacts,
}: ListDescription): Promise<TestList> {
  const list = await createTestList({ clock: new ManualClock() });
  const { services, listId } = list;
  const fieldIds: string[] = [];
  for (const { name, type, choices } of fields) {
    fieldIds.push(await list.addField(name, type, choices));
  }
  const groupIds: string[] = [];
  for (const name of groups) {
    groupIds.push(await list.addGroup(name));
  }
  const contactIds: string[] = [];
  for (const contact of [...contacts, ...deletedContacts]) {
    const { content, values, groupNames, photo, isMarked } = contact;
    const contactId = await list.addContact({
      ...content,
      custom: Object.fromEntries(
        fieldIds.map((id, index) => [id, values[index]]),
      ),
      groupIds: groupNames.map(name => groupIds[groups.indexOf(name)]),
      photoRef: photo && (await addTestPhoto(services, photo)),
    });
    await setContactsMarked(services, listId, [contactId], isMarked);
    contactIds.push(contactId);
  }
  await deleteContacts(services, contactIds.slice(contacts.length));
  return list;
}
