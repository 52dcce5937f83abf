package sitegateway

import (
	"context"
	"errors"
	"sync"
	"time"

	"lintel/server/internal/sitegateway/device"
)

const (
	// contactTimeout is how long after its last contact a device counts as online.
	contactTimeout = 45 * time.Second
	// loginRetryDelay outlasts a Hikvision lockout, which a few quick failures would cause.
	loginRetryDelay = 31 * time.Minute
)

type deviceHealth struct {
	lastContactAt  time.Time
	clockDrift     *time.Duration
	fault          device.Fault
	badRecordCount int
}

func (h deviceHealth) isOnline() bool {
	return h.fault == "" && time.Since(h.lastContactAt) <= contactTimeout
}

// session runs one device's driver, and is its device.Sink.
type session struct {
	gateway *gateway
	target  configuredDevice
	// stop returns once the driver has returned.
	stop func()

	mutex  sync.Mutex
	health deviceHealth
}

func (g *gateway) startSession(ctx context.Context, target configuredDevice) *session {
	ctx, cancel := context.WithCancel(ctx)
	var running sync.WaitGroup
	started := &session{gateway: g, target: target, stop: func() {
		cancel()
		running.Wait()
	}}
	running.Go(func() { started.runDriver(ctx) })
	return started
}

func (s *session) runDriver(ctx context.Context) {
	for failureCount := 1; ; failureCount++ {
		err := s.target.driver.Run(ctx, s.target.Device, s)
		if ctx.Err() != nil {
			return
		}
		fault, isFault := errors.AsType[device.Fault](err)
		if !isFault {
			fault = device.FaultUnreachable
		}
		if s.getHealth().fault != fault {
			s.gateway.logger.Warn("device is failing", "device", s.target.getKey(), "error", err)
			failureCount = 1
		}
		s.ReportFault(fault)
		if fault == device.FaultUnauthorised {
			waitForDelay(ctx, loginRetryDelay)
		} else {
			waitForDelay(ctx, s.gateway.timing.computeRetryDelay(failureCount))
		}
	}
}

func (s *session) Now() time.Time {
	return s.gateway.server.Now()
}

func (s *session) LoadCursor(cursor any) error {
	return s.gateway.spool.LoadCursor(s.target.getKey(), cursor)
}

func (s *session) StoreEvents(_ context.Context, events []device.Event, cursor any) error {
	if err := s.gateway.spool.AppendEvents(s.target.getKey(), events, cursor); err != nil {
		return err
	}
	s.gateway.site.ApplyEvents(s.Now(), events...)
	s.gateway.signalUpload()
	return nil
}

func (s *session) DecideSwipe(ctx context.Context, swipe device.Event, cursor any, unlock func(context.Context) error) error {
	return s.gateway.decideSwipe(ctx, s.target.getKey(), swipe, cursor, unlock)
}

func (s *session) ReportBadRecord(err error) {
	s.gateway.logger.Warn("skipped unreadable record", "device", s.target.getKey(), "error", err)
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.health.badRecordCount++
}

func (s *session) ReportContact(clockDrift *time.Duration) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if !s.health.isOnline() {
		s.gateway.logger.Info("device is online", "device", s.target.getKey())
	}
	s.health.lastContactAt, s.health.clockDrift, s.health.fault = time.Now(), clockDrift, ""
}

func (s *session) ReportFault(fault device.Fault) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.health.fault = fault
}

func (s *session) getHealth() deviceHealth {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.health
}
