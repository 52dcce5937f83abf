// Package uhppote drives UHPPOTE (WG) door controllers over UDP.
package uhppote

import (
	"context"
	"fmt"
	"regexp"
	"strconv"
	"sync"
	"time"

	"github.com/uhppoted/uhppote-core/types"

	"lintel/server/internal/sitegateway/device"
)

// DefaultPort is the UDP port that controllers listen on.
const DefaultPort = 60000

var readerIDPattern = regexp.MustCompile(`^([1-9][0-9]{0,8})-([1-4])$`)

// Driver implements device.Driver and device.Unlocker.
type Driver struct {
	pollInterval time.Duration

	mutex          sync.Mutex
	requestMutexes map[uint32]*sync.Mutex
}

// NewDriver returns a driver that reads each controller's status every pollInterval.
func NewDriver(pollInterval time.Duration) *Driver {
	return &Driver{pollInterval: pollInterval, requestMutexes: map[uint32]*sync.Mutex{}}
}

// ParseReaderID splits a reader ID such as "423187757-1".
func ParseReaderID(readerID string) (serial uint32, doorNumber uint8, err error) {
	match := readerIDPattern.FindStringSubmatch(readerID)
	if match == nil {
		return 0, 0, fmt.Errorf("%w: readerID %q is not <serial>-<door 1 to 4>", device.FaultMisconfigured, readerID)
	}
	parsedSerial, err := strconv.ParseUint(match[1], 10, 32)
	return uint32(parsedSerial), match[2][0] - '0', err
}

// ParseDeviceID returns the controller's serial number.
func (*Driver) ParseDeviceID(readerID string) (string, error) {
	serial, _, err := ParseReaderID(readerID)
	return strconv.FormatUint(uint64(serial), 10), err
}

// Run puts the controller under PC control and polls it.
func (d *Driver) Run(ctx context.Context, target device.Device, sink device.Sink) error {
	reader, err := d.newLogReader(target)
	if err != nil {
		return err
	}
	if err := sink.LoadCursor(&reader.cursor); err != nil {
		return err
	}
	if reader.cursor == nil {
		if err := reader.seekTime(ctx, target.HistoryStart); err != nil {
			return err
		}
		if err := sink.StoreEvents(ctx, nil, reader.cursor); err != nil {
			return err
		}
	}
	return (&poller{reader: reader, sink: sink, overtaken: map[record]bool{}}).run(ctx, d.pollInterval)
}

// Download reads the controller's log and changes nothing on it.
func (d *Driver) Download(ctx context.Context, target device.Device, sink device.HistorySink, reportProgress func(int)) error {
	reader, err := d.newLogReader(target)
	if err != nil {
		return err
	}
	if err := reader.seekTime(ctx, target.HistoryStart); err != nil {
		return err
	}
	for recordCount := 0; ; {
		current, err := reader.client.getStatus(ctx)
		if err != nil || reader.isAtRecord(current.Newest) {
			return err
		}
		records, err := reader.readBatch(ctx, current.Newest)
		if err != nil {
			return err
		}
		var events []device.Event
		for _, entry := range records {
			if event, isUsed := reader.buildEvent(entry, sink.Now()); isUsed {
				events = append(events, event)
			}
		}
		if err := sink.StoreEvents(ctx, events, nil); err != nil {
			return err
		}
		recordCount += len(records)
		reportProgress(recordCount)
	}
}

// UnlockDoor releases the lock for the delay that is configured on the controller.
func (d *Driver) UnlockDoor(ctx context.Context, target device.Device, door device.Door) error {
	controller, err := d.newClient(target)
	if err != nil {
		return err
	}
	_, doorNumber, err := ParseReaderID(door.ReaderID)
	if err != nil {
		return err
	}
	return controller.openDoor(ctx, doorNumber)
}

func (d *Driver) newClient(target device.Device) (client, error) {
	serial, _, err := ParseReaderID(target.Doors[0].ReaderID)
	if err != nil {
		return client{}, err
	}
	address, err := device.ParseAddress(target.Address, DefaultPort)
	if err != nil {
		return client{}, err
	}
	d.mutex.Lock()
	defer d.mutex.Unlock()
	if d.requestMutexes[serial] == nil {
		d.requestMutexes[serial] = &sync.Mutex{}
	}
	return client{address: address, serial: types.SerialNumber(serial), requestMutex: d.requestMutexes[serial]}, nil
}

func (d *Driver) newLogReader(target device.Device) (*logReader, error) {
	controller, err := d.newClient(target)
	if err != nil {
		return nil, err
	}
	doorIDs := map[uint8]string{}
	for _, door := range target.Doors {
		_, doorNumber, err := ParseReaderID(door.ReaderID)
		if err != nil {
			return nil, err
		}
		doorIDs[doorNumber] = door.ID
	}
	return &logReader{client: controller, target: target, doorIDs: doorIDs}, nil
}
