package kakao

import (
	"cmp"
	"encoding/json"

	"matjjang.app/api/internal/importer/savedlist"
)

type favorite struct {
	Type    string  `json:"type"`
	Key     string  `json:"key"`
	Name    string  `json:"display1"`
	Address string  `json:"display2"`
	Memo    string  `json:"memo"`
	Lat     float64 `json:"lat"`
	Lng     float64 `json:"lon"`
	X       float64 `json:"x"`
	Y       float64 `json:"y"`
}

func addFavorites(builder *savedlist.Builder, rawFavorites []json.RawMessage) error {
	for _, rawFavorite := range rawFavorites {
		if item, isItem := parseFavorite(rawFavorite); !isItem {
			builder.SkipEntries(1)
		} else if err := builder.AddItem(item); err != nil {
			return err
		}
	}
	return nil
}

func parseFavorite(rawFavorite json.RawMessage) (item savedlist.Item, isItem bool) {
	var decoded favorite
	if err := json.Unmarshal(rawFavorite, &decoded); err != nil {
		return item, false
	}
	item = savedlist.Item{
		Name:     decoded.Name,
		Address:  decoded.Address,
		Memo:     decoded.Memo,
		Position: cmp.Or(savedlist.NewPosition(decoded.Lat, decoded.Lng), convertGridPosition(decoded.X, decoded.Y)),
	}
	switch decoded.Type {
	case "PLACE":
		item.ProviderID = decoded.Key
	case "ADDRESS", "POINT":
		item.ExclusionReason = savedlist.ExclusionAddressOnly
	default:
		return item, false
	}
	return item, true
}
