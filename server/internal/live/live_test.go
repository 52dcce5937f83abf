package live_test

import (
	"context"
	"errors"
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/live"
	"lintel/server/internal/servertest"
)

// listReceivedTopics returns the topics that client's user receives from update.
func listReceivedTopics(t *testing.T, org *servertest.Organisation, client servertest.Client, update live.Update) []api.LiveTopic {
	subscription := client.SubscribeToUpdates()
	org.Deps.Hub.Publish(t.Context(), update)
	org.Deps.Hub.Flush(t.Context())
	return subscription.TakeTopics()
}

func TestTopicReachesOnlyItsRoles(t *testing.T) {
	org := servertest.NewOrganisation(t)
	update := live.Update{OrgID: org.ID, SiteID: org.SiteID, Topic: api.LiveTopicAlarms}

	assert.NotEmpty(t, listReceivedTopics(t, org, org.CreateUser(api.RoleOperator), update))
	assert.Empty(t, listReceivedTopics(t, org, org.CreateUser(api.RoleHR), update))
}

func TestUpdateDoesNotReachAnotherSitesUser(t *testing.T) {
	org := servertest.NewOrganisation(t)
	update := live.Update{OrgID: org.ID, SiteID: org.CreateSite(), Topic: api.LiveTopicAlarms}

	assert.Empty(t, listReceivedTopics(t, org, org.CreateUser(api.RoleOperator), update))
}

func TestUpdateDoesNotReachAnotherOrganisation(t *testing.T) {
	org := servertest.NewOrganisation(t)
	update := live.Update{OrgID: org.CreateOrganisation().ID, Topic: api.LiveTopicSites}

	assert.Empty(t, listReceivedTopics(t, org, org.Admin, update))
}

func TestHostReceivesOnlyUpdatesAboutTheirOwnPerson(t *testing.T) {
	org := servertest.NewOrganisation(t)
	personID := org.CreatePerson()
	update := live.Update{OrgID: org.ID, SiteID: org.SiteID, Topic: api.LiveTopicAttendance, PersonID: personID}

	assert.NotEmpty(t, listReceivedTopics(t, org, org.CreateUser(api.RoleHost, servertest.Object{"person_id": personID}), update))
	assert.Empty(t, listReceivedTopics(t, org, org.CreateUser(api.RoleHost), update))
}

func TestRolledBackTransactionPublishesNothing(t *testing.T) {
	org := servertest.NewOrganisation(t)
	subscription := org.Admin.SubscribeToUpdates()

	err := org.Deps.DB.RunInTransaction(t.Context(), func(ctx context.Context) error {
		org.Deps.Hub.Publish(ctx, live.Update{OrgID: org.ID, Topic: api.LiveTopicSites})
		return errors.New("rollback")
	})
	org.Deps.Hub.Flush(t.Context())

	require.Error(t, err)
	assert.Empty(t, subscription.TakeTopics())
}

func TestSocketDeliversPublishedTopics(t *testing.T) {
	org := servertest.NewOrganisation(t)
	socket := servertest.OpenSocket(t, org.Listen(), org.Admin.Token)

	org.Deps.Hub.Publish(t.Context(), live.Update{OrgID: org.ID, Topic: api.LiveTopicSites})

	assert.NoError(t, socket.WaitForTopic(api.LiveTopicSites))
}

func TestSignOutClosesTheSocket(t *testing.T) {
	org := servertest.NewOrganisation(t)
	socket := servertest.OpenSocket(t, org.Listen(), org.Admin.Token)

	org.Admin.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	assert.True(t, websocket.IsCloseError(socket.WaitForTopic(api.LiveTopicSites), live.CloseSessionEnded))
}

func TestFailedRelayIsRepeated(t *testing.T) {
	org := servertest.NewOrganisation(t)
	socket := servertest.OpenSocket(t, org.Listen(), org.Admin.Token)
	org.WaitForRows(1, "pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN %' AND state = 'idle'")
	otherHub := live.NewHub(org.Deps.DB, org.Deps.Logger)
	otherHub.Publish(t.Context(), live.Update{OrgID: org.ID, Topic: api.LiveTopicSites})
	cancelledCtx, cancel := context.WithCancel(t.Context())
	cancel()
	otherHub.Flush(cancelledCtx)

	otherHub.Flush(t.Context())

	assert.NoError(t, socket.WaitForTopic(api.LiveTopicSites))
}
