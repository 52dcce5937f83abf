package rules_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/platform/sitetime"
	"lintel/server/internal/rules"
)

const weekendMask = 1<<time.Sunday | 1<<time.Saturday

var (
	dayShift   = &rules.Shift{StartMinute: 9 * 60, EndMinute: 17 * 60, GraceMin: 10, OvertimeAfterMin: 30, WeekOffMask: weekendMask}
	nightShift = &rules.Shift{StartMinute: 22 * 60, EndMinute: 6 * 60, GraceMin: 10, OvertimeAfterMin: 30}
)

// parseMonthDay parses "03-01" as a date in 2027. 1 March is a Monday.
func parseMonthDay(t *testing.T, monthDay string) time.Time {
	t.Helper()
	date, err := time.Parse(time.DateOnly, "2027-"+monthDay)
	require.NoError(t, err)
	return date
}

func loadZone(t *testing.T, name string) *time.Location {
	t.Helper()
	location, err := sitetime.LoadLocation(name)
	require.NoError(t, err)
	return location
}

// parsePunchTime parses "03-01 09:25" as a time in Chicago in 2027.
func parsePunchTime(t *testing.T, wallClock string) time.Time {
	t.Helper()
	instant, err := time.ParseInLocation("2006-01-02 15:04", "2027-"+wallClock, loadZone(t, "America/Chicago"))
	require.NoError(t, err)
	return instant.UTC()
}

// parsePunches parses a list such as "in 03-01 09:25, out 03-01 17:00".
func parsePunches(t *testing.T, list string) (punches []rules.Punch) {
	t.Helper()
	for item := range strings.SplitSeq(list, ", ") {
		direction, wallClock, _ := strings.Cut(item, " ")
		punches = append(punches, rules.Punch{At: parsePunchTime(t, wallClock), Direction: rules.PunchDirection(direction)})
	}
	return punches
}

// buildCalendar repeats schedule on every date, in Chicago.
func buildCalendar(t *testing.T, schedule rules.DaySchedule) rules.Calendar {
	return rules.NewCalendar(func(date time.Time) rules.DaySchedule {
		schedule.Date, schedule.Location = date, loadZone(t, "America/Chicago")
		return schedule
	})
}

func computeDay(t *testing.T, schedule rules.DaySchedule, monthDay, punchList string) rules.AttendanceDay {
	t.Helper()
	calendar, date := buildCalendar(t, schedule), parseMonthDay(t, monthDay)
	punches := rules.AssignPunches(calendar, parsePunches(t, punchList))[date]
	require.NotEmpty(t, punches)
	return rules.ComputeAttendanceDay(calendar.GetSchedule(date), punches)
}

func TestAttendanceMinutes(t *testing.T) {
	type minutes struct{ worked, late, early, overtime int }
	day, night := rules.DaySchedule{Shift: dayShift}, rules.DaySchedule{Shift: nightShift}
	pairs := rules.DaySchedule{Shift: dayShift, WorkedTimeMethod: rules.WorkedTimePairs}
	const withBreak = "in 03-01 09:00, out 03-01 12:00, in 03-01 12:45, out 03-01 16:30"
	cases := []struct {
		name     string
		schedule rules.DaySchedule
		date     string
		punches  string
		expected minutes
	}{
		{"the last minute of grace is on time", day, "03-01", "in 03-01 09:10, out 03-01 17:00", minutes{470, 0, 0, 0}},
		{"late counts from the end of grace", day, "03-01", "in 03-01 09:11, out 03-01 17:00", minutes{469, 1, 0, 0}},
		{"the threshold itself is no overtime", day, "03-01", "in 03-01 09:00, out 03-01 17:30", minutes{510, 0, 0, 0}},
		{"a break counts between first in and last out", day, "03-01", withBreak, minutes{450, 0, 30, 0}},
		{"pairs leave a break out", pairs, "03-01", withBreak, minutes{405, 0, 30, 0}},
		{"a pair starts at the first of two ins", pairs, "03-01", "in 03-01 09:00, in 03-01 09:05, out 03-01 17:00", minutes{480, 0, 0, 0}},
		{"a day that ends with an in has no early leave", day, "03-01", "in 03-01 09:00, out 03-01 12:00, in 03-01 12:45", minutes{180, 0, 0, 0}},
		{"a day that ends with an in has no overtime", day, "03-01", "in 03-01 09:00, out 03-01 19:00, in 03-01 19:10", minutes{600, 0, 0, 0}},
		{"an out before the first in adds no time", day, "03-01", "out 03-01 08:00, in 03-01 09:00", minutes{}},
		{"an out with no in is only early", day, "03-01", "out 03-01 16:00", minutes{0, 0, 60, 0}},
		{"a holiday has shift length 0", rules.DaySchedule{Shift: dayShift, IsHoliday: true}, "03-01", "in 03-01 10:00, out 03-01 14:00", minutes{240, 0, 0, 210}},
		{"a day of leave has shift length 0", rules.DaySchedule{Shift: dayShift, Leave: rules.LeaveCoverageFullDay}, "03-01", "in 03-01 14:00, out 03-01 14:20", minutes{20, 0, 0, 0}},
		{"morning leave moves the start", rules.DaySchedule{Shift: dayShift, Leave: rules.LeaveCoverageFirstHalf}, "03-01", "in 03-01 13:15, out 03-01 18:00", minutes{285, 5, 0, 15}},
		{"afternoon leave moves the end", rules.DaySchedule{Shift: dayShift, Leave: rules.LeaveCoverageSecondHalf}, "03-01", "in 03-01 09:00, out 03-01 12:40", minutes{220, 0, 20, 0}},
		{"no shift gives only worked time", rules.DaySchedule{}, "03-01", "in 03-01 11:00, out 03-01 23:00", minutes{720, 0, 0, 0}},
		{"a night shift ends on the next date", night, "03-01", "in 03-01 21:55, out 03-02 05:30", minutes{455, 0, 30, 0}},
		{"a night is an hour longer when clocks go back", night, "11-06", "in 11-06 22:00, out 11-07 06:00", minutes{540, 0, 0, 0}},
		{"overtime follows the shorter night when clocks go forward", night, "03-13", "in 03-13 22:00, out 03-14 07:00", minutes{480, 0, 0, 30}},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			actual := computeDay(t, testCase.schedule, testCase.date, testCase.punches)

			assert.Equal(t, testCase.expected, minutes{actual.WorkedMin, actual.LateMin, actual.EarlyMin, actual.OvertimeMin})
		})
	}
}

