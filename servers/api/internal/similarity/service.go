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

const maxLovedRestaurantCount = 10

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

// TwinRanking is the position that a similar user gave a restaurant.
type TwinRanking struct {
	User     user.Summary `gorm:"embedded;embeddedPrefix:user_"`
	Score    float64
	Overlap  int
	Position int
}

// LovedRestaurant is a restaurant near the top of TwinCount similar users' rankings.
type LovedRestaurant struct {
	RestaurantID uuid.UUID
	Restaurant   catalog.Summary `gorm:"-"`
	TwinCount    int
}

// Overview is the response of GET /twins. Its lists are empty while RankedCount is below MinOverlap.
type Overview struct {
	RankedCount      int
	SimilarUsers     []SimilarUser
	LovedRestaurants []LovedRestaurant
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
	lovedRestaurants, err := service.ListLovedRestaurants(ctx, viewerID)
	if err != nil {
		return Overview{}, err
	}
	return Overview{RankedCount: rankedCount, SimilarUsers: similarUsers, LovedRestaurants: lovedRestaurants}, nil
}

// ListLovedRestaurants returns open restaurants that the best similar users love and the viewer has not visited.
func (service *Service) ListLovedRestaurants(ctx context.Context, viewerID uuid.UUID) ([]LovedRestaurant, error) {
	lovedRestaurants, err := service.repository.listLovedRestaurants(ctx, viewerID, maxLovedRestaurantCount)
	if err != nil {
		return nil, err
	}
	restaurantIDs := make([]uuid.UUID, len(lovedRestaurants))
	for index, loved := range lovedRestaurants {
		restaurantIDs[index] = loved.RestaurantID
	}
	summaries, err := service.Catalog.LoadRankedSummaries(ctx, viewerID, restaurantIDs)
	if err != nil {
		return nil, err
	}
	for index, restaurantID := range restaurantIDs {
		lovedRestaurants[index].Restaurant = summaries[restaurantID]
	}
	return lovedRestaurants, nil
}

// ListTwinRankings returns the viewer's similar users who ranked a restaurant, best match first.
func (service *Service) ListTwinRankings(ctx context.Context, viewerID, restaurantID uuid.UUID) ([]TwinRanking, error) {
	if viewerID == uuid.Nil {
		return nil, nil
	}
	return service.repository.listTwinRankings(ctx, viewerID, restaurantID)
}

// CountLovingTwins returns, by restaurant, how many of the viewer's best similar users love it.
// A restaurant that none loves has no entry.
func (service *Service) CountLovingTwins(ctx context.Context, viewerID uuid.UUID, restaurantIDs []uuid.UUID) (map[uuid.UUID]int, error) {
	twinCounts := map[uuid.UUID]int{}
	if viewerID == uuid.Nil || len(restaurantIDs) == 0 {
		return twinCounts, nil
	}
	lovedRestaurants, err := service.repository.countLovingTwins(ctx, viewerID, restaurantIDs)
	if err != nil {
		return nil, err
	}
	for _, loved := range lovedRestaurants {
		twinCounts[loved.RestaurantID] = loved.TwinCount
	}
	return twinCounts, nil
}
