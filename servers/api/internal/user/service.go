package user

import (
	"context"
	"fmt"
	"math/rand/v2"

	"github.com/google/uuid"

	"matjjang.app/api/internal/clock"
	"matjjang.app/api/internal/database"
	"matjjang.app/api/internal/media"
)

// Dependencies are the collaborators of Service.
type Dependencies struct {
	DB    *database.DB
	Clock clock.Clock
	Media *media.Service
}

// Service reads and changes accounts.
type Service struct {
	Dependencies
	repository repository
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{Dependencies: dependencies, repository: repository{db: dependencies.DB}}
}

// Update holds the fields to change. A nil field keeps its value, and an empty AvatarURL removes the avatar.
type Update struct {
	Nickname            *string
	AvatarURL           *string
	DefaultRangeM       *int
	ShouldPostByDefault *bool
	HasAcceptedRules    *bool
}

// Get returns a user who is not deleted.
func (service *Service) Get(ctx context.Context, userID uuid.UUID) (User, error) {
	return service.repository.get(ctx, userID)
}

// FindOrCreate returns the user with an email from ParseEmail. A new user's nickname reveals nothing of the address.
func (service *Service) FindOrCreate(ctx context.Context, email string) (User, error) {
	nickname := fmt.Sprintf("diner_%05d", rand.IntN(100_000))
	return service.repository.findOrCreate(ctx, email, nickname, service.Clock.Now())
}

// Update applies every field of update, or none if one is invalid.
func (service *Service) Update(ctx context.Context, userID uuid.UUID, update Update) (User, error) {
	columns := map[string]any{}
	if update.Nickname != nil {
		nickname, err := parseNickname(*update.Nickname)
		if err != nil {
			return User{}, err
		}
		columns["nickname"] = nickname
	}
	if update.AvatarURL != nil {
		avatarURL, err := service.Media.ParsePhotoURL(ctx, userID, *update.AvatarURL)
		if err != nil {
			return User{}, err
		}
		columns["avatar_url"] = avatarURL
	}
	if update.DefaultRangeM != nil {
		columns["default_range_m"] = *update.DefaultRangeM
	}
	if update.ShouldPostByDefault != nil {
		columns["should_post_by_default"] = *update.ShouldPostByDefault
	}
	if update.HasAcceptedRules != nil && *update.HasAcceptedRules {
		columns["rules_accepted_at"] = service.Clock.Now()
	}
	if err := service.repository.update(ctx, userID, columns); err != nil {
		return User{}, err
	}
	return service.repository.get(ctx, userID)
}

// GrantModerator gives the moderator role to the account with the given address.
func (service *Service) GrantModerator(ctx context.Context, emailInput string) error {
	email, err := ParseEmail(emailInput)
	if err != nil {
		return err
	}
	isFound, err := service.repository.setRoleByEmail(ctx, email, RoleModerator)
	if err != nil {
		return err
	}
	if !isFound {
		return fmt.Errorf("no account has email %q: the user must sign in once first", email)
	}
	return nil
}
