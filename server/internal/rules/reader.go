package rules

import "time"

// ClockFlag marks an event whose time cannot be right. It changes neither presence nor attendance.
type ClockFlag string

// The clock flags.
const (
	ClockFuture ClockFlag = "future"
	ClockReset  ClockFlag = "reset"
)

const maxFutureOffset = 5 * time.Minute

var minPlausibleTime = time.Date(2010, 1, 1, 0, 0, 0, 0, time.UTC)

// CheckEventClock returns "" if an event that is read at now can have happened at the given time.
func CheckEventClock(at, now time.Time) ClockFlag {
	switch {
	case at.Before(minPlausibleTime):
		return ClockReset
	case at.After(now.Add(maxFutureOffset)):
		return ClockFuture
	default:
		return ""
	}
}

// DirectionMode is how a door finds the direction of a swipe.
type DirectionMode string

// The direction modes.
const (
	DirectionModeReported  DirectionMode = "reported"
	DirectionModeIn        DirectionMode = "in"
	DirectionModeOut       DirectionMode = "out"
	DirectionModeAlternate DirectionMode = "alternate"
)

// ResolveDirection applies mode to the direction that the reader reported. presence can be nil.
func ResolveDirection(mode DirectionMode, reported Direction, presence *Presence) Direction {
	switch {
	case mode == DirectionModeReported:
		return reported
	case mode == DirectionModeOut, mode == DirectionModeAlternate && presence != nil && presence.IsInside:
		return DirectionOut
	default:
		return DirectionIn
	}
}
