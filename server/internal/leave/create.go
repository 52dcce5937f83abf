package leave

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm/clause"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/identity"
)

// PreviewRequest returns what CreateRequest would count, and why it would refuse.
func (s *Service) PreviewRequest(ctx context.Context, user identity.User, input api.LeaveRequestInput) (api.LeavePreview, error) {
	request, usage, err := s.prepareRequest(ctx, user, input)
	if refusal, isRefusal := errors.AsType[*apperror.Error](err); isRefusal && refusal.Kind == apperror.KindInvalid {
		return api.LeavePreview{Refusal: &refusal.Message}, nil
	}
	if err != nil {
		return api.LeavePreview{}, err
	}
	preview := api.LeavePreview{Days: request.days.Sum(), Years: usage.listYears(request)}
	if refusal := usage.findRefusal(user, request); refusal != nil {
		preview.Refusal = &refusal.Message
	}
	return preview, nil
}

// CreateRequest adds a pending request for user's own person, or approved leave for someone else.
func (s *Service) CreateRequest(ctx context.Context, user identity.User, input api.LeaveRequestInput) (created api.LeaveRequest, err error) {
	person, err := s.review.GetPerson(ctx, user, input.PersonID)
	if err != nil {
		return created, err
	}
	err = s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := s.attendance.LockPeople(ctx, person.ID); err != nil {
			return err
		}
		request, usage, err := s.prepareRequest(ctx, user, input)
		if err != nil {
			return err
		}
		if refusal := usage.findRefusal(user, request); refusal != nil {
			return refusal
		}
		if err := s.DB.WithContext(ctx).Create(&request.leaveRequest).Error; err != nil {
			return fmt.Errorf("insert leave request id=%s: %w", request.ID, err)
		}
		created = request.toAPI(user, s.Clock.Now())
		return s.applyState(ctx, user, request)
	})
	return created, err
}

// prepareRequest returns the unsaved request, and the person's other leave in its years.
func (s *Service) prepareRequest(ctx context.Context, user identity.User, input api.LeaveRequestInput) (countedRequest, quotaUsage, error) {
	person, err := s.review.GetPerson(ctx, user, input.PersonID)
	if err != nil {
		return countedRequest{}, nil, err
	}
	row := leaveRequest{
		Request:     s.review.NewRequest(user, person, input.ID, input.Reason),
		LeaveTypeID: input.LeaveTypeID, FromDate: input.From.Time, ToDate: input.To.Time, HalfDay: input.HalfDay,
	}
	if err := row.validateDates(s.Clock.Now()); err != nil {
		return countedRequest{}, nil, err
	}
	if _, err := s.lockType(ctx, user.OrgID, input.LeaveTypeID, clause.LockingStrengthShare); err != nil {
		return countedRequest{}, nil, err
	}
	return s.countWithUsage(ctx, row)
}

// countWithUsage returns row's days, and the stored leave of its person in its years.
func (s *Service) countWithUsage(ctx context.Context, row leaveRequest) (countedRequest, quotaUsage, error) {
	requests, err := s.countRequests(ctx, row)
	if err != nil {
		return countedRequest{}, nil, err
	}
	usage, err := s.readQuotaUsage(ctx, row.Person.ID, row.FromDate.Year(), row.ToDate.Year())
	return requests[0], usage, err
}
