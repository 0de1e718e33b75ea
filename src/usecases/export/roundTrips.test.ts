import fc from 'fast-check';
import { ManualClock } from '../../../dev/testing/createTestAdapters';
import { createTestServices } from '../../../dev/testing/createTestServices';
import {
  describeContent,
  describeList,
} from '../../../dev/testing/describeList';
import {
  getExportSource,
  readExportedFile,
} from '../../../dev/testing/exportSupport';
import {
  createPickedFile,
  importPickedFile,
} from '../../../dev/testing/importFile';
import {
  createGeneratedList,
  listArbitrary,
} from '../../../dev/testing/listArbitrary';
import { TestList } from '../../../dev/testing/TestList';
import { parseWithIcal } from '../../../dev/testing/parseWithIcal';
import { formatDisplayName } from '../../domain/contact';
import { extractPlainText } from '../../formats/notes/plainText';
import { getContacts } from '../../repositories/ContactRepository';
import { exportArchive } from '../archive/ExportArchiveUseCase';
import { importArchive } from '../archive/ImportArchiveUseCase';
import { exportCsv } from './ExportCsvUseCase';
import type { ExportResult } from './exportFiles';
import { exportVcard } from './ExportVcardUseCase';

const PARAMETERS = { seed: 20270111, numRuns: 50 };

function assertForEveryList(check: (list: TestList) => Promise<void>) {
  return fc.assert(
    fc.asyncProperty(listArbitrary, async description =>
      check(await createGeneratedList(description)),
    ),
    PARAMETERS,
  );
}

/** Copies the exported file to a new device, as its document picker does. */
async function copyToNewDevice(list: TestList, result: ExportResult) {
  const services = await createTestServices({ clock: new ManualClock() });
  const content = readExportedFile(list, result);
  return {
    services,
    file: createPickedFile(services, result.file.name, content),
  };
}

async function describeView(list: TestList, contactIds: string[]) {
  const schema = await list.getSchema();
  const contacts = await getContacts(list.services.database, contactIds);
  return {
    fields: schema.customFields.map(({ name, type, choices }) => ({
      name,
      type,
      choices,
    })),
    contacts: contacts.map(contact => ({
      ...describeContent(contact, schema),
      photoRef: contact.photoRef,
    })),
  };
}

async function importCopy(list: TestList, result: ExportResult) {
  const { services, file } = await copyToNewDevice(list, result);
  const { listId, receipt } = await importPickedFile(services, file);
  return describeView(new TestList(services, listId ?? ''), receipt.contactIds);
}

test('a vCard export imports without loss', () =>
  assertForEveryList(async list => {
    const source = await getExportSource(list);
    const result = await exportVcard(list.services, source);
    expect(await importCopy(list, result)).toEqual(
      await describeView(list, source.contactIds),
    );
  }));

test('a CSV export imports with the loss of only the photos', () =>
  assertForEveryList(async list => {
    const source = await getExportSource(list);
    const result = await exportCsv(list.services, source, null);
    const { fields, contacts } = await describeView(list, source.contactIds);
    expect(await importCopy(list, result)).toEqual({
      fields,
      contacts: contacts.map(contact => ({
        ...contact,
        hasPhoto: false,
        photoRef: null,
      })),
    });
  }));

test('an archive imports without loss', () =>
  assertForEveryList(async list => {
    const result = await exportArchive(list.services, list.listId);
    const { services, file } = await copyToNewDevice(list, result);
    const { listId } = await importArchive(services, file.path);
    expect(await describeList(new TestList(services, listId))).toEqual(
      await describeList(list),
    );
  }));

test('ical.js reads the name, title and notes of every exported card', () =>
  assertForEveryList(async list => {
    const source = await getExportSource(list);
    const result = await exportVcard(list.services, source);
    const cards = parseWithIcal(readExportedFile(list, result).toString());
    expect(
      cards.map(card =>
        ['fn', 'title', 'note'].map(
          name => card.getFirstPropertyValue(name) ?? '',
        ),
      ),
    ).toEqual(
      (await list.getViewContacts()).map(contact => [
        formatDisplayName(contact),
        contact.title,
        extractPlainText(contact.notesRich),
      ]),
    );
  }));

test('no vCard line is longer than 75 bytes', () =>
  assertForEveryList(async list => {
    const result = await exportVcard(
      list.services,
      await getExportSource(list),
    );
    const lines = readExportedFile(list, result)
      .toString('latin1')
      .split('\r\n');
    expect(lines.filter(line => line.length > 75)).toEqual([]);
  }));
