package notifications

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/live"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/textnorm"
)

// Priority orders the deliveries of one transport, highest first.
type Priority int

// The priorities. PriorityFire is pushed even to a user who has turned push off.
const (
	PriorityBulk Priority = iota - 1
	PriorityNormal
	PriorityAlarm
	PriorityFire
)

const (
	notificationLifetime = 24 * time.Hour
	// alarmLifetime keeps an old alarm from being taken for a new one.
	alarmLifetime = time.Hour

	// These limits, in characters, keep a push under the 4,096 bytes that APNs and FCM accept.
	maxTitleLength = 150
	maxBodyLength  = 500
)

// Notification is a short message that users get as a pop-up and on their chosen channels.
type Notification struct {
	OrgID uuid.UUID
	// Kind, such as "visitorArrived", and ReferenceID, such as the visitor's ID, identify the cause.
	Kind        string
	ReferenceID uuid.UUID
	Audience    Audience
	Title       string
	Body        string
	// Path is the app screen that the notification opens, such as "alarms/<id>".
	Path     string
	Priority Priority
	// ForcedChannels are used whatever each user has chosen.
	ForcedChannels []api.NotificationChannel
	// MinInterval drops the notification if one with its Kind and ReferenceID is more recent than that.
	MinInterval time.Duration
}

// EnqueueNotification stores message in ctx's transaction. It is sent once that has committed.
func (s *Service) EnqueueNotification(ctx context.Context, message Notification) error {
	if isRepeat, err := s.isWithinMinInterval(ctx, message); err != nil || isRepeat {
		return err
	}
	recipients, err := s.listRecipients(ctx, message.OrgID, message.Audience)
	if err != nil {
		return err
	}
	now := s.Clock.Now()
	rows := make([]notification, len(recipients))
	var deliveries []delivery
	for index, to := range recipients {
		rows[index] = notification{
			ID: database.NewID(), OrgID: message.OrgID, Kind: message.Kind, ReferenceID: message.ReferenceID,
			UserID: to.UserID, RecipientName: to.Name, Path: message.Path,
			Title: formatLine(message.Title, maxTitleLength), Body: formatLine(message.Body, maxBodyLength),
			CreatedAt: now, ExpiresAt: now.Add(message.getLifetime()),
		}
		deliveries = append(deliveries, s.buildDeliveries(message, rows[index], to)...)
		if to.UserID != nil {
			s.Hub.Publish(ctx, live.Update{OrgID: message.OrgID, Topic: api.LiveTopicNotifications, UserID: *to.UserID})
		}
	}
	return s.insertRows(ctx, rows, deliveries)
}

func (n Notification) getLifetime() time.Duration {
	if n.Priority >= PriorityAlarm {
		return alarmLifetime
	}
	return notificationLifetime
}

func (n Notification) forcesChannel(channel api.NotificationChannel) bool {
	isFirePush := n.Priority == PriorityFire && channel == api.NotificationChannelPush
	return isFirePush || slices.Contains(n.ForcedChannels, channel)
}

func (s *Service) isWithinMinInterval(ctx context.Context, message Notification) (bool, error) {
	if message.MinInterval == 0 {
		return false, nil
	}
	var recentCount int64
	err := s.DB.WithContext(ctx).Model(&notification{}).
		Where("reference_id = ? AND kind = ?", message.ReferenceID, message.Kind).
		Where("created_at > ?", s.Clock.Now().Add(-message.MinInterval)).Count(&recentCount).Error
	if err != nil {
		return false, fmt.Errorf("count recent notifications kind=%s: %w", message.Kind, err)
	}
	return recentCount > 0, nil
}

func (s *Service) buildDeliveries(message Notification, row notification, to recipient) []delivery {
	var deliveries []delivery
	addDelivery := func(via transport, isChosen bool, address *string, sessionID *uuid.UUID) {
		if s.hasSender(via) && (isChosen || message.forcesChannel(channelsByTransport[via])) {
			added := row.buildDelivery(via, message.Priority)
			added.Address, added.SessionID = address, sessionID
			deliveries = append(deliveries, added)
		}
	}
	for _, device := range to.Devices {
		addDelivery(transportsByPlatform[device.Platform], to.UsesPush, nil, &device.SessionID)
	}
	addDelivery(transportSMTP, to.UsesEmail, &to.Email, nil)
	if to.Phone != nil {
		addDelivery(transportSMS, to.UsesSMS, to.Phone, nil)
	}
	return deliveries
}

func (s *Service) insertRows(ctx context.Context, rows []notification, deliveries []delivery) error {
	if len(rows) == 0 {
		return nil
	}
	if err := s.DB.WithContext(ctx).Create(&rows).Error; err != nil {
		return fmt.Errorf("insert notifications kind=%s: %w", rows[0].Kind, err)
	}
	if len(deliveries) == 0 {
		return nil
	}
	if err := s.DB.WithContext(ctx).Create(&deliveries).Error; err != nil {
		return fmt.Errorf("insert deliveries kind=%s: %w", rows[0].Kind, err)
	}
	return nil
}

// formatLine returns text on one line of at most maxLength characters.
func formatLine(text string, maxLength int) string {
	characters := []rune(textnorm.CollapseWhiteSpace(text))
	if len(characters) > maxLength {
		return string(characters[:maxLength-1]) + "…"
	}
	return string(characters)
}
