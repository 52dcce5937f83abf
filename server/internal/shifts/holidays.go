package shifts

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm/clause"

	"lintel/server/internal/api"
	"lintel/server/internal/audit"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/pagination"
)

type holidayKey struct {
	Date   time.Time
	SiteID uuid.UUID
}

// ListHolidays returns a page of the holidays at user's sites, in date order.
func (s *Service) ListHolidays(ctx context.Context, user identity.User, params api.ListHolidaysParams) (api.HolidayList, error) {
	siteIDs, err := user.ResolveSiteFilter(params.SiteID)
	if err != nil {
		return api.HolidayList{}, err
	}
	page, err := pagination.ParseRequest[holidayKey](params.Limit, params.Cursor)
	if err != nil {
		return api.HolidayList{}, err
	}
	query := s.DB.WithContext(ctx).
		Where("site_id IN (SELECT id FROM sites WHERE id = ANY(?) AND deleted_at IS NULL)", database.NewArray(siteIDs)).
		Order("date, site_id").Limit(page.QueryLimit())
	if params.From != nil {
		query = query.Where("date >= ?", params.From.Time)
	}
	if params.To != nil {
		query = query.Where("date <= ?", params.To.Time)
	}
	if page.After != nil {
		query = query.Where("(date, site_id) > (?, ?)", page.After.Date, page.After.SiteID)
	}
	var rows []holiday
	if err := query.Find(&rows).Error; err != nil {
		return api.HolidayList{}, fmt.Errorf("list holidays org_id=%s: %w", user.OrgID, err)
	}
	rows, nextCursor, err := pagination.TrimPage(page, rows, func(row holiday) holidayKey {
		return holidayKey{Date: row.Date, SiteID: row.SiteID}
	})
	items := make([]api.Holiday, len(rows))
	for index, row := range rows {
		items[index] = toHoliday(user, row)
	}
	return api.HolidayList{Items: items, NextCursor: nextCursor}, err
}

// CreateHoliday adds a holiday at one site.
func (s *Service) CreateHoliday(ctx context.Context, user identity.User, input api.HolidayInput) (api.Holiday, error) {
	site, err := user.RequireSite(input.SiteID)
	if err != nil {
		return api.Holiday{}, err
	}
	row := holiday{ID: database.ResolveID(input.ID), SiteID: site.ID, Date: input.Date.Time, Name: strings.TrimSpace(input.Name)}
	return toHoliday(user, row), s.runScheduleChange(ctx, user.OrgID, func(ctx context.Context) error {
		err := s.DB.WithContext(ctx).Create(&row).Error
		if database.GetViolatedConstraint(err) == "holidays_date_key" {
			return apperror.NewFieldError("duplicateHoliday", "date", site.Name+" already has a holiday on this date.")
		}
		if err != nil {
			return fmt.Errorf("insert holiday id=%s: %w", row.ID, err)
		}
		if err := s.recomputeHoliday(ctx, row); err != nil {
			return err
		}
		return s.audit.RecordChanges(ctx, user, audit.Change{
			Action: "created", EntityType: "holiday", EntityID: row.ID, EntityName: row.Name, SiteID: &row.SiteID,
			After: buildHolidayAuditValues(user, row),
		})
	})
}

// DeleteHoliday removes a holiday.
func (s *Service) DeleteHoliday(ctx context.Context, user identity.User, holidayID uuid.UUID) error {
	return s.runScheduleChange(ctx, user.OrgID, func(ctx context.Context) error {
		var row holiday
		result := s.DB.WithContext(ctx).Clauses(clause.Returning{}).
			Where("id = ? AND site_id = ANY(?)", holidayID, database.NewArray(user.SiteIDs())).Delete(&row)
		if result.Error != nil {
			return fmt.Errorf("delete holiday id=%s: %w", holidayID, result.Error)
		}
		if result.RowsAffected == 0 {
			return apperror.NewNotFound("holiday")
		}
		if err := s.recomputeHoliday(ctx, row); err != nil {
			return err
		}
		return s.audit.RecordChanges(ctx, user, audit.Change{
			Action: "deleted", EntityType: "holiday", EntityID: row.ID, EntityName: row.Name, SiteID: &row.SiteID,
			Before: buildHolidayAuditValues(user, row),
		})
	})
}

// recomputeHoliday covers people without a stored day too: their first punch may not have committed.
func (s *Service) recomputeHoliday(ctx context.Context, row holiday) error {
	var personIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Raw(`
		SELECT id FROM people WHERE site_id = @SiteID
		UNION SELECT person_id FROM past_attendance_settings WHERE site_id = @SiteID AND upper(dates) > @Date`,
		row).Scan(&personIDs).Error
	if err != nil {
		return fmt.Errorf("list people site_id=%s: %w", row.SiteID, err)
	}
	return s.attendance.RecomputeDates(ctx, personIDs, row.Date, row.Date)
}

func toHoliday(user identity.User, row holiday) api.Holiday {
	site, _ := user.FindSite(row.SiteID)
	return api.Holiday{ID: row.ID, SiteID: row.SiteID, SiteName: site.Name, Date: types.Date{Time: row.Date}, Name: row.Name}
}

func buildHolidayAuditValues(user identity.User, row holiday) map[string]any {
	item := toHoliday(user, row)
	return map[string]any{"name": item.Name, "site": item.SiteName, "date": item.Date.String()}
}
