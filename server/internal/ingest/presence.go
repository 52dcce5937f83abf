package ingest

import (
	"bytes"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"lintel/server/internal/api"
	"lintel/server/internal/live"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/rules"
)

var rowLock = clause.Locking{Strength: "NO KEY UPDATE"}

// person is a locked person's presence at the batch's site.
type person struct {
	// presence has a zero LastAt before the person's first passage.
	presence     presenceState
	hasStoredRow bool
	isChanged    bool
	passages     timeline[presenceState]
}

func newPerson(stored presenceState) *person {
	p := &person{presence: stored, hasStoredRow: !stored.LastAt.IsZero()}
	p.passages.addValue(stored.LastAt, stored)
	return p
}

// addPassage never lets a late punch overwrite newer presence. A swipe that unlocks the door is the
// newest passage whatever its timestamp, or a skewed clock would defeat anti-passback.
func (p *person) addPassage(punch *doorEvent, isUnlocking bool) {
	passage := punch.toPresence()
	p.passages.addValue(punch.At, passage)
	if isUnlocking || !punch.At.Before(p.presence.LastAt) {
		p.presence, p.isChanged = passage, true
	}
}

func (e *doorEvent) toPresence() presenceState {
	return presenceState{
		SiteID: e.SiteID, PersonID: e.PersonID, Inside: e.Direction == rules.DirectionIn, LastDoorID: e.DoorID, LastAt: e.At,
	}
}

// rebuildPresence derives the presence of locked people from their last punches, after stored events changed.
func (s *Service) rebuildPresence(ctx context.Context, b *batch, personIDs []uuid.UUID) error {
	if len(personIDs) == 0 {
		return nil
	}
	personIDs = slices.Compact(slices.SortedFunc(slices.Values(personIDs), compareIDs))
	lookups := make(database.JSONRows[historyLookup], len(personIDs))
	for index, personID := range personIDs {
		lookups[index] = historyLookup{ID: personID, Until: maxStoredTime}
		b.peopleByID[personID] = newPerson(presenceState{PersonID: personID})
	}
	punches, err := s.loadLastPunches(ctx, b.gateway.SiteID, lookups)
	if err != nil {
		return err
	}
	rebuiltStates, err := s.overwritePresence(ctx, punches)
	if err != nil {
		return err
	}
	for _, state := range rebuiltStates {
		b.peopleByID[state.PersonID] = newPerson(state)
	}
	for _, personID := range personIDs {
		if b.peopleByID[personID].hasStoredRow {
			continue
		}
		// The person's only punch at the site was withdrawn.
		err := s.DB.WithContext(ctx).
			Exec("DELETE FROM presence_states WHERE site_id = ? AND person_id = ?", b.gateway.SiteID, personID).Error
		if err != nil {
			return fmt.Errorf("delete presence person_id=%s: %w", personID, err)
		}
	}
	s.publishSiteUpdate(ctx, b.gateway, api.LiveTopicPresence)
	return nil
}

func compareIDs(first, second uuid.UUID) int {
	return bytes.Compare(first[:], second[:])
}

// overwritePresence keeps an operator's reset unless the punch is a new passage.
func (s *Service) overwritePresence(ctx context.Context, punches []doorEvent) ([]presenceState, error) {
	states := make(database.JSONRows[presenceState], len(punches))
	for index, punch := range punches {
		states[index] = punch.toPresence()
	}
	var storedStates []presenceState
	err := s.DB.WithContext(ctx).Raw(`
		INSERT INTO presence_states AS stored SELECT * FROM jsonb_populate_recordset(NULL::presence_states, ?)
		ON CONFLICT (site_id, person_id) DO UPDATE
		SET inside = excluded.inside, last_door_id = excluded.last_door_id, last_at = excluded.last_at,
			is_anti_passback_reset = stored.is_anti_passback_reset AND stored.last_at >= excluded.last_at
		RETURNING person_id, inside, last_at, is_anti_passback_reset`, states).Scan(&storedStates).Error
	if err != nil {
		return nil, fmt.Errorf("overwrite presence: %w", err)
	}
	return storedStates, nil
}

// ResetAntiPassback allows either direction on the next swipe of personID at a site, or of everyone
// there when personID is nil. It returns the number of people reset; they stay on the roll call.
func (s *Service) ResetAntiPassback(ctx context.Context, orgID, siteID uuid.UUID, personID *uuid.UUID) (int, error) {
	lockedRows := s.DB.WithContext(ctx).Table("presence_states").Select("person_id").
		Where("site_id = ? AND NOT is_anti_passback_reset", siteID).Order("person_id").Clauses(rowLock)
	if personID != nil {
		lockedRows = lockedRows.Where("person_id = ?", *personID)
	}
	result := s.DB.WithContext(ctx).Table("presence_states").
		Where("site_id = ? AND person_id = ANY(ARRAY(?))", siteID, lockedRows).Update("is_anti_passback_reset", true)
	if result.Error != nil {
		return 0, fmt.Errorf("reset anti-passback site_id=%s: %w", siteID, result.Error)
	}
	s.Hub.Publish(ctx, live.Update{OrgID: orgID, SiteID: siteID, Topic: api.LiveTopicPresence})
	return int(result.RowsAffected), nil
}
