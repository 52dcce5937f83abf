package attendance_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/attendance"
	"lintel/server/internal/servertest"
	"lintel/server/internal/shifts"
)

type object = servertest.Object

var (
	dayShift   = object{"start": "09:00", "end": "17:00", "graceMin": 10, "overtimeAfterMin": 30, "weekOff": []int{0, 6}}
	nightShift = servertest.MergeObjects(dayShift, object{"start": "22:00", "end": "06:00"})
)

// workplace is a site with a gateway, a door that reports direction and an alternating terminal.
// Its dates are "MM-DD" in 2027, and its times "MM-DD HH:mm" with optional seconds, in Chicago.
type workplace struct {
	*servertest.Organisation
	t       *testing.T
	gateway servertest.Client
}

// figures is what the grid shows of a day.
type figures struct {
	worked, late, early, overtime int
	status                        api.AttendanceStatus
}

func newWorkplace(t *testing.T) *workplace {
	return createWorkplace(t, servertest.NewServer(t))
}

func createWorkplace(t *testing.T, server *servertest.Server) *workplace {
	org := server.CreateOrganisation()
	org.CreateDoor("door", object{"name": "Main entrance"})
	org.CreateDoor("terminal", object{"name": "Time clock", "direction_mode": "alternate"})
	return &workplace{Organisation: org, t: t, gateway: org.CreateGateway()}
}

func (w *workplace) parseTime(wallClock string) time.Time {
	if strings.Count(wallClock, ":") == 1 {
		wallClock += ":00"
	}
	return servertest.ParseSiteTime(w.t, "2027-"+wallClock)
}

func (w *workplace) setClock(wallClock string) {
	w.Clock.Advance(w.Clock.Until(w.parseTime(wallClock)))
}

// createEmployee adds a person whose card number is their ID. shiftID is uuid.Nil for no shift.
func (w *workplace) createEmployee(shiftID uuid.UUID, overrides ...object) uuid.UUID {
	personID := w.CreatePerson(overrides...)
	w.CreateCard(personID, personID.String())
	if shiftID != uuid.Nil {
		require.NoError(w.t, shifts.NewService(w.Deps).AssignInitialShift(w.t.Context(), w.ID, shiftID, []uuid.UUID{personID}))
	}
	return personID
}

func (w *workplace) assignShift(personID, shiftID uuid.UUID, fromDate string) {
	w.Admin.Post("/shift-assignments", object{
		"personIds": []uuid.UUID{personID}, "shiftId": shiftID, "effectiveFrom": "2027-" + fromDate,
	}).RequireStatus(http.StatusOK)
}

// buildSwipe returns a granted swipe. direction is "in", "out" or "alternating".
func (w *workplace) buildSwipe(personID uuid.UUID, direction string, at time.Time) object {
	swipe := w.BuildSwipe("door", personID.String(), object{"at": at, "direction": direction, "result": "granted"})
	if direction == "alternating" {
		swipe["readerId"] = "terminal"
		delete(swipe, "direction")
	}
	return swipe
}

func (w *workplace) postEvents(events ...object) {
	for _, result := range w.gateway.PostEvents(events...) {
		require.Nil(w.t, result.Error)
		require.Nil(w.t, result.ClockFlag)
	}
}

// postPunches posts a list such as "in 03-01 09:25, out 03-01 17:00", one request per punch.
func (w *workplace) postPunches(personID uuid.UUID, list string) {
	for item := range strings.SplitSeq(list, ", ") {
		direction, wallClock, _ := strings.Cut(item, " ")
		w.postEvents(w.buildSwipe(personID, direction, w.parseTime(wallClock)))
	}
}

func (w *workplace) recomputeDates(personID uuid.UUID, fromDate, toDate string) {
	parseDate := func(date string) time.Time { return w.parseTime(date + " 00:00").UTC().Truncate(24 * time.Hour) }
	require.NoError(w.t, attendance.NewService(w.Deps).
		RecomputeDates(w.t.Context(), []uuid.UUID{personID}, parseDate(fromDate), parseDate(toDate)))
}

// insertLeave adds a leave request that is approved unless overrides say otherwise.
func (w *workplace) insertLeave(personID uuid.UUID, fromDate, toDate string, overrides ...object) {
	leaveTypeID := w.InsertRow("leave_types", object{
		"org_id": w.ID, "name": uuid.NewString(), "yearly_quota": 20, "created_at": w.Clock.Now(),
	})
	w.InsertRow("leave_requests", object{
		"org_id": w.ID, "person_id": personID, "leave_type_id": leaveTypeID, "from_date": "2027-" + fromDate,
		"to_date": "2027-" + toDate, "reason": "Trip", "state": "approved", "created_at": w.Clock.Now(),
	}, overrides...)
	w.recomputeDates(personID, fromDate, toDate)
}

// insertCorrection adds a correction that is approved unless values say otherwise.
func (w *workplace) insertCorrection(personID uuid.UUID, date string, values object) {
	w.InsertRow("punch_corrections", object{
		"org_id": w.ID, "person_id": personID, "date": "2027-" + date, "reason": "Forgot my card", "state": "approved",
		"requested_by": w.Admin.UserID, "created_at": w.Clock.Now(),
	}, values)
	w.recomputeDates(personID, date, date)
}

func (w *workplace) listDays(personID uuid.UUID, fromDate, toDate string) []api.AttendanceDay {
	path := fmt.Sprintf("/attendance-days?personId=%s&from=2027-%s&to=2027-%s", personID, fromDate, toDate)
	return servertest.DecodeBody[api.AttendanceDayList](w.Admin.Get(path)).Items
}

func (w *workplace) listStatuses(personID uuid.UUID, fromDate, toDate string) map[string]api.AttendanceStatus {
	statuses := map[string]api.AttendanceStatus{}
	for _, day := range w.listDays(personID, fromDate, toDate) {
		statuses[day.Date.Format("01-02")] = *day.Status
	}
	return statuses
}

func (w *workplace) getDay(personID uuid.UUID, date string) api.AttendanceDay {
	w.t.Helper()
	days := w.listDays(personID, date, date)
	require.Len(w.t, days, 1)
	return days[0]
}

func (w *workplace) getFigures(personID uuid.UUID, date string) figures {
	w.t.Helper()
	day := w.getDay(personID, date)
	return figures{day.WorkedMin, day.LateMin, day.EarlyMin, day.OvertimeMin, *day.Status}
}

func buildDetailPath(personID uuid.UUID, date string) string {
	return fmt.Sprintf("/people/%s/attendance-days/2027-%s", personID, date)
}

func (w *workplace) getDetail(personID uuid.UUID, date string) api.AttendanceDayDetail {
	return servertest.DecodeBody[api.AttendanceDayDetail](w.Admin.Get(buildDetailPath(personID, date)))
}
