package approvals

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/pagination"
	"lintel/server/internal/review"
)

// These select an overtime from a row named "request" of attendance_days or overtime_decisions.
const (
	dayColumns      = "date, request.site_id, worked_min, overtime_min, overtime_state AS state"
	decisionColumns = `request.*, (SELECT display_name FROM users WHERE id = decided_by) AS decided_by_name,
		(SELECT day.overtime_state = request.state AND day.overtime_min = request.overtime_min
			FROM attendance_days day WHERE day.person_id = request.person_id AND day.date = request.date) IS TRUE
		AND request.id = (SELECT id FROM overtime_decisions
			WHERE person_id = request.person_id AND date = request.date
			ORDER BY decided_at DESC, id DESC LIMIT 1) AS is_in_force`
)

// ListOvertime returns a page of the overtime that waits for user's decision, or of past decisions.
func (s *Service) ListOvertime(ctx context.Context, user identity.User, params api.ListOvertimeApprovalsParams) (list api.OvertimeApprovalList, err error) {
	page, err := pagination.ParseRequest[pagination.TimeKey](params.Limit, params.Cursor)
	if err != nil {
		return list, err
	}
	var rows []overtime
	if params.View != nil && *params.View == api.ApprovalViewDecided {
		rows, list.NextCursor, err = s.listOvertimeDecisions(ctx, user, page)
	} else {
		rows, list.NextCursor, err = s.listPendingOvertime(ctx, user, page)
	}
	for _, row := range rows {
		list.Items = append(list.Items, row.toAPI(user))
	}
	return list, err
}

func (s *Service) listPendingOvertime(ctx context.Context, user identity.User, page pagination.Request[pagination.TimeKey]) ([]overtime, *string, error) {
	siteQuery := review.StartAfter(s.queryPendingDays(ctx, user), "(date, person_id) > (?, ?)", page).Limit(page.QueryLimit())
	rows, err := scanOvertime(
		s.review.QueryEachSite(ctx, user, siteQuery).Order("request.date, request.person_id").Limit(page.QueryLimit()), dayColumns)
	if err != nil {
		return nil, nil, err
	}
	return pagination.TrimPage(page, rows, func(row overtime) pagination.TimeKey {
		return pagination.TimeKey{At: row.Date, ID: row.Person.ID}
	})
}

func (s *Service) listOvertimeDecisions(ctx context.Context, user identity.User, page pagination.Request[pagination.TimeKey]) ([]overtime, *string, error) {
	siteQuery := review.StartAfter(s.DB.WithContext(ctx).Table("overtime_decisions"), "(decided_at, id) < (?, ?)", page).
		Where("overtime_decisions.site_id = scope.site_id").Order("decided_at DESC, id DESC").Limit(page.QueryLimit())
	rows, err := scanOvertime(
		s.review.QueryEachSite(ctx, user, siteQuery).Order("decided_at DESC, request.id DESC").Limit(page.QueryLimit()), decisionColumns)
	if err != nil {
		return nil, nil, err
	}
	return pagination.TrimPage(page, rows, func(row overtime) pagination.TimeKey {
		return pagination.TimeKey{At: row.DecidedAt, ID: row.ID}
	})
}

// queryPendingDays is a site query for QueryEachSite.
func (s *Service) queryPendingDays(ctx context.Context, user identity.User) *gorm.DB {
	return s.DB.WithContext(ctx).Table("attendance_days").
		Where("attendance_days.site_id = scope.site_id AND overtime_state = 'pending'").
		Where("person_id IS DISTINCT FROM ?", user.PersonID).Order("date, person_id")
}

func scanOvertime(query *gorm.DB, columns string) ([]overtime, error) {
	var rows []overtime
	err := query.Joins("JOIN people ON people.id = request.person_id JOIN sites ON sites.id = request.site_id").
		Select(columns + ", " + review.PersonColumns).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("read overtime: %w", err)
	}
	return rows, nil
}
