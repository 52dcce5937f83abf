package gateways_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/auth"
	"lintel/server/internal/gateways"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/servertest"
)

func createGateway(org *servertest.Organisation, name string) (gateway api.GatewayWithKey, path string) {
	admin := org.Admin.WithHeader("Idempotency-Key", name)
	gateway = servertest.DecodeBody[api.GatewayWithKey](admin.Post("/gateways", api.GatewayInput{SiteID: org.SiteID, Name: name}))
	return gateway, "/gateways/" + gateway.ID.String()
}

func isKeyAccepted(t *testing.T, org *servertest.Organisation, key string) bool {
	_, err := auth.NewService(org.Deps).AuthenticateGateway(t.Context(), key)
	return err == nil
}

func TestKeyIsNeverStoredOrShownAgain(t *testing.T) {
	org := servertest.NewOrganisation(t)

	gateway, path := createGateway(org, "Lobby")

	require.True(t, isKeyAccepted(t, org, gateway.GatewayKey))
	require.NotContains(t, string(org.Admin.Get(path).Body), gateway.GatewayKey)
	require.Zero(t, org.CountRows("gateways WHERE key_hash = ?", []byte(gateway.GatewayKey)))
	require.Zero(t, org.CountRows("audit_entries WHERE strpos(audit_entries::text, ?) > 0", gateway.GatewayKey))
	require.Zero(t, org.CountRows("idempotency_keys"))
}

func TestRotationReplacesTheKey(t *testing.T) {
	org := servertest.NewOrganisation(t)
	gateway, path := createGateway(org, "Lobby")

	rotated := servertest.DecodeBody[api.GatewayWithKey](org.Admin.Post(path+"/rotate-key", nil))

	require.True(t, isKeyAccepted(t, org, rotated.GatewayKey))
	require.False(t, isKeyAccepted(t, org, gateway.GatewayKey))
}

func TestRevokedKeyIsRefused(t *testing.T) {
	org := servertest.NewOrganisation(t)
	gateway, path := createGateway(org, "Lobby")

	revoked := servertest.DecodeBody[api.Gateway](org.Admin.Post(path+"/revoke", nil))

	require.Equal(t, api.GatewayStatusRevoked, revoked.Status)
	require.False(t, isKeyAccepted(t, org, gateway.GatewayKey))
}

func TestRepeatedRevocationIsAuditedOnce(t *testing.T) {
	org := servertest.NewOrganisation(t)
	_, path := createGateway(org, "Lobby")
	org.Admin.Post(path+"/revoke", nil).RequireStatus(http.StatusOK)

	org.Admin.Post(path+"/revoke", nil).RequireStatus(http.StatusOK)

	require.Equal(t, 1, org.CountRows("audit_entries WHERE action = 'revoked'"))
}

func TestRevokedGatewayGetsNoNewKey(t *testing.T) {
	org := servertest.NewOrganisation(t)
	_, path := createGateway(org, "Lobby")
	org.Admin.Post(path+"/revoke", nil).RequireStatus(http.StatusOK)

	org.Admin.Post(path+"/rotate-key", nil).RequireStatus(http.StatusConflict)
}

func TestStatusFollowsTheLastHeartbeat(t *testing.T) {
	org := servertest.NewOrganisation(t)
	gateway, path := createGateway(org, "Lobby")
	getStatus := func() api.GatewayStatus { return servertest.DecodeBody[api.Gateway](org.Admin.Get(path)).Status }
	require.Equal(t, api.GatewayStatusNeverSeen, getStatus())

	require.NoError(t, gateways.NewService(org.Deps).RecordHeartbeat(t.Context(), identity.Gateway{ID: gateway.ID}))

	org.Clock.Advance(90 * time.Second)
	require.Equal(t, api.GatewayStatusOnline, getStatus())
	org.Clock.Advance(time.Second)
	require.Equal(t, api.GatewayStatusOffline, getStatus())
}

func TestRenameWithAnOutdatedVersionIsAConflict(t *testing.T) {
	org := servertest.NewOrganisation(t)
	_, path := createGateway(org, "Lobby")
	org.Admin.Put(path, api.GatewayUpdate{Name: "Basement", Version: 1}).RequireStatus(http.StatusOK)

	org.Admin.Put(path, api.GatewayUpdate{Name: "Roof", Version: 1}).RequireStatus(http.StatusConflict)

	require.Equal(t, "Basement", servertest.DecodeBody[api.Gateway](org.Admin.Get(path)).Name)
}

func TestRevokedGatewaysAreListedLast(t *testing.T) {
	org := servertest.NewOrganisation(t)
	org.CreateGateway(servertest.Object{"name": "Annex", "revoked_at": org.Clock.Now()})
	org.CreateGateway(servertest.Object{"name": "Lobby"})

	firstPage := servertest.DecodeBody[api.GatewayList](org.Admin.Get("/gateways?limit=1"))
	lastPage := servertest.DecodeBody[api.GatewayList](org.Admin.Get("/gateways?limit=1&cursor=" + *firstPage.NextCursor))

	require.Equal(t, "Lobby", firstPage.Items[0].Name)
	require.Equal(t, "Annex", lastPage.Items[0].Name)
}

func TestAnotherOrganisationsRowsAreNotFound(t *testing.T) {
	org := servertest.NewOrganisation(t)
	_, path := createGateway(org, "Lobby")
	otherAdmin := org.CreateOrganisation().Admin

	require.Empty(t, servertest.DecodeBody[api.GatewayList](otherAdmin.Get("/gateways")).Items)
	otherAdmin.Get(path).RequireStatus(http.StatusNotFound)
	otherAdmin.Put(path, api.GatewayUpdate{Name: "Roof", Version: 1}).RequireStatus(http.StatusNotFound)
	otherAdmin.Post(path+"/rotate-key", nil).RequireStatus(http.StatusNotFound)
	otherAdmin.Post(path+"/revoke", nil).RequireStatus(http.StatusNotFound)
	otherAdmin.Post("/gateways", api.GatewayInput{SiteID: org.SiteID, Name: "Roof"}).RequireStatus(http.StatusNotFound)
}
