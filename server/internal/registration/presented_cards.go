package registration

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/identity"
)

const (
	// presentedCardLifetime keeps a phone that was asleep from registering cards that nobody watched.
	presentedCardLifetime = 30 * time.Second
	// maxEventAge leaves out a backlog that a reader uploads, and allows for a slow device clock.
	maxEventAge = 2 * time.Minute
)

// ListPresentedCards returns the cards that a door's reader has just read, oldest first.
func (s *Service) ListPresentedCards(ctx context.Context, admin identity.User, doorID uuid.UUID, since *time.Time) (api.PresentedCardList, error) {
	now := s.Clock.Now()
	list := api.PresentedCardList{CheckedAt: now.In(admin.OrgLocation)}
	var doorCount int64
	err := s.DB.WithContext(ctx).Table("doors").Where("id = ? AND org_id = ? AND deleted_at IS NULL", doorID, admin.OrgID).Count(&doorCount).Error
	if err != nil {
		return list, fmt.Errorf("find door_id=%s: %w", doorID, err)
	}
	if doorCount == 0 {
		return list, apperror.NewNotFound("door")
	}

	receivedAfter := now.Add(-presentedCardLifetime)
	if since != nil && since.After(receivedAfter) {
		receivedAfter = *since
	}
	err = s.DB.WithContext(ctx).Table("door_events").
		Select("door_events.id AS event_id, coalesce(credential_value, credentials.value) AS card_number").
		Joins("LEFT JOIN credentials ON credentials.id = door_events.credential_id").
		Where("door_id = ? AND type = 'swipe' AND credential_kind = 'card' AND clock_flag IS NULL", doorID).
		Where("at > ? AND received_at > ?", now.Add(-maxEventAge), receivedAfter).
		Order("received_at, device_seq").Scan(&list.Items).Error
	if err != nil {
		return list, fmt.Errorf("list presented cards door_id=%s: %w", doorID, err)
	}
	return list, nil
}
