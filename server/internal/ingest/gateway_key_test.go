package ingest_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/servertest"
)

// cacheGatewayKey leaves the gateway's key in the route's cache, and returns the gateway's path.
func (s *testSite) cacheGatewayKey() string {
	s.postEvent(s.buildSwipe("in", "10:00:00"))
	return "/gateways/" + s.QueryStrings("SELECT id FROM gateways")[0]
}

func TestKeyInUseIsRefusedOnceRevoked(t *testing.T) {
	buildBodiesByName := map[string]func(*testSite) object{
		"swipe":        func(s *testSite) object { return object{"events": []object{s.buildSwipe("out", "10:00:00")}} },
		"download":     func(s *testSite) object { return object{"events": s.buildUnknownSwipes(splitEventCount)} },
		"no events":    func(*testSite) object { return object{"events": []object{}} },
		"invalid body": func(*testSite) object { return object{"events": 1} },
	}
	for name, buildBody := range buildBodiesByName {
		t.Run(name, func(t *testing.T) {
			site := createSite(t)
			site.Admin.Post(site.cacheGatewayKey()+"/revoke", nil).RequireStatus(http.StatusOK)

			refusal := site.gateway.Post("/gateway/events", buildBody(site)).RequireError(http.StatusUnauthorized)

			assert.Equal(t, "badGatewayKey", refusal.Code)
			assert.Equal(t, 1, site.CountRows("door_events"))
		})
	}
}

func TestKeyInUseIsRefusedOnceRotated(t *testing.T) {
	site := createSite(t)
	site.Admin.Post(site.cacheGatewayKey()+"/rotate-key", nil).RequireStatus(http.StatusOK)

	response := site.gateway.Post("/gateway/events", object{"events": []object{site.buildSwipe("out", "10:00:00")}})

	response.RequireStatus(http.StatusUnauthorized)
}

func TestRevokedKeyIsRefusedAmongSimultaneousSwipesOfItsSite(t *testing.T) {
	site := createSite(t)
	site.createCardHolders()
	gatewayPath := site.cacheGatewayKey()
	gateways := []servertest.Client{site.CreateGateway(), site.gateway}
	site.Admin.Post(gatewayPath+"/revoke", nil).RequireStatus(http.StatusOK)

	responses := servertest.RunConcurrently(competitorCount, func(index int) servertest.Response {
		return gateways[index%2].Post("/gateway/events", object{"events": []object{site.buildHolderSwipe(index)}})
	})

	expectedCounts := map[int]int{http.StatusOK: competitorCount / 2, http.StatusUnauthorized: competitorCount / 2}
	require.Equal(t, expectedCounts, servertest.CountByStatus(responses))
}
