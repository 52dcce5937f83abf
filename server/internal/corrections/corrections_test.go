package corrections_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

type object = servertest.Object

var missingOut = object{"direction": "out", "time": "17:00"}

// newOffice gives the host punches, and sets the clock to the day after 1 March.
func newOffice(t *testing.T, punches string) *servertest.Office {
	office := servertest.NewOffice(t)
	office.PostPunches(office.Host, punches)
	office.SetTime("2027-03-02 12:00:00")
	return office
}

// postCorrection corrects the host's 1 March, unless values say otherwise.
func postCorrection(office *servertest.Office, sender servertest.Employee, values object) servertest.Response {
	body := servertest.MergeObjects(object{"personId": office.Host.PersonID, "date": "2027-03-01", "reason": "Forgot my card"}, values)
	return sender.Post("/punch-corrections", body)
}

func createCorrection(office *servertest.Office, sender servertest.Employee, values object) api.PunchCorrection {
	return servertest.DecodeBody[api.PunchCorrection](postCorrection(office, sender, values))
}

func postCancellation(sender servertest.Employee, correction api.PunchCorrection) servertest.Response {
	return sender.Post("/punch-corrections/"+correction.ID.String()+"/cancel", object{"note": "Entered by mistake"})
}

func getDay(office *servertest.Office) api.AttendanceDay {
	return office.GetDayDetail(office.Host, "03-01").Day
}

func TestPendingCorrectionLeavesTheDayAlone(t *testing.T) {
	office := newOffice(t, "in 03-01 09:25")

	createCorrection(office, office.Host, missingOut)

	assert.Equal(t, api.AttendanceStatusIncomplete, *getDay(office).Status)
}

func TestApprovedOutPunchCompletesTheDay(t *testing.T) {
	office := newOffice(t, "in 03-01 09:25")

	office.ApproveItems(api.ApprovalKindCorrection, createCorrection(office, office.Host, missingOut).ID)

	day := getDay(office)
	assert.Equal(t, api.AttendanceStatusPresent, *day.Status)
	assert.Equal(t, []int{455, 15, 0, 0}, []int{day.WorkedMin, day.LateMin, day.EarlyMin, day.OvertimeMin})
}

func TestReplacingAPunchKeepsItsDoorEvent(t *testing.T) {
	office := newOffice(t, "in 03-01 09:40, out 03-01 17:00")
	eventsBefore := office.Host.Get("/door-events")
	lateIn := office.GetDayDetail(office.Host, "03-01").Punches[0]

	createCorrection(office, office.HR, object{"replacedPunchId": lateIn.ID, "direction": "in", "time": "09:00"})

	assert.Zero(t, getDay(office).LateMin)
	assert.Equal(t, servertest.DecodeBody[object](eventsBefore), servertest.DecodeBody[object](office.Host.Get("/door-events")))
}

func TestRemovingTheOnlyPunchMakesTheDayAbsent(t *testing.T) {
	office := newOffice(t, "in 03-01 09:00")

	createCorrection(office, office.HR, object{"replacedPunchId": office.GetDayDetail(office.Host, "03-01").Punches[0].ID})

	assert.Equal(t, api.AttendanceStatusAbsent, *getDay(office).Status)
}

func TestNightShiftOutFallsOnTheNextMorning(t *testing.T) {
	office := servertest.NewOffice(t)
	office.AssignShift(office.Host, office.CreateShift(object{"start": "22:00", "end": "06:00"}))
	office.SetTime("2027-03-02 12:00:00")
	createCorrection(office, office.HR, object{"direction": "in", "time": "22:00"})

	correction := createCorrection(office, office.HR, object{"direction": "out", "time": "06:00"})

	assert.Equal(t, "2027-03-02T06:00:00-06:00", correction.AddedPunch.At.Format(time.RFC3339))
	assert.Equal(t, 480, getDay(office).WorkedMin)
}

func TestDayShiftOutAfterMidnightFollowsItsIn(t *testing.T) {
	office := newOffice(t, "in 03-01 09:00")

	createCorrection(office, office.HR, object{"direction": "out", "time": "02:00"})

	assert.Equal(t, 17*60, getDay(office).WorkedMin)
}

