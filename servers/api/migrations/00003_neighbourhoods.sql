-- +goose Up
CREATE TABLE neighbourhoods (
    id      text PRIMARY KEY,
    name_en text NOT NULL,
    name_ko text NOT NULL,
    city_en text NOT NULL,
    city_ko text NOT NULL,
    lat     double precision NOT NULL,
    lng     double precision NOT NULL
);

CREATE INDEX neighbourhoods_position ON neighbourhoods (lat, lng);

-- distance_m is the haversine distance, with the same radius as the Go package geo.
-- +goose StatementBegin
CREATE FUNCTION distance_m(lat1 float8, lng1 float8, lat2 float8, lng2 float8) RETURNS float8
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
    SELECT 2 * 6371008.8 * asin(sqrt(least(1,
        sin(radians(lat2 - lat1) / 2) ^ 2 + cos(radians(lat1)) * cos(radians(lat2)) * sin(radians(lng2 - lng1) / 2) ^ 2
    )))
$$;
-- +goose StatementEnd

INSERT INTO neighbourhoods (id, name_en, name_ko, city_en, city_ko, lat, lng) VALUES
    ('euljiro', 'Euljiro', '을지로', 'Seoul', '서울', 37.5663, 126.9910);
