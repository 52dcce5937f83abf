package events_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

// collectNamesOnSite follows nextCursor to the last page.
func collectNamesOnSite(client servertest.Client, query string) []string {
	var names []string
	for _, person := range servertest.ListAllItems[api.PersonOnSite](client, "/people-on-site?"+query) {
		names = append(names, person.FullName)
	}
	return names
}

func TestListPeopleOnSite(t *testing.T) {
	org := servertest.NewOrganisation(t)
	operator := org.CreateUser(api.RoleOperator)
	doorID, otherSiteID := org.CreateDoor("R1"), org.CreateSite()
	for _, presence := range []struct {
		fullName string
		siteID   any
		isInside bool
		age      time.Duration
	}{
		{"Tomás Ortega", org.SiteID, true, time.Minute},
		{"Mei Kato", org.SiteID, true, 23 * time.Hour},
		{"Entered over a day ago", org.SiteID, true, 25 * time.Hour},
		{"Left", org.SiteID, false, time.Minute},
		{"At another site", otherSiteID, true, time.Minute},
	} {
		org.ExecuteSQL("INSERT INTO presence_states (inside, person_id, site_id, last_door_id, last_at) VALUES (?, ?, ?, ?, ?)",
			presence.isInside, org.CreatePerson(object{"full_name": presence.fullName}), presence.siteID, doorID,
			org.Clock.Now().Add(-presence.age))
	}

	t.Run("pages those who entered the caller's sites in the last 24 hours, by name", func(t *testing.T) {
		assert.Equal(t, []string{"Mei Kato", "Tomás Ortega"}, collectNamesOnSite(operator, "limit=1"))
	})

	t.Run("counts beyond the page", func(t *testing.T) {
		assert.Equal(t, 2, servertest.DecodeBody[api.PersonOnSiteList](operator.Get("/people-on-site?limit=1")).TotalCount)
	})

	t.Run("searches without case or accents", func(t *testing.T) {
		assert.Equal(t, []string{"Tomás Ortega"}, collectNamesOnSite(operator, "search=TOMAS"))
	})

	t.Run("a site outside the scope is not found", func(t *testing.T) {
		assert.Equal(t, http.StatusNotFound, operator.Get("/people-on-site?siteId="+otherSiteID.String()).Status)
	})

	t.Run("another organisation gets nobody", func(t *testing.T) {
		assert.Empty(t, collectNamesOnSite(org.CreateOrganisation().Admin, ""))
	})
}

func TestListPeopleOnSiteInLargeCrowd(t *testing.T) {
	org := servertest.NewOrganisation(t)
	org.ExecuteSQL(`
		WITH created AS (
			INSERT INTO people (id, org_id, site_id, employee_code, full_name, search_key, active, start_date, created_at)
			SELECT gen_random_uuid(), ?, ?, code, code, code, true, '2027-01-01', '2027-01-01' FROM generate_series(1000, 3499) code
			RETURNING id, site_id, full_name)
		INSERT INTO presence_states (person_id, site_id, inside, last_door_id, last_at)
		SELECT id, site_id, full_name <> '2000', ?, ? FROM created`, org.ID, org.SiteID, org.CreateDoor("R1"), org.Clock.Now())

	names := collectNamesOnSite(org.Admin, "search=000&limit=1")

	assert.Equal(t, []string{"1000", "3000"}, names)
}
