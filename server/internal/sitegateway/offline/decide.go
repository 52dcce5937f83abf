package offline

import (
	"slices"
	"time"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/credentialkey"
	"lintel/server/internal/rules"
	"lintel/server/internal/sitegateway/device"
)

// DecideSwipe runs the server's access rules and changes nothing. isDoorOnline tells whether the
// gateway is in contact with a door's device.
func (s *Site) DecideSwipe(swipe device.Event, isDoorOnline func(doorID string) bool) rules.AccessDecision {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	door := s.doors[swipe.DoorID]
	request := rules.AccessRequest{
		At:                swipe.At,
		Location:          s.location,
		IsLockedDown:      s.snapshot.LockdownAt != nil,
		AntiPassback:      rules.AntiPassbackMode(door.AntiPassback),
		InterlockPartners: s.listInterlockPartners(door, isDoorOnline),
	}
	if resetHours := s.snapshot.AntiPassbackResetHours; resetHours != nil {
		request.AntiPassbackResetAfter = time.Duration(*resetHours) * time.Hour
	}
	if credential, found := s.findCredential(swipe); found {
		person := s.people[credential.personID]
		request.Direction = resolveDirection(door, swipe, person)
		request.Holder = s.buildHolder(credential, person, door)
		request.Presence = getPresence(person)
	}
	return rules.DecideAccess(request)
}

// ApplyEvents updates presence and door state from events whose results were enforced.
func (s *Site) ApplyEvents(now time.Time, events ...device.Event) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for _, event := range events {
		if rules.CheckEventClock(event.At, now) != "" {
			continue
		}
		state := s.getDoorState(event.DoorID)
		switch {
		case event.Type == device.EventDoorOpened:
			state.isOpen = true
		case event.Type == device.EventDoorClosed:
			state = doorState{}
		case event.Type == device.EventExitRequest:
			state.reservedAt = event.At
		case event.Result == device.ResultGranted:
			state.reservedAt = event.At
			s.updatePresence(event)
		}
		s.observedDoors[event.DoorID] = state
	}
}

func (s *Site) updatePresence(swipe device.Event) {
	door := s.doors[swipe.DoorID]
	credential, found := s.findCredential(swipe)
	if !found || !door.IsPerimeter {
		return
	}
	// At the server's precision, so that its copy of this passage is not taken for an older one.
	at := swipe.At.Truncate(time.Microsecond)
	person := s.people[credential.personID]
	if person.Presence == nil || at.After(person.Presence.LastAt) {
		person.Presence = &api.SnapshotPresence{Inside: resolveDirection(door, swipe, person) == rules.DirectionIn, LastAt: at}
		s.putPerson(person)
	}
}

// findCredential prefers the one issue of the value that is not revoked.
func (s *Site) findCredential(swipe device.Event) (issuedCredential, bool) {
	kind := api.CredentialKind(swipe.CredentialKind)
	issues := s.credentials[credentialKey{kind, credentialkey.Build(kind, swipe.CredentialValue, "")}]
	if len(issues) == 0 {
		return issuedCredential{}, false
	}
	index := slices.IndexFunc(issues, func(issued issuedCredential) bool {
		return rules.CredentialStatus(issued.status) != rules.CredentialRevoked
	})
	return issues[max(index, 0)], true
}

func (s *Site) buildHolder(credential issuedCredential, person api.SnapshotPerson, door api.SnapshotDoor) *rules.CredentialHolder {
	holder := &rules.CredentialHolder{
		CredentialStatus: rules.CredentialStatus(credential.status),
		IsPersonActive:   person.Active,
		HasAccessGroup:   person.AccessGroupID != nil,
	}
	for _, group := range s.snapshot.AccessGroups {
		if !holder.HasAccessGroup || group.ID != *person.AccessGroupID {
			continue
		}
		holder.IsDoorInGroup = slices.Contains(group.DoorIDs, door.ID)
		for _, window := range group.Windows {
			holder.Windows = append(holder.Windows, rules.AccessWindow{Day: time.Weekday(window.Day), From: window.From, To: window.To})
		}
	}
	return holder
}

func (s *Site) listInterlockPartners(door api.SnapshotDoor, isDoorOnline func(string) bool) []rules.InterlockPartner {
	if door.InterlockGroup == nil {
		return nil
	}
	var partners []rules.InterlockPartner
	for doorID, other := range s.doors {
		if other.ID != door.ID && other.InterlockGroup != nil && *other.InterlockGroup == *door.InterlockGroup {
			state := s.getDoorState(doorID)
			partners = append(partners, rules.InterlockPartner{IsClosed: !state.isOpen && isDoorOnline(doorID), ReservedAt: state.reservedAt})
		}
	}
	return partners
}

func (s *Site) getDoorState(doorID string) doorState {
	if state, isObserved := s.observedDoors[doorID]; isObserved {
		return state
	}
	return doorState{isOpen: s.doors[doorID].IsOpen}
}

func resolveDirection(door api.SnapshotDoor, swipe device.Event, person api.SnapshotPerson) rules.Direction {
	return rules.ResolveDirection(rules.DirectionMode(door.DirectionMode), rules.Direction(swipe.Direction), getPresence(person))
}

func getPresence(person api.SnapshotPerson) *rules.Presence {
	if person.Presence == nil {
		return nil
	}
	return &rules.Presence{IsInside: person.Presence.Inside, LastAt: person.Presence.LastAt, IsReset: person.Presence.IsAntiPassbackReset}
}
