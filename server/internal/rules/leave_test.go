package rules_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"lintel/server/internal/rules"
)

func buildLeavePeriod(from, to string, coverage rules.LeaveCoverage) rules.LeavePeriod {
	fromDate, _ := time.Parse(time.DateOnly, from)
	toDate, _ := time.Parse(time.DateOnly, to)
	return rules.LeavePeriod{From: fromDate, To: toDate, Coverage: coverage}
}

func TestCountLeaveDays(t *testing.T) {
	const fullDay, halfDay = rules.LeaveCoverageFullDay, rules.LeaveCoverageFirstHalf
	weekendsOff := &rules.Shift{WeekOffMask: 1<<time.Saturday | 1<<time.Sunday}
	calendar := func(date time.Time) rules.DaySchedule {
		return rules.DaySchedule{Date: date, Shift: weekendsOff, IsHoliday: date.Format(time.DateOnly) == "2027-05-31"}
	}

	for _, testCase := range []struct {
		name     string
		period   rules.LeavePeriod
		expected rules.LeaveDays
	}{
		{"Monday to Wednesday", buildLeavePeriod("2027-03-01", "2027-03-03", fullDay), rules.LeaveDays{2027: 3}},
		{"a weekend takes no days", buildLeavePeriod("2027-03-05", "2027-03-08", fullDay), rules.LeaveDays{2027: 2}},
		{"New Year splits the days", buildLeavePeriod("2027-12-30", "2028-01-04", fullDay), rules.LeaveDays{2027: 2, 2028: 2}},
		{"a holiday takes no day", buildLeavePeriod("2027-05-31", "2027-06-01", fullDay), rules.LeaveDays{2027: 1}},
		{"a half day", buildLeavePeriod("2027-03-01", "2027-03-01", halfDay), rules.LeaveDays{2027: 0.5}},
		{"a half day on a week-off", buildLeavePeriod("2027-03-06", "2027-03-06", halfDay), rules.LeaveDays{}},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, rules.CountLeaveDays(calendar, testCase.period))
		})
	}
}

func TestLeavePeriodsOverlap(t *testing.T) {
	morning := buildLeavePeriod("2027-03-03", "2027-03-03", rules.LeaveCoverageFirstHalf)

	for _, testCase := range []struct {
		name     string
		other    rules.LeavePeriod
		expected bool
	}{
		{"the same half", morning, true},
		{"the other half", buildLeavePeriod("2027-03-03", "2027-03-03", rules.LeaveCoverageSecondHalf), false},
		{"days that end on the date", buildLeavePeriod("2027-03-01", "2027-03-03", rules.LeaveCoverageFullDay), true},
		{"days that end before it", buildLeavePeriod("2027-03-01", "2027-03-02", rules.LeaveCoverageFullDay), false},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, morning.Overlaps(testCase.other))
			assert.Equal(t, testCase.expected, testCase.other.Overlaps(morning))
		})
	}
}
