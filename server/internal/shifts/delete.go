package shifts

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/audit"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/identity"
)

// DeleteShift hides a shift that no active person works today or later.
func (s *Service) DeleteShift(ctx context.Context, user identity.User, shiftID uuid.UUID) error {
	return s.runScheduleChange(ctx, user.OrgID, func(ctx context.Context) error {
		row, err := s.getShiftRow(ctx, user.OrgID, shiftID)
		if err != nil {
			return err
		}
		today := s.getToday(user)
		if err := s.requireUnusedShift(ctx, row, today); err != nil {
			return err
		}
		// Only deactivated people remain; if they return, it is without a shift.
		err = s.DB.WithContext(ctx).Exec(`
			WITH deleted AS (DELETE FROM shift_assignments WHERE shift_id = @shiftID AND lower(dates) >= @today),
			ended AS (
				UPDATE shift_assignments SET dates = daterange(lower(dates), @today)
				WHERE shift_id = @shiftID AND CAST(@today AS date) <@ dates AND lower(dates) IS DISTINCT FROM @today)
			UPDATE shifts SET deleted_at = @now WHERE id = @shiftID`,
			map[string]any{"shiftID": shiftID, "today": today, "now": s.Clock.Now()}).Error
		if err != nil {
			return fmt.Errorf("delete shift id=%s: %w", shiftID, err)
		}
		return s.audit.RecordChanges(ctx, user, audit.Change{
			Action: "deleted", EntityType: "shift", EntityID: shiftID, EntityName: row.Name,
		})
	})
}

func (s *Service) requireUnusedShift(ctx context.Context, row shift, today time.Time) error {
	var usage struct {
		PersonCount int
		FirstName   string
	}
	err := s.DB.WithContext(ctx).Raw(`
		SELECT count(DISTINCT people.id) AS person_count, min(full_name) AS first_name
		FROM shift_assignments JOIN people ON people.id = person_id
		WHERE shift_id = ? AND active AND dates && daterange(?::date, NULL)`, row.ID, today).Scan(&usage).Error
	if err != nil {
		return fmt.Errorf("count people shift_id=%s: %w", row.ID, err)
	}
	people := usage.FirstName
	switch usage.PersonCount {
	case 0:
		return nil
	case 1:
	case 2:
		people += " and 1 other person"
	default:
		people += fmt.Sprintf(" and %d other people", usage.PersonCount-1)
	}
	return apperror.New(apperror.KindConflict, "inUse",
		fmt.Sprintf("%s is assigned to %s. Give them another shift first.", row.Name, people))
}
