package ingest

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/alarms"
	"lintel/server/internal/api"
	"lintel/server/internal/live"
	"lintel/server/internal/platform/database"
)

// opening is one period in which a door is open.
type opening struct {
	OrgID       uuid.UUID
	SiteID      uuid.UUID
	DoorID      uuid.UUID
	OpenedAt    time.Time
	HeldOpenSec int
}

func (o opening) getDeadline() time.Time {
	return o.OpenedAt.Add(time.Duration(o.HeldOpenSec) * time.Second)
}

func (o opening) isHeld(at time.Time) bool {
	return at.After(o.getDeadline())
}

func (o opening) buildHeldTrigger() alarms.Trigger {
	return alarms.Trigger{
		OrgID: o.OrgID, SiteID: o.SiteID, Type: api.AlarmTypeDoorHeld, DoorID: &o.DoorID,
		OnsetAt: &o.OpenedAt, RaisedAt: o.getDeadline(),
	}
}

// RaiseHeldAlarms raises an alarm for each door that has been open too long. A forced door keeps
// that state.
func (s *Service) RaiseHeldAlarms(ctx context.Context) error {
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		now := s.Clock.Now()
		var openings []opening
		err := s.DB.WithContext(ctx).Raw(`
			SELECT org_id, site_id, door_id, opened_at, held_open_sec
			FROM door_states JOIN doors ON doors.id = door_id
			WHERE held_check_at <= ? AND deleted_at IS NULL
			FOR NO KEY UPDATE OF door_states SKIP LOCKED`, now).Scan(&openings).Error
		if err != nil {
			return fmt.Errorf("load open doors: %w", err)
		}
		var heldDoorIDs []uuid.UUID
		var triggers []alarms.Trigger
		for _, current := range openings {
			if current.isHeld(now) {
				heldDoorIDs, triggers = append(heldDoorIDs, current.DoorID), append(triggers, current.buildHeldTrigger())
			}
		}
		if len(triggers) == 0 {
			return nil
		}
		err = s.DB.WithContext(ctx).Exec(`
			UPDATE door_states
			SET held_check_at = NULL, sensor_state = CASE sensor_state WHEN 'open' THEN 'held' ELSE sensor_state END
			WHERE door_id = ANY(?)`, database.NewArray(heldDoorIDs)).Error
		if err != nil {
			return fmt.Errorf("mark held doors: %w", err)
		}
		return s.raiseDoorStateAlarms(ctx, triggers)
	})
}

// raiseDoorStateAlarms raises alarms whose doors have changed state with them.
func (s *Service) raiseDoorStateAlarms(ctx context.Context, triggers []alarms.Trigger) error {
	for _, trigger := range triggers {
		s.Hub.Publish(ctx, live.Update{OrgID: trigger.OrgID, SiteID: trigger.SiteID, Topic: api.LiveTopicDoors})
	}
	return alarms.NewService(s.Dependencies).RaiseAlarms(ctx, triggers...)
}
