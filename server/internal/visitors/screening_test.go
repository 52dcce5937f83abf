package visitors_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

const blockedPhone = "+13125550142"

func (f fixture) listAlarms() []api.Alarm {
	return servertest.DecodeBody[api.AlarmList](f.operator.Get("/alarms")).Items
}

func (f fixture) createFullMatch() api.Visitor {
	f.blockPerson("Victor Hale", blockedPhone)
	return f.createVisitor(object{"fullName": "Victor Hale", "phone": blockedPhone})
}

func (f fixture) createPartialMatch() api.Visitor {
	f.blockPerson("Victor Hale", blockedPhone)
	return f.createVisitor(object{"fullName": "Victor Hale", "phone": "+13125550199"})
}

func TestMatchingRules(t *testing.T) {
	f := newFixture(t)
	for _, testCase := range []struct{ entryName, entryPhone, visitorName, visitorPhone, expectedOutcome string }{
		{"Victor Hale", blockedPhone, "VICTOR  hale", "(312) 555-0142", "denied"},
		{"Victor Hale", "312.555.0142", "Hale,Victor", "+1 312 555 0142", "denied"},
		{"José Núñez", "", "Jose Nunez", "", "denied"},
		{"Søren Groß", "", "SOREN GROSS", "", "denied"},
		{"Mary-Jane O’Brien", "", "Mary Jane OBrien", "", "denied"},
		{"Sean O'Brien", "", "O Brien, Sean", "", "denied"},
		{"Min-jun Kim", "", "Kim Minjun", "", "denied"},
		{"Victor Hale", "", "Vic\u200btor Hale.", "", "denied"},
		{"王小明", "", "王小明", "", "denied"},
		{"Victor Hale", blockedPhone, "Victor Hale", "+13125550199", "review"},
		{"Victor Hale", blockedPhone, "Victor Hale", "", "review"},
		{"Victor Hale", "", "Victor Hale", blockedPhone, "review"},
		{"Victor Hale", blockedPhone, "Vic Smith", blockedPhone, "review"},
		{"Victor Hale", blockedPhone, "???", blockedPhone, "review"},
		{"Victor Hale", "", "Victoria Hale", "", "clear"},
		{"Victor Hale", "", "Victor Leah", "", "clear"},
		{"Victor Hale", blockedPhone, "Lena Fischer", "+13125550199", "clear"},
	} {
		entry := f.blockPerson(testCase.entryName, testCase.entryPhone)
		visit := f.createVisitor(object{"fullName": testCase.visitorName, "phone": testCase.visitorPhone})

		screening := servertest.DecodeBody[api.VisitorScreening](f.operator.Post(buildPath(visit, "/screen"), nil))

		assert.EqualValues(t, testCase.expectedOutcome, screening.Outcome, "%+v", testCase)
		f.operator.Delete("/block-entries/" + entry.ID.String()).RequireStatus(http.StatusNoContent)
	}
}

func TestFullMatchDeniesEvenWithANote(t *testing.T) {
	f := newFixture(t)
	visit := f.createFullMatch()

	refusal := f.attemptCheckIn(visit, "I know him").RequireError(http.StatusUnprocessableEntity)

	assert.Equal(t, "blocklistDenied", refusal.Code)
	assert.Equal(t, api.VisitorStateDenied, f.getVisitor(visit).State)
}

func TestStopIsPushedToOperatorsWithoutTheReasonAndNotToTheHost(t *testing.T) {
	f := newFixture(t)
	operatorToken := f.RegisterPushDevice(f.operator)
	f.RegisterPushDevice(f.host)

	f.attemptCheckIn(f.createFullMatch(), "")
	f.RunJobs()

	require.Len(t, f.Sent.ListPushes(), 1)
	push := f.Sent.ListPushes()[0]
	assert.Equal(t, []string{operatorToken, "Victor Hale, Riverside HQ, 10:00"}, []string{push.Token, push.Body})
}

func TestConcurrentStopsRaiseOneAlarm(t *testing.T) {
	f := newFixture(t)
	visit := f.createFullMatch()

	responses := servertest.RunConcurrently(5, func(int) servertest.Response { return f.attemptCheckIn(visit, "") })

	assert.Equal(t, map[int]int{http.StatusUnprocessableEntity: 5}, servertest.CountByStatus(responses))
	require.Len(t, f.listAlarms(), 1)
	assert.Equal(t, api.AlarmTypeBlocklistHit, f.listAlarms()[0].Type)
	assert.Equal(t, &visit.ID, f.listAlarms()[0].VisitorID)
	assert.Equal(t, []string{"registered", "stopped", "denied"}, listEventKinds(f.operator, visit))
}

