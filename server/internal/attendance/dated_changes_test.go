package attendance_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lintel/server/internal/servertest"
)

const twoLateDays = "in 03-01 09:25, out 03-01 17:00, in 03-02 09:25, out 03-02 17:00"

// updateRecord reads the record at path, and stores it with changes.
func (w *workplace) updateRecord(path string, changes object) {
	record := servertest.DecodeBody[object](w.Admin.Get(path))
	w.Admin.Put(path, servertest.MergeObjects(record, changes)).RequireStatus(http.StatusOK)
}

func TestShiftEditAppliesFromItsDate(t *testing.T) {
	cases := []struct {
		name            string
		changes         object
		expectedLateMin []int
	}{
		{"today by default", object{"start": "08:00"}, []int{15, 75}},
		{"an earlier date", object{"start": "08:00", "effectiveFrom": "2027-03-01"}, []int{75, 75}},
		{"a later date", object{"start": "08:00", "effectiveFrom": "2027-03-03"}, []int{15, 15}},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			w := newWorkplace(t)
			shiftID := w.CreateShift(dayShift)
			personID := w.createEmployee(shiftID)
			w.setClock("03-02 20:00")
			w.postPunches(personID, twoLateDays)

			w.updateRecord("/shifts/"+shiftID.String(), testCase.changes)

			assert.Equal(t, testCase.expectedLateMin, []int{w.getDay(personID, "03-01").LateMin, w.getDay(personID, "03-02").LateMin})
		})
	}
}

func TestReassignmentLeavesEarlierDays(t *testing.T) {
	w, personID := createDayWorker(t, twoLateDays)

	w.assignShift(personID, w.CreateShift(servertest.MergeObjects(dayShift, object{"start": "10:00"})), "03-02")

	assert.Equal(t, figures{455, 15, 0, 0, "present"}, w.getFigures(personID, "03-01"))
	assert.Equal(t, figures{455, 0, 0, 5, "present"}, w.getFigures(personID, "03-02"))
}

func TestReassignmentKeepsLaterAssignment(t *testing.T) {
	w := newWorkplace(t)
	personID := w.createEmployee(w.CreateShift(dayShift))
	w.assignShift(personID, w.CreateShift(nightShift), "03-10")

	w.assignShift(personID, w.CreateShift(servertest.MergeObjects(dayShift, object{"start": "10:00"})), "03-03")

	assert.Equal(t, "10:00", *w.getDetail(personID, "03-09").Day.ShiftStart)
	assert.Equal(t, "22:00", *w.getDetail(personID, "03-10").Day.ShiftStart)
}

func TestReassignmentKeepsLaterRemovalOfShift(t *testing.T) {
	w := newWorkplace(t)
	personID := w.createEmployee(w.CreateShift(dayShift))
	removal := object{"personIds": []uuid.UUID{personID}, "effectiveFrom": "2027-03-10"}
	w.Admin.Post("/shift-assignments", removal).RequireStatus(http.StatusOK)

	w.assignShift(personID, w.CreateShift(nightShift), "03-03")

	assert.NotNil(t, w.getDetail(personID, "03-09").Shift)
	assert.Nil(t, w.getDetail(personID, "03-10").Shift)
}

func TestAddingHolidayRecomputesDay(t *testing.T) {
	w, personID := createDayWorker(t, twoLateDays)

	w.createHoliday(w.SiteID, "03-01")

	assert.Equal(t, figures{455, 0, 0, 425, "present"}, w.getFigures(personID, "03-01"))
}

func TestRemovingHolidayRecomputesDay(t *testing.T) {
	w, personID := createDayWorker(t, twoLateDays)
	holidayID := w.createHoliday(w.SiteID, "03-01")

	w.Admin.Delete("/holidays/" + holidayID.String()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, figures{455, 15, 0, 0, "present"}, w.getFigures(personID, "03-01"))
}

func TestHolidayCoversPunchesThatArriveWithIt(t *testing.T) {
	const personCount = 12
	w := newWorkplace(t)
	shiftID := w.CreateShift(dayShift)
	personIDs := make([]uuid.UUID, personCount)
	for index := range personIDs {
		personIDs[index] = w.createEmployee(shiftID)
	}

	servertest.RunConcurrently(personCount, func(index int) bool {
		if index == personCount/2 {
			w.createHoliday(w.SiteID, "03-01")
		}
		w.postPunches(personIDs[index], "in 03-01 09:25")
		return true
	})

	assert.Equal(t, personCount, w.CountRows("attendance_days WHERE late_min = 0"))
}

func TestPolicyChangeLeavesEarlierDaysEvenWhenRecomputed(t *testing.T) {
	w, personID := createDayWorker(t, "in 03-01 09:00, out 03-01 12:00, in 03-01 12:45, "+
		"in 03-02 09:00, out 03-02 12:00, in 03-02 12:45, out 03-02 16:30")

	w.updateRecord("/policy", object{"workedTimeMethod": "pairs"})
	w.postPunches(personID, "out 03-01 16:30")

	assert.Equal(t, figures{450, 0, 30, 0, "present"}, w.getFigures(personID, "03-01"))
	assert.Equal(t, figures{405, 0, 30, 0, "present"}, w.getFigures(personID, "03-02"))
}

func TestNewTimeZoneLeavesEarlierDays(t *testing.T) {
	w, personID := createDayWorker(t, twoLateDays)
	expected := w.getDay(personID, "03-01")

	w.updateRecord("/sites/"+w.SiteID.String(), object{"timezone": "America/New_York"})

	assert.Equal(t, expected, w.getDay(personID, "03-01"))
	assert.Equal(t, 75, w.getDay(personID, "03-02").LateMin)
}

func TestMoveToAnotherSiteLeavesEarlierDays(t *testing.T) {
	w, personID := createDayWorker(t, twoLateDays)
	newSiteID := w.CreateSite(object{"timezone": "America/New_York"})
	w.createHoliday(w.SiteID, "02-26")
	w.createHoliday(newSiteID, "03-01")
	expected := w.listDays(personID, "02-25", "03-01")

	w.updateRecord("/people/"+personID.String(), object{"siteId": newSiteID})

	assert.Equal(t, expected, w.listDays(personID, "02-25", "03-01"))
	assert.Equal(t, newSiteID, w.getDay(personID, "03-02").SiteID)
	assert.Equal(t, 75, w.getDay(personID, "03-02").LateMin)
}

func TestOutJoinsItsInWhenAMoveEastMakesDaysOverlap(t *testing.T) {
	w := newWorkplace(t)
	personID := w.createEmployee(w.CreateShift(nightShift))
	w.setClock("03-02 08:00")
	w.Admin.Post("/shift-assignments", object{"personIds": []uuid.UUID{personID}, "effectiveFrom": "2027-03-02"}).RequireStatus(http.StatusOK)
	w.updateRecord("/people/"+personID.String(), object{"siteId": w.CreateSite(object{"timezone": "Asia/Tokyo"})})
	w.setClock("03-03 08:00")

	w.postPunches(personID, "in 03-02 10:00, out 03-02 18:00")

	assert.Equal(t, 480, w.getDay(personID, "03-01").WorkedMin)
}
