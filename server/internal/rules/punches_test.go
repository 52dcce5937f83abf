package rules_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"lintel/server/internal/rules"
)

// describeAssignment returns each date's directions, such as {"03-01": "in repeat out"}.
func describeAssignment(punchesByDate map[time.Time][]rules.AssignedPunch) map[string]string {
	descriptions := map[string]string{}
	for date, punches := range punchesByDate {
		directions := make([]string, len(punches))
		for index, punch := range punches {
			directions[index] = string(punch.Direction)
			if punch.IsRepeat {
				directions[index] = "repeat"
			}
		}
		descriptions[date.Format("01-02")] = strings.Join(directions, " ")
	}
	return descriptions
}

func TestAssignPunches(t *testing.T) {
	type days = map[string]string
	cases := []struct {
		name     string
		shift    *rules.Shift
		punches  string
		expected days
	}{
		{"day shifts divide at 01:00", dayShift, "in 03-02 00:59, in 03-02 01:00", days{"03-01": "in", "03-02": "in"}},
		{"night shifts divide at 14:00", nightShift, "in 03-02 13:59, in 03-02 14:00", days{"03-01": "in", "03-02": "in"}},
		{"days without a shift divide at midnight", nil, "in 03-01 23:59, in 03-02 00:00", days{"03-01": "in", "03-02": "in"}},
		{"an early in for a midnight shift is on the shift's date", &rules.Shift{EndMinute: 8 * 60}, "in 03-01 23:50, out 03-02 08:00", days{"03-02": "in out"}},
		{"an out 20 hours after its in stays with it", dayShift, "in 03-01 09:00, out 03-02 05:00", days{"03-01": "in out"}},
		{"an out over 20 hours after its in does not", dayShift, "in 03-01 09:00, out 03-02 05:01", days{"03-01": "in", "03-02": "out"}},
		{"an out joins the latest in", dayShift, "in 03-01 22:00, in 03-02 09:00, out 03-02 17:00", days{"03-01": "in", "03-02": "in out"}},
		{"a matched in takes no later out", dayShift, "in 03-01 16:00, out 03-01 17:00, out 03-02 08:00", days{"03-01": "in out", "03-02": "out"}},
		{"a repeated out stays with the first", dayShift, "in 03-01 09:00, out 03-02 02:00, out 03-02 02:01", days{"03-01": "in out out"}},
		{"alternating punches go in, out, in", dayShift, "alternating 03-01 12:45, alternating 03-01 09:00, alternating 03-01 12:00", days{"03-01": "in out in"}},
		{"an alternating repeat within 2 minutes is ignored", dayShift, "alternating 03-01 09:00, alternating 03-01 09:02, alternating 03-01 17:00", days{"03-01": "in repeat out"}},
		{"an alternating punch after 3 minutes counts", dayShift, "alternating 03-01 09:00, alternating 03-01 09:03", days{"03-01": "in out"}},
		{"a missed alternating punch leaves the next day alone", dayShift, "alternating 03-01 14:00, alternating 03-02 09:00, alternating 03-02 17:00", days{"03-01": "in", "03-02": "in out"}},
		{"alternating punches span a night shift", nightShift, "alternating 03-01 22:00, alternating 03-02 06:00", days{"03-01": "in out"}},
		{"an alternating punch closes a reported in", dayShift, "in 03-01 09:00, alternating 03-01 17:00", days{"03-01": "in out"}},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			calendar := buildCalendar(t, rules.DaySchedule{Shift: testCase.shift})

			actual := rules.AssignPunches(calendar, parsePunches(t, testCase.punches))

			assert.Equal(t, testCase.expected, describeAssignment(actual))
		})
	}
}

func TestDayBoundaryAtShiftChange(t *testing.T) {
	cases := []struct {
		name          string
		before, after *rules.Shift
		expectedStart string
	}{
		{"night to day divides the short rest", nightShift, dayShift, "03-02 07:30"},
		{"day to night leaves the earlier day as it was", dayShift, nightShift, "03-02 01:00"},
		{"a first shift leaves the earlier day as it was", nil, nightShift, "03-02 00:00"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			changeDate := parseMonthDay(t, "03-02")
			calendar := rules.NewCalendar(func(date time.Time) rules.DaySchedule {
				if date.Before(changeDate) {
					return buildCalendar(t, rules.DaySchedule{Shift: testCase.before}).GetSchedule(date)
				}
				return buildCalendar(t, rules.DaySchedule{Shift: testCase.after}).GetSchedule(date)
			})

			assert.Equal(t, parsePunchTime(t, testCase.expectedStart), calendar.GetDayInterval(changeDate).Start)
		})
	}
}

func TestResolveWallClock(t *testing.T) {
	cases := []struct{ name, zone, date, timeOfDay, expected string }{
		{"a skipped time west of UTC", "America/Chicago", "03-14", "02:00", "03:00-05:00"},
		{"a skipped time east of UTC", "Europe/Berlin", "03-28", "02:30", "03:30+02:00"},
		{"a repeated time west of UTC", "America/Chicago", "11-07", "01:30", "01:30-05:00"},
		{"a repeated time east of UTC", "Europe/Berlin", "10-31", "02:30", "02:30+02:00"},
		{"a time after the change", "America/Chicago", "11-07", "09:00", "09:00-06:00"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			location := loadZone(t, testCase.zone)

			actual := rules.ResolveWallClock(parseMonthDay(t, testCase.date), rules.ParseTimeOfDay(testCase.timeOfDay), location)

			assert.Equal(t, testCase.expected, actual.In(location).Format("15:04Z07:00"))
		})
	}
}
