package webreports_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/platform"
	"lintel/server/internal/servertest"
)

func getLinkURL(t *testing.T, page servertest.Response, text string) string {
	t.Helper()
	index := slices.Index(page.ListTexts("a"), text)
	require.GreaterOrEqual(t, index, 0, "no link has text %q", text)
	return page.FindElements("a")[index].Attributes["href"]
}

func TestStartPageIsTheRolesFirstReport(t *testing.T) {
	browser := servertest.NewOrganisation(t).CreateUser(api.RoleOperator).OpenWebView()

	assert.Equal(t, "/web/door-events", browser.Get(browser.Get("/").Header.Get("Location")).Header.Get("Location"))
}

func TestInvalidDatesShowTheReasonWithTheForm(t *testing.T) {
	browser := servertest.NewOrganisation(t).Admin.OpenWebView()

	for query, expectedMessage := range map[string]string{
		"from=2027-03-02&to=2027-03-01": "The last day can't be before the first.",
		"from=2025-03-01&to=2027-03-01": "Choose at most 366 days.",
		"from=2027-02-30&to=2027-03-01": "Choose a valid first and last day.",
		"from=0000-01-01&to=0000-01-02": "Choose a valid first and last day.",
	} {
		page := browser.Get("/web/attendance?" + query)

		assert.Equal(t, http.StatusUnprocessableEntity, page.Status, query)
		assert.Contains(t, page.ListTexts("p"), expectedMessage)
		assert.Contains(t, page.ListTexts("button"), "Apply")
	}
}

func TestPresetsUseTheSelectedSitesDate(t *testing.T) {
	org := servertest.NewOrganisation(t)
	tokyoID := org.CreateSite(object{"timezone": "Asia/Tokyo"}).String()

	page := org.Admin.OpenWebView().Get("/web/alarms?siteId=" + tokyoID)

	assert.Equal(t, "/web/alarms?from=2027-03-02&siteId="+tokyoID+"&to=2027-03-02", getLinkURL(t, page, "Today"))
	assert.Equal(t, "/web/alarms?from=2027-02-22&siteId="+tokyoID+"&to=2027-02-28", getLinkURL(t, page, "Last week"))
	assert.Equal(t, "/web/alarms?from=2027-02-01&siteId="+tokyoID+"&to=2027-02-28", getLinkURL(t, page, "Last month"))
}

func TestPagerMovesForwardAndBack(t *testing.T) {
	org := servertest.NewOrganisation(t)
	org.CreatePerson()
	browser := org.Admin.OpenWebView()

	first := browser.Get("/web/attendance-days?from=2027-01-01&to=2027-04-30")
	second := browser.Get(getLinkURL(t, first, "Next"))
	third := browser.Get(getLinkURL(t, second, "Next"))

	assert.Contains(t, third.ListTexts("p"), "Rows 101–120 of 120")
	assert.Equal(t, second.ListTexts("td"), browser.Get(getLinkURL(t, third, "Previous")).ListTexts("td"))
	assert.Equal(t, first.ListTexts("td"), browser.Get(getLinkURL(t, third, "First")).ListTexts("td"))
}

func TestEveryPageHasTheContentSecurityPolicy(t *testing.T) {
	browser := servertest.NewOrganisation(t).Admin.OpenWebView()

	for _, path := range []string{"/web/sign-in", "/web/alarms", "/web/missing/page"} {
		policy := browser.Get(path).Header.Get("Content-Security-Policy")
		assert.Regexp(t, `^default-src 'none'(; [a-z-]+ '(self|none)')+; frame-ancestors 'none'$`, policy, path)
	}
}

func TestUnexpectedErrorShowsAPageWithoutItsCause(t *testing.T) {
	org := servertest.NewOrganisation(t)
	org.ExecuteSQL("ALTER TABLE alarms RENAME TO renamed_alarms")

	page := org.Admin.OpenWebView().Get("/web/alarms")

	assert.Equal(t, http.StatusInternalServerError, page.Status)
	assert.Equal(t, []string{"Something went wrong on the server. Try again."}, page.ListTexts("p"))
}

func TestLinksStartWithThePathOfThePublicURL(t *testing.T) {
	org := servertest.NewOrganisation(t, func(deps *platform.Dependencies) { deps.Config.PublicURL = "https://example.com/lintel" })
	org.CreatePerson()

	page := org.Admin.OpenWebView().Get("/web/attendance")

	for _, element := range append(page.FindElements("a"), page.FindElements("link")...) {
		assert.Regexp(t, "^/lintel/web/", element.Attributes["href"])
	}
}
