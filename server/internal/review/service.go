// Package review holds what leave, punch corrections and overtime share: who may see and decide an
// item, and how a change of its state is stored, audited and announced.
package review

import "lintel/server/internal/platform"

// Service reads and changes items that need a second person's decision.
type Service struct {
	platform.Dependencies
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{Dependencies: deps}
}
