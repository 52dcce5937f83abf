package attendance_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

type statuses = map[string]api.AttendanceStatus

func (w *workplace) createHoliday(siteID uuid.UUID, date string) uuid.UUID {
	response := w.Admin.Post("/holidays", object{"siteId": siteID, "date": "2027-" + date, "name": "Founders' Day"})
	response.RequireStatus(http.StatusCreated)
	return servertest.DecodeBody[api.Holiday](response).ID
}

func TestDayWithoutPunchesIsAbsentAfterShiftEnd(t *testing.T) {
	server := servertest.NewServer(t)
	cases := []struct {
		name          string
		shift         object
		halfDay       string
		before, atEnd string
	}{
		{"day shift", dayShift, "", "03-01 16:59:59", "03-01 17:00"},
		{"night shift", nightShift, "", "03-02 05:59:59", "03-02 06:00"},
		{"shift that ends at 24:00", servertest.MergeObjects(dayShift, object{"end": "24:00"}), "", "03-01 23:59:59", "03-02 00:00"},
		{"morning leave", dayShift, "firstHalf", "03-01 16:59:59", "03-01 17:00"},
		{"afternoon leave", dayShift, "secondHalf", "03-01 12:59:59", "03-01 13:00"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			w := createWorkplace(t, server)
			personID := w.createEmployee(w.CreateShift(testCase.shift))
			if testCase.halfDay != "" {
				w.insertLeave(personID, "03-01", "03-01", object{"half_day": testCase.halfDay})
			}

			w.setClock(testCase.before)
			assert.Empty(t, w.listStatuses(personID, "03-01", "03-01"))
			w.setClock(testCase.atEnd)
			assert.Equal(t, statuses{"03-01": "absent"}, w.listStatuses(personID, "03-01", "03-01"))
		})
	}
}

func TestHolidaysAndWeekOffsComeBeforeLeave(t *testing.T) {
	w := newWorkplace(t)
	personID := w.createEmployee(w.CreateShift(dayShift))
	w.createHoliday(w.SiteID, "03-08")
	w.createHoliday(w.CreateSite(), "03-09")

	w.insertLeave(personID, "03-05", "03-09")

	expected := statuses{"03-05": "leave", "03-06": "weekOff", "03-07": "weekOff", "03-08": "holiday", "03-09": "leave"}
	assert.Equal(t, expected, w.listStatuses(personID, "03-04", "03-10"))
}

func TestPendingLeaveDoesNotExcuseAbsence(t *testing.T) {
	w := newWorkplace(t)
	personID := w.createEmployee(w.CreateShift(dayShift))

	w.insertLeave(personID, "02-26", "02-26", object{"state": "pending"})

	assert.Equal(t, statuses{"02-26": "absent"}, w.listStatuses(personID, "02-26", "02-26"))
}

func TestTwoHalfDaysAreOneDayOfLeave(t *testing.T) {
	w := newWorkplace(t)
	personID := w.createEmployee(w.CreateShift(dayShift))

	w.insertLeave(personID, "02-26", "02-26", object{"half_day": "firstHalf"})
	w.insertLeave(personID, "02-26", "02-26", object{"half_day": "secondHalf"})

	assert.Equal(t, figures{status: "leave"}, w.getFigures(personID, "02-26"))
}

func TestAbsenceCountsOnlyWhileEmployed(t *testing.T) {
	w := newWorkplace(t)
	personID := w.createEmployee(w.CreateShift(dayShift), object{"start_date": "2027-02-23"})

	w.ExecuteSQL("INSERT INTO inactive_periods (person_id, dates) VALUES (?, '[2027-02-24,2027-02-26)')", personID)

	assert.Equal(t, statuses{"02-23": "absent", "02-26": "absent"}, w.listStatuses(personID, "02-22", "02-26"))
}

func TestPunchesBeforeStartDateCount(t *testing.T) {
	w := newWorkplace(t)
	personID := w.createEmployee(w.CreateShift(dayShift), object{"start_date": "2027-03-01"})

	w.postPunches(personID, "in 02-25 09:25, out 02-25 17:00")

	assert.Equal(t, figures{455, 15, 0, 0, "present"}, w.getFigures(personID, "02-25"))
}

func TestPersonWithoutShiftIsNeverAbsent(t *testing.T) {
	w := newWorkplace(t)

	assert.Empty(t, w.listStatuses(w.createEmployee(uuid.Nil), "02-01", "03-01"))
}
