package rules_test

import (
	"maps"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"lintel/server/internal/rapidtest"
	"lintel/server/internal/rules"
)

// drawCalendar draws a rota in which every date can have another shift, or none.
func drawCalendar(t *rapid.T, location *time.Location) rules.Calendar {
	shift := rapid.Ptr(rapid.Custom(func(t *rapid.T) rules.Shift {
		hour := rapid.IntRange(0, 23)
		return rules.Shift{StartMinute: 60 * hour.Draw(t, "startHour"), EndMinute: 60*hour.Draw(t, "endHour") + 30}
	}), true)
	rota := rapid.SliceOfN(shift, 1, 4).Draw(t, "rota")
	return rules.NewCalendar(func(date time.Time) rules.DaySchedule {
		return rules.DaySchedule{Date: date, Location: location, Shift: rota[date.YearDay()%len(rota)]}
	})
}

func drawPunchHistory(t *rapid.T, at time.Time) []rules.Punch {
	gapMinutes := rapid.OneOf(rapid.IntRange(0, 3), rapid.IntRange(60, 600), rapid.IntRange(840, 1500))
	direction := rapid.SampledFrom([]rules.PunchDirection{rules.PunchIn, rules.PunchOut, rules.PunchAlternating})
	punches := make([]rules.Punch, 24)
	for index := range punches {
		at = at.Add(time.Duration(gapMinutes.Draw(t, "gapMinutes")) * time.Minute)
		punches[index] = rules.Punch{At: at, Direction: direction.Draw(t, "direction")}
	}
	return punches
}

func TestBoundedReassignmentEqualsWholeHistory(t *testing.T) {
	locations := []*time.Location{loadZone(t, "America/Chicago"), loadZone(t, "Pacific/Kiritimati"), loadZone(t, "Pacific/Pago_Pago")}
	historyStart := parseMonthDay(t, "03-10")

	rapidtest.Check(t, 2000, func(t *rapid.T) {
		calendar := drawCalendar(t, rapid.SampledFrom(locations).Draw(t, "location"))
		punches := drawPunchHistory(t, historyStart)
		newIndex := rapid.IntRange(0, len(punches)-1).Draw(t, "newIndex")
		actual := rules.AssignPunches(calendar, slices.Delete(slices.Clone(punches), newIndex, newIndex+1))

		firstDate, lastDate := calendar.GetAffectedDates(rules.Interval{Start: punches[newIndex].At, End: punches[newIndex].At})
		input := calendar.GetInputInterval(firstDate, lastDate)
		reassigned := rules.AssignPunches(calendar, slices.DeleteFunc(slices.Clone(punches), func(punch rules.Punch) bool {
			return punch.At.Before(input.Start) || punch.At.After(input.End)
		}))
		for date := firstDate; !date.After(lastDate); date = date.AddDate(0, 0, 1) {
			if actual[date] = reassigned[date]; actual[date] == nil {
				delete(actual, date)
			}
		}

		require.Equal(t, rules.AssignPunches(calendar, punches), actual)
	})
}

func TestNewPunchLeavesDaysBeforeFirstOpenDate(t *testing.T) {
	locations := []*time.Location{loadZone(t, "America/Chicago"), loadZone(t, "Pacific/Kiritimati"), loadZone(t, "Pacific/Pago_Pago")}
	historyStart := parseMonthDay(t, "03-10")

	rapidtest.Check(t, 2000, func(t *rapid.T) {
		calendar := drawCalendar(t, rapid.SampledFrom(locations).Draw(t, "location"))
		punches := drawPunchHistory(t, historyStart)
		newIndex := rapid.IntRange(0, len(punches)-1).Draw(t, "newIndex")
		before := rules.AssignPunches(calendar, slices.Delete(slices.Clone(punches), newIndex, newIndex+1))
		after := rules.AssignPunches(calendar, punches)

		firstDate := calendar.GetFirstOpenDate(after, punches[newIndex].At)

		require.Equal(t, firstDate, calendar.GetFirstOpenDate(before, punches[newIndex].At))
		isOpen := func(date time.Time, _ []rules.AssignedPunch) bool { return !date.Before(firstDate) }
		maps.DeleteFunc(before, isOpen)
		maps.DeleteFunc(after, isOpen)
		require.Equal(t, before, after)
	})
}
