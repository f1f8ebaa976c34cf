// Package home assembles the Now tab and the ranking in range.
package home

import (
	"time"

	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/geo"
	"matjjang.app/api/internal/recommendation"
	"matjjang.app/api/internal/weather"
)

// Scope says where to search. NeighbourhoodID, if set, replaces Point with that neighbourhood's centre.
type Scope struct {
	Point           *geo.Point
	NeighbourhoodID string
	RangeM          int
}

// Request is the input of Service.GetHome. An empty override leaves the real weather or time band in force.
type Request struct {
	Scope                    Scope
	UTCOffsetMinutes         int
	WeatherConditionOverride weather.Condition
	TimeBandOverride         recommendation.TimeBand
}

// Home is everything on the Now tab.
type Home struct {
	Origin geo.Point
	// Neighbourhood is nil when no centre is within neighbourhoodRadiusM.
	Neighbourhood  *catalog.NeighbourhoodSummary
	Conditions     Conditions
	TopRestaurants []catalog.Summary
	// RecommendationPages has no empty page. "Show others" steps through those after the first.
	RecommendationPages     [][]Recommendation
	PersonalRecommendations []PersonalRecommendation
	NeighbourhoodDishes     []catalog.DishSummary
}

// Conditions are the real time and weather, and the situation that results from the overrides.
type Conditions struct {
	LocalTime       time.Time
	CurrentTimeBand recommendation.TimeBand
	// Observation is nil when the weather is unavailable.
	Observation        *weather.Observation
	WeatherAttribution string
	Situation          recommendation.Situation
}

// Recommendation is a dish at an eligible restaurant.
type Recommendation struct {
	Dish           catalog.DishSummary
	Restaurant     catalog.Summary
	IsWeatherMatch bool
	// ViewerPosition is nil unless the viewer has ranked the restaurant.
	ViewerPosition   *int
	SimilarUserCount int
}

// Relation says why a restaurant is one of the viewer's own.
type Relation string

// The relations, in order of precedence.
const (
	RelationRanked    Relation = "ranked"
	RelationUnranked  Relation = "unranked"
	RelationFavourite Relation = "favourite"
)

// PersonalRecommendation is one of the viewer's own restaurants.
type PersonalRecommendation struct {
	// Dish is nil when the restaurant was chosen by distance.
	Dish           *catalog.DishSummary
	Restaurant     catalog.Summary
	IsWeatherMatch bool
	Relation       Relation
	ViewerPosition *int
}

// circle is a resolved Scope.
type circle struct {
	center  geo.Point
	radiusM float64
}
