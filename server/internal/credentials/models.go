package credentials

import (
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/sitetime"
)

// credential is a row of credentials.
type credential struct {
	ID        uuid.UUID
	OrgID     uuid.UUID
	PersonID  uuid.UUID
	Kind      api.CredentialKind
	Value     *string
	MatchKey  string
	Status    api.CredentialStatus
	IssuedAt  time.Time
	RevokedAt *time.Time
}

// Holder is the person to whom a credential belongs.
type Holder struct {
	ID           uuid.UUID
	SiteID       uuid.UUID
	FullName     string
	EmployeeCode string
}

func (c credential) toAPI(location *time.Location) api.PersonCredential {
	return api.PersonCredential{
		ID:        c.ID,
		PersonID:  c.PersonID,
		Kind:      c.Kind,
		Value:     c.Value,
		Status:    c.Status,
		IssuedAt:  c.IssuedAt.In(location),
		RevokedAt: sitetime.ConvertOptional(c.RevokedAt, location),
	}
}
