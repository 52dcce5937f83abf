package credentials

import "lintel/server/internal/platform"

// Service enrols, suspends and revokes cards, PINs and biometric references.
type Service struct {
	platform.Dependencies
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{Dependencies: deps}
}
