package visitors

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/audit"
	"lintel/server/internal/notifications"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
)

var blocklistEventKinds = []api.VisitEventKind{api.VisitEventKindStopped, api.VisitEventKindOverridden}

type visitEvent struct {
	ID        uuid.UUID
	VisitorID uuid.UUID
	Kind      api.VisitEventKind
	At        time.Time
	ActorName *string
	Note      *string
}

// action is something that a user did to a visit.
type action struct {
	kind api.VisitEventKind
	// at is nil for the current time.
	at   *time.Time
	note *string
	// before and after are for the audit log.
	before, after any
}

// GetVisitActivity returns a visit's timeline and the state of its messages.
func (s *Service) GetVisitActivity(ctx context.Context, user identity.User, visitorID uuid.UUID) (api.VisitActivity, error) {
	var activity api.VisitActivity
	row, err := s.findVisitor(ctx, user, visitorID)
	if err != nil {
		return activity, err
	}
	query := s.DB.WithContext(ctx).Where("visitor_id = ?", visitorID)
	if !user.HasRole(api.RoleAdmin, api.RoleOperator) {
		query = query.Where("kind NOT IN ?", blocklistEventKinds)
	}
	var events []visitEvent
	if err := query.Order("at, id").Find(&events).Error; err != nil {
		return activity, fmt.Errorf("list visit events visitor_id=%s: %w", visitorID, err)
	}
	for _, event := range events {
		activity.Events = append(activity.Events, api.VisitEvent{
			Kind: event.Kind, At: event.At.In(row.location), ActorName: event.ActorName, Note: event.Note,
		})
	}

	outbox := notifications.NewService(s.Dependencies)
	if activity.HostAlert, err = outbox.GetDeliveryStates(ctx, arrivalKind, visitorID); err != nil {
		return activity, err
	}
	passStates, err := outbox.GetDeliveryStates(ctx, passKind, visitorID)
	activity.PassEmail = passStates.Email
	return activity, err
}

// recordAction adds to row's timeline and to the audit log.
func (s *Service) recordAction(ctx context.Context, user identity.User, row *visitor, performed action) error {
	event := visitEvent{
		ID: database.NewID(), VisitorID: row.ID, Kind: performed.kind, At: s.Clock.Now(), ActorName: &user.DisplayName, Note: performed.note,
	}
	if performed.at != nil {
		event.At = *performed.at
	}
	if err := s.DB.WithContext(ctx).Create(&event).Error; err != nil {
		return fmt.Errorf("insert visit event kind=%s visitor_id=%s: %w", performed.kind, row.ID, err)
	}
	return s.auditChange(ctx, user, row, audit.Change{Action: string(performed.kind), Before: performed.before, After: performed.after})
}

func (s *Service) auditChange(ctx context.Context, user identity.User, row *visitor, change audit.Change) error {
	change.EntityType, change.EntityID, change.EntityName, change.SiteID = "visitor", row.ID, row.FullName, &row.SiteID
	return audit.NewService(s.Dependencies).RecordChanges(ctx, user, change)
}
