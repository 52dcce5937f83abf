package attendance

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/schema"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/queryplan"
	"lintel/server/internal/platform/validation"
)

// GetTotals counts and sums the selected days.
func (s *Service) GetTotals(ctx context.Context, user identity.User, selection Selection) (totals api.AttendanceTotals, err error) {
	if err := validation.ValidateDateRange(selection.From, selection.To, selection.getScanDayLimit(user)); err != nil {
		return totals, err
	}
	days, err := s.resolveSelection(ctx, user, selection)
	if err != nil {
		return totals, err
	}
	subtotals, err := queryplan.ScanBySite[api.AttendanceTotals](ctx, s.DB, days.siteIDs, func(ctx context.Context, siteIDs []uuid.UUID) *gorm.DB {
		if days.personID != nil {
			return s.querySource(ctx, personFigures, days.withSites(siteIDs)).Select(buildTotalColumns())
		}
		return s.queryAllDays(ctx, days.withSites(siteIDs), buildTotalColumns(), "true")
	})
	if err != nil {
		return totals, fmt.Errorf("sum attendance days org_id=%s: %w", user.OrgID, err)
	}
	for _, subtotal := range subtotals {
		addTotals(&totals, subtotal)
	}
	return totals, nil
}

func buildTotalColumns() string {
	var columns []string
	for _, filter := range slices.Sorted(maps.Keys(conditionsByFilter)) {
		name := schema.NamingStrategy{}.ColumnName("", string(filter))
		columns = append(columns, fmt.Sprintf("coalesce(sum(day_count) FILTER (WHERE %s), 0) AS %s", conditionsByFilter[filter], name))
	}
	for _, name := range []string{"leave_days", "worked_min", "late_min", "early_min", "overtime_min", "approved_overtime_min"} {
		columns = append(columns, fmt.Sprintf("coalesce(sum(%[1]s), 0) AS %[1]s", name))
	}
	return strings.Join(columns, ", ")
}

func addTotals(sum *api.AttendanceTotals, addend api.AttendanceTotals) {
	sum.Absent += addend.Absent
	sum.ApprovedOvertimeMin += addend.ApprovedOvertimeMin
	sum.Early += addend.Early
	sum.EarlyMin += addend.EarlyMin
	sum.Holiday += addend.Holiday
	sum.Incomplete += addend.Incomplete
	sum.Late += addend.Late
	sum.LateMin += addend.LateMin
	sum.Leave += addend.Leave
	sum.LeaveDays += addend.LeaveDays
	sum.NotInYet += addend.NotInYet
	sum.Overtime += addend.Overtime
	sum.OvertimeMin += addend.OvertimeMin
	sum.Present += addend.Present
	sum.PunchedDuringLeave += addend.PunchedDuringLeave
	sum.WeekOff += addend.WeekOff
	sum.WorkedMin += addend.WorkedMin
}
