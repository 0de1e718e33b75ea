import sortBy from 'lodash/sortBy';
import { getAllRecords, LiveRecord } from '../../src/database/recordQueries';
import { UserError } from '../../src/domain/errors';
import type { PayloadOf, RecordType } from '../../src/domain/record';
import type { Services } from '../../src/services/Services';
import type { SeededRandom } from '../sampleData/SeededRandom';
import type { SimulatedDevice } from './SimulatedDevice';

/** Picks the targets of one user action among the records that the device holds. */
export class ActionContext {
  readonly services: Services;

  constructor(readonly device: SimulatedDevice, readonly random: SeededRandom) {
    this.services = device.process.services;
  }

  /** Returns a text that no other edit has. */
  createText(): string {
    return `${this.device.name}${this.random.getInteger(0, 1e9)}`;
  }

  /** Throws a `UserError`, which ends the action, when no live record of `type` satisfies `predicate`. */
  async pickRecord<Type extends RecordType>(
    type: Type,
    predicate: (payload: PayloadOf<Type>, id: string) => boolean = () => true,
  ): Promise<LiveRecord<Type>> {
    const records = (await getAllRecords(this.services.database, type)).filter(
      ({ payload, id }) => predicate(payload, id),
    );
    if (records.length === 0) {
      throw new UserError(`no ${type} record matches`);
    }
    return this.random.getElement(sortBy(records, 'id'));
  }

  pickList({ isDeleted = false } = {}) {
    return this.pickRecord(
      'contact_list',
      list => (list.deletedAt !== null) === isDeleted,
    );
  }

  /** Picks a contact of a list that is not deleted, as the screens offer no other. */
  async pickContact({ isDeleted = false } = {}) {
    const list = await this.pickList();
    return this.pickRecord(
      'contact',
      ({ listId, deletedAt }) =>
        listId === list.id && (deletedAt !== null) === isDeleted,
    );
  }

  async pickContactPair(): Promise<{ listId: string; ids: [string, string] }> {
    const first = await this.pickContact();
    const { listId } = first.payload;
    const second = await this.pickRecord(
      'contact',
      (contact, id) =>
        contact.listId === listId &&
        contact.deletedAt === null &&
        id !== first.id,
    );
    return { listId, ids: [first.id, second.id] };
  }
}
