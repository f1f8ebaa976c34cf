package contract_test

import (
	"math"
	"net/http"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/test/testserver"
)

const sqlAndMarkupText = `'); SELECT 1; -- ? @id $1 %_\ <b>&amp;"`

var badStrings = []string{
	"", " ", "a\x00b", "\xff\xfe", "NaN", "Infinity", "-1", "1e999", "99999999999999999999", "NaN,NaN,NaN,NaN",
	uuid.Nil.String(), sqlAndMarkupText, strings.Repeat("가", 5000), strings.Repeat("\ufdfa", 100),
}

func listBadJSONValues() []any {
	values := []any{nil, true, -1, 0.5, 1e300, math.MaxInt32 + 1, math.MaxInt64, []any{}, []any{nil}, testserver.JSON{"lat": "NaN"}}
	for _, text := range badStrings {
		values = append(values, text, []any{text})
	}
	return values
}

func TestEveryOperation_AnswersBadInputWithoutServerError(t *testing.T) {
	t.Parallel()
	runForEachOperation(t, func(t *testing.T, server *testserver.Server, f fixture, operationKey string, operation *openapi3.Operation) {
		checkChange := func(name string, value any, change func(request)) {
			changed := buildRequest(t, f, operationKey)
			change(changed)
			response := changed.sendAs(changed.getAllowedClient(server, f))
			assert.Less(t, response.Code, http.StatusInternalServerError, "%s = %.40q", name, value)
		}

		for _, text := range badStrings {
			for _, parameter := range operation.Parameters {
				name := parameter.Value.Name
				if parameter.Value.In == openapi3.ParameterInPath {
					checkChange(name, text, func(changed request) { changed.pathValues[name] = text })
				} else {
					checkChange(name, text, func(changed request) { changed.queryValues.Set(name, text) })
				}
			}
			for name := range getBodyFields(operation, "multipart/form-data") {
				checkChange(name, text, func(changed request) {
					delete(changed.form, "names")
					changed.form[name] = text
				})
			}
		}
		for _, value := range listBadJSONValues() {
			for name := range getBodyFields(operation, "application/json") {
				checkChange(name, value, func(changed request) { changed.body[name] = value })
			}
		}
		processImportJobs(t, server)
	})
}

func getBodyFields(operation *openapi3.Operation, contentType string) openapi3.Schemas {
	if operation.RequestBody == nil || operation.RequestBody.Value.Content[contentType] == nil {
		return nil
	}
	return operation.RequestBody.Value.Content[contentType].Schema.Value.Properties
}

func TestJSONBody_IsLimitedToOneMegabyte(t *testing.T) {
	t.Parallel()
	response := testserver.New(t).CreateUser().Patch("/me", testserver.JSON{"nickname": strings.Repeat("a", 1<<20)})

	response.AssertError(http.StatusRequestEntityTooLarge, openapi.ErrorCodeBodyTooLarge)
}

func TestJSONBody_RejectsMalformedJSON(t *testing.T) {
	t.Parallel()
	response := testserver.New(t).CreateUser().Send(http.MethodPatch, "/me", "application/json", strings.NewReader(`{"nickname":`))

	response.AssertError(http.StatusBadRequest, openapi.ErrorCodeInvalidRequest)
}

func TestUserText_ComesBackUnchanged(t *testing.T) {
	t.Parallel()
	diner := testserver.New(t).CreateUser()
	const nickname = `<b>';--?@id%`
	diner.Patch("/me", testserver.JSON{"nickname": nickname}).RequireSuccess()
	creation := openapi.RestaurantCreation{
		Name: sqlAndMarkupText, Address: sqlAndMarkupText, Category: openapi.CategoryBar, Lat: testserver.Euljiro.Lat, Lng: testserver.Euljiro.Lng,
	}
	restaurantID := testserver.Decode[openapi.CreatedResource](diner.Post("/restaurants", creation)).ID
	diner.RankWithPost(openapi.VisitCreation{RestaurantID: restaurantID, Note: new(sqlAndMarkupText)})

	post := testserver.Decode[openapi.PostPage](diner.Get("/feed")).Posts[0]

	expected := []string{nickname, sqlAndMarkupText, sqlAndMarkupText, sqlAndMarkupText}
	assert.Equal(t, expected, []string{post.Author.Nickname, post.Restaurant.Name, post.Restaurant.Address, post.Text})
}
