package attendance

import (
	"context"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/platform/database"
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

// differsFromStoredClause keeps a recompute from rewriting the days that it does not change.
const differsFromStoredClause = `
	WHERE (stored.site_id, stored.first_in, stored.last_out, stored.worked_min, stored.late_min, stored.early_min,
			stored.overtime_min, stored.incomplete_at, stored.leave_days, stored.has_punches_during_leave)
		IS DISTINCT FROM (excluded.site_id, excluded.first_in, excluded.last_out, excluded.worked_min, excluded.late_min,
			excluded.early_min, excluded.overtime_min, excluded.incomplete_at, excluded.leave_days, excluded.has_punches_during_leave)`

const deleteDaysStatement = `
	DELETE FROM attendance_days USING json_to_recordset(?::json) AS day ("PersonID" uuid, "Date" date)
	WHERE person_id = "PersonID" AND date = "Date"`

type personDay struct {
	PersonID uuid.UUID
	Date     time.Time
	SiteID   uuid.UUID
	rules.AttendanceDay
}

func (c *dayChanges) buildWrites() []database.Write {
	upsertStatement := upsertDaysStatement
	if !c.hasOnlyNewPunches {
		upsertStatement += differsFromStoredClause
	}
	writes := database.AppendWrite(nil, upsertStatement, c.upserts)
	return database.AppendWrite(writes, deleteDaysStatement, c.deletions)
}

// publishDayChanges takes effect when ctx's transaction commits.
func (s *Service) publishDayChanges(ctx context.Context, changes *dayChanges) {
	if len(changes.updates) > 0 {
		s.Hub.Publish(ctx, changes.updates...)
	}
}
