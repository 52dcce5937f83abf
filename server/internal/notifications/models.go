package notifications

import (
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/database"
)

// transport is the service that carries a delivery. Each has its own queue and workers.
type transport string

const (
	transportAPNs transport = "apns"
	transportFCM  transport = "fcm"
	transportSMTP transport = "smtp"
	transportSMS  transport = "sms"
)

var (
	transportsByPlatform = map[api.PushPlatform]transport{
		api.PushPlatformIos:     transportAPNs,
		api.PushPlatformAndroid: transportFCM,
	}
	channelsByTransport = map[transport]api.NotificationChannel{
		transportAPNs: api.NotificationChannelPush,
		transportFCM:  api.NotificationChannelPush,
		transportSMTP: api.NotificationChannelEmail,
		transportSMS:  api.NotificationChannelSMS,
	}
)

// notification is one recipient's copy of a message.
type notification struct {
	ID            uuid.UUID
	OrgID         uuid.UUID
	Kind          string
	ReferenceID   uuid.UUID
	UserID        *uuid.UUID
	RecipientName string
	Title         string
	Body          string
	Path          string
	ShownAt       *time.Time
	CreatedAt     time.Time
	ExpiresAt     time.Time
}

// delivery is a notification on its way to one address or phone.
type delivery struct {
	ID              uuid.UUID
	OrgID           uuid.UUID
	NotificationID  uuid.UUID
	Transport       transport
	Address         *string
	SessionID       *uuid.UUID
	EmailCiphertext []byte
	Priority        Priority
	State           api.DeliveryState
	AttemptCount    int
	NextAttemptAt   time.Time
	LastError       *string
	LastFailedAt    *time.Time
}

type pushDevice struct {
	SessionID uuid.UUID        `json:"sessionId" gorm:"primaryKey"`
	Platform  api.PushPlatform `json:"platform"`
	PushToken string           `json:"-"`
	DeviceID  string           `json:"-"`
}

func (n notification) buildDelivery(via transport, priority Priority) delivery {
	return delivery{
		ID: database.NewID(), OrgID: n.OrgID, NotificationID: n.ID, Transport: via, Priority: priority,
		State: api.DeliveryStatePending, NextAttemptAt: n.CreatedAt,
	}
}
