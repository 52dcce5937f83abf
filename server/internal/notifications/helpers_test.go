package notifications_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/notifications"
	"lintel/server/internal/servertest"
)

type object = servertest.Object

const (
	arrivalKind = "visitorArrived"
	hostPhone   = "+13125550142"
)

// fixture has a host with a phone number and a registered iPhone.
type fixture struct {
	*servertest.Organisation
	t         *testing.T
	service   *notifications.Service
	host      servertest.Client
	pushToken string
	visitorID uuid.UUID
}

func newFixture(t *testing.T, options ...servertest.Option) fixture {
	t.Helper()
	org := servertest.NewOrganisation(t, options...)
	host := org.CreateUser(api.RoleHost, object{"phone": hostPhone})
	return fixture{
		Organisation: org, t: t, service: notifications.NewService(org.Deps),
		host: host, pushToken: org.RegisterPushDevice(host), visitorID: uuid.New(),
	}
}

func (f fixture) buildArrival() notifications.Notification {
	return notifications.Notification{
		OrgID: f.ID, Kind: arrivalKind, ReferenceID: f.visitorID,
		Audience: notifications.Audience{UserIDs: []uuid.UUID{f.host.UserID}},
		Title:    "Your visitor has arrived", Body: "Dana Wu is at reception.", Path: "visitors/1",
	}
}

func (f fixture) buildEmail(toAddress string) notifications.Email {
	return notifications.Email{
		OrgID: f.ID, Kind: "visitorPass", ReferenceID: f.visitorID, ToName: "Dana Wu", ToAddress: toAddress,
		Content: notifications.EmailContent{Subject: "Your visit", Heading: "You're expected"},
	}
}

func (f fixture) enqueueNotification(message notifications.Notification) {
	f.t.Helper()
	require.NoError(f.t, f.service.EnqueueNotification(f.t.Context(), message))
}

func (f fixture) sendNotification(message notifications.Notification) {
	f.t.Helper()
	f.enqueueNotification(message)
	f.RunJobs()
}

func (f fixture) chooseChannels(choices object) {
	f.t.Helper()
	f.host.Put("/me/notification-settings", choices).RequireStatus(http.StatusOK)
}

func (f fixture) getStates() api.DeliveryStates {
	f.t.Helper()
	states, err := f.service.GetDeliveryStates(f.t.Context(), arrivalKind, f.visitorID)
	require.NoError(f.t, err)
	return states
}

func listPopUps(client servertest.Client) []api.InAppNotification {
	return servertest.DecodeBody[api.NotificationList](client.Get("/me/notifications")).Items
}

func listFailures(admin servertest.Client) []api.FailedDelivery {
	return servertest.DecodeBody[api.FailedDeliveryList](admin.Get("/failed-deliveries")).Items
}
