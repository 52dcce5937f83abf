package devices_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func (s controllerSite) postHeartbeat(fields object) {
	reader := servertest.MergeObjects(object{"readerId": controllerReaderID}, fields)
	s.gateway.Post("/gateway/heartbeats", object{"readers": []object{reader}}).RequireStatus(http.StatusOK)
}

func listHealth(client servertest.Client, query string) api.DeviceHealthList {
	return servertest.DecodeBody[api.DeviceHealthList](client.Get("/device-health?" + query))
}

func TestConditionFollowsTheLastHeartbeat(t *testing.T) {
	s := newControllerSite(t)
	cases := map[string]struct {
		heartbeat object
		expected  api.DeviceCondition
	}{
		"drift of 60 seconds": {object{"clockDriftSec": 60, "backlogCount": 2}, "healthy"},
		"drift of 61 seconds": {object{"clockDriftSec": -61}, "warning"},
		"backlog":             {object{"backlogCount": 500}, "warning"},
		"rejected record":     {object{"rejectedCount": 1}, "warning"},
		"no contact":          {object{"isOnline": false}, "offline"},
	}
	for name, testCase := range cases {
		s.Clock.Advance(time.Second)

		s.postHeartbeat(testCase.heartbeat)

		assert.Equal(t, testCase.expected, listHealth(s.Admin, "").Items[0].Condition, name)
	}
}

func TestReaderOfASilentGatewayIsOffline(t *testing.T) {
	s := newControllerSite(t)
	s.postHeartbeat(nil)

	s.Clock.Advance(91 * time.Second)
	s.RunJobs()

	assert.Equal(t, 1, listHealth(s.Admin, "").OfflineCount)
}

func TestFlaggedEventIsCountedAndDatedByItsArrival(t *testing.T) {
	s := newControllerSite(t)

	s.postEntry(s.Clock.Now().Add(time.Hour))

	reader := listHealth(s.Admin, "").Items[0]
	assert.Equal(t, 1, reader.FlaggedCount)
	assert.Equal(t, "2027-03-01T10:00:00-06:00", reader.LastEventAt.Format(time.RFC3339))
}

func TestConditionFilterKeepsTheCounts(t *testing.T) {
	s := newControllerSite(t)
	s.CreateDoor("never-connected")
	s.postHeartbeat(nil)

	list := listHealth(s.Admin, "condition=offline")

	require.Len(t, list.Items, 1)
	assert.Equal(t, "Door never-connected", list.Items[0].DoorName)
	assert.Equal(t, 1, list.HealthyCount)
}

func TestOperatorSeesOnlyTheReadersOfTheirSites(t *testing.T) {
	s := newControllerSite(t)
	buildControllerSite(s.CreateOrganisation())
	s.CreateDoor("annex", object{"site_id": s.CreateSite()})

	assert.Len(t, listHealth(s.CreateUser(api.RoleOperator), "").Items, 1)
}
