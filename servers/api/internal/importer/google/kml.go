package google

import (
	"bytes"
	"encoding/xml"
	"errors"
	"fmt"
	"io"
	"strings"

	"matjjang.app/api/internal/importer/savedlist"
)

type placemark struct {
	Name    string `xml:"name"`
	Address string `xml:"address"`
	// Coordinates is "lng,lat" with an optional altitude.
	Coordinates   string    `xml:"Point>coordinates"`
	LineString    *struct{} `xml:"LineString"`
	Polygon       *struct{} `xml:"Polygon"`
	MultiGeometry *struct{} `xml:"MultiGeometry"`
}

// parseKML adds the point and address placemarks of a My Maps export to builder, at any depth.
func parseKML(text []byte, builder *savedlist.Builder) error {
	if err := checkDelimiterCount(text, "<="); err != nil {
		return err
	}
	decoder := xml.NewDecoder(bytes.NewReader(text))
	// text is already UTF-8, whatever its declaration says.
	decoder.CharsetReader = func(_ string, input io.Reader) (io.Reader, error) { return input, nil }

	for {
		decoded, err := decodeNextPlacemark(decoder)
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("decode KML: %w: %w", err, savedlist.ErrUnsupportedFormat)
		}
		item, isItem := decoded.toItem()
		if !isItem {
			builder.SkipEntries(1)
		} else if err := builder.AddItem(item); err != nil {
			return err
		}
	}
}

func decodeNextPlacemark(decoder *xml.Decoder) (placemark, error) {
	var decoded placemark
	for {
		token, err := decoder.Token()
		if err != nil {
			return decoded, err
		}
		if element, isStart := token.(xml.StartElement); isStart && element.Name.Local == "Placemark" {
			err := decoder.DecodeElement(&decoded, &element)
			return decoded, err
		}
	}
}

func (decoded placemark) toItem() (item savedlist.Item, isItem bool) {
	item = savedlist.Item{Name: decoded.Name, Address: decoded.Address}
	if fields := strings.SplitN(decoded.Coordinates, ",", 3); len(fields) >= 2 {
		item.Position = parsePosition(fields[1], fields[0])
	}
	isShape := decoded.LineString != nil || decoded.Polygon != nil || decoded.MultiGeometry != nil
	return item, !isShape && (item.Position != nil || strings.TrimSpace(item.Address) != "")
}
