package doorcontrol_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func TestResetOfOnePersonLeavesOthersBlocked(t *testing.T) {
	s := newTestSite(t)
	personID := s.CreateCardHolder(s.groupID, "1001")
	s.CreateCardHolder(s.groupID, "1002")
	s.swipeCard("1001", "in")
	s.swipeCard("1002", "in")

	s.operator.Post(s.path+"/anti-passback-reset", object{"personId": personID}).RequireStatus(http.StatusOK)

	assert.Equal(t, api.AccessResultGranted, s.swipeCard("1001", "in"))
	assert.Equal(t, api.AccessResultDeniedAntipassback, s.swipeCard("1002", "in"))
}

func TestResetOfASiteAllowsOneMoreEntry(t *testing.T) {
	s := newTestSite(t)
	s.CreateCardHolder(s.groupID, "1001")
	s.swipeCard("1001", "in")

	result := servertest.DecodeBody[api.AntiPassbackResetResult](s.operator.Post(s.path+"/anti-passback-reset", nil))

	assert.Equal(t, 1, result.PeopleCount)
	assert.Equal(t, api.AccessResultGranted, s.swipeCard("1001", "in"))
	assert.Equal(t, api.AccessResultDeniedAntipassback, s.swipeCard("1001", "in"))
}

func TestResetOfAnotherOrganisationsPersonIsRefused(t *testing.T) {
	s := newTestSite(t)

	response := s.operator.Post(s.path+"/anti-passback-reset", object{"personId": s.CreateOrganisation().CreatePerson()})

	response.RequireStatus(http.StatusNotFound)
}
