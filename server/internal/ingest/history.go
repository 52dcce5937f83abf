package ingest

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/rules"
)

// sensorLookback bounds the search for the sensor report that precedes a late event.
const sensorLookback = 24 * time.Hour

// historyLookup asks for the last stored event of a door or person in a period.
type historyLookup struct {
	ID    uuid.UUID `json:"id"`
	Since time.Time `json:"since,omitzero"`
	Until time.Time `json:"until"`
}

// loadEarlierPassages loads what anti-passback needs for swipes that are older than the stored presence.
func (s *Service) loadEarlierPassages(ctx context.Context, b *batch) error {
	var lookups database.JSONRows[historyLookup]
	for _, e := range b.newEvents {
		holder := b.peopleByID[e.PersonID]
		isLate := holder != nil && !e.isLive(b.now) && e.At.Before(holder.presence.LastAt)
		if isLate && e.needsDecision() && e.context.AntiPassback != rules.AntiPassbackOff {
			lookups = append(lookups, historyLookup{ID: e.PersonID, Until: e.At})
		}
	}
	if len(lookups) == 0 {
		return nil
	}
	punches, err := s.loadLastPunches(ctx, b.gateway.SiteID, lookups)
	for _, punch := range punches {
		b.peopleByID[punch.PersonID].passages.addValue(punch.At, punch.toPresence())
	}
	return err
}

func (s *Service) loadLastPunches(ctx context.Context, siteID uuid.UUID, lookups database.JSONRows[historyLookup]) ([]doorEvent, error) {
	var punches []doorEvent
	err := s.DB.WithContext(ctx).Raw(`
		SELECT punch.* FROM jsonb_to_recordset(?) AS lookup (id uuid, until timestamptz), LATERAL (
			SELECT site_id, person_id, door_id, at, direction FROM door_events
			WHERE person_id = lookup.id AND at <= lookup.until AND site_id = ? AND is_punch
			ORDER BY at DESC LIMIT 1
		) AS punch`, lookups, siteID).Scan(&punches).Error
	if err != nil {
		return nil, fmt.Errorf("load last punches: %w", err)
	}
	return punches, nil
}

// loadEarlierDoorEvents loads the grant before each opening, and the sensor report before each event
// that is older than the stored door state.
func (s *Service) loadEarlierDoorEvents(ctx context.Context, b *batch) error {
	grantLookups, sensorLookups := b.listDoorLookups()
	if len(grantLookups) == 0 && len(sensorLookups) == 0 {
		return nil
	}
	var earlierEvents []doorEvent
	err := s.DB.WithContext(ctx).Raw(`
		WITH grant_lookups AS (
			SELECT * FROM jsonb_to_recordset(?) AS (id uuid, since timestamptz, until timestamptz)
		), sensor_lookups AS (
			SELECT * FROM jsonb_to_recordset(?) AS (id uuid, since timestamptz, until timestamptz)
		)
		SELECT event.* FROM grant_lookups AS lookup, LATERAL (
			SELECT door_id, at, type FROM door_events
			WHERE door_id = lookup.id AND at BETWEEN since AND until AND type = 'swipe' AND result = 'granted'
			ORDER BY at DESC LIMIT 1
		) AS event
		UNION ALL
		SELECT event.* FROM grant_lookups AS lookup, LATERAL (
			SELECT door_id, at, type FROM door_events
			WHERE door_id = lookup.id AND at BETWEEN since AND until AND type IN ('exitRequest', 'remoteUnlock')
			ORDER BY at DESC LIMIT 1
		) AS event
		UNION ALL
		SELECT event.* FROM sensor_lookups AS lookup, LATERAL (
			SELECT door_id, at, type FROM door_events
			WHERE door_id = lookup.id AND at BETWEEN since AND until
				AND type IN ('doorOpened', 'doorClosed') AND clock_flag IS NULL
			ORDER BY at DESC, id DESC LIMIT 1
		) AS event`, grantLookups, sensorLookups).Scan(&earlierEvents).Error
	if err != nil {
		return fmt.Errorf("load earlier door events: %w", err)
	}
	for _, earlier := range earlierEvents {
		switch door := b.doors[earlier.DoorID]; earlier.Type {
		case api.DoorEventTypeDoorOpened:
			door.readings.addValue(earlier.At, earlier.At)
		case api.DoorEventTypeDoorClosed:
			door.readings.addValue(earlier.At, time.Time{})
		default:
			door.grants.addValue(earlier.At, struct{}{})
		}
	}
	return nil
}

func (b *batch) listDoorLookups() (grantLookups, sensorLookups database.JSONRows[historyLookup]) {
	addGrantLookup := func(door *lockedDoor, at time.Time) {
		grantLookups = append(grantLookups, historyLookup{ID: door.DoorID, Since: at.Add(-rules.GrantDuration), Until: at})
	}
	addSensorLookup := func(door *lockedDoor, at time.Time) {
		if at.Before(door.SensorChangedAt) {
			sensorLookups = append(sensorLookups, historyLookup{ID: door.DoorID, Since: at.Add(-sensorLookback), Until: at})
		}
	}
	for _, e := range b.newEvents {
		switch door := b.doors[e.DoorID]; {
		case e.Type == api.DoorEventTypeDoorOpened:
			addGrantLookup(door, e.At)
			addSensorLookup(door, e.At)
		case e.Type == api.DoorEventTypeDoorClosed:
			addSensorLookup(door, e.At)
		case e.needsDecision() && !e.isLive(b.now):
			for _, partner := range b.doors.listPartners(e.DoorID) {
				addGrantLookup(partner, e.At)
				addSensorLookup(partner, e.At)
			}
		}
	}
	return grantLookups, sensorLookups
}
