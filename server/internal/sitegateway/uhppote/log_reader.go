package uhppote

import (
	"context"
	"fmt"
	"time"

	"lintel/server/internal/rules"
	"lintel/server/internal/sitegateway/device"
)

// batchSize bounds the requests between two status polls, and so the delay of a live swipe.
const batchSize = 50

// cursor identifies the last record read. Index 0 is the start of the log.
type cursor struct {
	Index    uint32          `json:"index"`
	WallTime device.WallTime `json:"wallTime"`
}

func newCursor(entry record) *cursor {
	return &cursor{Index: entry.Index, WallTime: entry.WallTime}
}

// logReader reads a controller's log in index order.
type logReader struct {
	client  client
	target  device.Device
	doorIDs map[uint8]string
	cursor  *cursor
}

func (r *logReader) isAtRecord(entry record) bool {
	return r.cursor.Index == entry.Index && (entry.Index == 0 || r.cursor.WallTime == entry.WallTime)
}

// seekTime moves the cursor to the last record before start, by binary search.
func (r *logReader) seekTime(ctx context.Context, start time.Time) error {
	current, err := r.client.getStatus(ctx)
	if err != nil {
		return err
	}
	oldest, err := r.client.getRecord(ctx, oldestRecordIndex)
	if err != nil {
		return err
	}
	r.cursor = &cursor{}
	for low, high := max(oldest.Index, 1), current.Newest.Index; low <= high; {
		middle := low + (high-low)/2
		entry, err := r.client.getRecord(ctx, middle)
		if err != nil {
			return err
		}
		// A record of a reset clock may be recent.
		if at := entry.WallTime.In(r.target.Location); at.Before(start) && rules.CheckEventClock(at, start) != rules.ClockReset {
			r.cursor, low = newCursor(entry), middle+1
		} else {
			high = middle - 1
		}
	}
	return nil
}

// readBatch returns the records that follow the cursor, up to newest, and advances the cursor. If
// the log was erased or overwritten, it rewinds the cursor to the start and returns no records.
func (r *logReader) readBatch(ctx context.Context, newest record) ([]record, error) {
	var records []record
	if r.cursor.Index == 0 {
		oldest, err := r.client.getRecord(ctx, oldestRecordIndex)
		if err != nil {
			return nil, err
		}
		if oldest.Index == 0 {
			return nil, fmt.Errorf("log is empty, but status reported index %d", newest.Index)
		}
		records, r.cursor = append(records, oldest), newCursor(oldest)
	}
	for index := r.cursor.Index + 1; index <= newest.Index && len(records) < batchSize; index++ {
		entry, err := r.client.getRecord(ctx, index)
		if err != nil {
			return nil, err
		}
		if entry.Index == index {
			records = append(records, entry)
		}
	}

	// The cursor's record is checked last, so that a reset during the batch is noticed too.
	previous, err := r.client.getRecord(ctx, r.cursor.Index)
	if err != nil {
		return nil, err
	}
	if !r.isAtRecord(previous) {
		r.cursor = &cursor{}
		return nil, nil
	}
	if len(records) == 0 {
		return nil, fmt.Errorf("no record follows index %d, but status reported index %d", r.cursor.Index, newest.Index)
	}
	r.cursor = newCursor(records[len(records)-1])
	return records, nil
}

// buildEvent returns false for a record that Lintel has no use for or no door for.
func (r *logReader) buildEvent(entry record, now time.Time) (device.Event, bool) {
	event, isUsed := entry.classify()
	event.At = entry.WallTime.Resolve(r.target.Location, now)
	event.DoorID = r.doorIDs[entry.DoorNumber]
	if event.Type == device.EventFire {
		// The fire input belongs to the whole controller.
		event.DoorID = r.target.Doors[0].ID
	}
	return event, isUsed && event.DoorID != ""
}
