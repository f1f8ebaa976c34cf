package httpapi_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/golang/geo/s2"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/dev/fakeproviders"
	"matjjang.app/api/internal/application"
	"matjjang.app/api/internal/geo"
	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/test/testserver"
)

// importSession is one user who imports on a test server.
type importSession struct {
	*testserver.Client
	t      *testing.T
	server *testserver.Server
}

// exportEntry is an entry of a generated Google export. A providerID of 0 is no id.
type exportEntry struct {
	name       string
	position   geo.Point
	providerID int
}

func withImportHTTPClient(httpClient *http.Client) testserver.Option {
	return func(dependencies *application.Dependencies) { dependencies.ImportHTTPClient = httpClient }
}

// newImportSession marks t as parallel. The server uses the fake providers unless options replace them.
func newImportSession(t *testing.T, options ...testserver.Option) importSession {
	t.Helper()
	t.Parallel()
	server := testserver.New(t, append([]testserver.Option{withImportHTTPClient(fakeproviders.NewClient(0))}, options...)...)
	return importSession{Client: server.CreateUser(), t: t, server: server}
}

func (session importSession) newOtherUser() importSession {
	return importSession{Client: session.server.CreateUser(), t: session.t, server: session.server}
}

func moveNorthOfEuljiro(distanceM float64) geo.Point {
	return testserver.MoveNorth(testserver.Euljiro, distanceM)
}

func readImportSample(t *testing.T, provider, fileName string) []byte {
	t.Helper()
	content, err := os.ReadFile(filepath.Join("..", "importer", provider, "testdata", fileName))
	require.NoError(t, err)
	return content
}

func formatImportPath(jobID uuid.UUID) string { return "/imports/" + jobID.String() }

func (session importSession) addRestaurant(name string, position geo.Point) uuid.UUID {
	session.t.Helper()
	return session.CreateRestaurant(name, openapi.CategoryKorean, position)
}

func (session importSession) createJob(fields map[string]string, fileContent []byte) uuid.UUID {
	session.t.Helper()
	return testserver.Decode[openapi.CreatedResource](session.PostForm("/imports", fields, fileContent)).ID
}

func (session importSession) createNamesJob(names string) uuid.UUID {
	session.t.Helper()
	return session.createJob(map[string]string{"source": "kakao", "names": names}, nil)
}

func (session importSession) processNextJob() (isClaimed bool) {
	session.t.Helper()
	isClaimed, err := session.server.Services.Imports.ProcessNextJob(session.t.Context())
	require.NoError(session.t, err)
	return isClaimed
}

func (session importSession) getJob(jobID uuid.UUID) openapi.ImportJob {
	session.t.Helper()
	return testserver.Decode[openapi.ImportJob](session.Get(formatImportPath(jobID)))
}

func (session importSession) processJob(jobID uuid.UUID) openapi.ImportJob {
	session.t.Helper()
	require.True(session.t, session.processNextJob())
	return session.getJob(jobID)
}

func (session importSession) importFile(content []byte) openapi.ImportJob {
	session.t.Helper()
	return session.processJob(session.createJob(map[string]string{"source": "google"}, content))
}

func (session importSession) importLink(shareText string) openapi.ImportJob {
	session.t.Helper()
	return session.processJob(session.createJob(map[string]string{"source": "naver", "text": shareText}, nil))
}

func (session importSession) importNames(names string) openapi.ImportJob {
	session.t.Helper()
	return session.processJob(session.createNamesJob(names))
}

// importGeoJSON imports a GeoJSON export, which has exact coordinates.
func (session importSession) importGeoJSON(entries ...exportEntry) openapi.ImportJob {
	session.t.Helper()
	var features []testserver.JSON
	for _, entry := range entries {
		features = append(features, testserver.JSON{
			"geometry": testserver.JSON{"coordinates": []float64{entry.position.Lng, entry.position.Lat}},
			"properties": testserver.JSON{
				"google_maps_url": fmt.Sprintf("https://maps.google.com/?cid=%d", entry.providerID),
				"location":        testserver.JSON{"name": entry.name},
			},
		})
	}
	content, err := json.Marshal(testserver.JSON{"type": "FeatureCollection", "features": features})
	require.NoError(session.t, err)
	return session.importFile(content)
}

// importListRow imports a list CSV, which gives the entry's position only as an S2 cell.
func (session importSession) importListRow(entry exportEntry) openapi.ImportJob {
	session.t.Helper()
	cellID := s2.CellIDFromLatLng(s2.LatLngFromDegrees(entry.position.Lat, entry.position.Lng))
	row := "%s,,https://www.google.com/maps/place/x/data=!4m2!3m1!1s0x%x:0x%x\n"
	return session.importFile(fmt.Appendf(nil, row, entry.name, uint64(cellID), entry.providerID))
}

func (session importSession) sendDecisions(job openapi.ImportJob, decisions ...testserver.JSON) *testserver.Response {
	return session.Patch(formatImportPath(job.ID)+"/items", testserver.JSON{"decisions": decisions})
}

// decideFirstItem applies decision to the item with index 0 and returns that item.
func (session importSession) decideFirstItem(job openapi.ImportJob, decision testserver.JSON) openapi.ImportItem {
	session.t.Helper()
	decision["index"] = 0
	return testserver.Decode[openapi.ImportChanges](session.sendDecisions(job, decision)).Items[0]
}

func (session importSession) confirmJob(job openapi.ImportJob) openapi.ImportResult {
	session.t.Helper()
	return testserver.Decode[openapi.ImportResult](session.Post(formatImportPath(job.ID)+"/confirm", nil))
}

func (session importSession) resolveFirstItem(job openapi.ImportJob, resolution testserver.JSON) openapi.ResolveImportItem200JSONResponse {
	session.t.Helper()
	return testserver.Decode[openapi.ResolveImportItem200JSONResponse](session.Post(formatImportPath(job.ID)+"/items/0/resolve", resolution))
}

func (session importSession) listPendingItems() []openapi.PendingImportItem {
	session.t.Helper()
	return testserver.Decode[openapi.PendingImportItems](session.Get("/pending-import-items")).Items
}

func (session importSession) listVisitedRestaurantIDs(status string) []uuid.UUID {
	session.t.Helper()
	return testserver.QuerySQL[[]uuid.UUID](session.server, "SELECT restaurant_id FROM visits WHERE user_id = ? AND status = ?", session.UserID, status)
}

func (session importSession) countRows(tableName string) int {
	session.t.Helper()
	return testserver.QuerySQL[int](session.server, "SELECT count(*) FROM "+tableName)
}

// describeImportItems returns "name: matchStatus" for each item, with " unselected" and the exclusion reason where they apply.
func describeImportItems(items []openapi.ImportItem) []string {
	descriptions := make([]string, len(items))
	for index, item := range items {
		descriptions[index] = item.Name + ": " + string(item.MatchStatus)
		if !item.IsSelected {
			descriptions[index] += " unselected"
		}
		if item.ExclusionReason != nil {
			descriptions[index] += " " + string(*item.ExclusionReason)
		}
	}
	return descriptions
}

func toCoordinateJSON(position geo.Point) testserver.JSON {
	return testserver.JSON{"lat": position.Lat, "lng": position.Lng}
}
