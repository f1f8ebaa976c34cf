package restaurant

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/dish"
)

var pancakeDishes = []dish.Dish{
	{DishSummary: catalog.DishSummary{ID: "pajeon", Name: catalog.LocalizedName{En: "Pajeon", Ko: "파전"}}, Aliases: []string{"해물파전"}},
	{DishSummary: catalog.DishSummary{ID: "jeon", Name: catalog.LocalizedName{En: "Jeon", Ko: "전"}}},
}

func TestMatchDishIDs_ListsExactMatchBeforePartialOne(t *testing.T) {
	assert.Equal(t, []string{"jeon", "pajeon"}, matchDishIDs(pancakeDishes, "jeon"))
}

func TestMatchDishIDs_OneSyllableMatchesOnlyWholeSpelling(t *testing.T) {
	assert.Equal(t, []string{"jeon"}, matchDishIDs(pancakeDishes, "전"))
}

func TestMatchDishIDs_TwoSyllablesMatchPartOfAlias(t *testing.T) {
	assert.Equal(t, []string{"pajeon"}, matchDishIDs(pancakeDishes, "해물"))
}
