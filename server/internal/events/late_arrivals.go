package events

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/pagination"
	"lintel/server/internal/platform/siterange"
	"lintel/server/internal/platform/sitetime"
)

const latestArrivalFirst = "days.first_in DESC, days.person_id DESC"

type lateArrivalRow struct {
	PersonID     uuid.UUID
	FullName     string
	EmployeeCode string
	SiteID       uuid.UUID
	Date         time.Time
	FirstIn      time.Time
	LateMin      int
}

// ListLateArrivals returns a page of the people who arrived late today, latest first.
func (s *Service) ListLateArrivals(ctx context.Context, user identity.User, params api.ListLateArrivalsParams) (api.LateArrivalList, error) {
	var list api.LateArrivalList
	page, err := pagination.ParseRequest[pagination.TimeKey](params.Limit, params.Cursor)
	if err != nil {
		return list, err
	}
	siteIDs, err := user.ResolveSiteFilter(params.SiteID)
	if err != nil {
		return list, err
	}
	if list.TotalCount, err = s.CountLateArrivals(ctx, user, siteIDs...); err != nil {
		return list, err
	}

	siteDays := s.queryLateDays(ctx).Order(latestArrivalFirst).Limit(page.QueryLimit())
	if page.After != nil {
		siteDays = siteDays.Where("(first_in, person_id) < (?, ?)", page.After.At, page.After.ID)
	}
	var rows []lateArrivalRow
	err = s.DB.WithContext(ctx).Table("? CROSS JOIN LATERAL (?) AS days", s.getTodayRanges(user, siteIDs).BuildTable(), siteDays).
		Select("days.person_id, days.site_id, days.date, days.first_in, days.late_min, people.full_name, people.employee_code").
		Joins("JOIN people ON people.id = days.person_id").
		Order(latestArrivalFirst).Limit(page.QueryLimit()).Scan(&rows).Error
	if err != nil {
		return list, fmt.Errorf("list late arrivals user_id=%s: %w", user.ID, err)
	}
	rows, list.NextCursor, err = pagination.TrimPage(page, rows, func(row lateArrivalRow) pagination.TimeKey {
		return pagination.TimeKey{At: row.FirstIn, ID: row.PersonID}
	})
	for _, row := range rows {
		list.Items = append(list.Items, row.toAPI(user))
	}
	return list, err
}

// CountLateArrivals counts the people of siteIDs who arrived late today.
func (s *Service) CountLateArrivals(ctx context.Context, user identity.User, siteIDs ...uuid.UUID) (int, error) {
	var arrivalCount int
	err := s.DB.WithContext(ctx).Raw("SELECT coalesce(sum((?)), 0) FROM ?",
		s.queryLateDays(ctx).Select("count(*)"), s.getTodayRanges(user, siteIDs).BuildTable()).Scan(&arrivalCount).Error
	if err != nil {
		return 0, fmt.Errorf("count late arrivals site_ids=%v: %w", siteIDs, err)
	}
	return arrivalCount, nil
}

// queryLateDays returns the subquery for one row of site_range. It selects by first_in, because an
// arrival after midnight for a night shift is stored under the previous date.
func (s *Service) queryLateDays(ctx context.Context) *gorm.DB {
	return s.DB.WithContext(ctx).Table("attendance_days AS days").Where(`late_min > 0 AND days.site_id = site_range.site_id
		AND first_in >= site_range.start_at AND first_in < site_range.end_at`)
}

func (s *Service) getTodayRanges(user identity.User, siteIDs []uuid.UUID) siterange.Ranges {
	var ranges siterange.Ranges
	for _, siteID := range siteIDs {
		location := user.GetSiteLocation(siteID)
		today := sitetime.GetDate(s.Clock.Now(), location)
		ranges.AddRange(siteID, sitetime.GetDayStart(today, location), sitetime.GetDayStart(today.AddDate(0, 0, 1), location))
	}
	return ranges
}

func (r lateArrivalRow) toAPI(user identity.User) api.LateArrival {
	arrival := api.LateArrival{
		PersonID:     r.PersonID,
		FullName:     r.FullName,
		EmployeeCode: r.EmployeeCode,
		SiteID:       r.SiteID,
		Date:         types.Date{Time: r.Date},
		FirstIn:      r.FirstIn.In(user.GetSiteLocation(r.SiteID)),
	}
	// The minutes reveal when the day was due to start, and so a half day of leave.
	if user.HasRole(api.RoleAdmin, api.RoleHR) {
		arrival.LateMin = &r.LateMin
	}
	return arrival
}
