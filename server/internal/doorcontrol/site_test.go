package doorcontrol_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

type object = servertest.Object

// testSite has one door with hard anti-passback.
type testSite struct {
	*servertest.Organisation
	operator, gateway servertest.Client
	doorID, groupID   uuid.UUID
	path              string
}

func newTestSite(t *testing.T) testSite {
	org := servertest.NewOrganisation(t)
	doorID := org.CreateDoor("main", object{"anti_passback": "hard"})
	return testSite{
		Organisation: org, operator: org.CreateUser(api.RoleOperator), gateway: org.CreateGateway(),
		doorID: doorID, groupID: org.CreateAccessGroup([]uuid.UUID{doorID}), path: "/sites/" + org.SiteID.String(),
	}
}

func (s testSite) swipeCard(cardNumber, direction string) api.AccessResult {
	s.Clock.Advance(time.Minute)
	return *s.gateway.PostEvents(s.BuildSwipe("main", cardNumber, object{"direction": direction}))[0].Result
}

func TestCommandsAreAudited(t *testing.T) {
	s := newTestSite(t)

	s.requestUnlock()
	s.startLockdown("Intruder")
	s.operator.Delete(s.path + "/lockdown")
	s.operator.Post(s.path+"/anti-passback-reset", nil)

	for _, action := range []string{"unlockRequested", "lockdownStarted", "lockdownLifted", "antiPassbackReset"} {
		assert.Equal(t, 1, s.CountRows("audit_entries WHERE action = ? AND actor_user_id = ?", action, s.operator.UserID), action)
	}
}

func TestCommandsDoNotCrossSitesOrOrganisations(t *testing.T) {
	s := newTestSite(t)
	commandID := s.requestUnlock()
	s.startLockdown("Intruder")
	otherSiteOperator := s.CreateUser(api.RoleOperator)
	s.ExecuteSQL("UPDATE user_sites SET site_id = ? WHERE user_id = ?", s.CreateSite(), otherSiteOperator.UserID)

	for _, caller := range []servertest.Client{otherSiteOperator, s.CreateOrganisation().Admin} {
		caller.Post("/doors/"+s.doorID.String()+"/unlock", nil).RequireStatus(http.StatusNotFound)
		caller.Get("/unlock-commands/" + commandID).RequireStatus(http.StatusNotFound)
		caller.Get(s.path + "/lockdown").RequireStatus(http.StatusNotFound)
		caller.Post(s.path+"/lockdown", object{"reason": "Test"}).RequireStatus(http.StatusNotFound)
		caller.Delete(s.path + "/lockdown").RequireStatus(http.StatusNotFound)
		caller.Post(s.path+"/anti-passback-reset", nil).RequireStatus(http.StatusNotFound)
		assert.Empty(t, servertest.DecodeBody[api.LockdownList](caller.Get("/lockdowns")).Items)
	}
}
