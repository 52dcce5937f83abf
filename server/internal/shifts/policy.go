package shifts

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/attendance"
	"lintel/server/internal/audit"
	"lintel/server/internal/live"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/identity"
)

var workedTimeLabels = map[api.WorkedTimeMethod]string{
	api.WorkedTimeMethodFirstInLastOut: "First in to last out",
	api.WorkedTimeMethodPairs:          "Time between each in and out",
}

// GetPolicy returns the organisation's policy.
func (s *Service) GetPolicy(ctx context.Context, orgID uuid.UUID) (api.Policy, error) {
	var policy api.Policy
	if err := s.DB.WithContext(ctx).Table("organisations").Where("id = ?", orgID).Take(&policy).Error; err != nil {
		return policy, fmt.Errorf("read policy org_id=%s: %w", orgID, err)
	}
	return policy, nil
}

// UpdatePolicy stores input. A new worked-time method leaves the days before today as they are.
func (s *Service) UpdatePolicy(ctx context.Context, user identity.User, input api.Policy) (api.Policy, error) {
	updated := input
	updated.Version++
	return updated, s.runScheduleChange(ctx, user.OrgID, func(ctx context.Context) error {
		previous, err := s.GetPolicy(ctx, user.OrgID)
		if err != nil {
			return err
		}
		if previous.Version != input.Version {
			return apperror.NewEditConflict("policy")
		}
		storePolicy := func() error {
			return s.DB.WithContext(ctx).Table("organisations").Where("id = ?", user.OrgID).Select("*").Updates(updated).Error
		}
		if updated.WorkedTimeMethod == previous.WorkedTimeMethod {
			err = storePolicy()
		} else {
			err = s.attendance.ApplyFromToday(ctx, attendance.Scope{OrgID: user.OrgID}, storePolicy)
		}
		if err != nil {
			return fmt.Errorf("update policy org_id=%s: %w", user.OrgID, err)
		}
		s.Hub.Publish(ctx, live.Update{OrgID: user.OrgID, Topic: api.LiveTopicOrganisation})
		return s.audit.RecordChanges(ctx, user, audit.Change{
			Action: "updated", EntityType: "policy", EntityID: user.OrgID, EntityName: "Organisation policy",
			Before: buildPolicyAuditValues(previous), After: buildPolicyAuditValues(updated),
		})
	})
}

func buildPolicyAuditValues(policy api.Policy) map[string]any {
	antiPassbackReset := "Off"
	if policy.AntiPassbackResetHours != nil {
		antiPassbackReset = fmt.Sprintf("After %d h", *policy.AntiPassbackResetHours)
	}
	return map[string]any{"workedTime": workedTimeLabels[policy.WorkedTimeMethod], "antiPassbackReset": antiPassbackReset}
}
