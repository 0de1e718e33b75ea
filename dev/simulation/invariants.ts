// Each check returns one line per violation.
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import pick from 'lodash/pick';
import type {
  Envelope,
  PayloadOf,
  StoredRecord,
} from '../../src/domain/record';
import { formatRecordKey, isOwnerType } from '../../src/domain/recordOwners';
import {
  areConcurrent,
  formatVersionId,
  isAncestorOrSelf,
  Version,
  VersionHistory,
} from './VersionHistory';

export interface FinalState {
  serverRecords: Envelope[];
  devices: { name: string; records: StoredRecord[]; searchIds: string[] }[];
  history: VersionHistory;
}

const ENVELOPE_KEYS = [
  'updatedAt',
  'deviceId',
  'versions',
  'payload',
  'purged',
];
const TYPES_WITHOUT_CONFLICTS = [
  'conflict',
  'contact_mark',
  'list_layout',
  'group_membership',
];

function findDivergence({ serverRecords, devices }: FinalState): string[] {
  const expected = keyBy(serverRecords, formatRecordKey);
  const contactIds = serverRecords
    .filter(record => record.type === 'contact' && record.payload)
    .map(record => record.id)
    .sort();
  return devices.flatMap(({ name, records, searchIds }) => {
    const actual = keyBy(records, formatRecordKey);
    const differentKeys = Object.keys({ ...expected, ...actual }).filter(
      key =>
        !isEqual(
          pick(expected[key], ENVELOPE_KEYS),
          pick(actual[key], ENVELOPE_KEYS),
        ),
    );
    return [
      ...differentKeys.map(key => `${name} differs from the server in ${key}`),
      ...(isEqual(searchIds, contactIds)
        ? []
        : [`the search rows of ${name} are not the server's contacts`]),
    ];
  });
}

function findPendingRecords({ devices }: FinalState): string[] {
  return devices.flatMap(({ name, records }) =>
    records
      .filter(record => record.pending)
      .map(record => `${formatRecordKey(record)} is pending on ${name}`),
  );
}

/** Returns the versions that the server has put in a conflict, dismissed or not. */
export function getLosers(history: VersionHistory): Version[] {
  const versionIds = history
    .getAllVersions()
    .filter(version => version.type === 'conflict' && version.origin === null)
    .map(({ payload }) => {
      const loser = payload as PayloadOf<'conflict'>;
      const key = { type: loser.recordType, id: loser.recordId };
      return formatVersionId({ ...loser, ...key });
    });
  return [...new Set(versionIds)].map(id => history.getVersion(id));
}

/**
 * A version is kept when it is the final one, is in a conflict or is a purge. So is one that a kept
 * version has the content of, was written over in full knowledge of, or purged.
 */
function findLostEdits({ serverRecords, history }: FinalState): string[] {
  const losers = getLosers(history);
  return serverRecords
    .filter(record => !TYPES_WITHOUT_CONFLICTS.includes(record.type))
    .flatMap(record => {
      const finalVersion = history.getVersion(formatVersionId(record));
      const versions = history.getRecordVersions(record);
      const keptVersions = new Set(
        versions.filter(
          version =>
            version === finalVersion ||
            version.purged ||
            losers.includes(version),
        ),
      );
      // A `Set` also iterates over the elements that are added meanwhile.
      for (const kept of keptVersions) {
        versions
          .filter(
            version =>
              isAncestorOrSelf(version, kept) ||
              (areConcurrent(version, kept) &&
                (kept.purged || isEqual(version.payload, kept.payload))),
          )
          .forEach(version => keptVersions.add(version));
      }
      return versions
        .filter(version => !keptVersions.has(version))
        .map(version => `${version.versionId} is lost without a conflict`);
    });
}

function findFalseConflicts({ history }: FinalState): string[] {
  return getLosers(history)
    .filter(
      loser =>
        !history
          .getRecordVersions(loser)
          .some(
            version =>
              areConcurrent(version, loser) &&
              !isEqual(version.payload, loser.payload),
          ),
    )
    .map(loser => `${loser.versionId} is in a conflict but has no rival`);
}

/**
 * Returns the methods and memberships that `contact` must keep: all of them, or, when an edit undid its
 * purge, those that the author of that edit held.
 */
function getProtectedChildKeys(
  contact: Version,
  history: VersionHistory,
): string[] {
  const wasDeleted = history
    .getRecordVersions(contact)
    .some(version => version.payload === null);
  const { log = [], index = 0 } = contact.origin ?? {};
  const heldRows = Object.values(keyBy(log.slice(0, index), formatRecordKey));
  const candidates = wasDeleted
    ? heldRows.map(row => ({ ...row, payload: JSON.parse(row.payload ?? '0') }))
    : history.getAllVersions();
  return candidates
    .filter(
      ({ type, payload }) =>
        ['contact_method', 'group_membership'].includes(type) &&
        payload?.contactId === contact.id,
    )
    .map(formatRecordKey);
}

function findLostChildren({ serverRecords, history }: FinalState): string[] {
  const recordsByKey = keyBy(serverRecords, formatRecordKey);
  return serverRecords
    .filter(record => record.type === 'contact' && record.payload)
    .flatMap(record =>
      getProtectedChildKeys(
        history.getVersion(formatVersionId(record)),
        history,
      )
        .filter(key => recordsByKey[key]?.purged !== false)
        .map(key => `live contact ${record.id} has lost ${key}`),
    );
}

function findRemainingContent({ serverRecords }: FinalState): string[] {
  return serverRecords
    .filter(owner => isOwnerType(owner.type) && owner.purged)
    .flatMap(owner =>
      serverRecords
        .filter(record => JSON.stringify(record.payload).includes(owner.id))
        .map(
          record =>
            `${formatRecordKey(record)} outlives ${formatRecordKey(owner)}`,
        ),
    );
}

export function findViolations(state: FinalState): string[] {
  const violations = [...findDivergence(state), ...findPendingRecords(state)];
  // The other checks take the server's records for the state of every device.
  return violations.length > 0
    ? violations
    : [
        findLostEdits,
        findFalseConflicts,
        findLostChildren,
        findRemainingContent,
      ].flatMap(check => check(state));
}
