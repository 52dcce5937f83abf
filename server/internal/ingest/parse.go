package ingest

import (
	"errors"
	"strings"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/optional"
	"lintel/server/internal/platform/parallel"
	"lintel/server/internal/platform/validation"
)

const invalidInputCode = "invalidInput"

var (
	errUnknownReader = apperror.NewFieldError("unknownReader", "readerId",
		"readerId: No door at this gateway's site has this reader.")
	errMissingDirection = newMissingFieldError("direction")
)

type parsedEvent struct {
	event api.GatewayEvent
	err   error
}

func parseEvents(documents []jsontext.Value) []parsedEvent {
	return parallel.Map(documents, func(data jsontext.Value) parsedEvent {
		event, err := parseEvent(data)
		return parsedEvent{event, err}
	})
}

// parseEvent checks everything about one event that does not depend on its door.
func parseEvent(data []byte) (api.GatewayEvent, error) {
	var event api.GatewayEvent
	if err := validation.DecodeJSON(data, &event); err != nil {
		return event, err
	}
	if err := validation.ValidateBody(&event, data); err != nil {
		return event, err
	}
	if event.Type != api.DoorEventTypeSwipe {
		return event, nil
	}
	if event.CredentialKind == nil {
		return event, newMissingFieldError("credentialKind")
	}
	// A gateway never spools a PIN, so it uploads an offline denial without one.
	isDecidedPIN := *event.CredentialKind == api.CredentialKindPIN && event.Result != nil
	if strings.TrimSpace(optional.GetOrZero(event.CredentialValue)) == "" && !isDecidedPIN {
		return event, newMissingFieldError("credentialValue")
	}
	return event, nil
}

// parseDeviceSeq returns the deviceSeq of an invalid event, or 0 when that field is unreadable too.
func parseDeviceSeq(data []byte) int64 {
	var event struct {
		DeviceSeq int64 `json:"deviceSeq"`
	}
	if err := json.Unmarshal(data, &event); err != nil {
		return 0
	}
	return event.DeviceSeq
}

func newMissingFieldError(field string) error {
	return apperror.NewFieldError(invalidInputCode, field, field+": This is required for a swipe.")
}

func buildErrorResult(deviceSeq int64, err error) api.GatewayEventResult {
	body := api.ErrorBody{Code: invalidInputCode, Message: err.Error()}
	if refusal, found := errors.AsType[*apperror.Error](err); found && refusal.FieldErrors != nil {
		body.Code, body.FieldErrors = refusal.Code, &refusal.FieldErrors
	}
	return api.GatewayEventResult{DeviceSeq: deviceSeq, Error: &body}
}
