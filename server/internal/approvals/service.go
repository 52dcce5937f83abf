package approvals

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lintel/server/internal/api"
	"lintel/server/internal/corrections"
	"lintel/server/internal/leave"
	"lintel/server/internal/platform"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/review"
)

// maxCount keeps counting cheap for an organisation that leaves its overtime undecided.
const maxCount = 1000

// Service counts and decides pending items of every kind, and manages overtime decisions.
type Service struct {
	platform.Dependencies
	review *review.Service
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{Dependencies: deps, review: review.NewService(deps)}
}

// CountPending returns how many items of each kind wait for user's decision, up to maxCount.
func (s *Service) CountPending(ctx context.Context, user identity.User) (counts api.ApprovalCounts, err error) {
	buildCount := func(query *gorm.DB) *gorm.DB {
		return s.DB.WithContext(ctx).Table("(?) AS pending", query.Select("1").Limit(maxCount)).Select("count(*)")
	}
	err = s.DB.WithContext(ctx).Raw("SELECT (?) AS leave, (?) AS correction, (?) AS overtime",
		buildCount(s.review.QueryPending(ctx, user, "leave_requests")),
		buildCount(s.review.QueryPending(ctx, user, "punch_corrections")),
		buildCount(s.review.QueryEachSite(ctx, user, s.queryPendingDays(ctx, user).Limit(maxCount))),
	).Scan(&counts).Error
	if err != nil {
		return counts, fmt.Errorf("count pending approvals user_id=%s: %w", user.ID, err)
	}
	return counts, nil
}

// DecideItems approves or rejects every one of input's items, or none.
func (s *Service) DecideItems(ctx context.Context, user identity.User, input api.ApprovalDecisionInput) error {
	decision := review.NewDecision(api.ApprovalState(input.Outcome), input.Note)
	if input.Kind == api.ApprovalKindOvertime {
		return s.decideOvertime(ctx, user, input.IDs, decision)
	}
	ids := make([]uuid.UUID, len(input.IDs))
	for index, text := range input.IDs {
		if err := ids[index].UnmarshalText([]byte(text)); err != nil {
			return apperror.NewNotFound("request")
		}
	}
	if input.Kind == api.ApprovalKindLeave {
		return leave.NewService(s.Dependencies).DecideRequests(ctx, user, ids, decision)
	}
	return corrections.NewService(s.Dependencies).DecideCorrections(ctx, user, ids, decision)
}
