package ingest_test

import (
	"fmt"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/platform"
	"lintel/server/internal/platform/credentialkey"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/servertest"
)

// splitEventCount is enough for a batch to be split.
const splitEventCount = 100

func (s *testSite) buildUnknownSwipes(swipeCount int) []object {
	swipes := make([]object, swipeCount)
	for index := range swipes {
		swipes[index] = s.buildSwipe("in", "08:00:00", object{"credentialValue": "unknown"})
	}
	return swipes
}

// postLargeBatch puts so many other swipes before events that, in another partition, these would
// overtake the first partition. It returns the results of events.
func (s *testSite) postLargeBatch(events ...object) (accessResults []api.AccessResult) {
	for _, result := range s.gateway.PostEvents(slices.Concat(s.buildUnknownSwipes(splitEventCount), events)...)[splitEventCount:] {
		require.Nil(s.t, result.Error)
		accessResults = append(accessResults, *result.Result)
	}
	return accessResults
}

func TestLargeBatchAnswersEachSwipeInOrder(t *testing.T) {
	site := createSite(t, hardAntiPassback)
	site.createCardHolders()
	swipes := make([]object, splitEventCount)
	for index := range swipes {
		swipes[index] = site.buildHolderSwipe(index % competitorCount)
	}

	results := site.gateway.PostEvents(swipes...)

	for index, result := range results {
		assert.EqualValues(t, swipes[index]["deviceSeq"], result.DeviceSeq)
		assert.Equal(t, index < competitorCount, *result.Result == api.AccessResultGranted, "index=%d", index)
	}
	assert.Equal(t, competitorCount, site.CountRows("attendance_days"))
}

func TestLargeBatchKeepsTheOrderOfOnePersonsCredentials(t *testing.T) {
	site := createSite(t, hardAntiPassback)
	site.CreateCard(site.personID, "second")

	results := site.postLargeBatch(site.buildSwipe("in", "09:00:00"), site.buildSwipe("in", "09:01:00", object{"credentialValue": "second"}))

	require.Equal(t, []api.AccessResult{api.AccessResultGranted, api.AccessResultDeniedAntipassback}, results)
}

func TestLargeBatchKeepsTheOrderWithinAnInterlockGroup(t *testing.T) {
	site := createSite(t, airlockGroup)
	site.createDoor("R2", airlockGroup)
	site.CreateCardHolder(site.groupID, "2002")

	results := site.postLargeBatch(
		site.buildSwipe("in", "09:00:00"),
		site.buildSwipe("in", "09:00:01", object{"readerId": "R2", "credentialValue": "2002"}),
	)

	require.Equal(t, []api.AccessResult{api.AccessResultGranted, api.AccessResultDeniedInterlock}, results)
}

func TestLargeBatchKeepsTheOrderOfAReissuedCardsHolder(t *testing.T) {
	site := createSite(t, hardAntiPassback)
	site.CreateCard(site.CreatePerson(), "shared", object{
		"status": "revoked", "issued_at": site.parseTime("06:00:00"), "revoked_at": site.parseTime("07:00:00"),
	})
	site.CreateCard(site.personID, "shared")

	results := site.postLargeBatch(site.buildSwipe("in", "09:00:00", object{"credentialValue": "shared"}), site.buildSwipe("in", "09:01:00"))

	require.Equal(t, []api.AccessResult{api.AccessResultGranted, api.AccessResultDeniedAntipassback}, results)
}

func TestLargeBatchStoresTheFirstOfTwoSwipesWithOneSequence(t *testing.T) {
	site := createSite(t)
	site.createCardHolders()
	sequence := object{"deviceSeq": 9000}

	site.postLargeBatch(site.buildSwipe("in", "09:00:00", sequence), mergeFields(site.buildHolderSwipe(0), sequence))

	require.Equal(t, []string{fmt.Sprint(site.personID)}, site.QueryStrings("SELECT person_id FROM door_events WHERE device_seq = 9000"))
}

func TestLargeBatchAppliesAPINOverrideBeforeThePersonsNextSwipe(t *testing.T) {
	site := createSite(t, hardAntiPassback)
	site.CreateCardHolder(site.groupID, "2002")
	matchKey := credentialkey.Build(api.CredentialKindPIN, "123456", site.Deps.Config.CredentialHMACKey)
	site.CreateCard(site.personID, "", object{"kind": "pin", "value": nil, "match_key": matchKey})
	pinSwipe := site.buildSwipe("in", "10:00:00", object{"credentialKind": "pin", "credentialValue": "123456"})
	site.postEvent(pinSwipe)
	site.setTime("10:30:00")

	results := site.postLargeBatch(
		site.buildSwipe("in", "09:00:00", object{"credentialValue": "2002"}),
		mergeFields(pinSwipe, deniedByGateway, object{"credentialValue": nil}),
		site.buildSwipe("in", "10:00:20"),
	)

	require.Equal(t, api.AccessResultGranted, results[2])
}

func TestLargeBatchDoesNotUnlockAfterAnotherPartitionWaited(t *testing.T) {
	site := createSite(t)
	lockedPersonID := site.CreateCardHolder(site.groupID, "2002")
	swipes := append(site.buildUnknownSwipes(splitEventCount),
		site.buildSwipe("in", "09:00:00", object{"credentialValue": "2002"}), site.buildSwipe("in", "10:00:00"))
	releasePerson := site.LockRows(fmt.Sprintf("people WHERE id = '%s'", lockedPersonID))

	response := make(chan []api.GatewayEventResult)
	go func() { response <- site.gateway.PostEvents(swipes...) }()
	site.WaitForRows(1, "door_events WHERE person_id = ?", site.personID)
	site.setTime("10:01:00")
	releasePerson()

	require.False(t, (<-response)[len(swipes)-1].ShouldUnlock)
}

func TestLargeBatchLeavesAConnectionOfASmallPoolForALiveSwipe(t *testing.T) {
	site := createSiteIn(t, servertest.NewOrganisation(t, func(deps *platform.Dependencies) {
		deps.Config.Database.MaxPriorityConnections = 4
		db, err := database.Open(t.Context(), deps.Config.Database)
		require.NoError(t, err)
		t.Cleanup(db.Close)
		deps.DB = db
	}))
	site.createCardHolders()
	swipes := site.buildUnknownSwipes(splitEventCount)
	for index := range competitorCount {
		swipes = append(swipes, site.buildHolderSwipe(index))
	}
	releasePeople := site.LockRows(fmt.Sprintf("people WHERE id <> '%s'", site.personID))
	var download sync.WaitGroup
	download.Go(func() { site.gateway.PostEvents(swipes...) })
	site.WaitForRows(2, "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'")

	result := site.postEvent(site.buildSwipe("in", "10:00:00"))
	releasePeople()
	download.Wait()

	require.True(t, result.ShouldUnlock)
}
