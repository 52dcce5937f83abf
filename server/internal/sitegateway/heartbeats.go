package sitegateway

import (
	"context"
	"time"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/optional"
)

func (g *gateway) sendHeartbeat(ctx context.Context) error {
	countsByDoor := g.spool.CountByDoor()
	var readers []api.ReaderHeartbeat
	for _, running := range g.listSessions() {
		health := running.getHealth()
		for _, door := range running.target.Doors {
			reader := api.ReaderHeartbeat{
				ReaderID:      door.ReaderID,
				IsOnline:      new(health.isOnline()),
				Fault:         optional.OmitZero(api.DeviceFault(health.fault)),
				BacklogCount:  new(countsByDoor[door.ID].Backlog),
				RejectedCount: new(countsByDoor[door.ID].Rejected + health.badRecordCount),
			}
			if health.clockDrift != nil {
				reader.ClockDriftSec = new(int64(*health.clockDrift / time.Second))
			}
			readers = append(readers, reader)
		}
	}
	if err := g.server.postHeartbeat(ctx, readers); err != nil {
		return err
	}
	g.markServerReachable()
	return nil
}
