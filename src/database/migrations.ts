/**
 * Migration N is the element at index N - 1, and `PRAGMA user_version` holds the last one applied.
 * A released migration never changes: append a new one.
 */
export const MIGRATIONS: string[][] = [
  [
    // The parent keys are copies from the payload. They are set only while `live` is 1, which means
    // that the record is no tombstone and that this version of the app can read it.
    `CREATE TABLE records (
      type TEXT NOT NULL,
      id TEXT NOT NULL,
      live INTEGER NOT NULL,
      list_id TEXT,
      contact_id TEXT,
      group_id TEXT,
      updated_at INTEGER NOT NULL,
      device_id TEXT NOT NULL,
      versions TEXT NOT NULL,
      purged INTEGER NOT NULL,
      pending INTEGER NOT NULL,
      change_tag TEXT,
      stored_at INTEGER,
      sync_error TEXT,
      payload TEXT,
      PRIMARY KEY (type, id)
    )`,
    'CREATE INDEX records_by_list ON records (list_id, type, id) WHERE list_id IS NOT NULL',
    'CREATE INDEX records_by_contact ON records (contact_id, type) WHERE contact_id IS NOT NULL',
    'CREATE INDEX records_by_group ON records (group_id, contact_id) WHERE group_id IS NOT NULL',
    'CREATE INDEX records_pending ON records (pending) WHERE pending = 1',

    // State of this device that is never synced. Each value is JSON.
    'CREATE TABLE key_values (key TEXT PRIMARY KEY, value TEXT NOT NULL)',

    // The search tables derive from `records`: see searchKeys.ts and fieldSlots.ts.
    `CREATE TABLE contact_keys (
      row_id INTEGER PRIMARY KEY,
      contact_id TEXT NOT NULL UNIQUE,
      list_id TEXT NOT NULL,
      deleted_at INTEGER,
      created_at INTEGER NOT NULL,
      updated_at INTEGER NOT NULL,
      sort_name TEXT,
      tie_key TEXT NOT NULL,
      name TEXT,
      given_name TEXT,
      middle_name TEXT,
      family_name TEXT,
      company TEXT,
      title TEXT,
      slot_0, slot_1, slot_2, slot_3, slot_4, slot_5, slot_6, slot_7, slot_8, slot_9, slot_10, slot_11,
      phone TEXT,
      phone_digits TEXT,
      email TEXT,
      url TEXT,
      address TEXT,
      city TEXT,
      region TEXT,
      postcode TEXT,
      country TEXT,
      photo_ref TEXT,
      custom BLOB
    )`,
    'CREATE INDEX contact_keys_by_name ON contact_keys (list_id, deleted_at, sort_name, tie_key, contact_id)',
    'CREATE INDEX contact_keys_by_list ON contact_keys (list_id, deleted_at)',
    'CREATE TABLE contact_text (row_id INTEGER PRIMARY KEY, fields TEXT NOT NULL, notes TEXT)',
    'CREATE TABLE field_slots (field_id TEXT PRIMARY KEY, list_id TEXT NOT NULL, slot INTEGER NOT NULL, UNIQUE (list_id, slot))',
  ],
];
