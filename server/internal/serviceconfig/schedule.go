package serviceconfig

import (
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"
	_ "time/tzdata" // A minimal container image has no time zone database.
)

const minutesPerDay = 24 * 60

var weekdaysByName = map[string]time.Weekday{
	"monday": time.Monday, "tuesday": time.Tuesday, "wednesday": time.Wednesday, "thursday": time.Thursday,
	"friday": time.Friday, "saturday": time.Saturday, "sunday": time.Sunday,
}

// Schedule holds weekly opening hours and closed dates in the service's time zone.
type Schedule struct {
	location    *time.Location
	ranges      [7][]minuteRange
	closedDates map[string]bool
}

// Interval is a period during which the service is open. OpensAt is inclusive and ClosesAt exclusive.
type Interval struct {
	OpensAt  time.Time
	ClosesAt time.Time
}

// minuteRange counts wall-clock minutes from local midnight. An overnight range ends after minutesPerDay.
type minuteRange struct{ start, end int }

// TimeZone returns the IANA name of the service's time zone.
func (s Schedule) TimeZone() string {
	return s.location.String()
}

// IsOpen reports whether the service is open at instant.
func (s Schedule) IsOpen(instant time.Time) bool {
	intervals := s.ListIntervals(instant, 0)
	return len(intervals) > 0 && !intervals[0].OpensAt.After(instant)
}

// ListIntervals returns the intervals that end after now, for the ranges that start between yesterday and dayCount
// local days after today. They are in order and in UTC, and adjacent or overlapping ranges are merged.
func (s Schedule) ListIntervals(now time.Time, dayCount int) []Interval {
	year, month, today := now.In(s.location).Date()
	var intervals []Interval
	for day := today - 1; day <= today+dayCount; day++ {
		date := time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
		if s.closedDates[date.Format(time.DateOnly)] {
			continue
		}
		for _, minutes := range s.ranges[date.Weekday()] {
			intervals = append(intervals, Interval{
				OpensAt:  time.Date(year, month, day, 0, minutes.start, 0, 0, s.location).UTC(),
				ClosesAt: time.Date(year, month, day, 0, minutes.end, 0, 0, s.location).UTC(),
			})
		}
	}
	return slices.DeleteFunc(mergeIntervals(intervals), func(interval Interval) bool {
		// A range that lies within a daylight saving gap is empty.
		return !interval.ClosesAt.After(now) || !interval.ClosesAt.After(interval.OpensAt)
	})
}

func mergeIntervals(intervals []Interval) []Interval {
	slices.SortFunc(intervals, func(a, b Interval) int { return a.OpensAt.Compare(b.OpensAt) })
	var merged []Interval
	for _, interval := range intervals {
		last := len(merged) - 1
		if last < 0 || interval.OpensAt.After(merged[last].ClosesAt) {
			merged = append(merged, interval)
		} else if interval.ClosesAt.After(merged[last].ClosesAt) {
			merged[last].ClosesAt = interval.ClosesAt
		}
	}
	return merged
}

func parseSchedule(timeZone string, openingHours map[string][]string, closedDates []string) (Schedule, error) {
	var errs []error
	timeZone = strings.TrimSpace(timeZone)
	location, err := time.LoadLocation(timeZone)
	// LoadLocation maps "" to UTC and "Local" to the host's zone, which can differ between instances.
	if err != nil || timeZone == "" || timeZone == "Local" {
		errs = append(errs, fmt.Errorf("time_zone must be an IANA name such as Europe/London, got %q", timeZone))
	}
	schedule := Schedule{location: location, closedDates: map[string]bool{}}
	if len(openingHours) == 0 {
		errs = append(errs, errors.New("opening_hours must list at least one weekday"))
	}
	for name, ranges := range openingHours {
		weekday, isKnown := weekdaysByName[strings.ToLower(strings.TrimSpace(name))]
		if !isKnown {
			errs = append(errs, fmt.Errorf("opening_hours keys must be monday to sunday, got %q", name))
		}
		for _, text := range ranges {
			minutes, isValid := parseMinuteRange(text)
			if !isValid {
				errs = append(errs, fmt.Errorf(
					"opening_hours.%s must hold ranges such as 09:00-17:00, 18:00-02:00 or 00:00-24:00, got %q", name, text))
			}
			schedule.ranges[weekday] = append(schedule.ranges[weekday], minutes)
		}
	}
	for _, text := range closedDates {
		date := strings.TrimSpace(text)
		if _, err := time.Parse(time.DateOnly, date); err != nil {
			errs = append(errs, fmt.Errorf("closed_dates must hold dates such as 2027-12-25, got %q", text))
		}
		schedule.closedDates[date] = true
	}
	return schedule, errors.Join(errs...)
}

func parseMinuteRange(text string) (minuteRange, bool) {
	startText, endText, _ := strings.Cut(text, "-")
	start, isStartValid := parseMinuteOfDay(startText)
	end, isEndValid := parseMinuteOfDay(endText)
	isValid := isStartValid && isEndValid && start != end && start < minutesPerDay
	if end < start {
		end += minutesPerDay
	}
	return minuteRange{start: start, end: end}, isValid
}

func parseMinuteOfDay(text string) (int, bool) {
	text = strings.TrimSpace(text)
	if text == "24:00" {
		return minutesPerDay, true
	}
	parsed, err := time.Parse("15:04", text)
	return parsed.Hour()*60 + parsed.Minute(), err == nil
}
