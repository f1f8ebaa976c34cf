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
    PRIMARY KEY (restaurant_id, dish_id) INCLUDE (count)
);
