-- +goose Up
CREATE TABLE restaurants (
    id               uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name             text NOT NULL,
    -- search_name is searchtext.Normalize(name), and match_name is matching.NormalizeName(name).
    search_name      text NOT NULL,
    match_name       text NOT NULL,
    category         text NOT NULL CHECK (category IN (
        'korean', 'noodles', 'meat', 'seafood', 'chinese', 'japanese', 'izakaya', 'bar', 'cafe', 'western', 'other'
    )),
    lat              double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng              double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    address          text NOT NULL,
    neighbourhood_id text NOT NULL REFERENCES neighbourhoods,
    -- city repeats the neighbourhood's city_en, so that one index yields the category rank.
    city             text NOT NULL,
    elo              double precision NOT NULL DEFAULT 1500,
    comparison_count integer NOT NULL DEFAULT 0,
    ranker_count     integer NOT NULL DEFAULT 0 CHECK (ranker_count >= 0),
    -- dish_ids repeats the restaurant's dish_tags, so that the nearby query needs no join.
    dish_ids         text[] NOT NULL DEFAULT '{}',
    -- is_public is false for an imported restaurant until somebody ranks it.
    is_public        boolean NOT NULL,
    is_imported      boolean NOT NULL DEFAULT false,
    is_closed        boolean NOT NULL DEFAULT false,
    -- merged_into always names the final survivor: a merge repoints earlier duplicates.
    merged_into      uuid REFERENCES restaurants,
    is_eligible      boolean GENERATED ALWAYS AS (ranker_count >= 3 AND NOT is_closed AND merged_into IS NULL) STORED,
    created_by       uuid REFERENCES users ON DELETE SET NULL,
    created_at       timestamptz NOT NULL
);

-- An index-only scan reads every table page that changed since the last vacuum, so vacuum early.
ALTER TABLE restaurants SET (autovacuum_vacuum_scale_factor = 0.002, autovacuum_vacuum_insert_scale_factor = 0.002);

-- list_bigrams returns each pair of adjacent characters. Unlike pg_trgm, it does not depend on LC_CTYPE.
-- +goose StatementBegin
CREATE FUNCTION list_bigrams(source text) RETURNS text[]
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE COST 1000 AS $$
DECLARE
    bigrams text[] := '{}';
BEGIN
    FOR start_index IN 1 .. char_length(source) - 1 LOOP
        bigrams := bigrams || substr(source, start_index, 2);
    END LOOP;
    RETURN bigrams;
END
$$;
-- +goose StatementEnd

CREATE INDEX restaurants_position ON restaurants (lat, lng);
CREATE INDEX restaurants_neighbourhood_rank ON restaurants (neighbourhood_id, elo DESC, ranker_count DESC, id)
    INCLUDE (lat, lng, category, name) WHERE is_eligible;
CREATE INDEX restaurants_overall_rank ON restaurants (elo DESC)
    INCLUDE (id, lat, lng, category, neighbourhood_id, search_name, dish_ids, is_closed, is_eligible, ranker_count)
    WHERE is_eligible;
CREATE INDEX restaurants_ranked_neighbourhood ON restaurants (neighbourhood_id) WHERE ranker_count > 0;
-- Latitude is cut into strips of 1/200 degree (556 m), so that a search reads one longitude interval
-- per strip instead of every restaurant at its latitude. The Go package catalog uses the same factor.
CREATE INDEX restaurants_nearby ON restaurants (floor(lat * 200), lng)
    INCLUDE (lat, elo, ranker_count, id, category, dish_ids) WHERE is_eligible;
CREATE INDEX restaurants_nearby_search ON restaurants (floor(lat * 200), lng)
    INCLUDE (lat, elo, ranker_count, id, is_closed, is_eligible, search_name, dish_ids) WHERE is_public AND merged_into IS NULL;
-- The terms are a name's bigrams and its single characters. Each lookup scans the pending list, so it is short.
CREATE INDEX restaurants_name_search ON restaurants
    USING gin ((list_bigrams(search_name) || string_to_array(search_name, NULL)))
    WITH (gin_pending_list_limit = 64) WHERE is_public AND merged_into IS NULL;
CREATE INDEX restaurants_dish_search ON restaurants USING gin (dish_ids)
    WITH (gin_pending_list_limit = 64) WHERE is_public AND merged_into IS NULL;
CREATE INDEX restaurants_category_rank ON restaurants (city, category, elo DESC, ranker_count DESC, id)
    WHERE is_eligible;
CREATE INDEX restaurants_creator ON restaurants (created_by, created_at);
CREATE INDEX restaurants_merged_into ON restaurants (merged_into) WHERE merged_into IS NOT NULL;

-- A row lets a user see a restaurant that is not public yet, under that user's own wording.
CREATE TABLE private_restaurant_names (
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    restaurant_id uuid NOT NULL REFERENCES restaurants ON DELETE CASCADE,
    name          text NOT NULL,
    PRIMARY KEY (restaurant_id, user_id)
);

CREATE INDEX private_restaurant_names_user ON private_restaurant_names (user_id);

CREATE TABLE favourites (
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    restaurant_id uuid NOT NULL REFERENCES restaurants ON DELETE CASCADE,
    created_at    timestamptz NOT NULL,
    PRIMARY KEY (user_id, restaurant_id)
);

CREATE INDEX favourites_restaurant ON favourites (restaurant_id);
