package shifts

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/pagination"
	"lintel/server/internal/platform/sitetime"
)

// ListShifts returns a page of shifts in name order. The page key is the name.
func (s *Service) ListShifts(ctx context.Context, user identity.User, page pagination.Request[string]) (api.ShiftList, error) {
	query := s.queryShifts(ctx, user.OrgID).Order("lower(name)").Limit(page.QueryLimit())
	if user.HasRole(api.RoleHost) {
		query = query.Where("id IN (?)", s.queryCurrentAssignments(ctx, user).Select("shift_id"))
	}
	if page.After != nil {
		query = query.Where("lower(name) > lower(?)", *page.After)
	}
	var rows []shift
	if err := query.Find(&rows).Error; err != nil {
		return api.ShiftList{}, fmt.Errorf("list shifts org_id=%s: %w", user.OrgID, err)
	}
	rows, nextCursor, err := pagination.TrimPage(page, rows, func(row shift) string { return row.Name })
	if err != nil {
		return api.ShiftList{}, err
	}
	items, err := s.buildShifts(ctx, user, rows)
	return api.ShiftList{Items: items, NextCursor: nextCursor}, err
}

// GetShift returns one shift with today's values.
func (s *Service) GetShift(ctx context.Context, user identity.User, shiftID uuid.UUID) (api.Shift, error) {
	row, err := s.getShiftRow(ctx, user.OrgID, shiftID)
	if err != nil {
		return api.Shift{}, err
	}
	items, err := s.buildShifts(ctx, user, []shift{row})
	if err != nil {
		return api.Shift{}, err
	}
	return items[0], nil
}

func (s *Service) queryShifts(ctx context.Context, orgID uuid.UUID) *gorm.DB {
	return s.DB.WithContext(ctx).Model(&shift{}).Where("org_id = ? AND deleted_at IS NULL", orgID)
}

func (s *Service) getShiftRow(ctx context.Context, orgID, shiftID uuid.UUID) (shift, error) {
	var row shift
	err := s.queryShifts(ctx, orgID).Where("id = ?", shiftID).Take(&row).Error
	return row, database.TranslateError(err, "shift", shiftID)
}

// queryCurrentAssignments selects today's assignments of the active people whom user may read.
func (s *Service) queryCurrentAssignments(ctx context.Context, user identity.User) *gorm.DB {
	periods := s.DB.WithContext(ctx).Table("person_periods").Select("shift_id").
		Where("current_site_id = sites.id AND is_active AND shift_id IS NOT NULL AND from_date <= today AND until_date > today")
	sites := s.DB.WithContext(ctx).Table("sites").
		Select("id, (?::timestamptz AT TIME ZONE timezone)::date AS today", s.Clock.Now()).Where("org_id = ?", user.OrgID)
	if user.HasRole(api.RoleHost) {
		periods = periods.Where("person_id = ?", user.PersonID)
	} else {
		sites = sites.Where("id = ANY(?)", database.NewArray(user.SiteIDs()))
	}
	// OFFSET 0 computes each site's date once, and reads its people from one index range.
	return s.DB.WithContext(ctx).Table("(? OFFSET 0) AS sites CROSS JOIN LATERAL (? OFFSET 0) AS periods", sites, periods)
}

func (s *Service) listVersions(ctx context.Context, shiftIDs ...uuid.UUID) (map[uuid.UUID][]shiftVersion, error) {
	var versions []shiftVersion
	err := s.DB.WithContext(ctx).
		Select("shift_id, lower(dates) AS from_date, start_minute, end_minute, grace_min, overtime_after_min, week_off_mask").
		Where("shift_id = ANY(?)", database.NewArray(shiftIDs)).Order("dates").Find(&versions).Error
	if err != nil {
		return nil, fmt.Errorf("list shift versions shift_count=%d: %w", len(shiftIDs), err)
	}
	versionsByShift := map[uuid.UUID][]shiftVersion{}
	for _, version := range versions {
		versionsByShift[version.ShiftID] = append(versionsByShift[version.ShiftID], version)
	}
	return versionsByShift, nil
}

// getVersionOn returns the one of a shift's versions, oldest first, that applies on date.
func getVersionOn(versions []shiftVersion, date time.Time) shiftVersion {
	current := versions[0]
	for _, version := range versions[1:] {
		if !version.FromDate.After(date) {
			current = version
		}
	}
	return current
}

func (s *Service) buildShifts(ctx context.Context, user identity.User, rows []shift) ([]api.Shift, error) {
	shiftIDs := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		shiftIDs[index] = row.ID
	}
	versionsByShift, err := s.listVersions(ctx, shiftIDs...)
	if err != nil {
		return nil, err
	}
	personCounts, err := s.countPeopleByShift(ctx, user)
	if err != nil {
		return nil, err
	}
	items := make([]api.Shift, len(rows))
	for index, row := range rows {
		current := toShiftPeriod(getVersionOn(versionsByShift[row.ID], s.getToday(user)))
		items[index] = api.Shift{
			ID: row.ID, Name: row.Name, Start: current.Start, End: current.End, GraceMin: current.GraceMin,
			OvertimeAfterMin: current.OvertimeAfterMin, WeekOff: current.WeekOff,
			PersonCount: personCounts[row.ID], Version: row.Version,
		}
		for _, version := range versionsByShift[row.ID] {
			items[index].Periods = append(items[index].Periods, toShiftPeriod(version))
		}
	}
	return items, nil
}

func (s *Service) countPeopleByShift(ctx context.Context, user identity.User) (map[uuid.UUID]int, error) {
	var rows []struct {
		ShiftID     uuid.UUID
		PersonCount int
	}
	err := s.queryCurrentAssignments(ctx, user).Select("shift_id, count(*) AS person_count").Group("shift_id").Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("count people by shift org_id=%s: %w", user.OrgID, err)
	}
	counts := make(map[uuid.UUID]int, len(rows))
	for _, row := range rows {
		counts[row.ShiftID] = row.PersonCount
	}
	return counts, nil
}

func (s *Service) getToday(user identity.User) time.Time {
	return sitetime.GetDate(s.Clock.Now(), user.OrgLocation)
}
