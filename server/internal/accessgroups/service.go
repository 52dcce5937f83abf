package accessgroups

import "lintel/server/internal/platform"

// Service manages which doors a group of people may open, and when.
type Service struct {
	platform.Dependencies
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{Dependencies: deps}
}
