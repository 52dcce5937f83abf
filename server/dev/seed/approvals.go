package seed

import (
	"context"

	"lintel/server/dev/sample"
	"lintel/server/internal/api"
	"lintel/server/internal/attendance"
)

// selectApprover is HR, or the admin for the HR user's own person.
const selectApprover = `CASE WHEN person_id = @hrPersonID THEN CAST(@adminID AS uuid) ELSE CAST(@hrID AS uuid) END`

func (c *company) buildApprovalArguments() map[string]any {
	hr := c.usersByRole[api.RoleHR]
	return map[string]any{
		"orgID": c.orgID, "now": c.Clock.Now(), "hrID": hr.ID, "hrPersonID": hr.PersonID,
		"adminID": c.usersByRole[api.RoleAdmin].ID, "hostID": c.usersByRole[api.RoleHost].ID,
		"hostPersonID": c.personIDsByName[sample.HostName],
	}
}

// createCorrections supplies the missing out punches, except the host's, which stay to be tried.
// The sample people have no logins of their own, so the host's stands in as the sender.
func (c *company) createCorrections(ctx context.Context) error {
	var changes []attendance.PunchChange
	err := c.DB.WithContext(ctx).Raw(`
		INSERT INTO punch_corrections (id, org_id, person_id, date, at, direction, reason, state, requested_by, created_at)
		SELECT gen_random_uuid(), @orgID, person_id, date, at, 'out',
			(ARRAY['Followed a colleague out', 'The reader did not respond', 'Left my card on my desk'])
				[extract(day FROM date)::integer % 3 + 1],
			CASE WHEN at + interval '5 days' > @now THEN 'pending' ELSE 'approved' END, @hostID, at + interval '17 hours'
		FROM attendance_days
		CROSS JOIN date_trunc('hour', first_in + interval '8 hours 30 minutes') AS at
		WHERE incomplete_at + interval '14 hours' < @now AND person_id <> @hostPersonID AND first_in IS NOT NULL
		RETURNING person_id, at`, c.buildApprovalArguments()).Scan(&changes).Error
	if err != nil {
		return err
	}
	effects, err := attendance.NewService(c.Dependencies).ComputePunchEffects(ctx, changes, nil)
	if err != nil {
		return err
	}
	return c.DB.ExecuteWrites(ctx, effects.Writes)
}

// createDecisions signs the approved requests, and decides all overtime but that of the last days.
func (c *company) createDecisions(ctx context.Context) error {
	for _, table := range []string{"leave_requests", "punch_corrections"} {
		err := c.DB.WithContext(ctx).Exec(`
			UPDATE `+table+` AS request SET decided_by = `+selectApprover+`,
				decided_at = request.created_at + interval '2 hours', decided_site_id = people.site_id
			FROM people WHERE people.id = person_id AND state = 'approved'`, c.buildApprovalArguments()).Error
		if err != nil {
			return err
		}
	}
	return c.DB.WithContext(ctx).Exec(`
		WITH decided AS (
			UPDATE attendance_days SET
				overtime_state = CASE WHEN overtime_min < 30 THEN 'rejected' ELSE 'approved' END,
				approved_overtime_min = CASE WHEN overtime_min < 30 THEN 0 ELSE overtime_min END
			WHERE overtime_state = 'pending' AND last_out + interval '4 days' < @now
			RETURNING *)
		INSERT INTO overtime_decisions
			(id, person_id, date, site_id, worked_min, overtime_min, state, decided_by, decided_at, decision_note)
		SELECT gen_random_uuid(), person_id, date, site_id, worked_min, overtime_min, overtime_state, `+selectApprover+`,
			last_out + interval '16 hours', CASE WHEN overtime_state = 'rejected' THEN 'Not agreed in advance' END
		FROM decided`, c.buildApprovalArguments()).Error
}
