package attendance_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

const mondayQuery = "?from=2027-03-01&to=2027-03-01"

// createTeam returns a workplace at 10:00 on Monday, with its people's IDs by name.
func createTeam(t *testing.T) (*workplace, map[string]uuid.UUID) {
	w := newWorkplace(t)
	shiftID := w.CreateShift(dayShift)
	personIDs := map[string]uuid.UUID{}
	for _, name := range []string{"Tomás", "Priya", "Mei", "Ade"} {
		personIDs[name] = w.createEmployee(shiftID, object{"full_name": name})
	}
	w.postPunches(personIDs["Priya"], "in 03-01 08:54")
	w.postPunches(personIDs["Tomás"], "in 03-01 09:25")
	w.insertLeave(personIDs["Mei"], "03-01", "03-01")
	return w, personIDs
}

func listNames(client servertest.Client, query string) []string {
	return getNames(servertest.DecodeBody[api.AttendanceDayList](client.Get("/attendance-days" + query)).Items)
}

func getNames(days []api.AttendanceDay) (names []string) {
	for _, day := range days {
		names = append(names, day.PersonName)
	}
	return names
}

func TestListFilters(t *testing.T) {
	w, _ := createTeam(t)

	for filter, expected := range map[string][]string{
		"":                 {"Mei", "Priya", "Tomás"},
		"&status=all":      {"Ade", "Mei", "Priya", "Tomás"},
		"&status=present":  {"Priya", "Tomás"},
		"&status=late":     {"Tomás"},
		"&status=notInYet": {"Ade"},
		"&search=TOMAS":    {"Tomás"},
		"&search=%25":      nil,
	} {
		assert.Equal(t, expected, listNames(w.Admin, mondayQuery+filter), filter)
	}
}

func TestTotalsCountEachFilter(t *testing.T) {
	w, _ := createTeam(t)

	actual := servertest.DecodeBody[api.AttendanceTotals](w.Admin.Get("/attendance-totals" + mondayQuery))

	assert.Equal(t, api.AttendanceTotals{Present: 2, Late: 1, LateMin: 15, Leave: 1, LeaveDays: 1, NotInYet: 1}, actual)
}

func (w *workplace) listAllPages(path string) (days []api.AttendanceDay) {
	for cursor := new(""); cursor != nil; {
		page := servertest.DecodeBody[api.AttendanceDayList](w.Admin.Get(path + "&cursor=" + *cursor))
		days, cursor = append(days, page.Items...), page.NextCursor
	}
	return days
}

func TestPagesCoverEveryDayOnce(t *testing.T) {
	w, _ := createTeam(t)
	const path = "/attendance-days?from=2027-02-25&to=2027-03-01"
	expected := servertest.DecodeBody[api.AttendanceDayList](w.Admin.Get(path)).Items

	require.Len(t, expected, 19)
	assert.Equal(t, expected, w.listAllPages(path+"&limit=3"))
}

func TestFilteredPagesCoverEveryMatchOnce(t *testing.T) {
	w, _ := createTeam(t)
	const path = "/attendance-days?from=2027-02-26&to=2027-02-26&status=absent"
	expected := servertest.DecodeBody[api.AttendanceDayList](w.Admin.Get(path)).Items

	require.Greater(t, len(expected), 2)
	assert.Equal(t, expected, w.listAllPages(path+"&limit=1"))
}

func TestInvalidRangeIsRefused(t *testing.T) {
	w := newWorkplace(t)

	for path, expected := range map[string]string{
		"/attendance-days?from=2027-03-02&to=2027-03-01":             "The last day can't be before the first.",
		"/attendance-days?from=2026-01-01&to=2027-01-02":             "Choose at most 366 days.",
		"/attendance-days?from=2027-01-01&to=2027-02-01&status=late": "Choose at most 31 days.",
		"/attendance-totals?from=2027-01-01&to=2027-02-01":           "Choose at most 31 days.",
	} {
		assert.Equal(t, expected, w.Admin.Get(path).RequireFieldError("to"), path)
	}
}

func TestHostListsOnlyOwnDays(t *testing.T) {
	w, personIDs := createTeam(t)

	host := w.CreateUser(api.RoleHost, object{"person_id": personIDs["Priya"]})

	assert.Equal(t, []string{"Priya"}, listNames(host, mondayQuery+"&siteId="+w.SiteID.String()))
	assert.Equal(t, api.AttendanceTotals{Present: 1}, servertest.DecodeBody[api.AttendanceTotals](host.Get("/attendance-totals"+mondayQuery)))
}

