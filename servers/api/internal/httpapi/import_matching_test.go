package httpapi_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/internal/matching"
	"matjjang.app/api/internal/searchtext"
	"matjjang.app/api/test/testserver"
)

func TestImportMatching_MatchesWithinFiftyMetresAndQueuesVisit(t *testing.T) {
	session := newImportSession(t)
	restaurantID := session.newOtherUser().addRestaurant("보슬비칼국수", moveNorthOfEuljiro(45))

	job := session.importGeoJSON(exportEntry{name: "보슬비 칼국수 본점", position: testserver.Euljiro})

	assert.Equal(t, &restaurantID, job.Items[0].MatchID)
	assert.Equal(t, openapi.ImportResult{AddedCount: 1}, session.confirmJob(job))
	assert.Equal(t, []uuid.UUID{restaurantID}, session.listVisitedRestaurantIDs("unranked"))
}

func TestImportMatching_SuggestsNearbyAndSimilarRestaurantsOnce(t *testing.T) {
	session := newImportSession(t)
	conflictingOutletID := session.addRestaurant("보슬비칼국수 2호점", moveNorthOfEuljiro(10))
	similarID := session.addRestaurant("보슬비칼국시", moveNorthOfEuljiro(240))
	containedID := session.addRestaurant("보슬", moveNorthOfEuljiro(-30))
	session.addRestaurant("보슬비칼국수", moveNorthOfEuljiro(-260))

	job := session.importGeoJSON(exportEntry{name: "보슬비칼국수 본점", position: testserver.Euljiro})

	assert.Equal(t, []uuid.UUID{conflictingOutletID, similarID, containedID}, job.Items[0].SuggestionIds)
	assert.Len(t, job.Restaurants, 3)
}

func TestImportMatching_UsesS2CellForFiftyMetreRule(t *testing.T) {
	session := newImportSession(t)
	restaurantID := session.addRestaurant("등불주점", moveNorthOfEuljiro(40))

	item := session.importListRow(exportEntry{name: "등불주점", position: testserver.Euljiro}).Items[0]

	assert.Equal(t, &restaurantID, item.MatchID)
}

func TestImportMatching_SuggestsWithinFifteenKilometresOfS2Cell(t *testing.T) {
	session := newImportSession(t)
	nearID := session.addRestaurant("등불주점", testserver.Euljiro)
	session.addRestaurant("등불주점", moveNorthOfEuljiro(-1000))

	item := session.importListRow(exportEntry{name: "등불주점", position: moveNorthOfEuljiro(14_500)}).Items[0]

	assert.Equal(t, []uuid.UUID{nearID}, item.SuggestionIds)
}

func TestImportMatching_NeverMatchesOnNameAlone(t *testing.T) {
	session := newImportSession(t)
	restaurantID := session.addRestaurant("등불주점", testserver.Euljiro)

	item := session.importNames("등불주점").Items[0]

	assert.Nil(t, item.MatchID)
	assert.Equal(t, []uuid.UUID{restaurantID}, item.SuggestionIds)
}

func TestImportMatching_MatchesProviderIDWithinFifteenKilometres(t *testing.T) {
	session := newImportSession(t)
	restaurantID := session.addRestaurant("등불주점", testserver.Euljiro)
	session.confirmJob(session.importGeoJSON(exportEntry{name: "등불주점", position: testserver.Euljiro, providerID: 7}))
	other := session.newOtherUser()

	near := other.importListRow(exportEntry{name: "Lantern Pub", position: moveNorthOfEuljiro(14_000), providerID: 7}).Items[0]
	far := other.importListRow(exportEntry{name: "Lantern Pub", position: moveNorthOfEuljiro(16_000), providerID: 7}).Items[0]

	assert.Equal(t, &restaurantID, near.MatchID)
	assert.Nil(t, far.MatchID)
}

func TestImportMatching_RemembersManualLinkForThatUserAlone(t *testing.T) {
	session := newImportSession(t)
	restaurantID := session.addRestaurant("등불주점", testserver.Euljiro)
	entry := exportEntry{name: "Lantern Pub", position: moveNorthOfEuljiro(500), providerID: 7}
	job := session.importGeoJSON(entry)
	session.decideFirstItem(job, testserver.JSON{"action": "link", "restaurantId": restaurantID})
	session.confirmJob(job)

	assert.Equal(t, &restaurantID, session.importGeoJSON(entry).Items[0].MatchID)
	assert.Nil(t, session.newOtherUser().importGeoJSON(entry).Items[0].MatchID)
}

func TestImportMatching_HidesAnotherUsersUnrankedRestaurant(t *testing.T) {
	session := newImportSession(t)
	entry := exportEntry{name: "엄마랑 갔던 국수집", position: testserver.Euljiro, providerID: 7}
	session.confirmJob(session.importGeoJSON(entry))
	other := session.newOtherUser()

	for _, job := range []openapi.ImportJob{other.importGeoJSON(entry), other.importNames(entry.name)} {
		assert.Nil(t, job.Items[0].MatchID)
		assert.Empty(t, job.Items[0].SuggestionIds)
	}
}

func TestImportMatching_FollowsMergeMadeDuringReview(t *testing.T) {
	session := newImportSession(t)
	duplicateID, survivorID := session.addRestaurant("등불주점", testserver.Euljiro), session.addRestaurant("Lantern Pub", testserver.Euljiro)
	job := session.importGeoJSON(exportEntry{name: "등불주점", position: testserver.Euljiro})
	session.server.ExecuteSQL("UPDATE restaurants SET merged_into = ? WHERE id = ?", survivorID, duplicateID)

	session.confirmJob(job)

	assert.Equal(t, []uuid.UUID{survivorID}, session.listVisitedRestaurantIDs("unranked"))
}

func TestImportMatching_NameQuerySelectsEverySimilarName(t *testing.T) {
	server := newImportSession(t).server
	fragment := rapid.StringOfN(rapid.RuneFrom([]rune("국수밥집점abcdefg12 ")), 0, 3, -1)

	rapid.Check(t, func(t *rapid.T) {
		fragments := rapid.SliceOfN(fragment, 1, 12).Draw(t, "fragments")
		var name, editedName string
		for _, text := range fragments {
			name += text
			if rapid.IntRange(0, 5).Draw(t, "edit") == 5 {
				text = fragment.Draw(t, "replacement")
			}
			editedName += text
		}
		if matching.ComputeSimilarity(name, editedName) < 0.8 {
			t.Skip("names are not similar")
		}

		isSelected := testserver.QuerySQL[bool](server, "SELECT name_index_terms(?, ?) @@ ANY(CAST(? AS tsquery[]))",
			matching.NormalizeName(editedName), searchtext.Normalize(editedName), pq.Array(matching.BuildNameQueries(name)))

		require.True(t, isSelected, "%q does not select %q", name, editedName)
	})
}
