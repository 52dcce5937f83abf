package ingest

import (
	"time"

	"lintel/server/internal/api"
)

const (
	// An opening that arrives this long after its held alarm was due is part of a backlog.
	backlogAge = time.Minute
	// backlogCheckDelay lets the backlog's next batch bring the closing before the door counts as held.
	backlogCheckDelay = 3 * time.Second
	// maxTransitDelay covers normal network latency and timestamps in whole seconds.
	maxTransitDelay = 2 * time.Second
)

func (b *batch) applyGrant(e *event) {
	door := b.doors[e.DoorID]
	if door == nil {
		return
	}
	door.grants.addValue(e.At, struct{}{})
	isSuperseded := e.At.Before(door.SensorChangedAt) && !e.shouldUnlock(b.now)
	if e.ClockFlag == "" && !isSuperseded {
		door.reserveGroup(e.At, b.now)
	}
	if e.shouldUnlock(b.now) && b.now.Sub(e.At) > maxTransitDelay {
		// The lock releases now, so a reservation from the swipe's own time would end too early.
		door.reserveGroup(b.now, b.now)
	}
}

func (b *batch) applyOpening(e *event) {
	door := b.doors[e.DoorID]
	if e.ClockFlag != "" {
		// Its true time is unknown, so it can raise an alarm but cannot set the door's state.
		if !door.isOpeningGranted(e.At) {
			b.addEventAlarm(api.AlarmTypeDoorForced, e)
		}
		return
	}
	isLate := e.At.Before(door.SensorChangedAt)
	if openedAt := door.findOpenedAt(e.At); !openedAt.IsZero() {
		// A repeated report belongs to the opening in progress.
		door.addReading(e.At, openedAt)
		return
	}
	door.addReading(e.At, e.At)
	state := api.DoorStateOpen
	if !door.isOpeningGranted(e.At) {
		state = api.DoorStateForced
		b.addEventAlarm(api.AlarmTypeDoorForced, e)
	}
	if isLate {
		return
	}
	door.SensorState, door.OpenedAt, door.HeldCheckAt = state, e.At, e.At
	if b.now.Sub(b.describeOpening(door, e.At).getDeadline()) > backlogAge {
		door.HeldCheckAt = b.now.Add(backlogCheckDelay)
	}
}

func (b *batch) applyClosing(e *event) {
	if e.ClockFlag != "" {
		return
	}
	door := b.doors[e.DoorID]
	if openedAt := door.findOpenedAt(e.At); !openedAt.IsZero() {
		if current := b.describeOpening(door, openedAt); current.isHeld(e.At) {
			b.triggers = append(b.triggers, current.buildHeldTrigger())
		}
	}
	isLate := e.At.Before(door.SensorChangedAt)
	door.addReading(e.At, time.Time{})
	if isLate {
		return
	}
	door.SensorState, door.OpenedAt, door.HeldCheckAt = api.DoorStateClosed, time.Time{}, time.Time{}
	if !e.At.Before(door.ReservedAt) {
		door.ReservedAt = time.Time{}
	}
}

func (b *batch) describeOpening(door *lockedDoor, openedAt time.Time) opening {
	return opening{
		OrgID: b.gateway.OrgID, SiteID: b.gateway.SiteID, DoorID: door.DoorID,
		OpenedAt: openedAt, HeldOpenSec: door.HeldOpenSec,
	}
}
