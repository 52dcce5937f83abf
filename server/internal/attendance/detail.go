package attendance

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/rules"
)

// GetDayDetail returns one day with the schedule and the punches that its figures come from.
func (s *Service) GetDayDetail(ctx context.Context, user identity.User, personID uuid.UUID, date time.Time) (detail api.AttendanceDayDetail, err error) {
	days, err := s.resolveSelection(ctx, user, Selection{From: date, To: date, PersonID: &personID})
	if err != nil {
		return detail, err
	}
	var rows []dayRow
	if err := s.querySource(ctx, fullDays, days).Select(dayColumns).Scan(&rows).Error; err != nil {
		return detail, fmt.Errorf("read attendance day person_id=%s: %w", personID, err)
	}
	if len(rows) == 0 {
		return detail, apperror.NewNotFound("attendance day")
	}
	person, err := s.readDayInputs(ctx, personID, date)
	if err != nil {
		return detail, err
	}
	calendar := rules.NewCalendar(person.getSchedule)
	detail = describeSchedule(calendar, date)
	detail.Punches = listDayPunches(person, calendar, date)
	if detail.Day, err = toAttendanceDay(rows[0]); err != nil {
		return detail, err
	}
	if err := s.addScheduleNames(ctx, &detail, rows[0]); err != nil {
		return detail, err
	}
	return detail, s.addPunchSources(ctx, personID, detail.Punches)
}

func describeSchedule(calendar rules.Calendar, date time.Time) api.AttendanceDayDetail {
	schedule, dayInterval := calendar.GetSchedule(date), calendar.GetDayInterval(date)
	detail := api.AttendanceDayDetail{
		DayStart:         dayInterval.Start.In(schedule.Location),
		DayEnd:           dayInterval.End.In(schedule.Location),
		WorkedTimeMethod: api.WorkedTimeMethod(schedule.WorkedTimeMethod),
	}
	if shift := schedule.Shift; shift != nil {
		detail.Shift = &api.AttendanceShift{GraceMin: shift.GraceMin, OvertimeAfterMin: shift.OvertimeAfterMin}
		detail.IsWeekOff = shift.IsWeekOff(date)
	}
	if duty, hasDuty := schedule.FindDutyInterval(); hasDuty {
		detail.Duty = &api.AttendanceDuty{
			Start: duty.Start.In(schedule.Location), End: duty.End.In(schedule.Location), LengthMin: duty.CountMinutes(),
		}
	}
	return detail
}

// listDayPunches returns date's punches in time order, including those that the figures ignore.
func listDayPunches(person *personInputs, calendar rules.Calendar, date time.Time) []api.AttendancePunch {
	location := calendar.GetSchedule(date).Location
	records := person.listCountedRecords()
	var items []api.AttendancePunch
	for _, punch := range rules.AssignPunches(calendar, toPunches(records))[date] {
		item := toAttendancePunch(records[punch.SourceIndex], punch.Direction, location)
		if punch.IsRepeat {
			item.IgnoredReason = new(api.AttendancePunchIgnoredReasonRepeat)
		}
		items = append(items, item)
	}
	// A corrected event is listed on the day that it belonged to before any correction.
	events := person.listEvents()
	for _, punch := range rules.AssignPunches(calendar, toPunches(events))[date] {
		if event := events[punch.SourceIndex]; person.isReplaced(event) {
			item := toAttendancePunch(event, punch.Direction, location)
			item.IgnoredReason = new(api.AttendancePunchIgnoredReasonCorrected)
			items = append(items, item)
		}
	}
	slices.SortStableFunc(items, func(a, b api.AttendancePunch) int { return a.At.Compare(b.At) })
	return items
}

func toAttendancePunch(record punchRecord, direction rules.PunchDirection, location *time.Location) api.AttendancePunch {
	return api.AttendancePunch{
		ID:                 record.ID,
		At:                 record.At.In(location),
		Direction:          api.Direction(direction),
		IsDirectionDerived: record.Direction == rules.PunchAlternating,
	}
}

func (s *Service) addScheduleNames(ctx context.Context, detail *api.AttendanceDayDetail, row dayRow) error {
	var names struct {
		SiteName       string
		ShiftName      string
		LeaveTypeNames []string `gorm:"serializer:json"`
	}
	err := s.DB.WithContext(ctx).Raw(`
		SELECT (SELECT name FROM sites WHERE id = ?) AS site_name,
			(SELECT name FROM shifts WHERE id = ?) AS shift_name,
			(SELECT json_agg(DISTINCT leave_types.name)
				FROM leave_requests JOIN leave_types ON leave_types.id = leave_type_id
				WHERE person_id = ? AND state = 'approved' AND ?::date BETWEEN from_date AND to_date) AS leave_type_names`,
		row.SiteID, row.ShiftID, row.Key.PersonID, row.Key.Date).Scan(&names).Error
	if err != nil {
		return fmt.Errorf("read schedule names person_id=%s: %w", row.Key.PersonID, err)
	}
	detail.SiteName, detail.LeaveTypeNames = names.SiteName, names.LeaveTypeNames
	if detail.Shift != nil {
		detail.Shift.Name = names.ShiftName
	}
	return nil
}

// addPunchSources sets each punch's door, and the correction that added or removed it.
func (s *Service) addPunchSources(ctx context.Context, personID uuid.UUID, punches []api.AttendancePunch) error {
	punchIDs := make([]uuid.UUID, len(punches))
	for index, punch := range punches {
		punchIDs[index] = punch.ID
	}
	var sources []struct {
		DoorName         *string
		CorrectionReason *string
		ApprovedByName   *string
	}
	err := s.DB.WithContext(ctx).Raw(`
		SELECT doors.name AS door_name, correction.reason AS correction_reason, users.display_name AS approved_by_name
		FROM unnest(?::uuid[]) WITH ORDINALITY AS punch (id, position)
		LEFT JOIN door_events ON door_events.id = punch.id
		LEFT JOIN doors ON doors.id = door_events.door_id
		LEFT JOIN LATERAL (
			SELECT reason, decided_by FROM punch_corrections
			WHERE person_id = ? AND state = 'approved' AND punch.id IN (id, replaced_event_id) LIMIT 1
		) correction ON true
		LEFT JOIN users ON users.id = correction.decided_by
		ORDER BY position`, database.NewArray(punchIDs), personID).Scan(&sources).Error
	if err != nil {
		return fmt.Errorf("read punch sources person_id=%s: %w", personID, err)
	}
	for index, source := range sources {
		punch := &punches[index]
		punch.DoorName, punch.CorrectionReason, punch.ApprovedByName = source.DoorName, source.CorrectionReason, source.ApprovedByName
		punch.Source = api.AttendancePunchSourceDoor
		if source.DoorName == nil {
			punch.Source = api.AttendancePunchSourceCorrection
		}
	}
	return nil
}
