package home

import "lintel/server/internal/platform"

// Service computes the figures of the Home screen.
type Service struct {
	platform.Dependencies
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{Dependencies: deps}
}
