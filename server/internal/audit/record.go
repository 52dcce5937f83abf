package audit

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/live"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
)

// Change is one thing that a user did.
type Change struct {
	// Action is a past-tense verb in camel case, such as "created" or "keyRotated".
	Action string
	// EntityType is a noun in camel case, such as "door" or "accessGroup".
	EntityType string
	EntityID   uuid.UUID
	EntityName string
	SiteID     *uuid.UUID
	// Before and After are stored as JSON objects, and must hold no secret.
	Before any `gorm:"serializer:json"`
	After  any `gorm:"serializer:json"`
}

type auditEntry struct {
	Change
	ID          uuid.UUID
	OrgID       uuid.UUID
	ActorUserID *uuid.UUID
	ActorName   *string
	At          time.Time
}

// RecordChanges appends actor's changes to the log, in ctx's transaction.
func (s *Service) RecordChanges(ctx context.Context, actor identity.User, changes ...Change) error {
	return s.insertEntries(ctx, auditEntry{OrgID: actor.OrgID, ActorUserID: &actor.ID, ActorName: &actor.DisplayName}, changes)
}

// RecordSystemChanges is RecordChanges for the command line and periodic jobs.
func (s *Service) RecordSystemChanges(ctx context.Context, orgID uuid.UUID, changes ...Change) error {
	return s.insertEntries(ctx, auditEntry{OrgID: orgID}, changes)
}

func (s *Service) insertEntries(ctx context.Context, entry auditEntry, changes []Change) error {
	if len(changes) == 0 {
		return nil
	}
	entry.At = s.Clock.Now()
	entries := make([]auditEntry, len(changes))
	for index, change := range changes {
		entry.ID, entry.Change = database.NewID(), change
		entries[index] = entry
	}
	if err := s.DB.WithContext(ctx).Create(&entries).Error; err != nil {
		return fmt.Errorf("insert audit entries entity_type=%s: %w", changes[0].EntityType, err)
	}
	s.Hub.Publish(ctx, live.Update{OrgID: entry.OrgID, Topic: api.LiveTopicAudit})
	return nil
}
