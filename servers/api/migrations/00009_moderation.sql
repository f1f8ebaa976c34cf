-- +goose Up
CREATE TABLE post_reports (
    post_id     uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    reason      text NOT NULL,
    created_at  timestamptz NOT NULL,
    resolved_at timestamptz,
    PRIMARY KEY (post_id, user_id)
);

CREATE INDEX post_reports_user ON post_reports (user_id);
CREATE INDEX post_reports_open ON post_reports (post_id) WHERE resolved_at IS NULL;

CREATE TABLE restaurant_reports (
    id            uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    restaurant_id uuid NOT NULL REFERENCES restaurants ON DELETE CASCADE,
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    problem       text NOT NULL CHECK (problem IN ('duplicate', 'closed', 'wrong_pin')),
    duplicate_id  uuid REFERENCES restaurants ON DELETE SET NULL,
    comment       text NOT NULL,
    created_at    timestamptz NOT NULL,
    resolved_at   timestamptz
);

CREATE UNIQUE INDEX restaurant_reports_open ON restaurant_reports (restaurant_id, user_id, problem) WHERE resolved_at IS NULL;
CREATE INDEX restaurant_reports_restaurant ON restaurant_reports (restaurant_id);
CREATE INDEX restaurant_reports_duplicate ON restaurant_reports (duplicate_id) WHERE duplicate_id IS NOT NULL;
CREATE INDEX restaurant_reports_user ON restaurant_reports (user_id);

-- A dismissed row stays, so that the pair is not proposed again.
CREATE TABLE duplicate_candidates (
    id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    first_id     uuid NOT NULL REFERENCES restaurants ON DELETE CASCADE,
    second_id    uuid NOT NULL REFERENCES restaurants ON DELETE CASCADE,
    created_at   timestamptz NOT NULL,
    dismissed_at timestamptz,
    UNIQUE (first_id, second_id),
    CHECK (first_id < second_id)
);

CREATE INDEX duplicate_candidates_second ON duplicate_candidates (second_id);
CREATE INDEX duplicate_candidates_open ON duplicate_candidates (created_at, id) WHERE dismissed_at IS NULL;

-- A row is a public restaurant that was added, published, renamed or moved since the last nightly search.
CREATE TABLE duplicate_checks (
    restaurant_id uuid PRIMARY KEY REFERENCES restaurants ON DELETE CASCADE
);

INSERT INTO duplicate_checks SELECT id FROM restaurants WHERE is_public;

-- +goose StatementBegin
CREATE FUNCTION enqueue_duplicate_check() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO duplicate_checks VALUES (NEW.id) ON CONFLICT DO NOTHING;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER enqueue_duplicate_check_on_insert AFTER INSERT ON restaurants
    FOR EACH ROW WHEN (NEW.is_public) EXECUTE FUNCTION enqueue_duplicate_check();
CREATE TRIGGER enqueue_duplicate_check_on_update AFTER UPDATE OF name, lat, lng, is_public ON restaurants
    FOR EACH ROW WHEN (NEW.is_public AND (NEW.name, NEW.lat, NEW.lng, NEW.is_public) <> (OLD.name, OLD.lat, OLD.lng, OLD.is_public))
    EXECUTE FUNCTION enqueue_duplicate_check();

-- A request can resolve a restaurant id just before a merge commits. FOR KEY SHARE, which the foreign key
-- takes anyway, waits for the merge's FOR UPDATE, so the new row gets the survivor's id.
-- +goose StatementBegin
CREATE FUNCTION resolve_merged_restaurant() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    survivor_id uuid;
BEGIN
    LOOP
        SELECT merged_into INTO survivor_id FROM restaurants WHERE id = NEW.restaurant_id FOR KEY SHARE;
        EXIT WHEN survivor_id IS NULL;
        NEW.restaurant_id := survivor_id;
    END LOOP;
    RETURN NEW;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER resolve_merged_restaurant BEFORE INSERT ON visits FOR EACH ROW EXECUTE FUNCTION resolve_merged_restaurant();
CREATE TRIGGER resolve_merged_restaurant BEFORE INSERT ON favourites FOR EACH ROW EXECUTE FUNCTION resolve_merged_restaurant();

-- A purge clears the references to a user and to that user's posts, and keeps the row.
CREATE TABLE moderation_actions (
    id                  bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    moderator_id        uuid REFERENCES users ON DELETE SET NULL,
    type                text NOT NULL,
    post_id             uuid REFERENCES posts ON DELETE SET NULL,
    user_id             uuid REFERENCES users ON DELETE SET NULL,
    -- Restaurant ids have no foreign key: they keep their value after a merge or a purge.
    restaurant_id       uuid,
    other_restaurant_id uuid,
    -- correction holds the new values of a correct_restaurant action.
    correction          jsonb,
    created_at          timestamptz NOT NULL
);

CREATE INDEX moderation_actions_moderator ON moderation_actions (moderator_id);
CREATE INDEX moderation_actions_post ON moderation_actions (post_id) WHERE post_id IS NOT NULL;
CREATE INDEX moderation_actions_user ON moderation_actions (user_id) WHERE user_id IS NOT NULL;

CREATE INDEX users_suspended ON users (suspended_at) WHERE suspended_at IS NOT NULL;
CREATE INDEX users_deleted ON users (deleted_at) WHERE deleted_at IS NOT NULL;
