package ingest

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/server/internal/attendance"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/rules"
)

type derivedDirection struct {
	ID        uuid.UUID       `json:"id"`
	Direction rules.Direction `json:"direction"`
}

func (s *Service) recomputeAttendance(ctx context.Context, b *batch) error {
	ranges := make([]attendance.PunchRange, len(b.changedPunches))
	for index, punch := range b.changedPunches {
		ranges[index] = attendance.PunchRange{PersonID: punch.PersonID, From: punch.At, To: punch.At}
	}
	isInByEventID, err := attendance.NewService(s.Dependencies).RecomputePunchRanges(ctx, ranges)
	if err != nil || len(isInByEventID) == 0 {
		return err
	}
	return s.storeDerivedDirections(ctx, b, isInByEventID)
}

// storeDerivedDirections makes presence and the event list agree with attendance, which derives the
// direction of a punch at an alternating terminal from the order of the day's punches.
func (s *Service) storeDerivedDirections(ctx context.Context, b *batch, isInByEventID map[uuid.UUID]bool) error {
	directions := make(database.JSONRows[derivedDirection], 0, len(isInByEventID))
	for eventID, isIn := range isInByEventID {
		derived := derivedDirection{ID: eventID, Direction: rules.DirectionOut}
		if isIn {
			derived.Direction = rules.DirectionIn
		}
		directions = append(directions, derived)
	}
	var changedPersonIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Raw(`
		UPDATE door_events SET direction = derived.direction
		FROM jsonb_to_recordset(?) AS derived (id uuid, direction text)
		WHERE door_events.id = derived.id AND door_events.direction IS DISTINCT FROM derived.direction
		RETURNING person_id`, directions).Scan(&changedPersonIDs).Error
	if err != nil {
		return fmt.Errorf("store derived directions: %w", err)
	}
	return s.rebuildPresence(ctx, b, changedPersonIDs)
}
