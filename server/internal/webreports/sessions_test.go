package webreports_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

type object = servertest.Object

func getCSRFToken(browser servertest.Browser) string {
	return browser.Get("/web/sign-in").FindElements("input")[0].Attributes["value"]
}

func postSignIn(browser servertest.Browser, path, email, password string) servertest.Response {
	return browser.PostForm(path, url.Values{"email": {email}, "password": {password}, "csrfToken": {getCSRFToken(browser)}})
}

func signInAdmin(org *servertest.Organisation) servertest.Browser {
	browser := org.NewBrowser()
	postSignIn(browser, "/web/sign-in", org.Admin.Email, servertest.Password).RequireStatus(http.StatusSeeOther)
	return browser
}

func postSignOut(browser servertest.Browser) servertest.Response {
	return browser.PostForm("/web/sign-out", url.Values{"csrfToken": {getCSRFToken(browser)}})
}

func isSignedIn(browser servertest.Browser) bool {
	return browser.Get("/web/visitors").Status == http.StatusOK
}

func TestSignInReturnsToTheRequestedReport(t *testing.T) {
	const reportPath = "/web/alarms?from=2027-02-01&to=2027-02-28"
	org := servertest.NewOrganisation(t)
	browser := org.NewBrowser()

	signInPage := browser.Get(browser.Get(reportPath).Header.Get("Location"))
	response := postSignIn(browser, signInPage.FindElements("form")[0].Attributes["action"], org.Admin.Email, servertest.Password)

	assert.Equal(t, reportPath, response.Header.Get("Location"))
	assert.True(t, isSignedIn(browser))
}

func TestSignInRedirectsOnlyToAReport(t *testing.T) {
	org := servertest.NewOrganisation(t)

	response := postSignIn(org.NewBrowser(), "/web/sign-in?kind=../elsewhere", org.Admin.Email, servertest.Password)

	assert.Equal(t, "/web/", response.Header.Get("Location"))
}

func TestSignInSharesTheAppsRateLimit(t *testing.T) {
	org := servertest.NewOrganisation(t)
	browser := org.NewBrowser()
	for range 4 {
		org.NewClient("").Post("/auth/login", object{"email": org.Admin.Email, "password": "wrong"}).RequireStatus(http.StatusUnauthorized)
	}
	postSignIn(browser, "/web/sign-in", org.Admin.Email, "wrong").RequireStatus(http.StatusUnauthorized)

	postSignIn(browser, "/web/sign-in", org.Admin.Email, servertest.Password).RequireStatus(http.StatusTooManyRequests)
}

func TestSignInRefusesAnEmailThatIsNotText(t *testing.T) {
	browser := servertest.NewOrganisation(t).NewBrowser()

	for _, email := range []string{"", "a\x00@example.com", "\xff@example.com"} {
		assert.Equal(t, http.StatusUnprocessableEntity, postSignIn(browser, "/web/sign-in", email, "password").Status, "%q", email)
	}
}

func TestHostCannotSignIn(t *testing.T) {
	org := servertest.NewOrganisation(t)

	response := postSignIn(org.NewBrowser(), "/web/sign-in", org.CreateUser(api.RoleHost).Email, servertest.Password)

	assert.Contains(t, response.ListTexts("p"), "Your role has no reports. Use the Lintel app instead.")
	assert.Zero(t, org.CountRows("web_sessions"))
}

func TestCookiesAreSecureHTTPOnlyAndSameSite(t *testing.T) {
	org := servertest.NewOrganisation(t)
	browser := org.NewBrowser()

	cookies := append(browser.Get("/web/sign-in").ListCookies(), browser.Get(org.Admin.CreateWebTicket()).ListCookies()...)

	require.Len(t, cookies, 2)
	for _, cookie := range cookies {
		assert.Regexp(t, `^__Host-lintel-\w+=\w+; Path=/; HttpOnly; Secure; SameSite=Lax$`, cookie.String())
	}
}

