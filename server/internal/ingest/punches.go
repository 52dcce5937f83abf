package ingest

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"lintel/server/internal/attendance"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/rules"
)

func listReplacedPunches(batches []*batch) (punches []attendance.PunchChange) {
	for _, b := range batches {
		for _, stored := range b.replacedPunches {
			punches = append(punches, attendance.PunchChange{PersonID: stored.PersonID, At: stored.At})
		}
	}
	return punches
}

func listNewPunches(batches []*batch) (punches []attendance.NewPunch) {
	for _, b := range batches {
		for _, e := range b.newEvents {
			if e.IsPunch {
				punches = append(punches, e.toNewPunch())
			}
		}
	}
	return punches
}

func (e *event) toNewPunch() attendance.NewPunch {
	direction := rules.PunchDirection(e.Direction)
	if e.IsAlternating {
		direction = rules.PunchAlternating
	}
	return attendance.NewPunch{
		PunchChange: attendance.PunchChange{PersonID: e.PersonID, At: e.At},
		EventID:     e.ID,
		Direction:   direction,
		InputsJSON:  e.context.AttendanceInputsJSON,
	}
}

// storeDerivedDirections makes presence and the event list agree with attendance, which derives the
// direction of a punch at an alternating terminal from the order of the day's punches.
func (s *Service) storeDerivedDirections(ctx context.Context, batches []*batch, isInByEventID map[uuid.UUID]bool) error {
	var entryIDs, eventIDs []uuid.UUID
	for eventID, isIn := range isInByEventID {
		eventIDs = append(eventIDs, eventID)
		if isIn {
			entryIDs = append(entryIDs, eventID)
		}
	}
	var changedPersonIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Raw(`
		UPDATE door_events SET direction = CASE direction WHEN 'in' THEN 'out' ELSE 'in' END
		WHERE id = ANY(?) AND (direction = 'in') <> (id IN (SELECT unnest(?::uuid[])))
		RETURNING person_id`, database.NewArray(eventIDs), database.NewArray(entryIDs)).Scan(&changedPersonIDs).Error
	if err != nil {
		return fmt.Errorf("store derived directions: %w", err)
	}
	return runSteps(ctx, batches, func(ctx context.Context, b *batch) error {
		isOutsideBatch := func(personID uuid.UUID) bool { return b.peopleByID[personID] == nil }
		return s.rebuildPresence(ctx, b, slices.DeleteFunc(slices.Clone(changedPersonIDs), isOutsideBatch))
	})
}
