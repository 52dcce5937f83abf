package leave

import (
	"lintel/server/internal/attendance"
	"lintel/server/internal/audit"
	"lintel/server/internal/platform"
	"lintel/server/internal/review"
)

// Service manages leave types, requests and balances.
type Service struct {
	platform.Dependencies
	attendance *attendance.Service
	audit      *audit.Service
	review     *review.Service
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{
		Dependencies: deps,
		attendance:   attendance.NewService(deps),
		audit:        audit.NewService(deps),
		review:       review.NewService(deps),
	}
}
