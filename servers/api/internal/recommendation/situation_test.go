package recommendation

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	seoulOffsetMinutes   = 540
	newYorkOffsetMinutes = -300
)

func parseLocalTime(t *testing.T, text string, utcOffsetMinutes int) time.Time {
	t.Helper()
	wallTime, err := time.Parse(time.DateTime, text)
	require.NoError(t, err)
	instant := wallTime.Add(-time.Duration(utcOffsetMinutes) * time.Minute)
	return ToLocalTime(instant, utcOffsetMinutes)
}

func TestNewSituation_BandsAreHalfOpenInEveryTimeZone(t *testing.T) {
	for _, utcOffsetMinutes := range []int{seoulOffsetMinutes, newYorkOffsetMinutes} {
		for timeOfDay, expected := range map[string]TimeBand{
			"00:00:00": TimeBandLate, "01:59:59": TimeBandLate,
			"02:00:00": TimeBandMorning, "10:59:59": TimeBandMorning,
			"11:00:00": TimeBandLunch, "13:59:59": TimeBandLunch,
			"14:00:00": TimeBandAfternoon, "16:59:59": TimeBandAfternoon,
			"17:00:00": TimeBandDinner, "20:59:59": TimeBandDinner,
			"21:00:00": TimeBandLate, "23:59:59": TimeBandLate,
		} {
			actual := NewSituation(parseLocalTime(t, "2026-06-15 "+timeOfDay, utcOffsetMinutes), "")
			assert.Equal(t, expected, actual.TimeBand, "%s at offset %d", timeOfDay, utcOffsetMinutes)
		}
	}
}

func TestNewSituation_OvernightIsFromTwoUntilFive(t *testing.T) {
	for timeOfDay, expected := range map[string]bool{
		"01:59:59": false, "02:00:00": true, "04:59:59": true, "05:00:00": false,
	} {
		actual := NewSituation(parseLocalTime(t, "2026-06-15 "+timeOfDay, seoulOffsetMinutes), "")
		assert.Equal(t, expected, actual.IsOvernight, timeOfDay)
	}
}

func TestNewSituation_MonthChangesAtLocalMidnight(t *testing.T) {
	instant := time.Date(2026, time.February, 28, 15, 0, 0, 0, time.UTC)

	assert.Equal(t, time.March, NewSituation(ToLocalTime(instant, seoulOffsetMinutes), "").Month)
	assert.Equal(t, time.February, NewSituation(ToLocalTime(instant, newYorkOffsetMinutes), "").Month)
}

func TestWithTimeBand_PlannedMorningIsNotOvernight(t *testing.T) {
	situation := NewSituation(parseLocalTime(t, "2026-06-15 04:00:00", seoulOffsetMinutes), "")

	assert.False(t, situation.WithTimeBand(TimeBandMorning).IsOvernight)
}

func TestGetNextChangeTime_ReturnsNextBoundary(t *testing.T) {
	for now, expected := range map[string]string{
		"2026-06-15 00:30:00": "2026-06-15 02:00:00",
		"2026-06-15 04:00:00": "2026-06-15 05:00:00",
		"2026-06-15 11:00:00": "2026-06-15 14:00:00",
		"2026-06-30 21:30:00": "2026-07-01 02:00:00",
	} {
		actual := GetNextChangeTime(parseLocalTime(t, now, seoulOffsetMinutes))
		assert.Equal(t, expected, actual.Format(time.DateTime))
	}
}
