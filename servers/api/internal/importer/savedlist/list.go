// Package savedlist defines the provider-independent form of a saved list.
package savedlist

import (
	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/geo"
)

// MaxItemCount is the largest number of items in one List.
const MaxItemCount = 10_000

// Provider is the map service that a list comes from.
type Provider string

// The supported providers.
const (
	ProviderNaver  Provider = "naver"
	ProviderKakao  Provider = "kakao"
	ProviderGoogle Provider = "google"
)

// ExclusionReason is the reason why an item starts unselected.
type ExclusionReason string

// The exclusion reasons.
const (
	ExclusionClosed      ExclusionReason = "closed"
	ExclusionNonFood     ExclusionReason = "non_food"
	ExclusionAddressOnly ExclusionReason = "address_only"
)

// Item is one entry of a saved list. Only Name is always set.
type Item struct {
	Name       string
	Address    string
	Memo       string
	Category   catalog.Category
	ProviderID string
	// Position is exact.
	Position *geo.Point
	// ApproximatePosition may be kilometres off, and never becomes a restaurant's position.
	ApproximatePosition *geo.Point
	ExclusionReason     ExclusionReason
}

// List is a parsed list without duplicates.
type List struct {
	Title string
	Items []Item
	// SkippedCount is the number of entries that were malformed or are routes or shapes.
	SkippedCount int
}

// ProgressFunc receives the number of entries read so far and the expected total.
type ProgressFunc func(processedCount, totalCount int)

// NewPosition returns nil for coordinates that are out of range, and when either is 0, which
// providers send in place of a missing value.
func NewPosition(lat, lng float64) *geo.Point {
	point := geo.Point{Lat: lat, Lng: lng}
	if lat == 0 || lng == 0 || !point.IsValid() {
		return nil
	}
	return &point
}