func TestInvalidCorrectionsAreRefused(t *testing.T) {
	office := newOffice(t, "in 03-01 09:00")
	office.PostPunches(office.HR, "in 03-01 09:00")
	colleaguePunchID := office.GetDayDetail(office.HR, "03-01").Punches[0].ID

	for expectedMessage, values := range map[string]object{
		"Choose the time of the punch.":             {},
		"Choose in or out.":                         {"time": "17:00"},
		"That time hasn't come yet.":                {"date": "2027-03-02", "direction": "out", "time": "17:00"},
		"The day already has this punch.":           {"direction": "in", "time": "09:00"},
		"That punch no longer counts for this day.": {"replacedPunchId": colleaguePunchID},
	} {
		refusal := postCorrection(office, office.Host, values).RequireError(http.StatusUnprocessableEntity)
		assert.Equal(t, expectedMessage, refusal.Message)
	}
}

func TestConcurrentCopiesOfACorrectionStoreOne(t *testing.T) {
	office := newOffice(t, "in 03-01 09:00")

	responses := servertest.RunConcurrently(4, func(int) servertest.Response { return postCorrection(office, office.Host, missingOut) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusUnprocessableEntity: 3}, servertest.CountByStatus(responses))
}

func TestApprovalIsRefusedOnceTheRealPunchHasArrived(t *testing.T) {
	office := newOffice(t, "in 03-01 09:00")
	correction := createCorrection(office, office.Host, missingOut)
	office.PostPunches(office.Host, "out 03-01 17:00")

	response := office.HR.PostDecision(api.ApprovalKindCorrection, api.ApprovalOutcomeApproved, correction.ID)

	assert.Equal(t, "Priya Nair, Mon 1 Mar: The day already has this punch.", response.RequireError(http.StatusUnprocessableEntity).Message)
}

func TestHRCannotCorrectTheirOwnDayAlone(t *testing.T) {
	office := newOffice(t, "in 03-01 09:00")

	correction := createCorrection(office, office.HR, object{"personId": office.HR.PersonID, "direction": "in", "time": "09:00"})

	assert.Equal(t, api.ApprovalStatePending, correction.State)
	office.HR.PostDecision(api.ApprovalKindCorrection, api.ApprovalOutcomeApproved, correction.ID).RequireStatus(http.StatusForbidden)
}

func TestPreviewAndEffectShowTheFiguresThatApprovalGives(t *testing.T) {
	office := newOffice(t, "in 03-01 09:25")
	correction := createCorrection(office, office.Host, missingOut)

	preview := servertest.DecodeBody[api.CorrectionEffect](office.Host.Get("/punch-correction-preview?date=2027-03-01&direction=out&time=17:00"))
	effect := servertest.DecodeBody[api.CorrectionEffect](office.HR.Get("/punch-corrections/" + correction.ID.String() + "/effect"))

	require.NotNil(t, preview.After)
	assert.Equal(t, []int{0, 455}, []int{preview.Before.WorkedMin, preview.After.WorkedMin})
	assert.Equal(t, preview, effect)
}

func TestCancellingAnApprovedCorrectionRestoresTheDay(t *testing.T) {
	office := newOffice(t, "in 03-01 09:00")

	postCancellation(office.HR, createCorrection(office, office.HR, missingOut)).RequireStatus(http.StatusOK)

	assert.Equal(t, api.AttendanceStatusIncomplete, *getDay(office).Status)
}

func TestEmployeeCannotUndoAnApprovedCorrection(t *testing.T) {
	office := newOffice(t, "in 03-01 09:00")

	postCancellation(office.Host, createCorrection(office, office.HR, missingOut)).RequireStatus(http.StatusConflict)
}

func TestCorrectionThatWasCorrectedAgainCannotBeCancelled(t *testing.T) {
	office := newOffice(t, "in 03-01 09:00")
	first := createCorrection(office, office.HR, missingOut)
	createCorrection(office, office.HR, object{"replacedPunchId": first.ID, "direction": "out", "time": "16:00"})

	postCancellation(office.HR, first).RequireStatus(http.StatusConflict)

	assert.Equal(t, 420, getDay(office).WorkedMin)
}
