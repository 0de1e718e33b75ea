import { formatMatchKey, MATCH_KINDS, MatchKind } from './matchKeys';

/** A value that more contacts share, such as a switchboard number, is one entry instead of all its pairs. */
export const MAX_CONTACTS_PER_KEY = 20;

export interface DuplicatePair {
  /** In ascending order. */
  contactIds: [string, string];
  reasons: MatchKind[];
}

export interface SharedValue {
  matchKey: string;
  contactIds: string[];
}

export interface Duplicates {
  /** Pairs with more reasons come first. */
  pairs: DuplicatePair[];
  sharedValues: SharedValue[];
}

/** The pair keys and the match keys that the user has dismissed. */
export type Dismissals = ReadonlySet<string>;

/** The contacts, two or more, that have one value. */
interface MatchGroup extends SharedValue {
  kind: MatchKind;
}

export function getPairKey(firstId: string, secondId: string): string {
  return firstId < secondId
    ? `${firstId}:${secondId}`
    : `${secondId}:${firstId}`;
}

/** Groups contacts by the values of one kind. Most values occur once, and those allocate nothing. */
class ValueIndex {
  private readonly firstIdsByValue = new Map<string, string>();
  readonly repeatedIdsByValue = new Map<string, string[]>();

  /** An empty `value` is ignored. All values of one contact must be added consecutively. */
  addValue(value: string, contactId: string): void {
    if (value === '') {
      return;
    }
    const firstId = this.firstIdsByValue.get(value);
    if (firstId === undefined) {
      this.firstIdsByValue.set(value, contactId);
    } else if (firstId !== contactId) {
      const contactIds = this.repeatedIdsByValue.get(value);
      if (!contactIds) {
        this.repeatedIdsByValue.set(value, [firstId, contactId]);
      } else if (contactIds[contactIds.length - 1] !== contactId) {
        contactIds.push(contactId);
      }
    }
  }
}

function indexGroupsByContact(groups: MatchGroup[]): Map<string, MatchGroup[]> {
  const groupsByContactId = new Map<string, MatchGroup[]>();
  for (const group of groups) {
    for (const contactId of group.contactIds) {
      const contactGroups = groupsByContactId.get(contactId);
      if (contactGroups) {
        contactGroups.push(group);
      } else {
        groupsByContactId.set(contactId, [group]);
      }
    }
  }
  return groupsByContactId;
}

function listCommonKinds(
  firstGroups: MatchGroup[] = [],
  secondGroups: MatchGroup[] = [],
): MatchKind[] {
  const kinds: MatchKind[] = [];
  for (const group of firstGroups) {
    if (secondGroups.includes(group) && !kinds.includes(group.kind)) {
      kinds.push(group.kind);
    }
  }
  return kinds;
}

function isSharedValue(group: MatchGroup): boolean {
  return group.contactIds.length > MAX_CONTACTS_PER_KEY;
}

function listPairs(
  groups: MatchGroup[],
  dismissals: Dismissals,
): DuplicatePair[] {
  const groupsByContactId = indexGroupsByContact(groups);
  const skippedPairKeys = new Set(dismissals);
  const pairs: DuplicatePair[] = [];
  for (const { contactIds } of groups.filter(group => !isSharedValue(group))) {
    for (
      let secondIndex = 1;
      secondIndex < contactIds.length;
      secondIndex += 1
    ) {
      for (let firstIndex = 0; firstIndex < secondIndex; firstIndex += 1) {
        const firstId = contactIds[firstIndex];
        const secondId = contactIds[secondIndex];
        const pairKey = getPairKey(firstId, secondId);
        if (!skippedPairKeys.has(pairKey)) {
          skippedPairKeys.add(pairKey);
          pairs.push({
            contactIds:
              firstId < secondId ? [firstId, secondId] : [secondId, firstId],
            reasons: listCommonKinds(
              groupsByContactId.get(firstId),
              groupsByContactId.get(secondId),
            ),
          });
        }
      }
    }
  }
  return [3, 2, 1].flatMap(reasonCount =>
    pairs.filter(pair => pair.reasons.length === reasonCount),
  );
}

/** Finds candidate pairs by grouping contacts by value, so its time is linear in the number of contacts. */
export class DuplicateFinder {
  readonly indexes: Record<MatchKind, ValueIndex> = {
    name: new ValueIndex(),
    phone: new ValueIndex(),
    email: new ValueIndex(),
  };

  findDuplicates(dismissals: Dismissals): Duplicates {
    const groups = MATCH_KINDS.flatMap(kind => this.listGroups(kind));
    return {
      pairs: listPairs(groups, dismissals),
      sharedValues: groups
        .filter(
          group => isSharedValue(group) && !dismissals.has(group.matchKey),
        )
        .map(({ matchKey, contactIds }) => ({ matchKey, contactIds })),
    };
  }

  private listGroups(kind: MatchKind): MatchGroup[] {
    const { repeatedIdsByValue } = this.indexes[kind];
    return [...repeatedIdsByValue.keys()].sort().map(value => ({
      kind,
      matchKey: formatMatchKey(kind, value),
      contactIds: repeatedIdsByValue.get(value) ?? [],
    }));
  }
}
