package moderation

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"matjjang.app/api/internal/apperror"
	"matjjang.app/api/internal/restaurant"
)

// Problem is what a user reports about a restaurant.
type Problem string

// The problems of "Report a problem".
const (
	ProblemDuplicate Problem = "duplicate"
	ProblemClosed    Problem = "closed"
	ProblemWrongPin  Problem = "wrong_pin"
)

// ReportDraft is a restaurant report that is not stored yet. Only ProblemDuplicate may have a DuplicateID.
type ReportDraft struct {
	RestaurantID uuid.UUID
	Problem      Problem
	DuplicateID  *uuid.UUID
	Comment      string
}

// ReportRestaurant stores a report on a public restaurant, in place of the user's open one with the same problem.
// A report that names a duplicate also makes the pair a duplicate candidate.
func (service *Service) ReportRestaurant(ctx context.Context, userID uuid.UUID, draft ReportDraft) error {
	if draft.DuplicateID != nil && draft.Problem != ProblemDuplicate {
		return apperror.NewInvalidRequest("duplicateId is not allowed with problem %q", draft.Problem)
	}
	draft.Comment = strings.TrimSpace(draft.Comment)
	return service.runWithMergeLock(ctx, func(ctx context.Context) (err error) {
		if draft.RestaurantID, err = service.resolvePublicID(ctx, draft.RestaurantID); err != nil {
			return err
		}
		if draft.DuplicateID != nil {
			duplicateID, err := service.resolvePublicID(ctx, *draft.DuplicateID)
			if err != nil {
				return err
			}
			if duplicateID == draft.RestaurantID {
				return apperror.NewInvalidRequest("duplicateId %s is the reported restaurant", *draft.DuplicateID)
			}
			draft.DuplicateID = &duplicateID
			pairs := []restaurantPair{{FirstID: draft.RestaurantID, SecondID: duplicateID}}
			if err := service.repository.insertCandidates(ctx, pairs, service.Clock.Now()); err != nil {
				return err
			}
		}
		return service.repository.saveRestaurantReport(ctx, userID, draft, service.Clock.Now())
	})
}

// DismissRestaurantReport resolves a report. If it names a duplicate, that pair is dismissed too.
func (service *Service) DismissRestaurantReport(ctx context.Context, moderatorID, reportID uuid.UUID) error {
	return service.runWithMergeLock(ctx, func(ctx context.Context) error {
		report, err := service.repository.getRestaurantReport(ctx, reportID)
		if err != nil || report.ResolvedAt != nil {
			return err
		}
		if err := service.repository.resolveRestaurantReport(ctx, reportID, service.Clock.Now()); err != nil {
			return err
		}
		if report.DuplicateID != nil {
			pair := restaurantPair{FirstID: report.RestaurantID, SecondID: *report.DuplicateID}
			if err := service.repository.dismissPair(ctx, pair, service.Clock.Now()); err != nil {
				return err
			}
		}
		return service.recordAction(ctx, action{
			ModeratorID: moderatorID, Type: actionDismissRestaurantReport, RestaurantID: &report.RestaurantID, OtherRestaurantID: report.DuplicateID,
		})
	})
}

// CorrectRestaurant changes a public restaurant, and resolves the open reports that the correction answers.
func (service *Service) CorrectRestaurant(ctx context.Context, moderatorID, restaurantID uuid.UUID, correction restaurant.Correction) error {
	if correction == (restaurant.Correction{}) {
		return apperror.NewInvalidRequest("correction must have at least one field")
	}
	return service.runWithMergeLock(ctx, func(ctx context.Context) error {
		resolvedID, err := service.resolvePublicID(ctx, restaurantID)
		if err != nil {
			return err
		}
		if err := service.Restaurants.Correct(ctx, resolvedID, correction); err != nil {
			return err
		}
		if err := service.repository.resolveProblems(ctx, resolvedID, listAnsweredProblems(correction), service.Clock.Now()); err != nil {
			return err
		}
		return service.recordAction(ctx, action{
			ModeratorID: moderatorID, Type: actionCorrectRestaurant, RestaurantID: &resolvedID, Correction: &correction,
		})
	})
}

// resolvePublicID resolves as a guest, who sees only public restaurants.
func (service *Service) resolvePublicID(ctx context.Context, restaurantID uuid.UUID) (uuid.UUID, error) {
	return service.Catalog.ResolveID(ctx, uuid.Nil, restaurantID)
}

func listAnsweredProblems(correction restaurant.Correction) []Problem {
	var problems []Problem
	if correction.IsClosed != nil && *correction.IsClosed {
		problems = append(problems, ProblemClosed)
	}
	if correction.Point != nil {
		problems = append(problems, ProblemWrongPin)
	}
	return problems
}

func newReportNotFoundError(reportID uuid.UUID) error {
	return apperror.New(apperror.KindNotFound, "report_not_found", "report or duplicate candidate %s does not exist", reportID)
}
