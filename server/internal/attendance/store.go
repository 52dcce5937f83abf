package attendance

import (
	"context"
	"fmt"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/live"
	"lintel/server/internal/rules"
)

const upsertDaysStatement = `
	INSERT INTO attendance_days AS stored (person_id, date, site_id, first_in, last_out, worked_min, late_min,
		early_min, overtime_min, incomplete_at, has_punches_during_leave, overtime_state)
	SELECT day.*, CASE WHEN "OvertimeMin" > 0 THEN 'pending' END
	FROM json_to_recordset(?::json) AS day ("PersonID" uuid, "Date" date, "SiteID" uuid, "FirstIn" timestamptz,
		"LastOut" timestamptz, "WorkedMin" integer, "LateMin" integer, "EarlyMin" integer, "OvertimeMin" integer,
		"IncompleteAt" timestamptz, "HasPunchesDuringLeave" boolean)
	ON CONFLICT (person_id, date) DO UPDATE SET
		site_id = excluded.site_id, first_in = excluded.first_in, last_out = excluded.last_out,
		worked_min = excluded.worked_min, late_min = excluded.late_min, early_min = excluded.early_min,
		overtime_min = excluded.overtime_min, incomplete_at = excluded.incomplete_at,
		has_punches_during_leave = excluded.has_punches_during_leave,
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

// dayWrites collects the differences between computed and stored days.
type dayWrites struct {
	upserts   []personDay
	deletions []personDay
	updates   []live.Update
}

func (w *dayWrites) addChangedDays(person *personInputs, firstDate, lastDate time.Time) {
	punchesByDate, _ := person.assignPunches()
	for date := firstDate; !date.After(lastDate); date = date.Add(oneDay) {
		stored, isStored := person.findStoredDay(date)
		computed := storedDay{Date: date, SiteID: person.getSettings(date).SiteID}
		punches := punchesByDate[date]
		switch {
		case len(punches) > 0:
			computed.AttendanceDay = rules.ComputeAttendanceDay(person.getSchedule(date), punches)
			if computed.SiteID == stored.SiteID && computed.Equal(stored.AttendanceDay) {
				continue
			}
			w.upserts = append(w.upserts, personDay{person.PersonID, computed})
		case isStored:
			w.deletions = append(w.deletions, personDay{person.PersonID, computed})
		default:
			continue
		}
		w.updates = append(w.updates, live.Update{
			OrgID: person.OrgID, SiteID: computed.SiteID, PersonID: person.PersonID, Topic: api.LiveTopicAttendance,
		})
		if computed.OvertimeMin != stored.OvertimeMin {
			w.updates = append(w.updates, live.Update{OrgID: person.OrgID, SiteID: computed.SiteID, Topic: api.LiveTopicApprovals})
		}
	}
}

func (s *Service) storeDays(ctx context.Context, writes dayWrites) error {
	if err := s.executeForDays(ctx, upsertDaysStatement, writes.upserts); err != nil {
		return fmt.Errorf("upsert attendance days day_count=%d: %w", len(writes.upserts), err)
	}
	if err := s.executeForDays(ctx, deleteDaysStatement, writes.deletions); err != nil {
		return fmt.Errorf("delete attendance days day_count=%d: %w", len(writes.deletions), err)
	}
	if len(writes.updates) > 0 {
		s.Hub.Publish(ctx, writes.updates...)
	}
	return nil
}

func (s *Service) executeForDays(ctx context.Context, statement string, days []personDay) error {
	if len(days) == 0 {
		return nil
	}
	document, err := json.Marshal(days)
	if err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Exec(statement, string(document)).Error
}
