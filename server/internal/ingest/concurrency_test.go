package ingest_test

import (
	"context"
	"fmt"
	"math/rand/v2"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/auth"
	"lintel/server/internal/ingest"
	"lintel/server/internal/servertest"
)

const competitorCount = 20

// swipeAtEveryDoor posts simultaneous entries, with slightly different timestamps, and counts the grants.
func (s *testSite) swipeAtEveryDoor(getCardNumber func(index int) string) int {
	results := servertest.RunConcurrently(competitorCount, func(index int) api.GatewayEventResult {
		return s.postEvent(s.buildSwipe("in", "10:00:00", object{
			"readerId": fmt.Sprint("D", index), "credentialValue": getCardNumber(index),
			"at": s.Clock.Now().Add(-time.Duration(index) * time.Millisecond),
		}))
	})
	return len(slices.DeleteFunc(results, func(result api.GatewayEventResult) bool { return *result.Result != api.AccessResultGranted }))
}

func TestSimultaneousEntriesWithOneCardGiveOneGrant(t *testing.T) {
	for _, hasPresence := range []bool{false, true} {
		t.Run(fmt.Sprint("hasPresence=", hasPresence), func(t *testing.T) {
			site := createSite(t)
			for index := range competitorCount {
				site.createDoor(fmt.Sprint("D", index), hardAntiPassback)
			}
			if hasPresence {
				site.postEvent(site.buildSwipe("out", "08:00:00"))
			}

			assert.Equal(t, 1, site.swipeAtEveryDoor(func(int) string { return cardNumber }))
			assert.Equal(t, competitorCount-1, site.CountRows("door_events WHERE result = 'deniedAntipassback'"))
		})
	}
}

func TestSimultaneousSwipesInOneInterlockGroupGiveOneGrant(t *testing.T) {
	site := createSite(t)
	for index := range competitorCount {
		site.createDoor(fmt.Sprint("D", index), airlockGroup)
		site.CreateCardHolder(site.groupID, fmt.Sprint("C", index))
	}

	assert.Equal(t, 1, site.swipeAtEveryDoor(func(index int) string { return fmt.Sprint("C", index) }))
}

func TestSwipeDoesNotWaitForAnotherPersonAtTheSameDoor(t *testing.T) {
	site := createSite(t, hardAntiPassback)
	site.CreateCardHolder(site.groupID, "2002")
	gateway, err := auth.NewService(site.Deps).AuthenticateGateway(t.Context(), site.gateway.Token)
	require.NoError(t, err)

	err = site.Deps.DB.RunInTransaction(t.Context(), func(uncommitted context.Context) error {
		_, err := ingest.NewService(site.Deps).IngestEvents(uncommitted, gateway, []api.GatewayEvent{{
			ReaderID: readerID, DeviceSeq: 100, At: site.Clock.Now(), Type: api.DoorEventTypeSwipe,
			Direction: new(api.DirectionIn), CredentialKind: new(api.CredentialKindCard), CredentialValue: new("2002"),
		}})

		assert.True(t, site.postEvent(site.buildSwipe("in", "10:00:00")).ShouldUnlock)
		return err
	})
	require.NoError(t, err)
}

func TestOverlappingBatchesStoreEachEventOnce(t *testing.T) {
	const doorCount, cardCount, eventCount, batchCount = 6, 10, 120, 8
	site := createSite(t)
	for index := range doorCount {
		site.createDoor(fmt.Sprint("D", index), object{"interlock_group": []any{"A", "A", nil}[index%3]})
	}
	for index := range cardCount / 2 {
		site.CreateCardHolder(site.groupID, fmt.Sprint("C", index))
	}
	// Unknown cards take no row lock, so their batches meet only at the unique index.
	for name, buildFields := range map[string]func(index int) object{
		"mixed": func(index int) object {
			return object{
				"readerId": fmt.Sprint("D", index%doorCount), "credentialValue": fmt.Sprint("C", index%cardCount),
				"type": []string{"swipe", "swipe", "swipe", "swipe", "doorOpened", "doorClosed", "fire"}[index%7],
			}
		},
		"known cards":   func(index int) object { return object{"credentialValue": fmt.Sprint("C", index%(cardCount/2))} },
		"unknown cards": func(int) object { return object{"credentialValue": "9999"} },
	} {
		events := make([]object, eventCount)
		for index := range events {
			events[index] = site.buildSwipe("in", "09:00:00", buildFields(index))
		}

		resultsByBatch := servertest.RunConcurrently(batchCount, func(index int) []api.GatewayEventResult {
			batch := slices.Clone(events[index*10:])
			rand.New(rand.NewPCG(1, uint64(index))).Shuffle(len(batch), func(i, j int) { batch[i], batch[j] = batch[j], batch[i] })
			return site.gateway.PostEvents(batch...)
		})

		newResults := slices.DeleteFunc(slices.Concat(resultsByBatch...), func(result api.GatewayEventResult) bool { return result.IsDuplicate })
		assert.Len(t, newResults, eventCount, name)
	}
	assert.Equal(t, 3*eventCount, site.CountRows("door_events"))
}

func TestConcurrentJobsRaiseEachAlarmOnce(t *testing.T) {
	site := createSite(t)
	site.postHeartbeat(onlineReader)
	site.gateway.PostEvents(site.buildSwipe("in", "10:00:00"), site.buildEvent("doorOpened", "10:00:00"))
	site.setTime("10:05:00")

	errs := servertest.RunConcurrently(4, func(int) error { return site.RunJobsOnce(t.Context()) })

	assert.Equal(t, make([]error, 4), errs)
	assert.Equal(t, []string{"doorHeld", "deviceOffline"}, site.listAlarmTypes())
}

func TestPunchThatWaitsForItsPersonCountsThePunchItWaitedFor(t *testing.T) {
	site := createSite(t)
	site.postEvent(site.buildSwipe("in", "09:00:00"))
	gateway, err := auth.NewService(site.Deps).AuthenticateGateway(t.Context(), site.gateway.Token)
	require.NoError(t, err)

	var waitingPunch sync.WaitGroup
	err = site.Deps.DB.RunInTransaction(t.Context(), func(uncommitted context.Context) error {
		_, err := ingest.NewService(site.Deps).IngestEvents(uncommitted, gateway, []api.GatewayEvent{{
			ReaderID: readerID, DeviceSeq: 100, At: site.parseTime("08:00:00"), Type: api.DoorEventTypeSwipe,
			Direction: new(api.DirectionIn), CredentialKind: new(api.CredentialKindCard), CredentialValue: new(cardNumber),
		}})
		waitingPunch.Go(func() { site.postEvent(site.buildSwipe("out", "10:00:00")) })
		site.WaitForBlockedQuery()
		return err
	})
	waitingPunch.Wait()

	require.NoError(t, err)
	assert.Equal(t, []string{"120"}, site.QueryStrings("SELECT worked_min FROM attendance_days"))
}
