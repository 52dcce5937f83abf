// Package devicetest runs a device driver against an in-memory sink.
package devicetest

import (
	"context"
	"encoding/json"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/sitegateway/device"
)

// Sink implements device.Sink. It grants every swipe that it is asked to decide.
type Sink struct {
	Clock *clockwork.FakeClock

	mutex    sync.Mutex
	recorded Recorded
	cursor   []byte
	storeErr error
}

// Recorded is what a driver has delivered.
type Recorded struct {
	// Events includes the decided swipes, in order of delivery.
	Events       []device.Event
	DecidedCount int
	BadRecords   []error
	ContactCount int
	ClockDrift   *time.Duration
	Fault        device.Fault
}

// NewSink returns a sink whose clock stands at now.
func NewSink(now time.Time) *Sink {
	return &Sink{Clock: clockwork.NewFakeClockAt(now)}
}

// StartDriver runs the driver until stop is called or the test ends.
func StartDriver(t *testing.T, driver device.Driver, target device.Device, sink *Sink) (stop func()) {
	t.Helper()
	ctx, cancel := context.WithCancel(t.Context())
	var running sync.WaitGroup
	running.Go(func() {
		if err := driver.Run(ctx, target, sink); ctx.Err() == nil {
			t.Errorf("driver stopped: %v", err)
		}
	})
	stop = func() {
		cancel()
		running.Wait()
	}
	t.Cleanup(stop)
	return stop
}

// WaitUntil fails the test if condition stays false for a minute.
func WaitUntil(t *testing.T, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, time.Minute, 2*time.Millisecond)
}

// WaitForEvents returns the events once there are at least eventCount.
func (s *Sink) WaitForEvents(t *testing.T, eventCount int) []device.Event {
	t.Helper()
	WaitUntil(t, func() bool { return len(s.Recorded().Events) >= eventCount })
	return s.Recorded().Events
}

// WaitForPolls returns after the driver has begun and finished another poll.
func (s *Sink) WaitForPolls(t *testing.T) {
	t.Helper()
	expectedCount := s.Recorded().ContactCount + 3
	WaitUntil(t, func() bool { return s.Recorded().ContactCount >= expectedCount })
}

// Recorded returns a copy of what the driver has delivered.
func (s *Sink) Recorded() Recorded {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	recorded := s.recorded
	recorded.Events = slices.Clone(recorded.Events)
	return recorded
}

// FailStores makes StoreEvents return err.
func (s *Sink) FailStores(err error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.storeErr = err
}

// Now implements device.Sink.
func (s *Sink) Now() time.Time { return s.Clock.Now() }

// StoreEvents implements device.Sink.
func (s *Sink) StoreEvents(_ context.Context, events []device.Event, cursor any) (err error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.storeErr != nil {
		return s.storeErr
	}
	s.recorded.Events = append(s.recorded.Events, events...)
	if cursor != nil {
		s.cursor, err = json.Marshal(cursor)
	}
	return err
}

// LoadCursor implements device.Sink.
func (s *Sink) LoadCursor(cursor any) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.cursor == nil {
		return nil
	}
	return json.Unmarshal(s.cursor, cursor)
}

// DecideSwipe implements device.Sink.
func (s *Sink) DecideSwipe(ctx context.Context, swipe device.Event, cursor any, unlock func(context.Context) error) error {
	if err := unlock(ctx); err != nil {
		return err
	}
	s.updateRecorded(func(recorded *Recorded) { recorded.DecidedCount++ })
	swipe.Result = device.ResultGranted
	return s.StoreEvents(ctx, []device.Event{swipe}, cursor)
}

// ReportBadRecord implements device.Sink.
func (s *Sink) ReportBadRecord(err error) {
	s.updateRecorded(func(recorded *Recorded) { recorded.BadRecords = append(recorded.BadRecords, err) })
}

// ReportContact implements device.Sink.
func (s *Sink) ReportContact(clockDrift *time.Duration) {
	s.updateRecorded(func(recorded *Recorded) {
		recorded.ContactCount++
		recorded.ClockDrift = clockDrift
	})
}

// ReportFault implements device.Sink.
func (s *Sink) ReportFault(fault device.Fault) {
	s.updateRecorded(func(recorded *Recorded) { recorded.Fault = fault })
}

func (s *Sink) updateRecorded(update func(*Recorded)) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	update(&s.recorded)
}
