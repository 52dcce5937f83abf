package messaging

// FailureKind says what to do about a SendError.
type FailureKind int

// The kinds of failure.
const (
	// FailureTemporary may succeed on a later attempt.
	FailureTemporary FailureKind = iota
	// FailurePermanent fails again until the message or the settings change.
	FailurePermanent
	// FailureUnregistered means that the push token is no longer valid.
	FailureUnregistered
)

// SendError is a failed attempt. Neither Summary nor Cause holds a credential or a push token.
type SendError struct {
	Kind FailureKind
	// Summary is shown to admins; Cause is only logged.
	Summary string
	Cause   error
}

func (e *SendError) Error() string {
	if e.Cause == nil {
		return e.Summary
	}
	return e.Summary + " " + e.Cause.Error()
}

func (e *SendError) Unwrap() error {
	return e.Cause
}
