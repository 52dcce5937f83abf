package ingest_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/servertest"
	"lintel/server/internal/shifts"
)

var terminalPunch = object{"direction": nil, "result": "granted"}

func (s *testSite) assignDayShift(personIDs ...uuid.UUID) {
	require.NoError(s.t, shifts.NewService(s.Deps).AssignInitialShift(s.t.Context(), s.ID, s.CreateShift(), personIDs))
}

func TestFirstEntryAt0925IsFifteenMinutesLate(t *testing.T) {
	site := createSite(t)
	site.assignDayShift(site.personID)

	site.postLiveEvent(site.buildSwipe("in", "09:25:00"))

	days := servertest.DecodeBody[objectList](site.Admin.Get("/attendance-days?from=2027-03-01&to=2027-03-01")).Items
	require.Len(t, days, 1)
	assert.Subset(t, days[0], object{"lateMin": 15.0, "status": "present"})
}

func TestLateDownloadRecomputesTheDayAndLeavesPresence(t *testing.T) {
	site := createSite(t)
	site.assignDayShift(site.personID)
	site.postLiveEvent(site.buildSwipe("in", "09:40:00"))
	site.postLiveEvent(site.buildSwipe("out", "18:00:00"))

	site.postEvent(site.buildSwipe("in", "08:55:00", object{"result": "granted"}))

	assert.Equal(t, 1, site.CountRows("attendance_days WHERE (worked_min, late_min, overtime_min) = (545, 0, 35)"))
	assert.Equal(t, "outside", site.getPresence())
}

func TestRepeatAtAnAlternatingTerminalLeavesThePersonInside(t *testing.T) {
	site := createSite(t, object{"direction_mode": "alternate"})

	site.postEvent(site.buildSwipe("", "09:00:00", terminalPunch))
	site.postEvent(site.buildSwipe("", "09:00:40", terminalPunch))

	assert.Equal(t, "inside", site.getPresence())
}

func TestLatePunchAtAnAlternatingTerminalReordersTheDay(t *testing.T) {
	site := createSite(t, object{"direction_mode": "alternate"})
	site.postLiveEvent(site.buildSwipe("", "17:00:00", terminalPunch))

	site.postEvent(site.buildSwipe("", "09:00:00", terminalPunch))

	assert.Equal(t, []string{"in", "out"}, site.QueryStrings("SELECT direction FROM door_events ORDER BY at"))
	assert.Equal(t, "outside", site.getPresence())
}
