package device

import (
	"fmt"
	"time"
)

// WallTime is what a device's clock shows, without a time zone: the seconds since 1970-01-01
// 00:00:00 on that clock.
type WallTime int64

// recentWindow is how close to the present a repeated wall time must be to count as its second
// occurrence. It is shorter than any daylight-saving shift.
const recentWindow = 15 * time.Minute

// NewWallTime returns the wall time of t in t's own location.
func NewWallTime(t time.Time) WallTime {
	_, offsetSec := t.Zone()
	return WallTime(t.Unix() + int64(offsetSec))
}

// ParseWallTime parses value and discards its UTC offset, if layout has one.
func ParseWallTime(layout, value string) (WallTime, error) {
	parsed, err := time.Parse(layout, value)
	if err != nil {
		return 0, err
	}
	if parsed.Year() < 1970 || parsed.Year() > 2999 {
		return 0, fmt.Errorf("year must be from 1970 to 2999, got %d", parsed.Year())
	}
	return NewWallTime(parsed), nil
}

// Add returns w+duration, in whole seconds.
func (w WallTime) Add(duration time.Duration) WallTime {
	return w + WallTime(duration/time.Second)
}

// Sub returns w-other.
func (w WallTime) Sub(other WallTime) time.Duration {
	return w.In(time.UTC).Sub(other.In(time.UTC))
}

// In returns the first instant at which clocks in location show w.
func (w WallTime) In(location *time.Location) time.Time {
	first, _ := w.findOccurrences(location)
	return first
}

// Resolve is In for a record read at now: when clocks go back and an hour repeats, a record just
// made during the repetition belongs to the second occurrence.
func (w WallTime) Resolve(location *time.Location, now time.Time) time.Time {
	first, second := w.findOccurrences(location)
	if now.Sub(second).Abs() <= recentWindow {
		return second
	}
	return first
}

// findOccurrences returns equal instants unless w occurs twice in location.
func (w WallTime) findOccurrences(location *time.Location) (first, second time.Time) {
	applyOffsetAt := func(reference WallTime) time.Time {
		_, offsetSec := time.Unix(int64(reference), 0).In(location).Zone()
		return time.Unix(int64(w)-int64(offsetSec), 0).In(location)
	}
	first, second = applyOffsetAt(w.Add(-24*time.Hour)), applyOffsetAt(w.Add(24*time.Hour))
	switch {
	case NewWallTime(second) != w:
		return first, first
	case NewWallTime(first) != w:
		return second, second
	default:
		return first, second
	}
}
