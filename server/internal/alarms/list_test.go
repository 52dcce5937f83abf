package alarms_test

import (
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lintel/server/internal/servertest"
)

func TestListAlarms(t *testing.T) {
	org := servertest.NewOrganisation(t)
	doorID := org.CreateDoor("R1")
	secondSiteID := org.CreateSite()
	olderOpen := org.CreateAlarm(object{"raised_at": servertest.ParseSiteTime(t, "2027-02-28 23:59:59"), "door_id": doorID})
	newerOpen := org.CreateAlarm(object{"raised_at": servertest.ParseSiteTime(t, "2027-03-01 00:00:00"), "site_id": secondSiteID})
	acknowledged := org.CreateAlarm(object{"state": "acknowledged", "type": "tamper"})
	firstResolved, secondResolved := createResolvedAlarm(org), createResolvedAlarm(org)
	allAlarmIDs := []uuid.UUID{newerOpen, olderOpen, acknowledged, secondResolved, firstResolved}

	for _, testCase := range []struct {
		name        string
		query       string
		expectedIDs []uuid.UUID
	}{
		{"sorts by state and then newest first", "", allAlarmIDs},
		{"pages across states and equal times", "limit=1", allAlarmIDs},
		{"filters by site", "siteId=" + secondSiteID.String(), []uuid.UUID{newerOpen}},
		{"filters by state", "state=open", []uuid.UUID{newerOpen, olderOpen}},
		{"filters by type", "type=tamper", []uuid.UUID{acknowledged}},
		{"filters by door", "doorId=" + doorID.String(), []uuid.UUID{olderOpen}},
		{"filters by site date", "from=2027-02-28&to=2027-02-28", []uuid.UUID{olderOpen}},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expectedIDs, collectAlarmIDs(org.Admin, testCase.query))
		})
	}

	t.Run("counts ignore the state filter and the page size", func(t *testing.T) {
		list := listAlarms(org.Admin, "state=resolved&limit=1")

		assert.Equal(t, 2, list.OpenCount)
		assert.Equal(t, 1, list.AcknowledgedCount)
	})

	t.Run("names the door and uses site time", func(t *testing.T) {
		alarm := listAlarms(org.Admin, "doorId="+doorID.String()).Items[0]

		assert.Equal(t, new("Door R1"), alarm.DoorName)
		assert.Equal(t, "2027-02-28T23:59:59-06:00", alarm.RaisedAt.Format(time.RFC3339))
	})
}

func TestPollAlarms(t *testing.T) {
	server := servertest.NewServer(t)
	now := server.Clock.Now()
	lastYear := now.AddDate(-1, 0, 0)
	sinceNow := "since=" + url.QueryEscape(now.Format(time.RFC3339))

	t.Run("returns every unresolved alarm, whatever its age and the limit", func(t *testing.T) {
		org := server.CreateOrganisation()
		expectedIDs := []uuid.UUID{
			org.CreateAlarm(),
			org.CreateAlarm(object{"raised_at": lastYear}),
			org.CreateAlarm(object{"raised_at": lastYear, "state": "acknowledged"}),
		}

		assert.Equal(t, expectedIDs, getAlarmIDs(listAlarms(org.Admin, sinceNow+"&limit=1")))
	})

	t.Run("returns resolved alarms with a minute's overlap", func(t *testing.T) {
		org := server.CreateOrganisation()
		overlapping := createResolvedAlarm(org, object{"raised_at": lastYear, "resolved_at": now.Add(-60 * time.Second)})
		createResolvedAlarm(org, object{"raised_at": lastYear, "resolved_at": now.Add(-61 * time.Second)})

		assert.Equal(t, []uuid.UUID{overlapping}, getAlarmIDs(listAlarms(org.Admin, sinceNow)))
	})

	t.Run("pages the resolved alarms without repeating the unresolved", func(t *testing.T) {
		org := server.CreateOrganisation()
		expectedIDs := []uuid.UUID{
			org.CreateAlarm(),
			createResolvedAlarm(org, object{"raised_at": lastYear, "resolved_at": now.Add(time.Second)}),
			createResolvedAlarm(org),
		}

		assert.Equal(t, expectedIDs, collectAlarmIDs(org.Admin, sinceNow+"&limit=1"))
	})

	t.Run("accepts an empty value for the first poll", func(t *testing.T) {
		org := server.CreateOrganisation()
		expectedIDs := []uuid.UUID{org.CreateAlarm(), createResolvedAlarm(org)}

		assert.Equal(t, expectedIDs, getAlarmIDs(listAlarms(org.Admin, "since=")))
	})

	t.Run("refuses a date filter", func(t *testing.T) {
		server.CreateOrganisation().Admin.Get("/alarms?from=2027-03-01&" + sinceNow).RequireFieldError("since")
	})
}
