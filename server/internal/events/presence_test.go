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
	for cursor := new(""); cursor != nil; {
		page := servertest.DecodeBody[api.PersonOnSiteList](client.Get("/people-on-site?" + query + "&cursor=" + *cursor))
		for _, person := range page.Items {
			names = append(names, person.FullName)
		}
		cursor = page.NextCursor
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

	t.Run("pages those who entered the caller's sites in the last 24 hours, latest first", func(t *testing.T) {
		assert.Equal(t, []string{"Tomás Ortega", "Mei Kato"}, collectNamesOnSite(operator, "limit=1"))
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
