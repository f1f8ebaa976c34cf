package profile

import (
	"context"
	"time"

	"github.com/google/uuid"

	"matjjang.app/api/internal/apperror"
	"matjjang.app/api/internal/pagination"
	"matjjang.app/api/internal/user"
)

const (
	// FollowPageSize is the number of users on a full page of followers or followed users.
	FollowPageSize     = 30
	maxSuggestionCount = 10
)

// Relation selects one side of a user's follows.
type Relation string

// The values of the relation parameter.
const (
	RelationFollowers Relation = "followers"
	RelationFollowing Relation = "following"
)

// ListedUser is a user in a list of follows or suggestions. FollowedAt is zero in a suggestion.
type ListedUser struct {
	User        user.Summary `gorm:"embedded"`
	RankedCount int
	IsFollowing bool
	FollowedAt  time.Time
}

func (listed ListedUser) getCursor() pagination.Cursor {
	return pagination.Cursor{CreatedAt: listed.FollowedAt, ID: listed.User.ID}
}

// ListFollows returns the followers or followed users of userID, newest first.
func (service *Service) ListFollows(ctx context.Context, viewerID, userID uuid.UUID, relation Relation, cursor pagination.Cursor) (pagination.Page[ListedUser], error) {
	if err := service.repository.requireVisible(ctx, viewerID, userID); err != nil {
		return pagination.Page[ListedUser]{}, err
	}
	users, err := service.repository.listFollows(ctx, viewerID, userID, relation, cursor, FollowPageSize+1)
	if err != nil {
		return pagination.Page[ListedUser]{}, err
	}
	return pagination.NewPage(users, FollowPageSize, ListedUser.getCursor), nil
}

// ListSuggestions returns users whom the viewer does not follow: similar users, then the most active recent authors.
func (service *Service) ListSuggestions(ctx context.Context, viewerID uuid.UUID) ([]ListedUser, error) {
	return service.repository.listSuggestions(ctx, viewerID, maxSuggestionCount)
}

// Follow makes followerID follow a visible user. A repeat changes nothing.
func (service *Service) Follow(ctx context.Context, followerID, followeeID uuid.UUID) error {
	return service.changeRelation(ctx, followerID, followeeID, func(ctx context.Context) error {
		if err := service.repository.requireVisible(ctx, followerID, followeeID); err != nil {
			return err
		}
		return service.repository.insertFollow(ctx, followerID, followeeID, service.Clock.Now())
	})
}

// Unfollow ends a follow, if there is one.
func (service *Service) Unfollow(ctx context.Context, followerID, followeeID uuid.UUID) error {
	return service.repository.deleteFollow(ctx, followerID, followeeID)
}

// Block hides two users from each other and ends their follows in both directions. A repeat changes nothing.
func (service *Service) Block(ctx context.Context, blockerID, blockedID uuid.UUID) error {
	return service.changeRelation(ctx, blockerID, blockedID, func(ctx context.Context) error {
		// The guest's view ignores blocks, so a user can also block somebody who blocked them first.
		if err := service.repository.requireVisible(ctx, uuid.Nil, blockedID); err != nil {
			return err
		}
		if err := service.repository.insertBlock(ctx, blockerID, blockedID, service.Clock.Now()); err != nil {
			return err
		}
		if err := service.repository.deleteFollow(ctx, blockerID, blockedID); err != nil {
			return err
		}
		return service.repository.deleteFollow(ctx, blockedID, blockerID)
	})
}

// Unblock ends a block, if there is one. It restores no follow.
func (service *Service) Unblock(ctx context.Context, blockerID, blockedID uuid.UUID) error {
	return service.repository.deleteBlock(ctx, blockerID, blockedID)
}

// ListBlockedUsers returns the active users whom blockerID has blocked, newest first.
func (service *Service) ListBlockedUsers(ctx context.Context, blockerID uuid.UUID) ([]user.Summary, error) {
	return service.repository.listBlockedUsers(ctx, blockerID)
}

// changeRelation runs change under a lock on the pair of users, so that a follow cannot outlive a concurrent block.
func (service *Service) changeRelation(ctx context.Context, userID, otherID uuid.UUID, change func(ctx context.Context) error) error {
	if userID == otherID {
		return apperror.NewInvalidRequest("id must name a user other than the caller")
	}
	firstID, secondID := userID.String(), otherID.String()
	return service.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := service.DB.LockKey(ctx, "relation:"+min(firstID, secondID)+max(firstID, secondID)); err != nil {
			return err
		}
		return change(ctx)
	})
}
