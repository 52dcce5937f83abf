package events

import (
	"github.com/google/uuid"

	"lintel/server/internal/platform"
	"lintel/server/internal/platform/identity"
)

// Service reads door events, presence and late arrivals.
type Service struct {
	platform.Dependencies
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{Dependencies: deps}
}

// isPersonInScope reports whether user may read the record of a person who belongs to personSiteID.
// Of anyone else who comes to user's doors, user learns only the name.
func isPersonInScope(user identity.User, personSiteID *uuid.UUID) bool {
	if personSiteID == nil {
		return false
	}
	_, found := user.FindSite(*personSiteID)
	return found
}
