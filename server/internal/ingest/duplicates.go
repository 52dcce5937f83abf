package ingest

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/rules"
)

var errPersonNotLocked = errors.New("the person of a stored event is not locked")

// eventKey holds an event's two identities: its sequence and, without a device counter, its record.
type eventKey struct {
	DoorID        uuid.UUID `json:"door_id"`
	SequenceEpoch int64     `json:"sequence_epoch"`
	DeviceSeq     int64     `json:"device_seq"`
	RecordKey     string    `json:"record_key,omitzero"`
}

func (e *doorEvent) getSequenceKey() eventKey {
	return eventKey{DoorID: e.DoorID, SequenceEpoch: e.SequenceEpoch, DeviceSeq: e.DeviceSeq}
}

func (e *doorEvent) getRecordKey() eventKey {
	return eventKey{DoorID: e.DoorID, RecordKey: e.RecordKey}
}

// markDuplicates divides the valid events into duplicates and b.newEvents.
func (s *Service) markDuplicates(ctx context.Context, b *batch) error {
	eventsBySequence, eventsByRecord := make(map[eventKey]*doorEvent, len(b.events)), map[eventKey]*doorEvent{}
	addEvent := func(e *doorEvent) {
		eventsBySequence[e.getSequenceKey()] = e
		if e.RecordKey != "" {
			eventsByRecord[e.getRecordKey()] = e
		}
	}
	if b.shouldLoadStoredEvents {
		storedEvents, err := s.loadStoredEvents(ctx, b)
		if err != nil {
			return err
		}
		for index := range storedEvents {
			addEvent(&storedEvents[index])
		}
	}
	for _, e := range b.events {
		if e.err != nil {
			continue
		}
		e.original = cmp.Or(eventsBySequence[e.getSequenceKey()], eventsByRecord[e.getRecordKey()])
		if e.original == nil {
			addEvent(&e.doorEvent)
			b.newEvents = append(b.newEvents, e)
		}
	}
	return nil
}

func (s *Service) loadStoredEvents(ctx context.Context, b *batch) ([]doorEvent, error) {
	var sequenceKeys, recordKeys database.JSONRows[eventKey]
	for _, e := range b.events {
		sequenceKeys = append(sequenceKeys, e.getSequenceKey())
		if e.RecordKey != "" {
			recordKeys = append(recordKeys, e.getRecordKey())
		}
	}
	// Only the unique index can serve each ordered seek. An equality filter, if planned while the
	// table is small, can use another index on door_id and then scan the door's whole history.
	var storedEvents []doorEvent
	err := s.DB.WithContext(ctx).Raw(`
		SELECT id, door_id, sequence_epoch, device_seq, at, type, person_id, result, denial_reason, warning,
			decided_by, record_key, clock_flag, is_punch
		FROM (
			SELECT stored.*
			FROM jsonb_to_recordset(?) AS key (door_id uuid, sequence_epoch bigint, device_seq bigint)
			JOIN LATERAL (
				SELECT * FROM door_events
				WHERE (door_id, sequence_epoch, device_seq) >= (key.door_id, key.sequence_epoch, key.device_seq)
				ORDER BY door_id, sequence_epoch, device_seq LIMIT 1
			) AS stored USING (door_id, sequence_epoch, device_seq)
			UNION ALL
			SELECT stored.*
			FROM jsonb_to_recordset(?) AS key (door_id uuid, record_key text)
			JOIN LATERAL (
				SELECT * FROM door_events
				WHERE (door_id, record_key) >= (key.door_id, key.record_key) AND record_key IS NOT NULL
				ORDER BY door_id, record_key LIMIT 1
			) AS stored USING (door_id, record_key)
		) AS stored`, sequenceKeys, recordKeys).Scan(&storedEvents).Error
	if err != nil {
		return nil, fmt.Errorf("load stored events: %w", err)
	}
	return storedEvents, nil
}

// checkStoredPeopleAreLocked fails the attempt when a decision to replace is about a person whom the
// batch did not name, as when a swipe is uploaded without its PIN. Locking that person now, after the
// doors and other people, could deadlock.
func checkStoredPeopleAreLocked(_ context.Context, b *batch) (err error) {
	for index, e := range b.events {
		if e.overridesServerDecision() && e.original.PersonID != uuid.Nil && b.peopleByID[e.original.PersonID] == nil {
			b.storedPersonIDs[index], err = e.original.PersonID, errPersonNotLocked
		}
	}
	return err
}

func (e *event) overridesServerDecision() bool {
	return e.original != nil && e.original.DecidedBy == api.AccessDeciderServer &&
		e.DecidedBy == api.AccessDeciderGateway && e.Result != e.original.Result
}

// replaceServerDecisions handles swipes that both sides decided because the server's answer came too
// late: the result that the gateway enforced stands. It runs before the batch's new events are decided.
func (s *Service) replaceServerDecisions(ctx context.Context, b *batch) error {
	var replacedEvents database.JSONRows[*doorEvent]
	for _, e := range b.events {
		if e.overridesServerDecision() {
			b.replaceDecision(e)
			replacedEvents = append(replacedEvents, e.original)
		}
	}
	if len(replacedEvents) == 0 {
		return nil
	}
	err := s.DB.WithContext(ctx).Exec(`
		WITH enforced AS (SELECT * FROM jsonb_populate_recordset(NULL::door_events, ?))
		UPDATE door_events SET (result, denial_reason, warning, decided_by, is_punch) =
			(SELECT result, denial_reason, warning, decided_by, is_punch FROM enforced WHERE id = door_events.id)
		WHERE id = ANY(ARRAY(SELECT id FROM enforced))`, replacedEvents).Error
	if err != nil {
		return fmt.Errorf("replace server decisions: %w", err)
	}
	s.publishSiteUpdate(ctx, b.gateway, api.LiveTopicDoorEvents)
	return s.rebuildPresence(ctx, b, listPersonIDs(b.replacedPunches))
}

func (b *batch) replaceDecision(enforced *event) {
	stored := enforced.original
	stored.DecidedBy, stored.Result = enforced.DecidedBy, enforced.Result
	stored.DenialReason, stored.Warning = enforced.DenialReason, enforced.Warning
	if isPunch := stored.countsAsPunch(enforced.context.IsPerimeter); isPunch != stored.IsPunch {
		stored.IsPunch = isPunch
		b.replacedPunches = append(b.replacedPunches, stored)
	}
	if stored.Result == rules.AccessGranted {
		b.applyGrant(enforced)
	} else if door := b.doors[stored.DoorID]; door != nil && door.ReservedAt.Equal(stored.At) {
		door.ReservedAt = time.Time{}
	}
}

func listPersonIDs(events []*doorEvent) []uuid.UUID {
	personIDs := make([]uuid.UUID, len(events))
	for index, e := range events {
		personIDs[index] = e.PersonID
	}
	return personIDs
}
