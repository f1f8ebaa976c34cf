package google

import (
	"bytes"
	"cmp"
	"encoding/json"
	"fmt"

	"matjjang.app/api/internal/importer/savedlist"
)

// feature has the fields of both schemas. Keys match without regard to case, so "location" and
// "address" also receive the old schema's "Location" and "Address".
type feature struct {
	Geometry struct {
		// Coordinates is longitude, then latitude. A value that is not numeric loses only the position.
		Coordinates [2]any `json:"coordinates"`
	} `json:"geometry"`
	Properties struct {
		URL      string `json:"google_maps_url"`
		OldURL   string `json:"Google Maps URL"`
		OldTitle string `json:"Title"`
		Location struct {
			Name    string `json:"name"`
			OldName string `json:"Business Name"`
			Address string `json:"address"`
		} `json:"location"`
	} `json:"properties"`
}

// parseGeoJSON adds the items of Saved Places.json or Reviews.json to builder. A feature without
// a Google Maps URL is never added, because that is the shape of the user's home and work.
func parseGeoJSON(text []byte, builder *savedlist.Builder) error {
	if !bytes.Contains(text, []byte(`"FeatureCollection"`)) {
		return errUnrelatedDocument
	}
	if err := checkDelimiterCount(text, ","); err != nil {
		return err
	}
	var collection struct {
		Features []json.RawMessage `json:"features"`
	}
	if err := json.Unmarshal(text, &collection); err != nil {
		return fmt.Errorf("decode GeoJSON: %w: %w", err, savedlist.ErrUnsupportedFormat)
	}

	itemCount := 0
	for _, rawFeature := range collection.Features {
		item, isItem := parseFeature(rawFeature)
		if !isItem {
			continue
		}
		itemCount++
		if err := builder.AddItem(item); err != nil {
			return err
		}
	}
	if itemCount == 0 && len(collection.Features) > 0 {
		return fmt.Errorf("no feature has a Google Maps URL: %w", savedlist.ErrLabeledPlaces)
	}
	builder.SkipEntries(len(collection.Features) - itemCount)
	return nil
}

func parseFeature(rawFeature json.RawMessage) (item savedlist.Item, isItem bool) {
	var decoded feature
	if err := json.Unmarshal(rawFeature, &decoded); err != nil {
		return item, false
	}
	properties, coordinates := decoded.Properties, decoded.Geometry.Coordinates

	item, isItem = parseMapsURL(cmp.Or(properties.URL, properties.OldURL))
	item.Address = properties.Location.Address
	item.Position = cmp.Or(parsePosition(fmt.Sprint(coordinates[1]), fmt.Sprint(coordinates[0])), item.Position)
	item.Name = cmp.Or(properties.Location.Name, properties.Location.OldName)
	if item.Name == "" {
		item.Name = properties.OldTitle
		item.ExclusionReason = savedlist.ExclusionAddressOnly
	}
	return item, isItem
}
