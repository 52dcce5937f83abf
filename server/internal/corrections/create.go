package corrections

import (
	"context"
	"fmt"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/review"
)

// PreviewCorrection returns the figures that input would give its day, or why it would be refused.
func (s *Service) PreviewCorrection(ctx context.Context, user identity.User, input api.PunchCorrectionInput) (api.CorrectionEffect, error) {
	person, err := s.getPersonOfDay(ctx, user, input)
	if err != nil {
		return api.CorrectionEffect{}, err
	}
	current, err := s.readDay(ctx, person.ID, input.Date.Time)
	if err != nil {
		return api.CorrectionEffect{}, err
	}
	return current.buildEffect(current.buildCorrection(input, s.Clock.Now())), nil
}

// CreateCorrection adds a pending correction for user's own person, or an approved one for someone else.
func (s *Service) CreateCorrection(ctx context.Context, user identity.User, input api.PunchCorrectionInput) (created api.PunchCorrection, err error) {
	person, err := s.getPersonOfDay(ctx, user, input)
	if err != nil {
		return created, err
	}
	err = s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := s.attendance.LockPeople(ctx, person.ID); err != nil {
			return err
		}
		current, err := s.readDay(ctx, person.ID, input.Date.Time)
		if err != nil {
			return err
		}
		row, refusal := current.buildCorrection(input, s.Clock.Now())
		if refusal != nil {
			return refusal
		}
		row.Request = s.review.NewRequest(user, person, input.ID, input.Reason)
		if err := s.requireNoPendingDuplicate(ctx, row); err != nil {
			return err
		}
		if err := s.DB.WithContext(ctx).Create(&row).Error; err != nil {
			return fmt.Errorf("insert punch correction id=%s: %w", row.ID, err)
		}
		created = row.toAPI(user)
		return s.applyState(ctx, user, row)
	})
	return created, err
}

// getPersonOfDay refuses unless input names an attendance day that user may read.
func (s *Service) getPersonOfDay(ctx context.Context, user identity.User, input api.PunchCorrectionInput) (review.Person, error) {
	person, err := s.review.GetPerson(ctx, user, input.PersonID)
	if err != nil {
		return person, err
	}
	_, err = s.attendance.GetDayDetail(ctx, user, person.ID, input.Date.Time)
	return person, err
}

func (s *Service) requireNoPendingDuplicate(ctx context.Context, row correction) error {
	var duplicateCount int64
	err := s.DB.WithContext(ctx).Table(row.TableName()).
		Where("person_id = ? AND date = ? AND state = 'pending'", row.Person.ID, row.Date).
		Where("(at = ? AND direction = ?) OR replaced_event_id = ?", row.At, row.Direction, row.ReplacedEventID).
		Count(&duplicateCount).Error
	if err != nil {
		return fmt.Errorf("count pending corrections person_id=%s: %w", row.Person.ID, err)
	}
	if duplicateCount > 0 {
		return apperror.New(apperror.KindInvalid, "duplicateCorrection", "A correction for this punch is already waiting for approval.")
	}
	return nil
}
