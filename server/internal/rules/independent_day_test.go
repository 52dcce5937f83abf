package rules_test

import (
	"maps"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"lintel/server/internal/rapidtest"
	"lintel/server/internal/rules"
)

func TestFirstPunchDecidesWhetherDayIsIndependent(t *testing.T) {
	date := parseMonthDay(t, "03-02")
	calendar := rules.NewCalendar(func(date time.Time) rules.DaySchedule { return rules.DaySchedule{Date: date, Location: time.UTC} })
	isIndependent := func(direction rules.PunchDirection, sinceMidnight time.Duration) bool {
		return calendar.IsIndependentOfEarlierDays(date, []rules.Punch{
			{At: date.Add(-time.Minute), Direction: rules.PunchIn},
			{At: date.Add(sinceMidnight), Direction: direction},
		})
	}

	assert.True(t, isIndependent(rules.PunchIn, time.Minute))
	assert.False(t, isIndependent(rules.PunchOut, time.Hour))
	assert.False(t, isIndependent(rules.PunchAlternating, time.Minute))
	assert.True(t, isIndependent(rules.PunchAlternating, 2*time.Minute))
}

func TestNewPunchOnIndependentDayNeedsNoEarlierPunches(t *testing.T) {
	location, historyStart := loadZone(t, "America/Chicago"), parseMonthDay(t, "03-10")

	rapidtest.Check(t, 2000, func(t *rapid.T) {
		calendar := drawCalendar(t, location)
		punches := drawPunchHistory(t, historyStart)
		newIndex := rapid.IntRange(0, len(punches)-1).Draw(t, "newIndex")
		storedPunches := slices.Delete(slices.Clone(punches), newIndex, newIndex+1)
		firstDate := calendar.GetAttendanceDate(punches[newIndex].At)
		isUnread := func(punch rules.Punch) bool { return punch.At.Before(calendar.GetIndependentInputStart(firstDate)) }
		readPunches := slices.DeleteFunc(slices.Clone(punches), isUnread)
		if !calendar.IsIndependentOfEarlierDays(firstDate, readPunches) ||
			!calendar.IsIndependentOfEarlierDays(firstDate, slices.DeleteFunc(slices.Clone(storedPunches), isUnread)) {
			t.Skip("firstDate depends on earlier days")
		}

		actual, reassigned := rules.AssignPunches(calendar, storedPunches), rules.AssignPunches(calendar, readPunches)
		maps.DeleteFunc(actual, func(date time.Time, _ []rules.AssignedPunch) bool { return !date.Before(firstDate) })
		maps.DeleteFunc(reassigned, func(date time.Time, _ []rules.AssignedPunch) bool { return date.Before(firstDate) })
		maps.Copy(actual, reassigned)

		require.Equal(t, rules.AssignPunches(calendar, punches), actual)
	})
}
