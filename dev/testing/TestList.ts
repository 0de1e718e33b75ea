import {
  Contact,
  ContactContent,
  createContactContent,
} from '../../src/domain/contact';
import type { FieldType } from '../../src/domain/customField';
import type { ListSchema } from '../../src/domain/list';
import { DEFAULT_VIEW_STATE, ViewState } from '../../src/domain/view';
import {
  getContact,
  getContacts,
} from '../../src/repositories/ContactRepository';
import {
  getCustomFields,
  getListSchema,
} from '../../src/repositories/ListRepository';
import { ViewCache } from '../../src/repositories/view/ViewCache';
import { addContacts } from '../../src/usecases/contacts/AddContactsUseCase';
import { createList } from '../../src/usecases/lists/CreateListUseCase';
import type { TestAdapters } from './createTestAdapters';
import { createTestServices, TestServices } from './createTestServices';

/** Arranges and reads one list in a test. */
export class TestList {
  constructor(readonly services: TestServices, readonly listId: string) {}

  async addContact(values: Partial<ContactContent>): Promise<string> {
    const [contactId] = await addContacts(this.services, this.listId, [
      createContactContent(values),
    ]);
    return contactId;
  }

  async addField(
    name: string,
    type: FieldType,
    choices: string[] = [],
  ): Promise<string> {
    const { listId, services } = this;
    const id = services.createId();
    const order = (await getCustomFields(services.database, listId)).length;
    await services.records.write([
      {
        type: 'custom_field',
        id,
        payload: { listId, name, type, choices, order },
      },
    ]);
    return id;
  }

  async addGroup(name: string): Promise<string> {
    const id = this.services.createId();
    await this.services.records.write([
      { type: 'group', id, payload: { listId: this.listId, name } },
    ]);
    return id;
  }

  async getSchema(): Promise<ListSchema> {
    const schema = await getListSchema(this.services.database, this.listId);
    if (!schema) {
      throw new Error(`list ${this.listId} does not exist`);
    }
    return schema;
  }

  async getContact(contactId: string): Promise<Contact> {
    const contact = await getContact(this.services.database, contactId);
    if (!contact) {
      throw new Error(`contact ${contactId} does not exist`);
    }
    return contact;
  }

  /** Uses an empty cache, so no earlier view affects the result. */
  async getViewIds(view: Partial<ViewState> = {}): Promise<string[]> {
    const { adapters, database, records } = this.services;
    const { contactIds } = await new ViewCache(
      records,
      adapters,
    ).getCurrentView(database, this.listId, { ...DEFAULT_VIEW_STATE, ...view });
    return contactIds;
  }

  async getViewContacts(view: Partial<ViewState> = {}): Promise<Contact[]> {
    return getContacts(this.services.database, await this.getViewIds(view));
  }
}

/** Opens a fresh device with the empty list "Work". */
export async function createTestList(
  overrides: Partial<TestAdapters> = {},
): Promise<TestList> {
  const services = await createTestServices(overrides);
  return new TestList(services, await createList(services, 'Work'));
}
