package audit

import "lintel/server/internal/platform"

// Service keeps the append-only record of who changed what.
type Service struct {
	platform.Dependencies
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{Dependencies: deps}
}
