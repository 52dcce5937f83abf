// Package sitetime converts between instants and a site's wall clock. A date is a time.Time at
// midnight UTC, which is how PostgreSQL's driver and the API types hold one.
package sitetime

import (
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // The binary must not depend on the host's zone files.
)

var locationsByName sync.Map

// LoadLocation is time.LoadLocation with a cache.
func LoadLocation(name string) (*time.Location, error) {
	if cached, found := locationsByName.Load(name); found {
		return cached.(*time.Location), nil
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, fmt.Errorf("load timezone=%q: %w", name, err)
	}
	locationsByName.Store(name, location)
	return location, nil
}

// GetDate returns the calendar date of instant in location.
func GetDate(instant time.Time, location *time.Location) time.Time {
	year, month, day := instant.In(location).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// GetDayStart returns the first instant of date in location.
func GetDayStart(date time.Time, location *time.Location) time.Time {
	start := time.Date(date.Year(), date.Month(), date.Day(), 0, 0, 0, 0, location)
	if start.Day() != date.Day() {
		// Clocks went forward at midnight, so the date starts at the transition.
		_, start = start.ZoneBounds()
	}
	return start
}

// ConvertOptional returns instant in location, or nil when instant is nil.
func ConvertOptional(instant *time.Time, location *time.Location) *time.Time {
	if instant == nil {
		return nil
	}
	return new(instant.In(location))
}

// GetEarlier is min for two instants.
func GetEarlier(first, second time.Time) time.Time {
	if second.Before(first) {
		return second
	}
	return first
}

// GetLater is max for two instants.
func GetLater(first, second time.Time) time.Time {
	if second.After(first) {
		return second
	}
	return first
}
