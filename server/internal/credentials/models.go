package credentials

import (
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/sitetime"
)

// credential is a row of credentials. Its JSON names are the columns, for insertCredentials.
type credential struct {
	ID        uuid.UUID            `json:"id"`
	OrgID     uuid.UUID            `json:"org_id"`
	PersonID  uuid.UUID            `json:"person_id"`
	Kind      api.CredentialKind   `json:"kind"`
	Value     *string              `json:"value"`
	MatchKey  string               `json:"match_key"`
	Status    api.CredentialStatus `json:"status"`
	IssuedAt  time.Time            `json:"issued_at"`
	RevokedAt *time.Time           `json:"revoked_at"`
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
