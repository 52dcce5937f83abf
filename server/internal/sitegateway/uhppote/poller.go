package uhppote

import (
	"context"
	"time"

	"lintel/server/internal/sitegateway/device"
)

const (
	// maxLiveAge is the age up to which a record's holder is assumed to be at the door.
	maxLiveAge = 5 * time.Second
	// maxClockDrift is the drift beyond which the controller's clock is set.
	maxClockDrift = 3 * time.Second
	// controlInterval is how often PC control is renewed, in case other software changed it.
	controlInterval = time.Minute
)

// poller follows one controller's log as it grows.
type poller struct {
	reader *logReader
	sink   device.Sink

	status       status
	statusReadAt time.Time
	// overtaken holds the live swipes that were decided before the log reader reached them.
	overtaken      map[record]bool
	isFireReported bool
}

func (p *poller) run(ctx context.Context, pollInterval time.Duration) error {
	var controlTakenAt time.Time
	for {
		if time.Since(controlTakenAt) >= controlInterval {
			if err := p.reader.client.takeControl(ctx); err != nil {
				return err
			}
			controlTakenAt = time.Now()
		}
		if err := p.pollController(ctx); err != nil {
			return err
		}
		if !p.reader.isAtRecord(p.status.Newest) {
			continue
		}
		select {
		case <-ctx.Done():
			return ctx.Err()
		case <-time.After(pollInterval):
		}
	}
}

func (p *poller) pollController(ctx context.Context) error {
	var err error
	if p.status, err = p.reader.client.getStatus(ctx); err != nil {
		return err
	}
	p.statusReadAt = time.Now()
	localTime := p.sink.Now().In(p.reader.target.Location)
	clockDrift := p.status.WallTime.Sub(device.NewWallTime(localTime))
	p.sink.ReportContact(&clockDrift)

	switch {
	case !p.reader.isAtRecord(p.status.Newest):
		err = p.deliverBatch(ctx)
	case clockDrift.Abs() > maxClockDrift:
		// Only with no unread record, whose age would change with the clock.
		err = p.reader.client.setTime(ctx, localTime)
	}
	if err != nil {
		return err
	}
	return p.reportFireInput(ctx)
}

func (p *poller) deliverBatch(ctx context.Context) error {
	if p.status.Newest.Index > p.reader.cursor.Index+batchSize {
		if err := p.decideNewestSwipe(ctx); err != nil {
			return err
		}
	}
	records, err := p.reader.readBatch(ctx, p.status.Newest)
	if err != nil {
		return err
	}
	var events []device.Event
	for _, entry := range records {
		event, isUsed := p.buildEvent(entry)
		switch {
		case !isUsed:
		case p.overtaken[entry]:
			delete(p.overtaken, entry)
		case p.isAwaitingDecision(entry, event):
			if err := p.sink.StoreEvents(ctx, events, nil); err != nil {
				return err
			}
			events = nil
			if err := p.decideSwipe(ctx, entry, event, newCursor(entry)); err != nil {
				return err
			}
		default:
			p.isFireReported = p.isFireReported || event.Type == device.EventFire
			events = append(events, event)
		}
	}
	return p.sink.StoreEvents(ctx, events, p.reader.cursor)
}

// decideNewestSwipe lets a person in while older records are still being downloaded.
func (p *poller) decideNewestSwipe(ctx context.Context) error {
	newest := p.status.Newest
	event, isUsed := p.buildEvent(newest)
	if !isUsed || p.overtaken[newest] || !p.isAwaitingDecision(newest, event) {
		return nil
	}
	p.overtaken[newest] = true
	return p.decideSwipe(ctx, newest, event, nil)
}

func (p *poller) decideSwipe(ctx context.Context, entry record, swipe device.Event, position any) error {
	return p.sink.DecideSwipe(ctx, swipe, position, func(ctx context.Context) error {
		return p.reader.client.openDoor(ctx, entry.DoorNumber)
	})
}

// reportFireInput raises an active fire input whose record is missing or still in the backlog.
func (p *poller) reportFireInput(ctx context.Context) error {
	wasReported := p.isFireReported
	p.isFireReported = p.status.IsFireActive
	if wasReported || !p.status.IsFireActive {
		return nil
	}
	fire, _ := p.buildEvent(record{WallTime: p.status.WallTime, Reason: reasonFire})
	return p.sink.StoreEvents(ctx, []device.Event{fire}, nil)
}

// buildEvent stamps a live record in the server's time, like the grant that preceded it, so that
// the controller's clock cannot make an opening look forced.
func (p *poller) buildEvent(entry record) (device.Event, bool) {
	now := p.sink.Now()
	event, isUsed := p.reader.buildEvent(entry, now)
	if age, isLive := p.measureAge(entry); isLive {
		// Timestamps are truncated to seconds, so age may be up to a second too high.
		event.At = now.Add(-max(age-time.Second, 0))
	}
	return event, isUsed
}

// isAwaitingDecision accepts any denial reason: the one for a card that is not stored is not
// documented, and may not be the "PC control" reason.
func (p *poller) isAwaitingDecision(entry record, event device.Event) bool {
	_, isLive := p.measureAge(entry)
	return isLive && event.Type == device.EventSwipe && !entry.IsGranted
}

// measureAge uses the controller's own clock, so its result does not depend on the drift.
func (p *poller) measureAge(entry record) (age time.Duration, isLive bool) {
	age = p.status.WallTime.Sub(entry.WallTime) + time.Since(p.statusReadAt)
	return age, age >= 0 && age <= maxLiveAge && entry.WallTime != unsetWallTime
}
