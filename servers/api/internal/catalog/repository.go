package catalog

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"matjjang.app/api/internal/apperror"
	"matjjang.app/api/internal/database"
)

// Repository reads restaurants for a viewer. A guest's viewerID is uuid.Nil.
type Repository struct {
	db *database.DB
}

// NewRepository returns a Repository on db.
func NewRepository(db *database.DB) *Repository {
	return &Repository{db: db}
}

// NewNotFoundError returns the error for a restaurant that does not exist or is hidden from the viewer.
func NewNotFoundError(restaurantID uuid.UUID) error {
	return apperror.New(apperror.KindNotFound, "restaurant_not_found", "restaurant %s does not exist", restaurantID)
}

// ResolveID returns restaurantID, or its survivor after a merge, if the viewer may see that restaurant.
func (repository *Repository) ResolveID(ctx context.Context, viewerID, restaurantID uuid.UUID) (uuid.UUID, error) {
	var resolvedIDs []uuid.UUID
	err := repository.db.Session(ctx).Raw(`
		SELECT survivor.id
		FROM restaurants requested
		JOIN restaurants survivor ON survivor.id = coalesce(requested.merged_into, requested.id)
		WHERE requested.id = ? AND (survivor.is_public OR EXISTS (
			SELECT FROM private_restaurant_names WHERE restaurant_id = survivor.id AND user_id = ?
		))`, restaurantID, viewerID).Find(&resolvedIDs).Error
	if err != nil {
		return uuid.Nil, fmt.Errorf("resolve restaurant %s: %w", restaurantID, err)
	}
	if len(resolvedIDs) == 0 {
		return uuid.Nil, NewNotFoundError(restaurantID)
	}
	return resolvedIDs[0], nil
}

// LoadSummaries returns those of restaurantIDs that the viewer may see, without ranks.
func (repository *Repository) LoadSummaries(ctx context.Context, viewerID uuid.UUID, restaurantIDs []uuid.UUID) (Summaries, error) {
	return repository.loadSummaries(ctx, viewerID, restaurantIDs, false)
}

// LoadRankedSummaries is LoadSummaries with neighbourhood ranks, which cost an index scan each.
func (repository *Repository) LoadRankedSummaries(ctx context.Context, viewerID uuid.UUID, restaurantIDs []uuid.UUID) (Summaries, error) {
	return repository.loadSummaries(ctx, viewerID, restaurantIDs, true)
}

const summariesQuery = `
	SELECT restaurant.id, restaurant.category, restaurant.lat, restaurant.lng, restaurant.address,
		restaurant.ranker_count, restaurant.is_closed, restaurant.is_public, restaurant.neighbourhood_id,
		neighbourhood.name_en AS neighbourhood_name_en, neighbourhood.name_ko AS neighbourhood_name_ko,
		CASE WHEN restaurant.is_public THEN restaurant.name ELSE (
			SELECT name FROM private_restaurant_names WHERE restaurant_id = restaurant.id AND user_id = @viewerID
		) END AS name,
		CASE WHEN @shouldRank AND restaurant.is_eligible THEN (
			SELECT count(*) + 1 FROM restaurants rival
			WHERE rival.is_eligible AND rival.neighbourhood_id = restaurant.neighbourhood_id AND rival.elo >= restaurant.elo
				AND (rival.elo, rival.ranker_count, restaurant.id) > (restaurant.elo, restaurant.ranker_count, rival.id)
		) END AS neighbourhood_rank,
		coalesce(
			(SELECT photo_url FROM visits
				WHERE user_id = @viewerID AND restaurant_id = restaurant.id AND photo_url IS NOT NULL AND status <> 'removed'),
			(SELECT photo_url FROM visible_posts(@viewerID) WHERE restaurant_id = restaurant.id AND photo_url IS NOT NULL
				ORDER BY created_at DESC LIMIT 1)
		) AS photo_url
	FROM restaurants restaurant
	JOIN neighbourhoods neighbourhood ON neighbourhood.id = restaurant.neighbourhood_id
	WHERE restaurant.id = ANY(@restaurantIDs) AND (restaurant.is_public OR restaurant.id IN (
		SELECT restaurant_id FROM private_restaurant_names WHERE user_id = @viewerID
	))`

func (repository *Repository) loadSummaries(ctx context.Context, viewerID uuid.UUID, restaurantIDs []uuid.UUID, shouldRank bool) (Summaries, error) {
	summaries := make(Summaries, len(restaurantIDs))
	if len(restaurantIDs) == 0 {
		return summaries, nil
	}
	var rows []Summary
	arguments := map[string]any{"viewerID": viewerID, "restaurantIDs": pq.Array(restaurantIDs), "shouldRank": shouldRank}
	if err := repository.db.Session(ctx).Raw(summariesQuery, arguments).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("load %d restaurant summaries: %w", len(restaurantIDs), err)
	}
	for _, row := range rows {
		summaries[row.ID] = row
	}
	return summaries, nil
}
