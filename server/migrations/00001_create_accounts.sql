-- +goose Up
CREATE TABLE users (
    id            uuid PRIMARY KEY,
    email         text NOT NULL UNIQUE,
    created_at    timestamptz NOT NULL,
    -- The account's change counter and the token of its last push. A push locks this row.
    last_sequence bigint NOT NULL DEFAULT 0,
    last_token    text NOT NULL DEFAULT ''
);

CREATE TABLE sessions (
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id         uuid NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, id)
);

CREATE TABLE sign_in_codes (
    email         text PRIMARY KEY,
    request_id    uuid NOT NULL UNIQUE,
    -- Null until the mail job has generated the code.
    code_hash     bytea,
    attempt_count integer NOT NULL,
    is_sent       boolean NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE rate_limits (
    key_hash    bytea PRIMARY KEY,
    event_count integer NOT NULL,
    expires_at  timestamptz NOT NULL
);

-- Deleted accounts whose photo files may still be in the blob store.
CREATE TABLE deleted_users (
    user_id    uuid PRIMARY KEY,
    deleted_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE deleted_users, rate_limits, sign_in_codes, sessions, users;
