// Package recommendation selects dishes and restaurants that suit the weather and the time of day.
package recommendation

import (
	"time"

	"matjjang.app/api/internal/weather"
)

// TimeBand is a half-open part of the local day.
type TimeBand string

// The time bands, which together cover the day.
const (
	TimeBandMorning   TimeBand = "morning"
	TimeBandLunch     TimeBand = "lunch"
	TimeBandAfternoon TimeBand = "afternoon"
	TimeBandDinner    TimeBand = "dinner"
	TimeBandLate      TimeBand = "late"
)

const (
	morningStartHour   = 2
	overnightEndHour   = 5
	lunchStartHour     = 11
	afternoonStartHour = 14
	dinnerStartHour    = 17
	lateStartHour      = 21
)

// Situation is everything that decides which dishes are recommended.
type Situation struct {
	TimeBand TimeBand
	// IsOvernight marks the part of the morning band before 05:00.
	IsOvernight bool
	Month       time.Month
	// WeatherCondition is empty when the weather is unavailable.
	WeatherCondition weather.Condition
}

// ToLocalTime returns instant in the time zone that is utcOffsetMinutes east of UTC.
func ToLocalTime(instant time.Time, utcOffsetMinutes int) time.Time {
	return instant.In(time.FixedZone("", utcOffsetMinutes*60))
}

// NewSituation returns the situation at localTime.
func NewSituation(localTime time.Time, weatherCondition weather.Condition) Situation {
	hour := localTime.Hour()
	return Situation{
		TimeBand:         getTimeBand(hour),
		IsOvernight:      hour >= morningStartHour && hour < overnightEndHour,
		Month:            localTime.Month(),
		WeatherCondition: weatherCondition,
	}
}

// WithTimeBand returns the situation planned for timeBand. A planned morning means breakfast, so it is never overnight.
func (situation Situation) WithTimeBand(timeBand TimeBand) Situation {
	situation.TimeBand = timeBand
	situation.IsOvernight = false
	return situation
}

// GetNextChangeTime returns the first time after localTime at which TimeBand or IsOvernight changes.
func GetNextChangeTime(localTime time.Time) time.Time {
	year, month, day := localTime.Date()
	for _, hour := range []int{
		morningStartHour, overnightEndHour, lunchStartHour, afternoonStartHour, dinnerStartHour, lateStartHour,
	} {
		if hour > localTime.Hour() {
			return time.Date(year, month, day, hour, 0, 0, 0, localTime.Location())
		}
	}
	return time.Date(year, month, day+1, morningStartHour, 0, 0, 0, localTime.Location())
}

func getTimeBand(hour int) TimeBand {
	switch {
	case hour < morningStartHour || hour >= lateStartHour:
		return TimeBandLate
	case hour < lunchStartHour:
		return TimeBandMorning
	case hour < afternoonStartHour:
		return TimeBandLunch
	case hour < dinnerStartHour:
		return TimeBandAfternoon
	default:
		return TimeBandDinner
	}
}
