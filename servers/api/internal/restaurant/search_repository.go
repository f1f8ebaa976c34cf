package restaurant

import (
	"context"
	"fmt"
	"maps"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/geo"
)

const (
	// topRatedScanSize is how many of the best restaurants are scanned, so that a common word finds its best matches.
	topRatedScanSize = 10_000
	// maxIndexedMatchCount is how many matches each GIN index supplies, so that a rare word finds all of them.
	maxIndexedMatchCount = 400
)

// Fragments of the search queries.
const (
	isSearchable = `is_public AND merged_into IS NULL`
	isMatch      = `(search_name LIKE @pattern OR dish_ids && CAST(@dishIDs AS text[]))`
	isElsewhere  = `(CAST(@lat AS float8) IS NULL OR distance_m(lat, lng, @lat, @lng) > @radiusM)`
	matchColumns = `id, lat, lng, search_name, dish_ids, is_closed, is_eligible, elo, ranker_count`
	hitColumns   = `id, (
		SELECT dish_id FROM unnest(CAST(@dishIDs AS text[])) dish_id WHERE dish_id = ANY(dish_ids) LIMIT 1
	) AS matched_dish_id`
	hitOrder = `is_closed, search_name = @text DESC, is_eligible DESC, elo DESC, ranker_count DESC, id`

	selectNameMatches = `
		SELECT ` + matchColumns + ` FROM restaurants
		WHERE ` + isSearchable + ` AND search_name LIKE @pattern
			AND (list_bigrams(search_name) || string_to_array(search_name, NULL)) @> CASE
				WHEN char_length(@text) = 1 THEN string_to_array(@text, NULL) ELSE list_bigrams(@text)
			END`
)

type privateName struct {
	RestaurantID uuid.UUID
	Name         string
}

func (repository repository) searchNearby(ctx context.Context, terms searchTerms, center geo.Point, radiusM float64) ([]searchHit, error) {
	arguments := toSearchArguments(terms, &center)
	maps.Copy(arguments, catalog.ToCircleArguments(center, radiusM))
	var hits []searchHit
	err := repository.db.Session(ctx).Raw(`
		SELECT `+hitColumns+` FROM restaurants
		WHERE `+isSearchable+` AND `+isMatch+` AND `+catalog.InCircleCondition+`
		ORDER BY `+hitOrder+`
		LIMIT @limit`, arguments).Find(&hits).Error
	if err != nil {
		return nil, fmt.Errorf("search nearby restaurants: %w", err)
	}
	return hits, nil
}

// searchRareName returns the best matches within nearbyRadiusM of center and the best of the rest, from the
// name index alone. isRare is false if the index has too many matches for that.
func (repository repository) searchRareName(ctx context.Context, terms searchTerms, center *geo.Point) (hits []searchHit, isRare bool, err error) {
	arguments := toSearchArguments(terms, center)
	arguments["maxMatchCount"] = maxIndexedMatchCount
	var matches []struct {
		ID          uuid.UUID
		IsElsewhere bool
	}
	err = repository.db.Session(ctx).Raw(`
		WITH name_matches AS MATERIALIZED (`+selectNameMatches+`)
		SELECT id, `+isElsewhere+` AS is_elsewhere FROM (SELECT * FROM name_matches LIMIT @maxMatchCount) matches
		ORDER BY `+hitOrder, arguments).Find(&matches).Error
	if err != nil {
		return nil, false, fmt.Errorf("search restaurants by name: %w", err)
	}
	sectionSizes := map[bool]int{}
	for _, match := range matches {
		if sectionSizes[match.IsElsewhere] < maxSectionSize {
			sectionSizes[match.IsElsewhere]++
			hits = append(hits, searchHit{ID: match.ID})
		}
	}
	return hits, len(matches) < maxIndexedMatchCount, nil
}

// searchElsewhere returns matches farther than nearbyRadiusM from center, or anywhere if center is nil.
// It reads the GIN indexes only if the top-rated restaurants do not fill the section.
func (repository repository) searchElsewhere(ctx context.Context, terms searchTerms, center *geo.Point) ([]searchHit, error) {
	arguments := toSearchArguments(terms, center)
	arguments["scanSize"], arguments["maxMatchCount"] = topRatedScanSize, maxIndexedMatchCount
	var hits []searchHit
	// MATERIALIZED hides LIMIT from the planner, which would otherwise expect a table scan to end early.
	err := repository.db.Session(ctx).Raw(`
		WITH top_matches AS (
			SELECT * FROM (SELECT `+matchColumns+` FROM restaurants WHERE is_eligible ORDER BY elo DESC LIMIT @scanSize) top_rated
			WHERE `+isMatch+` AND `+isElsewhere+`
			LIMIT @limit
		), name_matches AS MATERIALIZED (`+selectNameMatches+`
		), dish_matches AS MATERIALIZED (
			SELECT `+matchColumns+` FROM restaurants WHERE `+isSearchable+` AND dish_ids && CAST(@dishIDs AS text[])
		), indexed_matches AS (
			(SELECT * FROM name_matches LIMIT @maxMatchCount) UNION ALL (SELECT * FROM dish_matches LIMIT @maxMatchCount)
		)
		SELECT `+hitColumns+` FROM (
			SELECT * FROM top_matches
			UNION SELECT * FROM indexed_matches WHERE (SELECT count(*) FROM top_matches) < @limit AND `+isElsewhere+`
		) matches
		ORDER BY `+hitOrder+`
		LIMIT @limit`, arguments).Find(&hits).Error
	if err != nil {
		return nil, fmt.Errorf("search restaurants elsewhere: %w", err)
	}
	return hits, nil
}

func (repository repository) listPrivateNames(ctx context.Context, userID uuid.UUID) ([]privateName, error) {
	var names []privateName
	err := repository.db.Session(ctx).Raw(`
		SELECT restaurant_id, private_name.name FROM private_restaurant_names private_name
		JOIN restaurants ON restaurants.id = restaurant_id
		WHERE user_id = ? AND merged_into IS NULL`, userID).Find(&names).Error
	if err != nil {
		return nil, fmt.Errorf("list private names of user %s: %w", userID, err)
	}
	return names, nil
}

func toSearchArguments(terms searchTerms, center *geo.Point) map[string]any {
	arguments := map[string]any{
		// text holds only letters and digits, so it needs no escaping for LIKE.
		"text": terms.text, "pattern": "%" + terms.text + "%", "dishIDs": pq.Array(terms.dishIDs),
		"lat": nil, "lng": nil, "radiusM": nearbyRadiusM, "limit": maxSectionSize,
	}
	if center != nil {
		arguments["lat"], arguments["lng"] = center.Lat, center.Lng
	}
	return arguments
}
