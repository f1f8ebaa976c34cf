package moderation

import (
	"time"

	"github.com/google/uuid"

	"matjjang.app/api/internal/restaurant"
)

type actionType string

const (
	actionHidePost                  actionType = "hide_post"
	actionDismissPostReports        actionType = "dismiss_post_reports"
	actionDismissRestaurantReport   actionType = "dismiss_restaurant_report"
	actionDismissDuplicateCandidate actionType = "dismiss_duplicate_candidate"
	actionMergeRestaurants          actionType = "merge_restaurants"
	actionCorrectRestaurant         actionType = "correct_restaurant"
	actionSuspendUser               actionType = "suspend_user"
	actionReinstateUser             actionType = "reinstate_user"
)

// action is a row of moderation_actions. In a merge, RestaurantID is the survivor.
type action struct {
	ModeratorID       uuid.UUID
	Type              actionType
	PostID            *uuid.UUID
	UserID            *uuid.UUID
	RestaurantID      *uuid.UUID
	OtherRestaurantID *uuid.UUID
	Correction        *restaurant.Correction `gorm:"serializer:json"`
	CreatedAt         time.Time
}
