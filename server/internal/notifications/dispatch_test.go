package notifications_test

import (
	"context"
	"errors"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/notifications"
	"lintel/server/internal/platform"
	"lintel/server/internal/platform/messaging"
	"lintel/server/internal/servertest"
)

var errRefused = &messaging.SendError{Kind: messaging.FailurePermanent, Summary: "The service refused the message."}

// blockedMailServer reports each e-mail on started, and answers none until unblocked is closed.
type blockedMailServer struct {
	started   chan messaging.Email
	unblocked chan struct{}
}

func newBlockedMailServer() blockedMailServer {
	return blockedMailServer{started: make(chan messaging.Email, 100), unblocked: make(chan struct{})}
}

func (s blockedMailServer) SendEmail(_ context.Context, email messaging.Email) error {
	s.started <- email
	<-s.unblocked
	return nil
}

func (s blockedMailServer) replaceSender(deps *platform.Dependencies) {
	deps.Senders.Email = s
}

func (f fixture) createFailure() api.FailedDelivery {
	f.t.Helper()
	f.Sent.SetError(api.NotificationChannelPush, errRefused)
	f.sendNotification(f.buildArrival())
	f.Sent.SetError(api.NotificationChannelPush, nil)
	return listFailures(f.Admin)[0]
}

func TestTemporaryFailureIsRetriedAfterADelay(t *testing.T) {
	f := newFixture(t)
	f.Sent.SetError(api.NotificationChannelPush, errors.New("connection reset"))
	f.sendNotification(f.buildArrival())
	f.Sent.SetError(api.NotificationChannelPush, nil)
	f.RunJobs()
	require.Equal(t, api.DeliveryStatePending, f.getStates().Push)

	f.Clock.Advance(2 * time.Second)
	f.RunJobs()

	require.Equal(t, api.DeliveryStateSent, f.getStates().Push)
	require.Empty(t, listFailures(f.Admin))
}

func TestRetriesEndAfterEightAttempts(t *testing.T) {
	f := newFixture(t)
	f.Sent.SetError(api.NotificationChannelPush, errors.New("connection reset"))
	f.enqueueNotification(f.buildArrival())

	for range 10 {
		require.NoError(t, f.service.SendDueDeliveries(t.Context()))
		f.Clock.Advance(2 * time.Hour)
	}

	require.Equal(t, api.DeliveryStateFailed, f.getStates().Push)
	require.Equal(t, 8, listFailures(f.Admin)[0].AttemptCount)
}

func TestPermanentFailureIsListedWithItsReason(t *testing.T) {
	f := newFixture(t)

	failure := f.createFailure()

	require.Equal(t, api.FailedDeliveryStatusFailed, failure.Status)
	require.Equal(t, errRefused.Summary, failure.Error)
}

func TestAdminRetriesAFailedDelivery(t *testing.T) {
	f := newFixture(t)
	failure := f.createFailure()

	f.Admin.Post("/failed-deliveries/"+failure.ID.String()+"/retry", nil).RequireStatus(http.StatusOK)
	f.RunJobs()

	require.Len(t, f.Sent.ListPushes(), 1)
}

func TestExpiredDeliveryCannotBeRetried(t *testing.T) {
	f := newFixture(t)
	failure := f.createFailure()
	f.Clock.Advance(24 * time.Hour)

	response := f.Admin.Post("/failed-deliveries/"+failure.ID.String()+"/retry", nil)

	require.Equal(t, "messageExpired", response.RequireError(http.StatusConflict).Code)
}

func TestFailuresOfAnotherOrganisationAreHidden(t *testing.T) {
	f := newFixture(t)
	failure := f.createFailure()
	otherAdmin := f.CreateOrganisation().Admin

	require.Empty(t, listFailures(otherAdmin))
	otherAdmin.Post("/failed-deliveries/"+failure.ID.String()+"/retry", nil).RequireStatus(http.StatusNotFound)
}

func TestAlarmIsNotSentAnHourLate(t *testing.T) {
	f := newFixture(t)
	message := f.buildArrival()
	message.Priority = notifications.PriorityFire
	f.enqueueNotification(message)

	f.Clock.Advance(time.Hour)
	f.RunJobs()

	require.Empty(t, f.Sent.ListPushes())
	require.Equal(t, api.FailedDeliveryStatusExpired, listFailures(f.Admin)[0].Status)
}

func TestUnregisteredPushTokenIsRemoved(t *testing.T) {
	f := newFixture(t)
	f.Sent.SetError(api.NotificationChannelPush, &messaging.SendError{Kind: messaging.FailureUnregistered})

	f.sendNotification(f.buildArrival())

	require.Zero(t, f.CountRows("push_devices"))
	require.Equal(t, api.DeliveryStateNone, f.getStates().Push)
}

func TestConcurrentInstancesSendEachDeliveryOnce(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.service.EnqueueEmails(t.Context(), slices.Repeat([]notifications.Email{f.buildEmail("dana@example.com")}, 40)...))

	results := servertest.RunConcurrently(4, func(int) error { return notifications.NewService(f.Deps).SendDueDeliveries(t.Context()) })

	require.NoError(t, errors.Join(results...))
	require.Len(t, f.Sent.ListEmails(), 40)
}

func TestBlockedChannelDoesNotDelayAnother(t *testing.T) {
	mailServer := newBlockedMailServer()
	defer close(mailServer.unblocked)
	f := newFixture(t, mailServer.replaceSender)
	require.NoError(t, f.service.EnqueueEmails(t.Context(), slices.Repeat([]notifications.Email{f.buildEmail("dana@example.com")}, 10)...))
	f.Listen()
	<-mailServer.started

	f.enqueueNotification(f.buildArrival())

	servertest.WaitUntil(t, "the push is sent", func() bool { return len(f.Sent.ListPushes()) == 1 })
}

func TestUrgentEmailOvertakesBulkEmail(t *testing.T) {
	const smtpWorkerCount = 3
	mailServer := newBlockedMailServer()
	defer close(mailServer.unblocked)
	f := newFixture(t, mailServer.replaceSender)
	bulkEmail := f.buildEmail("bulk@example.com")
	bulkEmail.Priority = notifications.PriorityBulk
	require.NoError(t, f.service.EnqueueEmails(t.Context(), slices.Repeat([]notifications.Email{bulkEmail}, 10)...))
	f.Clock.Advance(time.Second)
	require.NoError(t, f.service.EnqueueEmails(t.Context(), f.buildEmail("urgent@example.com")))

	f.Listen()

	var firstAddresses []string
	for range smtpWorkerCount {
		firstAddresses = append(firstAddresses, (<-mailServer.started).ToAddress)
	}
	require.Contains(t, firstAddresses, "urgent@example.com")
}
