package shifts

import (
	"context"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/attendance"
	"lintel/server/internal/audit"
	"lintel/server/internal/live"
	"lintel/server/internal/platform"
)

// Service manages shifts, their assignments, holidays and the organisation's policy.
type Service struct {
	platform.Dependencies
	attendance *attendance.Service
	audit      *audit.Service
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{Dependencies: deps, attendance: attendance.NewService(deps), audit: audit.NewService(deps)}
}

// runScheduleChange runs applyChange in a transaction that holds the organisation's schedule lock.
// Statuses are derived on read, so attendance can change even when no stored day does.
func (s *Service) runScheduleChange(ctx context.Context, orgID uuid.UUID, applyChange func(ctx context.Context) error) error {
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := s.attendance.LockSchedules(ctx, orgID); err != nil {
			return err
		}
		s.Hub.Publish(ctx,
			live.Update{OrgID: orgID, Topic: api.LiveTopicShifts},
			live.Update{OrgID: orgID, Topic: api.LiveTopicAttendance})
		return applyChange(ctx)
	})
}
