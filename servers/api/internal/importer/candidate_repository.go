package importer

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"matjjang.app/api/internal/database"
	"matjjang.app/api/internal/geo"
	"matjjang.app/api/internal/matching"
)

// maxSimilarNameCount bounds the candidates of one item, since a chain can have thousands of outlets.
const maxSimilarNameCount = 50

// candidateRepository finds restaurants for a batch of items, with one index lookup per item.
type candidateRepository struct {
	db *database.DB
}

// identityMatch is a restaurant that has the link key or the provider id of items[ItemOffset].
type identityMatch struct {
	ItemOffset int
	ID         uuid.UUID
	Position   geo.Point `gorm:"embedded"`
	IsUserLink bool
}

const inScopeCondition = `(restaurant.is_public OR @includesHidden OR EXISTS (
	SELECT FROM private_restaurant_names WHERE restaurant_id = restaurant.id AND user_id = @userID
))`

const identityQuery = `
	SELECT item.ordinal - 1 AS item_offset, restaurant.id, restaurant.lat, restaurant.lng, known.is_user_link
	FROM unnest(CAST(@linkKeys AS text[]), CAST(@providers AS text[]), CAST(@providerIDs AS text[]))
		WITH ORDINALITY item(link_key, provider, provider_id, ordinal)
	CROSS JOIN LATERAL (
		SELECT restaurant_id, true AS is_user_link FROM import_links WHERE user_id = @userID AND link_key = item.link_key
		UNION ALL
		SELECT restaurant_id, false FROM restaurant_provider_ids WHERE provider = item.provider AND provider_id = item.provider_id
	) known
	JOIN restaurants linked ON linked.id = known.restaurant_id
	JOIN restaurants restaurant ON restaurant.id = coalesce(linked.merged_into, linked.id)
	WHERE ` + inScopeCondition + `
	ORDER BY known.is_user_link DESC`

// OFFSET 0 keeps the subquery a separate index scan for each item.
const nearbyQuery = `
	SELECT item.ordinal - 1, candidate.*
	FROM unnest(CAST(@souths AS float8[]), CAST(@norths AS float8[]), CAST(@wests AS float8[]), CAST(@easts AS float8[]))
		WITH ORDINALITY item(south, north, west, east, ordinal)
	CROSS JOIN LATERAL (
		SELECT id, name, lat, lng FROM restaurants restaurant
		WHERE lat BETWEEN item.south AND item.north AND lng BETWEEN item.west AND item.east
			AND merged_into IS NULL AND ` + inScopeCondition + `
		OFFSET 0
	) candidate`

// An item without a position has a null lat, and no distance limit. The name queries stay separate,
// since GIN skips through a frequent term only within a conjunction.
const similarNameQuery = `
	SELECT item.ordinal - 1, candidate.*
	FROM unnest(
		CAST(@nameQueries AS text[]), CAST(@matchNames AS text[]),
		CAST(@lats AS float8[]), CAST(@lngs AS float8[]), CAST(@radii AS float8[])
	) WITH ORDINALITY item(name_queries, match_name, lat, lng, radius_m, ordinal)
	CROSS JOIN LATERAL (
		SELECT id, name, lat, lng FROM restaurants restaurant
		WHERE name_index_terms(match_name, search_name) @@ ANY(CAST(string_to_array(item.name_queries, ',') AS tsquery[]))
			AND (item.lat IS NULL OR distance_m(lat, lng, item.lat, item.lng) <= item.radius_m)
			AND merged_into IS NULL AND ` + inScopeCondition + `
		ORDER BY match_name = item.match_name DESC, distance_m(lat, lng, item.lat, item.lng), id
		LIMIT @maxCount
	) candidate`

// listByIdentity returns the user's links before the matches by provider id.
func (repository candidateRepository) listByIdentity(ctx context.Context, scope searchScope, items []*Item) ([]identityMatch, error) {
	var linkKeys, providers, providerIDs pq.StringArray
	for _, item := range items {
		linkKeys, providers, providerIDs = append(linkKeys, item.LinkKey), append(providers, string(item.Source)), append(providerIDs, item.ProviderID)
	}
	arguments := scope.addArguments(map[string]any{"linkKeys": linkKeys, "providers": providers, "providerIDs": providerIDs})
	var matches []identityMatch
	if err := repository.db.Session(ctx).Raw(identityQuery, arguments).Scan(&matches).Error; err != nil {
		return nil, fmt.Errorf("look up links and provider ids of %d items: %w", len(items), err)
	}
	return matches, nil
}

// listNearby returns the restaurants in a box around each item's match radius.
func (repository candidateRepository) listNearby(ctx context.Context, scope searchScope, items []*Item) (map[*Item][]matching.Candidate, error) {
	items = filterItems(items, func(item *Item) bool { return item.toSubject().Position != nil })
	var souths, norths, wests, easts pq.Float64Array
	for _, item := range items {
		box := geo.BoundingBox(*item.toSubject().Position, matching.MatchRadiusM)
		souths, norths, wests, easts = append(souths, box.South), append(norths, box.North), append(wests, box.West), append(easts, box.East)
	}
	arguments := map[string]any{"souths": souths, "norths": norths, "wests": wests, "easts": easts}
	return repository.queryCandidates(ctx, items, nearbyQuery, scope.addArguments(arguments))
}

// listBySimilarName returns restaurants within each item's search radius whose name may be similar.
func (repository candidateRepository) listBySimilarName(ctx context.Context, scope searchScope, items []*Item) (map[*Item][]matching.Candidate, error) {
	var nameQueries, matchNames pq.StringArray
	var lats, lngs []*float64
	var radii pq.Float64Array
	for _, item := range items {
		subject := item.toSubject()
		lat, lng := splitPosition(subject.Position)
		nameQueries = append(nameQueries, strings.Join(matching.BuildNameQueries(item.Name), ","))
		matchNames = append(matchNames, matching.NormalizeName(item.Name))
		lats, lngs, radii = append(lats, lat), append(lngs, lng), append(radii, subject.SearchRadiusM())
	}
	arguments := map[string]any{
		"nameQueries": nameQueries, "matchNames": matchNames,
		"lats": pq.Array(lats), "lngs": pq.Array(lngs), "radii": radii, "maxCount": maxSimilarNameCount,
	}
	return repository.queryCandidates(ctx, items, similarNameQuery, scope.addArguments(arguments))
}

func (repository candidateRepository) queryCandidates(
	ctx context.Context, items []*Item, query string, arguments map[string]any,
) (map[*Item][]matching.Candidate, error) {
	candidates := map[*Item][]matching.Candidate{}
	if len(items) == 0 {
		return candidates, nil
	}
	rows, err := repository.db.Session(ctx).Raw(query, arguments).Rows()
	if err != nil {
		return nil, fmt.Errorf("query candidates of %d items: %w", len(items), err)
	}
	defer rows.Close()
	for rows.Next() {
		var offset int
		var candidate matching.Candidate
		if err := rows.Scan(&offset, &candidate.ID, &candidate.Name, &candidate.Position.Lat, &candidate.Position.Lng); err != nil {
			return nil, fmt.Errorf("scan candidate: %w", err)
		}
		candidates[items[offset]] = append(candidates[items[offset]], candidate)
	}
	return candidates, rows.Err()
}

func (scope searchScope) addArguments(arguments map[string]any) map[string]any {
	arguments["userID"], arguments["includesHidden"] = scope.userID, scope.includesHidden
	return arguments
}
