package device

import "time"

// The string types in this file hold the API's values.
type (
	// EventType is what happened at a door.
	EventType string
	// Direction is the side of the door that a swipe came from.
	Direction string
	// CredentialKind tells how to look up a credential value.
	CredentialKind string
	// Result is the outcome of a swipe.
	Result string
)

// Event types, directions, credential kinds and results that drivers report.
const (
	EventSwipe       EventType = "swipe"
	EventDoorOpened  EventType = "doorOpened"
	EventDoorClosed  EventType = "doorClosed"
	EventExitRequest EventType = "exitRequest"
	EventFire        EventType = "fire"
	EventTamper      EventType = "tamper"

	DirectionIn  Direction = "in"
	DirectionOut Direction = "out"

	CredentialCard      CredentialKind = "card"
	CredentialBiometric CredentialKind = "biometric"

	ResultGranted            Result = "granted"
	ResultDeniedRestricted   Result = "deniedRestricted"
	ResultDeniedAntipassback Result = "deniedAntipassback"
	ResultDeniedInterlock    Result = "deniedInterlock"
	ResultUnknownCredential  Result = "unknownCredential"
)

// Event is one record of a device.
//
// DoorID, WallTime and Sequence identify it. All three come from the record itself, so it has the
// same identity however and by whichever gateway it is read, and a restarted counter collides
// with nothing.
type Event struct {
	DoorID   string   `json:"doorId"`
	WallTime WallTime `json:"wallTime"`
	// Sequence is the device's record number or, if it has none, any number that tells apart the
	// records of one second.
	Sequence int64 `json:"sequence"`

	At   time.Time `json:"at"`
	Type EventType `json:"type"`

	// The remaining fields describe a swipe. Direction is empty if the device reports none.
	Direction       Direction      `json:"direction,omitempty"`
	CredentialKind  CredentialKind `json:"credentialKind,omitempty"`
	CredentialValue string         `json:"credentialValue,omitempty"`
	Result          Result         `json:"result,omitempty"`
}

// IsAlarmInput reports whether the event may overtake the backlog.
func (e Event) IsAlarmInput() bool {
	return e.Type == EventFire || e.Type == EventTamper
}
