package badge

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/database"
)

type repository struct {
	db *database.DB
}

// progressQuery yields type, scope and ranked_count for every scope in which @userID has a ranked visit.
const progressQuery = `
	WITH ranked AS (
		SELECT restaurant.neighbourhood_id, restaurant.category
		FROM visits JOIN restaurants restaurant ON restaurant.id = visits.restaurant_id
		WHERE visits.user_id = @userID AND visits.status = 'ranked'
	)
	SELECT 'first_ten' AS type, '' AS scope, count(*) AS ranked_count FROM ranked
	UNION ALL
	SELECT 'neighbourhood_master', neighbourhood_id, count(*) FROM ranked GROUP BY neighbourhood_id
	UNION ALL
	SELECT 'category_ambassador', category, count(*) FROM ranked GROUP BY category`

// joinNeighbourhood has a LIMIT so that it stays a lookup per badge. A plain join hashes every neighbourhood.
const joinNeighbourhood = `LEFT JOIN LATERAL (
	SELECT name_en, name_ko FROM neighbourhoods WHERE type = 'neighbourhood_master' AND id = scope LIMIT 1
) neighbourhood ON true`

type badgeRow struct {
	Type              Type
	Scope             string
	NeighbourhoodName catalog.LocalizedName `gorm:"embedded;embeddedPrefix:name_"`
	RankedCount       int
	EarnedAt          *time.Time
}

func (repository repository) insertQualifiedBadges(ctx context.Context, userID, mutationID uuid.UUID, now time.Time) error {
	err := repository.db.Session(ctx).Exec(`
		INSERT INTO badges (user_id, type, scope, mutation_id, earned_at)
		SELECT @userID, type, scope, @mutationID, @now
		FROM (`+progressQuery+`) progress WHERE ranked_count >= @requiredCount
		ON CONFLICT (user_id, type, scope) DO NOTHING`,
		map[string]any{"userID": userID, "mutationID": mutationID, "now": now, "requiredCount": RequiredCount},
	).Error
	if err != nil {
		return fmt.Errorf("award badges to user %s: %w", userID, err)
	}
	return nil
}

func (repository repository) listMutationBadges(ctx context.Context, userID, mutationID uuid.UUID) ([]Badge, error) {
	var rows []badgeRow
	err := repository.db.Session(ctx).Raw(`
		SELECT type, scope, earned_at, neighbourhood.name_en, neighbourhood.name_ko
		FROM badges
		`+joinNeighbourhood+`
		WHERE user_id = ? AND mutation_id = ?
		ORDER BY scope`, userID, mutationID).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list badges of mutation %s: %w", mutationID, err)
	}
	return toBadges(rows), nil
}

func (repository repository) listBadges(ctx context.Context, userID uuid.UUID) ([]Badge, error) {
	var rows []badgeRow
	err := repository.db.Session(ctx).Raw(`
		SELECT type, scope, coalesce(ranked_count, 0) AS ranked_count, earned_at, neighbourhood.name_en, neighbourhood.name_ko
		FROM (`+progressQuery+`) progress
		FULL JOIN (SELECT type, scope, earned_at FROM badges WHERE user_id = @userID) earned USING (type, scope)
		`+joinNeighbourhood+`
		ORDER BY scope`, map[string]any{"userID": userID}).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list badges of user %s: %w", userID, err)
	}
	return toBadges(rows), nil
}

func toBadges(rows []badgeRow) []Badge {
	badges := make([]Badge, len(rows))
	for index, row := range rows {
		badges[index] = row.toBadge()
	}
	return badges
}

func (row badgeRow) toBadge() Badge {
	badge := Badge{Type: row.Type, RankedCount: min(row.RankedCount, RequiredCount), EarnedAt: row.EarnedAt}
	if row.EarnedAt != nil {
		badge.RankedCount = RequiredCount
	}
	if row.Type == TypeNeighbourhoodMaster {
		badge.Neighbourhood = &catalog.NeighbourhoodSummary{ID: row.Scope, Name: row.NeighbourhoodName}
	}
	if row.Type == TypeCategoryAmbassador {
		badge.Category = new(catalog.Category(row.Scope))
	}
	return badge
}
