import { MatchKind, parseMatchKey } from './matchKeys';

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

interface KeyedContact {
  id: string;
  keys: string[];
}

export function getPairKey(firstId: string, secondId: string): string {
  return firstId < secondId
    ? `${firstId}:${secondId}`
    : `${secondId}:${firstId}`;
}

function createPair(first: KeyedContact, second: KeyedContact): DuplicatePair {
  const kinds = first.keys
    .filter(key => second.keys.includes(key))
    .map(key => parseMatchKey(key).kind);
  return {
    contactIds:
      first.id < second.id ? [first.id, second.id] : [second.id, first.id],
    reasons: [...new Set(kinds)],
  };
}

/** Finds candidate pairs by grouping contacts by key, so its time is linear in the number of contacts. */
export class DuplicateFinder {
  private readonly contactsByKey = new Map<string, KeyedContact[]>();
  private readonly repeatedKeys: string[] = [];

  addContact(id: string, keys: string[]): void {
    const contact = { id, keys };
    for (const key of keys) {
      const contacts = this.contactsByKey.get(key);
      if (!contacts) {
        this.contactsByKey.set(key, [contact]);
      } else if (contacts.push(contact) === 2) {
        this.repeatedKeys.push(key);
      }
    }
  }

  findDuplicates(dismissals: Dismissals): Duplicates {
    const pairsByKey = new Map<string, DuplicatePair>();
    const sharedValues: SharedValue[] = [];
    for (const matchKey of this.repeatedKeys.sort()) {
      const contacts = this.contactsByKey.get(matchKey) ?? [];
      if (contacts.length > MAX_CONTACTS_PER_KEY) {
        if (!dismissals.has(matchKey)) {
          sharedValues.push({
            matchKey,
            contactIds: contacts.map(contact => contact.id),
          });
        }
        continue;
      }
      contacts.forEach((first, index) => {
        for (const second of contacts.slice(index + 1)) {
          const pairKey = getPairKey(first.id, second.id);
          if (!pairsByKey.has(pairKey) && !dismissals.has(pairKey)) {
            pairsByKey.set(pairKey, createPair(first, second));
          }
        }
      });
    }
    const pairs = [...pairsByKey.values()];
    return {
      pairs: [3, 2, 1].flatMap(reasonCount =>
        pairs.filter(pair => pair.reasons.length === reasonCount),
      ),
      sharedValues,
    };
  }
}
