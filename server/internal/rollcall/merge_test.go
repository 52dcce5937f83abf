package rollcall_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func TestSimultaneousStartsShareOneRollCall(t *testing.T) {
	s := newTestSite(t)
	phones := []testPhone{s.createPhone("10:00"), s.createPhone("10:00"), s.createPhone("10:01")}

	servertest.RunConcurrently(len(phones), func(index int) api.RollCall { return phones[index].sendChanges() })

	assert.Len(t, s.listRollCalls(), 1)
	assert.Len(t, s.getCurrentRollCall().AliasIDs, 3)
}

func TestOfflineRollCallJoinsTheEndedReport(t *testing.T) {
	s := newTestSite(t)
	online, offline := s.createPhone("10:01"), s.createPhone("10:00")
	online.sendMark(s.ada, true, "10:02")
	online.sendEnd("10:08")
	s.Clock.Advance(48 * time.Hour)

	offline.sendMark(s.ben, true, "10:03")
	merged := offline.sendEnd("10:09")

	assert.Len(t, s.listRollCalls(), 1)
	assert.Equal(t, statuses{"Ada": "safe", "Ben": "safe"}, online.getReport())
	assert.Equal(t, 8*time.Minute, merged.EndedAt.Sub(merged.StartedAt))
}

func TestRollCallThatSpansTwoReportsUnitesThem(t *testing.T) {
	s := newTestSite(t)
	first, second, spanning := s.createPhone("10:00"), s.createPhone("10:05"), s.createPhone("10:01")
	first.sendMark(s.ada, true, "10:02")
	first.sendEnd("10:03")
	second.sendMark(s.ben, true, "10:06")
	second.sendEnd("10:07")

	spanning.sendMark(s.ada, true, "10:09")
	spanning.sendEnd("10:10")

	assert.Len(t, s.listRollCalls(), 1)
	assert.Equal(t, statuses{"Ada": "safe", "Ben": "safe"}, second.getReport())
}

func TestRollCallsOfOneAlarmShareAReportWithoutOverlapping(t *testing.T) {
	s := newTestSite(t)
	fire := object{"alarmId": s.createFireAlarm("09:59")}
	s.createPhone("10:00", fire).sendEnd("10:03")

	s.createPhone("10:05", fire).sendEnd("10:08")

	assert.Len(t, s.listRollCalls(), 1)
}

func TestNextRollCallStartsWithoutMarks(t *testing.T) {
	s := newTestSite(t)
	first := s.createPhone("10:00")
	first.sendMark(s.ada, true, "10:02")
	first.sendEnd("10:03")

	s.createPhone("10:04").sendChanges()

	assert.Empty(t, s.getCurrentRollCall().Marks)
}

func TestForgottenRollCallIsEndedByTheNextOne(t *testing.T) {
	s := newTestSite(t)
	forgotten := s.createPhone("09:10", object{"isDrill": true})
	forgotten.sendMark(s.ada, true, "09:15")

	s.createPhone("10:00").sendChanges()

	assert.Empty(t, s.getCurrentRollCall().Marks)
	assert.Equal(t, statuses{"Ada": "safe", "Ben": "missing"}, forgotten.getReport())
}

func TestEmergencyThatJoinsADrillIsNoDrill(t *testing.T) {
	s := newTestSite(t)
	drill := s.createPhone("10:00", object{"isDrill": true})
	drill.sendChanges()

	s.createPhone("10:01").sendChanges()

	assert.False(t, drill.sendEnd("10:05").IsDrill)
}

func TestLatestMarkWinsWhateverTheOrderOfArrival(t *testing.T) {
	s := newTestSite(t)
	online, offline := s.createPhone("10:00"), s.createPhone("10:00")
	online.sendMark(s.ada, false, "10:04")
	online.sendMark(s.ben, false, "10:02")

	offline.sendMark(s.ada, true, "10:03")
	offline.sendMark(s.ben, true, "10:03")
	online.sendEnd("10:05")

	assert.Equal(t, statuses{"Ada": "missing", "Ben": "safe"}, online.getReport())
}

func TestMarkMadeAfterTheEndUpdatesTheTotals(t *testing.T) {
	s := newTestSite(t)
	phone := s.createPhone("10:00")
	phone.sendEnd("10:05")

	report := phone.sendMark(s.ben, true, "10:09")

	assert.Equal(t, &api.RollCallTotals{MissingCount: 1, SafeCount: 1}, report.Totals)
}

func TestLateEndDoesNotStopOperatorsWhoCarriedOn(t *testing.T) {
	s := newTestSite(t)
	s.createPhone("10:00").sendMark(s.ada, true, "10:15")

	merged := s.createPhone("10:01").sendEnd("10:03")

	assert.Nil(t, merged.EndedAt)
}

func TestSecondEndAfterPeopleHaveReturnedChangesNothing(t *testing.T) {
	s := newTestSite(t)
	online, offline := s.createPhone("10:00"), s.createPhone("10:00")
	online.sendMark(s.ada, true, "10:02")
	online.sendEnd("10:05")
	s.swipeCard("Ada", "in", "10:08")

	offline.sendMark(s.ben, true, "10:03")
	offline.sendEnd("10:12")

	assert.Equal(t, statuses{"Ada": "safe", "Ben": "safe"}, online.getReport())
}

func TestOutdatedPhoneDoesNotStretchADrillOverALaterReport(t *testing.T) {
	s := newTestSite(t)
	drill := s.createPhone("06:00", object{"isDrill": true})
	drill.sendEnd("06:05")
	s.createPhone("10:00").sendEnd("10:05")

	drill.sendMark(s.ada, true, "10:09")
	drill.sendEnd("10:10")

	assert.Len(t, s.listRollCalls(), 2)
}

func TestResumedRollCallKeepsItsMarks(t *testing.T) {
	s := newTestSite(t)
	phone := s.createPhone("10:00")
	phone.sendMark(s.ada, true, "10:02")
	phone.sendEnd("10:03")

	phone.sendChanges(object{"resumedAt": s.parseTime("10:04")})

	current := s.getCurrentRollCall()
	assert.Nil(t, current.EndedAt)
	assert.Len(t, current.Marks, 1)
}

func TestStartInTheFutureIsStoredAsNow(t *testing.T) {
	s := newTestSite(t)

	started := s.createPhone("23:00").sendChanges()

	assert.WithinDuration(t, s.Clock.Now(), started.StartedAt, 0)
}

func TestEachStepIsAuditedOnce(t *testing.T) {
	s := newTestSite(t)
	phone := s.createPhone("10:00")

	for range 2 {
		phone.sendChanges()
		phone.sendEnd("10:05")
		phone.sendMark(s.ada, true, "10:04")
	}

	var actions []string
	for _, entry := range servertest.DecodeBody[api.AuditEntryList](s.Admin.Get("/audit-entries")).Items {
		actions = append(actions, entry.Action)
	}
	assert.Equal(t, []string{"amended", "ended", "started"}, actions)
}
