package restaurant

import (
	"github.com/google/uuid"

	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/geo"
	"matjjang.app/api/internal/matching"
	"matjjang.app/api/internal/neighbourhood"
	"matjjang.app/api/internal/searchtext"
)

// record holds the columns of restaurants that this package writes.
type record struct {
	ID              uuid.UUID
	Name            string
	SearchName      string
	MatchName       string
	Category        catalog.Category
	Point           geo.Point `gorm:"embedded"`
	Address         string
	NeighbourhoodID string
	City            string
	IsPublic        bool
	IsImported      bool
	IsClosed        bool
	CreatedBy       uuid.NullUUID
}

func newRecord(restaurantID uuid.UUID, draft Draft, assigned neighbourhood.Neighbourhood) record {
	created := record{
		ID:         restaurantID,
		Category:   draft.Category,
		Point:      draft.Point,
		Address:    cleanText(draft.Address, maxAddressLength),
		IsPublic:   !draft.IsImported,
		IsImported: draft.IsImported,
		CreatedBy:  uuid.NullUUID{UUID: draft.CreatedBy, Valid: draft.CreatedBy != uuid.Nil},
	}
	created.setName(draft.Name)
	created.setNeighbourhood(assigned)
	return created
}

func (stored *record) setName(name string) {
	stored.Name = cleanText(name, maxNameLength)
	stored.SearchName = searchtext.Normalize(stored.Name)
	stored.MatchName = matching.NormalizeName(stored.Name)
}

func (stored *record) setNeighbourhood(assigned neighbourhood.Neighbourhood) {
	stored.NeighbourhoodID, stored.City = assigned.ID, assigned.City.En
}

// toSite names a new neighbourhood after the restaurant if the address has no locality,
// since nobody can be asked for a name during a queued ranking or a correction.
func (stored *record) toSite() neighbourhood.Site {
	return neighbourhood.Site{
		Point:        stored.Point,
		Address:      stored.Address,
		FallbackName: catalog.LocalizedName{En: "Near " + stored.Name, Ko: stored.Name + " 근처"},
		IsPrivate:    !stored.IsPublic,
	}
}
