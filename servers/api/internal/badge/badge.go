package badge

import (
	"cmp"
	"slices"
	"time"

	"matjjang.app/api/internal/catalog"
)

// RequiredCount is the number of ranked visits within a badge's scope that earns it.
const RequiredCount = 10

// Type is a kind of badge.
type Type string

// The badge types of the data model.
const (
	TypeFirstTen            Type = "first_ten"
	TypeNeighbourhoodMaster Type = "neighbourhood_master"
	TypeCategoryAmbassador  Type = "category_ambassador"
)

var allTypes = []Type{TypeFirstTen, TypeNeighbourhoodMaster, TypeCategoryAmbassador}

// Badge is an earned badge, or a locked one with its progress.
type Badge struct {
	Type Type
	// Neighbourhood or Category is the scope. Both are nil for TypeFirstTen, and for a user without ranked visits.
	Neighbourhood *catalog.NeighbourhoodSummary
	Category      *catalog.Category
	// RankedCount is at most RequiredCount, and equals it for an earned badge.
	RankedCount int
	// EarnedAt is nil for a locked badge.
	EarnedAt *time.Time
}

// addMissingTypes appends a locked badge without a scope for each type that badges lacks.
func addMissingTypes(badges []Badge) []Badge {
	for _, badgeType := range allTypes {
		if !slices.ContainsFunc(badges, func(badge Badge) bool { return badge.Type == badgeType }) {
			badges = append(badges, Badge{Type: badgeType})
		}
	}
	return badges
}

// compareBadges orders earned badges from newest to oldest, then locked ones by descending progress.
func compareBadges(first, second Badge) int {
	return cmp.Or(
		second.getEarnedTime().Compare(first.getEarnedTime()),
		cmp.Compare(second.RankedCount, first.RankedCount),
		cmp.Compare(slices.Index(allTypes, first.Type), slices.Index(allTypes, second.Type)),
	)
}

// getEarnedTime returns the zero time for a locked badge.
func (badge Badge) getEarnedTime() time.Time {
	if badge.EarnedAt == nil {
		return time.Time{}
	}
	return *badge.EarnedAt
}
