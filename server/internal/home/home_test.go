package home_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

type object = servertest.Object

func getSummary(org *servertest.Organisation, client servertest.Client) api.HomeSummary {
	return servertest.DecodeBody[api.HomeSummary](client.Get("/home?siteId=" + org.SiteID.String()))
}

func TestGetHomeSummary(t *testing.T) {
	org := servertest.NewOrganisation(t)
	hostPersonID, colleagueID := org.CreatePerson(), org.CreatePerson()
	org.CreatePerson(object{"active": false})
	org.CreateVisit(hostPersonID, object{"state": "onSite"})
	org.CreateVisit(hostPersonID, object{"state": "expected"})
	org.CreateVisit(colleagueID, object{"state": "onSite"})
	for _, state := range []string{"open", "acknowledged"} {
		org.CreateAlarm(object{"type": "fire", "state": state})
	}
	org.ExecuteSQL("INSERT INTO presence_states (inside, person_id, site_id, last_door_id, last_at) VALUES (true, ?, ?, ?, ?)",
		colleagueID, org.SiteID, org.CreateDoor("R1"), org.Clock.Now())
	org.ExecuteSQL(`
		INSERT INTO attendance_days (date, person_id, site_id, first_in, late_min, worked_min, early_min, overtime_min)
		VALUES ('2027-03-01', ?, ?, ?, 50, 0, 0, 0)`, colleagueID, org.SiteID, org.Clock.Now())

	t.Run("an operator gets every figure", func(t *testing.T) {
		summary := getSummary(org, org.CreateUser(api.RoleOperator))

		assert.Equal(t, new(1), summary.OpenAlarmCount)
		assert.Equal(t, new(1), summary.LateArrivalCount)
		assert.Equal(t, 2, summary.VisitorsOnSiteCount)
		assert.Equal(t, 1, summary.Occupancy.PeopleOnSiteCount)
		assert.Equal(t, 2, summary.Occupancy.ActivePeopleCount)
	})

	t.Run("HR gets every figure but alarms", func(t *testing.T) {
		expected := getSummary(org, org.Admin)
		expected.OpenAlarmCount = nil

		assert.Equal(t, expected, getSummary(org, org.CreateUser(api.RoleHR)))
	})

	t.Run("a host gets only their own visitors", func(t *testing.T) {
		host := org.CreateUser(api.RoleHost, object{"person_id": hostPersonID})

		assert.Equal(t, api.HomeSummary{VisitorsOnSiteCount: 1}, getSummary(org, host))
	})

	t.Run("another site is not found", func(*testing.T) {
		org.CreateUser(api.RoleOperator).Get("/home?siteId=" + org.CreateSite().String()).RequireStatus(http.StatusNotFound)
	})

	t.Run("another organisation's site is not found", func(*testing.T) {
		org.CreateOrganisation().Admin.Get("/home?siteId=" + org.SiteID.String()).RequireStatus(http.StatusNotFound)
	})
}
