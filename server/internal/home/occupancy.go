package home

import (
	"context"
	"fmt"
	"time"

	"lintel/server/internal/api"
	"lintel/server/internal/events"
	"lintel/server/internal/platform/identity"
)

const (
	intervalLength  = 30 * time.Minute
	windowStepHours = 6
)

func (s *Service) getOccupancy(ctx context.Context, site identity.Site) (*api.Occupancy, error) {
	peopleOnSiteCount, err := events.NewService(s.Dependencies).CountPeopleOnSite(ctx, site.ID)
	if err != nil {
		return nil, err
	}
	var activePeopleCount int64
	err = s.DB.WithContext(ctx).Table("people").Where("site_id = ? AND active", site.ID).Count(&activePeopleCount).Error
	if err != nil {
		return nil, fmt.Errorf("count active people site_id=%s: %w", site.ID, err)
	}
	countsByUnixTime, err := s.loadSamples(ctx, site.ID)
	if err != nil {
		return nil, err
	}

	now := s.Clock.Now().In(site.Location)
	intervals := buildIntervals(now)
	for index, interval := range intervals {
		if interval.StartAt.After(now) {
			break
		}
		peopleCount, isSampled := countsByUnixTime[interval.EndAt.Unix()]
		// The current interval has no sample, nor has one that ended since the job last ran.
		if !isSampled && now.Sub(interval.EndAt) < 2*SampleRefreshInterval {
			peopleCount = peopleOnSiteCount
		}
		intervals[index].PeopleCount = &peopleCount
	}
	return &api.Occupancy{PeopleOnSiteCount: peopleOnSiteCount, ActivePeopleCount: int(activePeopleCount), Intervals: intervals}, nil
}

// buildIntervals divides the quarter of the day that holds now, and the quarter before it, into
// half hours: 06:00 to 18:00 in the afternoon, and 18:00 to 06:00 after midnight.
func buildIntervals(now time.Time) []api.OccupancyInterval {
	year, month, day := now.Date()
	quarterStartHour := now.Hour() - now.Hour()%windowStepHours
	windowStart := time.Date(year, month, day, quarterStartHour-windowStepHours, 0, 0, 0, now.Location())
	windowEnd := time.Date(year, month, day, quarterStartHour+windowStepHours, 0, 0, 0, now.Location())

	var intervals []api.OccupancyInterval
	for start := windowStart; start.Before(windowEnd); start = start.Add(intervalLength) {
		intervals = append(intervals, api.OccupancyInterval{StartAt: start, EndAt: start.Add(intervalLength)})
	}
	return intervals
}
