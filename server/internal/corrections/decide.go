package corrections

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/wording"
	"lintel/server/internal/review"
)

// DecideCorrections approves or rejects every one of the corrections, or none.
func (s *Service) DecideCorrections(ctx context.Context, user identity.User, ids []uuid.UUID, decision review.Decision) error {
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		rows, err := review.LockRequests[correction](ctx, s.review, user, ids...)
		if err != nil {
			return err
		}
		for _, row := range rows {
			if err := s.decideCorrection(ctx, user, row, decision); err != nil {
				return err
			}
		}
		return nil
	})
}

func (s *Service) decideCorrection(ctx context.Context, user identity.User, row correction, decision review.Decision) error {
	if err := row.CheckDecidable(user, decision.State); err != nil || row.State == decision.State {
		return err
	}
	if decision.State == api.ApprovalStateApproved {
		current, err := s.readDay(ctx, row.Person.ID, row.Date)
		if err != nil {
			return err
		}
		if refusal := current.findRefusal(row); refusal != nil {
			return apperror.New(refusal.Kind, refusal.Code,
				fmt.Sprintf("%s, %s: %s", row.Person.Name, wording.FormatDate(row.Date), refusal.Message))
		}
	}
	return s.storeDecision(ctx, user, &row, decision)
}

// CancelCorrection withdraws a pending correction, or undoes an approved one.
func (s *Service) CancelCorrection(ctx context.Context, user identity.User, correctionID uuid.UUID, note *string) (cancelled api.PunchCorrection, err error) {
	err = s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		rows, err := review.LockRequests[correction](ctx, s.review, user, correctionID)
		if err != nil {
			return err
		}
		row := rows[0]
		decision, err := row.BuildCancellation(user, hasTakenEffect, note)
		if err != nil {
			return err
		}
		if err := s.requireNotReplaced(ctx, row); err != nil {
			return err
		}
		err = s.storeDecision(ctx, user, &row, decision)
		cancelled = row.toAPI(user)
		return err
	})
	return cancelled, err
}

// requireNotReplaced keeps the punch that row removed from counting again beside row's replacement.
func (s *Service) requireNotReplaced(ctx context.Context, row correction) error {
	var replacementCount int64
	err := s.DB.WithContext(ctx).Table(row.TableName()).
		Where("person_id = ? AND replaced_event_id = ? AND state = 'approved'", row.Person.ID, row.ID).Count(&replacementCount).Error
	if err != nil {
		return fmt.Errorf("count replacements correction_id=%s: %w", row.ID, err)
	}
	if replacementCount > 0 {
		return apperror.New(apperror.KindConflict, "inUse", "A later correction changed this punch. Cancel that one first.")
	}
	return nil
}

func (s *Service) storeDecision(ctx context.Context, user identity.User, row *correction, decision review.Decision) error {
	if err := s.review.StoreDecision(ctx, user, row.TableName(), &row.Request, decision); err != nil {
		return err
	}
	return s.applyState(ctx, user, *row)
}
