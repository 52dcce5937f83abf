package servertest

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"

	"lintel/server/internal/api"
)

// Office is an organisation that is set up for leave, corrections and overtime. Its methods take
// dates as "MM-DD" in 2027.
type Office struct {
	*Organisation
	// HR and Host work 09:00 to 17:00 on weekdays, with 10 minutes' grace and overtime after 30.
	HR   Employee
	Host Employee
	// LeaveTypeID is Annual, with 20 days a year.
	LeaveTypeID uuid.UUID

	dayShiftID uuid.UUID
	gateway    Client
}

// Employee is a signed-in user who is linked to a person.
type Employee struct {
	Client
	PersonID uuid.UUID
}

// NewOffice returns an office on a server of its own.
func NewOffice(t testing.TB) *Office {
	t.Helper()
	return NewServer(t).CreateOffice()
}

// CreateOffice adds an organisation.
func (s *Server) CreateOffice() *Office {
	s.t.Helper()
	o := &Office{Organisation: s.CreateOrganisation()}
	o.CreateDoor("door")
	o.gateway = o.CreateGateway()
	o.dayShiftID = o.CreateShift()
	o.LeaveTypeID = o.CreateLeaveType("Annual", 20)
	o.HR, o.Host = o.CreateEmployee(api.RoleHR, "Hannah Okafor"), o.CreateEmployee(api.RoleHost, "Priya Nair")
	return o
}

func (o *Office) AssignShift(employee Employee, shiftID uuid.UUID) {
	o.Admin.Post("/shift-assignments", Object{"personIds": []uuid.UUID{employee.PersonID}, "shiftId": shiftID}).
		RequireStatus(http.StatusOK)
}

func (o *Office) CreateLeaveType(name string, yearlyQuota float64) uuid.UUID {
	return DecodeBody[api.LeaveType](o.Admin.Post("/leave-types", Object{"name": name, "yearlyQuota": yearlyQuota})).ID
}

// CreateEmployee adds a person on the day shift, with a card and a login.
func (o *Office) CreateEmployee(role api.Role, name string, personOverrides ...Object) Employee {
	personID := o.CreatePerson(MergeObjects(Object{"full_name": name}, personOverrides...))
	o.CreateCard(personID, personID.String())
	o.ExecuteSQL("INSERT INTO shift_assignments (person_id, dates, shift_id) VALUES (?, '(,)', ?)", personID, o.dayShiftID)
	return Employee{Client: o.CreateUser(role, Object{"person_id": personID, "display_name": name}), PersonID: personID}
}

// PostPunches posts a list such as "in 03-01 09:25, out 03-01 17:00", and moves the clock past it.
func (o *Office) PostPunches(employee Employee, list string) {
	for item := range strings.SplitSeq(list, ", ") {
		direction, wallClock, _ := strings.Cut(item, " ")
		at := ParseSiteTime(o.t, "2027-"+wallClock+":00")
		o.Clock.Advance(max(0, o.Clock.Until(at)))
		o.gateway.PostEvents(o.BuildSwipe("door", employee.PersonID.String(), Object{"at": at, "direction": direction, "result": "granted"}))
	}
}

// PostLeave asks for annual leave, unless overrides say otherwise.
func (o *Office) PostLeave(employee Employee, fromDate, toDate string, overrides ...Object) Response {
	return employee.Post("/leave-requests", MergeObjects(Object{
		"leaveTypeId": o.LeaveTypeID, "from": "2027-" + fromDate, "to": "2027-" + toDate, "reason": "Family trip",
	}, overrides...))
}

// RequestLeave is PostLeave for a request that must be accepted.
func (o *Office) RequestLeave(employee Employee, fromDate, toDate string, overrides ...Object) api.LeaveRequest {
	o.t.Helper()
	return DecodeBody[api.LeaveRequest](o.PostLeave(employee, fromDate, toDate, overrides...))
}

// PostDecision sends the employee's decision on the items with ids.
func (e Employee) PostDecision(kind api.ApprovalKind, outcome api.ApprovalOutcome, ids ...any) Response {
	return e.Post("/approval-decisions", Object{"kind": kind, "outcome": outcome, "ids": ids})
}

// ApproveItems has HR approve the items with ids.
func (o *Office) ApproveItems(kind api.ApprovalKind, ids ...any) {
	o.t.Helper()
	o.HR.PostDecision(kind, api.ApprovalOutcomeApproved, ids...).RequireStatus(http.StatusNoContent)
}

func (o *Office) GetDayDetail(employee Employee, date string) api.AttendanceDayDetail {
	o.t.Helper()
	return DecodeBody[api.AttendanceDayDetail](o.Admin.Get(fmt.Sprintf("/people/%s/attendance-days/2027-%s", employee.PersonID, date)))
}

// CreateOtherSiteHR returns an HR user whose only site is a new one.
func (o *Office) CreateOtherSiteHR() Employee {
	client := o.CreateUser(api.RoleHR)
	o.ExecuteSQL("UPDATE user_sites SET site_id = ? WHERE user_id = ?", o.CreateSite(), client.UserID)
	return Employee{Client: client}
}
