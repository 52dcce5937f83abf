package shifts_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func postHoliday(client servertest.Client, siteID uuid.UUID, date string) servertest.Response {
	return client.Post("/holidays", object{"siteId": siteID, "date": date, "name": "Founders' Day"})
}

func listHolidayDates(client servertest.Client, query string) (dates []string) {
	for _, holiday := range servertest.DecodeBody[api.HolidayList](client.Get("/holidays" + query)).Items {
		dates = append(dates, holiday.Date.String())
	}
	return dates
}

func TestHolidaysAreListedByDateWithinRange(t *testing.T) {
	org := servertest.NewOrganisation(t)
	for _, date := range []string{"2027-12-25", "2026-12-25", "2027-01-01", "2028-01-01"} {
		postHoliday(org.Admin, org.SiteID, date).RequireStatus(http.StatusCreated)
	}

	assert.Equal(t, []string{"2027-01-01", "2027-12-25"}, listHolidayDates(org.Admin, "?from=2027-01-01&to=2027-12-31"))
}

func TestSiteHasOneHolidayPerDate(t *testing.T) {
	org := servertest.NewOrganisation(t)
	postHoliday(org.Admin, org.SiteID, "2027-12-25").RequireStatus(http.StatusCreated)

	postHoliday(org.Admin, org.SiteID, "2027-12-25").RequireFieldError("date")
}

func TestHolidayOutsideScopeIsHidden(t *testing.T) {
	org := servertest.NewOrganisation(t)
	siteID, other := org.CreateSite(), org.CreateOrganisation()
	holiday := servertest.DecodeBody[api.Holiday](postHoliday(org.Admin, siteID, "2027-12-25"))

	assert.Empty(t, listHolidayDates(org.CreateUser(api.RoleHR), ""))
	assert.Empty(t, listHolidayDates(other.Admin, ""))
	postHoliday(other.Admin, siteID, "2027-12-26").RequireStatus(http.StatusNotFound)
	other.Admin.Delete("/holidays/" + holiday.ID.String()).RequireStatus(http.StatusNotFound)
}
