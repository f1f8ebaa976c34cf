package ranking

import (
	"time"

	"github.com/google/uuid"

	"matjjang.app/api/internal/apperror"
	"matjjang.app/api/internal/catalog"
)

// Status is the state of a visit. A visit that is not removed is active.
type Status string

// The statuses of the data model.
const (
	StatusUnranked Status = "unranked"
	StatusRanked   Status = "ranked"
	StatusRemoved  Status = "removed"
)

// Visit is an active visit as its user sees it.
type Visit struct {
	ID         uuid.UUID
	Restaurant catalog.Summary
	Status     Status
	// Position is nil unless Status is StatusRanked.
	Position  *int
	Note      string
	PhotoURL  *string
	Memo      string
	DishIDs   []string
	HasPost   bool
	CreatedAt time.Time
}

// VisitUpdate holds the fields to change. A nil field keeps its value, and an empty PhotoURL removes the photo.
type VisitUpdate struct {
	Note     *string
	PhotoURL *string
	DishIDs  *[]string
}

// UnrankedVisit is an imported restaurant and the private memo that came with it.
type UnrankedVisit struct {
	RestaurantID uuid.UUID
	Memo         string
}

func newVisitNotFoundError(visitID uuid.UUID) error {
	return apperror.New(apperror.KindNotFound, "visit_not_found", "visit %s does not exist", visitID)
}

func newVisitRemovedError(visitID uuid.UUID) error {
	return apperror.New(apperror.KindConflict, "visit_removed", "visit %s is removed", visitID)
}
