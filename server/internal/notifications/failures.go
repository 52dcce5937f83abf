package notifications

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lintel/server/internal/api"
	"lintel/server/internal/audit"
	"lintel/server/internal/live"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/pagination"
	"lintel/server/internal/platform/phone"
)

type failedDelivery struct {
	Delivery      delivery `gorm:"embedded"`
	RecipientName string
	Title         string
	ExpiresAt     time.Time
}

// ListFailedDeliveries returns a page of the unsent deliveries that have had a failed attempt.
func (s *Service) ListFailedDeliveries(ctx context.Context, admin identity.User, params api.ListFailedDeliveriesParams) (api.FailedDeliveryList, error) {
	request, err := pagination.ParseRequest[uuid.UUID](params.Limit, params.Cursor)
	if err != nil {
		return api.FailedDeliveryList{}, err
	}
	query := s.queryFailedDeliveries(ctx, admin.OrgID)
	if request.After != nil {
		query = query.Where("deliveries.id < ?", *request.After)
	}
	var rows []failedDelivery
	if err := query.Order("deliveries.id DESC").Limit(request.QueryLimit()).Find(&rows).Error; err != nil {
		return api.FailedDeliveryList{}, fmt.Errorf("list failed deliveries org_id=%s: %w", admin.OrgID, err)
	}
	rows, nextCursor, err := pagination.TrimPage(request, rows, func(row failedDelivery) uuid.UUID { return row.Delivery.ID })
	items := make([]api.FailedDelivery, len(rows))
	for index, row := range rows {
		items[index] = row.toAPI(admin, s.Clock.Now())
	}
	return api.FailedDeliveryList{Items: items, NextCursor: nextCursor}, err
}

// RetryDelivery starts the attempts of a failed delivery again. One that is still retrying is unchanged.
func (s *Service) RetryDelivery(ctx context.Context, admin identity.User, deliveryID uuid.UUID) (api.FailedDelivery, error) {
	var row failedDelivery
	err := s.queryFailedDeliveries(ctx, admin.OrgID).Take(&row, "deliveries.id = ?", deliveryID).Error
	if err != nil {
		return api.FailedDelivery{}, database.TranslateError(err, "message", deliveryID)
	}
	now := s.Clock.Now()
	if row.getStatus(now) == api.FailedDeliveryStatusExpired {
		return api.FailedDelivery{}, apperror.New(apperror.KindConflict, "messageExpired", "This message is too old to send.")
	}
	err = s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		result := s.DB.WithContext(ctx).Model(&delivery{ID: deliveryID}).Where("state = 'failed'").
			Updates(map[string]any{"state": api.DeliveryStatePending, "attempt_count": 0, "next_attempt_at": now})
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		s.Hub.Publish(ctx, live.Update{OrgID: admin.OrgID, Topic: api.LiveTopicNotifications})
		return audit.NewService(s.Dependencies).RecordChanges(ctx, admin, audit.Change{
			Action: "retried", EntityType: "message", EntityID: deliveryID, EntityName: row.Title,
			After: map[string]string{"recipient": row.RecipientName},
		})
	})
	if err != nil {
		return api.FailedDelivery{}, fmt.Errorf("retry delivery id=%s: %w", deliveryID, err)
	}
	row.Delivery.State = api.DeliveryStatePending
	return row.toAPI(admin, now), nil
}

func (s *Service) queryFailedDeliveries(ctx context.Context, orgID uuid.UUID) *gorm.DB {
	return s.DB.WithContext(ctx).Table("deliveries").Select("deliveries.*, recipient_name, title, expires_at").
		Joins("JOIN notifications ON notifications.id = notification_id").
		Where("deliveries.org_id = ? AND last_error IS NOT NULL", orgID)
}

func (r failedDelivery) getStatus(now time.Time) api.FailedDeliveryStatus {
	switch {
	case !now.Before(r.ExpiresAt):
		return api.FailedDeliveryStatusExpired
	case r.Delivery.State == api.DeliveryStatePending:
		return api.FailedDeliveryStatusRetrying
	default:
		return api.FailedDeliveryStatusFailed
	}
}

func (r failedDelivery) toAPI(admin identity.User, now time.Time) api.FailedDelivery {
	address := r.Delivery.Address
	if r.Delivery.Transport == transportSMS {
		address = new(phone.Format(*address))
	}
	return api.FailedDelivery{
		ID:            r.Delivery.ID,
		Channel:       channelsByTransport[r.Delivery.Transport],
		RecipientName: r.RecipientName,
		Address:       address,
		Title:         r.Title,
		Status:        r.getStatus(now),
		AttemptCount:  r.Delivery.AttemptCount,
		Error:         *r.Delivery.LastError,
		FailedAt:      r.Delivery.LastFailedAt.In(admin.OrgLocation),
	}
}
