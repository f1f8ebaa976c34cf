package contract_test

import (
	"net/http"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/test/testserver"
)

func TestEveryOperation_AdmitsOnlyTheRightCaller(t *testing.T) {
	t.Parallel()
	runForEachOperation(t, func(t *testing.T, server *testserver.Server, f fixture, operationKey string, _ *openapi3.Operation) {
		request := buildRequest(t, f, operationKey)

		if request.access != guestAccess {
			request.sendAs(server.NewGuest()).AssertError(http.StatusUnauthorized, openapi.ErrorCodeUnauthenticated)
			request.sendAs(server.NewTokenClient("invalid")).AssertError(http.StatusUnauthorized, openapi.ErrorCodeUnauthenticated)
		}
		if request.access == moderatorAccess {
			request.sendAs(f.owner).AssertError(http.StatusForbidden, openapi.ErrorCodeForbidden)
		}
		if request.access == ownerAccess {
			assert.Contains(t, []int{http.StatusForbidden, http.StatusNotFound}, request.sendAs(f.otherUser).Code)
			assert.Contains(t, []int{http.StatusForbidden, http.StatusNotFound}, request.sendAs(f.moderator).Code)
		}

		response := request.sendAs(request.getAllowedClient(server, f))
		if request.access == ownerAccess {
			response.RequireSuccess()
		}
		assert.NotContains(t, []int{http.StatusUnauthorized, http.StatusForbidden, http.StatusInternalServerError}, response.Code, response.Body.String())
	})
}

func TestInvalidToken_IsReportedBeforeInvalidBody(t *testing.T) {
	t.Parallel()
	response := testserver.New(t).NewTokenClient("invalid").Post("/comparisons", testserver.JSON{})

	response.AssertError(http.StatusUnauthorized, openapi.ErrorCodeUnauthenticated)
}
