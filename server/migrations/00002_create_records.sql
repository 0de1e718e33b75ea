-- +goose Up
-- user_id has no foreign key, which would cost one lookup per inserted row. Pushes and
-- account deletion both hold the lock on the users row instead.
CREATE TABLE records (
    user_id       uuid NOT NULL,
    type          text COLLATE "C" NOT NULL,
    id            text COLLATE "C" NOT NULL,
    sequence      bigint NOT NULL,
    token         text NOT NULL,
    stored_at     bigint NOT NULL,
    updated_at    bigint NOT NULL,
    device_id     text NOT NULL,
    versions      json NOT NULL,
    purged        boolean NOT NULL,
    -- json, because jsonb refuses \u0000 and lone surrogates. A tombstone is the JSON null.
    payload       json NOT NULL,
    -- The length of payload and versions, which the size limits of responses count.
    size_bytes    integer NOT NULL,
    -- The payload's photoRef, or ''.
    photo_hash    text COLLATE "C" NOT NULL,
    -- The conflict record of the version that this one displaced, or ''.
    conflict_id   text NOT NULL,
    PRIMARY KEY (user_id, type, id)
);
CREATE INDEX records_by_sequence ON records (user_id, sequence);
CREATE INDEX records_by_photo ON records (user_id, photo_hash) WHERE photo_hash <> '';

-- One row per push that stored something. It covers the sequences after the previous row's.
CREATE TABLE pushes (
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    last_sequence bigint NOT NULL,
    token         text NOT NULL,
    PRIMARY KEY (user_id, last_sequence)
);

-- One row per photo that was uploaded or referenced.
CREATE TABLE photos (
    user_id            uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    hash               text COLLATE "C" NOT NULL,
    is_stored          boolean NOT NULL,
    registered_at      timestamptz NOT NULL,
    unreferenced_since timestamptz,
    PRIMARY KEY (user_id, hash)
);
CREATE INDEX missing_photos ON photos (user_id, registered_at) WHERE NOT is_stored;

-- +goose Down
DROP TABLE photos, pushes, records;
