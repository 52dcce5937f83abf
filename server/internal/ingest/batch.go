package ingest

import (
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/alarms"
	"lintel/server/internal/api"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/sitetime"
	"lintel/server/internal/rules"
)

// batch is the working state of one site's events in an ingest transaction. Its methods do no I/O.
type batch struct {
	gateway                identity.Gateway
	now                    time.Time
	events                 []*event
	shouldLoadStoredEvents bool
	// storedPersonIDs holds, by event index, the people that earlier attempts found but had not locked.
	storedPersonIDs map[int]uuid.UUID

	location         *time.Location
	windowsByGroupID map[uuid.UUID][]rules.AccessWindow
	peopleByID       map[uuid.UUID]*person
	// doors holds only the doors whose state the batch depends on.
	doors lockedDoors
	// newEvents are the valid events that are not duplicates.
	newEvents []*event

	// replacedPunches are the stored events that became a punch or stopped being one.
	replacedPunches []*doorEvent
	triggers        []alarms.Trigger
}

func newBatch(gateway identity.Gateway, inputs []api.GatewayEvent, now time.Time, hmacKey string) *batch {
	b := &batch{
		gateway:          gateway,
		now:              now,
		events:           make([]*event, len(inputs)),
		windowsByGroupID: map[uuid.UUID][]rules.AccessWindow{},
		peopleByID:       make(map[uuid.UUID]*person, len(inputs)),
	}
	for index := range inputs {
		b.events[index] = newEvent(&inputs[index], gateway.SiteID, now, hmacKey)
	}
	return b
}

func (b *batch) applyEvents() {
	// A grant that a device reports explains an opening wherever the two stand in the batch.
	for _, e := range b.newEvents {
		if door := b.doors[e.DoorID]; door != nil && e.isGrant() {
			door.grants.addValue(e.At, struct{}{})
		}
	}
	for _, e := range b.newEvents {
		switch e.Type {
		case api.DoorEventTypeSwipe:
			b.applySwipe(e)
		case api.DoorEventTypeExitRequest:
			b.applyGrant(e)
		case api.DoorEventTypeDoorOpened:
			b.applyOpening(e)
		case api.DoorEventTypeDoorClosed:
			b.applyClosing(e)
		case api.DoorEventTypeFire:
			b.addEventAlarm(api.AlarmTypeFire, e)
		case api.DoorEventTypeTamper:
			b.addEventAlarm(api.AlarmTypeTamper, e)
		}
	}
}

func (b *batch) addEventAlarm(alarmType api.AlarmType, e *event) {
	b.triggers = append(b.triggers, alarms.Trigger{
		OrgID: b.gateway.OrgID, SiteID: b.gateway.SiteID, Type: alarmType, DoorID: &e.DoorID,
		RaisedAt: sitetime.GetEarlier(e.At, b.now),
	})
}

// buildResults takes the time again, so that a swipe that waited for a lock cannot unlock late.
func (b *batch) buildResults(now time.Time) []api.GatewayEventResult {
	results := make([]api.GatewayEventResult, len(b.events))
	for index, e := range b.events {
		results[index] = e.buildResult(now)
	}
	return results
}
