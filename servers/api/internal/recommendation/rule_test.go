package recommendation

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"matjjang.app/api/internal/weather"
)

var (
	atDinner  = []TimeBand{TimeBandDinner}
	atMorning = []TimeBand{TimeBandMorning}

	dinnerRules = []Rule{
		{DishID: "pajeon", WeatherCondition: weather.ConditionRain, TimeBands: atDinner},
		{DishID: "jeongol", WeatherCondition: weather.ConditionCold, TimeBands: atDinner},
		{DishID: "hoe", TimeBands: atDinner, ExcludedConditions: []weather.Condition{weather.ConditionRain}},
	}
)

func matchDinner(rules []Rule, condition weather.Condition) Matches {
	return MatchDishes(rules, Situation{TimeBand: TimeBandDinner, Month: time.July, WeatherCondition: condition})
}

func TestMatchDishes_RainMatchesItsDishesAndAppliesExclusions(t *testing.T) {
	assert.Equal(t, Matches{"pajeon": {ByWeather: true}}, matchDinner(dinnerRules, weather.ConditionRain))
}

func TestMatchDishes_SnowUsesColdDishes(t *testing.T) {
	expected := Matches{"jeongol": {ByWeather: true}, "hoe": {ByTimeBand: true}}

	assert.Equal(t, expected, matchDinner(dinnerRules, weather.ConditionSnow))
}

func TestMatchDishes_ClearAndUnavailableWeatherUseTimeBandAlone(t *testing.T) {
	expected := Matches{"hoe": {ByTimeBand: true}}

	assert.Equal(t, expected, matchDinner(dinnerRules, weather.ConditionClear))
	assert.Equal(t, expected, matchDinner(dinnerRules, ""))
}

func TestMatchDishes_WeatherRuleAppliesOnlyInItsBands(t *testing.T) {
	actual := MatchDishes(dinnerRules, Situation{TimeBand: TimeBandMorning, WeatherCondition: weather.ConditionRain})

	assert.Empty(t, actual)
}

func TestMatchDishes_SeasonalRuleAppliesOnlyInItsMonths(t *testing.T) {
	rules := []Rule{
		{DishID: "gul", TimeBands: atDinner, Months: []time.Month{time.December}},
		{DishID: "mineo-tang", TimeBands: atDinner, Months: []time.Month{time.July}},
	}

	assert.Equal(t, Matches{"mineo-tang": {ByTimeBand: true}}, matchDinner(rules, ""))
}

func TestMatchDishes_OvernightUsesOnlyOvernightRules(t *testing.T) {
	rules := []Rule{
		{DishID: "toast", TimeBands: atMorning},
		{DishID: "gukbap", TimeBands: atMorning, AppliesOvernight: true},
	}

	actual := MatchDishes(rules, Situation{TimeBand: TimeBandMorning, IsOvernight: true})

	assert.Equal(t, Matches{"gukbap": {ByTimeBand: true}}, actual)
}

func TestMatchDishes_CombinesRulesOfOneDish(t *testing.T) {
	rules := []Rule{
		{DishID: "jeon", WeatherCondition: weather.ConditionRain, TimeBands: atDinner},
		{DishID: "jeon", TimeBands: atDinner},
	}

	assert.Equal(t, Matches{"jeon": {ByWeather: true, ByTimeBand: true}}, matchDinner(rules, weather.ConditionRain))
}