func (f fixture) stopAndResolve(visit api.Visitor) {
	f.attemptCheckIn(visit, "").RequireError(http.StatusUnprocessableEntity)
	f.operator.Post("/alarms/"+f.listAlarms()[0].ID.String()+"/resolve", object{"note": "Seen"}).RequireStatus(http.StatusOK)
}

func TestDeniedVisitorWhoReturnsAfterTheAlarmWasResolvedRaisesAnother(t *testing.T) {
	f := newFixture(t)
	visit := f.createFullMatch()
	f.stopAndResolve(visit)

	f.attemptCheckIn(visit, "").RequireError(http.StatusUnprocessableEntity)

	assert.Len(t, f.listAlarms(), 2)
}

func TestPartialMatchWithABlankNoteWaitsForTheOperator(t *testing.T) {
	f := newFixture(t)
	visit := f.createPartialMatch()

	refusal := f.attemptCheckIn(visit, "  ").RequireError(http.StatusUnprocessableEntity)

	assert.Equal(t, "blocklistReview", refusal.Code)
	assert.Equal(t, api.VisitorStateExpected, f.getVisitor(visit).State)
	assert.Len(t, f.listAlarms(), 1)
}

func TestOverrideIsAuditedAndRaisesNoSecondAlarm(t *testing.T) {
	f := newFixture(t)
	visit := f.createPartialMatch()
	f.stopAndResolve(visit)

	f.attemptCheckIn(visit, "Another date of birth").RequireStatus(http.StatusOK)

	assert.Len(t, f.listAlarms(), 1)
	assert.Equal(t, 1, f.CountRows(`audit_entries WHERE action = 'overridden' AND actor_name = 'Sam Reyes'
		AND after->>'overrideNote' = 'Another date of birth'`))
}

func TestNoteOnTheFirstAttemptStillAlertsSecurity(t *testing.T) {
	f := newFixture(t)

	f.attemptCheckIn(f.createPartialMatch(), "Another date of birth").RequireStatus(http.StatusOK)

	assert.Len(t, f.listAlarms(), 1)
}

func TestNoteDoesNotCoverAnEntryAddedAfterTheStop(t *testing.T) {
	f := newFixture(t)
	visit := f.createPartialMatch()
	f.attemptCheckIn(visit, "")
	f.blockPerson("Ray Kowalski", *visit.Phone)

	f.attemptCheckIn(visit, "Another date of birth").RequireError(http.StatusUnprocessableEntity)
}

func TestOperatorsDenialIsFinal(t *testing.T) {
	f := newFixture(t)
	visit := f.createPartialMatch()
	f.operator.Post(buildPath(visit, "/deny"), nil).RequireStatus(http.StatusOK)

	assert.Equal(t, "blocklistDenied", f.attemptCheckIn(visit, "Changed my mind").RequireError(http.StatusUnprocessableEntity).Code)
}

func TestHostAndHRSeeNothingOfAStop(t *testing.T) {
	f := newFixture(t)
	visit := f.createPartialMatch()
	f.attemptCheckIn(visit, "Another date of birth").RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"registered", "stopped", "overridden", "checkedIn"}, listEventKinds(f.operator, visit))
	assert.Equal(t, []string{"registered", "checkedIn"}, listEventKinds(f.host, visit))
	assert.Equal(t, []string{"registered", "checkedIn"}, listEventKinds(f.CreateUser(api.RoleHR), visit))
}

func TestPreRegisteringABlockedPersonLooksLikeAnyOther(t *testing.T) {
	f := newFixture(t)
	input := f.buildInput(withEmail, object{"fullName": "Victor Hale", "phone": blockedPhone})
	before := servertest.DecodeBody[api.Visitor](f.host.Post("/visitors", input))
	f.blockPerson("Victor Hale", blockedPhone)

	after := servertest.DecodeBody[api.Visitor](f.host.Post("/visitors", input))

	assert.Equal(t, getActivity(f.host, before), getActivity(f.host, after))
	after.ID, after.BadgeCode = before.ID, before.BadgeCode
	assert.Equal(t, before, after)
}

func TestAnotherOrganisationsEntryStopsNobody(t *testing.T) {
	f := newFixture(t)
	f.CreateOrganisation().Admin.Post("/block-entries", object{"fullName": "Lena Fischer", "phone": blockedPhone, "reason": "Theft"}).
		RequireStatus(http.StatusCreated)

	f.attemptCheckIn(f.createVisitor(object{"phone": blockedPhone}), "").RequireStatus(http.StatusOK)
}
