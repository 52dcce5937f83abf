package notifications

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lintel/server/internal/platform/database"
)

const retentionPeriod = 30 * 24 * time.Hour

// CancelNotifications withdraws the unsent deliveries and unshown pop-ups with this kind and referenceID.
func (s *Service) CancelNotifications(ctx context.Context, kind string, referenceID uuid.UUID) error {
	return s.expireNotifications(ctx, gorm.Expr("reference_id = ? AND kind = ?", referenceID, kind))
}

// CancelUserNotifications is CancelNotifications for everything that is addressed to one user.
func (s *Service) CancelUserNotifications(ctx context.Context, userID uuid.UUID) error {
	return s.expireNotifications(ctx, gorm.Expr("user_id = ?", userID))
}

func (s *Service) expireNotifications(ctx context.Context, condition clause.Expr) error {
	now := s.Clock.Now()
	err := s.DB.WithContext(ctx).Exec(`
		WITH expired AS (UPDATE notifications SET expires_at = ? WHERE expires_at > ? AND ? RETURNING id)
		DELETE FROM deliveries WHERE notification_id IN (SELECT id FROM expired) AND state <> 'sent'`,
		now, now, condition).Error
	if err != nil {
		return fmt.Errorf("cancel notifications: %w", err)
	}
	return nil
}

// DeleteNotifications erases every notification about referenceIDs, with its names and addresses.
func (s *Service) DeleteNotifications(ctx context.Context, referenceIDs []uuid.UUID) error {
	if err := s.DB.WithContext(ctx).Delete(&notification{}, "reference_id = ANY(?)", database.NewArray(referenceIDs)).Error; err != nil {
		return fmt.Errorf("delete notifications reference_count=%d: %w", len(referenceIDs), err)
	}
	return nil
}

// DeleteOldNotifications is a periodic job.
func (s *Service) DeleteOldNotifications(ctx context.Context) error {
	return s.DB.WithContext(ctx).Delete(&notification{}, "created_at < ?", s.Clock.Now().Add(-retentionPeriod)).Error
}
