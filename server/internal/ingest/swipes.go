package ingest

import (
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/optional"
	"lintel/server/internal/rules"
)

func (b *batch) applySwipe(e *event) {
	// At an alternating terminal this is provisional: see storeDerivedDirections.
	e.Direction = rules.ResolveDirection(e.context.DirectionMode, rules.Direction(optional.GetOrZero(e.input.Direction)), b.findPresence(e))
	if e.needsDecision() {
		e.setDecision(api.AccessDeciderServer, rules.DecideAccess(b.buildAccessRequest(e)))
	}
	if e.isGrant() {
		b.applyGrant(e)
	}
	if e.IsPunch {
		b.peopleByID[e.PersonID].addPassage(&e.doorEvent, e.shouldUnlock(b.now))
	}
}

func (b *batch) buildAccessRequest(e *event) rules.AccessRequest {
	context := e.context
	request := rules.AccessRequest{
		At:                     e.At,
		Location:               b.location,
		Direction:              e.Direction,
		IsLockedDown:           !context.LockdownAt.IsZero() && (e.isLive(b.now) || !e.At.Before(context.LockdownAt)),
		AntiPassback:           context.AntiPassback,
		AntiPassbackResetAfter: time.Duration(context.AntiPassbackResetHours) * time.Hour,
		Presence:               b.findPresence(e),
	}
	if e.CredentialID != uuid.Nil {
		request.Holder = &rules.CredentialHolder{
			CredentialStatus: context.CredentialStatus,
			IsPersonActive:   context.IsPersonActive,
			HasAccessGroup:   context.AccessGroupID != uuid.Nil,
			IsDoorInGroup:    context.IsDoorInGroup,
			Windows:          b.windowsByGroupID[context.AccessGroupID],
		}
	}
	for _, partner := range b.doors.listPartners(e.DoorID) {
		if e.isLive(b.now) {
			request.InterlockPartners = append(request.InterlockPartners, partner.getCurrentState(e.At, b.now))
		} else {
			request.InterlockPartners = append(request.InterlockPartners, partner.getEarlierState(e.At))
		}
	}
	return request
}

// findPresence returns the current presence for a live swipe, whatever its timestamp, so that
// simultaneous swipes see each other. Any other swipe gets the presence at its own time.
func (b *batch) findPresence(e *event) *rules.Presence {
	holder := b.peopleByID[e.PersonID]
	if holder == nil {
		return nil
	}
	state := holder.presence
	if !e.isLive(b.now) && e.At.Before(state.LastAt) {
		state = holder.passages.findLatest(e.At).value
	}
	if state.LastAt.IsZero() {
		return nil
	}
	return &rules.Presence{IsInside: state.Inside, LastAt: state.LastAt, IsReset: state.IsAntiPassbackReset}
}
