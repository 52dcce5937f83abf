package sites

import "lintel/server/internal/platform"

// Service manages an organisation's sites.
type Service struct {
	platform.Dependencies
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{Dependencies: deps}
}
