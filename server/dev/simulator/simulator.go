// Package simulator stands in for the sample company's readers. It reaches the server only through
// the gateway API.
package simulator

import (
	"context"
	"errors"
	"log/slog"
	"maps"
	"math/rand/v2"
	"slices"
	"time"

	"github.com/jonboulle/clockwork"

	"lintel/server/dev/sample"
	"lintel/server/internal/api"
)

const (
	tickInterval      = 2 * time.Second
	heartbeatInterval = 20 * time.Second
	// interiorSwipeChance gives each site a swipe about every 15 seconds, also between shift changes.
	interiorSwipeChance = 0.13
)

type siteSimulator struct {
	client          Client
	lastHeartbeatAt time.Time
	// postedUntil is the time up to which the planned swipes have been posted.
	postedUntil time.Time
}

// Run posts heartbeats and the sample company's swipes, and answers remote unlocks, until ctx ends.
// It starts with the swipes that fell due while the server was stopped.
func Run(ctx context.Context, serverURL string, clock clockwork.Clock, logger *slog.Logger) {
	var simulators []*siteSimulator
	for _, site := range sample.Sites {
		simulators = append(simulators, &siteSimulator{client: Client{ServerURL: serverURL, Site: site}})
		go answerUnlocks(ctx, Client{ServerURL: serverURL, Site: site}, clock, logger)
	}
	for ctx.Err() == nil {
		for _, simulator := range simulators {
			if err := simulator.advanceTo(ctx, clock.Now()); err != nil && ctx.Err() == nil {
				logger.Warn("simulate readers", "gateway", simulator.client.Site.GatewayName, "error", err)
			}
		}
		select {
		case <-ctx.Done():
		case <-time.After(tickInterval):
		}
	}
}

func (s *siteSimulator) advanceTo(ctx context.Context, now time.Time) error {
	// The dev clock can be set backwards.
	if now.Sub(s.lastHeartbeatAt).Abs() >= heartbeatInterval {
		heartbeat, err := s.client.PostHeartbeat(ctx)
		if err != nil {
			return err
		}
		s.lastHeartbeatAt = now
		if s.postedUntil.IsZero() {
			s.postedUntil = getLastEventTime(heartbeat)
		}
	}
	if earliest := now.AddDate(0, 0, -sample.HistoryDayCount); s.postedUntil.Before(earliest) {
		s.postedUntil = earliest
	}
	// The previous day's night shift ends on this one.
	swipes, err := s.client.Site.ListSwipes(s.postedUntil.AddDate(0, 0, -1), now)
	if err != nil {
		return err
	}
	peopleInside := listPeopleInside(swipes)
	dueSwipes := slices.DeleteFunc(swipes, func(swipe sample.Swipe) bool { return swipe.At.Before(s.postedUntil) })
	s.postedUntil = now
	_, err = s.client.PostEvents(ctx, sample.BuildEvents(dueSwipes...)...)
	return errors.Join(err, s.postInteriorSwipe(ctx, peopleInside, now))
}

func (s *siteSimulator) postInteriorSwipe(ctx context.Context, peopleInside []*sample.Person, now time.Time) error {
	if len(peopleInside) == 0 || rand.Float64() > interiorSwipeChance {
		return nil
	}
	doors := s.client.Site.CommonDoors
	_, err := s.client.PostEvents(ctx, sample.BuildEvents(sample.Swipe{
		At: now, Person: peopleInside[rand.IntN(len(peopleInside))], Door: doors[rand.IntN(len(doors))], Direction: api.DirectionIn,
	})...)
	return err
}

func getLastEventTime(heartbeat api.HeartbeatResult) time.Time {
	var lastDeviceSeq int64
	for _, reader := range heartbeat.Readers {
		if reader.LastDeviceSeq != nil {
			lastDeviceSeq = max(lastDeviceSeq, *reader.LastDeviceSeq)
		}
	}
	return sample.GetSequenceTime(lastDeviceSeq)
}

func listPeopleInside(swipes []sample.Swipe) []*sample.Person {
	inside := map[*sample.Person]struct{}{}
	for _, swipe := range swipes {
		if swipe.Direction == api.DirectionOut {
			delete(inside, swipe.Person)
		} else if swipe.Person.Shift != nil {
			inside[swipe.Person] = struct{}{}
		}
	}
	return slices.Collect(maps.Keys(inside))
}
