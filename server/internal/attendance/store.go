package attendance

import (
	"context"

	"github.com/google/uuid"

	"lintel/server/internal/platform/database"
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

func (c *dayChanges) buildWrites() []database.Write {
	writes := database.AppendWrite(nil, upsertDaysStatement, c.upserts)
	return database.AppendWrite(writes, deleteDaysStatement, c.deletions)
}

// publishDayChanges takes effect when ctx's transaction commits.
func (s *Service) publishDayChanges(ctx context.Context, changes *dayChanges) {
	if len(changes.updates) > 0 {
		s.Hub.Publish(ctx, changes.updates...)
	}
}
