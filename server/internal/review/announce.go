package review

import (
	"context"
	"fmt"
	"maps"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/audit"
	"lintel/server/internal/live"
	"lintel/server/internal/notifications"
	"lintel/server/internal/platform/identity"
)

var namesByKind = map[api.ApprovalKind]struct{ entityType, title, objectPhrase string }{
	api.ApprovalKindLeave:      {"leaveRequest", "Leave", "leave"},
	api.ApprovalKindCorrection: {"correction", "Punch correction", "a punch correction"},
	api.ApprovalKindOvertime:   {"overtime", "Overtime", "overtime"},
}

// Event says that an item was created or changed its state.
type Event struct {
	Decision
	Kind   api.ApprovalKind
	ItemID uuid.UUID
	Person Person
	// Summary appears on lock screens, so it holds neither a reason nor a type of leave.
	Summary string
	// AuditValues describes the item to an admin.
	AuditValues map[string]any
	// Path is the app screen on which the person sees the result.
	Path string
}

// AnnounceEvent audits user's change, updates open screens, and notifies the other party.
func (s *Service) AnnounceEvent(ctx context.Context, user identity.User, event Event) error {
	for _, topic := range []api.LiveTopic{api.LiveTopicApprovals, api.LiveTopicAttendance} {
		s.Hub.Publish(ctx, live.Update{OrgID: user.OrgID, SiteID: event.Person.SiteID, PersonID: event.Person.ID, Topic: topic})
	}
	if err := audit.NewService(s.Dependencies).RecordChanges(ctx, user, event.buildAuditChange()); err != nil {
		return err
	}
	if user.IsPerson(event.Person.ID) {
		return s.notifyApprovers(ctx, user, event)
	}
	return s.notifyPerson(ctx, user, event)
}

func (e Event) buildAuditChange() audit.Change {
	action, values := string(e.State), maps.Clone(e.AuditValues)
	if e.State == api.ApprovalStatePending {
		action = "created"
	}
	if e.Note != nil {
		values["note"] = *e.Note
	}
	return audit.Change{
		Action: action, EntityType: namesByKind[e.Kind].entityType, EntityID: e.ItemID, EntityName: e.Person.Name,
		SiteID: &e.Person.SiteID, After: values,
	}
}

func (s *Service) notifyApprovers(ctx context.Context, user identity.User, event Event) error {
	verb := "requested"
	if event.State == api.ApprovalStateCancelled {
		verb = "cancelled"
	}
	return notifications.NewService(s.Dependencies).EnqueueNotification(ctx, notifications.Notification{
		OrgID: user.OrgID, Kind: "approvalRequested", ReferenceID: event.ItemID,
		Audience: notifications.Audience{Roles: approverRoles, SiteID: event.Person.SiteID, ExcludedUserID: user.ID},
		Title:    fmt.Sprintf("%s %s %s", event.Person.Name, verb, namesByKind[event.Kind].objectPhrase),
		Body:     event.Summary,
		Path:     event.getApproverScreen() + "?kind=" + string(event.Kind),
	})
}

func (e Event) getApproverScreen() string {
	if e.State == api.ApprovalStatePending {
		return "approvals"
	}
	return "past-decisions"
}

// notifyPerson skips a person who signs in as an operator: that role sees no leave or attendance.
func (s *Service) notifyPerson(ctx context.Context, user identity.User, event Event) error {
	var operatorCount int64
	err := s.DB.WithContext(ctx).Table("users").
		Where("person_id = ? AND role = ?", event.Person.ID, api.RoleOperator).Count(&operatorCount).Error
	if err != nil {
		return fmt.Errorf("read role person_id=%s: %w", event.Person.ID, err)
	}
	if operatorCount > 0 {
		return nil
	}
	return notifications.NewService(s.Dependencies).EnqueueNotification(ctx, notifications.Notification{
		OrgID: user.OrgID, Kind: "approvalDecided", ReferenceID: event.ItemID,
		Audience: notifications.Audience{PersonIDs: []uuid.UUID{event.Person.ID}},
		Title:    event.formatOutcome(),
		Body:     event.Summary,
		Path:     event.Path,
	})
}

func (e Event) formatOutcome() string {
	if e.Kind == api.ApprovalKindOvertime && e.State == api.ApprovalStateCancelled {
		return "Overtime is being reviewed again"
	}
	return fmt.Sprintf("%s %s", namesByKind[e.Kind].title, e.State)
}
