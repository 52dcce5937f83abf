package credentials

import (
	"context"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/audit"
	"lintel/server/internal/platform/identity"
)

type auditSnapshot struct {
	Kind   api.CredentialKind   `json:"kind"`
	Number *string              `json:"number,omitempty"`
	Status api.CredentialStatus `json:"status"`
}

func (c credential) toAuditSnapshot() auditSnapshot {
	return auditSnapshot{Kind: c.Kind, Number: c.Value, Status: c.Status}
}

// RecordEnrolments writes an audit entry for each credential that was added.
func (b *Batch) RecordEnrolments(ctx context.Context, user identity.User, holdersByID map[uuid.UUID]Holder) error {
	changes := make([]audit.Change, len(b.rows))
	for index, row := range b.rows {
		changes[index] = buildChange(holdersByID[row.PersonID], "enrolled", nil, row)
	}
	return audit.NewService(b.service.Dependencies).RecordChanges(ctx, user, changes...)
}

func (s *Service) recordChange(
	ctx context.Context, user identity.User, person Holder, action string, before *credential, after credential,
) error {
	return audit.NewService(s.Dependencies).RecordChanges(ctx, user, buildChange(person, action, before, after))
}

// buildChange files the entry under the holder's ID, so that a person's history includes their
// credentials. before is nil for an enrolment.
func buildChange(person Holder, action string, before *credential, after credential) audit.Change {
	change := audit.Change{
		Action:     action,
		EntityType: "credential",
		EntityID:   person.ID,
		EntityName: person.FullName,
		SiteID:     &person.SiteID,
		After:      after.toAuditSnapshot(),
	}
	if before != nil {
		change.Before = before.toAuditSnapshot()
	}
	return change
}