func TestDaysOutsideScopeAreHidden(t *testing.T) {
	w, personIDs := createTeam(t)
	otherSiteHR := w.CreateUser(api.RoleHR)
	w.ExecuteSQL("UPDATE user_sites SET site_id = ? WHERE user_id = ?", w.CreateSite(), otherSiteHR.UserID)
	personQuery := mondayQuery + "&personId=" + personIDs["Tomás"].String()

	for name, client := range map[string]servertest.Client{
		"another host":          w.CreateUser(api.RoleHost, object{"person_id": personIDs["Ade"]}),
		"a host with no person": w.CreateUser(api.RoleHost),
		"HR at another site":    otherSiteHR,
		"another organisation":  w.CreateOrganisation().Admin,
	} {
		assert.Empty(t, listNames(client, mondayQuery), name)
		assert.Equal(t, http.StatusNotFound, client.Get("/attendance-days"+personQuery).Status, name)
		assert.Equal(t, http.StatusNotFound, client.Get("/attendance-totals"+personQuery).Status, name)
		assert.Equal(t, http.StatusNotFound, client.Get(buildDetailPath(personIDs["Tomás"], "03-01")).Status, name)
	}
}

func TestTimestampsCarrySiteOffset(t *testing.T) {
	w, personID := createDayWorker(t, "in 03-01 09:25")

	assert.Equal(t, "2027-03-01T09:25:00-06:00", w.getDay(personID, "03-01").FirstIn.Format(time.RFC3339))
}

func TestFiguresForTotalsEqualListedDays(t *testing.T) {
	w, personIDs := createTeam(t)
	w.postPunches(personIDs["Ade"], "in 02-24 09:30, in 02-25 13:00, out 02-25 19:00, in 02-27 10:00, out 02-27 11:00")
	w.insertLeave(personIDs["Ade"], "02-25", "02-25", object{"half_day": "firstHalf"})
	w.insertLeave(personIDs["Ade"], "02-26", "03-01")
	const columns = `person_id, date, site_id, status, leave_days, worked_min, late_min, early_min, overtime_min,
		overtime_state, approved_overtime_min, has_punches_during_leave`
	const arguments = "(ARRAY(SELECT id FROM sites), '2027-02-24', '2027-03-02', '2027-03-01 16:00Z')"

	matchingRowCount := w.CountRows("(SELECT " + columns + " FROM list_attendance_days" + arguments +
		" INTERSECT SELECT " + columns + " FROM list_attendance_figures" + arguments + ") matching")

	assert.Equal(t, 4*7, matchingRowCount)
}

// unscheduledPersonCount is more than the window of a small page. InsertPeople's names sort early.
const unscheduledPersonCount = 30

func TestRareStatusIsFoundAfterManyOtherPeople(t *testing.T) {
	w, _ := createTeam(t)
	w.InsertPeople(unscheduledPersonCount)

	for filter, expected := range map[string][]string{
		"":                            {"Mei", "Priya", "Tomás"},
		"&status=present":             {"Priya", "Tomás"},
		"&status=present&search=a":    {"Priya", "Tomás"},
		"&status=present&search=priy": {"Priya"},
		"&status=leave":               {"Mei"},
		"&status=holiday":             nil,
	} {
		assert.Equal(t, expected, getNames(w.listAllPages("/attendance-days"+mondayQuery+"&limit=1"+filter)), filter)
	}
}

func TestLongRangeContinuesPastPeopleWithoutDays(t *testing.T) {
	w := newWorkplace(t)
	w.InsertPeople(unscheduledPersonCount)
	w.CreatePerson(object{"full_name": "Ade", "start_date": "2026-12-31"})
	w.CreatePerson(object{"full_name": "Zoe", "start_date": "2026-12-30"})

	days := w.listAllPages("/attendance-days?from=2026-01-01&to=2026-12-31&status=all&limit=2")

	assert.Equal(t, []string{"Ade", "Zoe", "Zoe"}, getNames(days))
}

// createStaffedSites adds a site for each name, with one person who is expected and has not punched.
func (w *workplace) createStaffedSites(names ...string) {
	shiftID := w.CreateShift(dayShift)
	for _, name := range names {
		w.createEmployee(shiftID, object{"full_name": name, "site_id": w.CreateSite()})
	}
}

func TestMatchesOfManySitesAreMergedInNameOrder(t *testing.T) {
	w := newWorkplace(t)
	w.InsertPeople(unscheduledPersonCount)
	w.createStaffedSites("Zoe", "Uma", "Yara", "Vic", "Xia", "Wei")

	days := w.listAllPages("/attendance-days" + mondayQuery + "&status=notInYet&limit=2")

	assert.Equal(t, []string{"Uma", "Vic", "Wei", "Xia", "Yara", "Zoe"}, getNames(days))
}

func TestTotalsAddUpEverySite(t *testing.T) {
	w, _ := createTeam(t)
	w.createStaffedSites("Zoe", "Uma", "Yara", "Vic", "Xia", "Wei")

	actual := servertest.DecodeBody[api.AttendanceTotals](w.Admin.Get("/attendance-totals" + mondayQuery))

	assert.Equal(t, api.AttendanceTotals{Present: 2, Late: 1, LateMin: 15, Leave: 1, LeaveDays: 1, NotInYet: 7}, actual)
}
