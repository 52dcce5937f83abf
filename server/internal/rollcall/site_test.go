package rollcall_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

type (
	object   = servertest.Object
	statuses = map[string]api.OccupantStatus
)

// testSite has Ada and Ben, who came in at 09:00. The clock stands at 10:20 on Monday 1 March 2027.
type testSite struct {
	*servertest.Organisation
	ada, ben uuid.UUID

	t       testing.TB
	gateway servertest.Client
}

// testPhone is an operator's phone that has started a roll call, perhaps without sending it yet.
type testPhone struct {
	servertest.Client
	site  *testSite
	path  string
	start object
}

func newTestSite(t *testing.T) *testSite {
	s := &testSite{Organisation: servertest.NewOrganisation(t), t: t}
	s.Clock.Advance(20 * time.Minute)
	s.gateway = s.CreateGateway()
	s.CreateDoor("main", object{"name": "Main entrance"})
	s.ada, s.ben = s.createPerson("Ada"), s.createPerson("Ben")
	s.swipeCard("Ada", "in", "09:00")
	s.swipeCard("Ben", "in", "09:00")
	return s
}

func (s *testSite) parseTime(timeOfDay string) time.Time {
	at, err := time.Parse(time.RFC3339, "2027-03-01T"+timeOfDay+":00-06:00")
	require.NoError(s.t, err)
	return at
}

// createPerson uses name as the card number too.
func (s *testSite) createPerson(name string) uuid.UUID {
	personID := s.CreatePerson(object{"full_name": name})
	s.CreateCard(personID, name)
	return personID
}

func (s *testSite) createVisitor(name string, overrides ...object) uuid.UUID {
	return s.CreateVisit(s.ada, servertest.MergeObjects(object{
		"full_name": name, "badge_code": name, "state": "onSite", "check_in_at": s.parseTime("09:30"),
	}, overrides...))
}

func (s *testSite) createFireAlarm(timeOfDay string) uuid.UUID {
	return s.CreateAlarm(object{"type": "fire", "raised_at": s.parseTime(timeOfDay)})
}

func (s *testSite) swipeCard(cardNumber, direction, timeOfDay string, overrides ...object) {
	swipe := s.BuildSwipe("main", cardNumber, object{"at": s.parseTime(timeOfDay), "direction": direction, "result": "granted"})
	require.Nil(s.t, s.gateway.PostEvents(servertest.MergeObjects(swipe, overrides...))[0].Error)
}

func (s *testSite) createPhone(startTime string, overrides ...object) testPhone {
	return testPhone{
		Client: s.CreateUser(api.RoleOperator), site: s, path: "/roll-calls/" + uuid.NewString(),
		start: servertest.MergeObjects(object{"siteId": s.SiteID, "isDrill": false, "startedAt": s.parseTime(startTime), "marks": []object{}}, overrides...),
	}
}

func (p testPhone) sendChanges(changes ...object) api.RollCall {
	return servertest.DecodeBody[api.RollCall](p.Put(p.path, servertest.MergeObjects(p.start, changes...)))
}

func (p testPhone) sendMark(occupantID uuid.UUID, isSafe bool, timeOfDay string) api.RollCall {
	return p.sendChanges(object{"marks": []api.RollCallMark{
		{OccupantID: occupantID, IsSafe: isSafe, AtMs: p.site.parseTime(timeOfDay).UnixMilli()},
	}})
}

func (p testPhone) sendEnd(timeOfDay string) api.RollCall {
	return p.sendChanges(object{"endedAt": p.site.parseTime(timeOfDay)})
}

func (p testPhone) getReport() statuses {
	report := statuses{}
	for _, entry := range servertest.DecodeBody[api.RollCallEntryList](p.Get(p.path + "/entries")).Items {
		report[entry.FullName] = entry.Status
	}
	return report
}

func (s *testSite) listRollCalls() []api.RollCall {
	return servertest.DecodeBody[api.RollCallList](s.Admin.Get("/roll-calls")).Items
}

func (s *testSite) getRoster() api.Roster {
	return servertest.DecodeBody[api.Roster](s.Admin.Get("/sites/" + s.SiteID.String() + "/roster"))
}

func (s *testSite) getCurrentRollCall() *api.RollCallProgress {
	return servertest.DecodeBody[api.SiteRollCall](s.Admin.Get("/sites/" + s.SiteID.String() + "/roll-call")).Current
}
