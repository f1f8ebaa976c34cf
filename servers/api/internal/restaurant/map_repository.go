package restaurant

import (
	"context"
	"fmt"

	"github.com/lib/pq"
)

// minGridDegrees keeps the cell size positive for a viewport without height or width.
const minGridDegrees = 0.01

// Fragments of the map queries, which take the arguments of toMapArguments.
const (
	isInViewport = `lat BETWEEN @south AND @north AND CASE
		WHEN CAST(@west AS float8) <= @east THEN lng BETWEEN @west AND @east ELSE lng >= @west OR lng <= @east
	END`
	matchesFilter = isInViewport + ` AND @category IN ('', category)`
)

func (repository repository) listNeighbourhoodIDs(ctx context.Context, centerArea Viewport, limit int) ([]string, error) {
	arguments := toMapArguments(MapFilter{Viewport: centerArea})
	arguments["limit"] = limit
	var neighbourhoodIDs []string
	err := repository.db.Session(ctx).Raw(`
		SELECT id FROM neighbourhoods WHERE `+isInViewport+` LIMIT @limit`, arguments).Find(&neighbourhoodIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list neighbourhoods in viewport: %w", err)
	}
	return neighbourhoodIDs, nil
}

// sampleNeighbourhoodIDs returns the neighbourhoods of the best matching restaurants,
// and one with a matching restaurant for each grid cell.
func (repository repository) sampleNeighbourhoodIDs(ctx context.Context, filter MapFilter) ([]string, error) {
	arguments := toMapArguments(filter)
	arguments["scanSize"], arguments["sampleSize"] = topRatedScanSize, topRatedSampleSize
	arguments["rowCount"] = gridSize + 1
	arguments["rowsPerDegree"] = gridSize / max(filter.Viewport.North-filter.Viewport.South, minGridDegrees)
	arguments["columnsPerDegree"] = gridSize / max(filter.Viewport.computeWidth(), minGridDegrees)
	var neighbourhoodIDs []string
	err := repository.db.Session(ctx).Raw(`
		WITH cells AS (
			SELECT array_agg(id) AS member_ids FROM neighbourhoods
			WHERE `+isInViewport+`
			GROUP BY CAST(floor((lat - @south) * @rowsPerDegree) + floor((lng - @west) * @columnsPerDegree) * @rowCount AS integer)
		)
		SELECT occupied.neighbourhood_id FROM cells CROSS JOIN LATERAL (
			SELECT best.neighbourhood_id FROM unnest(member_ids) member_id CROSS JOIN LATERAL (
				SELECT neighbourhood_id FROM restaurants
				WHERE is_eligible AND neighbourhood_id = member_id AND @category IN ('', category)
				ORDER BY elo DESC LIMIT 1
			) best
			LIMIT 1
		) occupied
		UNION (
			SELECT neighbourhood_id FROM (
				SELECT neighbourhood_id, lat, lng, category FROM restaurants WHERE is_eligible ORDER BY elo DESC LIMIT @scanSize
			) top_rated
			WHERE `+matchesFilter+` LIMIT @sampleSize
		)`, arguments).Find(&neighbourhoodIDs).Error
	if err != nil {
		return nil, fmt.Errorf("sample neighbourhoods in viewport: %w", err)
	}
	return neighbourhoodIDs, nil
}

// listPins takes up to quota matching restaurants from each neighbourhood, in turns, until it has maxPinCount.
func (repository repository) listPins(ctx context.Context, filter MapFilter, neighbourhoodIDs []string, quota int) ([]Pin, error) {
	arguments := toMapArguments(filter)
	arguments["neighbourhoodIDs"], arguments["quota"], arguments["limit"] = pq.Array(neighbourhoodIDs), quota, maxPinCount
	var pins []Pin
	err := repository.db.Session(ctx).Raw(`
		SELECT best.*, neighbourhood.id AS neighbourhood_id,
			neighbourhood.name_en AS neighbourhood_name_en, neighbourhood.name_ko AS neighbourhood_name_ko
		FROM neighbourhoods neighbourhood CROSS JOIN LATERAL (
			SELECT *, row_number() OVER () AS turn FROM (
				SELECT id, name, category, lat, lng, elo, ranker_count,
					row_number() OVER (ORDER BY elo DESC, ranker_count DESC, id ROWS UNBOUNDED PRECEDING) AS neighbourhood_rank
				FROM restaurants WHERE is_eligible AND neighbourhood_id = neighbourhood.id
				ORDER BY elo DESC, ranker_count DESC, id
			) ranked
			WHERE `+matchesFilter+`
			LIMIT @quota
		) best
		WHERE neighbourhood.id = ANY(@neighbourhoodIDs)
		ORDER BY best.turn, best.elo DESC, best.id
		LIMIT @limit`, arguments).Find(&pins).Error
	if err != nil {
		return nil, fmt.Errorf("list pins of %d neighbourhoods: %w", len(neighbourhoodIDs), err)
	}
	return pins, nil
}

func toMapArguments(filter MapFilter) map[string]any {
	viewport := filter.Viewport
	return map[string]any{
		"west": viewport.West, "south": viewport.South, "east": viewport.East, "north": viewport.North,
		"category": string(filter.Category),
	}
}
