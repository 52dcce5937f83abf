package sitegateway

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"golang.org/x/sync/errgroup"

	"lintel/server/internal/api"
	"lintel/server/internal/sitegateway/device"
)

const outcomeAttemptCount = 3

// deliverUnlocks carries out the operators' pending unlocks and reports how each ended.
func (g *gateway) deliverUnlocks(ctx context.Context) error {
	var deliveries errgroup.Group
	for driverName, driver := range g.drivers {
		unlocker, canUnlock := driver.(device.Unlocker)
		isInUse := slices.ContainsFunc(g.listSessions(), func(running *session) bool { return running.target.driverName == driverName })
		if !canUnlock || !isInUse {
			continue
		}
		// Measured from before the claim, so that a delayed response shortens the command's life.
		claimedAt := time.Now()
		commands, err := g.server.claimUnlocks(ctx, driverName)
		if err != nil {
			return errors.Join(err, deliveries.Wait())
		}
		for _, command := range commands {
			deliveries.Go(func() error {
				deadline := claimedAt.Add(time.Duration(command.ExpiresInMs) * time.Millisecond)
				err := g.unlockDoor(ctx, unlocker, command.ReaderID, deadline)
				g.logger.Info("remote unlock", "readerId", command.ReaderID, "error", err)
				return g.reportUnlockOutcome(ctx, command, err == nil)
			})
		}
	}
	return deliveries.Wait()
}

func (g *gateway) unlockDoor(ctx context.Context, unlocker device.Unlocker, readerID string, deadline time.Time) error {
	running, door := g.findSession(func(door device.Door) bool { return door.ReaderID == readerID })
	if running == nil {
		return fmt.Errorf("readerID %q is not in the snapshot", readerID)
	}
	ctx, cancel := context.WithDeadline(ctx, deadline)
	defer cancel()
	// The reservation must hold here too, in case the server becomes unreachable now.
	now := g.server.Now()
	g.site.ApplyEvents(now, device.Event{DoorID: door.ID, Type: device.EventExitRequest, At: now})
	return unlocker.UnlockDoor(ctx, running.target.Device, door)
}

func (g *gateway) reportUnlockOutcome(ctx context.Context, command api.ClaimedUnlock, isUnlocked bool) error {
	for attempt := 1; ; attempt++ {
		err := g.server.putUnlockOutcome(ctx, command.ID, isUnlocked)
		if err == nil || attempt == outcomeAttemptCount {
			return err
		}
		waitForDelay(ctx, g.timing.computeRetryDelay(attempt))
	}
}
