package ingest

import (
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/rules"
)

// In these rows a zero value stands for NULL. The json tags name the columns for database.JSONRows.

type doorEvent struct {
	ID              uuid.UUID           `json:"id"`
	SiteID          uuid.UUID           `json:"site_id"`
	DoorID          uuid.UUID           `json:"door_id"`
	SequenceEpoch   int64               `json:"sequence_epoch"`
	DeviceSeq       int64               `json:"device_seq"`
	At              time.Time           `json:"at"`
	ReceivedAt      time.Time           `json:"received_at"`
	ReportedAt      time.Time           `json:"reported_at,omitzero"`
	Type            api.DoorEventType   `json:"type"`
	Direction       rules.Direction     `json:"direction,omitzero"`
	CredentialKind  api.CredentialKind  `json:"credential_kind,omitzero"`
	CredentialValue string              `json:"credential_value,omitzero"`
	CredentialID    uuid.UUID           `json:"credential_id,omitzero"`
	PersonID        uuid.UUID           `json:"person_id,omitzero"`
	Result          rules.AccessResult  `json:"result,omitzero"`
	DenialReason    rules.DenialReason  `json:"denial_reason,omitzero"`
	Warning         rules.AccessWarning `json:"warning,omitzero"`
	DecidedBy       api.AccessDecider   `json:"decided_by,omitzero"`
	RecordKey       string              `json:"record_key,omitzero"`
	ClockFlag       rules.ClockFlag     `json:"clock_flag,omitzero"`
	IsPunch         bool                `json:"is_punch"`
	IsAlternating   bool                `json:"is_alternating"`
}

type presenceState struct {
	SiteID              uuid.UUID `json:"site_id"`
	PersonID            uuid.UUID `json:"person_id"`
	Inside              bool      `json:"inside"`
	LastDoorID          uuid.UUID `json:"last_door_id"`
	LastAt              time.Time `json:"last_at"`
	IsAntiPassbackReset bool      `json:"is_anti_passback_reset"`
}

type doorState struct {
	DoorID          uuid.UUID     `json:"door_id"`
	SensorState     api.DoorState `json:"sensor_state"`
	SensorChangedAt time.Time     `json:"sensor_changed_at,omitzero"`
	OpenedAt        time.Time     `json:"opened_at,omitzero"`
	HeldCheckAt     time.Time     `json:"held_check_at,omitzero"`
	ReservedAt      time.Time     `json:"reserved_at,omitzero"`

	IsOffline       bool      `json:"-"`
	LastHeartbeatAt time.Time `json:"-"`
	InterlockGroup  string    `json:"-"`
	HeldOpenSec     int       `json:"-"`
}
