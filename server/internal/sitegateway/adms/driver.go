// Package adms receives attendance records that ZKTeco and eSSL terminals push over HTTP, and
// reads their USB exports.
package adms

import (
	"context"
	"fmt"
	"log/slog"
	"regexp"
	"sync"

	"lintel/server/internal/sitegateway/device"
)

var serialPattern = regexp.MustCompile(`^[0-9A-Za-z_-]{1,64}$`)

// Driver implements device.Driver, and http.Handler for the listener that terminals connect to.
type Driver struct {
	listenAddress string
	logger        *slog.Logger

	mutex     sync.Mutex
	terminals map[string]*terminal
}

// NewDriver returns a driver that is served on listenAddress; an empty one disables it.
func NewDriver(listenAddress string, logger *slog.Logger) *Driver {
	return &Driver{listenAddress: listenAddress, logger: logger, terminals: map[string]*terminal{}}
}

// ValidateSerial checks a terminal's serial number, which is its door's reader ID.
func ValidateSerial(serial string) error {
	if !serialPattern.MatchString(serial) {
		return fmt.Errorf("%w: serial %q must be letters and digits", device.FaultMisconfigured, serial)
	}
	return nil
}

// ParseDeviceID returns the terminal's serial number.
func (*Driver) ParseDeviceID(readerID string) (string, error) {
	return readerID, ValidateSerial(readerID)
}

// Run accepts the terminal's requests until ctx is done.
func (d *Driver) Run(ctx context.Context, target device.Device, sink device.Sink) error {
	if d.listenAddress == "" {
		return fmt.Errorf("%w: ADMS_LISTEN_ADDRESS is not set", device.FaultListenerDisabled)
	}
	approved, err := newTerminal(target, sink)
	if err != nil {
		return err
	}
	d.mutex.Lock()
	d.terminals[target.ID] = approved
	d.mutex.Unlock()

	<-ctx.Done()

	d.mutex.Lock()
	delete(d.terminals, target.ID)
	d.mutex.Unlock()
	return ctx.Err()
}

func (d *Driver) findTerminal(serial string) *terminal {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	return d.terminals[serial]
}
