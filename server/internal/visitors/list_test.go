package visitors_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func (f fixture) createVisitsForEveryView() {
	now := f.Clock.Now()
	f.createVisitor(object{"fullName": "Later", "expectedAt": now.Add(2 * time.Hour)})
	f.createVisitor(object{"fullName": "Sooner", "expectedAt": now.Add(time.Hour)})
	f.createVisitor(object{"fullName": "Missed", "expectedAt": now.Add(-5 * time.Hour)})
	f.createVisitor(object{"fullName": "Missed last week", "expectedAt": now.AddDate(0, 0, -7)})
	f.checkIn(f.createVisitor(object{"fullName": "Inside"}))
	f.checkOut(f.checkIn(f.createVisitor(object{"fullName": "Left"})), nil)
}

func TestEachViewListsItsVisitsInOrder(t *testing.T) {
	f := newFixture(t)
	f.createVisitsForEveryView()

	assert.Equal(t, []string{"Sooner", "Later"}, listNames(f.operator, "view=expected"))
	assert.Equal(t, []string{"Missed", "Sooner", "Later"}, listNames(f.operator, "view=arriving"))
	assert.Equal(t, []string{"Inside"}, listNames(f.operator, "view=onSite"))
	assert.Equal(t, []string{"Left", "Missed", "Missed last week"}, listNames(f.operator, "view=history"))
	assert.Len(t, listNames(f.operator, ""), 6)
}

func TestCountsCoverOnlyCurrentVisits(t *testing.T) {
	f := newFixture(t)
	f.createVisitsForEveryView()

	assert.Equal(t, api.VisitorCounts{ExpectedCount: 2, OnSiteCount: 1}, servertest.DecodeBody[api.VisitorCounts](f.operator.Get("/visitor-counts")))
}

func TestPagesMergeSitesWithoutGapsOrRepeats(t *testing.T) {
	f := newFixture(t)
	siteIDs := []any{f.SiteID, f.CreateSite()}
	for index, name := range []string{"A", "B", "C", "D", "E"} {
		f.createVisitor(object{"fullName": name, "siteId": siteIDs[index%2], "expectedAt": f.Clock.Now().Add(time.Duration(index/3) * time.Hour)})
	}

	for query, expectedNames := range map[string]string{"view=expected": "ABCDE", "": "EDCBA"} {
		var names string
		for cursor := new(""); cursor != nil; {
			page := servertest.DecodeBody[api.VisitorList](f.Admin.Get("/visitors?limit=2&cursor=" + *cursor + "&" + query))
			for _, visit := range page.Items {
				names += visit.FullName
			}
			cursor = page.NextCursor
		}
		assert.Equal(t, expectedNames, names)
	}
}

func TestSearchCoversNameAndCompany(t *testing.T) {
	f := newFixture(t)
	f.createVisitor(object{"fullName": "José Núñez", "company": "Nordlicht"})
	f.createVisitor(object{"fullName": "Wei Li"})

	for search, expectedNames := range map[string][]string{
		"NUNEZ, jose": {"José Núñez"}, "licht": {"José Núñez"}, "li": {"Wei Li"}, "w": {"Wei Li"}, "%": nil, "___": nil,
	} {
		assert.Equal(t, expectedNames, listNames(f.operator, "search="+url.QueryEscape(search)), search)
	}
}

func TestVisitOutsideTheScopeIsNotFound(t *testing.T) {
	f := newFixture(t)
	visit := f.createVisitor(object{"siteId": f.CreateSite(), "hostPersonId": f.CreatePerson()})
	f.uploadPhoto(f.Admin, visit, encodePNG(t, 8, 8)).RequireStatus(http.StatusOK)
	otherAdmin := f.CreateOrganisation().Admin
	hostWithoutPerson := f.CreateUser(api.RoleHost)

	for _, client := range []servertest.Client{otherAdmin, f.operator, f.host, hostWithoutPerson} {
		assert.Empty(t, listNames(client, ""))
		assert.Zero(t, servertest.DecodeBody[api.VisitorCounts](client.Get("/visitor-counts")))
		for _, suffix := range []string{"", "/activity", "/photo"} {
			client.Get(buildPath(visit, suffix)).RequireError(http.StatusNotFound)
		}
		client.Put(buildPath(visit, ""), f.buildInput(object{"version": 1})).RequireError(http.StatusNotFound)
		client.Post(buildPath(visit, "/cancel"), nil).RequireError(http.StatusNotFound)
	}
	for _, client := range []servertest.Client{otherAdmin, f.operator} {
		for _, suffix := range []string{"/screen", "/deny", "/check-out"} {
			client.Post(buildPath(visit, suffix), nil).RequireError(http.StatusNotFound)
		}
		client.Post(buildPath(visit, "/check-in"), object{"idConfirmed": true}).RequireError(http.StatusNotFound)
		client.Post("/visitor-lookups", object{"badgeCode": visit.BadgeCode}).RequireError(http.StatusNotFound)
		client.Get(buildPath(visit, "/inline-photo")).RequireError(http.StatusNotFound)
		f.uploadPhoto(client, visit, encodePNG(t, 8, 8)).RequireError(http.StatusNotFound)
	}
}

func TestHostOrSiteOutsideTheScopeCannotBeChosen(t *testing.T) {
	f := newFixture(t)
	other, otherSiteID := f.CreateOrganisation(), f.CreateSite()

	for _, response := range []servertest.Response{
		f.host.Post("/visitors", f.buildInput(object{"hostPersonId": f.CreatePerson()})),
		f.host.Put(buildPath(f.createVisitor(), ""), f.buildInput(object{"version": 1, "hostPersonId": f.CreatePerson()})),
		f.operator.Post("/visitors", f.buildInput(object{"siteId": otherSiteID})),
		f.operator.Post(buildPath(f.createVisitor(), "/check-in"), object{"idConfirmed": true, "siteId": otherSiteID}),
		f.Admin.Post("/visitors", f.buildInput(object{"hostPersonId": other.CreatePerson()})),
		f.Admin.Post("/visitors", f.buildInput(object{"siteId": other.SiteID})),
	} {
		response.RequireError(http.StatusNotFound)
	}
}

func TestHRReadsAVisitWithoutItsBadgeCode(t *testing.T) {
	f := newFixture(t)

	visit := servertest.DecodeBody[api.Visitor](f.CreateUser(api.RoleHR).Get(buildPath(f.createVisitor(), "")))

	assert.Equal(t, "Lena Fischer", visit.FullName)
	assert.Nil(t, visit.BadgeCode)
}

func TestSearchFindsAVisitAfterManyOthers(t *testing.T) {
	f := newFixture(t)
	f.ExecuteSQL(`
		INSERT INTO visitors (id, org_id, site_id, full_name, host_person_id, purpose, expected_at, badge_code, state, created_at)
		SELECT gen_random_uuid(), ?, ?, 'Other', ?, '', ?, number, 'expected', now() FROM generate_series(1, 150) AS number`,
		f.ID, f.SiteID, f.hostPersonID, f.Clock.Now().Add(-time.Hour))
	f.createVisitor(object{"fullName": "Wei Li"})

	assert.Equal(t, []string{"Wei Li"}, listNames(f.operator, "view=expected&search=wei&limit=1"))
}
