package organisations

import "lintel/server/internal/platform"

// Service manages organisations and the limits of their editions.
type Service struct {
	platform.Dependencies
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{Dependencies: deps}
}
