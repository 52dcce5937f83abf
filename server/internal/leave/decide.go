package leave

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/review"
)

// DecideRequests approves or rejects every one of the requests, or none.
func (s *Service) DecideRequests(ctx context.Context, user identity.User, ids []uuid.UUID, decision review.Decision) error {
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		requests, err := s.lockRequests(ctx, user, ids...)
		if err != nil {
			return err
		}
		for _, request := range requests {
			if err := s.decideRequest(ctx, user, request, decision); err != nil {
				return err
			}
		}
		return nil
	})
}

func (s *Service) decideRequest(ctx context.Context, user identity.User, request countedRequest, decision review.Decision) error {
	if err := request.CheckDecidable(user, decision.State); err != nil || request.State == decision.State {
		return err
	}
	if decision.State == api.ApprovalStateApproved {
		if err := s.checkApproval(ctx, user, request); err != nil {
			return err
		}
	}
	return s.storeDecision(ctx, user, &request, decision)
}

// checkApproval checks request against approved leave only. If the quota no longer covers all of a
// person's pending requests, the approver chooses which of them it goes to.
func (s *Service) checkApproval(ctx context.Context, user identity.User, request countedRequest) error {
	usage, err := s.readQuotaUsage(ctx, request.Person.ID, request.FromDate.Year(), request.ToDate.Year())
	if err != nil {
		return err
	}
	approved := slices.DeleteFunc(usage, func(other countedRequest) bool { return other.State != api.ApprovalStateApproved })
	if refusal := approved.findRefusal(user, request); refusal != nil {
		return refusal
	}
	return nil
}

// CancelRequest returns a pending or approved request's days to the quota.
func (s *Service) CancelRequest(ctx context.Context, user identity.User, requestID uuid.UUID, note *string) (cancelled api.LeaveRequest, err error) {
	err = s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		requests, err := s.lockRequests(ctx, user, requestID)
		if err != nil {
			return err
		}
		request := requests[0]
		decision, err := request.BuildCancellation(user, request.hasStarted(s.Clock.Now()), note)
		if err != nil {
			return err
		}
		err = s.storeDecision(ctx, user, &request, decision)
		cancelled = request.toAPI(user, s.Clock.Now())
		return err
	})
	return cancelled, err
}

func (s *Service) lockRequests(ctx context.Context, user identity.User, ids ...uuid.UUID) ([]countedRequest, error) {
	rows, err := review.LockRequests[leaveRequest](ctx, s.review, user, ids...)
	if err != nil {
		return nil, err
	}
	return s.countRequests(ctx, rows...)
}

func (s *Service) storeDecision(ctx context.Context, user identity.User, request *countedRequest, decision review.Decision) error {
	if err := s.review.StoreDecision(ctx, user, request.TableName(), &request.Request, decision); err != nil {
		return err
	}
	return s.applyState(ctx, user, *request)
}

// applyState brings attendance in line with request's stored state, and announces that state.
func (s *Service) applyState(ctx context.Context, user identity.User, request countedRequest) error {
	if request.State == api.ApprovalStateApproved || request.State == api.ApprovalStateCancelled {
		if err := s.attendance.RecomputeDates(ctx, []uuid.UUID{request.Person.ID}, request.FromDate, request.ToDate); err != nil {
			return err
		}
	}
	return s.review.AnnounceEvent(ctx, user, review.Event{
		Kind: api.ApprovalKindLeave, ItemID: request.ID, Person: request.Person,
		Decision: review.Decision{State: request.State, Note: request.DecisionNote},
		Summary:  fmt.Sprintf("%s, %s", request.formatDates(), formatDays(request.days.Sum())),
		Path:     "requests/" + request.Person.ID.String(),
		AuditValues: map[string]any{
			"leaveType": request.leaveType.Name, "days": request.days.Sum(),
			"firstDay": request.FromDate.Format(time.DateOnly), "lastDay": request.ToDate.Format(time.DateOnly),
		},
	})
}
