package notifications

import (
	"context"
	"fmt"

	"gorm.io/gorm/clause"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/identity"
)

// RegisterDevice stores a push token on user's session. The token leaves any other session, so a
// shared phone gets only the notifications of the user who is signed in on it.
func (s *Service) RegisterDevice(ctx context.Context, user identity.User, input api.PushDeviceInput) error {
	device := pushDevice{SessionID: user.SessionID, Platform: input.Platform, PushToken: input.PushToken, DeviceID: input.DeviceID}
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		lock := s.DB.WithContext(ctx).Exec("SELECT FROM sessions WHERE id = ? FOR NO KEY UPDATE", user.SessionID)
		if lock.Error != nil || lock.RowsAffected == 0 {
			return lock.Error
		}
		if err := s.UnregisterDevice(ctx, user); err != nil {
			return err
		}
		return s.DB.WithContext(ctx).Clauses(clause.OnConflict{
			Columns:   []clause.Column{{Name: "push_token"}},
			DoUpdates: clause.AssignmentColumns([]string{"session_id", "platform", "device_id"}),
		}).Create(&device).Error
	})
	if err != nil {
		return fmt.Errorf("store push device user_id=%s: %w", user.ID, err)
	}
	return nil
}

// UnregisterDevice removes the push token of user's session.
func (s *Service) UnregisterDevice(ctx context.Context, user identity.User) error {
	if err := s.DB.WithContext(ctx).Delete(&pushDevice{SessionID: user.SessionID}).Error; err != nil {
		return fmt.Errorf("delete push device user_id=%s: %w", user.ID, err)
	}
	return nil
}
