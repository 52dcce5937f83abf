package doors

import "lintel/server/internal/platform"

// Service manages doors and reads their live state.
type Service struct {
	platform.Dependencies
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{Dependencies: deps}
}
