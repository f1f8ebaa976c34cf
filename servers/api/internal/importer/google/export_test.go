package google

import (
	"os"
	"path/filepath"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/korean"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/unicode/norm"

	"matjjang.app/api/internal/geo"
	"matjjang.app/api/internal/importer/savedlist"
)

const sampleMapsURL = "https://www.google.com/maps/place/Kiln/data=!4m2!3m1!1s0x0:0x1"

var readableSampleNames = []string{
	"list_korean.csv", "list_chinese_header.csv", "list_empty.csv", "saved_places_new.json", "saved_places_old.json", "my_maps.kml",
}

func readSample(t testing.TB, fileName string) string {
	t.Helper()
	content, err := os.ReadFile(filepath.Join("testdata", fileName))
	require.NoError(t, err)
	return string(content)
}

func parseContent(t *testing.T, content string) savedlist.List {
	t.Helper()
	list, err := ParseExport("", newSectionReader([]byte(content)))
	require.NoError(t, err)
	return list
}

func encodeText(t *testing.T, target encoding.Encoding, text string) string {
	t.Helper()
	encoded, err := target.NewEncoder().String(text)
	require.NoError(t, err)
	return encoded
}

func TestParseExport_ReadsSamples(t *testing.T) {
	cases := map[string]savedlist.List{
		"list_korean.csv": {Title: "list_korean", Items: []savedlist.Item{
			{Name: "보슬비칼국수", Memo: "줄이 길다, 일찍 갈 것\n겉절이 추가", ProviderID: "17392483568853420033", ApproximatePosition: getCellCenter(0x357ca3edac055b65)},
			{Name: "Lantern Gukbap", ProviderID: "3125079949343688706"},
			{Name: "Dropped pin", Position: &geo.Point{Lat: 37.5446, Lng: 127.0559}, ExclusionReason: savedlist.ExclusionAddressOnly},
		}},
		"list_chinese_header.csv": {Title: "list_chinese_header", Items: []savedlist.Item{
			{Name: "小雨牛肉麵", ProviderID: "11267588075629545475", ApproximatePosition: getCellCenter(0x3442a9735b1c0001)},
		}},
		"list_empty.csv": {Title: "list_empty"},
		"saved_places_new.json": {SkippedCount: 2, Items: []savedlist.Item{
			{Name: "보슬비칼국수", Address: "1 Example-ro, Jung-gu, Seoul", ProviderID: "17392483568853420033", Position: &geo.Point{Lat: 37.5668, Lng: 126.9921}},
		}},
		"saved_places_old.json": {Items: []savedlist.Item{
			{Name: "Kiln Pizza", Address: "2 Example-ro, Seongdong-gu, Seoul", ProviderID: "4410000000000000003", Position: &geo.Point{Lat: 37.5432, Lng: 127.0551}},
			{
				Name: "3 Example-gil", ProviderID: "1224979098644774916", ExclusionReason: savedlist.ExclusionAddressOnly,
				Position: &geo.Point{Lat: 37.5601, Lng: 126.9301}, ApproximatePosition: getCellCenter(0x357c98e8a0000001),
			},
		}},
		"my_maps.kml": {Title: "my_maps", SkippedCount: 1, Items: []savedlist.Item{
			{Name: "Salt & Ember", Position: &geo.Point{Lat: 35.1551, Lng: 129.0601}},
			{Name: "Harbour Milmyeon", Address: "5 Example-ro, Busan"},
		}},
	}
	for fileName, expected := range cases {
		t.Run(fileName, func(t *testing.T) {
			actual, err := ParseExport(fileName, newSectionReader([]byte(readSample(t, fileName))))

			require.NoError(t, err)
			assert.Equal(t, expected, actual)
		})
	}
}

func TestParseExport_GivesSameItemsForResavedSamples(t *testing.T) {
	resaveFunctions := map[string]func(string) string{
		"BOM":               func(text string) string { return "\ufeff" + text },
		"CRLF":              func(text string) string { return strings.ReplaceAll(text, "\n", "\r\n") },
		"CR":                func(text string) string { return strings.ReplaceAll(text, "\n", "\r") },
		"blank rows":        func(text string) string { return "\n\n" + strings.Replace(text, "\n", "\n\n \n", 1) + "\n\n" },
		"decomposed Hangul": norm.NFD.String,
		"UTF-16": func(text string) string {
			return encodeText(t, unicode.UTF16(unicode.LittleEndian, unicode.UseBOM), text)
		},
	}
	for _, fileName := range readableSampleNames {
		for description, resave := range resaveFunctions {
			t.Run(fileName+"/"+description, func(t *testing.T) {
				sample := readSample(t, fileName)

				assert.Equal(t, parseContent(t, sample), parseContent(t, resave(sample)))
			})
		}
	}
}

func TestParseExport_IgnoresTitleLineAboveCSV(t *testing.T) {
	for _, fileName := range []string{"list_korean.csv", "list_empty.csv"} {
		for _, titleLine := range []string{"My places", "<서울 맛집>,,,,", `The "best" ones`, "{2026}", "Lunch, dinner, drinks"} {
			t.Run(fileName+"/"+titleLine, func(t *testing.T) {
				sample := readSample(t, fileName)

				assert.Equal(t, parseContent(t, sample), parseContent(t, titleLine+"\n"+sample))
			})
		}
	}
}

