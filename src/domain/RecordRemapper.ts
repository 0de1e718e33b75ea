import mapKeys from 'lodash/mapKeys';
import { isBuiltInFieldKey } from './field';
import type { ListPayload } from './list';
import type { PayloadOf, RecordType, RecordWrite } from './record';
import {
  createDismissedPairWrite,
  createDismissedValueWrite,
  createLayoutWrite,
  createMarkWrite,
  createMembershipWrite,
} from './recordWrites';
import type { Condition } from './view';

export type ListChildType = Exclude<RecordType, 'contact_list' | 'conflict'>;

export type ListChildRecord = {
  [Type in ListChildType]: { type: Type; id: string; payload: PayloadOf<Type> };
}[ListChildType];

/** Copies the records of one list into the list `listId`, replacing every id and every reference to one. */
export class RecordRemapper {
  private readonly newIds = new Map<string, string>();

  constructor(
    readonly listId: string,
    private readonly createId: () => string,
  ) {}

  remapList(list: ListPayload): ListPayload {
    return {
      ...list,
      sortLevels: list.sortLevels.map(level => this.remapFieldReference(level)),
    };
  }

  remapRecord({ type, id, payload }: ListChildRecord): RecordWrite {
    const { listId } = this;
    switch (type) {
      case 'custom_field':
        return { type, id: this.remapId(id), payload: { ...payload, listId } };
      case 'group':
        return { type, id: this.remapId(id), payload: { ...payload, listId } };
      case 'saved_search': {
        const conditions = payload.conditions.map(condition =>
          this.remapCondition(condition),
        );
        return {
          type,
          id: this.createId(),
          payload: { ...payload, listId, conditions },
        };
      }
      case 'list_layout':
        return createLayoutWrite(
          listId,
          payload.widthClass,
          payload.columns.map(column => this.remapFieldReference(column)),
        );
      case 'contact': {
        const custom = mapKeys(payload.custom, (_, fieldId) =>
          this.remapId(fieldId),
        );
        return {
          type,
          id: this.remapId(id),
          payload: { ...payload, listId, custom },
        };
      }
      case 'contact_method':
        return {
          type,
          id: this.createId(),
          payload: { ...payload, contactId: this.remapId(payload.contactId) },
        };
      case 'contact_mark':
        return createMarkWrite(listId, this.remapId(payload.contactId), true);
      case 'group_membership':
        return createMembershipWrite(
          this.remapId(payload.groupId),
          this.remapId(payload.contactId),
          true,
        );
      case 'dismissed_duplicate':
        return 'matchKey' in payload
          ? createDismissedValueWrite(listId, payload.matchKey)
          : createDismissedPairWrite(listId, [
              this.remapId(payload.contactIdA),
              this.remapId(payload.contactIdB),
            ]);
    }
  }

  private remapId(id: string): string {
    let newId = this.newIds.get(id);
    if (newId === undefined) {
      newId = this.createId();
      this.newIds.set(id, newId);
    }
    return newId;
  }

  private remapFieldReference<Reference extends { fieldKey: string }>(
    reference: Reference,
  ): Reference {
    return isBuiltInFieldKey(reference.fieldKey)
      ? reference
      : { ...reference, fieldKey: this.remapId(reference.fieldKey) };
  }

  private remapCondition(condition: Condition): Condition {
    const hasGroupId =
      condition.fieldKey === 'groups' &&
      ['equals', 'notEquals'].includes(condition.op);
    return hasGroupId
      ? { ...condition, value: this.remapId(condition.value) }
      : this.remapFieldReference(condition);
  }
}
