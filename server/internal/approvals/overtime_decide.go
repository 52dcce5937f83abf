package approvals

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lintel/server/internal/api"
	"lintel/server/internal/attendance"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/wording"
	"lintel/server/internal/review"
)

func (s *Service) decideOvertime(ctx context.Context, user identity.User, ids []string, decision review.Decision) (err error) {
	keys, personIDs := make([]overtimeKey, len(ids)), make([]uuid.UUID, len(ids))
	for index, id := range ids {
		if keys[index], err = parseOvertimeKey(id); err != nil {
			return err
		}
		personIDs[index] = keys[index].personID
	}
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := attendance.NewService(s.Dependencies).LockPeople(ctx, personIDs...); err != nil {
			return err
		}
		for _, key := range keys {
			if err := s.decideDay(ctx, user, key, decision); err != nil {
				return err
			}
		}
		return nil
	})
}

func (s *Service) decideDay(ctx context.Context, user identity.User, key overtimeKey, decision review.Decision) error {
	query := s.DB.WithContext(ctx).Table("attendance_days AS request").Where("person_id = ? AND date = ?", key.personID, key.date)
	row, err := getDecidableOvertime(user, query, dayColumns)
	if err != nil {
		return err
	}
	subject := fmt.Sprintf("%s's overtime on %s", row.Person.Name, wording.FormatDate(row.Date))
	switch {
	case row.OvertimeMin != key.overtimeMin || row.OvertimeMin == 0:
		return apperror.New(apperror.KindConflict, "overtimeChanged", fmt.Sprintf("%s has changed from %s to %s. Review it again.",
			subject, wording.FormatMinutes(key.overtimeMin), wording.FormatMinutes(row.OvertimeMin)))
	case row.State == decision.State:
		return nil
	case row.State != api.ApprovalStatePending:
		return apperror.New(apperror.KindConflict, "alreadyDecided", fmt.Sprintf("%s has already been %s.", subject, row.State))
	}
	row.ID, row.State, row.DecisionNote = database.NewID(), decision.State, decision.Note
	row.DecidedBy, row.DecidedAt = user.ID, s.Clock.Now()
	if err := s.DB.WithContext(ctx).Create(&row).Error; err != nil {
		return fmt.Errorf("insert overtime decision key=%s: %w", key, err)
	}
	if err := s.setDayState(ctx, row, decision.State); err != nil {
		return err
	}
	return s.review.AnnounceEvent(ctx, user, row.buildEvent(decision))
}

// CancelOvertimeDecision makes decided overtime pending again. The decision stays in the history.
func (s *Service) CancelOvertimeDecision(ctx context.Context, user identity.User, decisionID uuid.UUID, note *string) error {
	cancellation := review.NewDecision(api.ApprovalStateCancelled, note)
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		row, err := s.getOvertimeDecision(ctx, user, decisionID)
		if err != nil {
			return err
		}
		if err := cancellation.RequireNote(); err != nil {
			return err
		}
		if err := attendance.NewService(s.Dependencies).LockPeople(ctx, row.Person.ID); err != nil {
			return err
		}
		// The previous holder of the lock may have changed the day.
		if row, err = s.getOvertimeDecision(ctx, user, decisionID); err != nil {
			return err
		}
		if !row.IsInForce {
			return apperror.New(apperror.KindConflict, "overtimeChanged", "This decision no longer applies.")
		}
		if err := s.setDayState(ctx, row, api.ApprovalStatePending); err != nil {
			return err
		}
		return s.review.AnnounceEvent(ctx, user, row.buildEvent(cancellation))
	})
}

func (s *Service) getOvertimeDecision(ctx context.Context, user identity.User, decisionID uuid.UUID) (overtime, error) {
	query := s.DB.WithContext(ctx).Table("overtime_decisions AS request").Where("request.id = ?", decisionID)
	return getDecidableOvertime(user, query, decisionColumns)
}

// getDecidableOvertime returns query's only row, and refuses unless user is its approver.
func getDecidableOvertime(user identity.User, query *gorm.DB, columns string) (overtime, error) {
	rows, err := scanOvertime(query, columns)
	switch {
	case err != nil:
		return overtime{}, err
	case len(rows) > 0 && user.IsPerson(rows[0].Person.ID):
		return overtime{}, review.NewOwnItemError()
	case len(rows) == 0 || !rows[0].Person.HasApprover(user):
		return overtime{}, apperror.NewNotFound("overtime")
	default:
		return rows[0], nil
	}
}

func (s *Service) setDayState(ctx context.Context, row overtime, state api.ApprovalState) error {
	approvedMin := 0
	if state == api.ApprovalStateApproved {
		approvedMin = row.OvertimeMin
	}
	err := s.DB.WithContext(ctx).Table("attendance_days").Where("person_id = ? AND date = ?", row.Person.ID, row.Date).
		Updates(map[string]any{"overtime_state": state, "approved_overtime_min": approvedMin}).Error
	if err != nil {
		return fmt.Errorf("set overtime state person_id=%s: %w", row.Person.ID, err)
	}
	return nil
}
