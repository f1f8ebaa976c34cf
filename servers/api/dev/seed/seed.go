// Package seed fills a database with fictional restaurants and diners.
// Their ratings, tags, badges and similar users come from the real rules.
package seed

import (
	"context"
	"fmt"
	"math/rand/v2"
	"time"

	"matjjang.app/api/dev/fakeproviders"
	"matjjang.app/api/internal/database"
	"matjjang.app/api/internal/httpapi"
	"matjjang.app/api/internal/ranking"
	"matjjang.app/api/internal/restaurant"
	"matjjang.app/api/internal/user"
)

type seeder struct {
	db          *database.DB
	services    httpapi.Services
	setTime     func(time.Time)
	random      *rand.Rand
	restaurants []fictionalRestaurant
	diners      []*fictionalDiner
	visits      []*fictionalVisit
}

// FillIfEmpty seeds a database that has no users, in one transaction. setTime must move the services' clock.
func FillIfEmpty(ctx context.Context, db *database.DB, services httpapi.Services, setTime func(time.Time)) error {
	var hasUsers bool
	if err := db.Session(ctx).Raw("SELECT EXISTS (SELECT FROM users)").Scan(&hasUsers).Error; err != nil || hasUsers {
		return err
	}
	fmt.Println("Seeding fictional restaurants and diners...")
	seeder := &seeder{db: db, services: services, setTime: setTime, random: rand.New(rand.NewPCG(1, 1))}
	steps := []func(context.Context) error{
		seeder.createRestaurants, seeder.createDiners, seeder.storeHistory, seeder.storeRatings, seeder.awardBadges,
		seeder.createPosts, seeder.likePosts, seeder.followDiners, seeder.fillModerationQueue, seeder.fillTestLogins,
		services.Similarity.RecomputeAll,
	}
	return db.RunInTransaction(ctx, func(ctx context.Context) error {
		for _, step := range steps {
			if err := step(ctx); err != nil {
				return fmt.Errorf("seed database: %w", err)
			}
		}
		return db.Session(ctx).Exec("ANALYZE").Error
	})
}

func (seeder *seeder) createRestaurants(ctx context.Context) error {
	for areaIndex, area := range areas {
		neighbourhood, err := seeder.services.Neighbourhoods.Get(ctx, area.neighbourhoodID)
		if err != nil {
			return err
		}
		seeder.restaurants = append(seeder.restaurants, generateRestaurants(seeder.random, areaIndex, neighbourhood.Center)...)
	}
	for _, known := range fakeproviders.KnownRestaurants {
		seeder.restaurants = append(seeder.restaurants, fictionalRestaurant{
			name: known.Name, address: areas[0].streetKo, point: known.Position, kind: findKind(known.Category),
		})
	}

	drafts := make([]restaurant.Draft, len(seeder.restaurants))
	for index, generated := range seeder.restaurants {
		drafts[index] = restaurant.Draft{Name: generated.name, Category: generated.kind.category, Point: generated.point, Address: generated.address}
	}
	restaurantIDs, err := seeder.services.Restaurants.InsertRestaurants(ctx, drafts)
	for index, restaurantID := range restaurantIDs {
		seeder.restaurants[index].id = restaurantID
		seeder.restaurants[index].rating = ranking.Rating{Elo: ranking.InitialElo}
	}
	return err
}

func (seeder *seeder) createDiners(ctx context.Context) error {
	for index := range dinerCount {
		seeder.diners = append(seeder.diners, generateDiner(seeder.random, index, seeder.restaurants))
	}
	seeder.diners[0].email, seeder.diners[1].email = DinerEmail, ModeratorEmail
	for _, diner := range seeder.diners {
		account, err := seeder.services.Users.FindOrCreate(ctx, diner.email)
		if err != nil {
			return err
		}
		diner.id = account.ID
		if _, err := seeder.services.Users.Update(ctx, diner.id, user.Update{Nickname: &diner.nickname, HasAcceptedRules: new(true)}); err != nil {
			return err
		}
	}
	return seeder.services.Users.GrantModerator(ctx, ModeratorEmail)
}
