package leave

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/platform/database"
	"lintel/server/internal/rules"
)

// daysOffQuery returns one daysOff for each (person, first date, last date), in their order.
// Attendance has no days before a person's start or while they are inactive, so those are all off.
const daysOffQuery = `
	SELECT
		(SELECT json_agg(json_build_object(
			'From', lower(dates)::timestamptz, 'Until', upper(dates)::timestamptz, 'Mask', mask))
		FROM (
			SELECT assignment.dates * version.dates * span AS dates, week_off_mask AS mask
			FROM shift_assignments assignment JOIN shift_versions version USING (shift_id)
			WHERE person_id = people.id
			UNION ALL SELECT dates * span, 127 FROM inactive_periods WHERE person_id = people.id
			UNION ALL SELECT daterange(NULL, people.start_date) * span, 127
		) week_off WHERE NOT isempty(dates)) AS week_offs,
		(SELECT json_agg(date::timestamptz) FROM holidays
		WHERE date BETWEEN first_date AND last_date AND site_id = coalesce(
			(SELECT site_id FROM past_attendance_settings WHERE person_id = people.id AND dates @> date), people.site_id)
		) AS holidays
	FROM unnest(?::uuid[], ?::date[], ?::date[]) WITH ORDINALITY AS period (id, first_date, last_date, position)
	CROSS JOIN daterange(first_date, last_date, '[]') AS span
	JOIN people USING (id)
	ORDER BY position`

// daysOff is the part of a person's schedule that leave depends on.
type daysOff struct {
	WeekOffs []weekOffPeriod `gorm:"serializer:json"`
	Holidays []time.Time     `gorm:"serializer:json"`
}

// weekOffPeriod excludes Until.
type weekOffPeriod struct {
	From  time.Time
	Until time.Time
	Mask  int
}

// getSchedule is a rules.ScheduleFunc.
func (d daysOff) getSchedule(date time.Time) rules.DaySchedule {
	var shift rules.Shift
	for _, period := range d.WeekOffs {
		if !date.Before(period.From) && date.Before(period.Until) {
			shift.WeekOffMask |= period.Mask
		}
	}
	return rules.DaySchedule{Date: date, Shift: &shift, IsHoliday: slices.ContainsFunc(d.Holidays, date.Equal)}
}

// countedRequest is a request with its type and its days under the current schedule.
type countedRequest struct {
	leaveRequest
	leaveType leaveType
	days      rules.LeaveDays
}

// countRequests takes two queries for any number of rows.
func (s *Service) countRequests(ctx context.Context, rows ...leaveRequest) ([]countedRequest, error) {
	if len(rows) == 0 {
		return nil, nil
	}
	var personIDs, typeIDs []uuid.UUID
	var fromDates, toDates []time.Time
	for _, row := range rows {
		personIDs, typeIDs = append(personIDs, row.Person.ID), append(typeIDs, row.LeaveTypeID)
		fromDates, toDates = append(fromDates, row.FromDate), append(toDates, row.ToDate)
	}
	var schedules []daysOff
	err := s.DB.WithContext(ctx).
		Raw(daysOffQuery, database.NewArray(personIDs), database.NewArray(fromDates), database.NewArray(toDates)).
		Scan(&schedules).Error
	if err != nil {
		return nil, fmt.Errorf("read days off request_count=%d: %w", len(rows), err)
	}
	var leaveTypes []leaveType
	if err := s.DB.WithContext(ctx).Where("id = ANY(?)", database.NewArray(typeIDs)).Find(&leaveTypes).Error; err != nil {
		return nil, fmt.Errorf("read leave types request_count=%d: %w", len(rows), err)
	}
	typesByID := map[uuid.UUID]leaveType{}
	for _, row := range leaveTypes {
		typesByID[row.ID] = row
	}
	requests := make([]countedRequest, len(rows))
	for index, row := range rows {
		days := rules.CountLeaveDays(schedules[index].getSchedule, row.getPeriod())
		requests[index] = countedRequest{leaveRequest: row, leaveType: typesByID[row.LeaveTypeID], days: days}
	}
	return requests, nil
}