func TestIncompleteAt(t *testing.T) {
	day := rules.DaySchedule{Shift: dayShift}
	pairs := rules.DaySchedule{Shift: dayShift, WorkedTimeMethod: rules.WorkedTimePairs}
	const missingSecondIn = "in 03-01 09:00, out 03-01 12:00, out 03-01 17:00"
	cases := []struct {
		name     string
		schedule rules.DaySchedule
		punches  string
		expected time.Time
	}{
		{"4 hours after a night shift", rules.DaySchedule{Shift: nightShift}, "in 03-01 22:00", parsePunchTime(t, "03-02 10:00")},
		{"4 hours after the working half", rules.DaySchedule{Shift: dayShift, Leave: rules.LeaveCoverageSecondHalf}, "in 03-01 09:00", parsePunchTime(t, "03-01 17:00")},
		{"4 hours after the usual end on a holiday", rules.DaySchedule{Shift: dayShift, IsHoliday: true}, "in 03-01 09:00", parsePunchTime(t, "03-01 21:00")},
		{"20 hours after the in without a shift", rules.DaySchedule{}, "in 03-01 09:00", parsePunchTime(t, "03-02 05:00")},
		{"at once for an out with no in", day, "out 03-01 12:00", parsePunchTime(t, "03-01 12:00")},
		{"at once when pairs lack an in", pairs, missingSecondIn, parsePunchTime(t, "03-01 17:00")},
		{"never when first in and last out exist", day, missingSecondIn, time.Time{}},
		{"never for a repeated out", pairs, "in 03-01 09:00, out 03-01 17:00, out 03-01 17:01", time.Time{}},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, computeDay(t, testCase.schedule, "03-01", testCase.punches).IncompleteAt)
		})
	}
}

func TestPunchesDuringLeaveAreFlagged(t *testing.T) {
	cases := []struct {
		name     string
		leave    rules.LeaveCoverage
		date     string
		punches  string
		expected bool
	}{
		{"a full day", rules.LeaveCoverageFullDay, "03-01", "in 03-01 14:00", true},
		{"a weekend within leave", rules.LeaveCoverageFullDay, "03-06", "in 03-06 14:00", false},
		{"arriving a little before the working half", rules.LeaveCoverageFirstHalf, "03-01", "in 03-01 12:40", false},
		{"working through morning leave", rules.LeaveCoverageFirstHalf, "03-01", "in 03-01 09:00", true},
		{"working through afternoon leave", rules.LeaveCoverageSecondHalf, "03-01", "in 03-01 09:00, out 03-01 17:00", true},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			actual := computeDay(t, rules.DaySchedule{Shift: dayShift, Leave: testCase.leave}, testCase.date, testCase.punches)

			assert.Equal(t, testCase.expected, actual.HasPunchesDuringLeave)
		})
	}
}
