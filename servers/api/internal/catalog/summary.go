package catalog

import (
	"github.com/google/uuid"

	"matjjang.app/api/internal/geo"
)

// MinRankerCount makes a restaurant eligible for public ranks. The column is_eligible uses the same value.
const MinRankerCount = 3

// LocalizedName is a name in both of the app's languages.
type LocalizedName struct {
	En string
	Ko string
}

// NeighbourhoodSummary names a neighbourhood.
type NeighbourhoodSummary struct {
	ID   string
	Name LocalizedName `gorm:"embedded;embeddedPrefix:name_"`
}

// DishSummary names a dish.
type DishSummary struct {
	ID       string
	Name     LocalizedName `gorm:"embedded;embeddedPrefix:name_"`
	Category Category
}

// Summary is a restaurant as one viewer sees it in a list.
type Summary struct {
	ID            uuid.UUID
	Name          string
	Category      Category
	Point         geo.Point `gorm:"embedded"`
	Address       string
	Neighbourhood NeighbourhoodSummary `gorm:"embedded;embeddedPrefix:neighbourhood_"`
	// NeighbourhoodRank is nil unless the restaurant is eligible and ranks were requested.
	NeighbourhoodRank *int
	RankerCount       int
	IsClosed          bool
	IsPublic          bool
	// PhotoURL is the viewer's own photo, or else the newest one from a visible post.
	PhotoURL *string
}

// Summaries holds summaries by restaurant id.
type Summaries map[uuid.UUID]Summary

// InOrder returns the summaries of restaurantIDs in that order, without those that are missing.
func (summaries Summaries) InOrder(restaurantIDs []uuid.UUID) []Summary {
	ordered := make([]Summary, 0, len(restaurantIDs))
	for _, restaurantID := range restaurantIDs {
		if summary, ok := summaries[restaurantID]; ok {
			ordered = append(ordered, summary)
		}
	}
	return ordered
}
