package httpapi_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/test/testserver"
)

func createSharedRestaurants(client *testserver.Client, count int) []uuid.UUID {
	restaurantIDs := make([]uuid.UUID, count)
	for index := range restaurantIDs {
		point := testserver.MoveNorth(testserver.Euljiro, float64(index)*20)
		restaurantIDs[index] = client.CreateRestaurant(fmt.Sprintf("Restaurant %d", index), openapi.CategoryKorean, point)
	}
	return restaurantIDs
}

func createRankingUser(server *testserver.Server, restaurantIDs ...uuid.UUID) *testserver.Client {
	client := server.CreateUser()
	client.RankRestaurants(restaurantIDs...)
	return client
}

func createAuthorPost(author *testserver.Client) uuid.UUID {
	return author.RankWithPost(openapi.VisitCreation{RestaurantID: createSharedRestaurants(author, 1)[0]})
}

func recomputeSimilarity(t *testing.T, server *testserver.Server) {
	t.Helper()
	require.NoError(t, server.Services.Similarity.RecomputeAll(t.Context()))
}

func followUser(follower, followee *testserver.Client) {
	follower.Put("/follows/"+followee.UserID.String(), nil).RequireSuccess()
}

func blockUser(blocker, blocked *testserver.Client) {
	blocker.Put("/blocks/"+blocked.UserID.String(), nil).RequireSuccess()
}

func fetchSimilarityOverview(viewer *testserver.Client) openapi.SimilarityOverview {
	return testserver.Decode[openapi.SimilarityOverview](viewer.Get("/twins"))
}

func fetchProfile(viewer, subject *testserver.Client) openapi.Profile {
	return testserver.Decode[openapi.Profile](viewer.Get("/users/" + subject.UserID.String()))
}

func fetchFeed(viewer *testserver.Client) []openapi.Post {
	return testserver.Decode[openapi.PostPage](viewer.Get("/feed")).Posts
}

func collectIDs[Item any](items []Item, getID func(Item) uuid.UUID) []uuid.UUID {
	var ids []uuid.UUID
	for _, item := range items {
		ids = append(ids, getID(item))
	}
	return ids
}

func listPostIDs(posts []openapi.Post) []uuid.UUID {
	return collectIDs(posts, func(post openapi.Post) uuid.UUID { return post.ID })
}

func listSimilarUserIDs(viewer *testserver.Client) []uuid.UUID {
	return collectIDs(fetchSimilarityOverview(viewer).SimilarUsers, func(similarUser openapi.SimilarUser) uuid.UUID { return similarUser.User.ID })
}

func listUserIDs(page openapi.UserPage) []uuid.UUID {
	return collectIDs(page.Users, func(item openapi.UserListItem) uuid.UUID { return item.User.ID })
}
