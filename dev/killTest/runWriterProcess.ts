// The process that kill.test.ts kills. It logs the id of each acknowledged contact beside the database.
// Arguments: save|import, the database path, and the number of statements from the first id to its own SIGKILL.
import { appendFileSync } from 'node:fs';
import range from 'lodash/range';
import { createContactEdit } from '../../src/domain/contactEdit';
import { createMethodContent } from '../../src/domain/method';
import { saveContact } from '../../src/usecases/contacts/SaveContactUseCase';
import { createList } from '../../src/usecases/lists/CreateListUseCase';
import {
  createTestServices,
  TestServices,
} from '../testing/createTestServices';
import { createPickedFile, importPickedFile } from '../testing/importFile';
import { createDiskSqlDriver } from './createDiskSqlDriver';

const CONTACT_COUNT = 10_000;

const [mode, databasePath, statementLimit] = process.argv.slice(2);
let remainingStatements = Infinity;

function countStatement(): void {
  remainingStatements -= 1;
  if (remainingStatements === 0) {
    process.kill(process.pid, 'SIGKILL');
  }
}

function acknowledgeContact(contactId: string): void {
  appendFileSync(`${databasePath}.acknowledged`, `${contactId}\n`);
  remainingStatements = Math.min(remainingStatements, Number(statementLimit));
}

async function saveContacts(services: TestServices, listId: string) {
  for (const index of range(CONTACT_COUNT)) {
    const methods = [
      createMethodContent('phone', { value: `555 ${index}` }),
      createMethodContent('email', { value: `${index}@example.com` }),
    ].map(method => ({ ...method, id: services.createId() }));
    const draft = { givenName: `Person ${index}`, methods };
    acknowledgeContact(
      await saveContact(services, createContactEdit(listId, null, draft)),
    );
  }
}

async function importContacts(services: TestServices, listId: string) {
  const cards = range(CONTACT_COUNT).map(
    index =>
      `BEGIN:VCARD\nVERSION:3.0\nN:;Person ${index};;;\nTEL:555 ${index}\nEMAIL:${index}@example.com\nEND:VCARD\n`,
  );
  // A commit is what moves the import's progress and fills the table.
  services.records.subscribe(({ changes }) =>
    changes
      .filter(change => change.type === 'contact')
      .forEach(change => acknowledgeContact(change.id)),
  );
  const file = createPickedFile(services, 'people.vcf', cards.join(''));
  await importPickedFile(services, file, { listId });
}

async function runWriter(): Promise<void> {
  const services = await createTestServices({
    sql: createDiskSqlDriver(databasePath, countStatement),
  });
  // A small cache spills uncommitted pages to the file, which recovery must then discard.
  await services.database.query('PRAGMA cache_size = 10');
  const listId = await createList(services, 'Work');
  await (mode === 'save' ? saveContacts : importContacts)(services, listId);
}

runWriter();
