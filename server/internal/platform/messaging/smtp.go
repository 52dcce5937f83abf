package messaging

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"slices"
	"time"

	"github.com/wneessen/go-mail"

	"lintel/server/internal/platform/config"
)

var optionsBySecurity = map[string]mail.Option{
	"starttls": mail.WithTLSPolicy(mail.TLSMandatory),
	"tls":      mail.WithSSL(),
	"none":     mail.WithTLSPolicy(mail.NoTLS),
}

// SMTPSender opens one connection for each e-mail.
type SMTPSender struct {
	host    string
	from    *netmail.Address
	options []mail.Option
}

// NewSMTPSender checks cfg and returns a sender.
func NewSMTPSender(cfg config.SMTP) (*SMTPSender, error) {
	from, err := netmail.ParseAddress(cfg.From)
	if err != nil {
		return nil, fmt.Errorf("SMTP_FROM must be an e-mail address, got %q", cfg.From)
	}
	securityOption, found := optionsBySecurity[cfg.Security]
	if !found {
		return nil, fmt.Errorf("SMTP_SECURITY must be starttls, tls or none, got %q", cfg.Security)
	}
	options := []mail.Option{securityOption, mail.WithPort(cfg.Port), mail.WithoutNoop(), mail.WithoutRset()}
	if cfg.Username != "" {
		options = append(options,
			mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover), mail.WithUsername(cfg.Username), mail.WithPassword(cfg.Password))
	}
	if _, err := mail.NewClient(cfg.Host, options...); err != nil {
		return nil, fmt.Errorf("SMTP_HOST=%s SMTP_PORT=%d: %w", cfg.Host, cfg.Port, err)
	}
	return &SMTPSender{host: cfg.Host, from: from, options: options}, nil
}

// SendEmail implements EmailSender.
func (s *SMTPSender) SendEmail(ctx context.Context, email Email) error {
	message, err := s.buildMessage(email)
	if err != nil {
		return err
	}
	// go-mail applies ctx only to dialling, and its timeout to each later stage.
	timeout := SendTimeout
	if deadline, hasDeadline := ctx.Deadline(); hasDeadline {
		timeout = time.Until(deadline)
	}
	client, err := mail.NewClient(s.host, append(slices.Clone(s.options), mail.WithTimeout(timeout))...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	if err := client.DialWithContext(ctx); err != nil {
		return &SendError{Summary: "The server couldn't connect or sign in to the mail server.", Cause: err}
	}
	// A failed QUIT is ignored: the message has been accepted, and must not be sent again.
	defer client.Close()
	return classifySMTPError(client.Send(message))
}

func (s *SMTPSender) buildMessage(email Email) (*mail.Msg, error) {
	recipient, err := netmail.ParseAddress(email.ToAddress)
	if err != nil {
		return nil, &SendError{Kind: FailurePermanent, Summary: "The e-mail address isn't valid.", Cause: err}
	}
	recipient.Name = email.ToName

	message := mail.NewMsg(mail.WithNoDefaultUserAgent())
	message.FromMailAddress(s.from)
	message.ToMailAddress(recipient)
	message.Subject(email.Subject)
	message.SetGenHeader("Auto-Submitted", "auto-generated")
	message.SetBodyString(mail.TypeTextPlain, email.Text)
	message.AddAlternativeString(mail.TypeTextHTML, email.HTML)
	for _, image := range email.Images {
		if err := message.EmbedReader(image.Name, bytes.NewReader(image.PNG)); err != nil {
			return nil, fmt.Errorf("embed image name=%s: %w", image.Name, err)
		}
	}
	return message, nil
}

func classifySMTPError(err error) error {
	const firstPermanentCode = 500
	if err == nil {
		return nil
	}
	reply, found := errors.AsType[*mail.SendError](err)
	if !found || reply.ErrorCode() == 0 {
		return &SendError{Summary: "The mail server didn't answer.", Cause: err}
	}
	sendError := &SendError{Summary: fmt.Sprintf("The mail server refused the message (%d).", reply.ErrorCode()), Cause: err}
	if reply.ErrorCode() >= firstPermanentCode {
		sendError.Kind = FailurePermanent
	}
	return sendError
}
