-- +goose Up
CREATE TABLE follows (
    follower_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    followee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at  timestamptz NOT NULL,
    PRIMARY KEY (follower_id, followee_id),
    CHECK (follower_id <> followee_id)
);

CREATE INDEX follows_followee ON follows (followee_id, created_at, follower_id);

CREATE TABLE similarities (
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    other_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    score       double precision NOT NULL CHECK (score BETWEEN 0 AND 1),
    overlap     integer NOT NULL,
    -- rank is 1 for the user's best match.
    rank        integer NOT NULL,
    computed_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, other_id)
);

CREATE INDEX similarities_other ON similarities (other_id);

-- preferred_visits returns, for each of the viewer's best ten similar users, the visits that are both
-- in that user's top ten and in the upper half of that user's ranking.
-- +goose StatementBegin
CREATE FUNCTION preferred_visits(viewer_id uuid) RETURNS TABLE (restaurant_id uuid, top_position integer) LANGUAGE sql STABLE AS $$
    SELECT visit.restaurant_id, visit.top_position
    FROM (
        SELECT other_id FROM similarities
        WHERE user_id = viewer_id AND NOT EXISTS (SELECT FROM hidden_users(viewer_id) WHERE hidden_id = other_id)
        ORDER BY rank LIMIT 10
    ) similar_user
    JOIN visits visit ON visit.user_id = similar_user.other_id
    WHERE visit.top_position IS NOT NULL AND EXISTS (
        SELECT FROM visits other WHERE other.user_id = visit.user_id AND other.status = 'ranked'
        OFFSET 2 * visit.top_position - 2
    )
$$;
-- +goose StatementEnd

-- Only requests write these counters, so a running job never makes a request wait.
CREATE TABLE similarity_counters (
    user_id             uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    comparison_count    integer NOT NULL DEFAULT 0,
    has_minimum_ranking boolean NOT NULL DEFAULT false
);

CREATE TABLE similarity_jobs (
    id      bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE
);

CREATE INDEX similarity_jobs_user ON similarity_jobs (user_id);

-- A post that its author deleted stays as a row without content, so that its reports keep their subject.
CREATE TABLE posts (
    id            uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    visit_id      uuid NOT NULL UNIQUE REFERENCES visits ON DELETE CASCADE,
    restaurant_id uuid NOT NULL REFERENCES restaurants,
    position      integer NOT NULL,
    text          text NOT NULL,
    photo_url     text,
    like_count    integer NOT NULL DEFAULT 0,
    status        text NOT NULL DEFAULT 'visible' CHECK (status IN ('visible', 'hidden', 'deleted')),
    created_at    timestamptz NOT NULL
) WITH (autovacuum_vacuum_scale_factor = 0.002, autovacuum_vacuum_insert_scale_factor = 0.002);

CREATE INDEX posts_user ON posts (user_id, created_at DESC, id DESC) INCLUDE (status, visit_id);
CREATE INDEX posts_created_at ON posts (created_at);
CREATE INDEX posts_restaurant ON posts (restaurant_id, created_at DESC, id DESC) INCLUDE (user_id, status);
CREATE INDEX posts_restaurant_photo ON posts (restaurant_id, created_at DESC)
    INCLUDE (user_id, photo_url) WHERE photo_url IS NOT NULL AND status = 'visible';

-- visible_posts omits hidden posts and those whose author is in hidden_users.
-- +goose StatementBegin
CREATE FUNCTION visible_posts(viewer_id uuid) RETURNS SETOF posts LANGUAGE sql STABLE AS $$
    SELECT * FROM posts
    WHERE status = 'visible' AND NOT EXISTS (SELECT FROM hidden_users(viewer_id) WHERE hidden_id = posts.user_id)
$$;
-- +goose StatementEnd

CREATE TABLE post_likes (
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (post_id, user_id)
);

CREATE INDEX post_likes_user ON post_likes (user_id);
