package visitors_test

import (
	"bytes"
	"context"
	"errors"
	"log/slog"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/platform"
	"lintel/server/internal/platform/messaging"
	"lintel/server/internal/servertest"
)

func (f fixture) chooseHostPushAndSMS() {
	f.RegisterPushDevice(f.host)
	f.host.Put("/me/notification-settings", object{"push": true, "email": false, "sms": true}).RequireStatus(http.StatusOK)
}

func TestCheckInTellsTheHostByPushAndSMS(t *testing.T) {
	f := newFixture(t)
	f.chooseHostPushAndSMS()

	visit := f.checkIn(f.createVisitor(object{"company": "Nordlicht"}))
	f.RunJobs()

	assert.Equal(t, api.VisitorStateOnSite, visit.State)
	require.Len(t, f.Sent.ListPushes(), 1)
	assert.Equal(t, "visitors/"+visit.ID.String(), f.Sent.ListPushes()[0].Path)
	require.Len(t, f.Sent.ListSMS(), 1)
	assert.Contains(t, f.Sent.ListSMS()[0].Text, "Lena Fischer from Nordlicht checked in at Riverside HQ at 10:00.")
}

func TestConcurrentCheckInsAllSucceedAndNotifyOnce(t *testing.T) {
	f := newFixture(t)
	f.chooseHostPushAndSMS()
	visit := f.createVisitor()

	responses := servertest.RunConcurrently(6, func(int) servertest.Response { return f.attemptCheckIn(visit, "") })
	f.RunJobs()

	assert.Equal(t, map[int]int{http.StatusOK: 6}, servertest.CountByStatus(responses))
	assert.Len(t, f.Sent.ListSMS(), 1)
}

func TestSecondScanKeepsTheFirstCheckIn(t *testing.T) {
	f := newFixture(t)
	first := f.checkIn(f.createVisitor())
	f.Clock.Advance(time.Hour)

	assert.Equal(t, first, f.checkIn(first))
	assert.Equal(t, 1, f.CountRows("notifications"))
}

func TestActivityReportsOnlyTheChannelsThatWentOut(t *testing.T) {
	f := newFixture(t)
	f.chooseHostPushAndSMS()
	f.Sent.SetError(api.NotificationChannelSMS, errors.New("endpoint is down"))

	visit := f.checkIn(f.createVisitor())
	f.RunJobs()

	assert.Equal(t, api.DeliveryStates{Push: "sent", SMS: "pending", Email: "none", InApp: "pending"}, getActivity(f.operator, visit).HostAlert)
}

// hangingSender reports each send on started, and does not return before released is closed.
type hangingSender struct {
	started, released chan struct{}
}

func (s hangingSender) SendSMS(context.Context, messaging.SMS) error {
	s.started <- struct{}{}
	<-s.released
	return nil
}

func TestCheckInCompletesWhileAChannelHangs(t *testing.T) {
	sender := hangingSender{started: make(chan struct{}, 2), released: make(chan struct{})}
	defer close(sender.released)
	f := newFixture(t, func(deps *platform.Dependencies) { deps.Senders.SMS = sender })
	f.chooseHostPushAndSMS()
	f.Listen()
	f.checkIn(f.createVisitor())
	<-sender.started

	second := f.checkIn(f.createVisitor(object{"fullName": "Jonah Webb"}))

	assert.Equal(t, api.DeliveryStatePending, getActivity(f.operator, second).HostAlert.SMS)
}

func TestCheckInNeedsAConfirmedID(t *testing.T) {
	f := newFixture(t)
	visit := f.createVisitor()

	f.operator.Post(buildPath(visit, "/check-in"), object{"idConfirmed": false}).RequireFieldError("idConfirmed")

	assert.Equal(t, api.VisitorStateExpected, f.getVisitor(visit).State)
}

func TestNoShowCanStillCheckIn(t *testing.T) {
	f := newFixture(t)
	visit := f.createVisitor(object{"expectedAt": f.Clock.Now().Add(-5 * time.Hour)})

	assert.Equal(t, api.VisitorStateOnSite, f.checkIn(visit).State)
}

