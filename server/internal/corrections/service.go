package corrections

import (
	"context"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/attendance"
	"lintel/server/internal/platform"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/review"
)

// Service manages punch corrections.
type Service struct {
	platform.Dependencies
	attendance *attendance.Service
	review     *review.Service
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{Dependencies: deps, attendance: attendance.NewService(deps), review: review.NewService(deps)}
}

// ListCorrections returns a page of the corrections that user may see.
func (s *Service) ListCorrections(ctx context.Context, user identity.User, filter review.Filter) (api.PunchCorrectionList, error) {
	rows, nextCursor, err := review.ListRequests[correction](ctx, s.review, user, filter)
	list := api.PunchCorrectionList{NextCursor: nextCursor}
	for _, row := range rows {
		list.Items = append(list.Items, row.toAPI(user))
	}
	return list, err
}

// GetEffect returns what approving a pending correction would do to its day.
func (s *Service) GetEffect(ctx context.Context, user identity.User, correctionID uuid.UUID) (api.CorrectionEffect, error) {
	rows, err := review.GetRequests[correction](ctx, s.review, user, correctionID)
	if err != nil {
		return api.CorrectionEffect{}, err
	}
	row := rows[0]
	current, err := s.readDay(ctx, row.Person.ID, row.Date)
	if err != nil {
		return api.CorrectionEffect{}, err
	}
	if row.State != api.ApprovalStatePending {
		return current.buildEffect(row, apperror.New(apperror.KindConflict, "alreadyDecided",
			"This correction has been "+string(row.State)+".")), nil
	}
	return current.buildEffect(row, current.findRefusal(row)), nil
}

func (s *Service) readDay(ctx context.Context, personID uuid.UUID, date time.Time) (day, error) {
	history, err := s.attendance.ReadPunchHistory(ctx, personID, date)
	return day{PunchHistory: history, date: date}, err
}

// applyState brings attendance in line with row's stored state, and announces that state.
func (s *Service) applyState(ctx context.Context, user identity.User, row correction) error {
	if row.State == api.ApprovalStateApproved || row.State == api.ApprovalStateCancelled {
		if err := s.attendance.RecomputeDates(ctx, []uuid.UUID{row.Person.ID}, row.Date, row.Date); err != nil {
			return err
		}
	}
	return s.review.AnnounceEvent(ctx, user, row.buildEvent())
}
