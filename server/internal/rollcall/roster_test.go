package rollcall_test

import (
	"crypto/sha256"
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestRosterLeavesOutSomeoneWhoHasLeft(t *testing.T) {
	s := newTestSite(t)

	s.swipeCard("Ben", "out", "10:00")

	assert.Equal(t, []string{"Ada"}, s.getRoster().People.FullNames)
}

func TestRosterKeepsSomeoneWhoLeavesDuringARollCall(t *testing.T) {
	s := newTestSite(t)
	s.createPhone("10:00").sendChanges()

	s.swipeCard("Ben", "out", "10:01")

	assert.Equal(t, []bool{true, false}, s.getRoster().People.IsInside)
}

func TestRosterNamesTheLastInteriorDoor(t *testing.T) {
	s := newTestSite(t)
	s.CreateDoor("lab", object{"name": "Lab", "is_perimeter": false})

	s.swipeCard("Ada", "in", "09:45", object{"readerId": "lab"})

	roster := s.getRoster()
	assert.Equal(t, "Lab", roster.DoorNames[roster.People.LastDoorIndexes[0]])
	assert.Equal(t, s.parseTime("09:45").UnixMilli(), roster.People.LastAtMs[0])
}

func TestRosterGivesAVisitorsHostAndPhone(t *testing.T) {
	s := newTestSite(t)
	s.createVisitor("Vic", object{"phone": "+13125550100"})

	visitors := s.getRoster().Visitors

	require.Len(t, visitors, 1)
	assert.Equal(t, []string{"Ada", "+13125550100"}, []string{visitors[0].HostName, *visitors[0].Phone})
}

func TestRosterHoldsADigestOfEachCardThatIsNotRevoked(t *testing.T) {
	s := newTestSite(t)
	s.CreateCard(s.ada, "007f")
	s.CreateCard(s.ada, "1234", object{"status": "revoked"})
	buildDigest := func(code string) string {
		return fmt.Sprintf("%x", sha256.Sum256([]byte(s.SiteID.String()+":"+code)))[:12]
	}

	assert.ElementsMatch(t, []string{buildDigest("ADA"), buildDigest("7F")}, s.getRoster().People.BadgeDigests[0])
}

func TestRosterIsCompressed(t *testing.T) {
	s := newTestSite(t)

	response := s.Admin.WithHeader("Accept-Encoding", "gzip").Get("/sites/" + s.SiteID.String() + "/roster")

	assert.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
}
