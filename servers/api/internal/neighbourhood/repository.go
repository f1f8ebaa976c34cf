package neighbourhood

import (
	"context"
	"fmt"

	"github.com/lib/pq"

	"matjjang.app/api/internal/database"
	"matjjang.app/api/internal/geo"
)

// isListedCondition holds for a curated neighbourhood, and for a generated one with a ranked restaurant.
// The scalar subquery keeps the planner from hashing every ranked restaurant, which it may do for EXISTS.
const isListedCondition = `(origin = 'curated' OR origin = 'generated' AND (
	SELECT true FROM restaurants WHERE neighbourhood_id = neighbourhoods.id AND ranker_count > 0 LIMIT 1
))`

type repository struct {
	db *database.DB
}

// find returns nil if there is no row with neighbourhoodID.
func (repository repository) find(ctx context.Context, neighbourhoodID string) (*Neighbourhood, error) {
	var found *Neighbourhood
	err := repository.db.Session(ctx).Raw("SELECT * FROM neighbourhoods WHERE id = ?", neighbourhoodID).Scan(&found).Error
	if err != nil {
		return nil, fmt.Errorf("find neighbourhood %q: %w", neighbourhoodID, err)
	}
	return found, nil
}

func (repository repository) findNearestListed(ctx context.Context, point geo.Point, radiusM float64) (*Neighbourhood, error) {
	box := geo.BoundingBox(point, radiusM)
	var found *Neighbourhood
	err := repository.db.Session(ctx).Raw(`
		SELECT * FROM neighbourhoods
		WHERE lat BETWEEN @south AND @north AND lng BETWEEN @west AND @east
			AND distance_m(lat, lng, @lat, @lng) <= @radiusM AND `+isListedCondition+`
		ORDER BY distance_m(lat, lng, @lat, @lng), id
		LIMIT 1`,
		map[string]any{
			"south": box.South, "north": box.North, "west": box.West, "east": box.East,
			"lat": point.Lat, "lng": point.Lng, "radiusM": radiusM,
		}).Scan(&found).Error
	if err != nil {
		return nil, fmt.Errorf("find nearest listed neighbourhood: %w", err)
	}
	return found, nil
}

// findNearestByIndex maps each index of points to the nearest neighbourhood within radiusM, if there is one.
func (repository repository) findNearestByIndex(ctx context.Context, points []geo.Point, radiusM float64) (map[int]Neighbourhood, error) {
	var lats, lngs, souths, norths, wests, easts pq.Float64Array
	for _, point := range points {
		box := geo.BoundingBox(point, radiusM)
		lats, lngs = append(lats, point.Lat), append(lngs, point.Lng)
		souths, norths = append(souths, box.South), append(norths, box.North)
		wests, easts = append(wests, box.West), append(easts, box.East)
	}
	var rows []struct {
		PointIndex    int
		Neighbourhood Neighbourhood `gorm:"embedded"`
	}
	err := repository.db.Session(ctx).Raw(`
		SELECT site.ordinal - 1 AS point_index, nearest.*
		FROM unnest(?::float8[], ?::float8[], ?::float8[], ?::float8[], ?::float8[], ?::float8[])
			WITH ORDINALITY AS site (lat, lng, south, north, west, east, ordinal)
		CROSS JOIN LATERAL (
			SELECT * FROM neighbourhoods
			WHERE lat BETWEEN site.south AND site.north AND lng BETWEEN site.west AND site.east
				AND origin <> 'placeholder' AND distance_m(lat, lng, site.lat, site.lng) <= ?
			ORDER BY distance_m(lat, lng, site.lat, site.lng), id
			LIMIT 1
		) nearest`, lats, lngs, souths, norths, wests, easts, radiusM).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("find nearest neighbourhoods of %d points: %w", len(points), err)
	}
	nearestByIndex := make(map[int]Neighbourhood, len(rows))
	for _, row := range rows {
		nearestByIndex[row.PointIndex] = row.Neighbourhood
	}
	return nearestByIndex, nil
}

// list returns the listed neighbourhoods whose name or city contains normalizedQuery, curated ones first.
func (repository repository) list(ctx context.Context, normalizedQuery string, limit int) ([]Neighbourhood, error) {
	var found []Neighbourhood
	err := repository.db.Session(ctx).Raw(`
		SELECT * FROM (
			SELECT * FROM neighbourhoods WHERE strpos(search_text, ?) > 0 ORDER BY list_order
		) neighbourhoods
		WHERE `+isListedCondition+`
		LIMIT ?`, normalizedQuery, limit).Scan(&found).Error
	if err != nil {
		return nil, fmt.Errorf("list neighbourhoods: %w", err)
	}
	return found, nil
}

func (repository repository) insertGenerated(ctx context.Context, created Neighbourhood, searchText string) error {
	err := repository.db.Session(ctx).Exec(`
		INSERT INTO neighbourhoods (id, name_en, name_ko, city_en, city_ko, lat, lng, search_text, origin)
		VALUES (?, ?, ?, ?, ?, ?, ?, ?, 'generated')`,
		created.ID, created.Name.En, created.Name.Ko, created.City.En, created.City.Ko, created.Center.Lat, created.Center.Lng, searchText,
	).Error
	if err != nil {
		return fmt.Errorf("insert neighbourhood %q: %w", created.ID, err)
	}
	return nil
}

// findInCity returns a curated neighbourhood whose city has cityName in either language, or nil.
func (repository repository) findInCity(ctx context.Context, cityName string) (*Neighbourhood, error) {
	var found *Neighbourhood
	err := repository.db.Session(ctx).Raw(`
		SELECT * FROM neighbourhoods WHERE origin = 'curated' AND ? IN (city_en, city_ko) LIMIT 1`, cityName).Scan(&found).Error
	if err != nil {
		return nil, fmt.Errorf("find neighbourhood by city: %w", err)
	}
	return found, nil
}
