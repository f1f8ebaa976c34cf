package google

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/geo"
	"matjjang.app/api/internal/importer/savedlist"
)

func TestParseMapsURL(t *testing.T) {
	position := &geo.Point{Lat: -33.86, Lng: 151.2}
	cases := []struct {
		rawURL   string
		expected savedlist.Item
	}{
		{"http://maps.google.com/?cid=18446744073709551615", savedlist.Item{ProviderID: "18446744073709551615"}},
		{"https://maps.google.co.kr/?q=Kiln+Pizza&ftid=0x0:0xff", savedlist.Item{Name: "Kiln Pizza", ProviderID: "255"}},
		{"https://www.google.com/maps/place/A%2BB+%26+C/data=!8m2!3d-33.86!4d151.2", savedlist.Item{Name: "A+B & C", Position: position}},
		{"https://www.google.de/maps/place/Kiln/@-33.86,151.2,17z", savedlist.Item{Name: "Kiln", ApproximatePosition: position}},
		{"https://www.google.com/maps/place//data=!4m2!3m1!1s0x0:0x1", savedlist.Item{ProviderID: "1"}},
		{"https://maps.app.goo.gl/AbC123", savedlist.Item{}},
		{"http://maps.google.com/?q=-33.86,151.2", savedlist.Item{Name: "-33.86,151.2", Position: position, ExclusionReason: savedlist.ExclusionAddressOnly}},
	}
	for _, testCase := range cases {
		t.Run(testCase.rawURL, func(t *testing.T) {
			actual, isMapsURL := parseMapsURL(testCase.rawURL)

			require.True(t, isMapsURL)
			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestParseMapsURL_RejectsOtherURLs(t *testing.T) {
	for _, rawURL := range []string{"", "URL", "https://www.google.com/search?q=kiln", "https://maps.google.com.example.invalid/?cid=1"} {
		_, isMapsURL := parseMapsURL(rawURL)

		assert.False(t, isMapsURL, rawURL)
	}
}

func TestParseMapsURL_GivesS2CellAsApproximatePositionOnly(t *testing.T) {
	actual, _ := parseMapsURL("https://www.google.com/maps/place/Kiln/data=!4m2!3m1!1s0x35718c66cc7ecb85:0x1")

	assert.Nil(t, actual.Position)
	assert.InDelta(t, 35.1613794, actual.ApproximatePosition.Lat, 1e-7)
	assert.InDelta(t, 126.9055405, actual.ApproximatePosition.Lng, 1e-7)
}

func FuzzParseMapsURL(f *testing.F) {
	f.Add("https://www.google.com/maps/place/A%2BB/@-33.86,151.2,17z/data=!1s0x35718c66cc7ecb85:0x1!3d-33.86!4d151.2")
	f.Add("http://maps.google.com/?q=-33.86,151.2&cid=1")
	f.Fuzz(func(t *testing.T, rawURL string) {
		item, _ := parseMapsURL(rawURL)

		assert.Regexp(t, `^\d{0,20}$`, item.ProviderID)
		for _, position := range []*geo.Point{item.Position, item.ApproximatePosition} {
			assert.True(t, position == nil || position.IsValid(), "%+v", position)
		}
	})
}
