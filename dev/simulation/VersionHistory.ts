// The simulation's oracle. It derives ancestry from what each device held when it wrote, not from version vectors.
import type { SqlExecutor } from '../../src/database/Database';
import type { Envelope, Payload, RecordKey } from '../../src/domain/record';
import { formatRecordKey } from '../../src/domain/recordOwners';

export interface Version extends RecordKey {
  versionId: string;
  payload: Payload | null;
  purged: boolean;
  /** The version that the author held before. */
  parent: Version | null;
  /** The log of the author, and the index of this version in it. */
  origin: { log: LogRow[]; index: number } | null;
}

export interface LogRow extends RecordKey {
  deviceId: string;
  versions: string;
  payload: string | null;
  purged: number;
}

const LOG_STATEMENT = `INSERT INTO version_log VALUES
  (new.type, new.id, new.device_id, new.versions, new.payload, new.purged)`;

/** Makes the database log every version that it holds. A rollback removes the log rows too. */
export async function installVersionLog(sql: SqlExecutor): Promise<void> {
  await sql.query(
    'CREATE TABLE version_log (type, id, deviceId, versions, payload, purged)',
  );
  await sql.query(
    `CREATE TRIGGER log_insert AFTER INSERT ON records BEGIN ${LOG_STATEMENT}; END`,
  );
  await sql.query(
    `CREATE TRIGGER log_update AFTER UPDATE OF versions ON records BEGIN ${LOG_STATEMENT}; END`,
  );
}

export function readVersionLog(sql: SqlExecutor): Promise<LogRow[]> {
  return sql.query('SELECT * FROM version_log ORDER BY rowid');
}

export function formatVersionId(
  record: Pick<Envelope, 'type' | 'id' | 'deviceId' | 'versions'>,
): string {
  const { deviceId, versions } = record;
  return `${formatRecordKey(record)}@${deviceId}#${versions[deviceId]}`;
}

export function isAncestorOrSelf(ancestor: Version, version: Version): boolean {
  return (
    version === ancestor ||
    (version.parent !== null && isAncestorOrSelf(ancestor, version.parent))
  );
}

export function areConcurrent(first: Version, second: Version): boolean {
  return !isAncestorOrSelf(first, second) && !isAncestorOrSelf(second, first);
}

/** Every version that any device ever held. */
export class VersionHistory {
  private readonly versionsById = new Map<string, Version>();

  constructor(logsByDeviceId: Map<string, LogRow[]>) {
    for (const [deviceId, log] of logsByDeviceId) {
      const heldVersions = new Map<string, Version>();
      log.forEach((row, index) => {
        const version = this.addVersion(row);
        if (row.deviceId === deviceId && version.origin === null) {
          version.origin = { log, index };
          version.parent = heldVersions.get(formatRecordKey(row)) ?? null;
        }
        heldVersions.set(formatRecordKey(row), version);
      });
    }
  }

  getVersion(versionId: string): Version {
    const version = this.versionsById.get(versionId);
    if (!version) {
      throw new Error(`no device ever held version ${versionId}`);
    }
    return version;
  }

  getAllVersions(): Version[] {
    return [...this.versionsById.values()];
  }

  getRecordVersions({ type, id }: RecordKey): Version[] {
    return this.getAllVersions().filter(
      version => version.type === type && version.id === id,
    );
  }

  private addVersion(row: LogRow): Version {
    const versionId = formatVersionId({
      ...row,
      versions: JSON.parse(row.versions),
    });
    const version = this.versionsById.get(versionId) ?? {
      type: row.type,
      id: row.id,
      versionId,
      payload: JSON.parse(row.payload ?? 'null'),
      purged: row.purged === 1,
      parent: null,
      origin: null,
    };
    this.versionsById.set(versionId, version);
    return version;
  }
}
