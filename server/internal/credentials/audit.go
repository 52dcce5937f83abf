package credentials

import (
	"context"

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

// recordChange files the entry under the holder's ID, so that a person's history includes their
// credentials. before is nil for an enrolment.
func (s *Service) recordChange(
	ctx context.Context, user identity.User, person holder, action string, before *credential, after credential,
) error {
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
	return audit.NewService(s.Dependencies).RecordChanges(ctx, user, change)
}
