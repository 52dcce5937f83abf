package alarms

import "lintel/server/internal/platform"

// Service raises alarms and moves them from open to resolved.
type Service struct {
	platform.Dependencies
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{Dependencies: deps}
}
