package attendance

import (
	"context"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/rules"
)

// PunchHistory is one person's schedule and counted punches around a date.
type PunchHistory struct {
	Calendar rules.Calendar
	Punches  []rules.Punch
	// SourceIDs holds the ID of each punch's door event or correction, at its SourceIndex.
	SourceIDs []uuid.UUID
}

// ReadPunchHistory returns all that the rules need to compute an existing person's day on date.
func (s *Service) ReadPunchHistory(ctx context.Context, personID uuid.UUID, date time.Time) (PunchHistory, error) {
	person, err := s.readDayInputs(ctx, personID, date)
	if err != nil {
		return PunchHistory{}, err
	}
	records := person.listCountedRecords()
	history := PunchHistory{Calendar: rules.NewCalendar(person.getSchedule), Punches: toPunches(records)}
	for _, record := range records {
		history.SourceIDs = append(history.SourceIDs, record.ID)
	}
	return history, nil
}

func (s *Service) readDayInputs(ctx context.Context, personID uuid.UUID, date time.Time) (*personInputs, error) {
	const margin = 3 * inputMargin
	people, err := s.readInputs(ctx, map[uuid.UUID]rules.Interval{personID: {Start: date.Add(-margin), End: date.Add(margin)}})
	if err != nil {
		return nil, err
	}
	return &people[0], nil
}
