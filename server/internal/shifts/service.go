package shifts

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/attendance"
	"lintel/server/internal/audit"
	"lintel/server/internal/live"
	"lintel/server/internal/platform"
	"lintel/server/internal/platform/apperror"
)

// maxBackdatedPersonDays is a month for 5,000 people. It bounds the recompute that one change queues.
const maxBackdatedPersonDays = 160_000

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

func (s *Service) recomputeFromDate(ctx context.Context, personIDs []uuid.UUID, fromDate time.Time) error {
	pastDayCount := int(s.Clock.Since(fromDate) / (24 * time.Hour))
	// The lower bound allows a change from today in any time zone, whatever the number of people.
	if maxDayCount := max(2, maxBackdatedPersonDays/max(1, len(personIDs))); pastDayCount > maxDayCount {
		return apperror.NewFieldError("invalidInput", "effectiveFrom",
			fmt.Sprintf("A change for this many people can go back at most %d days.", maxDayCount))
	}
	return s.attendance.RecomputeFromDate(ctx, personIDs, fromDate)
}
