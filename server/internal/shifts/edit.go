package shifts

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/audit"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/optional"
	"lintel/server/internal/rules"
)

// CreateShift adds a shift whose values apply to every date.
func (s *Service) CreateShift(ctx context.Context, user identity.User, input api.ShiftInput) (api.Shift, error) {
	values, err := parseShiftValues(api.ShiftPeriod{
		Start: input.Start, End: input.End, GraceMin: optional.GetOrZero(input.GraceMin),
		OvertimeAfterMin: optional.GetOrZero(input.OvertimeAfterMin), WeekOff: optional.GetOrZero(input.WeekOff),
	})
	if err != nil {
		return api.Shift{}, err
	}
	row := shift{
		ID: database.ResolveID(input.ID), OrgID: user.OrgID, Name: strings.TrimSpace(input.Name),
		Version: 1, CreatedAt: s.Clock.Now(),
	}
	err = s.runScheduleChange(ctx, user.OrgID, func(ctx context.Context) error {
		if err := s.DB.WithContext(ctx).Create(&row).Error; err != nil {
			return translateShiftError(err, row.ID)
		}
		if err := s.insertVersion(ctx, shiftVersion{ShiftID: row.ID, Shift: values}); err != nil {
			return err
		}
		return s.audit.RecordChanges(ctx, user, audit.Change{
			Action: "created", EntityType: "shift", EntityID: row.ID, EntityName: row.Name,
			After: buildShiftAuditValues(row.Name, values),
		})
	})
	if err != nil {
		return api.Shift{}, err
	}
	return s.GetShift(ctx, user, row.ID)
}

// UpdateShift renames a shift, and changes its values from input.EffectiveFrom.
func (s *Service) UpdateShift(ctx context.Context, user identity.User, shiftID uuid.UUID, input api.ShiftUpdate) (api.Shift, error) {
	values, err := parseShiftValues(api.ShiftPeriod{
		Start: input.Start, End: input.End, GraceMin: input.GraceMin,
		OvertimeAfterMin: input.OvertimeAfterMin, WeekOff: input.WeekOff,
	})
	if err != nil {
		return api.Shift{}, err
	}
	name, fromDate := strings.TrimSpace(input.Name), s.getToday(user)
	if input.EffectiveFrom != nil {
		fromDate = input.EffectiveFrom.Time
	}
	if err := validateEffectiveDate(fromDate, s.getToday(user)); err != nil {
		return api.Shift{}, err
	}
	err = s.runScheduleChange(ctx, user.OrgID, func(ctx context.Context) error {
		row, err := s.getShiftRow(ctx, user.OrgID, shiftID)
		if err != nil {
			return err
		}
		if row.Version != input.Version {
			return apperror.NewEditConflict("shift")
		}
		err = s.queryShifts(ctx, user.OrgID).Where("id = ?", shiftID).
			Updates(map[string]any{"name": name, "version": row.Version + 1}).Error
		if err != nil {
			return translateShiftError(err, shiftID)
		}
		previousValues, err := s.changeValues(ctx, shiftID, fromDate, values)
		if err != nil {
			return err
		}
		after := buildShiftAuditValues(name, values)
		if values != previousValues {
			after["appliesFrom"] = fromDate.Format(time.DateOnly)
		}
		return s.audit.RecordChanges(ctx, user, audit.Change{
			Action: "updated", EntityType: "shift", EntityID: shiftID, EntityName: name,
			Before: buildShiftAuditValues(row.Name, previousValues), After: after,
		})
	})
	if err != nil {
		return api.Shift{}, err
	}
	return s.GetShift(ctx, user, shiftID)
}

// changeValues applies values from fromDate until the next version, and returns what they replace.
func (s *Service) changeValues(ctx context.Context, shiftID uuid.UUID, fromDate time.Time, values rules.Shift) (rules.Shift, error) {
	versionsByShift, err := s.listVersions(ctx, shiftID)
	if err != nil {
		return rules.Shift{}, err
	}
	previousValues := getVersionOn(versionsByShift[shiftID], fromDate).Shift
	if values == previousValues {
		return previousValues, nil
	}
	if err := s.endPeriodsAt(ctx, "shift_versions", "shift_id", []uuid.UUID{shiftID}, fromDate); err != nil {
		return previousValues, err
	}
	if err := s.insertVersion(ctx, shiftVersion{ShiftID: shiftID, FromDate: &fromDate, Shift: values}); err != nil {
		return previousValues, err
	}
	var personIDs []uuid.UUID
	err = s.DB.WithContext(ctx).Table("shift_assignments").Distinct().
		Where("shift_id = ? AND dates && daterange(?::date, NULL)", shiftID, fromDate).Pluck("person_id", &personIDs).Error
	if err != nil {
		return previousValues, fmt.Errorf("list people shift_id=%s: %w", shiftID, err)
	}
	return previousValues, s.recomputeFromDate(ctx, personIDs, fromDate)
}

// insertVersion adds a version that lasts until the shift's next one.
func (s *Service) insertVersion(ctx context.Context, version shiftVersion) error {
	err := s.DB.WithContext(ctx).Exec(`
		INSERT INTO shift_versions (shift_id, dates, start_minute, end_minute, grace_min, overtime_after_min, week_off_mask)
		SELECT @ShiftID, daterange(@FromDate, min(lower(dates))), @StartMinute, @EndMinute, @GraceMin, @OvertimeAfterMin, @WeekOffMask
		FROM shift_versions WHERE shift_id = @ShiftID AND lower(dates) > @FromDate`, version).Error
	if err != nil {
		return fmt.Errorf("insert shift version shift_id=%s: %w", version.ShiftID, err)
	}
	return nil
}

// endPeriodsAt frees the dates from date onwards in the owners' rows of table that contain date.
func (s *Service) endPeriodsAt(ctx context.Context, table, ownerColumn string, ownerIDs []uuid.UUID, date time.Time) error {
	statement := fmt.Sprintf(`
		WITH deleted AS (DELETE FROM %[1]s WHERE %[2]s = ANY(@ownerIDs) AND lower(dates) = @date)
		UPDATE %[1]s SET dates = daterange(lower(dates), @date)
		WHERE %[2]s = ANY(@ownerIDs) AND CAST(@date AS date) <@ dates AND lower(dates) IS DISTINCT FROM @date`,
		table, ownerColumn)
	err := s.DB.WithContext(ctx).Exec(statement, map[string]any{"ownerIDs": database.NewArray(ownerIDs), "date": date}).Error
	if err != nil {
		return fmt.Errorf("end periods table=%s date=%s: %w", table, date.Format(time.DateOnly), err)
	}
	return nil
}

func translateShiftError(err error, shiftID uuid.UUID) error {
	if database.GetViolatedConstraint(err) == "shifts_name_key" {
		return apperror.NewFieldError("duplicateName", "name", "Another shift has this name.")
	}
	return fmt.Errorf("store shift id=%s: %w", shiftID, err)
}
