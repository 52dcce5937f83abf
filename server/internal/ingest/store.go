package ingest

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"lintel/server/internal/alarms"
	"lintel/server/internal/api"
	"lintel/server/internal/attendance"
	"lintel/server/internal/live"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
)

const (
	insertEventsStatement = `INSERT INTO door_events SELECT * FROM json_populate_recordset(NULL::door_events, ?)`
	// A first presence is a plain insert, which fails when a simultaneous swipe got there first.
	insertPresenceStatement = `INSERT INTO presence_states SELECT * FROM json_populate_recordset(NULL::presence_states, ?)`
	upsertPresenceStatement = insertPresenceStatement + `
		ON CONFLICT (site_id, person_id) DO UPDATE SET inside = excluded.inside,
			last_door_id = excluded.last_door_id, last_at = excluded.last_at, is_anti_passback_reset = false`
)

// storeEvents writes the new events with the presence and attendance that follow from them.
func (s *Service) storeEvents(ctx context.Context, batches []*batch) error {
	effects, err := attendance.NewService(s.Dependencies).ComputePunchEffects(ctx, listReplacedPunches(batches), listNewPunches(batches))
	if err != nil {
		return err
	}
	if err := s.DB.ExecuteWrites(ctx, slices.Concat(buildEventWrites(batches), effects.Writes)); err != nil {
		return fmt.Errorf("store events: %w", err)
	}
	for _, b := range batches {
		s.publishEventUpdates(ctx, b)
	}
	if len(effects.IsInByEventID) == 0 {
		return nil
	}
	return s.storeDerivedDirections(ctx, batches, effects.IsInByEventID)
}

func buildEventWrites(batches []*batch) []database.Write {
	var events []*doorEvent
	var newPresence, changedPresence []presenceState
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
	}
	// In key order, overlapping batches wait for each other without a deadlock.
	slices.SortFunc(events, func(a, b *doorEvent) int {
		return cmp.Or(compareIDs(a.DoorID, b.DoorID), cmp.Compare(a.SequenceEpoch, b.SequenceEpoch), cmp.Compare(a.DeviceSeq, b.DeviceSeq))
	})
	writes := database.AppendWrite(nil, insertEventsStatement, events)
	writes = database.AppendWrite(writes, insertPresenceStatement, newPresence)
	return database.AppendWrite(writes, upsertPresenceStatement, changedPresence)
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
