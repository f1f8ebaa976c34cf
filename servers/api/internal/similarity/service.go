package similarity

import (
	"context"
	"log/slog"

	"github.com/google/uuid"

	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/clock"
	"matjjang.app/api/internal/database"
	"matjjang.app/api/internal/user"
)

const maxPreferredRestaurantCount = 10

// Dependencies are the collaborators of Service.
type Dependencies struct {
	DB      *database.DB
	Clock   clock.Clock
	Logger  *slog.Logger
	Catalog *catalog.Repository
}

// Service computes, stores and lists similar users.
type Service struct {
	Dependencies
	repository repository
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{Dependencies: dependencies, repository: repository{db: dependencies.DB}}
}

// SimilarUser is a stored match as its viewer sees it.
type SimilarUser struct {
	User              user.Summary `gorm:"embedded;embeddedPrefix:user_"`
	Score             float64
	Overlap           int
	TopRestaurantName *string
	IsFollowing       bool
}

// SimilarUserRanking is the position that a similar user gave a restaurant.
type SimilarUserRanking struct {
	User     user.Summary `gorm:"embedded;embeddedPrefix:user_"`
	Score    float64
	Overlap  int
	Position int
}

// PreferredRestaurant is a restaurant near the top of SimilarUserCount similar users' rankings.
type PreferredRestaurant struct {
	RestaurantID     uuid.UUID
	Restaurant       catalog.Summary `gorm:"-"`
	SimilarUserCount int
}

// Overview is the response of GET /twins. Its lists are empty while RankedCount is below MinOverlap.
type Overview struct {
	RankedCount          int
	SimilarUsers         []SimilarUser
	PreferredRestaurants []PreferredRestaurant
}

// GetOverview returns the viewer's similar users, best first, and the restaurants that they love.
func (service *Service) GetOverview(ctx context.Context, viewerID uuid.UUID) (Overview, error) {
	rankedCount, err := service.repository.countRanked(ctx, viewerID)
	if err != nil || rankedCount < MinOverlap {
		return Overview{RankedCount: rankedCount}, err
	}
	similarUsers, err := service.repository.listSimilarUsers(ctx, viewerID)
	if err != nil {
		return Overview{}, err
	}
	preferredRestaurants, err := service.ListPreferredRestaurants(ctx, viewerID)
	if err != nil {
		return Overview{}, err
	}
	return Overview{RankedCount: rankedCount, SimilarUsers: similarUsers, PreferredRestaurants: preferredRestaurants}, nil
}

// ListPreferredRestaurants returns open restaurants that the best similar users love and the viewer has not visited.
func (service *Service) ListPreferredRestaurants(ctx context.Context, viewerID uuid.UUID) ([]PreferredRestaurant, error) {
	preferredRestaurants, err := service.repository.listPreferredRestaurants(ctx, viewerID, maxPreferredRestaurantCount)
	if err != nil {
		return nil, err
	}
	restaurantIDs := make([]uuid.UUID, len(preferredRestaurants))
	for index, preferred := range preferredRestaurants {
		restaurantIDs[index] = preferred.RestaurantID
	}
	summaries, err := service.Catalog.LoadRankedSummaries(ctx, viewerID, restaurantIDs)
	if err != nil {
		return nil, err
	}
	for index, restaurantID := range restaurantIDs {
		preferredRestaurants[index].Restaurant = summaries[restaurantID]
	}
	return preferredRestaurants, nil
}

// ListSimilarUserRankings returns the viewer's similar users who ranked a restaurant, best match first.
func (service *Service) ListSimilarUserRankings(ctx context.Context, viewerID, restaurantID uuid.UUID) ([]SimilarUserRanking, error) {
	if viewerID == uuid.Nil {
		return nil, nil
	}
	return service.repository.listSimilarUserRankings(ctx, viewerID, restaurantID)
}

// CountPreferringUsers returns, by restaurant, how many of the viewer's best similar users love it.
// A restaurant that none loves has no entry.
func (service *Service) CountPreferringUsers(ctx context.Context, viewerID uuid.UUID, restaurantIDs []uuid.UUID) (map[uuid.UUID]int, error) {
	similarUserCounts := map[uuid.UUID]int{}
	if viewerID == uuid.Nil || len(restaurantIDs) == 0 {
		return similarUserCounts, nil
	}
	preferredRestaurants, err := service.repository.countPreferringUsers(ctx, viewerID, restaurantIDs)
	if err != nil {
		return nil, err
	}
	for _, preferred := range preferredRestaurants {
		similarUserCounts[preferred.RestaurantID] = preferred.SimilarUserCount
	}
	return similarUserCounts, nil
}
