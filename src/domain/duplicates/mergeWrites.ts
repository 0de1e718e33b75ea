// The contact with the smaller id survives, so opposite merges on two devices cannot delete both.
// The other goes to Recently deleted with every value that was not kept.
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import union from 'lodash/union';
import { v5 as uuidv5 } from 'uuid';
import type { Contact, ContactPayload } from '../contact';
import { METHOD_TEXT_KEYS } from '../contactEdit';
import { CustomField, readCustomValue } from '../customField';
import type { ContactMethod } from '../method';
import type { RecordWrite } from '../record';
import {
  createMarkWrite,
  createMembershipWrite,
  createMethodWrite,
} from '../recordWrites';
import {
  getDefaultSource,
  isConflicting,
  listMergeFields,
} from './mergeFields';
import { listDistinctMethods } from './mergeMethods';

export interface MergeChoices {
  /** The contact whose value the user picked, by `MergeField.key`. */
  sourceIdsByFieldKey: Record<string, string>;
  /** The `DistinctMethod.method` ids that the user left out. */
  droppedMethodIds: string[];
}

export const DEFAULT_MERGE_CHOICES: MergeChoices = {
  sourceIdsByFieldKey: {},
  droppedMethodIds: [],
};

const NOTES_SEPARATOR = '\n\n———\n\n';

function includesLines(text: string, lines: string): boolean {
  return `\n${text}\n`.includes(`\n${lines}\n`);
}

/** Joins two notes with a separator. A note whose lines the other already holds is not repeated. */
export function joinNotes(firstNotes: string, secondNotes: string): string {
  const sections = union(
    firstNotes.split(NOTES_SEPARATOR),
    secondNotes.split(NOTES_SEPARATOR),
  ).filter(section => section.trim() !== '');
  return sections
    .filter(
      section =>
        !sections.some(
          other => other !== section && includesLines(other, section),
        ),
    )
    .join(NOTES_SEPARATOR);
}

function getPayload(contact: Contact): ContactPayload {
  return omit(contact, ['id', 'updatedAt', 'marked', 'methods', 'groupIds']);
}

function mergePayloads(
  survivor: Contact,
  loser: Contact,
  customFields: CustomField[],
  choices: MergeChoices,
) {
  let merged = getPayload(survivor);
  let unpicked = getPayload(loser);
  for (const field of listMergeFields(customFields)) {
    const hasConflict = isConflicting(field, survivor, loser);
    const pickedId = hasConflict
      ? choices.sourceIdsByFieldKey[field.key]
      : undefined;
    if (
      (pickedId ?? getDefaultSource(field, survivor, loser).id) === loser.id
    ) {
      merged = field.copyValue(loser, merged);
      unpicked = hasConflict ? field.copyValue(survivor, unpicked) : unpicked;
    }
  }
  for (const field of customFields) {
    const loserChoices = readCustomValue(field, loser.custom);
    if (Array.isArray(loserChoices)) {
      const survivorChoices = [
        readCustomValue(field, survivor.custom) ?? [],
      ].flat();
      merged.custom = {
        ...merged.custom,
        [field.id]: union(survivorChoices, loserChoices),
      };
    }
  }
  merged.notesRich = joinNotes(survivor.notesRich, loser.notesRich);
  merged.systemContactId ??= loser.systemContactId;
  return { merged, unpicked };
}

/** The copy's id is derived, so the same merge on two devices writes one record. */
function createMethodCopyWrite(
  method: ContactMethod,
  target: Contact,
  index: number,
): RecordWrite {
  const hasKind = target.methods.some(({ kind }) => kind === method.kind);
  return createMethodWrite(
    uuidv5(`${target.id}:${method.id}`, uuidv5.URL),
    target.id,
    { ...method, preferred: method.preferred && !hasKind },
    Math.max(-1, ...target.methods.map(({ order }) => order)) + 1 + index,
  );
}

function createMethodWrites(
  survivor: Contact,
  loser: Contact,
  choices: MergeChoices,
): RecordWrite[] {
  return listDistinctMethods(survivor, loser).flatMap(
    ({ method, equalMethods }, index): RecordWrite[] => {
      const survivorMethods = equalMethods.filter(
        ({ contactId }) => contactId === survivor.id,
      );
      if (choices.droppedMethodIds.includes(method.id)) {
        const isOnLoser = survivorMethods.length < equalMethods.length;
        return [
          ...survivorMethods.map(
            ({ id }): RecordWrite => ({
              type: 'contact_method',
              id,
              payload: null,
            }),
          ),
          ...(isOnLoser ? [] : [createMethodCopyWrite(method, loser, index)]),
        ];
      }
      if (survivorMethods.length === 0) {
        return [createMethodCopyWrite(method, survivor, index)];
      }
      const label =
        equalMethods.find(equalMethod => equalMethod.label !== '')?.label ?? '';
      return [
        {
          type: 'contact_method',
          id: survivorMethods[0].id,
          patch: { ...pick(method, METHOD_TEXT_KEYS), label },
        },
      ];
    },
  );
}

export interface Merge {
  /** In ascending order of id. */
  contacts: [Contact, Contact];
  customFields: CustomField[];
  choices: MergeChoices;
  mergedAt: number;
}

export function createMergeWrites({
  contacts: [survivor, loser],
  customFields,
  choices,
  mergedAt,
}: Merge): RecordWrite[] {
  const { merged, unpicked } = mergePayloads(
    survivor,
    loser,
    customFields,
    choices,
  );
  return [
    { type: 'contact', id: survivor.id, payload: merged },
    {
      type: 'contact',
      id: loser.id,
      payload: { ...unpicked, deletedAt: mergedAt },
    },
    ...createMethodWrites(survivor, loser, choices),
    ...loser.groupIds.map(groupId =>
      createMembershipWrite(groupId, survivor.id, true),
    ),
    ...(loser.marked
      ? [createMarkWrite(survivor.listId, survivor.id, true)]
      : []),
  ];
}
