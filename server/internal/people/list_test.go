package people_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func TestSearchMatchesNameCodeAndCard(t *testing.T) {
	org := servertest.NewOrganisation(t)
	org.CreateCard(org.CreatePerson(object{"full_name": "Tomás Ortega", "employee_code": "E-1042"}), "00AB7731")
	org.CreatePerson(object{"full_name": "Søren O’Brien", "employee_code": "X_9"})
	org.CreatePerson(object{"full_name": "王小明", "employee_code": "X-8"})

	expectedNamesBySearch := map[string][]string{
		"TOMAS":       {"Tomás Ortega"},
		"ortega, tom": {"Tomás Ortega"},
		"1042":        {"Tomás Ortega"},
		"ab7731":      {"Tomás Ortega"},
		"00ab77":      {"Tomás Ortega"},
		"soren o'b":   {"Søren O’Brien"},
		"o":           {"Søren O’Brien", "Tomás Ortega"},
		"小明":          {"王小明"},
		"x_9":         {"Søren O’Brien"},
		"x_8":         nil,
		"%%%":         nil,
		",":           nil,
		"tomas brien": nil,
	}
	for search, expectedNames := range expectedNamesBySearch {
		assert.Equal(t, expectedNames, listNames(org.Admin, "search="+url.QueryEscape(search)), "search=%q", search)
	}
}

func TestFiltersNarrowTheList(t *testing.T) {
	org := servertest.NewOrganisation(t)
	siteID, groupID, shiftID := org.CreateSite(), org.CreateAccessGroup(nil), org.CreateShift(object{"name": "Days"})
	org.CreateCard(org.CreatePerson(object{"full_name": "Ade", "site_id": siteID}), "1")
	org.CreateCard(org.CreatePerson(object{"full_name": "Bea", "access_group_id": groupID}), "2", object{"status": "suspended"})
	org.CreateCard(org.CreatePerson(object{"full_name": "Cal", "active": false}), "3", object{"status": "revoked"})
	createPerson(org, object{"fullName": "Dee", "employeeCode": "D", "shiftId": shiftID})

	expectedNamesByQuery := map[string][]string{
		"siteId=" + siteID.String():         {"Ade"},
		"accessGroupId=" + groupID.String(): {"Bea"},
		"shiftId=" + shiftID.String():       {"Dee"},
		"active=false":                      {"Cal"},
		"hasAccessGroup=true":               {"Bea"},
		"hasAccessGroup=false":              {"Ade", "Cal", "Dee"},
		"hasCard=true":                      {"Ade", "Bea"},
		"hasCard=false":                     {"Cal", "Dee"},
		"hasCard=false&active=true":         {"Dee"},
	}
	for query, expectedNames := range expectedNamesByQuery {
		assert.Equal(t, expectedNames, listNames(org.Admin, query), query)
	}
}

func TestPagesContinueInNameOrder(t *testing.T) {
	org := servertest.NewOrganisation(t)
	for _, name := range []string{"Zoe", "Émile", "ade"} {
		org.CreatePerson(object{"full_name": name})
	}

	firstPage := servertest.DecodeBody[api.PersonList](org.Admin.Get("/people?limit=1"))

	require.Equal(t, new(3), firstPage.TotalCount)
	require.Equal(t, []string{"Émile", "Zoe"}, listNames(org.Admin, "cursor="+*firstPage.NextCursor))
}

func TestSummariesListEveryMatch(t *testing.T) {
	org := servertest.NewOrganisation(t)
	org.InsertPeople(600)
	org.CreatePerson(object{"full_name": "Mei Kato"})

	summaries := servertest.DecodeBody[api.PersonSummaryList](org.Admin.Get("/person-summaries?search=bulk"))

	require.Len(t, summaries.Items, 600)
}

func TestSummariesRefuseOver5000Matches(t *testing.T) {
	org := servertest.NewOrganisation(t)
	org.InsertPeople(5001)

	org.Admin.Get("/person-summaries").RequireStatus(http.StatusUnprocessableEntity)
}

func TestPersonIsOnSiteFor24HoursAfterEntering(t *testing.T) {
	org := servertest.NewOrganisation(t)
	personID := org.CreatePerson()
	org.ExecuteSQL("INSERT INTO presence_states (person_id, site_id, inside, last_door_id, last_at) VALUES (?, ?, true, ?, ?)",
		personID, org.SiteID, org.CreateDoor("main"), org.Clock.Now())

	org.SetTime("2027-03-02 09:59:00")
	require.True(t, getPerson(org.Admin, personID).Presence.IsOnSite)
	org.SetTime("2027-03-02 10:01:00")
	require.False(t, getPerson(org.Admin, personID).Presence.IsOnSite)
}

func TestRareShiftOrMissingCardIsFoundAfterManyOtherPeople(t *testing.T) {
	org := servertest.NewOrganisation(t)
	shiftID := org.CreateShift()
	org.InsertPeople(50)
	org.ExecuteSQL(`INSERT INTO credentials (id, org_id, person_id, kind, value, match_key, status, issued_at)
		SELECT id, org_id, id, 'card', employee_code, employee_code, 'active', created_at FROM people`)
	for _, name := range []string{"Zoe", "Yara", "Xia"} {
		createPerson(org, object{"fullName": name, "employeeCode": name, "shiftId": shiftID})
	}

	for _, query := range []string{"hasCard=false", "shiftId=" + shiftID.String(), "hasCard=false&shiftId=" + shiftID.String()} {
		assert.Equal(t, []string{"Xia", "Yara"}, listNames(org.Admin, query+"&limit=2"), query)
	}
}

func TestShiftFilterUsesTheDateOfEachPersonsSite(t *testing.T) {
	org := servertest.NewOrganisation(t)
	org.SetTime("2027-03-01 20:00:00")
	shiftID := org.CreateShift()
	org.CreatePerson(object{"full_name": "Chicago"})
	org.CreatePerson(object{"full_name": "Tokyo", "site_id": org.CreateSite(object{"timezone": "Asia/Tokyo"})})
	org.ExecuteSQL("INSERT INTO shift_assignments SELECT id, '[2027-03-02,)', ? FROM people", shiftID)

	assert.Equal(t, []string{"Tokyo"}, listNames(org.Admin, "shiftId="+shiftID.String()))
}
