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
	// NewEventID and Direction are set for a door event that is not stored yet.
	NewEventID uuid.UUID
	Direction  rules.PunchDirection
	// InputsJSON is optional. It is what read_attendance_inputs returns for GetNewPunchInterval of At,
	// after the person was locked.
	InputsJSON string
}

// GetNewPunchInterval returns the time whose inputs are usually enough for a new punch.
func GetNewPunchInterval(at time.Time) rules.Interval {
	return rules.Interval{Start: at.Add(-newPunchMargin), End: at.Add(inputMargin)}
}

// ApplyPunchChanges updates the days that punches can affect, with one read and one write in the usual
// case. That write also executes eventWrites, which store the new events. The caller's transaction must
// hold the locks on the people rows. It returns the derived direction of each event from an alternating
// terminal on those days.
func (s *Service) ApplyPunchChanges(
	ctx context.Context, punches []PunchChange, eventWrites []database.Write,
) (isInByEventID map[uuid.UUID]bool, err error) {
	changes, margin := newDayChanges(), newPunchMargin
	changes.hasOnlyNewPunches = true
	for _, punch := range punches {
		if punch.NewEventID == uuid.Nil {
			changes.hasOnlyNewPunches, margin = false, inputMargin
			continue
		}
		record := punchRecord{ID: punch.NewEventID, At: punch.At, Direction: punch.Direction}
		changes.newPunchesByPerson[punch.PersonID] = append(changes.newPunchesByPerson[punch.PersonID], record)
	}
	if err := s.computePunchChanges(ctx, punches, margin, changes); err != nil {
		return nil, err
	}
	return changes.isInByEventID, s.storeDays(ctx, changes, eventWrites)
}

func (s *Service) computePunchChanges(ctx context.Context, punches []PunchChange, margin time.Duration, changes *dayChanges) error {
	if len(punches) == 1 && punches[0].InputsJSON != "" {
		person, err := decodeInputs(punches[0].InputsJSON)
		at := punches[0].At
		if err != nil || changes.addAffectedDays(&person, rules.Interval{Start: at, End: at}, GetNewPunchInterval(at)) {
			return err
		}
		margin = inputMargin
	}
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