func TestWebCookieDoesNotOpenTheAPI(t *testing.T) {
	org := servertest.NewOrganisation(t)
	browser := org.NewBrowser()
	cookie := browser.Get(org.Admin.CreateWebTicket()).ListCookies()[0]

	browser.Get("/me").RequireStatus(http.StatusUnauthorized)
	org.NewClient(cookie.Value).Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestFormsNeedTheBrowsersOwnCSRFToken(t *testing.T) {
	org := servertest.NewOrganisation(t)
	browser := signInAdmin(org)

	for _, token := range []string{"", getCSRFToken(org.NewBrowser())} {
		form := url.Values{"email": {org.Admin.Email}, "password": {servertest.Password}, "csrfToken": {token}}
		org.NewBrowser().PostForm("/web/sign-in", form).RequireStatus(http.StatusForbidden)
		browser.PostForm("/web/sign-out", form).RequireStatus(http.StatusForbidden)
	}
	assert.True(t, isSignedIn(browser))
}

func TestAnotherSiteCannotStartAnExportOrRedeemATicket(t *testing.T) {
	org := servertest.NewOrganisation(t)
	browser := signInAdmin(org).WithHeader("Sec-Fetch-Site", "cross-site")

	browser.Get("/web/alarms.csv").RequireStatus(http.StatusForbidden)
	browser.Get(org.Admin.CreateWebTicket()).RequireStatus(http.StatusForbidden)
}

func TestSignOutDeletesTheWebSession(t *testing.T) {
	org := servertest.NewOrganisation(t)
	browser := signInAdmin(org)

	postSignOut(browser).RequireStatus(http.StatusSeeOther)

	assert.False(t, isSignedIn(browser))
	assert.Zero(t, org.CountRows("web_sessions"))
}

func TestWebSessionExpiresAfterTwelveHours(t *testing.T) {
	org := servertest.NewOrganisation(t)
	browser := signInAdmin(org)

	org.Clock.Advance(12 * time.Hour)

	assert.False(t, isSignedIn(browser))
}

func TestTicketWorksOnceUnderConcurrentUse(t *testing.T) {
	org := servertest.NewOrganisation(t)
	ticketPath := org.Admin.CreateWebTicket()

	responses := servertest.RunConcurrently(6, func(int) servertest.Response { return org.NewBrowser().Get(ticketPath) })

	assert.Equal(t, map[int]int{http.StatusSeeOther: 1, http.StatusForbidden: 5}, servertest.CountByStatus(responses))
}

func TestTicketExpiresAfterAMinute(t *testing.T) {
	org := servertest.NewOrganisation(t)
	ticketPath := org.Admin.CreateWebTicket()

	org.Clock.Advance(time.Minute)

	org.NewBrowser().Get(ticketPath).RequireStatus(http.StatusForbidden)
}

func TestWebViewSessionEndsWithTheAppsSession(t *testing.T) {
	org := servertest.NewOrganisation(t)
	webView := org.Admin.OpenWebView()
	require.True(t, isSignedIn(webView))

	org.Admin.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	assert.False(t, isSignedIn(webView))
}

func TestSigningOutOfTheWebViewKeepsTheAppSignedIn(t *testing.T) {
	org := servertest.NewOrganisation(t)

	postSignOut(org.Admin.OpenWebView()).RequireStatus(http.StatusSeeOther)

	org.Admin.Get("/me").RequireStatus(http.StatusOK)
}

func TestRoleChangeAppliesToTheNextPage(t *testing.T) {
	org := servertest.NewOrganisation(t)
	browser := signInAdmin(org)

	org.ExecuteSQL("UPDATE users SET role = 'hr'")

	browser.Get("/web/alarms").RequireStatus(http.StatusForbidden)
}

func TestJobDeletesOnlyExpiredTokens(t *testing.T) {
	org := servertest.NewOrganisation(t)
	org.Admin.OpenWebView()
	org.Admin.CreateWebTicket()
	org.Clock.Advance(13 * time.Hour)
	org.Admin.OpenWebView()

	org.RunJobs()

	assert.Equal(t, []int{0, 1}, []int{org.CountRows("web_tickets"), org.CountRows("web_sessions")})
}
