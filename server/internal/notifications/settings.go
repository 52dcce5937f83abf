package notifications

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"lintel/server/internal/api"
	"lintel/server/internal/audit"
	"lintel/server/internal/live"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/phone"
)

type notificationPreference struct {
	UserID uuid.UUID `json:"-" gorm:"primaryKey"`
	Push   bool      `json:"push"`
	Email  bool      `json:"email"`
	SMS    bool      `json:"sms"`
}

// GetSettings returns user's chosen channels, and the channels that the server has.
func (s *Service) GetSettings(ctx context.Context, user identity.User) (api.NotificationSettings, error) {
	recipients, err := s.listRecipients(ctx, user.OrgID, Audience{UserIDs: []uuid.UUID{user.ID}})
	if err != nil {
		return api.NotificationSettings{}, err
	}
	if len(recipients) == 0 {
		return api.NotificationSettings{}, apperror.NewNotFound("user")
	}
	stored := recipients[0]
	settings := api.NotificationSettings{
		Push: stored.UsesPush, Email: stored.UsesEmail, SMS: stored.UsesSMS,
		CanSendEmail: s.hasSender(transportSMTP), CanSendSMS: s.hasSender(transportSMS),
	}
	if stored.Phone != nil {
		settings.Phone = new(phone.Format(*stored.Phone))
	}
	for _, platform := range []api.PushPlatform{api.PushPlatformIos, api.PushPlatformAndroid} {
		if s.hasSender(transportsByPlatform[platform]) {
			settings.PushPlatforms = append(settings.PushPlatforms, platform)
		}
	}
	return settings, nil
}

// UpdateSettings changes the channels that input names, and keeps the others.
func (s *Service) UpdateSettings(ctx context.Context, user identity.User, input api.NotificationSettingsInput) (api.NotificationSettings, error) {
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := s.DB.WithContext(ctx).Exec("SELECT FROM users WHERE id = ? FOR NO KEY UPDATE", user.ID).Error; err != nil {
			return fmt.Errorf("lock user_id=%s: %w", user.ID, err)
		}
		stored, err := s.GetSettings(ctx, user)
		if err != nil {
			return err
		}
		before := notificationPreference{UserID: user.ID, Push: stored.Push, Email: stored.Email, SMS: stored.SMS}
		after := notificationPreference{
			UserID: user.ID,
			Push:   *cmp.Or(input.Push, &stored.Push),
			Email:  *cmp.Or(input.Email, &stored.Email),
			SMS:    *cmp.Or(input.SMS, &stored.SMS),
		}
		if after == before {
			return nil
		}
		if err := s.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&after).Error; err != nil {
			return fmt.Errorf("store notification preferences user_id=%s: %w", user.ID, err)
		}
		s.Hub.Publish(ctx, live.Update{OrgID: user.OrgID, Topic: api.LiveTopicUsers, UserID: user.ID})
		return audit.NewService(s.Dependencies).RecordChanges(ctx, user, audit.Change{
			Action: "notificationsChanged", EntityType: "user", EntityID: user.ID, EntityName: user.DisplayName,
			Before: before, After: after,
		})
	})
	if err != nil {
		return api.NotificationSettings{}, err
	}
	return s.GetSettings(ctx, user)
}
