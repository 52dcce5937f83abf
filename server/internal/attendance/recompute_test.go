package attendance_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func TestWorkedExamples(t *testing.T) {
	server := servertest.NewServer(t)
	cases := []struct {
		name     string
		shift    object
		punches  string
		readAt   string
		date     string
		expected figures
	}{
		{"still at work", dayShift, "in 03-01 09:25", "03-01 09:26", "03-01", figures{0, 15, 0, 0, "present"}},
		{"the last minute to punch out", dayShift, "in 03-01 09:25", "03-01 20:59:59", "03-01", figures{0, 15, 0, 0, "present"}},
		{"no out punch", dayShift, "in 03-01 09:25", "03-01 21:00", "03-01", figures{0, 15, 0, 0, "incomplete"}},
		{"no in punch", dayShift, "out 03-01 17:00", "03-01 17:00", "03-01", figures{0, 0, 0, 0, "incomplete"}},
		{"overtime", dayShift, "in 03-01 09:25, out 03-01 18:30", "03-02 10:00", "03-01", figures{545, 15, 0, 35, "present"}},
		{"seconds", dayShift, "in 03-01 09:10:59, out 03-01 17:41:00", "03-02 10:00", "03-01", figures{511, 0, 0, 1, "present"}},
		{"break", dayShift, "in 03-01 09:00, out 03-01 12:00, in 03-01 12:45, out 03-01 16:30", "03-02 10:00", "03-01", figures{450, 0, 30, 0, "present"}},
		{"night shift", nightShift, "in 03-02 00:15, out 03-02 06:00", "03-02 10:00", "03-01", figures{345, 125, 0, 0, "present"}},
		{"clocks go forward", servertest.MergeObjects(nightShift, object{"weekOff": []int{}}), "in 03-13 22:00, out 03-14 06:00", "03-14 10:00", "03-13", figures{420, 0, 0, 0, "present"}},
		{"late download", dayShift, "in 03-01 09:40, out 03-01 18:00, in 03-01 08:55", "03-02 10:00", "03-01", figures{545, 0, 0, 35, "present"}},
		{"Saturday", dayShift, "in 03-06 10:00, out 03-06 14:00", "03-06 15:00", "03-06", figures{240, 0, 0, 210, "present"}},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			w := createWorkplace(t, server)
			personID := w.createEmployee(w.CreateShift(testCase.shift))
			w.setClock(testCase.readAt)

			w.postPunches(personID, testCase.punches)

			assert.Equal(t, testCase.expected, w.getFigures(personID, testCase.date))
		})
	}
}

// createDayWorker returns a person on the day shift who has punched, with the clock on 2 March.
func createDayWorker(t *testing.T, punches string) (*workplace, uuid.UUID) {
	w := newWorkplace(t)
	personID := w.createEmployee(w.CreateShift(dayShift))
	w.setClock("03-02 20:00")
	w.postPunches(personID, punches)
	return w, personID
}

func TestApprovedCorrectionCompletesDay(t *testing.T) {
	w, personID := createDayWorker(t, "in 03-01 09:25")

	w.insertCorrection(personID, "03-01", object{"at": w.parseTime("03-01 17:00"), "direction": "out"})

	assert.Equal(t, figures{455, 15, 0, 0, "present"}, w.getFigures(personID, "03-01"))
}

func TestPendingCorrectionChangesNothing(t *testing.T) {
	w, personID := createDayWorker(t, "in 03-01 09:25")

	w.insertCorrection(personID, "03-01", object{"at": w.parseTime("03-01 17:00"), "direction": "out", "state": "pending"})

	assert.Equal(t, figures{0, 15, 0, 0, "incomplete"}, w.getFigures(personID, "03-01"))
}

func TestRemovingOnlyPunchMakesDayAbsent(t *testing.T) {
	w, personID := createDayWorker(t, "in 03-01 09:25")

	w.insertCorrection(personID, "03-01", object{"replaced_event_id": w.getDetail(personID, "03-01").Punches[0].ID})

	assert.Equal(t, figures{status: "absent"}, w.getFigures(personID, "03-01"))
}

func TestHalfDayLeaveRemovesLateness(t *testing.T) {
	w, personID := createDayWorker(t, "in 03-01 13:00, out 03-01 17:00")

	w.insertLeave(personID, "03-01", "03-01", object{"half_day": "firstHalf"})

	assert.Equal(t, figures{240, 0, 0, 0, "present"}, w.getFigures(personID, "03-01"))
	assert.Equal(t, 0.5, w.getDay(personID, "03-01").LeaveDays)
}

func TestPunchDuringLeaveIsFlagged(t *testing.T) {
	w, personID := createDayWorker(t, "in 03-01 13:00, out 03-01 13:20")

	w.insertLeave(personID, "03-01", "03-02")

	assert.True(t, w.getDay(personID, "03-01").HasPunchesDuringLeave)
}

func TestLateInTakesItsOutFromNextDay(t *testing.T) {
	w, personID := createDayWorker(t, "out 03-02 03:00")

	w.postPunches(personID, "in 03-01 09:00")

	assert.Equal(t, figures{1080, 0, 0, 570, "present"}, w.getFigures(personID, "03-01"))
	assert.Equal(t, figures{status: "absent"}, w.getFigures(personID, "03-02"))
}

func TestOvertimeStartsPending(t *testing.T) {
	w, personID := createDayWorker(t, "in 03-01 09:00, out 03-01 18:00")

	assert.Equal(t, new(api.OvertimeStatePending), w.getDay(personID, "03-01").OvertimeState)
}

func TestApprovedOvertimeAfterAnotherPunch(t *testing.T) {
	cases := []struct {
		name                string
		punches             string
		expectedState       *api.OvertimeState
		expectedApprovedMin int
	}{
		{"stays approved while its minutes stay", "out 03-01 12:00, in 03-01 12:30", new(api.OvertimeStateApproved), 30},
		{"reopens when its minutes change", "out 03-01 18:30", new(api.OvertimeStatePending), 0},
		{"is cleared when none remains", "in 03-01 18:30", nil, 0},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			w, personID := createDayWorker(t, "in 03-01 09:00, out 03-01 18:00")
			w.ExecuteSQL("UPDATE attendance_days SET overtime_state = 'approved', approved_overtime_min = overtime_min")

			w.postPunches(personID, testCase.punches)

			day := w.getDay(personID, "03-01")
			assert.Equal(t, testCase.expectedState, day.OvertimeState)
			assert.Equal(t, testCase.expectedApprovedMin, day.ApprovedOvertimeMin)
		})
	}
}

func TestPunchLeavesUnchangedDaysUnwritten(t *testing.T) {
	w, personID := createDayWorker(t, "in 03-01 09:00, out 03-01 17:00")
	w.ExecuteSQL("CREATE TABLE row_versions AS SELECT xmin::text AS row_version FROM attendance_days")

	w.postPunches(personID, "in 03-02 09:00")

	assert.Equal(t, 1, w.CountRows("attendance_days JOIN row_versions ON row_version = attendance_days.xmin::text"))
}

func TestBatchWithPunchesMonthsApartUpdatesBothDays(t *testing.T) {
	w := newWorkplace(t)
	personID := w.createEmployee(w.CreateShift(dayShift))

	w.postEvents(w.buildSwipe(personID, "in", w.parseTime("01-04 09:20")), w.buildSwipe(personID, "in", w.parseTime("03-01 09:25")))

	assert.Equal(t, 10, w.getDay(personID, "01-04").LateMin)
	assert.Equal(t, 15, w.getDay(personID, "03-01").LateMin)
}
