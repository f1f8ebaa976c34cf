// Package dish holds the list of dishes and the tags that link them to restaurants.
package dish

import "matjjang.app/api/internal/catalog"

// Dish is a row of the dishes table. Its ID is a slug, such as "kalguksu".
type Dish struct {
	catalog.DishSummary
	Aliases []string
}

// Tag says how many users chose a dish at a restaurant, plus 1 if its name or category implies the dish.
type Tag struct {
	Dish  catalog.DishSummary `gorm:"embedded"`
	Count int
}

// Table is the dishes table at one time. It is shared between requests and must not be modified.
type Table struct {
	// Dishes are ordered by id.
	Dishes  []Dish
	byID    map[string]Dish
	matcher *Matcher
}

func newTable(dishes []Dish) Table {
	byID := make(map[string]Dish, len(dishes))
	for _, dish := range dishes {
		byID[dish.ID] = dish
	}
	return Table{Dishes: dishes, byID: byID, matcher: NewMatcher(dishes)}
}

// Find returns the dish with dishID.
func (table Table) Find(dishID string) (Dish, bool) {
	dish, ok := table.byID[dishID]
	return dish, ok
}

// InferCategory returns the category of the dishes that name implies, or "" unless they have exactly one.
func (table Table) InferCategory(name string) catalog.Category {
	var category catalog.Category
	for _, dishID := range table.matcher.InferDishIDs(name, catalog.CategoryOther) {
		dishCategory := table.byID[dishID].Category
		if category != "" && category != dishCategory {
			return ""
		}
		category = dishCategory
	}
	return category
}

func (dish Dish) listSpellings() []string {
	return append([]string{dish.Name.Ko, dish.Name.En}, dish.Aliases...)
}
