package ingest

import (
	"context"
	"fmt"
	"slices"

	"lintel/server/internal/alarms"
	"lintel/server/internal/api"
	"lintel/server/internal/live"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
)

// Events are inserted in key order, so that overlapping batches wait for each other without a deadlock.
const storeEventsStatement = `
	WITH inserted_presence AS (
		INSERT INTO presence_states (site_id, person_id, inside, last_door_id, last_at)
		SELECT @siteID, *
		FROM jsonb_to_recordset(@newPresence) AS (person_id uuid, inside boolean, last_door_id uuid, last_at timestamptz)
	), updated_presence AS (
		UPDATE presence_states SET inside = changed.inside, last_door_id = changed.last_door_id,
			last_at = changed.last_at, is_anti_passback_reset = false
		FROM jsonb_to_recordset(@changedPresence)
			AS changed (person_id uuid, inside boolean, last_door_id uuid, last_at timestamptz)
		WHERE site_id = @siteID AND presence_states.person_id = changed.person_id
	)
	INSERT INTO door_events (site_id, received_at, id, door_id, sequence_epoch, device_seq, at, reported_at, type,
		direction, credential_kind, credential_value, credential_id, person_id, result,
		denial_reason, warning, decided_by, record_key, clock_flag, is_punch, is_alternating)
	SELECT @siteID, @now, *
	FROM jsonb_to_recordset(@events) AS (id uuid, door_id uuid, sequence_epoch bigint, device_seq bigint,
		at timestamptz, reported_at timestamptz, type text,
		direction text, credential_kind text, credential_value text, credential_id uuid, person_id uuid, result text,
		denial_reason text, warning text, decided_by text, record_key text, clock_flag text, is_punch boolean, is_alternating boolean)
	ORDER BY door_id, sequence_epoch, device_seq`

func (s *Service) storeEventsAndPresence(ctx context.Context, b *batch) error {
	if len(b.newEvents) == 0 {
		return nil
	}
	events := make(database.JSONRows[*doorEvent], len(b.newEvents))
	for index, e := range b.newEvents {
		events[index] = &e.doorEvent
	}
	var newPresence, changedPresence database.JSONRows[presenceState]
	for _, holder := range b.peopleByID {
		if holder.isChanged && holder.hasStoredRow {
			changedPresence = append(changedPresence, holder.presence)
		} else if holder.isChanged {
			newPresence = append(newPresence, holder.presence)
		}
	}
	err := s.DB.WithContext(ctx).Exec(storeEventsStatement, map[string]any{
		"siteID": b.gateway.SiteID, "now": b.now, "events": events, "newPresence": newPresence, "changedPresence": changedPresence,
	}).Error
	if err != nil {
		return fmt.Errorf("store events: %w", err)
	}

	s.publishSiteUpdate(ctx, b.gateway, api.LiveTopicDoorEvents)
	if len(newPresence)+len(changedPresence) > 0 {
		s.publishSiteUpdate(ctx, b.gateway, api.LiveTopicPresence)
	}
	if slices.ContainsFunc(events, func(e *doorEvent) bool { return e.ClockFlag != "" }) {
		s.publishSiteUpdate(ctx, b.gateway, api.LiveTopicGateways)
	}
	return nil
}

func (s *Service) raiseBatchAlarms(ctx context.Context, b *batch) error {
	return alarms.NewService(s.Dependencies).RaiseAlarms(ctx, b.triggers...)
}

func (s *Service) publishSiteUpdate(ctx context.Context, gateway identity.Gateway, topic api.LiveTopic) {
	s.Hub.Publish(ctx, live.Update{OrgID: gateway.OrgID, SiteID: gateway.SiteID, Topic: topic})
}
