package attendance

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/platform/database"
	"lintel/server/internal/rules"
)

// newPunchMargin reaches the start of a punch's day, which is all that most punches depend on.
const newPunchMargin = 25 * time.Hour

// PunchChange is a punch that starts or stops counting.
type PunchChange struct {
	PersonID uuid.UUID
	At       time.Time
}

// NewPunch is a door event that is not stored yet.
type NewPunch struct {
	PunchChange
	EventID   uuid.UUID
	Direction rules.PunchDirection
	// InputsJSON is optional, and saves a lone punch its read. It is what the SQL function
	// read_person_inputs returns for GetNewPunchInterval of At, once the person is locked.
	InputsJSON string
}

// PunchEffects is what follows from changed punches.
type PunchEffects struct {
	// Writes store the days. The caller executes them in the same transaction.
	Writes []database.Write
	// IsInByEventID has the derived direction of each event from an alternating terminal on those days.
	IsInByEventID map[uuid.UUID]bool
}

// GetNewPunchInterval returns the time whose inputs are usually enough for a new punch.
func GetNewPunchInterval(at time.Time) rules.Interval {
	return widenInterval(rules.Interval{Start: at, End: at}, newPunchMargin)
}

// ComputePunchEffects computes the days that storedChanges and newPunches can affect, with one read in
// the usual case. The caller's transaction must hold the locks on the people rows.
func (s *Service) ComputePunchEffects(ctx context.Context, storedChanges []PunchChange, newPunches []NewPunch) (PunchEffects, error) {
	changes := newDayChanges()
	changes.hasOnlyNewPunches = len(storedChanges) == 0
	punches := slices.Clone(storedChanges)
	for _, punch := range newPunches {
		punches = append(punches, punch.PunchChange)
		record := punchRecord{ID: punch.EventID, At: punch.At, Direction: punch.Direction}
		changes.newPunchesByPerson[punch.PersonID] = append(changes.newPunchesByPerson[punch.PersonID], record)
	}
	var err error
	switch {
	case !changes.hasOnlyNewPunches:
		err = s.computePunches(ctx, punches, inputMargin, changes)
	case len(newPunches) == 1 && newPunches[0].InputsJSON != "":
		err = s.computeLonePunch(ctx, newPunches[0], changes)
	default:
		err = s.computePunches(ctx, punches, newPunchMargin, changes)
	}
	if err != nil {
		return PunchEffects{}, err
	}
	s.publishDayChanges(ctx, changes)
	return PunchEffects{Writes: changes.buildWrites(), IsInByEventID: changes.isInByEventID}, nil
}

func (s *Service) computeLonePunch(ctx context.Context, punch NewPunch, changes *dayChanges) error {
	person, err := decodeInputs(punch.InputsJSON)
	if err != nil {
		return err
	}
	if changes.addAffectedDays(&person, rules.Interval{Start: punch.At, End: punch.At}, GetNewPunchInterval(punch.At)) {
		return nil
	}
	return s.computePunches(ctx, []PunchChange{punch.PunchChange}, inputMargin, changes)
}

func (s *Service) computePunches(ctx context.Context, punches []PunchChange, margin time.Duration, changes *dayChanges) error {
	for _, intervals := range groupPunchChanges(punches) {
		if err := s.computeIntervals(ctx, intervals, margin, changes); err != nil {
			return err
		}
	}
	return nil
}

// groupPunchChanges merges each person's nearby punches into intervals. Group n holds each person's nth
// interval, so that one stray old punch does not make a batch read all the history in between.
func groupPunchChanges(punches []PunchChange) []map[uuid.UUID]rules.Interval {
	const maxGap = 30 * oneDay
	intervalsByPerson := map[uuid.UUID][]rules.Interval{}
	sorted := slices.SortedFunc(slices.Values(punches), func(a, b PunchChange) int { return a.At.Compare(b.At) })
	for _, next := range sorted {
		intervals := intervalsByPerson[next.PersonID]
		if lastIndex := len(intervals) - 1; lastIndex >= 0 && next.At.Sub(intervals[lastIndex].End) <= maxGap {
			intervals[lastIndex].End = next.At
		} else {
			intervalsByPerson[next.PersonID] = append(intervals, rules.Interval{Start: next.At, End: next.At})
		}
	}
	var groups []map[uuid.UUID]rules.Interval
	for personID, intervals := range intervalsByPerson {
		for index, interval := range intervals {
			if index == len(groups) {
				groups = append(groups, map[uuid.UUID]rules.Interval{})
			}
			groups[index][personID] = interval
		}
	}
	return groups
}
