package attendance

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/google/uuid"

	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/sitetime"
	"lintel/server/internal/rules"
)

var leaveCoverageByHalfDay = map[string]rules.LeaveCoverage{
	"":           rules.LeaveCoverageFullDay,
	"firstHalf":  rules.LeaveCoverageFirstHalf,
	"secondHalf": rules.LeaveCoverageSecondHalf,
}

// dateRange excludes Until. A zero bound is unbounded.
type dateRange struct {
	From  time.Time
	Until time.Time
}

func (r dateRange) containsDate(date time.Time) bool {
	return !date.Before(r.From) && (r.Until.IsZero() || date.Before(r.Until))
}

type settings struct {
	SiteID           uuid.UUID
	Timezone         timezone
	WorkedTimeMethod rules.WorkedTimeMethod
	Holidays         []time.Time
}

type timezone struct {
	location *time.Location
}

func (t *timezone) UnmarshalText(name []byte) (err error) {
	t.location, err = sitetime.LoadLocation(string(name))
	return err
}

// punchRecord is a door event or a correction. A correction that only hides an event has no At.
type punchRecord struct {
	ID              uuid.UUID
	At              time.Time
	Direction       rules.PunchDirection
	ReplacedEventID uuid.UUID
}

// personInputs is one document of the SQL function read_person_inputs.
type personInputs struct {
	PersonID uuid.UUID
	OrgID    uuid.UUID
	settings
	PastSettings []struct {
		dateRange
		settings
	}
	Shifts []struct {
		dateRange
		rules.Shift
	}
	Leave []struct {
		dateRange
		HalfDay string
	}
	EventIDs        []uuid.UUID
	EventUnixMicros []int64
	EventDirections []rules.PunchDirection
	Corrections     []punchRecord
}

func (s *Service) readInputs(ctx context.Context, intervals map[uuid.UUID]rules.Interval) ([]personInputs, error) {
	var personIDs []uuid.UUID
	var starts, ends []time.Time
	for personID, interval := range intervals {
		personIDs, starts, ends = append(personIDs, personID), append(starts, interval.Start), append(ends, interval.End)
	}
	var documents []string
	err := s.DB.WithContext(ctx).Raw("SELECT read_person_inputs(?, ?, ?)",
		database.NewArray(personIDs), database.NewArray(starts), database.NewArray(ends)).Scan(&documents).Error
	if err != nil {
		return nil, fmt.Errorf("read attendance inputs person_count=%d: %w", len(personIDs), err)
	}
	people := make([]personInputs, len(documents))
	for index, document := range documents {
		if people[index], err = decodeInputs(document); err != nil {
			return nil, err
		}
	}
	return people, nil
}

func decodeInputs(document string) (person personInputs, err error) {
	if err := json.Unmarshal([]byte(document), &person); err != nil {
		return person, fmt.Errorf("decode attendance inputs: %w", err)
	}
	return person, nil
}

func (p *personInputs) getSettings(date time.Time) settings {
	for _, past := range p.PastSettings {
		if past.containsDate(date) {
			return past.settings
		}
	}
	return p.settings
}

// getSchedule is the person's rules.ScheduleFunc.
func (p *personInputs) getSchedule(date time.Time) rules.DaySchedule {
	settings := p.getSettings(date)
	schedule := rules.DaySchedule{
		Date:             date,
		Location:         settings.Timezone.location,
		IsHoliday:        slices.ContainsFunc(settings.Holidays, date.Equal),
		WorkedTimeMethod: settings.WorkedTimeMethod,
	}
	for index := range p.Shifts {
		if p.Shifts[index].containsDate(date) {
			schedule.Shift = &p.Shifts[index].Shift
		}
	}
	for _, leave := range p.Leave {
		if leave.containsDate(date) {
			schedule.Leave |= leaveCoverageByHalfDay[leave.HalfDay]
		}
	}
	return schedule
}

func (p *personInputs) listEvents() []punchRecord {
	events := make([]punchRecord, len(p.EventIDs))
	for index, eventID := range p.EventIDs {
		events[index] = punchRecord{ID: eventID, At: time.UnixMicro(p.EventUnixMicros[index]), Direction: p.EventDirections[index]}
	}
	return events
}

// listCountedRecords returns the events and corrections that no correction has replaced.
func (p *personInputs) listCountedRecords() []punchRecord {
	return slices.DeleteFunc(append(p.listEvents(), p.Corrections...), func(record punchRecord) bool {
		return record.At.IsZero() || p.isReplaced(record)
	})
}

// toPunches sets each SourceIndex to the index in records.
func toPunches(records []punchRecord) []rules.Punch {
	punches := make([]rules.Punch, len(records))
	for index, record := range records {
		punches[index] = rules.Punch{SourceIndex: index, At: record.At, Direction: record.Direction}
	}
	return punches
}

func (p *personInputs) isReplaced(event punchRecord) bool {
	return slices.ContainsFunc(p.Corrections, func(correction punchRecord) bool {
		return correction.ReplacedEventID == event.ID
	})
}
