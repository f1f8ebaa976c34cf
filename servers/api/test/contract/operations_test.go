package contract_test

import (
	"net/url"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/test/testdatabase"
	"matjjang.app/api/test/testserver"
)

// access is the least that a caller needs for an operation.
type access int

const (
	guestAccess access = iota
	dinerAccess
	ownerAccess
	moderatorAccess
)

// example is an operation's access rule and a well-formed request. id replaces {id} in the path.
type example struct {
	access access
	id     uuid.UUID
	query  string
	body   testserver.JSON
	form   map[string]string
}

// buildExamples returns an example for each "METHOD /path" of openapi.yaml.
func buildExamples(f fixture) map[string]example {
	const area = "lat=37.5663&lng=126.991"
	position := testserver.JSON{"lat": 37.5663, "lng": 126.991}
	unknownID := uuid.New()
	return map[string]example{
		"GET /healthz":                {},
		"GET /readyz":                 {},
		"POST /auth/request-code":     {body: testserver.JSON{"email": f.owner.Email}},
		"POST /auth/verify":           {body: testserver.JSON{"email": f.owner.Email, "code": "000000"}},
		"POST /auth/refresh":          {body: testserver.JSON{"refreshToken": f.refreshToken}},
		"POST /auth/sign-out":         {body: testserver.JSON{"refreshToken": f.refreshToken}},
		"GET /media/{fileName}":       {},
		"GET /home":                   {query: area},
		"GET /dishes":                 {},
		"GET /restaurants":            {query: area},
		"GET /restaurants/{id}":       {id: f.restaurantID},
		"GET /restaurants/{id}/posts": {id: f.restaurantID},
		"GET /search":                 {query: "q=guksu&" + area},
		"GET /map":                    {query: "bbox=126,37,128,38"},
		"GET /neighbourhoods":         {},
		"GET /users/{id}":             {id: f.owner.UserID},

		"GET /me":                            {access: dinerAccess},
		"PATCH /me":                          {access: dinerAccess, body: testserver.JSON{}},
		"DELETE /me":                         {access: dinerAccess},
		"POST /media":                        {access: dinerAccess, form: map[string]string{"file": "text"}},
		"POST /restaurants":                  {access: dinerAccess, body: testserver.JSON{"name": "Noeul", "category": "bar", "lat": 37.5663, "lng": 126.991, "address": ""}},
		"GET /restaurant-duplicates":         {access: dinerAccess, query: "name=Noeul&" + area},
		"GET /favourites":                    {access: dinerAccess},
		"PUT /favourites/{id}":               {access: dinerAccess, id: f.restaurantID},
		"DELETE /favourites/{id}":            {access: dinerAccess, id: f.restaurantID},
		"GET /visits":                        {access: dinerAccess},
		"POST /visits":                       {access: dinerAccess, body: testserver.JSON{"restaurantId": f.restaurantID}},
		"POST /imports":                      {access: dinerAccess, form: map[string]string{"source": "naver", "names": "Noeul"}},
		"GET /imports":                       {access: dinerAccess},
		"GET /pending-import-items":          {access: dinerAccess},
		"POST /pending-import-items/rematch": {access: dinerAccess},
		"GET /twins":                         {access: dinerAccess},
		"GET /users/{id}/follows":            {access: dinerAccess, id: f.otherUser.UserID, query: "relation=followers"},
		"GET /follow-suggestions":            {access: dinerAccess},
		"PUT /follows/{id}":                  {access: dinerAccess, id: f.otherUser.UserID},
		"DELETE /follows/{id}":               {access: dinerAccess, id: f.otherUser.UserID},
		"GET /blocks":                        {access: dinerAccess},
		"PUT /blocks/{id}":                   {access: dinerAccess, id: f.otherUser.UserID},
		"DELETE /blocks/{id}":                {access: dinerAccess, id: f.otherUser.UserID},
		"GET /feed":                          {access: dinerAccess},
		"PUT /posts/{id}/like":               {access: dinerAccess, id: f.postID},
		"DELETE /posts/{id}/like":            {access: dinerAccess, id: f.postID},
		"POST /posts/{id}/report":            {access: dinerAccess, id: f.postID, body: testserver.JSON{"reason": "spam"}},
		"POST /restaurants/{id}/report":      {access: dinerAccess, id: f.restaurantID, body: testserver.JSON{"problem": "closed"}},

		"PATCH /visits/{id}":                       {access: ownerAccess, id: f.visitID, body: testserver.JSON{"note": "Good"}},
		"DELETE /visits/{id}":                      {access: ownerAccess, id: f.visitID},
		"PUT /visits/{id}/position":                {access: ownerAccess, id: f.visitID, body: testserver.JSON{"mutationId": uuid.New(), "fallbackIndex": 0, "shouldCreatePost": false}},
		"POST /comparisons":                        {access: ownerAccess, body: testserver.JSON{"id": uuid.New(), "winnerId": f.restaurantID, "loserId": f.otherRestaurantID, "tie": false}},
		"DELETE /posts/{id}":                       {access: ownerAccess, id: f.postID},
		"GET /imports/{id}":                        {access: ownerAccess, id: f.importID},
		"DELETE /imports/{id}":                     {access: ownerAccess, id: f.importID},
		"PATCH /imports/{id}/items":                {access: ownerAccess, id: f.importID, body: testserver.JSON{"decisions": []any{testserver.JSON{"index": 0, "action": "select"}}}},
		"POST /imports/{id}/accept-suggestions":    {access: ownerAccess, id: f.importID},
		"POST /imports/{id}/confirm":               {access: ownerAccess, id: f.importID},
		"POST /imports/{id}/items/{index}/resolve": {access: ownerAccess, id: f.importID, body: testserver.JSON{"position": position}},

		"GET /moderation/queue":                              {access: moderatorAccess},
		"GET /moderation/suspensions":                        {access: moderatorAccess},
		"POST /moderation/posts/{id}/hide":                   {access: moderatorAccess, id: f.postID},
		"POST /moderation/posts/{id}/dismiss":                {access: moderatorAccess, id: f.postID},
		"POST /moderation/restaurant-reports/{id}/dismiss":   {access: moderatorAccess, id: unknownID},
		"POST /moderation/duplicate-candidates/{id}/dismiss": {access: moderatorAccess, id: unknownID},
		"GET /moderation/merge":                              {access: moderatorAccess, query: "survivorId=" + f.restaurantID.String() + "&duplicateId=" + f.otherRestaurantID.String()},
		"POST /moderation/merge":                             {access: moderatorAccess, body: testserver.JSON{"survivorId": f.restaurantID, "duplicateId": f.otherRestaurantID}},
		"PATCH /moderation/restaurants/{id}":                 {access: moderatorAccess, id: f.restaurantID, body: testserver.JSON{"isClosed": false}},
		"PUT /moderation/suspensions/{id}":                   {access: moderatorAccess, id: f.otherUser.UserID},
		"DELETE /moderation/suspensions/{id}":                {access: moderatorAccess, id: f.otherUser.UserID},
	}
}

