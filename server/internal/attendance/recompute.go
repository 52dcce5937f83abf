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
	// inputMargin is how far around a change punches are read. It is enough unless a shift changes nearby.
	inputMargin = 3 * oneDay
	// maxDaysPerTransaction bounds how long a recompute keeps people locked while their swipes wait.
	maxDaysPerTransaction = 6000
)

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
	intervals := make(map[uuid.UUID]rules.Interval, len(personIDs))
	for _, personID := range personIDs {
		intervals[personID] = changed
	}
	changes := newDayChanges()
	if err := s.computeIntervals(ctx, intervals, inputMargin, changes); err != nil {
		return err
	}
	s.publishDayChanges(ctx, changes)
	if err := s.DB.ExecuteWrites(ctx, changes.buildWrites()); err != nil {
		return fmt.Errorf("store attendance days person_count=%d: %w", len(personIDs), err)
	}
	return nil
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

// computeIntervals adds to changes the days that each person's changed interval can affect. It reads
// from margin before the interval, and again from further back for the people who need it.
func (s *Service) computeIntervals(
	ctx context.Context, intervals map[uuid.UUID]rules.Interval, margin time.Duration, changes *dayChanges,
) error {
	if len(intervals) == 0 {
		return nil
	}
	readIntervals := make(map[uuid.UUID]rules.Interval, len(intervals))
	for personID, changed := range intervals {
		readIntervals[personID] = widenInterval(changed, margin)
	}
	people, err := s.readInputs(ctx, readIntervals)
	if err != nil {
		return err
	}
	needsWiderRead := map[uuid.UUID]rules.Interval{}
	for index := range people {
		person := &people[index]
		changed := intervals[person.PersonID]
		if !changes.addAffectedDays(person, changed, readIntervals[person.PersonID]) {
			needsWiderRead[person.PersonID] = changed
		}
	}
	return s.computeIntervals(ctx, needsWiderRead, max(2*margin, inputMargin), changes)
}

// widenInterval reaches at least inputMargin ahead, where a live punch has nothing to read.
func widenInterval(changed rules.Interval, margin time.Duration) rules.Interval {
	return rules.Interval{Start: changed.Start.Add(-margin), End: changed.End.Add(max(margin, inputMargin))}
}
