package ingest_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/server"
)

var onlineReader = object{"readerId": readerID}

func TestHeartbeatReturnsServerTimeAndLastSequences(t *testing.T) {
	site := createSite(t)
	site.createDoor("R2")
	site.createDoor("R3", object{"site_id": site.CreateSite()})
	site.grantRemoteUnlock()
	site.gateway.PostEvents(
		site.buildSwipe("in", "09:00:00", atPartner, object{"deviceSeq": 900}),
		site.buildSwipe("in", "09:01:00", atPartner, object{"deviceSeq": 7, "sequenceEpoch": 1}))

	result := site.postHeartbeat()

	assert.Equal(t, api.HeartbeatResult{ServerTime: site.Clock.Now().UTC(), Readers: []api.ReaderSequence{
		{ReaderID: readerID},
		{ReaderID: "R2", SequenceEpoch: new(int64(1)), LastDeviceSeq: new(int64(7))},
	}}, result)
}

func TestHeartbeatStoresHealthAndIgnoresUnknownReaders(t *testing.T) {
	site := createSite(t)

	site.postHeartbeat(object{"readerId": "unknown"}, mergeFields(onlineReader, object{"clockDriftSec": -75, "backlogCount": 12}))

	assert.Equal(t, 1, site.CountRows("door_states WHERE clock_drift_sec = -75 AND backlog_count = 12"))
	assert.Equal(t, 1, site.CountRows("gateways WHERE last_seen_at = ?", site.Clock.Now()))
}

func TestReaderIsOfflineAfter90SecondsWithoutAHeartbeat(t *testing.T) {
	site := createSite(t)
	site.createDoor("never connected")
	site.postHeartbeat(onlineReader)

	site.runJobsAt("10:01:29")
	assert.Empty(t, site.listAlarmTypes())

	site.runJobsAt("10:01:30")
	assert.Equal(t, "offline", site.getDoorState())

	site.runJobsAt("10:10:00")
	assert.Equal(t, []string{"deviceOffline"}, site.listAlarmTypes())
}

func TestReportOfAnUnreachableReaderIsNoHeartbeat(t *testing.T) {
	site := createSite(t)
	site.postHeartbeat(onlineReader)
	site.setTime("10:01:00")
	site.postHeartbeat(mergeFields(onlineReader, object{"isOnline": false, "fault": "unreachable"}))

	site.runJobsAt("10:01:30")

	assert.Equal(t, "offline", site.getDoorState())
}

func TestHeartbeatBringsAReaderBackOnline(t *testing.T) {
	site := createSite(t)
	site.postHeartbeat(onlineReader)
	site.runJobsAt("10:05:00")

	site.postHeartbeat(onlineReader)

	assert.Equal(t, "closed", site.getDoorState())
}

func TestRestartedServerWaitsForGatewaysToReconnect(t *testing.T) {
	site := createSite(t)
	site.postHeartbeat(onlineReader)
	site.setTime("11:00:00")

	require.NoError(t, server.New(site.Deps).RunJobsOnce(t.Context()))

	assert.Empty(t, site.listAlarmTypes())
}
