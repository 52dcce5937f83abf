package home

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/events"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/sitetime"
)

// SampleRefreshInterval is how often RefreshOccupancySamples runs.
const SampleRefreshInterval = 5 * time.Minute

// A stay lasts from an entry until the person's next punch, or until presence expires.
const refreshSamplesSQL = `
	WITH punches AS (
		SELECT at, direction, lead(at) OVER (PARTITION BY person_id ORDER BY at, id) AS next_at
		FROM door_events
		WHERE site_id = @siteID AND type = 'swipe' AND is_punch AND at > @firstPunchAt AND at <= @now
	), stays AS MATERIALIZED (
		SELECT at AS start_at, least(next_at, at + make_interval(secs => @presenceLifetimeSec)) AS end_at
		FROM punches WHERE direction = 'in'
	), deleted AS (
		DELETE FROM occupancy_samples WHERE site_id = @siteID AND at <> ALL(@sampleTimes)
	)
	INSERT INTO occupancy_samples (site_id, at, people_count)
	SELECT @siteID, sample_at, (SELECT count(*) FROM stays WHERE start_at <= sample_at AND end_at > sample_at)
	FROM unnest(CAST(@sampleTimes AS timestamptz[])) AS sample_at
	ON CONFLICT (site_id, at) DO UPDATE SET people_count = excluded.people_count`

// RefreshOccupancySamples recomputes each site's chart from its punches. Doing so here keeps the
// work out of both Home requests and swipes, and takes in events that were downloaded late.
func (s *Service) RefreshOccupancySamples(ctx context.Context) error {
	var sites []struct {
		ID       uuid.UUID
		Timezone string
	}
	if err := s.DB.WithContext(ctx).Table("sites").Where("deleted_at IS NULL").Find(&sites).Error; err != nil {
		return fmt.Errorf("list sites: %w", err)
	}
	for _, site := range sites {
		if err := s.refreshSiteSamples(ctx, site.ID, site.Timezone); err != nil {
			return fmt.Errorf("refresh occupancy samples site_id=%s: %w", site.ID, err)
		}
	}
	return nil
}

func (s *Service) refreshSiteSamples(ctx context.Context, siteID uuid.UUID, timezone string) error {
	location, err := sitetime.LoadLocation(timezone)
	if err != nil {
		return err
	}
	now := s.Clock.Now().In(location)
	var sampleTimes []time.Time
	for _, interval := range buildIntervals(now) {
		if !interval.EndAt.After(now) {
			sampleTimes = append(sampleTimes, interval.EndAt)
		}
	}
	return s.DB.WithContext(ctx).Exec(refreshSamplesSQL, map[string]any{
		"siteID":              siteID,
		"now":                 now,
		"firstPunchAt":        sampleTimes[0].Add(-events.PresenceLifetime),
		"presenceLifetimeSec": events.PresenceLifetime.Seconds(),
		"sampleTimes":         database.NewArray(sampleTimes),
	}).Error
}

// loadSamples returns a site's people counts by the Unix time of their sample.
func (s *Service) loadSamples(ctx context.Context, siteID uuid.UUID) (map[int64]int, error) {
	var samples []struct {
		At          time.Time
		PeopleCount int
	}
	if err := s.DB.WithContext(ctx).Table("occupancy_samples").Where("site_id = ?", siteID).Find(&samples).Error; err != nil {
		return nil, fmt.Errorf("load occupancy samples site_id=%s: %w", siteID, err)
	}
	countsByUnixTime := make(map[int64]int, len(samples))
	for _, sample := range samples {
		countsByUnixTime[sample.At.Unix()] = sample.PeopleCount
	}
	return countsByUnixTime, nil
}
