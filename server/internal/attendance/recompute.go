package attendance

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/platform/database"
	"lintel/server/internal/rules"
)

const (
	oneDay = 24 * time.Hour
	// inputMargin is how far around a change punches are read at first. It is enough unless a shift
	// changes nearby.
	inputMargin = 3 * oneDay
	// maxDaysPerTransaction bounds how long a recompute keeps people locked while their swipes wait.
	maxDaysPerTransaction = 6000
)

// PunchRange says that a person's punches changed between two instants, both included.
type PunchRange struct {
	PersonID uuid.UUID
	From     time.Time
	To       time.Time
}

// RecomputePunchRanges updates the days that ranges can affect, with one read and at most one write
// in the usual case. The caller's transaction must hold the locks on the people rows. It returns the
// derived direction of each event from an alternating terminal on those days.
func (s *Service) RecomputePunchRanges(ctx context.Context, ranges []PunchRange) (isInByEventID map[uuid.UUID]bool, err error) {
	result := newRecomputeResult()
	for _, changes := range groupPunchRanges(ranges) {
		if err := s.computeIntervals(ctx, changes, inputMargin, result); err != nil {
			return nil, err
		}
	}
	return result.isInByEventID, s.storeDays(ctx, result)
}

// groupPunchRanges merges each person's nearby ranges. Group n holds each person's nth interval, so
// that one stray old punch does not make a batch read all the history in between.
func groupPunchRanges(ranges []PunchRange) []map[uuid.UUID]rules.Interval {
	const maxGap = 30 * oneDay
	intervalsByPerson := map[uuid.UUID][]rules.Interval{}
	sorted := slices.SortedFunc(slices.Values(ranges), func(a, b PunchRange) int { return a.From.Compare(b.From) })
	for _, next := range sorted {
		intervals := intervalsByPerson[next.PersonID]
		lastIndex := len(intervals) - 1
		if lastIndex < 0 || next.From.Sub(intervals[lastIndex].End) > maxGap {
			intervalsByPerson[next.PersonID] = append(intervals, rules.Interval{Start: next.From, End: next.To})
		} else if next.To.After(intervals[lastIndex].End) {
			intervals[lastIndex].End = next.To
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

// RecomputeDates updates people's days from fromDate to toDate. Call it in the transaction that changed
// leave, corrections, holidays or shifts, after the change. Work over maxDaysPerTransaction is queued
// for RunQueuedRecomputes instead.
func (s *Service) RecomputeDates(ctx context.Context, personIDs []uuid.UUID, fromDate, toDate time.Time) error {
	// Whatever the zone and shift, a day starts less than 2 days before its date and ends within 3.
	changed := rules.Interval{Start: fromDate.Add(-2 * oneDay), End: toDate.Add(3 * oneDay)}
	if latestPunchAt := s.Clock.Now().Add(oneDay); changed.End.After(latestPunchAt) {
		changed.End = latestPunchAt
	}
	if changed.End.Before(changed.Start) {
		return nil
	}
	dayCount := int(changed.End.Sub(changed.Start)/oneDay) + int(2*inputMargin/oneDay)
	if chunkSize := max(1, maxDaysPerTransaction/dayCount); len(personIDs) > chunkSize {
		return s.enqueueRecomputes(ctx, slices.Chunk(personIDs, chunkSize), changed)
	}
	return s.recomputeInterval(ctx, personIDs, changed)
}

func (s *Service) recomputeInterval(ctx context.Context, personIDs []uuid.UUID, changed rules.Interval) error {
	if err := s.LockPeople(ctx, personIDs...); err != nil {
		return err
	}
	changes := make(map[uuid.UUID]rules.Interval, len(personIDs))
	for _, personID := range personIDs {
		changes[personID] = changed
	}
	result := newRecomputeResult()
	if err := s.computeIntervals(ctx, changes, inputMargin, result); err != nil {
		return err
	}
	return s.storeDays(ctx, result)
}

// RecomputeFromDate is RecomputeDates for a change that has no end date.
func (s *Service) RecomputeFromDate(ctx context.Context, personIDs []uuid.UUID, fromDate time.Time) error {
	return s.RecomputeDates(ctx, personIDs, fromDate, s.Clock.Now())
}

// LockPeople serialises changes to the people's leave and attendance until ctx's transaction ends.
func (s *Service) LockPeople(ctx context.Context, personIDs ...uuid.UUID) error {
	err := s.DB.WithContext(ctx).Exec(
		"SELECT FROM people WHERE id = ANY(?) ORDER BY id FOR NO KEY UPDATE", database.NewArray(personIDs)).Error
	if err != nil {
		return fmt.Errorf("lock people person_count=%d: %w", len(personIDs), err)
	}
	return nil
}

// computeIntervals adds to result the days that each person's changed interval can affect.
func (s *Service) computeIntervals(
	ctx context.Context, changes map[uuid.UUID]rules.Interval, margin time.Duration, result *recomputeResult,
) error {
	if len(changes) == 0 {
		return nil
	}
	readIntervals := make(map[uuid.UUID]rules.Interval, len(changes))
	for personID, changed := range changes {
		readIntervals[personID] = rules.Interval{Start: changed.Start.Add(-margin), End: changed.End.Add(margin)}
	}
	people, err := s.readInputs(ctx, readIntervals)
	if err != nil {
		return err
	}
	needsWiderRead := map[uuid.UUID]rules.Interval{}
	for index := range people {
		person := &people[index]
		changed := changes[person.PersonID]
		if !result.addAffectedDays(person, changed, readIntervals[person.PersonID]) {
			needsWiderRead[person.PersonID] = changed
		}
	}
	return s.computeIntervals(ctx, needsWiderRead, 2*margin, result)
}
