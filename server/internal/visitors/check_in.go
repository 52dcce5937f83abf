package visitors

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/notifications"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/textnorm"
)

const arrivalKind = "visitorArrived"

// CheckInVisitor admits a visitor and tells the host. A blocklist stop is committed, then refused.
func (s *Service) CheckInVisitor(ctx context.Context, user identity.User, visitorID uuid.UUID, input api.VisitorCheckInInput) (api.Visitor, error) {
	outcome := api.VisitorScreeningOutcomeClear
	visit, err := s.changeVisitor(ctx, user, visitorID, func(ctx context.Context, row *visitor) (err error) {
		if row.State == api.VisitorStateOnSite {
			return nil
		}
		if err := s.moveToSite(ctx, user, row, input.SiteID); err != nil {
			return err
		}
		outcome, err = s.enforceBlocklist(ctx, user, row, textnorm.TrimOptional(input.OverrideNote))
		if err != nil || outcome != api.VisitorScreeningOutcomeClear {
			return err
		}
		if !input.IDConfirmed {
			return apperror.NewFieldError("idNotConfirmed", "idConfirmed", "Confirm the visitor's ID to check them in.")
		}
		row.State, row.CheckInAt, row.ErasedAt = api.VisitorStateOnSite, new(s.Clock.Now()), nil
		if err := s.recordAction(ctx, user, row, action{kind: api.VisitEventKindCheckedIn}); err != nil {
			return err
		}
		return s.notifyHost(ctx, row)
	})
	switch {
	case err != nil:
		return visit, err
	case outcome == api.VisitorScreeningOutcomeDenied:
		return visit, apperror.New(apperror.KindInvalid, "blocklistDenied", "Do not admit this visitor. Their entry is denied.")
	case outcome == api.VisitorScreeningOutcomeReview:
		return visit, apperror.New(apperror.KindInvalid, "blocklistReview",
			"This visitor partly matches the blocklist. Deny entry, or add a note to continue.")
	default:
		return visit, nil
	}
}

// CheckOutVisitor ends a visit at reportedAt, the time on a phone that was offline, or else now.
func (s *Service) CheckOutVisitor(ctx context.Context, user identity.User, visitorID uuid.UUID, reportedAt *time.Time) (api.Visitor, error) {
	return s.changeVisitor(ctx, user, visitorID, func(ctx context.Context, row *visitor) error {
		if row.State == api.VisitorStateCheckedOut {
			return nil
		}
		if row.State != api.VisitorStateOnSite {
			return row.newStateRefusal()
		}
		checkOutAt := s.Clock.Now()
		if reportedAt != nil && reportedAt.After(row.StateAt) && reportedAt.Before(checkOutAt) {
			checkOutAt = *reportedAt
		}
		row.State, row.CheckOutAt = api.VisitorStateCheckedOut, &checkOutAt
		return s.recordAction(ctx, user, row, action{kind: api.VisitEventKindCheckedOut, at: &checkOutAt})
	})
}

func (s *Service) notifyHost(ctx context.Context, row *visitor) error {
	description := row.FullName
	if row.Company != nil {
		description += " from " + *row.Company
	}
	return notifications.NewService(s.Dependencies).EnqueueNotification(ctx, notifications.Notification{
		OrgID: row.OrgID, Kind: arrivalKind, ReferenceID: row.ID,
		Audience: notifications.Audience{PersonIDs: []uuid.UUID{row.HostPersonID}},
		Title:    "Your visitor has arrived",
		Body:     fmt.Sprintf("%s checked in at %s at %s.", description, row.SiteName, row.CheckInAt.In(row.location).Format("15:04")),
		Path:     "visitors/" + row.ID.String(),
	})
}
