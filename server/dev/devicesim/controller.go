// Package devicesim simulates door controllers and terminals on loopback sockets. It follows the
// published protocols and has not been compared with hardware.
package devicesim

import (
	"net"
	"sync"
	"time"

	codec "github.com/uhppoted/uhppote-core/encoding/UTO311-L0x"
	"github.com/uhppoted/uhppote-core/messages"
	"github.com/uhppoted/uhppote-core/types"
)

// Reason codes of a controller's log.
const (
	ReasonGranted      = 1
	ReasonPCControl    = 5
	ReasonDenied       = 18
	ReasonExitButton   = 20
	ReasonDoorOpened   = 23
	ReasonDoorClosed   = 24
	ReasonFire         = 39
	ReasonRemoteUnlock = 44
)

// ControllerRecord is an entry of a controller's log. A zero Time is the controller's clock.
type ControllerRecord struct {
	Time       time.Time
	Reason     uint8
	DoorNumber uint8
	CardNumber uint32
	IsExit     bool
}

// Controller is a UHPPOTE four-door controller.
type Controller struct {
	serial     types.SerialNumber
	now        func() time.Time
	connection *net.UDPConn

	mutex              sync.Mutex
	records            []ControllerRecord
	overwrittenSize    int
	storedCards        map[uint32]bool
	unlockCounts       map[uint8]int
	statusRequestCount int
	clockOffset        time.Duration
	isPCControlled     bool
	isFireActive       bool
	isDisconnected     bool
}

// StartController listens on a free loopback port. now returns the time in the site's zone.
func StartController(serial uint32, now func() time.Time) (*Controller, error) {
	connection, err := net.ListenUDP("udp", &net.UDPAddr{IP: net.IPv4(127, 0, 0, 1)})
	if err != nil {
		return nil, err
	}
	controller := &Controller{
		serial:       types.SerialNumber(serial),
		now:          now,
		connection:   connection,
		storedCards:  map[uint32]bool{},
		unlockCounts: map[uint8]int{},
	}
	go controller.serveRequests()
	return controller, nil
}

// Address returns the controller's IP address and port.
func (c *Controller) Address() string { return c.connection.LocalAddr().String() }

// Close stops the controller.
func (c *Controller) Close() { _ = c.connection.Close() }

// Swipe presents a card at a door's entry or exit reader, and reports whether the controller
// granted it by itself.
func (c *Controller) Swipe(doorNumber uint8, cardNumber uint32, isExit bool) bool {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	record := ControllerRecord{Reason: ReasonDenied, DoorNumber: doorNumber, CardNumber: cardNumber, IsExit: isExit}
	switch {
	case c.storedCards[cardNumber] && c.isPCControlled:
		record.Reason = ReasonPCControl
	case c.storedCards[cardNumber]:
		record.Reason = ReasonGranted
	}
	c.appendRecord(record)
	return record.Reason == ReasonGranted
}

// AddRecord appends to the log.
func (c *Controller) AddRecord(record ControllerRecord) {
	c.withLock(func() { c.appendRecord(record) })
}

// ResetLog erases the log, so that its index restarts at 1.
func (c *Controller) ResetLog() { c.withLock(func() { c.records, c.overwrittenSize = nil, 0 }) }

// OverwriteOldest drops the first recordCount records, as a full log does.
func (c *Controller) OverwriteOldest(recordCount int) {
	c.withLock(func() { c.overwrittenSize = recordCount })
}

// StoreCard adds a card that the controller grants by itself, as other software would.
func (c *Controller) StoreCard(cardNumber uint32) {
	c.withLock(func() { c.storedCards[cardNumber] = true })
}

// ExpirePCControl does what 30 seconds without a request do.
func (c *Controller) ExpirePCControl() { c.withLock(func() { c.isPCControlled = false }) }

// SetFireInput changes the fire input without logging a record.
func (c *Controller) SetFireInput(isActive bool) { c.withLock(func() { c.isFireActive = isActive }) }

// SetClockOffset makes the controller's clock wrong.
func (c *Controller) SetClockOffset(offset time.Duration) {
	c.withLock(func() { c.clockOffset = offset })
}

// SetDisconnected makes the controller drop every request.
func (c *Controller) SetDisconnected(isDisconnected bool) {
	c.withLock(func() { c.isDisconnected = isDisconnected })
}

// ClockOffset returns how far the controller's clock is ahead.
func (c *Controller) ClockOffset() time.Duration {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.clockOffset
}

// CountUnlocks returns how often the door was opened over the network.
func (c *Controller) CountUnlocks(doorNumber uint8) int {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.unlockCounts[doorNumber]
}

// CountStatusRequests returns how often the controller has been polled.
func (c *Controller) CountStatusRequests() int {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.statusRequestCount
}

func (c *Controller) withLock(update func()) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	update()
}

func (c *Controller) appendRecord(record ControllerRecord) {
	if record.Time.IsZero() {
		record.Time = c.now().Add(c.clockOffset)
	}
	c.records = append(c.records, record)
}

func (c *Controller) serveRequests() {
	packet := make([]byte, 128)
	for {
		byteCount, source, err := c.connection.ReadFromUDP(packet)
		if err != nil {
			return
		}
		request, err := messages.UnmarshalRequest(packet[:byteCount])
		if err != nil {
			continue
		}
		response := c.handleRequest(request)
		if response == nil {
			continue
		}
		if reply, err := codec.Marshal(response); err == nil {
			_, _ = c.connection.WriteToUDP(reply, source)
		}
	}
}
