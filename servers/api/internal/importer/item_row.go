package importer

import (
	"github.com/google/uuid"
	"github.com/lib/pq"

	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/geo"
	"matjjang.app/api/internal/importer/savedlist"
)

// itemRow is a row of import_items. The JSON keys are the column names, for json_populate_recordset.
type itemRow struct {
	JobID           uuid.UUID                 `json:"job_id"`
	Index           int                       `json:"index"`
	Source          savedlist.Provider        `json:"source"`
	LinkKey         string                    `json:"link_key"`
	ProviderID      string                    `json:"provider_id"`
	Name            string                    `json:"name"`
	Address         string                    `json:"address"`
	Memo            string                    `json:"memo"`
	Category        catalog.Category          `json:"category"`
	Lat             *float64                  `json:"lat"`
	Lng             *float64                  `json:"lng"`
	ApproximateLat  *float64                  `json:"approximate_lat"`
	ApproximateLng  *float64                  `json:"approximate_lng"`
	ExclusionReason savedlist.ExclusionReason `json:"exclusion_reason"`
	MatchID         *uuid.UUID                `json:"match_id"`
	SuggestionIDs   pq.StringArray            `json:"suggestion_ids" gorm:"column:suggestion_ids;type:uuid[]"`
	RejectedIDs     pq.StringArray            `json:"rejected_ids"   gorm:"column:rejected_ids;type:uuid[]"`
	IsManual        bool                      `json:"is_manual"`
	IsSelected      bool                      `json:"is_selected"`
	State           ItemState                 `json:"state"`
}

func toItemRow(item *Item) itemRow {
	row := itemRow{
		JobID: item.JobID, Index: item.Index, Source: item.Source, LinkKey: item.LinkKey, ProviderID: item.ProviderID,
		Name: item.Name, Address: item.Address, Memo: item.Memo, Category: item.Category, ExclusionReason: item.ExclusionReason,
		MatchID: item.MatchID, SuggestionIDs: uuid.UUIDs(item.SuggestionIDs).Strings(), RejectedIDs: uuid.UUIDs(item.RejectedIDs).Strings(),
		IsManual: item.IsManual, IsSelected: item.IsSelected, State: item.State,
	}
	row.Lat, row.Lng = splitPosition(item.Position)
	row.ApproximateLat, row.ApproximateLng = splitPosition(item.ApproximatePosition)
	return row
}

func (row itemRow) toItem() *Item {
	return &Item{
		Item: savedlist.Item{
			Name: row.Name, Address: row.Address, Memo: row.Memo, Category: row.Category, ProviderID: row.ProviderID,
			Position: joinPosition(row.Lat, row.Lng), ApproximatePosition: joinPosition(row.ApproximateLat, row.ApproximateLng),
			ExclusionReason: row.ExclusionReason,
		},
		JobID: row.JobID, Index: row.Index, Source: row.Source, LinkKey: row.LinkKey,
		MatchID: row.MatchID, SuggestionIDs: parseIDs(row.SuggestionIDs), RejectedIDs: parseIDs(row.RejectedIDs),
		IsManual: row.IsManual, IsSelected: row.IsSelected, State: row.State,
	}
}

// parseIDs takes the values of a uuid[] column, which are always valid.
func parseIDs(values []string) []uuid.UUID {
	ids := make([]uuid.UUID, len(values))
	for offset, value := range values {
		ids[offset] = uuid.MustParse(value)
	}
	return ids
}

func splitPosition(position *geo.Point) (lat, lng *float64) {
	if position == nil {
		return nil, nil
	}
	return &position.Lat, &position.Lng
}

func joinPosition(lat, lng *float64) *geo.Point {
	if lat == nil || lng == nil {
		return nil
	}
	return &geo.Point{Lat: *lat, Lng: *lng}
}
