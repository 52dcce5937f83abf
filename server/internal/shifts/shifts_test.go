package shifts_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

type object = servertest.Object

func buildShiftInput(overrides object) object {
	return servertest.MergeObjects(object{"name": "Day", "start": "09:00", "end": "17:00", "graceMin": 10, "overtimeAfterMin": 30, "weekOff": []int{0, 6}}, overrides)
}

func createShift(org *servertest.Organisation, name string) api.Shift {
	return servertest.DecodeBody[api.Shift](org.Admin.Post("/shifts", buildShiftInput(object{"name": name})))
}

func getShiftPath(shift api.Shift) string {
	return "/shifts/" + shift.ID.String()
}

func listShifts(client servertest.Client) []api.Shift {
	return servertest.DecodeBody[api.ShiftList](client.Get("/shifts")).Items
}

func assignShift(client servertest.Client, shift api.Shift, personIDs ...uuid.UUID) servertest.Response {
	return client.Post("/shift-assignments", object{"personIds": personIDs, "shiftId": shift.ID})
}

func TestCreatedShiftIsListed(t *testing.T) {
	org := servertest.NewOrganisation(t)

	created := createShift(org, " Day ")

	period := api.ShiftPeriod{Start: "09:00", End: "17:00", GraceMin: 10, OvertimeAfterMin: 30, WeekOff: []int{0, 6}}
	assert.Equal(t, []api.Shift{{
		ID: created.ID, Name: "Day", Start: "09:00", End: "17:00", GraceMin: 10, OvertimeAfterMin: 30,
		WeekOff: []int{0, 6}, Periods: []api.ShiftPeriod{period}, Version: 1,
	}}, listShifts(org.Admin))
}

func TestInvalidShiftNamesItsField(t *testing.T) {
	org := servertest.NewOrganisation(t)
	createShift(org, "Early")

	for field, overrides := range map[string]object{
		"name":       {"name": "EARLY"},
		"start":      {"start": "24:00"},
		"end":        {"end": "09:00"},
		"graceMin":   {"graceMin": -1},
		"weekOff[0]": {"weekOff": []int{7}},
	} {
		org.Admin.Post("/shifts", buildShiftInput(overrides)).RequireFieldError(field)
	}
}

func TestScheduledEditLeavesTodaysValues(t *testing.T) {
	org := servertest.NewOrganisation(t)
	input := buildShiftInput(object{"start": "08:00", "effectiveFrom": "2027-04-01", "version": 1})

	updated := servertest.DecodeBody[api.Shift](org.Admin.Put(getShiftPath(createShift(org, "Day")), input))

	assert.Equal(t, "09:00", updated.Start)
	require.Len(t, updated.Periods, 2)
	assert.Equal(t, "08:00", updated.Periods[1].Start)
}

func TestSecondEditOnOneDateReplacesFirst(t *testing.T) {
	org := servertest.NewOrganisation(t)
	path := getShiftPath(createShift(org, "Day"))
	org.Admin.Put(path, buildShiftInput(object{"start": "08:00", "version": 1})).RequireStatus(http.StatusOK)

	updated := servertest.DecodeBody[api.Shift](org.Admin.Put(path, buildShiftInput(object{"start": "07:00", "version": 2})))

	assert.Equal(t, "07:00", updated.Start)
	assert.Len(t, updated.Periods, 2)
}

func TestStaleShiftEditConflicts(t *testing.T) {
	org := servertest.NewOrganisation(t)
	path := getShiftPath(createShift(org, "Day"))
	org.Admin.Put(path, buildShiftInput(object{"version": 1})).RequireStatus(http.StatusOK)

	org.Admin.Put(path, buildShiftInput(object{"version": 1})).RequireStatus(http.StatusConflict)
}

func TestShiftInUseCannotBeDeleted(t *testing.T) {
	org := servertest.NewOrganisation(t)
	shift := createShift(org, "Day")
	assignShift(org.Admin, shift, org.CreatePerson(object{"full_name": "Ade Bello"}), org.CreatePerson(), org.CreatePerson())

	refusal := org.Admin.Delete(getShiftPath(shift)).RequireError(http.StatusConflict)

	assert.Equal(t, "Day is assigned to Ade Bello and 2 other people. Give them another shift first.", refusal.Message)
}

