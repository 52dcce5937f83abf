package ingest_test

import (
	"fmt"
	"maps"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

type object = servertest.Object

type objectList struct {
	Items []object `json:"items"`
}

const (
	readerID   = "R1"
	cardNumber = "1001"
)

// testSite has a gateway, the door readerID, and a person whose card cardNumber opens every door that
// createDoor adds. The clock stands at 10:00:00 on Monday 1 March 2027.
type testSite struct {
	*servertest.Organisation
	gateway  servertest.Client
	groupID  uuid.UUID
	doorID   uuid.UUID
	personID uuid.UUID

	t       testing.TB
	lastSeq atomic.Int64
}

func createSite(t *testing.T, doorOverrides ...object) *testSite {
	t.Helper()
	return createSiteIn(t, servertest.NewOrganisation(t), doorOverrides...)
}

func createSiteIn(t testing.TB, org *servertest.Organisation, doorOverrides ...object) *testSite {
	t.Helper()
	site := &testSite{Organisation: org, gateway: org.CreateGateway(), groupID: org.CreateAccessGroup(nil), t: t}
	site.doorID = site.createDoor(readerID, doorOverrides...)
	site.personID = site.CreateCardHolder(site.groupID, cardNumber)
	return site
}

func (s *testSite) createDoor(readerID string, overrides ...object) uuid.UUID {
	doorID := s.CreateDoor(readerID, overrides...)
	s.ExecuteSQL("INSERT INTO access_group_doors VALUES (?, ?)", s.groupID, doorID)
	return doorID
}

func (s *testSite) parseTime(timeOfDay string) time.Time {
	return servertest.ParseSiteTime(s.t, "2027-03-01 "+timeOfDay)
}

func (s *testSite) setTime(timeOfDay string) {
	s.SetTime("2027-03-01 " + timeOfDay)
}

func (s *testSite) buildEvent(eventType, timeOfDay string, overrides ...object) object {
	event := object{"readerId": readerID, "deviceSeq": s.lastSeq.Add(1), "at": s.parseTime(timeOfDay), "type": eventType}
	return mergeFields(event, overrides...)
}

func (s *testSite) buildSwipe(direction, timeOfDay string, overrides ...object) object {
	swipe := object{"direction": direction, "credentialKind": "card", "credentialValue": cardNumber}
	return s.buildEvent("swipe", timeOfDay, mergeFields(swipe, overrides...))
}

// mergeFields removes a field whose override is nil.
func mergeFields(base object, overrides ...object) object {
	merged := servertest.MergeObjects(base, overrides...)
	maps.DeleteFunc(merged, func(_ string, value any) bool { return value == nil })
	return merged
}

// postEvent stops the test when the event is refused.
func (s *testSite) postEvent(event object) api.GatewayEventResult {
	s.t.Helper()
	result := s.gateway.PostEvents(event)[0]
	require.Nil(s.t, result.Error)
	return result
}

// postLiveEvent moves the clock to the event's time first.
func (s *testSite) postLiveEvent(event object) api.GatewayEventResult {
	s.t.Helper()
	s.Clock.Advance(s.Clock.Until(event["at"].(time.Time)))
	return s.postEvent(event)
}

func (s *testSite) postHeartbeat(readers ...object) api.HeartbeatResult {
	s.t.Helper()
	return servertest.DecodeBody[api.HeartbeatResult](s.gateway.Post("/gateway/heartbeats", object{"readers": readers}))
}

func (s *testSite) listAlarmTypes() []string {
	return s.QueryStrings("SELECT type FROM alarms WHERE site_id = ? ORDER BY raised_at, id", s.SiteID)
}

func (s *testSite) getDoorState() string {
	return s.QueryStrings("SELECT state FROM door_states WHERE door_id = ?", s.doorID)[0]
}

// getPresence returns "inside", "outside" or "none".
func (s *testSite) getPresence() string {
	return s.QueryStrings(`SELECT coalesce((SELECT CASE WHEN inside THEN 'inside' ELSE 'outside' END
		FROM presence_states WHERE site_id = ? AND person_id = ?), 'none')`, s.SiteID, s.personID)[0]
}

// dumpState returns every row that ingest writes.
func (s *testSite) dumpState() []string {
	var rows []string
	for _, table := range []string{"door_events", "presence_states", "door_states", "alarms", "attendance_days"} {
		rows = append(rows, s.QueryStrings(fmt.Sprintf("SELECT stored::text FROM %s AS stored ORDER BY 1", table))...)
	}
	return rows
}
