package ingest

import (
	"crypto/sha256"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/credentialkey"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/optional"
	"lintel/server/internal/platform/sitetime"
	"lintel/server/internal/rules"
)

const maxLiveAge = 10 * time.Second

// A flagged time is clamped to a range that every client can format in every time zone.
var (
	minStoredTime = time.Date(1970, 1, 1, 0, 0, 0, 0, time.UTC)
	maxStoredTime = time.Date(2200, 1, 1, 0, 0, 0, 0, time.UTC)
)

// event is one posted event on its way to a door_events row.
type event struct {
	doorEvent
	input    *api.GatewayEvent
	matchKey string
	context  *eventContext

	// err refuses this event alone.
	err error
	// original is the stored event, or the earlier one in the batch, that this one duplicates.
	original *doorEvent
}

func newEvent(input *api.GatewayEvent, siteID uuid.UUID, now time.Time, hmacKey string) *event {
	e := &event{input: input, doorEvent: doorEvent{
		ID:            database.NewID(),
		SiteID:        siteID,
		SequenceEpoch: optional.GetOrZero(input.SequenceEpoch),
		DeviceSeq:     input.DeviceSeq,
		At:            sitetime.GetEarlier(sitetime.GetLater(input.At, minStoredTime), maxStoredTime).UTC().Truncate(time.Microsecond),
		ReceivedAt:    now.UTC().Truncate(time.Microsecond),
		Type:          input.Type,
		ClockFlag:     rules.CheckEventClock(input.At, now),
	}}
	if e.ClockFlag != "" {
		// Under an implausible time the event would appear in no list or report.
		e.ReportedAt, e.At = e.At, e.ReceivedAt
	}
	if e.isSwipe() {
		e.CredentialKind = optional.GetOrZero(input.CredentialKind)
		e.matchKey = buildMatchKey(input, hmacKey)
	}
	return e
}

func buildMatchKey(swipe *api.GatewayEvent, hmacKey string) string {
	return credentialkey.Build(optional.GetOrZero(swipe.CredentialKind), optional.GetOrZero(swipe.CredentialValue), hmacKey)
}

// setContext fills the fields that depend on the event's door and credential.
func (e *event) setContext(context *eventContext) {
	e.context, e.DoorID = context, context.DoorID
	if e.DoorID == uuid.Nil {
		e.err = errUnknownReader
		return
	}
	if !e.isSwipe() {
		return
	}
	e.CredentialID, e.PersonID = context.CredentialID, context.PersonID
	if e.CredentialID == uuid.Nil && e.CredentialKind != api.CredentialKindPIN {
		e.CredentialValue = strings.TrimSpace(optional.GetOrZero(e.input.CredentialValue))
	}
	if context.Driver == api.DriverZktecoAdms {
		e.RecordKey = e.buildRecordKey()
	}
	e.IsAlternating = context.DirectionMode == rules.DirectionModeAlternate
	if context.DirectionMode == rules.DirectionModeReported && e.input.Direction == nil {
		e.err = errMissingDirection
	}
	if e.input.Result != nil {
		e.setDecision(e.getEnforcingDecider(), rules.AccessDecision{
			Result:       rules.AccessResult(*e.input.Result),
			DenialReason: rules.DenialReason(optional.GetOrZero(e.input.DenialReason)),
			Warning:      rules.AccessWarning(optional.GetOrZero(e.input.Warning)),
		})
	}
}

// buildRecordKey holds nothing of a PIN, and only a digest of another credential, because PostgreSQL
// logs the key that violates a unique index.
func (e *event) buildRecordKey() string {
	credential := string(e.CredentialKind)
	if e.CredentialKind != api.CredentialKindPIN {
		credential += ":" + e.matchKey
	}
	digest := sha256.Sum256([]byte(credential))
	return fmt.Sprintf("%d:%x", e.input.At.UnixMilli(), digest[:8])
}

// getEnforcingDecider returns who decided an event that arrived with its result.
func (e *event) getEnforcingDecider() api.AccessDecider {
	if reported := e.input.DecidedBy; reported != nil && *reported != api.AccessDeciderServer {
		return *reported
	}
	if e.context.Driver.IsStandalone() {
		return api.AccessDeciderDevice
	}
	return api.AccessDeciderGateway
}

func (e *event) setDecision(decider api.AccessDecider, decision rules.AccessDecision) {
	e.DecidedBy, e.Result = decider, decision.Result
	if e.Result == rules.AccessGranted {
		e.Warning = decision.Warning
	} else {
		e.DenialReason = decision.DenialReason
	}
	e.IsPunch = e.countsAsPunch(e.context.IsPerimeter)
}

func (e *doorEvent) countsAsPunch(isPerimeter bool) bool {
	return e.Result == rules.AccessGranted && isPerimeter && e.PersonID != uuid.Nil && e.ClockFlag == ""
}

func (e *event) isSwipe() bool {
	return e.Type == api.DoorEventTypeSwipe
}

func (e *event) isGrant() bool {
	return e.Result == rules.AccessGranted || e.Type == api.DoorEventTypeExitRequest
}

func (e *event) needsDecision() bool {
	return e.isSwipe() && e.Result == ""
}

// isLive reports whether the event is happening now, as opposed to being part of a backlog.
func (e *event) isLive(now time.Time) bool {
	return e.ClockFlag == "" && now.Sub(e.At) <= maxLiveAge
}

func (e *event) shouldUnlock(now time.Time) bool {
	return e.original == nil && e.DecidedBy == api.AccessDeciderServer && e.Result == rules.AccessGranted && e.isLive(now)
}

func (e *event) buildResult(now time.Time) api.GatewayEventResult {
	if e.err != nil {
		return buildErrorResult(e.DeviceSeq, e.err)
	}
	stored := &e.doorEvent
	if e.original != nil {
		stored = e.original
	}
	return api.GatewayEventResult{
		DeviceSeq:    e.DeviceSeq,
		IsDuplicate:  e.original != nil,
		ShouldUnlock: e.shouldUnlock(now),
		Result:       optional.OmitZero(api.AccessResult(stored.Result)),
		DenialReason: optional.OmitZero(api.DenialReason(stored.DenialReason)),
		Warning:      optional.OmitZero(api.AccessWarning(stored.Warning)),
		ClockFlag:    optional.OmitZero(api.ClockFlag(stored.ClockFlag)),
	}
}
