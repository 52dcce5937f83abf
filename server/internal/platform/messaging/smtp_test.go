package messaging_test

import (
	"context"
	"io"
	"mime"
	"net"
	"net/mail"
	"strings"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/platform/config"
	"lintel/server/internal/platform/messaging"
)

var passEmail = messaging.Email{
	ToName: "Dana Wu", ToAddress: "dana@example.com", Subject: "Your visit", Text: "Plain body", HTML: "<p>HTML body</p>",
	Images: []messaging.InlineImage{{Name: "image.png", PNG: []byte("barcode")}},
}

type receivedEmail struct {
	recipients []string
	source     string
}

// mailbox is the session of a real SMTP server on loopback.
type mailbox struct {
	recipientError error
	recipients     []string
	received       chan receivedEmail
}

func (m *mailbox) Mail(string, *smtp.MailOptions) error { return nil }

func (m *mailbox) Rcpt(address string, _ *smtp.RcptOptions) error {
	m.recipients = append(m.recipients, address)
	return m.recipientError
}

func (m *mailbox) Data(reader io.Reader) error {
	source, err := io.ReadAll(reader)
	m.received <- receivedEmail{recipients: m.recipients, source: string(source)}
	return err
}

func (m *mailbox) Reset() {}

func (m *mailbox) Logout() error { return nil }

func listenOnLoopback(t *testing.T) (net.Listener, config.SMTP) {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	port := listener.Addr().(*net.TCPAddr).Port
	return listener, config.SMTP{Host: "127.0.0.1", Port: port, Security: "none", From: "Lintel <lintel@example.com>"}
}

func startMailServer(t *testing.T, recipientError error) (config.SMTP, <-chan receivedEmail) {
	t.Helper()
	listener, cfg := listenOnLoopback(t)
	received := make(chan receivedEmail, 1)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &mailbox{recipientError: recipientError, received: received}, nil
	}))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { server.Close() })
	return cfg, received
}

func newSMTPSender(t *testing.T, cfg config.SMTP) *messaging.SMTPSender {
	t.Helper()
	sender, err := messaging.NewSMTPSender(cfg)
	require.NoError(t, err)
	return sender
}

func TestEmailArrivesWithBothBodiesAndItsImage(t *testing.T) {
	cfg, received := startMailServer(t, nil)

	require.NoError(t, newSMTPSender(t, cfg).SendEmail(t.Context(), passEmail))

	source := (<-received).source
	const encodedImage = "YmFyY29kZQ=="
	for _, expectedPart := range []string{"multipart/related", "Plain body", "<p>HTML body</p>", "Content-Id: <image.png>", encodedImage} {
		require.Contains(t, source, expectedPart)
	}
}

func TestMarkupAndLineBreaksInHeadersStayText(t *testing.T) {
	cfg, received := startMailServer(t, nil)
	const name = "Zoë \"Z\" <b>Wu</b>\r\nBcc: eve@example.com"
	email := passEmail
	email.ToName, email.Subject = name, name

	require.NoError(t, newSMTPSender(t, cfg).SendEmail(t.Context(), email))

	delivered := <-received
	require.Equal(t, []string{"dana@example.com"}, delivered.recipients)
	message, err := mail.ReadMessage(strings.NewReader(delivered.source))
	require.NoError(t, err)
	require.Empty(t, message.Header.Get("Bcc"))
	recipients, err := message.Header.AddressList("To")
	require.NoError(t, err)
	require.Equal(t, []*mail.Address{{Name: name, Address: "dana@example.com"}}, recipients)
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	require.NoError(t, err)
	require.Equal(t, name, subject)
}

func TestSMTPRepliesAreClassified(t *testing.T) {
	for code, expectedKind := range map[int]messaging.FailureKind{451: messaging.FailureTemporary, 550: messaging.FailurePermanent} {
		cfg, _ := startMailServer(t, &smtp.SMTPError{Code: code, Message: "refused"})

		requireFailureKind(t, expectedKind, newSMTPSender(t, cfg).SendEmail(t.Context(), passEmail))
	}
}

func TestSTARTTLSNeverFallsBackToPlainText(t *testing.T) {
	cfg, received := startMailServer(t, nil)
	cfg.Security = "starttls"

	require.ErrorContains(t, newSMTPSender(t, cfg).SendEmail(t.Context(), passEmail), "STARTTLS")

	require.Empty(t, received)
}

func TestMailServerThatNeverAnswersTimesOut(t *testing.T) {
	_, cfg := listenOnLoopback(t)
	ctx, cancel := context.WithTimeout(t.Context(), 100*time.Millisecond)
	defer cancel()

	require.ErrorContains(t, newSMTPSender(t, cfg).SendEmail(ctx, passEmail), "timeout")
}
