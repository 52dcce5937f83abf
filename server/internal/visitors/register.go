package visitors

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/optional"
)

// CreateVisitor registers a visit. It does not consult the blocklist, so a host learns nothing of it.
func (s *Service) CreateVisitor(ctx context.Context, user identity.User, input api.VisitorInput) (api.Visitor, error) {
	var visit api.Visitor
	badgeCode, err := generateBadgeCode()
	if err != nil {
		return visit, err
	}
	row := &visitor{
		ID: database.ResolveID(input.ID), OrgID: user.OrgID, BadgeCode: badgeCode, Version: 1, CreatedAt: s.Clock.Now(),
		IsWalkIn: optional.GetOrZero(input.IsWalkIn),
	}
	if row.IsWalkIn && user.HasRole(api.RoleHost) {
		return visit, apperror.NewForbidden()
	}
	err = s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := s.applyInput(ctx, user, row, input); err != nil {
			return err
		}
		if err := s.DB.WithContext(ctx).Create(row).Error; err != nil {
			return fmt.Errorf("insert visitor id=%s: %w", row.ID, err)
		}
		if err := s.recordAction(ctx, user, row, action{kind: api.VisitEventKindRegistered, after: row.describeForAudit()}); err != nil {
			return err
		}
		if err := s.sendPass(ctx, row, invitationSubject); err != nil {
			return err
		}
		visit, err = s.finishWrite(ctx, user, row)
		return err
	})
	return visit, err
}

// UpdateVisitor edits a visit that has not begun. A no-show with a new time is expected again.
func (s *Service) UpdateVisitor(ctx context.Context, user identity.User, visitorID uuid.UUID, input api.VisitorInput) (api.Visitor, error) {
	return s.changeVisitor(ctx, user, visitorID, func(ctx context.Context, row *visitor) error {
		if !row.isAwaited() {
			return row.newStateRefusal()
		}
		if err := apperror.CheckVersion("visit", input.Version, row.Version); err != nil {
			return err
		}
		previous := *row
		if err := s.applyInput(ctx, user, row, input); err != nil {
			return err
		}
		row.Version++
		if row.getPass() != previous.getPass() {
			if err := s.replacePass(ctx, row); err != nil {
				return err
			}
		}
		return s.recordAction(ctx, user, row, action{
			kind: api.VisitEventKindUpdated, before: previous.describeForAudit(), after: row.describeForAudit(),
		})
	})
}

// CancelVisitor ends a visit that has not begun.
func (s *Service) CancelVisitor(ctx context.Context, user identity.User, visitorID uuid.UUID) (api.Visitor, error) {
	return s.changeVisitor(ctx, user, visitorID, func(ctx context.Context, row *visitor) error {
		if row.State == api.VisitorStateCancelled {
			return nil
		}
		if !row.isAwaited() {
			return row.newStateRefusal()
		}
		if err := s.withdrawPass(ctx, row); err != nil {
			return err
		}
		row.State, row.ClosedAt = api.VisitorStateCancelled, new(s.Clock.Now())
		return s.recordAction(ctx, user, row, action{kind: api.VisitEventKindCancelled})
	})
}