func TestParseExport_FailsWithCause(t *testing.T) {
	cases := map[string]struct {
		content  string
		expected error
	}{
		"labeled places":      {readSample(t, "labeled_places.json"), savedlist.ErrLabeledPlaces},
		"EUC-KR":              {encodeText(t, korean.EUCKR, readSample(t, "list_korean.csv")), savedlist.ErrNotUTF8},
		"semicolons":          {"Title;Note;URL\nKiln;;" + sampleMapsURL, savedlist.ErrUnsupportedSeparator},
		"tabs":                {"Title\tNote\tURL\nKiln\tgood, cheap, near\t" + sampleMapsURL, savedlist.ErrUnsupportedSeparator},
		"empty file":          {"", savedlist.ErrUnsupportedFormat},
		"image":               {"\xff\xd8\xff\xe0\x00\x10JFIF", savedlist.ErrUnsupportedFormat},
		"unrelated CSV":       {"name,age,city\nKim,30,Seoul\n", savedlist.ErrUnsupportedFormat},
		"unrelated JSON":      {`{"settings": [1, 2, 3]}`, savedlist.ErrUnsupportedFormat},
		"URL in other column": {"URL,Title,Note\n" + sampleMapsURL + ",Kiln,\n", savedlist.ErrUnsupportedFormat},
		"truncated GeoJSON":   {readSample(t, "saved_places_new.json")[:700], savedlist.ErrUnsupportedFormat},
		"truncated KML":       {readSample(t, "my_maps.kml")[:300], savedlist.ErrUnsupportedFormat},
		"too many fields":     {strings.Repeat(",", maxDelimiterCount+1), savedlist.ErrTooLarge},
	}
	for description, testCase := range cases {
		t.Run(description, func(t *testing.T) {
			actual, err := ParseExport("", newSectionReader([]byte(testCase.content)))

			require.ErrorIs(t, err, testCase.expected)
			assert.Empty(t, actual.Items)
		})
	}
}

func TestParseExport_CountsItemsInsideUnbalancedQuote(t *testing.T) {
	actual := parseContent(t, "Kiln,,"+sampleMapsURL+"\nA,\"open,"+sampleMapsURL+"2\nB,,"+sampleMapsURL+"3\n")

	assert.Equal(t, savedlist.List{Items: []savedlist.Item{{Name: "Kiln", ProviderID: "1"}}, SkippedCount: 2}, actual)
}

func TestParseExport_DiscardsRatingAndReviewText(t *testing.T) {
	actual := parseContent(t, `{"type": "FeatureCollection", "features": [{"geometry": {"coordinates": [127.05, 37.54]}, "properties": {
		"google_maps_url": "`+sampleMapsURL+`", "location": {"name": "Kiln"}, "five_star_rating_published": 2, "review_text_published": "Cold"}}]}`)

	assert.Equal(t, []savedlist.Item{{Name: "Kiln", ProviderID: "1", Position: &geo.Point{Lat: 37.54, Lng: 127.05}}}, actual.Items)
}

func TestParseExport_SkipsFeatureWithoutURLAmongItems(t *testing.T) {
	actual := parseContent(t, `{"type": "FeatureCollection", "features": [
		{"geometry": {"coordinates": [126.95, 37.55]}, "properties": {"location": {"name": "Home"}}},
		{"properties": {"google_maps_url": "`+sampleMapsURL+`", "location": {"name": "Kiln"}}}]}`)

	assert.Equal(t, savedlist.List{Items: []savedlist.Item{{Name: "Kiln", ProviderID: "1"}}, SkippedCount: 1}, actual)
}

func TestParseExport_ReadsIrregularGeoJSONCoordinates(t *testing.T) {
	cases := map[string]*geo.Point{
		`["127.05", "37.54"]`: {Lat: 37.54, Lng: 127.05},
		`[127.05, 37.54, 12]`: {Lat: 37.54, Lng: 127.05},
		`[null, 37.54]`:       nil,
		`["n/a", 37.54]`:      nil,
	}
	for coordinates, expected := range cases {
		t.Run(coordinates, func(t *testing.T) {
			actual := parseContent(t, `{"type": "FeatureCollection", "features": [{"geometry": {"coordinates": `+coordinates+`},
				"properties": {"google_maps_url": "`+sampleMapsURL+`", "location": {"name": "Kiln"}}}]}`)

			assert.Equal(t, []savedlist.Item{{Name: "Kiln", ProviderID: "1", Position: expected}}, actual.Items)
		})
	}
}

func TestParseExport_IgnoresNetworkLink(t *testing.T) {
	actual := parseContent(t, `<kml><NetworkLink><name>Trip</name><Link><href>https://example.invalid/a.kml</href></Link></NetworkLink></kml>`)

	assert.Empty(t, actual.Items)
}

func FuzzParseExport(f *testing.F) {
	for _, fileName := range readableSampleNames {
		f.Add([]byte(readSample(f, fileName)))
	}
	f.Add(buildZip(f, listSampleEntries(f)...))
	f.Add(buildTarGzip(f, listSampleEntries(f)...))
	f.Fuzz(func(t *testing.T, content []byte) {
		list, err := ParseExport("", newSectionReader(content))
		if err != nil {
			require.ErrorAs(t, err, new(savedlist.ErrorCode))
		}
		for _, item := range list.Items {
			text := item.Name + item.Address + item.Memo
			assert.True(t, item.Name != "" && utf8.ValidString(text) && !strings.Contains(text, "\x00"), "%+v", item)
			assert.True(t, item.Position == nil || item.Position.IsValid(), "%+v", item)
		}
	})
}