func TestDeletedShiftStaysOnPastDays(t *testing.T) {
	org := servertest.NewOrganisation(t)
	shift, personID := createShift(org, "Day"), org.CreatePerson(object{"active": false})
	assignShift(org.Admin, shift, personID).RequireStatus(http.StatusOK)
	org.SetTime("2027-03-03 10:00:00")

	org.Admin.Delete(getShiftPath(shift)).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listShifts(org.Admin))
	detail := servertest.DecodeBody[api.AttendanceDayDetail](org.Admin.Get("/people/" + personID.String() + "/attendance-days/2027-03-02"))
	assert.Equal(t, "Day", detail.Shift.Name)
}

func TestHostListsOnlyOwnShift(t *testing.T) {
	org := servertest.NewOrganisation(t)
	personID, shift := org.CreatePerson(), createShift(org, "Day")
	createShift(org, "Night")
	assignShift(org.Admin, shift, personID, org.CreatePerson()).RequireStatus(http.StatusOK)

	actual := listShifts(org.CreateUser(api.RoleHost, object{"person_id": personID}))

	require.Len(t, actual, 1)
	assert.Equal(t, shift.ID, actual[0].ID)
}

func TestAnotherOrganisationCannotReachShift(t *testing.T) {
	org := servertest.NewOrganisation(t)
	shift, other := createShift(org, "Day"), org.CreateOrganisation()

	assert.Empty(t, listShifts(other.Admin))
	other.Admin.Get(getShiftPath(shift)).RequireStatus(http.StatusNotFound)
	other.Admin.Put(getShiftPath(shift), buildShiftInput(object{"version": 1})).RequireStatus(http.StatusNotFound)
	other.Admin.Delete(getShiftPath(shift)).RequireStatus(http.StatusNotFound)
	assignShift(other.Admin, shift, other.CreatePerson()).RequireFieldError("shiftId")
}

func TestAssignmentIsAuditedForEachChangedPerson(t *testing.T) {
	org := servertest.NewOrganisation(t)
	shift, assignedPersonID, hr := createShift(org, "Day"), org.CreatePerson(), org.CreateUser(api.RoleHR)
	assignShift(org.Admin, shift, assignedPersonID).RequireStatus(http.StatusOK)

	assignShift(hr, shift, assignedPersonID, org.CreatePerson(), org.CreatePerson()).RequireStatus(http.StatusOK)

	assert.Equal(t, 3, listShifts(hr)[0].PersonCount)
	assert.Equal(t, 2, org.CountRows("audit_entries WHERE actor_user_id = ?", hr.UserID))
}

func TestAssignmentWithoutShiftRemovesIt(t *testing.T) {
	org := servertest.NewOrganisation(t)
	personID := org.CreatePerson()
	assignShift(org.Admin, createShift(org, "Day"), personID).RequireStatus(http.StatusOK)

	org.Admin.Post("/shift-assignments", object{"personIds": []uuid.UUID{personID}}).RequireStatus(http.StatusOK)

	assert.Zero(t, listShifts(org.Admin)[0].PersonCount)
}

func TestAssignmentWithPersonOutsideScopeChangesNobody(t *testing.T) {
	org := servertest.NewOrganisation(t)
	shift, hr := createShift(org, "Day"), org.CreateUser(api.RoleHR)

	for _, personID := range []uuid.UUID{org.CreatePerson(object{"site_id": org.CreateSite()}), org.CreateOrganisation().CreatePerson()} {
		assignShift(hr, shift, org.CreatePerson(), personID).RequireStatus(http.StatusNotFound)
	}

	assert.Zero(t, org.CountRows("shift_assignments"))
}

func TestBackdatingTooManyDaysIsRefused(t *testing.T) {
	org := servertest.NewOrganisation(t)
	shift := createShift(org, "Day")
	org.InsertPeople(1000)
	org.ExecuteSQL("INSERT INTO shift_assignments SELECT id, '(,)', ? FROM people", shift.ID)

	response := org.Admin.Put(getShiftPath(shift), buildShiftInput(object{"start": "08:00", "effectiveFrom": "2026-04-01", "version": 1}))

	assert.Equal(t, "A change for this many people can go back at most 160 days.", response.RequireFieldError("effectiveFrom"))
	assert.Equal(t, "09:00", listShifts(org.Admin)[0].Start)
}
