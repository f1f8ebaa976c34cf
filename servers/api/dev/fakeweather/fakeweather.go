// Package fakeweather provides a weather source for development and tests.
package fakeweather

import (
	"context"
	"errors"
	"fmt"
	"sync"

	"matjjang.app/api/internal/geo"
	"matjjang.app/api/internal/weather"
)

// ErrorSetting is the value for SetCondition that makes the source fail.
const ErrorSetting = "error"

var temperatureByCondition = map[weather.Condition]float64{
	weather.ConditionSnow:  -2,
	weather.ConditionRain:  12,
	weather.ConditionCold:  1,
	weather.ConditionHot:   31,
	weather.ConditionClear: 18,
}

// FakeWeatherSource returns one settable condition, or an error, for every location.
type FakeWeatherSource struct {
	mutex   sync.Mutex
	setting string
}

// NewFakeWeatherSource returns a source that reports clear weather.
func NewFakeWeatherSource() *FakeWeatherSource {
	return &FakeWeatherSource{setting: string(weather.ConditionClear)}
}

// SetCondition takes the name of a weather.Condition, or ErrorSetting.
func (source *FakeWeatherSource) SetCondition(setting string) error {
	if _, ok := temperatureByCondition[weather.Condition(setting)]; !ok && setting != ErrorSetting {
		return fmt.Errorf("weatherCondition %q is not one of snow, rain, cold, hot, clear, error", setting)
	}
	source.mutex.Lock()
	defer source.mutex.Unlock()
	source.setting = setting
	return nil
}

// GetObservation implements weather.WeatherSource.
func (source *FakeWeatherSource) GetObservation(context.Context, geo.Point) (weather.Observation, error) {
	source.mutex.Lock()
	defer source.mutex.Unlock()
	if source.setting == ErrorSetting {
		return weather.Observation{}, errors.New("get weather: FakeWeatherSource is set to fail")
	}
	condition := weather.Condition(source.setting)
	return weather.Observation{Condition: condition, TemperatureC: temperatureByCondition[condition]}, nil
}
