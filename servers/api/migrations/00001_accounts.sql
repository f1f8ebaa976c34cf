-- +goose Up
CREATE TABLE users (
    id                     uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email                  text NOT NULL,
    nickname               text NOT NULL CHECK (char_length(nickname) BETWEEN 2 AND 20),
    avatar_url             text,
    role                   text NOT NULL DEFAULT 'diner' CHECK (role IN ('diner', 'moderator')),
    default_range_m        integer NOT NULL DEFAULT 800,
    should_post_by_default boolean NOT NULL DEFAULT true,
    rules_accepted_at      timestamptz,
    created_at             timestamptz NOT NULL,
    suspended_at           timestamptz,
    deleted_at             timestamptz
);

-- The address of a deleted account can register again before the purge.
CREATE UNIQUE INDEX users_email ON users (email) WHERE deleted_at IS NULL;

CREATE TABLE sign_in_codes (
    id             uuid PRIMARY KEY,
    email          text NOT NULL,
    client_address text NOT NULL,
    code_hash      bytea NOT NULL,
    attempt_count  integer NOT NULL,
    is_used        boolean NOT NULL,
    created_at     timestamptz NOT NULL
);

CREATE INDEX sign_in_codes_email ON sign_in_codes (email, created_at);
CREATE INDEX sign_in_codes_client_address ON sign_in_codes (client_address, created_at);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);

CREATE INDEX sessions_user ON sessions (user_id);

CREATE TABLE photos (
    url        text PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL
);

CREATE INDEX photos_user ON photos (user_id);

CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (blocker_id, blocked_id),
    CHECK (blocker_id <> blocked_id)
);

CREATE INDEX blocks_blocked ON blocks (blocked_id, blocker_id);

CREATE INDEX users_inactive ON users (id) WHERE deleted_at IS NOT NULL OR suspended_at IS NOT NULL;

-- hidden_users returns the deleted and the suspended users, and those with a block in either direction.
-- A guest's viewer_id is the nil UUID. The planner inlines this function and the next into their callers.
-- +goose StatementBegin
CREATE FUNCTION hidden_users(viewer_id uuid) RETURNS TABLE (hidden_id uuid) LANGUAGE sql STABLE AS $$
    SELECT id FROM users WHERE deleted_at IS NOT NULL OR suspended_at IS NOT NULL
    UNION ALL
    SELECT blocked_id FROM blocks WHERE blocker_id = viewer_id
    UNION ALL
    SELECT blocker_id FROM blocks WHERE blocked_id = viewer_id
$$;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE FUNCTION visible_users(viewer_id uuid) RETURNS SETOF users LANGUAGE sql STABLE AS $$
    SELECT * FROM users WHERE NOT EXISTS (SELECT FROM hidden_users(viewer_id) WHERE hidden_id = users.id)
$$;
-- +goose StatementEnd

CREATE TABLE scheduled_jobs (
    name         text PRIMARY KEY,
    completed_at timestamptz NOT NULL
);
