-- +goose Up
CREATE TABLE visit_dishes (
    visit_id uuid NOT NULL REFERENCES visits ON DELETE CASCADE,
    dish_id  text NOT NULL REFERENCES dishes ON DELETE CASCADE,
    PRIMARY KEY (visit_id, dish_id)
);

-- count is the number of distinct users who chose the dish, plus 1 if the name or category implies it.
CREATE TABLE dish_tags (
    restaurant_id uuid NOT NULL REFERENCES restaurants ON DELETE CASCADE,
    dish_id       text NOT NULL REFERENCES dishes ON DELETE CASCADE,
    count         integer NOT NULL CHECK (count > 0),
    PRIMARY KEY (restaurant_id, dish_id)
);

-- The ranking in range reads only this index. Latitude is cut into strips of 1/200 degree (556 m), so that
-- a search reads one longitude interval per strip instead of every restaurant at its latitude.
CREATE INDEX restaurants_nearby ON restaurants (floor(lat * 200), lng)
    INCLUDE (lat, elo, ranker_count, id, category, dish_ids) WHERE is_eligible;
