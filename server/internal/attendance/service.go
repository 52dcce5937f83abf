package attendance

import "lintel/server/internal/platform"

// Service computes and reads attendance days.
type Service struct {
	platform.Dependencies
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{Dependencies: deps}
}
