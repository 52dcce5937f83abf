package devices

import "lintel/server/internal/platform"

// Service configures site gateways and reports the health of their devices.
type Service struct {
	platform.Dependencies
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{Dependencies: deps}
}
