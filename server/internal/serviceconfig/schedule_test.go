package serviceconfig_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fretless/internal/serviceconfig"
)

func parseInstant(t *testing.T, text string) time.Time {
	t.Helper()
	instant, err := time.Parse(time.RFC3339, text)
	require.NoError(t, err)
	return instant
}

func parseSchedule(t *testing.T, scheduleYAML string) serviceconfig.Schedule {
	t.Helper()
	config, err := serviceconfig.Parse([]byte(policyYAML + scheduleYAML))
	require.NoError(t, err)
	return config.Schedule
}

func formatIntervals(intervals []serviceconfig.Interval) []string {
	var lines []string
	for _, interval := range intervals {
		lines = append(lines, interval.OpensAt.Format(time.RFC3339)+" "+interval.ClosesAt.Format(time.RFC3339))
	}
	return lines
}

func TestIsOpenFromTheOpeningInstantUntilBeforeTheClosingInstant(t *testing.T) {
	schedule := parseSchedule(t, "time_zone: Australia/Sydney\nopening_hours: {monday: [09:00-17:00]}")
	assert.False(t, schedule.IsOpen(parseInstant(t, "2027-01-10T21:59:59Z")))
	assert.True(t, schedule.IsOpen(parseInstant(t, "2027-01-10T22:00:00Z")))
	assert.True(t, schedule.IsOpen(parseInstant(t, "2027-01-11T05:59:59Z")))
	assert.False(t, schedule.IsOpen(parseInstant(t, "2027-01-11T06:00:00Z")))
}

func TestAnOvernightRangeRunsIntoTheNextDay(t *testing.T) {
	schedule := parseSchedule(t, "time_zone: UTC\nopening_hours: {sunday: [18:00-02:00]}")
	assert.True(t, schedule.IsOpen(parseInstant(t, "2027-01-11T01:59:00Z")))
	assert.False(t, schedule.IsOpen(parseInstant(t, "2027-01-10T01:59:00Z")))
}

func TestAClosedDateRemovesTheRangesThatStartOnIt(t *testing.T) {
	schedule := parseSchedule(t, `time_zone: UTC
opening_hours: {sunday: [18:00-02:00], monday: [18:00-02:00], tuesday: [18:00-02:00]}
closed_dates: [2027-01-11]`)
	assert.Equal(t, []string{
		"2027-01-10T18:00:00Z 2027-01-11T02:00:00Z",
		"2027-01-12T18:00:00Z 2027-01-13T02:00:00Z",
	}, formatIntervals(schedule.ListIntervals(parseInstant(t, "2027-01-11T01:00:00Z"), 2)))
}

func TestKeepsWallClockTimesAcrossADaylightSavingChange(t *testing.T) {
	schedule := parseSchedule(t, "time_zone: Europe/London\nopening_hours: {saturday: [22:00-06:00]}")
	assert.Equal(t, []string{
		"2027-03-27T22:00:00Z 2027-03-28T05:00:00Z",
		"2027-04-03T21:00:00Z 2027-04-04T05:00:00Z",
	}, formatIntervals(schedule.ListIntervals(parseInstant(t, "2027-03-27T12:00:00Z"), 7)))
}

func TestMergesAdjacentAndOverlappingRanges(t *testing.T) {
	schedule := parseSchedule(t, `time_zone: UTC
opening_hours: {monday: [12:00-24:00, 09:00-13:00, 14:00-15:00], tuesday: [00:00-03:00]}`)
	assert.Equal(t, []string{"2027-01-11T09:00:00Z 2027-01-12T03:00:00Z"},
		formatIntervals(schedule.ListIntervals(parseInstant(t, "2027-01-11T00:00:00Z"), 1)))
}
