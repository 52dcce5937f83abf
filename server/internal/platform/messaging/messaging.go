// Package messaging sends single messages by SMTP, SMS, APNs and FCM. It neither queues nor retries.
package messaging

import (
	"context"
	"time"

	"github.com/jonboulle/clockwork"

	"lintel/server/internal/platform/config"
)

// Email has an HTML body and its plain text alternative.
type Email struct {
	ToName    string        `json:"toName"`
	ToAddress string        `json:"toAddress"`
	Subject   string        `json:"subject"`
	Text      string        `json:"text"`
	HTML      string        `json:"html"`
	Images    []InlineImage `json:"images"`
}

// InlineImage is a picture that an Email's HTML refers to as "cid:" + Name.
type InlineImage struct {
	Name string `json:"name"`
	PNG  []byte `json:"png"`
}

// SMS is a text message to an E.164 number.
type SMS struct {
	// ID is the same for each attempt, so that the endpoint can drop a repeat.
	ID   string `json:"id"`
	To   string `json:"to"`
	Text string `json:"text"`
}

// PushCategory selects how a phone presents a Push. The values are the app's Android channel IDs.
type PushCategory string

// The categories of push notification.
const (
	PushCategoryDefault PushCategory = "default"
	PushCategoryAlarms  PushCategory = "alarms"
	PushCategoryFire    PushCategory = "fire"
)

// Push is a notification to one phone.
type Push struct {
	PushData
	Token    string       `json:"token"`
	Title    string       `json:"title"`
	Body     string       `json:"body"`
	Category PushCategory `json:"category"`
	// ExpiresAt is when the provider stops trying to reach a phone that is offline.
	ExpiresAt time.Time `json:"expiresAt"`
}

// PushData is what the app receives when a Push is tapped.
type PushData struct {
	NotificationID string `json:"notificationId"`
	Path           string `json:"path"`
}

// EmailSender hands an e-mail to a mail server.
type EmailSender interface {
	SendEmail(ctx context.Context, email Email) error
}

// SmsSender hands a text message to an SMS provider.
type SmsSender interface {
	SendSMS(ctx context.Context, sms SMS) error
}

// PushSender hands a notification to the push service of one platform.
type PushSender interface {
	SendPush(ctx context.Context, push Push) error
}

// Senders holds a nil sender for each service that is not configured.
type Senders struct {
	Email EmailSender
	SMS   SmsSender
	APNs  PushSender
	FCM   PushSender
}

// NewSenders checks cfg and returns the senders that it configures. It makes no connection.
func NewSenders(cfg config.Config, clock clockwork.Clock) (senders Senders, err error) {
	if cfg.SMTP.Host != "" {
		if senders.Email, err = NewSMTPSender(cfg.SMTP); err != nil {
			return Senders{}, err
		}
	}
	client := NewHTTPClient()
	if cfg.SMS.URL != "" {
		if senders.SMS, err = NewHTTPSmsSender(cfg.SMS, client); err != nil {
			return Senders{}, err
		}
	}
	if cfg.APNs.Key != "" {
		if senders.APNs, err = NewAPNsSender(cfg.APNs, client, clock); err != nil {
			return Senders{}, err
		}
	}
	if cfg.FCM.ServiceAccount != "" {
		if senders.FCM, err = NewFCMSender(cfg.FCM, client, clock); err != nil {
			return Senders{}, err
		}
	}
	return senders, nil
}
