package users

import "lintel/server/internal/platform"

// Service manages user accounts, invitations and passwords.
type Service struct {
	platform.Dependencies
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{Dependencies: deps}
}
