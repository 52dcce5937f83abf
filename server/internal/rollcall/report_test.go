package rollcall_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func TestExitAfterTheAlarmIsReportedAsSwipedOut(t *testing.T) {
	s := newTestSite(t)
	s.swipeCard("Ada", "out", "09:55")
	s.swipeCard("Ben", "out", "09:59")
	phone := s.createPhone("10:00", object{"alarmId": s.createFireAlarm("09:58")})

	phone.sendEnd("10:05")

	assert.Equal(t, statuses{"Ben": "left"}, phone.getReport())
}

func TestLateReportIgnoresSwipesAfterItsEnd(t *testing.T) {
	s := newTestSite(t)
	s.createPerson("Cy")
	s.swipeCard("Cy", "in", "10:10")
	s.swipeCard("Ada", "out", "10:10")
	phone := s.createPhone("10:00")

	phone.sendEnd("10:05")

	assert.Equal(t, statuses{"Ada": "missing", "Ben": "missing"}, phone.getReport())
}

func TestEntryAfterASafeMarkCountsAsMissing(t *testing.T) {
	s := newTestSite(t)
	phone := s.createPhone("10:00")
	phone.sendMark(s.ada, true, "10:02")
	s.swipeCard("Ada", "in", "10:03")

	report := phone.sendEnd("10:05")

	assert.Equal(t, api.OccupantStatusReentered, phone.getReport()["Ada"])
	assert.Equal(t, 2, report.Totals.MissingCount)
}

func TestPersonNotSeenFor24HoursIsReportedSeparately(t *testing.T) {
	s := newTestSite(t)
	s.createPerson("Cy")
	s.swipeCard("Cy", "in", "10:00", object{"at": s.parseTime("10:00").Add(-24 * time.Hour)})

	report := s.createPhone("10:00").sendEnd("10:05")

	assert.Equal(t, &api.RollCallTotals{MissingCount: 2, StaleCount: 1}, report.Totals)
}

func TestPersonMarkedFromAnOutdatedRosterIsReportedSafe(t *testing.T) {
	s := newTestSite(t)
	s.swipeCard("Ada", "out", "09:50")
	phone := s.createPhone("10:00")

	phone.sendMark(s.ada, true, "10:02")
	phone.sendEnd("10:05")

	assert.Equal(t, api.OccupantStatusSafe, phone.getReport()["Ada"])
}

func TestReportHasTheVisitorsOfItsTimeSpan(t *testing.T) {
	s := newTestSite(t)
	s.createVisitor("Before", object{"state": "checkedOut", "check_out_at": s.parseTime("09:50")})
	s.createVisitor("During", object{"state": "checkedOut", "check_out_at": s.parseTime("10:02")})
	s.createVisitor("After", object{"state": "checkedOut", "check_out_at": s.parseTime("10:10")})
	s.createVisitor("Later", object{"check_in_at": s.parseTime("10:10")})
	phone := s.createPhone("10:00")

	phone.sendMark(s.createVisitor("Marked"), true, "10:03")
	phone.sendEnd("10:05")

	assert.Equal(t, statuses{"Ada": "missing", "Ben": "missing", "During": "left", "After": "missing", "Marked": "safe"}, phone.getReport())
}

func TestReportPagesStartWithTheMissing(t *testing.T) {
	s := newTestSite(t)
	phone := s.createPhone("10:00")
	phone.sendMark(s.ada, true, "10:02")
	phone.sendEnd("10:05")

	firstPage := servertest.DecodeBody[api.RollCallEntryList](phone.Get(phone.path + "/entries?limit=1"))
	require.NotNil(t, firstPage.NextCursor)
	lastPage := servertest.DecodeBody[api.RollCallEntryList](phone.Get(phone.path + "/entries?limit=1&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, []string{"Ben", "Ada"}, []string{firstPage.Items[0].FullName, lastPage.Items[0].FullName})
	assert.Nil(t, lastPage.NextCursor)
}

func TestRunningRollCallHasNoReport(t *testing.T) {
	s := newTestSite(t)
	phone := s.createPhone("10:00")
	phone.sendChanges()

	phone.Get(phone.path + "/csv").RequireStatus(http.StatusConflict)
}

func TestCSVKeepsANameAsText(t *testing.T) {
	s := newTestSite(t)
	s.ExecuteSQL("UPDATE people SET full_name = '=1+1' WHERE id = ?", s.ada)
	phone := s.createPhone("10:00")
	phone.sendEnd("10:05")

	content := phone.Get(phone.path + "/csv").Body

	assert.Contains(t, string(content), "'=1+1,Missing,Employee,,,Main entrance,2027-03-01 09:00:00,,\r\n")
}

func TestPrintoutKeepsANameAsText(t *testing.T) {
	s := newTestSite(t)
	s.ExecuteSQL("UPDATE people SET full_name = '<b>Ada</b>' WHERE id = ?", s.ada)
	phone := s.createPhone("10:00")
	phone.sendEnd("10:05")

	printout := servertest.DecodeBody[api.RollCallPrintout](phone.Get(phone.path + "/printout"))

	assert.Contains(t, printout.HTML, "<td>&lt;b&gt;Ada&lt;/b&gt;</td><td>Missing</td>")
}
