package sitegateway

import (
	"context"
	"fmt"
	"math"
	"net/http"
	"reflect"
	"slices"
	"time"

	"lintel/server/internal/api"
	"lintel/server/internal/sitegateway/spool"
)

// savedConfiguration is the part of the stored snapshot other than its people.
type savedConfiguration struct {
	Site api.SnapshotSite `json:"site"`
	// ClockOffset keeps a machine with a wrong clock on the server's time after a restart.
	ClockOffset time.Duration `json:"clockOffset"`
}

// snapshotFollower keeps the gateway's rules and devices in step with the server.
type snapshotFollower struct {
	*gateway
	cursor *string
	saved  savedConfiguration
}

// restoreSnapshot resumes from the stored snapshot and the events that the server has not seen.
func (f *snapshotFollower) restoreSnapshot(ctx context.Context) error {
	people, err := spool.LoadSnapshot[api.SnapshotPerson](f.spool, &f.saved)
	if err != nil {
		return fmt.Errorf("load stored snapshot: %w", err)
	}
	if f.saved.Site.Timezone == "" {
		return nil
	}
	f.server.clockOffset.Store(int64(f.saved.ClockOffset))
	if err := f.site.ApplySnapshot(api.Snapshot{Site: f.saved.Site, People: people, IsComplete: true}); err != nil {
		return err
	}
	backlog, err := f.spool.ListBacklog(math.MaxInt)
	if err != nil {
		return err
	}
	for _, entry := range backlog {
		f.site.ApplyEvents(f.server.Now(), entry.Event)
	}
	return f.startDevices(ctx, f.saved.Site)
}

func (f *snapshotFollower) fetchSnapshot(ctx context.Context) error {
	snapshot, err := f.server.getSnapshot(ctx, f.cursor)
	if hasStatus(err, http.StatusUnprocessableEntity) {
		f.cursor = nil
	}
	if err != nil {
		f.isServerReachable.Store(false)
		return err
	}
	// Until the snapshot is saved, a failure makes the next one complete.
	f.cursor = nil
	if err := f.site.ApplySnapshot(snapshot); err != nil {
		return err
	}
	f.markServerReachable()
	if err := f.startDevices(ctx, snapshot.Site); err != nil {
		return err
	}
	if err := f.saveSnapshot(ctx, snapshot); err != nil {
		return err
	}
	f.cursor = snapshot.Cursor
	return nil
}

func (f *snapshotFollower) startDevices(ctx context.Context, site api.SnapshotSite) error {
	devices, err := listDevices(site, f.drivers)
	if err != nil {
		return err
	}
	f.replaceSessions(ctx, devices)
	return nil
}

// saveSnapshot omits device passwords. After a restart without the server, a terminal that needs
// one keeps its records until the server is back.
func (f *snapshotFollower) saveSnapshot(ctx context.Context, snapshot api.Snapshot) error {
	site := snapshot.Site
	site.Doors = slices.Clone(site.Doors)
	for index := range site.Doors {
		site.Doors[index].DevicePassword = ""
	}
	next := savedConfiguration{Site: site, ClockOffset: time.Duration(f.server.clockOffset.Load())}
	people := f.site.TakeUnsavedPeople()
	if len(people) == 0 && reflect.DeepEqual(site, f.saved.Site) && (next.ClockOffset-f.saved.ClockOffset).Abs() < time.Second {
		return nil
	}
	if err := spool.SaveSnapshot(f.spool, next, people, snapshot.IsComplete); err != nil {
		return fmt.Errorf("save snapshot: %w", err)
	}
	hasSameDirections := slices.EqualFunc(site.Doors, f.saved.Site.Doors, func(door, saved api.SnapshotDoor) bool {
		return door.DirectionMode == saved.DirectionMode
	})
	f.saved = next
	if hasSameDirections {
		return nil
	}
	// Punches that were refused for lacking a direction may be accepted now.
	return f.requeueRejected(ctx)
}
