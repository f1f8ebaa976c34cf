package google

import (
	"cmp"
	"net/url"
	"regexp"
	"strconv"
	"strings"

	"github.com/golang/geo/s2"

	"matjjang.app/api/internal/geo"
	"matjjang.app/api/internal/importer/savedlist"
)

const (
	googleDomainExpression = `google\.(?:com|com?\.[a-z]{2}|[a-z]{2})`
	mapsURLExpression      = `(?i)https?://(?:(?:www\.)?` + googleDomainExpression + `/maps|maps\.` + googleDomainExpression +
		`|maps\.app\.goo\.gl|goo\.gl/maps)(?:[/?]|$)`
	decimalExpression = `(-?\d{1,3}(?:\.\d+)?)`
)

var (
	mapsURLPattern         = regexp.MustCompile(`^` + mapsURLExpression)
	embeddedMapsURLPattern = regexp.MustCompile(mapsURLExpression)
	nameSegmentPattern     = regexp.MustCompile(`^/maps/(?:place|search)/([^/@][^/]*)`)
	featureIDPattern       = regexp.MustCompile(`(?i)0x([0-9a-f]{1,16})(?::|%3A)0x([0-9a-f]{1,16})`)
	exactPositionPattern   = regexp.MustCompile(`!3d` + decimalExpression + `!4d` + decimalExpression)
	viewportPattern        = regexp.MustCompile(`/@` + decimalExpression + `,` + decimalExpression)
	droppedPinPattern      = regexp.MustCompile(`^` + decimalExpression + `, *` + decimalExpression + `$`)
)

// parseMapsURL returns what a Google Maps URL says about its item. The URL is never requested.
func parseMapsURL(rawURL string) (item savedlist.Item, isMapsURL bool) {
	rawURL = strings.TrimSpace(rawURL)
	if !mapsURLPattern.MatchString(rawURL) {
		return item, false
	}

	cellID, customerID := parseFeatureID(rawURL)
	if parsedURL, err := url.Parse(rawURL); err == nil {
		query := parsedURL.Query()
		item.Name = cmp.Or(parseNameSegment(parsedURL.EscapedPath()), query.Get("q"), query.Get("query"))
		if decimalID, err := strconv.ParseUint(query.Get("cid"), 10, 64); err == nil {
			customerID = decimalID
		}
	}
	if customerID != 0 {
		item.ProviderID = strconv.FormatUint(customerID, 10)
	}

	item.Position = findPosition(exactPositionPattern, rawURL)
	if pin := findPosition(droppedPinPattern, item.Name); pin != nil {
		item.Position = pin
		item.ExclusionReason = savedlist.ExclusionAddressOnly
	}
	item.ApproximatePosition = cmp.Or(getCellCenter(cellID), findPosition(viewportPattern, rawURL))
	return item, true
}

// parseFeatureID returns both halves of the URL's "0xA:0xB" feature id, or zeros.
func parseFeatureID(rawURL string) (cellID s2.CellID, customerID uint64) {
	groups := featureIDPattern.FindStringSubmatch(rawURL)
	if groups == nil {
		return 0, 0
	}
	// The pattern admits at most 16 hexadecimal digits, so neither call fails.
	firstHalf, _ := strconv.ParseUint(groups[1], 16, 64)
	secondHalf, _ := strconv.ParseUint(groups[2], 16, 64)
	return s2.CellID(firstHalf), secondHalf
}

func parseNameSegment(escapedPath string) string {
	groups := nameSegmentPattern.FindStringSubmatch(escapedPath)
	if groups == nil || strings.HasPrefix(groups[1], "data=") {
		return ""
	}
	name, err := url.QueryUnescape(groups[1])
	if err != nil {
		return ""
	}
	return name
}

func getCellCenter(cellID s2.CellID) *geo.Point {
	if !cellID.IsValid() {
		return nil
	}
	center := cellID.LatLng()
	return savedlist.NewPosition(center.Lat.Degrees(), center.Lng.Degrees())
}

// findPosition reads latitude and longitude from the two groups of pattern.
func findPosition(pattern *regexp.Regexp, text string) *geo.Point {
	groups := pattern.FindStringSubmatch(text)
	if groups == nil {
		return nil
	}
	return parsePosition(groups[1], groups[2])
}

func parsePosition(latText, lngText string) *geo.Point {
	lat, latErr := strconv.ParseFloat(strings.TrimSpace(latText), 64)
	lng, lngErr := strconv.ParseFloat(strings.TrimSpace(lngText), 64)
	if latErr != nil || lngErr != nil {
		return nil
	}
	return savedlist.NewPosition(lat, lng)
}
