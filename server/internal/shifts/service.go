package shifts

import "lintel/server/internal/platform"

// Service manages shifts, their assignment, holidays and the attendance policy.
type Service struct {
	platform.Dependencies
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{Dependencies: deps}
}
