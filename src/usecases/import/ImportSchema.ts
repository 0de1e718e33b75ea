import type { CustomField } from '../../domain/customField';
import { UserError } from '../../domain/errors';
import { LIMITS } from '../../domain/limits';
import type { Group } from '../../domain/list';
import { createUniqueName } from '../../domain/names';
import { findChoice } from '../../domain/parseCustomValue';
import type { RecordWrite } from '../../domain/record';
import { foldText } from '../../domain/text';
import type { FieldDefinition } from '../../formats/records/ImportRecord';

/** The fields and groups of the list that an import fills. It adds new ones and never changes an existing one. */
export class ImportSchema {
  readonly newFieldIds = new Set<string>();
  readonly newGroupIds = new Set<string>();
  private readonly fields: CustomField[];
  private readonly fieldsByDefinition = new Map<string, CustomField>();
  /** By folded name, and by each spelling that a record has used. */
  private readonly groupIdsByName: Map<string, string>;
  private readonly pendingWrites = new Map<string, RecordWrite>();

  constructor(
    readonly listId: string,
    fields: CustomField[],
    groups: Group[],
    private readonly createId: () => string,
  ) {
    this.fields = [...fields];
    this.groupIdsByName = new Map(
      groups.map(group => [foldText(group.name), group.id]),
    );
  }

  /** Returns the list's field of this name and type. A name that another type has taken gains a number. */
  resolveField(definition: FieldDefinition): CustomField {
    const key = `${definition.type}:${definition.name}`;
    let field = this.fieldsByDefinition.get(key);
    if (!field) {
      const otherTypeNames = this.fields
        .filter(({ type }) => type !== definition.type)
        .map(({ name }) => name);
      const name = createUniqueName(definition.name, otherTypeNames);
      field =
        this.fields.find(
          candidate => foldText(candidate.name) === foldText(name),
        ) ?? this.addField({ ...definition, name });
      this.fieldsByDefinition.set(key, field);
    }
    return field;
  }

  /** Adds the missing ones of `names` to the choices of a field that this import created, up to the limit. */
  addChoices(field: CustomField, names: string[]): void {
    for (const name of this.newFieldIds.has(field.id) ? names : []) {
      if (
        field.choices.length < LIMITS.choicesPerField &&
        findChoice(field.choices, name) === null
      ) {
        field.choices = [...field.choices, name];
        this.queueFieldWrite(field);
      }
    }
  }

  resolveGroupId(rawName: string): string {
    let id = this.groupIdsByName.get(rawName);
    if (id === undefined) {
      const name = createUniqueName(rawName, []);
      id = this.groupIdsByName.get(foldText(name)) ?? this.addGroup(name);
      this.groupIdsByName.set(rawName, id);
    }
    return id;
  }

  /** Returns the writes of the fields and groups that were added or extended since the last call. */
  takeWrites(): RecordWrite[] {
    const writes = [...this.pendingWrites.values()];
    this.pendingWrites.clear();
    return writes;
  }

  private addField({ name, type, choices }: FieldDefinition): CustomField {
    if (this.fields.length >= LIMITS.fieldsPerList) {
      throw new UserError(
        `A list holds up to ${LIMITS.fieldsPerList} custom fields, so there is no room for “${name}”. Import fewer columns, or use another list.`,
      );
    }
    const order = Math.max(-1, ...this.fields.map(field => field.order)) + 1;
    const field = {
      id: this.createId(),
      listId: this.listId,
      name,
      type,
      choices: choices.slice(0, LIMITS.choicesPerField),
      order,
    };
    this.fields.push(field);
    this.newFieldIds.add(field.id);
    this.queueFieldWrite(field);
    return field;
  }

  private queueFieldWrite({ id, ...payload }: CustomField): void {
    this.pendingWrites.set(id, { type: 'custom_field', id, payload });
  }

  private addGroup(name: string): string {
    const id = this.createId();
    this.groupIdsByName.set(foldText(name), id);
    this.newGroupIds.add(id);
    this.pendingWrites.set(id, {
      type: 'group',
      id,
      payload: { listId: this.listId, name },
    });
    return id;
  }
}
