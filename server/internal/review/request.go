package review

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/textnorm"
)

// Request holds the columns that the tables leave_requests and punch_corrections share.
type Request struct {
	ID            uuid.UUID
	OrgID         uuid.UUID
	Person        Person `gorm:"embedded;embeddedPrefix:person_"`
	Reason        string
	State         api.ApprovalState
	RequestedBy   uuid.UUID
	CreatedAt     time.Time
	DecidedBy     *uuid.UUID
	DecidedByName string `gorm:"->"`
	DecidedAt     *time.Time
	DecidedSiteID *uuid.UUID
	DecisionNote  *string
}

// Decision is an approval, a rejection or a cancellation.
type Decision struct {
	State api.ApprovalState
	// Note is nil or not blank.
	Note *string
}

// NewDecision trims note, and drops a blank one.
func NewDecision(state api.ApprovalState, note *string) Decision {
	return Decision{State: state, Note: textnorm.TrimOptional(note)}
}

// RequireNote refuses a decision that has no note.
func (d Decision) RequireNote() error {
	if d.Note == nil {
		return apperror.NewFieldError("invalidInput", "note", "Add a note that says why.")
	}
	return nil
}

// NewOwnItemError is the answer to a user who decides an item of their own.
func NewOwnItemError() error {
	return apperror.New(apperror.KindForbidden, "ownRequest", "You can't decide your own request. Another approver has to.")
}

// NewRequest returns a pending request for user's own person, and an approved one for anybody else.
func (s *Service) NewRequest(user identity.User, person Person, clientID *uuid.UUID, reason string) Request {
	request := Request{
		ID: database.ResolveID(clientID), OrgID: user.OrgID, Person: person, Reason: strings.TrimSpace(reason),
		State: api.ApprovalStatePending, RequestedBy: user.ID, CreatedAt: s.Clock.Now(),
	}
	if person.HasApprover(user) {
		request.setDecision(user, Decision{State: api.ApprovalStateApproved}, request.CreatedAt)
	}
	return request
}

// StoreDecision applies user's decision to request and to its row in table.
func (s *Service) StoreDecision(ctx context.Context, user identity.User, table string, request *Request, decision Decision) error {
	request.setDecision(user, decision, s.Clock.Now())
	err := s.DB.WithContext(ctx).Table(table).Where("id = ?", request.ID).Updates(map[string]any{
		"state": request.State, "decided_by": request.DecidedBy, "decided_at": request.DecidedAt,
		"decided_site_id": request.DecidedSiteID, "decision_note": request.DecisionNote,
	}).Error
	if err != nil {
		return fmt.Errorf("store decision table=%s id=%s: %w", table, request.ID, err)
	}
	return nil
}

func (r *Request) setDecision(user identity.User, decision Decision, now time.Time) {
	r.State, r.DecisionNote = decision.State, decision.Note
	r.DecidedBy, r.DecidedByName = &user.ID, user.DisplayName
	r.DecidedAt, r.DecidedSiteID = &now, new(r.Person.SiteID)
}

// CheckDecidable refuses unless user may approve or reject the request, or it has state already.
func (r Request) CheckDecidable(user identity.User, state api.ApprovalState) error {
	// RequestedBy covers an approver whose login has been unlinked from the person since they asked.
	if user.IsPerson(r.Person.ID) || (r.State == api.ApprovalStatePending && r.RequestedBy == user.ID) {
		return NewOwnItemError()
	}
	if r.State != api.ApprovalStatePending && r.State != state {
		return r.newClosedError()
	}
	return nil
}

// CheckCancellable refuses unless user may cancel the request. hasTakenEffect says that it covers
// days that may have been paid, which its own person can then no longer change.
func (r Request) CheckCancellable(user identity.User, hasTakenEffect bool) error {
	isOwn, isApproved := user.IsPerson(r.Person.ID), r.State == api.ApprovalStateApproved
	switch {
	case r.State != api.ApprovalStatePending && !isApproved:
		return r.newClosedError()
	case isOwn && isApproved && hasTakenEffect:
		return apperror.New(apperror.KindConflict, "alreadyInEffect", "This already counts in your attendance. Ask HR to cancel it.")
	case isOwn:
		return nil
	case !r.Person.HasApprover(user):
		return apperror.NewForbidden()
	case !isApproved:
		return apperror.New(apperror.KindConflict, "stillPending", "This request is still pending. Reject it instead.")
	default:
		return nil
	}
}

// BuildCancellation returns user's cancellation of the request. Someone else's needs a note.
func (r Request) BuildCancellation(user identity.User, hasTakenEffect bool, note *string) (Decision, error) {
	decision := NewDecision(api.ApprovalStateCancelled, note)
	if err := r.CheckCancellable(user, hasTakenEffect); err != nil || user.IsPerson(r.Person.ID) {
		return decision, err
	}
	return decision, decision.RequireNote()
}

func (r Request) newClosedError() error {
	return apperror.New(apperror.KindConflict, "alreadyDecided",
		fmt.Sprintf("%s's request has already been %s.", r.Person.Name, r.State))
}

// GetDecision returns nil while the request is pending.
func (r Request) GetDecision() *api.ApprovalDecision {
	if r.DecidedAt == nil {
		return nil
	}
	return &api.ApprovalDecision{UserName: r.DecidedByName, At: r.DecidedAt.In(r.Person.Timezone.Location), Note: r.DecisionNote}
}

// GetRequest lets generic code reach the Request that a row embeds.
func (r Request) GetRequest() Request {
	return r
}