func TestPassOfAFinishedOrCancelledVisitIsRefused(t *testing.T) {
	f := newFixture(t)
	finished, cancelled := f.checkOut(f.checkIn(f.createVisitor()), nil), f.createVisitor()
	f.host.Post(buildPath(cancelled, "/cancel"), nil).RequireStatus(http.StatusOK)

	assert.Contains(t, f.attemptCheckIn(finished, "").RequireError(http.StatusConflict).Message, "is over")
	assert.Contains(t, f.attemptCheckIn(cancelled, "").RequireError(http.StatusConflict).Message, "was cancelled")
}

func TestCheckInAtAnotherSiteMovesTheVisitAndTheHostStillSeesIt(t *testing.T) {
	f := newFixture(t)
	depotID := f.CreateSite(object{"name": "Harbour Depot", "timezone": "America/New_York"})
	visit := f.createVisitor()

	f.Admin.Post(buildPath(visit, "/check-in"), object{"idConfirmed": true, "siteId": depotID}).RequireStatus(http.StatusOK)

	moved := servertest.DecodeBody[api.VisitorList](f.host.Get("/visitors?view=onSite")).Items[0]
	assert.Equal(t, "Harbour Depot", moved.SiteName)
	assert.Equal(t, "2027-03-01T11:00:00-05:00", moved.CheckInAt.Format(time.RFC3339))
}

func TestLookupFindsATypedCode(t *testing.T) {
	f := newFixture(t)
	visit := f.createVisitor()
	code := *visit.BadgeCode

	found := servertest.DecodeBody[api.Visitor](f.operator.Post("/visitor-lookups", object{"badgeCode": code[:4] + " " + code[4:]}))

	assert.Equal(t, visit.ID, found.ID)
}

func TestLookupIsLoggedWithoutItsCode(t *testing.T) {
	var logs bytes.Buffer
	f := newFixture(t, func(deps *platform.Dependencies) { deps.Logger = slog.New(slog.NewTextHandler(&logs, nil)) })
	code := *f.createVisitor().BadgeCode

	f.operator.Post("/visitor-lookups", object{"badgeCode": code}).RequireStatus(http.StatusOK)

	assert.Contains(t, logs.String(), "/visitor-lookups")
	assert.NotContains(t, logs.String(), code)
}

func TestVisitorIsOverdueAfterTwelveHoursAndStaysOnSite(t *testing.T) {
	f := newFixture(t)
	visit := f.checkIn(f.createVisitor())

	f.SetTime("2027-03-09 10:00:00")
	f.RunJobs()

	assert.Equal(t, api.VisitorStateOnSite, f.getVisitor(visit).State)
	assert.Equal(t, "2027-03-01 22:00:00", f.getVisitor(visit).OverdueAt.Format(time.DateTime))
}

func TestCheckOutUsesAReportedTimeOnlyWithinTheVisit(t *testing.T) {
	f := newFixture(t)
	for reportedOffset, expectedOffset := range map[time.Duration]time.Duration{
		-time.Hour: 2 * time.Hour, time.Hour: time.Hour, 3 * time.Hour: 2 * time.Hour,
	} {
		visit := f.checkIn(f.createVisitor())
		f.Clock.Advance(2 * time.Hour)

		finished := f.checkOut(visit, object{"at": visit.CheckInAt.Add(reportedOffset)})

		assert.Equal(t, expectedOffset, finished.CheckOutAt.Sub(*visit.CheckInAt))
	}
}

func TestSecondCheckOutKeepsTheFirst(t *testing.T) {
	f := newFixture(t)
	first := f.checkOut(f.checkIn(f.createVisitor()), nil)
	f.Clock.Advance(time.Hour)

	assert.Equal(t, first, f.checkOut(first, nil))
	assert.Equal(t, []string{"registered", "checkedIn", "checkedOut"}, listEventKinds(f.host, first))
}

func TestCheckOutBeforeCheckInIsRefused(t *testing.T) {
	f := newFixture(t)

	f.operator.Post(buildPath(f.createVisitor(), "/check-out"), nil).RequireError(http.StatusConflict)
}
