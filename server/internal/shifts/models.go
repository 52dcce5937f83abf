package shifts

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/rules"
)

const (
	minutesPerDay = 24 * 60
	// maxEffectiveDateDistance bounds how many days one request can recompute.
	maxEffectiveDateDistance = 366 * 24 * time.Hour
)

type shift struct {
	ID        uuid.UUID
	OrgID     uuid.UUID
	Name      string
	Version   int
	CreatedAt time.Time
}

type shiftVersion struct {
	ShiftID uuid.UUID
	// FromDate is nil on a shift's first version.
	FromDate *time.Time
	rules.Shift
}

type holiday struct {
	ID     uuid.UUID
	SiteID uuid.UUID
	Date   time.Time
	Name   string
}

func parseShiftValues(period api.ShiftPeriod) (rules.Shift, error) {
	values := rules.Shift{
		StartMinute:      rules.ParseTimeOfDay(period.Start),
		EndMinute:        rules.ParseTimeOfDay(period.End),
		GraceMin:         period.GraceMin,
		OvertimeAfterMin: period.OvertimeAfterMin,
	}
	for _, weekday := range period.WeekOff {
		values.WeekOffMask |= 1 << weekday
	}
	if values.StartMinute == minutesPerDay {
		return values, apperror.NewFieldError("invalidInput", "start", "Use 00:00 for a shift that starts at midnight.")
	}
	if values.StartMinute == values.EndMinute {
		return values, apperror.NewFieldError("invalidInput", "end", "Choose an end that differs from the start.")
	}
	return values, nil
}

func toShiftPeriod(version shiftVersion) api.ShiftPeriod {
	period := api.ShiftPeriod{
		Start:            rules.FormatTimeOfDay(version.StartMinute),
		End:              rules.FormatTimeOfDay(version.EndMinute),
		GraceMin:         version.GraceMin,
		OvertimeAfterMin: version.OvertimeAfterMin,
		WeekOff:          []int{},
	}
	if version.FromDate != nil {
		period.EffectiveFrom = &types.Date{Time: *version.FromDate}
	}
	for weekday := range 7 {
		if version.WeekOffMask&(1<<weekday) != 0 {
			period.WeekOff = append(period.WeekOff, weekday)
		}
	}
	return period
}

// buildShiftAuditValues returns what the audit log shows of a shift.
func buildShiftAuditValues(name string, values rules.Shift) map[string]any {
	period := toShiftPeriod(shiftVersion{Shift: values})
	weekOffNames := make([]string, len(period.WeekOff))
	for index, weekday := range period.WeekOff {
		weekOffNames[index] = time.Weekday(weekday).String()
	}
	return map[string]any{
		"name":          name,
		"start":         period.Start,
		"end":           period.End,
		"grace":         fmt.Sprintf("%d min", period.GraceMin),
		"overtimeAfter": fmt.Sprintf("%d min", period.OvertimeAfterMin),
		"weekOff":       weekOffNames,
	}
}

func validateEffectiveDate(date, today time.Time) error {
	if date.Sub(today).Abs() > maxEffectiveDateDistance {
		return apperror.NewFieldError("invalidInput", "effectiveFrom", "Choose a date within a year of today.")
	}
	return nil
}
