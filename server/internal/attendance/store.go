package attendance

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/live"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/sitetime"
	"lintel/server/internal/rules"
)

const upsertDaysStatement = `
	INSERT INTO attendance_days AS stored (person_id, date, site_id, first_in, last_out, worked_min, late_min,
		early_min, overtime_min, incomplete_at, leave_days, has_punches_during_leave, overtime_state)
	SELECT day.*, CASE WHEN "OvertimeMin" > 0 THEN 'pending' END
	FROM json_to_recordset(?::json) AS day ("PersonID" uuid, "Date" date, "SiteID" uuid, "FirstIn" timestamptz,
		"LastOut" timestamptz, "WorkedMin" integer, "LateMin" integer, "EarlyMin" integer, "OvertimeMin" integer,
		"IncompleteAt" timestamptz, "LeaveDays" real, "HasPunchesDuringLeave" boolean)
	ON CONFLICT (person_id, date) DO UPDATE SET
		site_id = excluded.site_id, first_in = excluded.first_in, last_out = excluded.last_out,
		worked_min = excluded.worked_min, late_min = excluded.late_min, early_min = excluded.early_min,
		overtime_min = excluded.overtime_min, incomplete_at = excluded.incomplete_at,
		leave_days = excluded.leave_days, has_punches_during_leave = excluded.has_punches_during_leave,
		overtime_state = CASE WHEN stored.overtime_min = excluded.overtime_min
			THEN stored.overtime_state ELSE excluded.overtime_state END,
		approved_overtime_min = CASE WHEN stored.overtime_min = excluded.overtime_min
			THEN stored.approved_overtime_min ELSE 0 END`

const deleteDaysStatement = `
	DELETE FROM attendance_days USING json_to_recordset(?::json) AS day ("PersonID" uuid, "Date" date)
	WHERE person_id = "PersonID" AND date = "Date"`

type personDay struct {
	PersonID uuid.UUID
	storedDay
}

// recomputeResult collects the differences between computed and stored days.
type recomputeResult struct {
	upserts       []personDay
	deletions     []personDay
	updates       []live.Update
	isInByEventID map[uuid.UUID]bool
}

func newRecomputeResult() *recomputeResult {
	return &recomputeResult{isInByEventID: map[uuid.UUID]bool{}}
}

// addAffectedDays adds nothing and reports false when the days need more than the interval that was read.
func (r *recomputeResult) addAffectedDays(person *personInputs, changed, read rules.Interval) bool {
	calendar := rules.Calendar(person.getSchedule)
	firstDate, lastDate := calendar.GetAffectedDates(changed)
	if needed := calendar.GetInputInterval(firstDate, lastDate); needed.Start.Before(read.Start) || needed.End.After(read.End) {
		return false
	}
	punchesByDate, records := person.assignPunches()
	firstDate = sitetime.GetLater(firstDate, calendar.GetFirstOpenDate(punchesByDate, changed.Start))
	if firstDate.Before(person.FirstStoredDate) {
		return false
	}
	for date := firstDate; !date.After(lastDate); date = date.Add(oneDay) {
		r.addDay(person, date, punchesByDate[date])
		for _, punch := range punchesByDate[date] {
			if record := records[punch.SourceIndex]; record.Direction == rules.PunchAlternating {
				r.isInByEventID[record.ID] = punch.Direction == rules.PunchIn
			}
		}
	}
	return true
}

func (r *recomputeResult) addDay(person *personInputs, date time.Time, punches []rules.AssignedPunch) {
	stored, isStored := person.findStoredDay(date)
	computed := storedDay{Date: date, SiteID: person.getSettings(date).SiteID}
	switch {
	case len(punches) > 0:
		computed.AttendanceDay = rules.ComputeAttendanceDay(person.getSchedule(date), punches)
		if computed.SiteID == stored.SiteID && computed.Equal(stored.AttendanceDay) {
			return
		}
		r.upserts = append(r.upserts, personDay{person.PersonID, computed})
	case isStored:
		r.deletions = append(r.deletions, personDay{person.PersonID, computed})
	default:
		return
	}
	update := live.Update{OrgID: person.OrgID, SiteID: computed.SiteID, PersonID: person.PersonID, Topic: api.LiveTopicAttendance}
	r.updates = append(r.updates, update)
	if computed.OvertimeMin != stored.OvertimeMin {
		update.Topic = api.LiveTopicApprovals
		r.updates = append(r.updates, update)
	}
}

func (s *Service) storeDays(ctx context.Context, result *recomputeResult) error {
	if err := s.executeForDays(ctx, upsertDaysStatement, result.upserts); err != nil {
		return fmt.Errorf("upsert attendance days day_count=%d: %w", len(result.upserts), err)
	}
	if err := s.executeForDays(ctx, deleteDaysStatement, result.deletions); err != nil {
		return fmt.Errorf("delete attendance days day_count=%d: %w", len(result.deletions), err)
	}
	if len(result.updates) > 0 {
		s.Hub.Publish(ctx, result.updates...)
	}
	return nil
}

func (s *Service) executeForDays(ctx context.Context, statement string, days []personDay) error {
	if len(days) == 0 {
		return nil
	}
	return s.DB.WithContext(ctx).Exec(statement, database.JSONRows[personDay](days)).Error
}
