package doorcontrol

import "lintel/server/internal/platform"

// Service carries out and audits operators' commands.
type Service struct {
	platform.Dependencies
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{Dependencies: deps}
}
