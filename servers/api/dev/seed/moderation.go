package seed

import (
	"context"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"matjjang.app/api/internal/geo"
	"matjjang.app/api/internal/moderation"
	"matjjang.app/api/internal/ranking"
	"matjjang.app/api/internal/restaurant"
	"matjjang.app/api/internal/user"
)

// firstReporterIndex skips the test logins.
const firstReporterIndex = testLoginCount

var reportedPosts = []struct {
	nickname string
	text     string
	reasons  []string
	age      time.Duration
}{
	{"coupon_king", "50% off every delivery order this week!! Message me for the code, first 100 people only.", []string{"spam", "spam", "spam", "other"}, 26 * time.Hour},
	{"솔직한입맛", "저녁 알바생 진짜 최악. 이름이랑 사는 동네 다 아니까 궁금하면 연락 주세요.", []string{"privacy", "offensive"}, 5 * time.Hour},
	{"picky_eater", "Waited 40 minutes for a lukewarm plate. Not coming back.", []string{"This is unfair, we were short of staff that day."}, 50 * time.Minute},
}

// fillModerationQueue leaves Euljiro, which the other screens show first, as it is.
func (seeder *seeder) fillModerationQueue(ctx context.Context) error {
	defer func() { seeder.setTime(time.Now()) }()
	subjects := slices.DeleteFunc(slices.Clone(seeder.restaurants), func(subject fictionalRestaurant) bool {
		return areas[subject.areaIndex].neighbourhoodID != "seongsu"
	})
	// The most compared restaurants come first, so that each original has more rankers than its duplicate.
	slices.SortStableFunc(subjects, func(left, right fictionalRestaurant) int {
		return right.rating.ComparisonCount - left.rating.ComparisonCount
	})
	if err := seeder.createReportedPosts(ctx, subjects[:3]); err != nil {
		return err
	}
	seeder.setTime(time.Now().Add(-9 * time.Hour))
	var duplicateIDs []uuid.UUID
	for _, original := range subjects[3:6] {
		duplicateID, err := seeder.createDuplicate(ctx, original)
		if err != nil {
			return err
		}
		duplicateIDs = append(duplicateIDs, duplicateID)
	}
	reports := []moderation.ReportDraft{
		{RestaurantID: subjects[6].id, Problem: moderation.ProblemClosed, Comment: "Shutters down since last month, and there's a For Lease sign."},
		{RestaurantID: subjects[7].id, Problem: moderation.ProblemWrongPin, Comment: "실제로는 길 건너 골목 안쪽 2층이에요."},
		{RestaurantID: duplicateIDs[0], Problem: moderation.ProblemDuplicate, DuplicateID: &subjects[3].id},
	}
	for index, report := range reports {
		seeder.setTime(time.Now().Add(time.Duration(3*index-8) * time.Hour))
		if err := seeder.services.Moderation.ReportRestaurant(ctx, seeder.diners[firstReporterIndex+index].id, report); err != nil {
			return err
		}
	}
	return seeder.services.Moderation.FindDuplicateCandidates(ctx)
}

func (seeder *seeder) createReportedPosts(ctx context.Context, subjects []fictionalRestaurant) error {
	for index, post := range reportedPosts {
		seeder.setTime(time.Now().Add(-post.age))
		postID, err := seeder.createPostByNewUser(ctx, post.nickname, subjects[index].id, post.text)
		if err != nil {
			return err
		}
		for offset, reason := range post.reasons {
			if err := seeder.services.Moderation.ReportPost(ctx, seeder.diners[firstReporterIndex+offset].id, postID, reason); err != nil {
				return err
			}
		}
	}
	return nil
}

func (seeder *seeder) createPostByNewUser(ctx context.Context, nickname string, restaurantID uuid.UUID, text string) (uuid.UUID, error) {
	author, err := seeder.services.Users.FindOrCreate(ctx, uuid.NewString()+"@example.com")
	if err != nil {
		return uuid.Nil, err
	}
	if _, err := seeder.services.Users.Update(ctx, author.ID, user.Update{Nickname: &nickname, HasAcceptedRules: new(true)}); err != nil {
		return uuid.Nil, err
	}
	visit, err := seeder.services.Ranking.CreateVisit(ctx, author.ID, restaurantID, ranking.VisitUpdate{Note: &text})
	if err != nil {
		return uuid.Nil, err
	}
	update := ranking.PositionUpdate{MutationID: uuid.New(), VisitID: visit.ID, ShouldCreatePost: true}
	if _, err := seeder.services.Ranking.UpdatePosition(ctx, author.ID, update); err != nil {
		return uuid.Nil, err
	}
	var post struct{ ID uuid.UUID }
	err = seeder.db.Session(ctx).Raw("SELECT id FROM posts WHERE visit_id = ?", visit.ID).Scan(&post).Error
	return post.ID, err
}

// createDuplicate adds original again, 15 m away and without the first space in its name. Two diners rank it last.
func (seeder *seeder) createDuplicate(ctx context.Context, original fictionalRestaurant) (uuid.UUID, error) {
	restaurantIDs, err := seeder.services.Restaurants.InsertRestaurants(ctx, []restaurant.Draft{{
		Name:     strings.Replace(original.name, " ", "", 1),
		Category: original.kind.category,
		Point:    geo.Point{Lat: original.point.Lat + 15.0/metresPerDegree, Lng: original.point.Lng},
		Address:  original.address,
	}})
	if err != nil {
		return uuid.Nil, err
	}
	duplicateID := restaurantIDs[0]
	for _, diner := range seeder.diners[firstReporterIndex : firstReporterIndex+2] {
		visit, err := seeder.services.Ranking.CreateVisit(ctx, diner.id, duplicateID, ranking.VisitUpdate{})
		if err != nil {
			return uuid.Nil, err
		}
		lastVisit := diner.ranking[len(diner.ranking)-1]
		comparison := ranking.Comparison{ID: uuid.New(), WinnerID: lastVisit.restaurant.id, LoserID: duplicateID}
		if err := seeder.services.Ranking.RecordComparison(ctx, diner.id, comparison); err != nil {
			return uuid.Nil, err
		}
		update := ranking.PositionUpdate{MutationID: uuid.New(), VisitID: visit.ID, Adjacency: ranking.Adjacency{PreviousVisitID: &lastVisit.id}}
		if _, err := seeder.services.Ranking.UpdatePosition(ctx, diner.id, update); err != nil {
			return uuid.Nil, err
		}
	}
	return duplicateID, nil
}
