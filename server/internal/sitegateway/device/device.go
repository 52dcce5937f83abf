// Package device is the contract between the site gateway and its device drivers.
package device

import (
	"context"
	"time"
)

// Door is a door that a device serves.
type Door struct {
	ID       string
	ReaderID string
}

// Device is one physical controller or terminal.
type Device struct {
	ID       string
	Address  string
	Username string
	Password string
	// Location is the time zone of the device's wall clock.
	Location *time.Location
	// HistoryStart is the time of the oldest record to read when there is no cursor.
	HistoryStart time.Time
	// Doors has at least one element.
	Doors []Door
}

// Driver implements one device protocol. Its methods are safe for concurrent use.
type Driver interface {
	// ParseDeviceID returns the physical device's identifier. Doors that share it share a Device.
	ParseDeviceID(readerID string) (string, error)
	// Run delivers the records after the sink's cursor, then new ones, until ctx is done or the
	// device fails. The gateway calls it again after a failure.
	Run(ctx context.Context, target Device, sink Sink) error
	// Download delivers every record since target.HistoryStart, and never unlocks a door.
	Download(ctx context.Context, target Device, sink HistorySink, reportProgress func(recordCount int)) error
}

// Unlocker is implemented by drivers that can release a lock.
type Unlocker interface {
	// UnlockDoor sends nothing to the device once ctx is done.
	UnlockDoor(ctx context.Context, target Device, door Door) error
}

// HistorySink receives the records that a device has stored.
type HistorySink interface {
	// Now returns the server's time.
	Now() time.Time
	// StoreEvents returns once events and cursor are durable, together. The cursor is any
	// JSON-encodable value; nil keeps the stored one. Storing an event twice is harmless.
	StoreEvents(ctx context.Context, events []Event, cursor any) error
	// ReportBadRecord logs and counts a record that could not be parsed.
	ReportBadRecord(err error)
}

// Sink is the gateway as seen by the driver of one device.
type Sink interface {
	HistorySink
	// LoadCursor decodes the stored cursor into cursor, and leaves it unchanged if there is none.
	LoadCursor(cursor any) error
	// DecideSwipe stores a swipe whose holder is waiting at the door, and calls unlock on a grant.
	DecideSwipe(ctx context.Context, swipe Event, cursor any, unlock func(context.Context) error) error
	// ReportContact records that the device answered. clockDrift is nil if its clock is unknown.
	ReportContact(clockDrift *time.Duration)
	// ReportFault records why the device does not work.
	ReportFault(fault Fault)
}

// Fault is a cause of failure that an administrator can act on. Run may return one, wrapped; any
// other error counts as FaultUnreachable.
type Fault string

// The values are those of the API's DeviceFault.
const (
	FaultUnreachable      Fault = "unreachable"
	FaultUnauthorised     Fault = "unauthorised"
	FaultMisconfigured    Fault = "misconfigured"
	FaultWrongAddress     Fault = "wrongAddress"
	FaultUnsupportedMode  Fault = "unsupportedMode"
	FaultListenerDisabled Fault = "listenerDisabled"
)

func (f Fault) Error() string {
	return "device fault " + string(f)
}
