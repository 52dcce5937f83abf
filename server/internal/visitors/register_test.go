package visitors_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

var withEmail = object{"email": "lena@example.org"}

func TestHostPreRegistersWithNameAndTimeAlone(t *testing.T) {
	f := newFixture(t)

	visit := servertest.DecodeBody[api.Visitor](f.host.Post("/visitors", object{"fullName": "Lena Fischer", "expectedAt": "2027-03-02T15:00:00Z"}))

	assert.Equal(t, api.VisitorStateExpected, visit.State)
	assert.Equal(t, []string{"Priya Nair", "Riverside HQ"}, []string{visit.HostName, visit.SiteName})
	assert.Equal(t, "2027-03-02T09:00:00-06:00", visit.ExpectedAt.Format(time.RFC3339))
	assert.Regexp(t, `^\d{16}$`, *visit.BadgeCode)
}

func TestDateAndTimeUseTheSiteOffsetOfThatDate(t *testing.T) {
	visit := newFixture(t).createVisitor(object{"expectedAt": nil, "expectedDate": "2027-03-15", "expectedTime": "09:30"})

	assert.Equal(t, "2027-03-15T09:30:00-05:00", visit.ExpectedAt.Format(time.RFC3339))
}

func TestInvalidInputNamesItsField(t *testing.T) {
	f := newFixture(t)
	for _, testCase := range []struct {
		field string
		input object
	}{
		{"fullName", object{"fullName": " \n"}},
		{"phone", object{"phone": "12"}},
		{"email", object{"email": "lena@example.org\r\nBcc: other@example.org"}},
		{"expectedAt", object{"expectedAt": nil}},
		{"expectedAt", object{"expectedDate": "2027-03-02"}},
		{"hostPersonId", object{"hostPersonId": nil}},
		{"hostPersonId", object{"hostPersonId": f.CreatePerson(object{"active": false})}},
	} {
		f.operator.Post("/visitors", f.buildInput(testCase.input)).RequireFieldError(testCase.field)
	}
	assert.Zero(t, f.CountRows("visitors"))
}

func TestInvitationHasTheCodeHostSiteAndTime(t *testing.T) {
	f := newFixture(t)
	code := *f.createVisitor(withEmail).BadgeCode

	f.RunJobs()

	require.Len(t, f.Sent.ListEmails(), 1)
	email := f.Sent.ListEmails()[0]
	assert.Equal(t, []string{"lena@example.org", "Your visit to Alder & Finch"}, []string{email.ToAddress, email.Subject})
	for _, expectedText := range []string{code[:4] + " " + code[4:8], "Priya Nair", "Riverside HQ", "Mon 1 Mar 2027, 10:00"} {
		assert.Contains(t, email.Text, expectedText)
		assert.Contains(t, email.HTML, expectedText)
	}
}

func TestMarkupAndLineBreaksInANameStayTextInTheInvitation(t *testing.T) {
	f := newFixture(t)
	f.createVisitor(withEmail, object{"fullName": "<b>Lena</b>\r\nBcc: other@example.org"})

	f.RunJobs()

	email := f.Sent.ListEmails()[0]
	assert.Equal(t, "<b>Lena</b> Bcc: other@example.org", email.ToName)
	assert.Contains(t, email.HTML, "&lt;b&gt;Lena&lt;/b&gt; Bcc")
	assert.NotContains(t, email.HTML, "<b>Lena")
}

func TestEditSendsThePassAgainOnlyWhenItChanged(t *testing.T) {
	f := newFixture(t)
	visit := f.createVisitor(withEmail)
	f.RunJobs()

	f.host.Put(buildPath(visit, ""), f.buildInput(withEmail, object{"version": 1, "purpose": "Lunch"})).RequireStatus(http.StatusOK)
	f.RunJobs()
	f.host.Put(buildPath(visit, ""), f.buildInput(withEmail, object{"version": 2, "expectedAt": "2027-03-02T15:00:00Z"})).RequireStatus(http.StatusOK)
	f.RunJobs()

	require.Len(t, f.Sent.ListEmails(), 2)
	assert.Contains(t, f.Sent.ListEmails()[1].Text, "Tue 2 Mar 2027, 09:00")
}

