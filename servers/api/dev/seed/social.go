package seed

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
)

const (
	postShare      = 0.3
	minFollowCount = 6
	maxFollowCount = 18
	// likedPostCount is the number of newest posts that get likes.
	likedPostCount  = 120
	maxLikesPerPost = 5
)

func (seeder *seeder) createPosts(ctx context.Context) error {
	defer func() { seeder.setTime(time.Now()) }()
	for _, visit := range seeder.visits {
		if seeder.random.Float64() >= postShare {
			continue
		}
		seeder.setTime(visit.createdAt)
		if err := seeder.services.Feed.CreatePost(ctx, visit.id); err != nil {
			return err
		}
	}
	return nil
}

func (seeder *seeder) likePosts(ctx context.Context) error {
	var postIDs []uuid.UUID
	if err := seeder.db.Session(ctx).Table("posts").Order("created_at DESC").Limit(likedPostCount).Pluck("id", &postIDs).Error; err != nil {
		return err
	}
	for _, postID := range postIDs {
		for _, dinerIndex := range seeder.random.Perm(dinerCount)[:seeder.random.IntN(maxLikesPerPost+1)] {
			if err := seeder.services.Feed.SetLike(ctx, seeder.diners[dinerIndex].id, postID, true); err != nil {
				return err
			}
		}
	}
	return nil
}

func (seeder *seeder) followDiners(ctx context.Context) error {
	for index, follower := range seeder.diners {
		followCount := minFollowCount + seeder.random.IntN(maxFollowCount-minFollowCount+1)
		for _, offset := range seeder.random.Perm(dinerCount - 1)[:followCount] {
			followee := seeder.diners[(index+1+offset)%dinerCount]
			if err := seeder.services.Profiles.Follow(ctx, follower.id, followee.id); err != nil {
				return err
			}
		}
	}
	return nil
}

// awardBadges dates each diner's badges at the diner's latest visit.
func (seeder *seeder) awardBadges(ctx context.Context) error {
	defer func() { seeder.setTime(time.Now()) }()
	for _, diner := range seeder.diners {
		latestVisit := slices.MaxFunc(diner.visits, func(left, right *fictionalVisit) int { return left.createdAt.Compare(right.createdAt) })
		seeder.setTime(latestVisit.createdAt)
		if err := seeder.services.Ranking.Badges.AwardBadges(ctx, diner.id, uuid.New()); err != nil {
			return err
		}
	}
	return nil
}
