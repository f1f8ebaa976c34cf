package faults_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/test/testserver"
)

const (
	importItemCount = 50
	featureFormat   = `{
		"geometry": {"type": "Point", "coordinates": [%f, %f]},
		"properties": {"google_maps_url": "http://maps.google.com/?cid=%[3]d", "location": {"name": "칼국수 %[3]d"}}
	}`
)

// createImport uploads a Google export of importItemCount restaurants and returns the job's path.
func createImport(diner *testserver.Client) string {
	features := make([]string, importItemCount)
	for index := range features {
		point := testserver.MoveNorth(testserver.Euljiro, float64(index)*100)
		features[index] = fmt.Sprintf(featureFormat, point.Lng, point.Lat, index+1)
	}
	export := `{"type": "FeatureCollection", "features": [` + strings.Join(features, ",") + `]}`
	response := diner.PostForm("/imports", map[string]string{"source": "google"}, []byte(export))
	return "/imports/" + testserver.Decode[openapi.CreatedResource](response).ID.String()
}

func waitForImport(t *testing.T, diner *testserver.Client, importPath string) (job openapi.ImportJob) {
	waitUntil(t, "the import is parsed", func() bool {
		job = testserver.Decode[openapi.ImportJob](diner.Get(importPath))
		return job.Status != openapi.ImportStatusParsing
	})
	return job
}

func TestKill_UnderLoadAppliesEachMutationOnce(t *testing.T) {
	t.Parallel()
	d, replica := startDeployment(t)
	load := d.startQueueLoad()

	for range 3 {
		load.waitForComparisons(15)
		d.killReplica(replica)
		load.waitForStatus(http.StatusBadGateway, 1)
		replica = d.startReplica()
	}

	load.assertAppliedOnce(http.StatusBadGateway)
}

func TestKill_BeforeRatingUpdateLetsRetryApplyComparison(t *testing.T) {
	t.Parallel()
	d, replica := startDeployment(t)
	sendComparison, winnerID := d.prepareComparison()
	unblock := d.blockWrites("restaurants")
	response := startAsync(t, sendComparison)
	d.waitUntilWriteIsBlocked()

	d.killReplica(replica)
	require.Equal(t, http.StatusBadGateway, (<-response).Code)
	unblock()
	d.startReplica()
	sendComparison().RequireSuccess()

	assert.Equal(t, 1516.0, d.getElo(winnerID))
}

func TestKill_AfterCommitLetsRetryChangeNothing(t *testing.T) {
	t.Parallel()
	d, replica := startDeployment(t)
	sendComparison, winnerID := d.prepareComparison()
	sendComparison().RequireSuccess()

	d.killReplica(replica)
	d.startReplica()
	sendComparison().RequireSuccess()

	assert.Equal(t, 1516.0, d.getElo(winnerID))
	assert.Equal(t, 1, testserver.QuerySQL[int](d.Server, "SELECT count(*) FROM comparisons"))
}

func TestKill_DuringImportResumesJob(t *testing.T) {
	t.Parallel()
	d, replica := startDeployment(t)
	diner := d.CreateUser()
	unblock := d.blockWrites("import_items")
	importPath := createImport(diner)
	d.waitUntilWriteIsBlocked()

	d.killReplica(replica)
	unblock()
	d.startReplica()

	actual := waitForImport(t, diner, importPath)
	assert.Equal(t, openapi.ImportStatusReview, actual.Status)
	assert.Len(t, actual.Items, importItemCount)
}

func TestKill_DuringImportConfirmationLetsRetryAddEachItemOnce(t *testing.T) {
	t.Parallel()
	d, replica := startDeployment(t)
	diner := d.CreateUser()
	importPath := createImport(diner)
	waitForImport(t, diner, importPath)
	confirmImport := func() *testserver.Response { return diner.Post(importPath+"/confirm", nil) }
	unblock := d.blockWrites("visits")
	response := startAsync(t, confirmImport)
	d.waitUntilWriteIsBlocked()

	d.killReplica(replica)
	require.Equal(t, http.StatusBadGateway, (<-response).Code)
	unblock()
	d.startReplica()
	confirmImport().RequireSuccess()

	assert.Equal(t, importItemCount, testserver.QuerySQL[int](d.Server, "SELECT count(*) FROM restaurants"))
	assert.Equal(t, importItemCount, testserver.QuerySQL[int](d.Server, "SELECT count(*) FROM visits"))
}
