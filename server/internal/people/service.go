package people

import "lintel/server/internal/platform"

// Service manages the people who hold credentials.
type Service struct {
	platform.Dependencies
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{Dependencies: deps}
}
