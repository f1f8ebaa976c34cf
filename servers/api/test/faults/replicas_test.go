package faults_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/test/testdatabase"
	"matjjang.app/api/test/testserver"
)

// startTwoReplicas returns a deployment in which consecutive requests reach different replicas.
func startTwoReplicas(t *testing.T) *deployment {
	d, firstReplica := startDeployment(t)
	d.balancer.setReplicas(firstReplica, d.startReplica())
	return d
}

func (d *deployment) runSubcommandTwiceAtOnce(name string) {
	otherResult := startAsync(d.t, func() error { return d.runSubcommand(name) })
	require.NoError(d.t, d.runSubcommand(name))
	require.NoError(d.t, <-otherResult)
}

func TestTwoReplicas_ApplyEachMutationOnceWhenOneIsKilled(t *testing.T) {
	t.Parallel()
	d, firstReplica := startDeployment(t)
	secondReplica := d.startReplica()
	d.balancer.setReplicas(firstReplica, secondReplica)
	load := d.startQueueLoad()

	load.waitForComparisons(userCount * comparisonsPerUser * 2 / 3)
	d.killReplica(firstReplica)
	load.waitForStatus(http.StatusBadGateway, 1)
	d.balancer.setReplicas(secondReplica)

	load.assertAppliedOnce(http.StatusBadGateway)
}

func TestTwoReplicas_ApplySimultaneousRepeatsOnce(t *testing.T) {
	t.Parallel()
	d := startTwoReplicas(t)
	sendComparison, winnerID := d.prepareComparison()

	otherResponse := startAsync(t, sendComparison)
	sendComparison().RequireSuccess()
	(<-otherResponse).RequireSuccess()

	assert.Equal(t, 1516.0, d.getElo(winnerID))
}

func TestTwoReplicas_ShareSignInCodes(t *testing.T) {
	t.Parallel()
	d := startTwoReplicas(t)
	code := d.receiveCode(email)

	d.verifyCode(email, code).RequireSuccess()

	d.verifyCode(email, code).AssertError(http.StatusBadRequest, openapi.ErrorCodeCodeExpired)
}

func TestTwoReplicas_ProcessEachImportOnce(t *testing.T) {
	t.Parallel()
	d := startTwoReplicas(t)
	diner := d.CreateUser()

	for _, importPath := range []string{createImport(diner), createImport(diner), createImport(diner), createImport(diner)} {
		assert.Len(t, waitForImport(t, diner, importPath).Items, importItemCount)
	}

	assert.Equal(t, []int{1, 1, 1, 1}, testserver.QuerySQL[[]int](d.Server, "SELECT attempt_count FROM import_jobs"))
}

func TestTwoReplicas_RunEachScheduledJobOnce(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	var expected []any
	for _, job := range d.Scheduler.Jobs {
		expected = append(expected, job.Name)
	}

	d.runSubcommandTwiceAtOnce("run-jobs")

	var actual []any
	for _, record := range d.listLogRecords("scheduled job completed") {
		actual = append(actual, record["job"])
	}
	assert.ElementsMatch(t, expected, actual)
}

func TestTwoReplicas_ApplyEachMigrationOnce(t *testing.T) {
	t.Parallel()
	const versionsQuery = "SELECT version_id FROM goose_db_version ORDER BY id"
	d := newDeployment(t)
	d.settings.DatabaseURL = testdatabase.CreateEmpty(t)

	d.runSubcommandTwiceAtOnce("migrate")

	migratedServer := testserver.NewWithDatabase(t, testdatabase.OpenURL(t, d.settings.DatabaseURL))
	assert.Equal(t, testserver.QuerySQL[[]int](d.Server, versionsQuery), testserver.QuerySQL[[]int](migratedServer, versionsQuery))
}
