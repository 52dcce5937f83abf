package notifications_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/notifications"
	"lintel/server/internal/platform"
	"lintel/server/internal/platform/messaging"
	"lintel/server/internal/servertest"
)

func removeSenders(deps *platform.Dependencies) {
	deps.Senders = messaging.Senders{}
}

func TestDefaultChannelsArePushAndPopUp(t *testing.T) {
	f := newFixture(t)

	f.sendNotification(f.buildArrival())

	require.Equal(t, api.DeliveryStates{InApp: "pending", Push: "sent", Email: "none", SMS: "none"}, f.getStates())
	push := f.Sent.ListPushes()[0]
	require.Equal(t, []string{f.pushToken, "Your visitor has arrived", "visitors/1"}, []string{push.Token, push.Title, push.Path})
}

func TestPushStaysOnWhenSMSIsAdded(t *testing.T) {
	f := newFixture(t)
	f.chooseChannels(object{"sms": true})

	f.sendNotification(f.buildArrival())

	require.Len(t, f.Sent.ListPushes(), 1)
	require.Equal(t, hostPhone, f.Sent.ListSMS()[0].To)
	require.Equal(t, "Lintel: Your visitor has arrived\nDana Wu is at reception.", f.Sent.ListSMS()[0].Text)
}

func TestEmailLinksToTheScreen(t *testing.T) {
	f := newFixture(t)
	f.chooseChannels(object{"email": true})

	f.sendNotification(f.buildArrival())

	require.Contains(t, f.Sent.ListEmails()[0].HTML, `href="https://lintel.example.com/open#visitors/1"`)
}

func TestPushCanBeTurnedOff(t *testing.T) {
	f := newFixture(t)
	f.chooseChannels(object{"push": false})

	f.sendNotification(f.buildArrival())

	require.Empty(t, f.Sent.ListPushes())
	require.Len(t, listPopUps(f.host), 1)
}

func TestFireIsPushedWhenPushIsOff(t *testing.T) {
	f := newFixture(t)
	f.chooseChannels(object{"push": false})
	message := f.buildArrival()
	message.Priority = notifications.PriorityFire

	f.sendNotification(message)

	require.Equal(t, messaging.PushCategoryFire, f.Sent.ListPushes()[0].Category)
}

func TestForcedChannelsOverrideChoices(t *testing.T) {
	f := newFixture(t)
	message := f.buildArrival()
	message.ForcedChannels = []api.NotificationChannel{api.NotificationChannelEmail, api.NotificationChannelSMS}

	f.sendNotification(message)

	require.Equal(t, api.DeliveryStates{InApp: "pending", Push: "sent", Email: "sent", SMS: "sent"}, f.getStates())
}

func TestUnconfiguredChannelsAreNeverReportedAsSent(t *testing.T) {
	f := newFixture(t, removeSenders)
	f.chooseChannels(object{"email": true, "sms": true})

	f.sendNotification(f.buildArrival())

	require.Equal(t, api.DeliveryStates{InApp: "pending", Push: "none", Email: "none", SMS: "none"}, f.getStates())
}

func TestSettingsSayWhichChannelsTheServerLacks(t *testing.T) {
	f := newFixture(t, removeSenders)

	settings := servertest.DecodeBody[api.NotificationSettings](f.Admin.Get("/me/notification-settings"))

	require.Equal(t, api.NotificationSettings{Push: true, PushPlatforms: []api.PushPlatform{}}, settings)
}

func TestSMSNumberFallsBackToTheLinkedPerson(t *testing.T) {
	f := newFixture(t)
	user := f.CreateUser(api.RoleHost, object{"person_id": f.CreatePerson(object{"phone": "+13125550199"})})

	settings := servertest.DecodeBody[api.NotificationSettings](user.Get("/me/notification-settings"))

	require.Equal(t, "+1 312-555-0199", *settings.Phone)
}

func TestSignOutStopsAQueuedPush(t *testing.T) {
	f := newFixture(t)
	f.enqueueNotification(f.buildArrival())

	f.host.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)
	f.RunJobs()

	require.Empty(t, f.Sent.ListPushes())
	require.Zero(t, f.CountRows("push_devices"))
}

func TestPushTokenMovesToTheSessionThatRegisteredItLast(t *testing.T) {
	f := newFixture(t)
	f.Admin.Put("/me/device", object{"pushToken": f.pushToken, "platform": "ios", "deviceId": "shared"}).RequireStatus(http.StatusNoContent)

	f.sendNotification(f.buildArrival())

	require.Empty(t, f.Sent.ListPushes())
}

func TestNewPushTokenReplacesTheSessionsPreviousOne(t *testing.T) {
	f := newFixture(t)
	newToken := f.RegisterPushDevice(f.host)

	f.sendNotification(f.buildArrival())

	require.Len(t, f.Sent.ListPushes(), 1)
	require.Equal(t, newToken, f.Sent.ListPushes()[0].Token)
}

func TestUnregisteredDeviceGetsNoPush(t *testing.T) {
	f := newFixture(t)
	f.host.Delete("/me/device").RequireStatus(http.StatusNoContent)

	f.sendNotification(f.buildArrival())

	require.Equal(t, api.DeliveryStateNone, f.getStates().Push)
}
