package faults_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/test/tcpproxy"
	"matjjang.app/api/test/testserver"
)

func TestConnectionPoolExhaustion_AnswersUnavailableThenRecovers(t *testing.T) {
	t.Parallel()
	d, _ := startDeployment(t)
	// There are more requests than connections, so some wait in PostgreSQL and the others for the pool.
	sendComparison, winnerID := d.prepareComparison()
	unblock := d.blockWrites("restaurants")
	var responses []<-chan *testserver.Response
	for range 2 * maxConnectionCount {
		responses = append(responses, startAsync(t, sendComparison))
	}

	for _, response := range responses {
		(<-response).AssertError(http.StatusServiceUnavailable, openapi.ErrorCodeUnavailable)
	}
	unblock()
	sendComparison().RequireSuccess()

	assert.Equal(t, 1516.0, d.getElo(winnerID))
}

func TestDatabaseOutage_UnderLoadAppliesEachMutationOnce(t *testing.T) {
	t.Parallel()
	d, _ := startDeployment(t)
	load := d.startQueueLoad()

	for range 5 {
		load.waitForComparisons(8)
		d.databaseProxy.SetMode(tcpproxy.ModeDrop)
		load.waitForStatus(http.StatusServiceUnavailable, 2*userCount)
		d.databaseProxy.SetMode(tcpproxy.ModeForward)
	}

	load.assertAppliedOnce(http.StatusServiceUnavailable)
}

func TestDatabaseOutage_FailsReadinessButNotHealth(t *testing.T) {
	t.Parallel()
	d, replica := startDeployment(t)

	d.databaseProxy.SetMode(tcpproxy.ModeDrop)
	d.NewGuest().Get("/readyz").AssertError(http.StatusServiceUnavailable, openapi.ErrorCodeUnavailable)
	d.NewGuest().Get("/healthz").RequireSuccess()

	d.databaseProxy.SetMode(tcpproxy.ModeForward)
	assert.NoError(t, replica.WaitUntilReady(t.Context()))
}

func TestDatabaseOutage_SignsNobodyOut(t *testing.T) {
	t.Parallel()
	d, _ := startDeployment(t)
	tokens := testserver.Decode[openapi.SignInResult](d.verifyCode(email, d.receiveCode(email)))

	d.databaseProxy.SetMode(tcpproxy.ModeDrop)
	response := d.NewGuest().Post("/auth/refresh", testserver.JSON{"refreshToken": tokens.RefreshToken})

	response.AssertError(http.StatusServiceUnavailable, openapi.ErrorCodeUnavailable)
}
