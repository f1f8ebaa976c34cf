// Package profile serves profiles, follows and blocks.
package profile

import (
	"context"

	"github.com/google/uuid"

	"matjjang.app/api/internal/badge"
	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/clock"
	"matjjang.app/api/internal/database"
	"matjjang.app/api/internal/user"
)

// Dependencies are the collaborators of Service.
type Dependencies struct {
	DB      *database.DB
	Clock   clock.Clock
	Catalog *catalog.Repository
	Badges  *badge.Service
}

// Service reads profiles, and changes follows and blocks.
type Service struct {
	Dependencies
	repository repository
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{Dependencies: dependencies, repository: repository{db: dependencies.DB}}
}

// Header is a user with the counts that the viewer may see.
type Header struct {
	User           user.Summary `gorm:"embedded"`
	RankedCount    int
	FollowerCount  int
	FollowingCount int
	IsFollowing    bool
}

// RankedRestaurant is an entry of a user's ranking, without the visit's note and photo.
type RankedRestaurant struct {
	RestaurantID uuid.UUID
	Restaurant   catalog.Summary `gorm:"-"`
	Position     int
}

// Profile is a user as one viewer sees them. TasteComparison is nil for a guest and on the viewer's own profile.
type Profile struct {
	Header
	Badges          []badge.Badge
	TopRestaurants  []RankedRestaurant
	TasteComparison *TasteComparison
}

// GetProfile returns the profile of a user who is visible to the viewer.
func (service *Service) GetProfile(ctx context.Context, viewerID, userID uuid.UUID) (Profile, error) {
	header, err := service.repository.getHeader(ctx, viewerID, userID)
	if err != nil {
		return Profile{}, err
	}
	profile := Profile{Header: header}
	if profile.Badges, err = service.Badges.ListBadges(ctx, userID); err != nil {
		return Profile{}, err
	}
	if profile.TopRestaurants, err = service.listTopRestaurants(ctx, viewerID, userID); err != nil {
		return Profile{}, err
	}
	if viewerID != uuid.Nil && viewerID != userID {
		if profile.TasteComparison, err = service.loadTasteComparison(ctx, viewerID, userID); err != nil {
			return Profile{}, err
		}
	}
	return profile, nil
}

func (service *Service) listTopRestaurants(ctx context.Context, viewerID, userID uuid.UUID) ([]RankedRestaurant, error) {
	restaurants, err := service.repository.listTopRestaurants(ctx, userID)
	if err != nil {
		return nil, err
	}
	restaurantIDs := make([]uuid.UUID, len(restaurants))
	for index, restaurant := range restaurants {
		restaurantIDs[index] = restaurant.RestaurantID
	}
	summaries, err := service.Catalog.LoadSummaries(ctx, viewerID, restaurantIDs)
	if err != nil {
		return nil, err
	}
	for index, restaurantID := range restaurantIDs {
		restaurants[index].Restaurant = summaries[restaurantID]
	}
	return restaurants, nil
}

func (service *Service) loadTasteComparison(ctx context.Context, viewerID, userID uuid.UUID) (*TasteComparison, error) {
	shared, err := service.repository.listSharedRestaurants(ctx, viewerID, userID)
	if err != nil {
		return nil, err
	}
	comparison := compareTastes(shared)
	exampleLists := [][]SharedRestaurant{comparison.Agreements, comparison.Differences}
	var restaurantIDs []uuid.UUID
	for _, examples := range exampleLists {
		for _, example := range examples {
			restaurantIDs = append(restaurantIDs, example.RestaurantID)
		}
	}
	summaries, err := service.Catalog.LoadSummaries(ctx, viewerID, restaurantIDs)
	if err != nil {
		return nil, err
	}
	for _, examples := range exampleLists {
		for index, example := range examples {
			examples[index].Restaurant = summaries[example.RestaurantID]
		}
	}
	return &comparison, nil
}
