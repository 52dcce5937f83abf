package visitors

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/audit"
	"lintel/server/internal/live"
	"lintel/server/internal/notifications"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
)

const erasureBatchSize = 1000

// GetVisitorPolicy returns the retention period of user's organisation.
func (s *Service) GetVisitorPolicy(ctx context.Context, user identity.User) (api.VisitorPolicy, error) {
	var policy api.VisitorPolicy
	err := s.DB.WithContext(ctx).Table("organisations").Select("visitor_retention_days AS retention_days").
		Where("id = ?", user.OrgID).Scan(&policy).Error
	if err != nil {
		return policy, fmt.Errorf("read visitor policy org_id=%s: %w", user.OrgID, err)
	}
	return policy, nil
}

// UpdateVisitorPolicy sets the retention period, which EraseExpiredDetails then applies.
func (s *Service) UpdateVisitorPolicy(ctx context.Context, user identity.User, policy api.VisitorPolicy) (api.VisitorPolicy, error) {
	return policy, s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		previous, err := s.GetVisitorPolicy(ctx, user)
		if err != nil {
			return err
		}
		err = s.DB.WithContext(ctx).Table("organisations").Where("id = ?", user.OrgID).
			Update("visitor_retention_days", policy.RetentionDays).Error
		if err != nil {
			return fmt.Errorf("update visitor policy org_id=%s: %w", user.OrgID, err)
		}
		s.Hub.Publish(ctx, live.Update{OrgID: user.OrgID, Topic: api.LiveTopicOrganisation})
		return audit.NewService(s.Dependencies).RecordChanges(ctx, user, audit.Change{
			Action: "updated", EntityType: "visitorPolicy", EntityID: user.OrgID, EntityName: "Visitor data retention",
			Before: previous, After: policy,
		})
	})
}

// EraseExpiredDetails is a periodic job. It erases the contact details, photo and messages of each
// visit that ended longer ago than its organisation's retention period.
func (s *Service) EraseExpiredDetails(ctx context.Context) error {
	for {
		var erasedCount int
		err := s.DB.RunInTransaction(ctx, func(ctx context.Context) (err error) {
			erasedCount, err = s.eraseBatch(ctx)
			return err
		})
		if err != nil || erasedCount < erasureBatchSize {
			return err
		}
	}
}

func (s *Service) eraseBatch(ctx context.Context) (int, error) {
	var erased []*visitor
	err := s.DB.WithContext(ctx).Raw(`
		UPDATE visitors SET phone = NULL, email = NULL, photo_id = NULL, erased_at = @now
		WHERE id = ANY(ARRAY(
			SELECT expired.id FROM organisations, LATERAL (
				SELECT id FROM visitors
				WHERE org_id = organisations.id AND list_name = 'history' AND erased_at IS NULL
					AND state_at <= CAST(@now AS timestamptz) - make_interval(days => visitor_retention_days)
				ORDER BY state_at LIMIT @batchSize FOR NO KEY UPDATE SKIP LOCKED
			) AS expired
			WHERE visitor_retention_days IS NOT NULL LIMIT @batchSize))
		RETURNING id, org_id, site_id, host_person_id`,
		map[string]any{"now": s.Clock.Now(), "batchSize": erasureBatchSize}).Scan(&erased).Error
	if err != nil {
		return 0, fmt.Errorf("erase visitor details: %w", err)
	}
	visitorIDs := make([]uuid.UUID, len(erased))
	for index, row := range erased {
		visitorIDs[index] = row.ID
		s.publishChange(ctx, row)
	}
	if err := s.DB.WithContext(ctx).Delete(&visitorPhoto{}, "visitor_id = ANY(?)", database.NewArray(visitorIDs)).Error; err != nil {
		return 0, fmt.Errorf("erase visitor photos visitor_count=%d: %w", len(erased), err)
	}
	return len(erased), notifications.NewService(s.Dependencies).DeleteNotifications(ctx, visitorIDs)
}