// request is a call of one operation, whose parts a test may replace.
type request struct {
	example
	method, pathTemplate string
	pathValues           map[string]string
	queryValues          url.Values
}

func buildRequest(t *testing.T, f fixture, operationKey string) request {
	operationExample, hasExample := buildExamples(f)[operationKey]
	require.True(t, hasExample, "%s needs an access rule in buildExamples", operationKey)
	queryValues, err := url.ParseQuery(operationExample.query)
	require.NoError(t, err)
	method, pathTemplate, _ := strings.Cut(operationKey, " ")
	pathValues := map[string]string{"id": operationExample.id.String(), "index": "0", "fileName": strings.TrimPrefix(f.photoURL, "/media/")}
	return request{example: operationExample, method: method, pathTemplate: pathTemplate, pathValues: pathValues, queryValues: queryValues}
}

func (r request) sendAs(client *testserver.Client) *testserver.Response {
	path := r.pathTemplate
	for name, value := range r.pathValues {
		path = strings.Replace(path, "{"+name+"}", url.PathEscape(value), 1)
	}
	path += "?" + r.queryValues.Encode()
	switch {
	case r.form != nil:
		return client.PostForm(path, r.form, nil)
	case r.body != nil:
		return client.SendJSON(r.method, path, r.body)
	default:
		return client.SendJSON(r.method, path, nil)
	}
}

// getAllowedClient returns a caller with just the access that the operation needs.
func (r request) getAllowedClient(server *testserver.Server, f fixture) *testserver.Client {
	return map[access]*testserver.Client{
		guestAccess: server.NewGuest(), dinerAccess: f.owner, ownerAccess: f.owner, moderatorAccess: f.moderator,
	}[r.access]
}

// runForEachOperation runs check as a subtest for each operation in openapi.yaml, on a new fixture.
func runForEachOperation(t *testing.T, check func(t *testing.T, server *testserver.Server, f fixture, operationKey string, operation *openapi3.Operation)) {
	spec, err := openapi.GetSpec()
	require.NoError(t, err)
	db := testdatabase.Open(t)
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			t.Run(operation.OperationID, func(t *testing.T) {
				server := testserver.NewWithDatabase(t, db)
				check(t, server, newFixture(t, server), method+" "+path, operation)
			})
		}
	}
}
