// Package hikvision polls the event log of Hikvision terminals over ISAPI. It never writes to them.
package hikvision

import (
	"context"
	"encoding/json"
	"time"

	"lintel/server/internal/sitegateway/device"
)

// DefaultPort is the port of a terminal's HTTP interface.
const DefaultPort = 80

// searchOverlap covers records that the terminal had stamped but not yet written at the last poll.
const searchOverlap = 30 * time.Second

// cursor pairs the two clocks at the start of the last complete search.
type cursor struct {
	WallTime device.WallTime `json:"wallTime"`
	PolledAt time.Time       `json:"polledAt"`
}

func newCursor(localTime time.Time) cursor {
	return cursor{WallTime: device.NewWallTime(localTime), PolledAt: localTime}
}

// Driver implements device.Driver.
type Driver struct {
	pollInterval time.Duration
}

// NewDriver returns a driver that searches each terminal's log every pollInterval.
func NewDriver(pollInterval time.Duration) *Driver {
	return &Driver{pollInterval: pollInterval}
}

// ParseDeviceID returns readerID: each door has its own terminal.
func (*Driver) ParseDeviceID(readerID string) (string, error) {
	return readerID, nil
}

// Run polls the terminal's log.
func (d *Driver) Run(ctx context.Context, target device.Device, sink device.Sink) error {
	reader, err := newLogReader(target, sink)
	if err != nil {
		return err
	}
	defer reader.client.close()
	if err := sink.LoadCursor(&reader.cursor); err != nil {
		return err
	}
	for {
		recordCount, err := reader.storeNewRecords(ctx, func(int) {
			clockDrift := reader.clockDrift
			sink.ReportContact(&clockDrift)
		})
		if err != nil {
			return err
		}
		// An older cursor over an empty interval finds the same records, so idle polls write nothing.
		if recordCount > 0 {
			if err := sink.StoreEvents(ctx, nil, reader.cursor); err != nil {
				return err
			}
		}
		select {
		case <-ctx.Done():
			return ctx.Err()
		case <-time.After(d.pollInterval):
		}
	}
}

// Download searches the terminal's log once.
func (*Driver) Download(ctx context.Context, target device.Device, sink device.HistorySink, reportProgress func(int)) error {
	reader, err := newLogReader(target, sink)
	if err != nil {
		return err
	}
	defer reader.client.close()
	_, err = reader.storeNewRecords(ctx, reportProgress)
	return err
}

type logReader struct {
	client *client
	target device.Device
	sink   device.HistorySink

	cursor     cursor
	clockDrift time.Duration
	// previousRows holds the rows of the last search, which the next one overlaps.
	previousRows map[string]bool
}

func newLogReader(target device.Device, sink device.HistorySink) (*logReader, error) {
	terminal, err := newClient(target)
	if err != nil {
		return nil, err
	}
	start := newCursor(target.HistoryStart.In(target.Location))
	return &logReader{client: terminal, target: target, sink: sink, cursor: start}, nil
}

// storeNewRecords stores the records since the cursor and advances it. It calls afterPage with
// the number of new records so far.
func (r *logReader) storeNewRecords(ctx context.Context, afterPage func(recordCount int)) (int, error) {
	terminalTime, err := r.client.getTime(ctx)
	if err != nil {
		return 0, err
	}
	next := cursor{WallTime: device.NewWallTime(terminalTime), PolledAt: r.sink.Now()}
	r.clockDrift = next.WallTime.Sub(device.NewWallTime(next.PolledAt.In(r.target.Location)))

	// The terminal converts the bounds with the offset that it claims, so they must carry that one.
	start, end := computeSearchRange(r.cursor, next)
	claimedZone := terminalTime.Location()
	currentRows, recordCount := map[string]bool{}, 0
	err = r.client.searchRows(ctx, start.In(claimedZone), end.In(claimedZone), func(rows []json.RawMessage) error {
		var events []device.Event
		for _, encoded := range rows {
			currentRows[string(encoded)] = true
			if r.previousRows[string(encoded)] {
				continue
			}
			recordCount++
			if event, isUsed := r.buildEvent(encoded); isUsed {
				events = append(events, event)
			}
		}
		defer afterPage(recordCount)
		return r.sink.StoreEvents(ctx, events, nil)
	})
	if err != nil {
		return 0, err
	}
	r.cursor, r.previousRows = next, currentRows
	return recordCount, nil
}

// buildEvent reads the row's wall time in the site's zone: terminals that show the right time have
// been seen to label it with their winter offset all year.
func (r *logReader) buildEvent(encoded []byte) (device.Event, bool) {
	event, err := parseRow(encoded)
	if err != nil {
		r.sink.ReportBadRecord(err)
		return device.Event{}, false
	}
	event.DoorID = r.target.Doors[0].ID
	event.At = event.WallTime.Resolve(r.target.Location, r.sink.Now())
	return event, event.Type != ""
}

// computeSearchRange returns every wall time that the terminal can have shown between two polls,
// even if its clock was set forwards or backwards in between.
func computeSearchRange(previous, next cursor) (start, end device.WallTime) {
	elapsed := max(next.PolledAt.Sub(previous.PolledAt), 0)
	start = min(previous.WallTime, next.WallTime.Add(-elapsed)).Add(-searchOverlap)
	end = max(next.WallTime, previous.WallTime.Add(elapsed)).Add(searchOverlap)
	return max(start, 0), end
}
