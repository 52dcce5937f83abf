package notifications

import "lintel/server/internal/platform"

// Service queues and delivers messages to users and visitors.
type Service struct {
	platform.Dependencies
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{Dependencies: deps}
}
