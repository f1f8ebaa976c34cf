-- Rows as schema version 9 stores them. Never adapt this file to a later migration: add another.
INSERT INTO users (id, email, nickname, default_range_m, should_post_by_default, rules_accepted_at, created_at) VALUES
    ('00000000-0000-4000-8000-0000000000a1', 'minji@example.com', '민지', 1500, false, '2026-01-01Z', '2026-01-01Z'),
    ('00000000-0000-4000-8000-0000000000a2', 'jun@example.com', 'Jun', 800, true, '2026-01-01Z', '2026-01-01Z');

INSERT INTO photos (url, user_id, created_at) VALUES
    ('/media/00000000-0000-4000-8000-0000000000f1.jpg', '00000000-0000-4000-8000-0000000000a1', '2026-05-02Z');

INSERT INTO restaurants (
    id, name, search_name, match_name, category, lat, lng, address, neighbourhood_id, city,
    elo, comparison_count, ranker_count, dish_ids, is_public, created_by, created_at
) VALUES
    ('00000000-0000-4000-8000-0000000000b1', '골목칼국수', '골목칼국수', '골목칼국수', 'noodles', 37.5663, 126.9910, '을지로3가 1', 'euljiro', 'Seoul',
        1516, 1, 1, '{kalguksu}', true, '00000000-0000-4000-8000-0000000000a1', '2026-01-02Z'),
    ('00000000-0000-4000-8000-0000000000b2', 'Dalbit', 'dalbit', 'dalbit', 'bar', 37.5665, 126.9915, '을지로3가 2', 'euljiro', 'Seoul',
        1484, 1, 1, '{}', true, '00000000-0000-4000-8000-0000000000a1', '2026-01-02Z'),
    ('00000000-0000-4000-8000-0000000000b3', 'Haneul', 'haneul', 'haneul', 'cafe', 37.5667, 126.9920, '을지로3가 3', 'euljiro', 'Seoul',
        1500, 0, 0, '{}', true, '00000000-0000-4000-8000-0000000000a2', '2026-05-02Z');

INSERT INTO visits (id, user_id, restaurant_id, status, position, note, photo_url, memo, created_at) VALUES
    ('00000000-0000-4000-8000-0000000000c1', '00000000-0000-4000-8000-0000000000a1', '00000000-0000-4000-8000-0000000000b1',
        'ranked', 1, '국물이 진해요', '/media/00000000-0000-4000-8000-0000000000f1.jpg', '', '2026-01-02Z'),
    ('00000000-0000-4000-8000-0000000000c2', '00000000-0000-4000-8000-0000000000a1', '00000000-0000-4000-8000-0000000000b2',
        'ranked', 2, '', NULL, '', '2026-01-03Z'),
    ('00000000-0000-4000-8000-0000000000c3', '00000000-0000-4000-8000-0000000000a1', '00000000-0000-4000-8000-0000000000b3',
        'unranked', NULL, '', NULL, 'Try the latte', '2026-05-04Z');

INSERT INTO visit_dishes (visit_id, dish_id) VALUES ('00000000-0000-4000-8000-0000000000c1', 'kalguksu');
INSERT INTO dish_tags (restaurant_id, dish_id, count) VALUES ('00000000-0000-4000-8000-0000000000b1', 'kalguksu', 1);

INSERT INTO comparisons (id, user_id, winner_id, loser_id, tie, winner_elo_before, loser_elo_before, is_counted, created_at) VALUES
    ('00000000-0000-4000-8000-0000000000d1', '00000000-0000-4000-8000-0000000000a1',
        '00000000-0000-4000-8000-0000000000b1', '00000000-0000-4000-8000-0000000000b2', false, 1500, 1500, true, '2026-01-03Z');

INSERT INTO favourites (user_id, restaurant_id, created_at) VALUES
    ('00000000-0000-4000-8000-0000000000a1', '00000000-0000-4000-8000-0000000000b1', '2026-05-04Z');

INSERT INTO follows (follower_id, followee_id, created_at) VALUES
    ('00000000-0000-4000-8000-0000000000a2', '00000000-0000-4000-8000-0000000000a1', '2026-05-04Z');

INSERT INTO posts (id, user_id, visit_id, restaurant_id, position, text, photo_url, like_count, created_at) VALUES
    ('00000000-0000-4000-8000-0000000000e1', '00000000-0000-4000-8000-0000000000a1', '00000000-0000-4000-8000-0000000000c1',
        '00000000-0000-4000-8000-0000000000b1', 1, '국물이 진해요', '/media/00000000-0000-4000-8000-0000000000f1.jpg', 1, '2026-05-02Z');

INSERT INTO post_likes (post_id, user_id) VALUES ('00000000-0000-4000-8000-0000000000e1', '00000000-0000-4000-8000-0000000000a2');
