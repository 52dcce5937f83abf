package notifications

import (
	"cmp"
	"context"
	"crypto/cipher"
	"fmt"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/google/uuid"

	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/messaging"
	"lintel/server/internal/platform/secret"
)

const defaultEmailLifetime = 7 * 24 * time.Hour

// Email is a message to one address, which need not be a user's.
type Email struct {
	OrgID uuid.UUID
	// Kind and ReferenceID are as in Notification.
	Kind        string
	ReferenceID uuid.UUID
	ToName      string
	ToAddress   string
	// Content is stored encrypted, except for its Subject.
	Content  EmailContent
	Priority Priority
	// Lifetime is how long the e-mail is worth sending. The default is 7 days.
	Lifetime time.Duration
}

// EnqueueEmails stores emails in ctx's transaction. It does nothing unless CanSendEmail.
func (s *Service) EnqueueEmails(ctx context.Context, emails ...Email) error {
	if !s.CanSendEmail() {
		return nil
	}
	contentCipher, err := s.newContentCipher()
	if err != nil {
		return err
	}
	now := s.Clock.Now()
	rows := make([]notification, len(emails))
	deliveries := make([]delivery, len(emails))
	for index, email := range emails {
		plaintext, err := json.Marshal(email.Content)
		if err != nil {
			return fmt.Errorf("encode e-mail kind=%s: %w", email.Kind, err)
		}
		rows[index] = notification{
			ID: database.NewID(), OrgID: email.OrgID, Kind: email.Kind, ReferenceID: email.ReferenceID,
			RecipientName: email.ToName, Title: formatLine(email.Content.Subject, maxTitleLength),
			CreatedAt: now, ExpiresAt: now.Add(cmp.Or(email.Lifetime, defaultEmailLifetime)),
		}
		deliveries[index] = rows[index].buildDelivery(transportSMTP, email.Priority)
		deliveries[index].Address = &email.ToAddress
		// With the address as additional data, editing the row cannot redirect a password link.
		deliveries[index].EmailCiphertext = contentCipher.Seal(nil, nil, plaintext, []byte(email.ToAddress))
	}
	return s.insertRows(ctx, rows, deliveries)
}

func (s *Service) decryptContent(ciphertext []byte, toAddress string) (EmailContent, error) {
	contentCipher, err := s.newContentCipher()
	if err != nil {
		return EmailContent{}, err
	}
	plaintext, err := contentCipher.Open(nil, nil, ciphertext, []byte(toAddress))
	if err != nil {
		return EmailContent{}, &messaging.SendError{
			Kind: messaging.FailurePermanent, Summary: "The server's key changed after this e-mail was written.", Cause: err,
		}
	}
	var content EmailContent
	err = json.Unmarshal(plaintext, &content)
	return content, err
}

func (s *Service) newContentCipher() (cipher.AEAD, error) {
	return secret.NewCipher(s.Config.CredentialHMACKey, "outbox e-mails")
}
