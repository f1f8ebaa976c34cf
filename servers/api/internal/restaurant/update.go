package restaurant

import (
	"context"

	"github.com/google/uuid"

	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/neighbourhood"
)

// Publish makes an imported restaurant public on its first ranking, and does nothing to a public one.
// A nil or unusable name defaults to the user's private name. It joins the caller's transaction.
func (service *Service) Publish(ctx context.Context, userID, restaurantID uuid.UUID, name *string, category *catalog.Category) error {
	return service.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		stored, err := service.repository.lock(ctx, restaurantID)
		if err != nil || stored.IsPublic {
			return err
		}
		if name == nil || validateName(*name) != nil {
			if name, err = service.repository.findPrivateName(ctx, userID, restaurantID); err != nil {
				return err
			}
		}
		stored.IsPublic = true
		return service.applyCorrection(ctx, stored, Correction{Name: name, Category: category, Point: &stored.Point})
	})
}

// Correct changes a restaurant's details. A new position reassigns its neighbourhood.
// It joins the caller's transaction.
func (service *Service) Correct(ctx context.Context, restaurantID uuid.UUID, correction Correction) error {
	if correction.Name != nil {
		if err := validateName(*correction.Name); err != nil {
			return err
		}
	}
	return service.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		stored, err := service.repository.lock(ctx, restaurantID)
		if err != nil {
			return err
		}
		return service.applyCorrection(ctx, stored, correction)
	})
}

func (service *Service) applyCorrection(ctx context.Context, stored record, correction Correction) error {
	if correction.Name != nil {
		stored.setName(*correction.Name)
	}
	if correction.Category != nil {
		stored.Category = *correction.Category
	}
	if correction.Address != nil {
		stored.Address = cleanText(*correction.Address, maxAddressLength)
	}
	if correction.IsClosed != nil {
		stored.IsClosed = *correction.IsClosed
	}
	if correction.Point != nil {
		stored.Point = *correction.Point
		assigned, err := service.Neighbourhoods.Assign(ctx, []neighbourhood.Site{stored.toSite()})
		if err != nil {
			return err
		}
		stored.setNeighbourhood(assigned[0])
	}
	if err := service.repository.update(ctx, stored); err != nil {
		return err
	}
	return service.Dishes.RecountTags(ctx, stored.ID)
}
