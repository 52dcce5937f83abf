package notifications_test

import (
	"context"
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/notifications"
	"lintel/server/internal/servertest"
)

func TestRolledBackNotificationIsNotSent(t *testing.T) {
	f := newFixture(t)

	err := f.Deps.DB.RunInTransaction(t.Context(), func(ctx context.Context) error {
		require.NoError(t, f.service.EnqueueNotification(ctx, f.buildArrival()))
		return errors.New("later step failed")
	})
	f.RunJobs()

	require.Error(t, err)
	require.Empty(t, f.Sent.ListPushes())
	require.Empty(t, listPopUps(f.host))
}

func TestRoleAudienceIsLimitedToTheSite(t *testing.T) {
	f := newFixture(t)
	operator := f.CreateUser(api.RoleOperator)
	message := f.buildArrival()
	message.Audience = notifications.Audience{Roles: []api.Role{api.RoleAdmin, api.RoleOperator}, SiteID: f.CreateSite()}

	f.enqueueNotification(message)

	require.Len(t, listPopUps(f.Admin), 1)
	require.Empty(t, listPopUps(operator))
}

func TestAudienceLeavesOutOtherOrganisationsAndInactiveAndExcludedUsers(t *testing.T) {
	f := newFixture(t)
	other := f.CreateOrganisation()
	message := f.buildArrival()
	message.Audience = notifications.Audience{
		UserIDs: []uuid.UUID{other.Admin.UserID, f.CreateUser(api.RoleHost, object{"active": false}).UserID},
		PersonIDs: []uuid.UUID{
			other.CreatePerson(object{"email": "other@example.com"}),
			f.CreatePerson(object{"email": "former@example.com", "active": false}),
		},
		Roles: []api.Role{api.RoleAdmin}, SiteID: f.SiteID, ExcludedUserID: f.Admin.UserID,
	}

	f.enqueueNotification(message)

	require.Zero(t, f.CountRows("notifications"))
}

func TestUserSelectedTwiceIsNotifiedOnce(t *testing.T) {
	f := newFixture(t)
	personID := f.CreatePerson(object{"email": "hr@example.com"})
	f.CreateUser(api.RoleHR, object{"person_id": personID})
	message := f.buildArrival()
	message.Audience = notifications.Audience{PersonIDs: []uuid.UUID{personID}, Roles: []api.Role{api.RoleHR}, SiteID: f.SiteID}

	f.enqueueNotification(message)

	require.Equal(t, 1, f.CountRows("notifications"))
}

func TestPersonWithoutAUserGetsAnEmail(t *testing.T) {
	f := newFixture(t)
	message := f.buildArrival()
	message.Audience = notifications.Audience{PersonIDs: []uuid.UUID{f.CreatePerson(object{"email": "lee@example.com"})}}

	f.sendNotification(message)

	require.Equal(t, "lee@example.com", f.Sent.ListEmails()[0].ToAddress)
	require.Equal(t, api.DeliveryStates{InApp: "none", Push: "none", Email: "sent", SMS: "none"}, f.getStates())
}

func TestMinIntervalDropsRepeatsUntilItHasPassed(t *testing.T) {
	f := newFixture(t)
	message := f.buildArrival()
	message.MinInterval = time.Minute

	f.enqueueNotification(message)
	f.enqueueNotification(message)
	f.Clock.Advance(time.Minute)
	f.enqueueNotification(message)

	require.Len(t, listPopUps(f.host), 2)
}

func TestNotificationReachesTheUsersSocket(t *testing.T) {
	f := newFixture(t)
	socket := servertest.OpenSocket(t, f.Listen(), f.host.Token)

	f.enqueueNotification(f.buildArrival())

	require.NoError(t, socket.WaitForTopic(api.LiveTopicNotifications))
}

func TestShownPopUpCountsAsSent(t *testing.T) {
	f := newFixture(t)
	f.enqueueNotification(f.buildArrival())

	f.host.Post("/me/notifications/mark-shown", object{"ids": []any{listPopUps(f.host)[0].ID}}).RequireStatus(http.StatusNoContent)

	require.Equal(t, api.DeliveryStateSent, f.getStates().InApp)
}

func TestShownPopUpIsNotListedAgain(t *testing.T) {
	f := newFixture(t)
	f.enqueueNotification(f.buildArrival())

	f.host.Post("/me/notifications/mark-shown", object{"ids": []any{listPopUps(f.host)[0].ID}}).RequireStatus(http.StatusNoContent)

	require.Empty(t, listPopUps(f.host))
}

func TestAnotherUserCannotMarkAPopUpShown(t *testing.T) {
	f := newFixture(t)
	f.enqueueNotification(f.buildArrival())

	f.Admin.Post("/me/notifications/mark-shown", object{"ids": []any{listPopUps(f.host)[0].ID}}).RequireStatus(http.StatusNoContent)

	require.Len(t, listPopUps(f.host), 1)
}

func TestCancelledNotificationIsNeitherSentNorShown(t *testing.T) {
	f := newFixture(t)
	f.enqueueNotification(f.buildArrival())

	require.NoError(t, f.service.CancelNotifications(t.Context(), arrivalKind, f.visitorID))
	f.RunJobs()

	require.Empty(t, f.Sent.ListPushes())
	require.Empty(t, listPopUps(f.host))
}

func TestDeleteNotificationsErasesAddresses(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.service.EnqueueEmails(t.Context(), f.buildEmail("dana@example.com")))

	require.NoError(t, f.service.DeleteNotifications(t.Context(), []uuid.UUID{f.visitorID}))

	require.Zero(t, f.CountRows("deliveries"))
}

func TestNotificationsArePrunedAfterThirtyDays(t *testing.T) {
	f := newFixture(t)
	f.sendNotification(f.buildArrival())

	f.Clock.Advance(31 * 24 * time.Hour)
	f.RunJobs()

	require.Zero(t, f.CountRows("notifications"))
}

func TestMarkupAndLineBreaksInAnEmailStayText(t *testing.T) {
	f := newFixture(t)
	const name = "<b>Dana</b>\r\nBcc: eve@example.com"
	email := f.buildEmail("dana@example.com")
	email.Content = notifications.EmailContent{
		Subject: name, Heading: name, Paragraphs: []string{name}, Footnote: name,
		Details: []notifications.EmailDetail{{Label: name, Value: name}},
		Image:   &notifications.EmailImage{Description: name, Caption: name},
	}

	require.NoError(t, f.service.EnqueueEmails(t.Context(), email))
	f.RunJobs()

	sent := f.Sent.ListEmails()[0]
	require.Equal(t, "<b>Dana</b> Bcc: eve@example.com", sent.Subject)
	require.NotContains(t, sent.HTML, "<b>")
	require.Contains(t, sent.HTML, "&lt;b&gt;Dana&lt;/b&gt;")
}

func TestEmailCarriesItsInlineImage(t *testing.T) {
	f := newFixture(t)
	email := f.buildEmail("dana@example.com")
	email.Content.Image = &notifications.EmailImage{PNG: []byte("barcode"), Width: 286}

	require.NoError(t, f.service.EnqueueEmails(t.Context(), email))
	f.RunJobs()

	sent := f.Sent.ListEmails()[0]
	require.Contains(t, sent.HTML, `src="cid:`+sent.Images[1].Name+`"`)
	require.Equal(t, []byte("barcode"), sent.Images[1].PNG)
}
