// Package offline is the gateway's copy of its site, from which it decides without the server.
package offline

import (
	"fmt"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/sitetime"
)

type credentialKey struct {
	kind     api.CredentialKind
	matchKey string
}

// issuedCredential is one issue of a credential value. A revoked value can be issued again.
type issuedCredential struct {
	personID uuid.UUID
	status   string
}

type doorState struct {
	isOpen     bool
	reservedAt time.Time
}

// Site is the server's last snapshot plus the events seen since. It is safe for concurrent use.
type Site struct {
	mutex       sync.Mutex
	snapshot    api.SnapshotSite
	location    *time.Location
	doors       map[string]api.SnapshotDoor
	people      map[uuid.UUID]api.SnapshotPerson
	credentials map[credentialKey][]issuedCredential
	// observedDoors overrides the snapshot's IsOpen, which lags behind the gateway's own events.
	observedDoors map[string]doorState
	unsavedPeople map[string]api.SnapshotPerson
}

// NewSite returns a site with no doors, which denies everything.
func NewSite() *Site {
	return &Site{
		location:      time.UTC,
		people:        map[uuid.UUID]api.SnapshotPerson{},
		credentials:   map[credentialKey][]issuedCredential{},
		observedDoors: map[string]doorState{},
		unsavedPeople: map[string]api.SnapshotPerson{},
	}
}

// ApplySnapshot replaces the site's configuration and merges the snapshot's people.
func (s *Site) ApplySnapshot(snapshot api.Snapshot) error {
	location, err := sitetime.LoadLocation(snapshot.Site.Timezone)
	if err != nil {
		return fmt.Errorf("load site timezone %q: %w", snapshot.Site.Timezone, err)
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.snapshot, s.location = snapshot.Site, location
	s.doors = map[string]api.SnapshotDoor{}
	for _, door := range snapshot.Site.Doors {
		s.doors[door.ID.String()] = door
	}

	previousPeople := s.people
	if snapshot.IsComplete {
		s.people = make(map[uuid.UUID]api.SnapshotPerson, len(snapshot.People))
		clear(s.credentials)
		clear(s.unsavedPeople)
	}
	for _, person := range snapshot.People {
		// A passage that is still in the backlog is newer than anything the server knows.
		local := previousPeople[person.ID].Presence
		if local != nil && (person.Presence == nil || local.LastAt.After(person.Presence.LastAt)) {
			person.Presence = local
		}
		s.putPerson(person)
	}
	return nil
}

// TakeUnsavedPeople returns the people, by ID, who changed since the last call.
func (s *Site) TakeUnsavedPeople() map[string]api.SnapshotPerson {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	people := s.unsavedPeople
	s.unsavedPeople = map[string]api.SnapshotPerson{}
	return people
}

// FindDoor returns false for a door that has been deleted.
func (s *Site) FindDoor(doorID string) (api.SnapshotDoor, bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	door, found := s.doors[doorID]
	return door, found
}

func (s *Site) putPerson(person api.SnapshotPerson) {
	for _, credential := range s.people[person.ID].Credentials {
		key := credentialKey{credential.Kind, credential.MatchKey}
		s.credentials[key] = slices.DeleteFunc(s.credentials[key], func(issued issuedCredential) bool {
			return issued.personID == person.ID
		})
	}
	for _, credential := range person.Credentials {
		key := credentialKey{credential.Kind, credential.MatchKey}
		s.credentials[key] = append(s.credentials[key], issuedCredential{person.ID, credential.Status})
	}
	s.people[person.ID] = person
	s.unsavedPeople[person.ID.String()] = person
}
