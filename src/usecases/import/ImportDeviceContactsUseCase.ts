import chunk from 'lodash/chunk';
import upperFirst from 'lodash/upperFirst';
import { createMethodContent } from '../../domain/method';
import type { TaskControl } from '../../domain/progress';
import {
  addBirthdayParts,
  addDetail,
  addMethod,
} from '../../formats/records/addValues';
import {
  createImportedContact,
  ImportedContact,
} from '../../formats/records/ImportRecord';
import { normalizeLineEndings } from '../../formats/text/LineBuffer';
import { unwrapAppleLabel } from '../../formats/vcard/methodLabels';
import type { DeviceContact } from '../../platform/DeviceContacts';
import type { Services } from '../../services/Services';
import type { ImportSummary } from './ImportSummary';
import { PARTIAL_SUFFIX } from './partialContacts';
import { ImportSource, runImport } from './runImport';

const BATCH_SIZE = 200;

export interface DeviceImportOptions {
  /** Without it, the import creates a list. */
  listId?: string;
  /** True for the contacts of the restricted picker. */
  isPartial?: boolean;
}

function readDeviceContact(
  source: DeviceContact,
  systemContactId: string,
): ImportedContact {
  const contact = createImportedContact();
  contact.givenName = source.givenName.trim();
  contact.middleName = source.middleName.trim();
  contact.familyName = source.familyName.trim();
  contact.company = source.company.trim();
  contact.title = source.title.trim();
  contact.notes.push(normalizeLineEndings(source.note).trim());
  contact.photo = source.photoSource ? { source: source.photoSource } : null;
  contact.systemContactId = systemContactId;
  addDetail(contact, 'Name prefix', source.namePrefix);
  addDetail(contact, 'Name suffix', source.nameSuffix);
  addDetail(contact, 'Department', source.department);
  for (const method of source.methods) {
    addMethod(
      contact,
      createMethodContent(method.kind, {
        ...method,
        label: upperFirst(unwrapAppleLabel(method.label)),
        value: method.value.trim(),
      }),
    );
  }
  if (source.birthday) {
    const { year, month, day } = source.birthday;
    addBirthdayParts(contact, String(year ?? ''), String(month), String(day));
  }
  return contact;
}

/** Imports `contacts`, except those that the list already has from this device. */
export function importDeviceContacts(
  services: Services,
  contacts: DeviceContact[],
  { listId, isPartial }: DeviceImportOptions,
  control: TaskControl = {},
): Promise<ImportSummary> {
  const idSuffix = isPartial ? PARTIAL_SUFFIX : '';
  const source: ImportSource = {
    name: 'My contacts',
    recordCount: contacts.length,
    fields: [],
    hasBirthdays: contacts.some(contact => contact.birthday?.year),
    hasUndecodableText: false,
    async readRecords(onRecords) {
      for (const batch of chunk(contacts, BATCH_SIZE)) {
        await onRecords(
          batch.map(contact => ({
            record: readDeviceContact(
              contact,
              `${services.deviceId}:${contact.id}${idSuffix}`,
            ),
            location: '',
          })),
        );
      }
    },
  };
  return runImport(services, source, { listId }, control);
}
