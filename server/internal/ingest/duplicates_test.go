package ingest_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

var deniedByGateway = object{"result": "deniedRestricted", "denialReason": "notUnlocked", "decidedBy": "gateway"}

func TestDuplicateReturnsTheStoredResultAndNeverUnlocks(t *testing.T) {
	site := createSite(t, hardAntiPassback)
	swipe := site.buildSwipe("in", "10:00:00")
	site.postEvent(swipe)

	result := site.postEvent(swipe)

	assert.Equal(t, api.GatewayEventResult{DeviceSeq: 1, IsDuplicate: true, Result: new(api.AccessResultGranted)}, result)
}

func TestReplayedBatchChangesNothing(t *testing.T) {
	site := createSite(t, hardAntiPassback, airlockGroup)
	events := []object{
		site.buildSwipe("in", "08:00:00"), site.buildSwipe("in", "08:01:00"), site.buildEvent("doorOpened", "08:02:00"),
		site.buildEvent("doorClosed", "08:04:00"), site.buildEvent("fire", "08:05:00"), site.buildSwipe("out", "10:00:00"),
	}
	site.gateway.PostEvents(events...)
	site.ExecuteSQL("UPDATE alarms SET state = 'acknowledged'")
	expectedState := site.dumpState()

	results := site.gateway.PostEvents(events...)

	assert.Equal(t, expectedState, site.dumpState())
	for _, result := range results {
		assert.True(t, result.IsDuplicate)
	}
}

func TestRepeatWithinOneBatchIsADuplicate(t *testing.T) {
	site := createSite(t, hardAntiPassback)
	swipe := site.buildSwipe("in", "10:00:00")

	results := site.gateway.PostEvents(swipe, swipe)

	assert.Equal(t, api.GatewayEventResult{DeviceSeq: 1, IsDuplicate: true, Result: new(api.AccessResultGranted)}, results[1])
}

func TestCounterThatStartsAtZeroLosesNoEvent(t *testing.T) {
	site := createSite(t)

	site.gateway.PostEvents(site.buildSwipe("in", "09:00:00", object{"deviceSeq": 0}), site.buildEvent("fire", "10:00:00"))

	assert.Equal(t, 2, site.CountRows("door_events"))
}

func TestSameSequenceInAnotherEpochOrDoorIsNew(t *testing.T) {
	site := createSite(t)
	site.createDoor("R2")
	swipe := site.buildSwipe("in", "10:00:00", object{"sequenceEpoch": 5})
	site.postEvent(swipe)

	site.gateway.PostEvents(mergeFields(swipe, object{"sequenceEpoch": 4}), mergeFields(swipe, atPartner))

	assert.Equal(t, 3, site.CountRows("door_events"))
}

func TestRecordWithoutACounterIsUniqueOnCredentialAndTime(t *testing.T) {
	site := createSite(t, object{"driver": "zktecoAdms"})
	site.postEvent(site.buildSwipe("in", "09:00:00"))

	assert.True(t, site.postEvent(site.buildSwipe("in", "09:00:00", object{"sequenceEpoch": 2})).IsDuplicate)
	assert.False(t, site.postEvent(site.buildSwipe("in", "09:00:00", object{"credentialValue": "2002"})).IsDuplicate)
	assert.False(t, site.postEvent(site.buildSwipe("in", "09:00:01")).IsDuplicate)
}

func TestEnforcedDenialReplacesTheServersGrant(t *testing.T) {
	site := createSite(t)
	swipe := site.buildSwipe("in", "10:00:00")
	site.postEvent(swipe)

	result := site.postEvent(mergeFields(swipe, deniedByGateway))

	assert.Equal(t, api.AccessResultDeniedRestricted, *result.Result)
	assert.Equal(t, 1, site.CountRows("door_events WHERE denial_reason = 'notUnlocked' AND decided_by = 'gateway'"))
	assert.Equal(t, "none", site.getPresence())
	assert.Zero(t, site.CountRows("attendance_days"))
}

func TestEnforcedGrantReplacesTheServersDenial(t *testing.T) {
	site := createSite(t)
	site.ExecuteSQL("UPDATE credentials SET status = 'suspended'")
	swipe := site.buildSwipe("in", "10:00:00")
	site.postEvent(swipe)

	result := site.postEvent(mergeFields(swipe, object{"result": "granted"}))

	assert.Equal(t, api.GatewayEventResult{DeviceSeq: 1, IsDuplicate: true, Result: new(api.AccessResultGranted)}, result)
	assert.Equal(t, "inside", site.getPresence())
	assert.Equal(t, 1, site.CountRows("attendance_days"))
}

func TestSwipeAfterAnEnforcedDenialSeesTheRestoredPresence(t *testing.T) {
	site := createSite(t, hardAntiPassback)
	exit := site.buildSwipe("out", "09:59:55")
	site.gateway.PostEvents(site.buildSwipe("in", "09:00:00"), exit)

	results := site.gateway.PostEvents(mergeFields(exit, deniedByGateway), site.buildSwipe("out", "10:00:00"))

	assert.True(t, results[1].ShouldUnlock)
}

func TestDeviceRecordNeverReplacesADecision(t *testing.T) {
	site := createSite(t)
	swipe := site.buildSwipe("in", "10:00:00")
	site.postEvent(swipe)

	result := site.postEvent(mergeFields(swipe, object{"result": "deniedRestricted", "decidedBy": "device"}))

	assert.Equal(t, api.AccessResultGranted, *result.Result)
}

func TestOverriddenPINSwipeLocksItsPersonBeforeItsDoor(t *testing.T) {
	site := createSite(t, airlockGroup)
	enrolled := site.Admin.Post("/people/"+site.personID.String()+"/credentials", object{"kind": "pin"})
	pin := servertest.DecodeBody[api.PersonCredential](enrolled).PIN
	swipe := site.buildSwipe("in", "10:00:00", object{"credentialKind": "pin", "credentialValue": pin})
	site.postEvent(swipe)
	releasePerson := site.LockRows("people")

	var upload sync.WaitGroup
	upload.Go(func() { site.postEvent(mergeFields(swipe, deniedByGateway, object{"credentialValue": nil})) })
	site.WaitForBlockedQuery()
	unlockedDoorCount := site.CountRows("(SELECT FROM door_states FOR UPDATE SKIP LOCKED) AS unlocked")
	releasePerson()
	upload.Wait()

	assert.Equal(t, 1, unlockedDoorCount)
	assert.Equal(t, "none", site.getPresence())
}
