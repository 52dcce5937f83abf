package reports_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func TestInvalidRangeIsRefusedInEveryReportAndFormat(t *testing.T) {
	org := servertest.NewOrganisation(t)

	for query, expectedMessage := range map[string]string{
		"?from=2027-03-02&to=2027-03-01": "The last day can't be before the first.",
		"?from=2027-01-01&to=2028-01-02": "Choose at most 366 days.",
	} {
		for _, kind := range allKinds {
			for _, format := range []string{"json", "csv"} {
				assert.Equal(t, expectedMessage, org.Admin.Get("/reports/"+kind+query+"&format="+format).RequireFieldError("to"))
			}
		}
	}
}

func TestLeapYearIsAccepted(t *testing.T) {
	servertest.NewOrganisation(t).Admin.Get("/reports/attendance?from=2028-01-01&to=2028-12-31").RequireStatus(http.StatusOK)
}

func TestUserWithoutSitesGetsEmptyReports(t *testing.T) {
	org := servertest.NewOrganisation(t)
	insertVisit(org, org.CreatePerson())
	hr := org.CreateUser(api.RoleHR)
	org.ExecuteSQL("DELETE FROM user_sites WHERE user_id = ?", hr.UserID)

	for _, kind := range []string{"attendance", "attendance-days", "door-events", "visitors"} {
		report := getReport[any](hr, kind+firstWeek)
		assert.Empty(t, report.Items, kind)
		assert.Zero(t, *report.Summary.Figures[0].Value, kind)
	}
}

func TestClientServerOrganisationGetsNoComparison(t *testing.T) {
	org := servertest.NewOrganisation(t).CreateOrganisation(object{"deployment": "clientServer"})
	insertAlarm(org, object{"site_id": org.CreateSite(object{"deleted_at": org.Clock.Now()})})

	report := getReport[any](org.Admin, "alarms"+firstWeek)

	assert.Len(t, report.Items, 1)
	assert.Empty(t, report.Summary.Sites)
}

func TestClientServerOrganisationCannotReportAcrossCurrentSites(t *testing.T) {
	org := servertest.NewOrganisation(t).CreateOrganisation(object{"deployment": "clientServer"})
	org.CreateSite()

	assert.Contains(t, org.Admin.Get("/reports/alarms"+firstWeek).RequireFieldError("siteId"), "enterprise")
}
