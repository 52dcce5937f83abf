package main

import (
	"sync/atomic"
	"time"

	"github.com/jonboulle/clockwork"
)

// settableClock keeps running from whatever time it was last set to.
type settableClock struct {
	clockwork.Clock
	offset atomic.Int64
}

func newSettableClock() *settableClock {
	return &settableClock{Clock: clockwork.NewRealClock()}
}

func (c *settableClock) SetTime(now time.Time) {
	c.offset.Store(int64(time.Until(now)))
}

func (c *settableClock) Now() time.Time {
	return time.Now().Add(time.Duration(c.offset.Load()))
}

func (c *settableClock) Since(instant time.Time) time.Duration {
	return c.Now().Sub(instant)
}

func (c *settableClock) Until(instant time.Time) time.Duration {
	return instant.Sub(c.Now())
}
