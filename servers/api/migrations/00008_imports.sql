-- +goose Up
CREATE TABLE import_jobs (
    id               uuid PRIMARY KEY,
    user_id          uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    source           text NOT NULL CHECK (source IN ('naver', 'kakao', 'google')),
    input_kind       text NOT NULL CHECK (input_kind IN ('file', 'text', 'names')),
    file_name        text NOT NULL,
    status           text NOT NULL CHECK (status IN ('parsing', 'review', 'done', 'failed')),
    error_code       text NOT NULL,
    title            text NOT NULL,
    processed_count  integer NOT NULL,
    total_count      integer NOT NULL,
    skipped_count    integer NOT NULL,
    -- attempt_count rises with each claim, so a worker that lost its lease can no longer write.
    attempt_count    integer NOT NULL,
    lease_expires_at timestamptz,
    -- A deleted job keeps an empty row, which still counts toward the daily limit.
    is_deleted       boolean NOT NULL DEFAULT false,
    sequence_number  bigint GENERATED ALWAYS AS IDENTITY,
    created_at       timestamptz NOT NULL
);

CREATE INDEX import_jobs_user ON import_jobs (user_id, created_at);
CREATE INDEX import_jobs_queue ON import_jobs (sequence_number) WHERE status = 'parsing';

-- Rows exist only while their job is parsing, since an upload can hold the user's home address.
-- Chunks let a replica store and load an upload without holding it in memory.
CREATE TABLE import_input_chunks (
    job_id  uuid NOT NULL REFERENCES import_jobs ON DELETE CASCADE,
    index   integer NOT NULL,
    content bytea NOT NULL,
    PRIMARY KEY (job_id, index)
);

-- Large uploads are archives, so compressing them again only costs time.
ALTER TABLE import_input_chunks ALTER content SET STORAGE EXTERNAL;

CREATE TABLE import_items (
    job_id           uuid NOT NULL REFERENCES import_jobs ON DELETE CASCADE,
    index            integer NOT NULL,
    source           text NOT NULL,
    link_key         text NOT NULL,
    provider_id      text NOT NULL,
    name             text NOT NULL,
    address          text NOT NULL,
    memo             text NOT NULL,
    category         text NOT NULL,
    lat              double precision,
    lng              double precision,
    approximate_lat  double precision,
    approximate_lng  double precision,
    exclusion_reason text NOT NULL,
    -- Restaurant ids here have no foreign key. They are resolved through merges when read.
    match_id         uuid,
    suggestion_ids   uuid[] NOT NULL,
    rejected_ids     uuid[] NOT NULL,
    is_manual        boolean NOT NULL,
    is_selected      boolean NOT NULL,
    state            text NOT NULL CHECK (state IN ('unconfirmed', 'pending', 'resolved')),
    PRIMARY KEY (job_id, index)
);

CREATE INDEX import_items_pending ON import_items (job_id, index) WHERE state = 'pending';

CREATE TABLE restaurant_provider_ids (
    provider      text NOT NULL,
    provider_id   text NOT NULL,
    restaurant_id uuid NOT NULL REFERENCES restaurants ON DELETE CASCADE,
    PRIMARY KEY (provider, provider_id)
);

CREATE INDEX restaurant_provider_ids_restaurant ON restaurant_provider_ids (restaurant_id);

-- A row records a choice that one user made for one saved place. It applies to no other user.
CREATE TABLE import_links (
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    link_key      text NOT NULL,
    restaurant_id uuid NOT NULL REFERENCES restaurants ON DELETE CASCADE,
    PRIMARY KEY (user_id, link_key)
);

CREATE INDEX import_links_restaurant ON import_links (restaurant_id);

-- name_index_terms returns the terms that matching.BuildNameQueries looks up: each whole name after
-- "=", and each bigram of match_name after that name's length, capped at 12.
-- +goose StatementBegin
CREATE FUNCTION name_index_terms(match_name text, search_name text) RETURNS tsvector
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
    SELECT array_to_tsvector(ARRAY['=' || left(match_name, 100), '=' || left(search_name, 100)] || ARRAY(
        SELECT least(char_length(match_name), 12)::text || '/' || substr(match_name, start, 2)
        FROM generate_series(1, char_length(match_name) - 1) start
    ))
$$;
-- +goose StatementEnd

-- Without fastupdate there is no pending list, which every lookup would scan in full.
CREATE INDEX restaurants_name_terms ON restaurants USING gin (name_index_terms(match_name, search_name))
    WITH (fastupdate = off);
