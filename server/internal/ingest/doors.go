package ingest

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/sitetime"
	"lintel/server/internal/rules"
)

// lockedDoor is a door whose state row this transaction has locked.
type lockedDoor struct {
	doorState
	storedState doorState

	grants timeline[struct{}]
	// readings holds, for each sensor report, when the door was opened; zero when it was closed.
	readings timeline[time.Time]
}

type lockedDoors map[uuid.UUID]*lockedDoor

// lockBatchDoors leaves out the door of a swipe outside an interlock group, so that different people
// at one door do not wait for each other.
func (s *Service) lockBatchDoors(ctx context.Context, b *batch) (err error) {
	doorIDs := map[uuid.UUID]struct{}{}
	for _, e := range b.events {
		if e.err == nil && (!e.isSwipe() || e.context.IsInterlocked) {
			doorIDs[e.DoorID] = struct{}{}
		}
	}
	if len(doorIDs) > 0 {
		b.doors, err = s.lockDoors(ctx, b.gateway.SiteID, slices.Collect(maps.Keys(doorIDs)))
	}
	return err
}

// lockDoors locks the state of doorIDs and of their interlock partners.
func (s *Service) lockDoors(ctx context.Context, siteID uuid.UUID, doorIDs []uuid.UUID) (lockedDoors, error) {
	var states []doorState
	err := s.DB.WithContext(ctx).Raw(`
		WITH requested AS (
			SELECT id, interlock_group, held_open_sec FROM doors WHERE id = ANY(?::uuid[])
		), affected AS (
			SELECT id, interlock_group, held_open_sec FROM requested
			UNION
			SELECT partner.id, interlock_group, partner.held_open_sec
			FROM requested JOIN doors AS partner USING (interlock_group)
			WHERE requested.interlock_group IS NOT NULL AND partner.site_id = ? AND partner.deleted_at IS NULL
		)
		SELECT door_id, sensor_state, sensor_changed_at, opened_at, held_check_at, reserved_at,
			is_offline, last_heartbeat_at, interlock_group, held_open_sec
		FROM affected JOIN door_states ON door_id = affected.id
		ORDER BY door_id
		FOR NO KEY UPDATE OF door_states`, database.NewArray(doorIDs), siteID).Scan(&states).Error
	if err != nil {
		return nil, fmt.Errorf("lock door states: %w", err)
	}
	doors := make(lockedDoors, len(states))
	for _, state := range states {
		door := &lockedDoor{doorState: state, storedState: state}
		door.readings.addValue(state.SensorChangedAt, state.OpenedAt)
		doors[state.DoorID] = door
	}
	return doors, nil
}

func (s *Service) storeBatchDoors(ctx context.Context, b *batch) error {
	for _, door := range b.doors {
		if door.SensorState != door.storedState.SensorState {
			s.publishSiteUpdate(ctx, b.gateway, api.LiveTopicDoors)
			break
		}
	}
	return s.storeDoors(ctx, b.doors)
}

func (s *Service) storeDoors(ctx context.Context, doors lockedDoors) error {
	var changedStates database.JSONRows[doorState]
	for _, door := range doors {
		if door.doorState != door.storedState {
			changedStates = append(changedStates, door.doorState)
		}
	}
	if len(changedStates) == 0 {
		return nil
	}
	err := s.DB.WithContext(ctx).Exec(`
		UPDATE door_states SET sensor_state = changed.sensor_state, sensor_changed_at = changed.sensor_changed_at,
			opened_at = changed.opened_at, held_check_at = changed.held_check_at, reserved_at = changed.reserved_at
		FROM jsonb_to_recordset(?) AS changed (door_id uuid, sensor_state text, sensor_changed_at timestamptz,
			opened_at timestamptz, held_check_at timestamptz, reserved_at timestamptz)
		WHERE door_states.door_id = changed.door_id`, changedStates).Error
	if err != nil {
		return fmt.Errorf("store door states: %w", err)
	}
	return nil
}

func (doors lockedDoors) listPartners(doorID uuid.UUID) []*lockedDoor {
	door := doors[doorID]
	if door == nil || door.InterlockGroup == "" {
		return nil
	}
	var partners []*lockedDoor
	for _, other := range doors {
		if other != door && other.InterlockGroup == door.InterlockGroup {
			partners = append(partners, other)
		}
	}
	return partners
}

// getCurrentState describes the door to a live request that is stamped requestedAt.
func (d *lockedDoor) getCurrentState(requestedAt, now time.Time) rules.InterlockPartner {
	state := rules.InterlockPartner{IsClosed: d.SensorState == api.DoorStateClosed && !d.IsOffline, ReservedAt: d.ReservedAt}
	if d.ReservedAt.After(requestedAt) && !d.ReservedAt.After(now) {
		// The door was granted while the request was on its way.
		state.ReservedAt = requestedAt
	}
	return state
}

func (d *lockedDoor) getEarlierState(at time.Time) rules.InterlockPartner {
	reading, grant := d.readings.findLatest(at), d.grants.findLatest(at)
	wasOffline := d.IsOffline && at.Sub(d.LastHeartbeatAt) >= heartbeatTimeout
	state := rules.InterlockPartner{IsClosed: reading.value.IsZero() && !wasOffline, ReservedAt: d.ReservedAt}
	if grant.at.After(reading.at) && d.isOpeningGranted(at) {
		state.ReservedAt = grant.at
	}
	return state
}

// reserveGroup keeps a later reservation, unless that one comes from a clock that runs ahead.
func (d *lockedDoor) reserveGroup(grantedAt, now time.Time) {
	if d.InterlockGroup != "" && (grantedAt.After(d.ReservedAt) || d.ReservedAt.After(now)) {
		d.ReservedAt = grantedAt
	}
}

func (d *lockedDoor) isOpeningGranted(openedAt time.Time) bool {
	return rules.IsOpeningGranted(d.grants.findLatest(openedAt).at, openedAt)
}

// findOpenedAt returns the start of the opening in progress at the given time, or zero.
func (d *lockedDoor) findOpenedAt(at time.Time) time.Time {
	return d.readings.findLatest(at).value
}

func (d *lockedDoor) addReading(at, openedAt time.Time) {
	d.readings.addValue(at, openedAt)
	d.SensorChangedAt = sitetime.GetLater(d.SensorChangedAt, at)
}
