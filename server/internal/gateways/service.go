package gateways

import "lintel/server/internal/platform"

// Service manages site gateways and their keys.
type Service struct {
	platform.Dependencies
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{Dependencies: deps}
}
