// Package fakesenders records e-mails, text messages and pushes instead of sending them.
package fakesenders

import (
	"cmp"
	"context"
	"fmt"
	"io"
	"slices"
	"strings"
	"sync"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/messaging"
)

// Recorder implements every sender interface of package messaging.
type Recorder struct {
	console io.Writer

	mutex           sync.Mutex
	emails          []messaging.Email
	sms             []messaging.SMS
	pushes          []messaging.Push
	errorsByChannel map[api.NotificationChannel]error
}

// NewRecorder returns a Recorder that also prints each message to console.
func NewRecorder(console io.Writer) *Recorder {
	return &Recorder{console: console, errorsByChannel: map[api.NotificationChannel]error{}}
}

// FillSenders returns configured with the recorder in place of each nil sender.
func (r *Recorder) FillSenders(configured messaging.Senders) messaging.Senders {
	return messaging.Senders{
		Email: cmp.Or[messaging.EmailSender](configured.Email, r),
		SMS:   cmp.Or[messaging.SmsSender](configured.SMS, r),
		APNs:  cmp.Or[messaging.PushSender](configured.APNs, r),
		FCM:   cmp.Or[messaging.PushSender](configured.FCM, r),
	}
}

// SetError makes each send on channel fail with err, or succeed again when err is nil.
func (r *Recorder) SetError(channel api.NotificationChannel, err error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.errorsByChannel[channel] = err
}

// SendEmail refuses an address under the reserved domain .invalid, as a mail server would.
func (r *Recorder) SendEmail(_ context.Context, email messaging.Email) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if err := r.errorsByChannel[api.NotificationChannelEmail]; err != nil {
		return err
	}
	if strings.HasSuffix(email.ToAddress, ".invalid") {
		return &messaging.SendError{Kind: messaging.FailurePermanent, Summary: "The mail server refused the message (550)."}
	}
	r.emails = append(r.emails, email)
	fmt.Fprintf(r.console, "E-mail to %s: %s\n%s\n", email.ToAddress, email.Subject, email.Text)
	return nil
}

func (r *Recorder) SendSMS(_ context.Context, sms messaging.SMS) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if err := r.errorsByChannel[api.NotificationChannelSMS]; err != nil {
		return err
	}
	r.sms = append(r.sms, sms)
	fmt.Fprintf(r.console, "SMS to %s: %s\n", sms.To, sms.Text)
	return nil
}

func (r *Recorder) SendPush(_ context.Context, push messaging.Push) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if err := r.errorsByChannel[api.NotificationChannelPush]; err != nil {
		return err
	}
	r.pushes = append(r.pushes, push)
	fmt.Fprintf(r.console, "Push: %s: %s\n", push.Title, push.Body)
	return nil
}

// ListEmails returns the recorded e-mails, oldest first.
func (r *Recorder) ListEmails() []messaging.Email {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.emails)
}

// ListSMS returns the recorded text messages, oldest first.
func (r *Recorder) ListSMS() []messaging.SMS {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.sms)
}

// ListPushes returns the recorded pushes, oldest first.
func (r *Recorder) ListPushes() []messaging.Push {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.pushes)
}
