package ingest

import "lintel/server/internal/platform"

// Service decides and stores the events that gateways post.
type Service struct {
	platform.Dependencies
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{Dependencies: deps}
}
