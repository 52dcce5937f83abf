package notifications

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
)

const maxPopUpCount = 100

// ListPopUps returns user's unexpired notifications that no phone has shown, newest first.
func (s *Service) ListPopUps(ctx context.Context, user identity.User) (api.NotificationList, error) {
	var rows []notification
	err := s.DB.WithContext(ctx).Where("user_id = ? AND expires_at > ? AND shown_at IS NULL", user.ID, s.Clock.Now()).
		Order("created_at DESC, id DESC").Limit(maxPopUpCount).Find(&rows).Error
	if err != nil {
		return api.NotificationList{}, fmt.Errorf("list notifications user_id=%s: %w", user.ID, err)
	}
	items := make([]api.InAppNotification, len(rows))
	for index, row := range rows {
		items[index] = api.InAppNotification{
			ID: row.ID, Kind: row.Kind, Title: row.Title, Body: row.Body, Path: row.Path,
			CreatedAt: row.CreatedAt.In(user.OrgLocation),
		}
	}
	return api.NotificationList{Items: items}, nil
}

// MarkPopUpsShown ignores the IDs of other users' notifications.
func (s *Service) MarkPopUpsShown(ctx context.Context, user identity.User, notificationIDs []uuid.UUID) error {
	err := s.DB.WithContext(ctx).Model(&notification{}).
		Where("id = ANY(?) AND user_id = ? AND shown_at IS NULL", database.NewArray(notificationIDs), user.ID).
		Update("shown_at", s.Clock.Now()).Error
	if err != nil {
		return fmt.Errorf("mark notifications shown user_id=%s: %w", user.ID, err)
	}
	return nil
}
