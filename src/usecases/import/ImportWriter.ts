import chunk from 'lodash/chunk';
import type { ContactContent } from '../../domain/contact';
import type { RecordWrite } from '../../domain/record';
import { createMembershipWrite } from '../../domain/recordWrites';
import { DEFAULT_SORT_LEVELS } from '../../domain/view';
import type { ImportedGroup } from '../../formats/records/ImportRecord';
import { getContact, getContacts } from '../../repositories/ContactRepository';
import type { Services } from '../../services/Services';
import { writeNewContacts } from '../contacts/AddContactsUseCase';
import type { ImportSchema } from './ImportSchema';
import type { ImportReceipt } from './ImportSummary';
import { createCompletionWrites } from './partialContacts';

/** Bounds the time between two statements, during which the JavaScript thread is busy. */
const INSERT_BATCH_SIZE = 400;
const MEMBERSHIP_BATCH_SIZE = 1000;

export interface PendingContact {
  content: ContactContent;
  uid: string;
}

export interface NewList {
  name: string;
  layoutWrites: RecordWrite[];
}

/** Commits an import in small transactions. Each holds whole contacts with the list, fields and groups that they need. */
export class ImportWriter {
  readonly contactIds: string[] = [];
  private readonly linkCounts: number[] = [];
  private readonly indexesByUid = new Map<string, number[]>();
  private lastBatchIds: string[] = [];

  /** `newList` is null when the list exists. */
  constructor(
    private readonly services: Services,
    private readonly schema: ImportSchema,
    private readonly newList: NewList | null,
  ) {}

  async writeContacts(contacts: PendingContact[]): Promise<void> {
    if (contacts.length === 0) {
      return;
    }
    const { services, schema } = this;
    const contents = contacts.map(contact => contact.content);
    const ids: string[] = [];
    await services.records.runTransaction(async transaction => {
      await transaction.write([
        ...this.createListWrites(),
        ...schema.takeWrites(),
      ]);
      for (const batch of chunk(contents, INSERT_BATCH_SIZE)) {
        ids.push(
          ...(await writeNewContacts(
            services,
            transaction,
            schema.listId,
            batch,
          )),
        );
      }
    });
    this.lastBatchIds = ids.slice(-INSERT_BATCH_SIZE);
    contacts.forEach(({ content, uid }, index) => {
      if (uid !== '') {
        const indexes = this.indexesByUid.get(uid) ?? [];
        indexes.push(this.contactIds.length);
        this.indexesByUid.set(uid, indexes);
      }
      this.contactIds.push(ids[index]);
      this.linkCounts.push(content.methods.length + content.groupIds.length);
    });
  }

  /** Adds what only `content` has to a contact from the restricted picker. Returns whether that changed a record. */
  async completeContact(
    contactId: string,
    content: ContactContent,
  ): Promise<boolean> {
    const { records, createId } = this.services;
    const changes = await records.runTransaction(async transaction => {
      const contact = await getContact(transaction, contactId);
      await transaction.write([
        ...this.schema.takeWrites(),
        ...(contact ? createCompletionWrites(contact, content, createId) : []),
      ]);
    });
    return changes.length > 0;
  }

  /** Creates the group of a group card. Call it last, because a card can precede its members. */
  async writeGroup({ name, memberUids }: ImportedGroup): Promise<void> {
    if (name === '' || this.contactIds.length === 0) {
      return;
    }
    const groupId = this.schema.resolveGroupId(name);
    await this.services.records.write(this.schema.takeWrites());
    const indexes = memberUids.flatMap(uid => this.indexesByUid.get(uid) ?? []);
    for (const batch of chunk(indexes, MEMBERSHIP_BATCH_SIZE)) {
      const indexesById = new Map(
        batch.map(index => [this.contactIds[index], index]),
      );
      const changes = await this.services.records.write(
        [...indexesById.keys()].map(id =>
          createMembershipWrite(groupId, id, true),
        ),
      );
      for (const { payload } of changes) {
        this.linkCounts[indexesById.get(String(payload?.contactId)) ?? -1] += 1;
      }
    }
  }

  async createReceipt(): Promise<ImportReceipt> {
    const lastContacts = await getContacts(
      this.services.database,
      this.lastBatchIds,
    );
    return {
      isNewList: this.newList !== null,
      contactIds: this.contactIds,
      linkCounts: this.linkCounts,
      lastUpdatedAt: Math.max(
        0,
        ...lastContacts.map(contact => contact.updatedAt),
      ),
      groupIds: [...this.schema.newGroupIds],
      fieldIds: [...this.schema.newFieldIds],
    };
  }

  private createListWrites(): RecordWrite[] {
    if (this.newList === null || this.contactIds.length > 0) {
      return [];
    }
    const payload = {
      name: this.newList.name,
      createdAt: this.services.adapters.clock.now(),
      sortLevels: DEFAULT_SORT_LEVELS,
      deletedAt: null,
    };
    return [
      { type: 'contact_list', id: this.schema.listId, payload },
      ...this.newList.layoutWrites,
    ];
  }
}
