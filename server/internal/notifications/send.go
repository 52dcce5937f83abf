package notifications

import (
	"context"
	"strings"

	"lintel/server/internal/applink"
	"lintel/server/internal/platform/messaging"
)

var (
	errExpired      = &messaging.SendError{Kind: messaging.FailurePermanent, Summary: "The message was out of date before it could be sent."}
	errSessionEnded = &messaging.SendError{Kind: messaging.FailureUnregistered, Summary: "The phone has signed out."}
)

func (s *Service) sendMessage(ctx context.Context, leased attempt) error {
	if !s.Clock.Now().Before(leased.ExpiresAt) {
		return errExpired
	}
	switch leased.Delivery.Transport {
	case transportAPNs:
		return sendPush(ctx, s.Senders.APNs, leased)
	case transportFCM:
		return sendPush(ctx, s.Senders.FCM, leased)
	case transportSMTP:
		return s.sendEmail(ctx, leased)
	default:
		return s.Senders.SMS.SendSMS(ctx, messaging.SMS{
			ID:   leased.Delivery.ID.String(),
			To:   *leased.Delivery.Address,
			Text: strings.TrimSpace("Lintel: " + leased.Title + "\n" + leased.Body),
		})
	}
}

func sendPush(ctx context.Context, sender messaging.PushSender, leased attempt) error {
	if leased.PushToken == nil {
		return errSessionEnded
	}
	return sender.SendPush(ctx, messaging.Push{
		PushData:  messaging.PushData{NotificationID: leased.Delivery.NotificationID.String(), Path: leased.Path},
		Token:     *leased.PushToken,
		Title:     leased.Title,
		Body:      leased.Body,
		Category:  getPushCategory(leased.Delivery.Priority),
		ExpiresAt: leased.ExpiresAt,
	})
}

func getPushCategory(priority Priority) messaging.PushCategory {
	switch priority {
	case PriorityFire:
		return messaging.PushCategoryFire
	case PriorityAlarm:
		return messaging.PushCategoryAlarms
	default:
		return messaging.PushCategoryDefault
	}
}

func (s *Service) sendEmail(ctx context.Context, leased attempt) error {
	content, err := s.getEmailContent(leased)
	if err != nil {
		return err
	}
	email, err := renderEmail(leased.RecipientName, *leased.Delivery.Address, content)
	if err != nil {
		return err
	}
	return s.Senders.Email.SendEmail(ctx, email)
}

// getEmailContent returns what EnqueueEmails stored, or else the e-mail form of a Notification.
func (s *Service) getEmailContent(leased attempt) (EmailContent, error) {
	if len(leased.Delivery.EmailCiphertext) > 0 {
		return s.decryptContent(leased.Delivery.EmailCiphertext, *leased.Delivery.Address)
	}
	content := EmailContent{Subject: leased.Title, Heading: leased.Title, Paragraphs: []string{leased.Body}}
	if leased.UserID != nil {
		content.Button = &EmailButton{Label: "Open in Lintel", URL: applink.BuildURL(s.Config.PublicURL, leased.Path)}
		content.Footnote = "Choose how Lintel reaches you in the app's Settings."
	}
	return content, nil
}
