package weather

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestClassifyCondition_TemperatureThresholdsAreExclusive(t *testing.T) {
	for temperatureC, expected := range map[float64]Condition{
		4.9: ConditionCold, 5: ConditionClear, 28: ConditionClear, 28.1: ConditionHot,
	} {
		assert.Equal(t, expected, ClassifyCondition(0, temperatureC), "temperatureC %v", temperatureC)
	}
}

func TestClassifyCondition_MapsWeatherCodes(t *testing.T) {
	for expected, codes := range map[Condition][]int{
		ConditionRain:  {51, 61, 67, 80, 82, 95, 99},
		ConditionSnow:  {71, 77, 85, 86},
		ConditionClear: {0, 45, 50, 68, 70, 78, 79, 83, 84, 87, 94, 100},
	} {
		for _, code := range codes {
			assert.Equal(t, expected, ClassifyCondition(code, 15), "weatherCode %d", code)
		}
	}
}

func TestClassifyCondition_PrecipitationPrecedesTemperature(t *testing.T) {
	assert.Equal(t, ConditionSnow, ClassifyCondition(71, -5))
	assert.Equal(t, ConditionRain, ClassifyCondition(61, 2))
	assert.Equal(t, ConditionRain, ClassifyCondition(61, 31))
}
