// Package dish holds the list of dishes and the tags that link them to restaurants.
package dish

import "matjjang.app/api/internal/catalog"

// Dish is a row of the dishes table.
type Dish struct {
	// ID is a slug, such as "kalguksu".
	ID       string
	NameKo   string
	NameEn   string
	Category catalog.Category
	Aliases  []string
}

func (dish Dish) listSpellings() []string {
	return append([]string{dish.NameKo, dish.NameEn}, dish.Aliases...)
}
