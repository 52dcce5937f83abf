// Package apperror defines the refusals that services return. Their messages are shown to users;
// any other error is logged and answered with a generic message.
package apperror

import (
	"errors"
	"fmt"
)

// Kind selects the HTTP status of an Error.
type Kind int

// The kinds of refusal.
const (
	KindInvalid Kind = iota
	KindUnauthenticated
	KindForbidden
	KindNotFound
	KindConflict
	KindTooLarge
	KindRateLimited
)

// Error is a refusal with a stable Code for programs and a Message for users.
type Error struct {
	Kind        Kind
	Code        string
	Message     string
	FieldErrors map[string]string
}

func (e *Error) Error() string {
	return e.Message
}

// New returns a refusal that concerns no single field.
func New(kind Kind, code, message string) *Error {
	return &Error{Kind: kind, Code: code, Message: message}
}

// NewFieldError returns a refusal of one input field, which forms show beside that field.
func NewFieldError(code, field, message string) *Error {
	return &Error{Kind: KindInvalid, Code: code, Message: message, FieldErrors: map[string]string{field: message}}
}

// NewNotFound is the answer both for a missing row and for one outside the caller's scope.
func NewNotFound(entityName string) *Error {
	return New(KindNotFound, "notFound", fmt.Sprintf("We couldn't find that %s.", entityName))
}

// NewForbidden is the answer to an operation that the caller's role may not use.
func NewForbidden() *Error {
	return New(KindForbidden, "forbidden", "Your role doesn't allow this.")
}

// NewEditConflict is the answer to an edit that is based on an outdated version.
func NewEditConflict(entityName string) *Error {
	return New(KindConflict, "editConflict", fmt.Sprintf(
		"Someone else changed this %s while you were editing. Open it again to see their changes.", entityName))
}

// HasKind reports whether err is a refusal of the given kind.
func HasKind(err error, kind Kind) bool {
	refusal, found := errors.AsType[*Error](err)
	return found && refusal.Kind == kind
}
