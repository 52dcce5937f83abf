package events_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

// collectLateNames follows nextCursor to the last page.
func collectLateNames(client servertest.Client) []string {
	var names []string
	for _, arrival := range servertest.ListAllItems[api.LateArrival](client, "/late-arrivals?limit=1") {
		names = append(names, arrival.FullName)
	}
	return names
}

func TestListLateArrivals(t *testing.T) {
	org := servertest.NewOrganisation(t)
	operator, hr := org.CreateUser(api.RoleOperator), org.CreateUser(api.RoleHR)
	otherSiteID := org.CreateSite()
	for _, day := range []struct {
		fullName, date, firstIn string
		siteID                  any
		lateMin                 int
	}{
		{"Day shift", "2027-03-01", "2027-03-01 09:25:00", org.SiteID, 15},
		{"Night shift", "2027-02-28", "2027-03-01 00:15:00", org.SiteID, 125},
		{"On time", "2027-03-01", "2027-03-01 08:55:00", org.SiteID, 0},
		{"Late yesterday", "2027-02-28", "2027-02-28 23:00:00", org.SiteID, 50},
		{"At another site", "2027-03-01", "2027-03-01 09:25:00", otherSiteID, 15},
	} {
		org.ExecuteSQL(`
			INSERT INTO attendance_days (date, person_id, site_id, first_in, late_min, worked_min, early_min, overtime_min)
			VALUES (?, ?, ?, ?, ?, 0, 0, 0)`,
			day.date, org.CreatePerson(object{"full_name": day.fullName, "site_id": day.siteID}), day.siteID,
			servertest.ParseSiteTime(t, day.firstIn), day.lateMin)
	}

	t.Run("pages those who arrived late since the site's midnight, latest first", func(t *testing.T) {
		assert.Equal(t, []string{"Day shift", "Night shift"}, collectLateNames(operator))
	})

	t.Run("counts beyond the page", func(t *testing.T) {
		assert.Equal(t, 2, servertest.DecodeBody[api.LateArrivalList](hr.Get("/late-arrivals?limit=1")).TotalCount)
	})

	t.Run("HR gets the late minutes", func(t *testing.T) {
		assert.Equal(t, new(15), servertest.DecodeBody[api.LateArrivalList](hr.Get("/late-arrivals")).Items[0].LateMin)
	})

	t.Run("an operator gets nothing that reveals leave or attendance status", func(t *testing.T) {
		list := servertest.DecodeBody[struct {
			Items []object `json:"items"`
		}](operator.Get("/late-arrivals"))

		assert.Equal(t, []string{"date", "employeeCode", "firstIn", "fullName", "personId", "siteId"},
			slices.Sorted(maps.Keys(list.Items[0])))
	})

	t.Run("a site outside the scope is not found", func(t *testing.T) {
		assert.Equal(t, http.StatusNotFound, hr.Get("/late-arrivals?siteId="+otherSiteID.String()).Status)
	})

	t.Run("another organisation gets nobody", func(t *testing.T) {
		assert.Empty(t, collectLateNames(org.CreateOrganisation().Admin))
	})
}
