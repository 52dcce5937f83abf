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

// A first presence is a plain insert, which fails when a simultaneous swipe got there first. Events are
// inserted in key order, so that overlapping batches wait for each other without a deadlock.
const storeEventsStatement = `
	WITH first_presence AS (
		INSERT INTO presence_states SELECT * FROM jsonb_populate_recordset(NULL::presence_states, ?)
	), later_presence AS (
		INSERT INTO presence_states SELECT * FROM jsonb_populate_recordset(NULL::presence_states, ?)
		ON CONFLICT (site_id, person_id) DO UPDATE SET inside = excluded.inside,
			last_door_id = excluded.last_door_id, last_at = excluded.last_at, is_anti_passback_reset = false
	)
	INSERT INTO door_events SELECT * FROM jsonb_populate_recordset(NULL::door_events, ?)
	ORDER BY door_id, sequence_epoch, device_seq`

func (s *Service) storeEventsAndPresence(ctx context.Context, batches []*batch) error {
	var events database.JSONRows[*doorEvent]
	var newPresence, changedPresence database.JSONRows[presenceState]
	for _, b := range batches {
		for _, e := range b.newEvents {
			events = append(events, &e.doorEvent)
		}
		for _, holder := range b.peopleByID {
			if holder.isChanged && holder.hasStoredRow {
				changedPresence = append(changedPresence, holder.presence)
			} else if holder.isChanged {
				newPresence = append(newPresence, holder.presence)
			}
		}
		s.publishEventUpdates(ctx, b)
	}
	if len(events) == 0 {
		return nil
	}
	if err := s.DB.WithContext(ctx).Exec(storeEventsStatement, newPresence, changedPresence, events).Error; err != nil {
		return fmt.Errorf("store events: %w", err)
	}
	return nil
}

func (s *Service) publishEventUpdates(ctx context.Context, b *batch) {
	if len(b.newEvents) > 0 {
		s.publishSiteUpdate(ctx, b.gateway, api.LiveTopicDoorEvents)
	}
	if slices.ContainsFunc(b.newEvents, func(e *event) bool { return e.IsPunch && b.peopleByID[e.PersonID].isChanged }) {
		s.publishSiteUpdate(ctx, b.gateway, api.LiveTopicPresence)
	}
	if slices.ContainsFunc(b.newEvents, func(e *event) bool { return e.ClockFlag != "" }) {
		s.publishSiteUpdate(ctx, b.gateway, api.LiveTopicGateways)
	}
}

func (s *Service) raiseBatchAlarms(ctx context.Context, b *batch) error {
	return alarms.NewService(s.Dependencies).RaiseAlarms(ctx, b.triggers...)
}

func (s *Service) publishSiteUpdate(ctx context.Context, gateway identity.Gateway, topic api.LiveTopic) {
	s.Hub.Publish(ctx, live.Update{OrgID: gateway.OrgID, SiteID: gateway.SiteID, Topic: topic})
}
