package recommendation

import (
	"slices"
	"time"

	"matjjang.app/api/internal/weather"
)

// Rule is a row of dish_rules. It recommends DishID in the situations that it describes.
type Rule struct {
	DishID string
	// WeatherCondition is empty for a time-band rule.
	WeatherCondition weather.Condition
	TimeBands        []TimeBand
	// AppliesOvernight replaces TimeBands while Situation.IsOvernight.
	AppliesOvernight bool
	// Months is empty for a rule that applies all year.
	Months             []time.Month
	ExcludedConditions []weather.Condition
}

// Match tells which kinds of rule recommend a dish.
type Match struct {
	ByWeather  bool
	ByTimeBand bool
}

// Matches maps the id of each recommended dish to its Match.
type Matches map[string]Match

// MatchDishes returns the dishes that rules recommend in situation.
func MatchDishes(rules []Rule, situation Situation) Matches {
	matches := Matches{}
	for _, rule := range rules {
		if !rule.appliesAtTime(situation) || !rule.appliesInWeather(situation.WeatherCondition) {
			continue
		}
		match := matches[rule.DishID]
		if rule.WeatherCondition == "" {
			match.ByTimeBand = true
		} else {
			match.ByWeather = true
		}
		matches[rule.DishID] = match
	}
	return matches
}

func (rule Rule) appliesAtTime(situation Situation) bool {
	if len(rule.Months) > 0 && !slices.Contains(rule.Months, situation.Month) {
		return false
	}
	if situation.IsOvernight {
		return rule.AppliesOvernight
	}
	return slices.Contains(rule.TimeBands, situation.TimeBand)
}

func (rule Rule) appliesInWeather(condition weather.Condition) bool {
	if condition == weather.ConditionSnow {
		condition = weather.ConditionCold
	}
	if slices.Contains(rule.ExcludedConditions, condition) {
		return false
	}
	return rule.WeatherCondition == "" || rule.WeatherCondition == condition
}
