package attendance_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
)

func TestDetailMarksIgnoredRepeat(t *testing.T) {
	w, personID := createDayWorker(t, "alternating 03-01 09:00, alternating 03-01 09:01, alternating 03-01 17:00")

	punches := w.getDetail(personID, "03-01").Punches

	require.Len(t, punches, 3)
	assert.Equal(t, new("Time clock"), punches[0].DoorName)
	assert.Equal(t, new(api.AttendancePunchIgnoredReasonRepeat), punches[1].IgnoredReason)
	assert.Equal(t, api.DirectionOut, punches[2].Direction)
}

func TestDetailShowsCorrectionBesideReplacedEvent(t *testing.T) {
	w, personID := createDayWorker(t, "in 03-01 09:25")
	eventID := w.getDetail(personID, "03-01").Punches[0].ID
	w.insertCorrection(personID, "03-01", object{"at": w.parseTime("03-01 09:00"), "direction": "in", "replaced_event_id": eventID})

	punches := w.getDetail(personID, "03-01").Punches

	require.Len(t, punches, 2)
	assert.Equal(t, api.AttendancePunchSourceCorrection, punches[0].Source)
	assert.Equal(t, new("Forgot my card"), punches[0].CorrectionReason)
	assert.Equal(t, new(api.AttendancePunchIgnoredReasonCorrected), punches[1].IgnoredReason)
}

func TestDetailGivesWorkingHalfOfHalfDay(t *testing.T) {
	w, personID := createDayWorker(t, "in 03-01 13:00")
	w.insertLeave(personID, "03-01", "03-01", object{"half_day": "firstHalf"})

	detail := w.getDetail(personID, "03-01")

	assert.Equal(t, "2027-03-01T13:00:00-06:00", detail.Duty.Start.Format(time.RFC3339))
	assert.Equal(t, 240, detail.Duty.LengthMin)
	assert.Len(t, detail.LeaveTypeNames, 1)
}