func TestPassEmailStateFollowsTheLatestAddress(t *testing.T) {
	f := newFixture(t)
	visit := f.createVisitor(withEmail)
	f.RunJobs()

	f.host.Put(buildPath(visit, ""), f.buildInput(object{"version": 1, "email": "lena@typo.invalid"})).RequireStatus(http.StatusOK)
	f.RunJobs()

	assert.Equal(t, api.DeliveryStateFailed, getActivity(f.host, visit).PassEmail)
}

func TestEditOfAnOlderVersionConflicts(t *testing.T) {
	f := newFixture(t)
	path := buildPath(f.createVisitor(), "")
	f.host.Put(path, f.buildInput(object{"version": 1})).RequireStatus(http.StatusOK)

	assert.Equal(t, "editConflict", f.operator.Put(path, f.buildInput(object{"version": 1})).RequireError(http.StatusConflict).Code)
}

func TestVisitorOnSiteCannotBeEditedOrCancelled(t *testing.T) {
	f := newFixture(t)
	visit := f.checkIn(f.createVisitor())

	f.host.Put(buildPath(visit, ""), f.buildInput(object{"version": 1})).RequireError(http.StatusConflict)
	f.host.Post(buildPath(visit, "/cancel"), nil).RequireError(http.StatusConflict)
}

func TestCancellingTwiceTellsTheVisitorOnce(t *testing.T) {
	f := newFixture(t)
	visit := f.createVisitor(withEmail)
	f.RunJobs()

	f.host.Post(buildPath(visit, "/cancel"), nil).RequireStatus(http.StatusOK)
	f.host.Post(buildPath(visit, "/cancel"), nil).RequireStatus(http.StatusOK)
	f.RunJobs()

	require.Len(t, f.Sent.ListEmails(), 2)
	assert.Equal(t, "Cancelled: your visit to Alder & Finch", f.Sent.ListEmails()[1].Subject)
}

func TestWalkInIsExpectedNow(t *testing.T) {
	f := newFixture(t)

	visit := f.createVisitor(object{"isWalkIn": true, "expectedAt": nil})

	assert.WithinDuration(t, f.Clock.Now(), visit.ExpectedAt, 0)
}

func TestWalkInGetsNoEmail(t *testing.T) {
	f := newFixture(t)

	f.createVisitor(withEmail, object{"isWalkIn": true, "expectedAt": nil})
	f.RunJobs()

	assert.Empty(t, f.Sent.ListEmails())
}

func TestVisitorBecomesANoShowAfterFourHours(t *testing.T) {
	f := newFixture(t)
	visit := f.createVisitor()

	f.SetTime("2027-03-01 13:59:59")
	f.RunJobs()
	assert.Equal(t, api.VisitorStateExpected, f.getVisitor(visit).State)

	f.SetTime("2027-03-01 14:00:00")
	f.RunJobs()
	assert.Equal(t, api.VisitorStateNoShow, f.getVisitor(visit).State)
	assert.Equal(t, []string{"registered", "missed"}, listEventKinds(f.host, visit))
}

func TestNoShowWithANewTimeIsExpectedAgain(t *testing.T) {
	f := newFixture(t)
	visit := f.createVisitor(object{"expectedAt": f.Clock.Now().Add(-5 * time.Hour)})
	require.Equal(t, api.VisitorStateNoShow, visit.State)

	f.host.Put(buildPath(visit, ""), f.buildInput(object{"version": 1})).RequireStatus(http.StatusOK)

	assert.Equal(t, api.VisitorStateExpected, f.getVisitor(visit).State)
}
