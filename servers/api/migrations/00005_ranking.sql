-- +goose Up
-- position has no index and pages keep free space, so that renumbering a ranking stays in place.
CREATE TABLE visits (
    id            uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    restaurant_id uuid NOT NULL REFERENCES restaurants,
    status        text NOT NULL CHECK (status IN ('unranked', 'ranked', 'removed')),
    position      integer CHECK (position >= 1),
    -- top_position is the indexed part of position. It changes in at most 11 rows of a renumbering.
    top_position  integer GENERATED ALWAYS AS (CASE WHEN position <= 10 THEN position END) STORED,
    note          text NOT NULL DEFAULT '' CHECK (char_length(note) <= 300),
    photo_url     text,
    -- memo comes from an import and is never published.
    memo          text NOT NULL DEFAULT '',
    -- merged_into names the user's surviving visit after a restaurant merge.
    merged_into   uuid,
    created_at    timestamptz NOT NULL,
    CHECK ((status = 'ranked') = (position IS NOT NULL))
) WITH (fillfactor = 80, autovacuum_vacuum_scale_factor = 0.002, autovacuum_vacuum_insert_scale_factor = 0.002);

CREATE UNIQUE INDEX visits_active ON visits (user_id, restaurant_id) WHERE status <> 'removed';
CREATE INDEX visits_user ON visits (user_id, status);
CREATE INDEX visits_top ON visits (user_id, top_position) INCLUDE (restaurant_id) WHERE top_position IS NOT NULL;
CREATE INDEX visits_photo ON visits (user_id, restaurant_id) INCLUDE (photo_url) WHERE photo_url IS NOT NULL AND status <> 'removed';
CREATE INDEX visits_restaurant ON visits (restaurant_id, user_id);

CREATE TABLE comparisons (
    id                uuid PRIMARY KEY,
    sequence_number   bigint GENERATED ALWAYS AS IDENTITY,
    user_id           uuid REFERENCES users ON DELETE SET NULL,
    winner_id         uuid NOT NULL REFERENCES restaurants,
    loser_id          uuid NOT NULL REFERENCES restaurants,
    tie               boolean NOT NULL,
    winner_elo_before double precision NOT NULL,
    loser_elo_before  double precision NOT NULL,
    is_counted        boolean NOT NULL,
    created_at        timestamptz NOT NULL
);

CREATE INDEX comparisons_user_pair ON comparisons (user_id, least(winner_id, loser_id), greatest(winner_id, loser_id));
CREATE INDEX comparisons_winner ON comparisons (winner_id);
CREATE INDEX comparisons_loser ON comparisons (loser_id);

-- A row records an applied position update, so that a repeat returns the same result.
CREATE TABLE position_updates (
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    mutation_id uuid NOT NULL,
    position    integer NOT NULL,
    created_at  timestamptz NOT NULL,
    PRIMARY KEY (user_id, mutation_id)
);

-- scope is a neighbourhood id, a category, or empty for first_ten.
CREATE TABLE badges (
    id          uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    type        text NOT NULL CHECK (type IN ('neighbourhood_master', 'category_ambassador', 'first_ten')),
    scope       text NOT NULL,
    mutation_id uuid NOT NULL,
    earned_at   timestamptz NOT NULL,
    UNIQUE (user_id, type, scope)
);
