package attendance

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
)

const (
	maxDayCount = 366
	// maxScannedDayCount limits the requests that read the days of every person at a site.
	maxScannedDayCount = 31
)

// daySource is a SQL function that derives statuses.
type daySource string

const (
	fullDays      daySource = "list_attendance_days(?, ?, ?, ?)"
	punchedDays   daySource = "list_punched_days(?, ?, ?, ?)"
	unpunchedDays daySource = "group_unpunched_days(?, ?, ?, ?)"
	// personFigures has the columns of those two that totals need, and also person_id.
	personFigures daySource = "(SELECT *, 1 AS day_count FROM list_attendance_figures(?, ?, ?, ?)) AS days"
)

// Selection is the days that a request asks for.
type Selection struct {
	From     time.Time
	To       time.Time
	PersonID *uuid.UUID
	SiteID   *uuid.UUID
}

// readableDays is a Selection within a user's scope.
type readableDays struct {
	siteIDs  []uuid.UUID
	from     time.Time
	to       time.Time
	personID *uuid.UUID
	readAt   time.Time
}

func (d readableDays) countDates() int {
	return int(d.to.Sub(d.from)/oneDay) + 1
}

func (d readableDays) withSites(siteIDs []uuid.UUID) readableDays {
	d.siteIDs = siteIDs
	return d
}

func (s Selection) isOnePerson(user identity.User) bool {
	return s.PersonID != nil || user.HasRole(api.RoleHost)
}

// getScanDayLimit returns the longest range of a request that reads every selected day.
func (s Selection) getScanDayLimit(user identity.User) int {
	if s.isOnePerson(user) {
		return maxDayCount
	}
	return maxScannedDayCount
}

// resolveSelection returns the part of selection that user may read.
func (s *Service) resolveSelection(ctx context.Context, user identity.User, selection Selection) (readableDays, error) {
	days := readableDays{from: selection.From, to: selection.To, personID: selection.PersonID, readAt: s.Clock.Now()}
	var err error
	if days.siteIDs, err = user.ResolveSiteFilter(selection.SiteID); err != nil {
		return days, err
	}
	if user.HasRole(api.RoleHost) && days.personID == nil {
		if days.personID = user.PersonID; days.personID == nil {
			days.siteIDs = nil
		}
	}
	if days.personID != nil {
		personSiteIDs, err := s.listReadableSiteIDs(ctx, user, *days.personID)
		if err != nil {
			return days, err
		}
		if selection.SiteID == nil {
			days.siteIDs = personSiteIDs
		}
	}
	return days, nil
}

// querySource selects the rows of source for days.
func (s *Service) querySource(ctx context.Context, source daySource, days readableDays) *gorm.DB {
	query := s.DB.WithContext(ctx).Table(string(source), database.NewArray(days.siteIDs), days.from, days.to, days.readAt)
	if days.personID != nil {
		query = query.Where("person_id = ?", *days.personID)
	}
	return query
}

// queryAllDays selects columns from the punched and from the unpunched days that meet condition. It is
// the fastest way to read the days of many people.
func (s *Service) queryAllDays(ctx context.Context, days readableDays, columns, condition string) *gorm.DB {
	return s.DB.WithContext(ctx).Raw("(?) UNION ALL (?)",
		s.querySource(ctx, punchedDays, days).Select(columns).Where(condition),
		s.querySource(ctx, unpunchedDays, days).Select(columns).Where(condition))
}

// listReadableSiteIDs returns those of a person's current and former sites whose days user may read.
// Users read all their own days, and a host reads nobody else's.
func (s *Service) listReadableSiteIDs(ctx context.Context, user identity.User, personID uuid.UUID) ([]uuid.UUID, error) {
	var siteIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Raw(`
		SELECT site_id FROM people WHERE id = ?
		UNION SELECT site_id FROM past_attendance_settings WHERE person_id = ?`, personID, personID).Scan(&siteIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list sites person_id=%s: %w", personID, err)
	}
	if user.IsPerson(personID) {
		return siteIDs, nil
	}
	siteIDs = slices.DeleteFunc(siteIDs, func(siteID uuid.UUID) bool {
		_, found := user.FindSite(siteID)
		return !found
	})
	if len(siteIDs) == 0 || user.HasRole(api.RoleHost) {
		return nil, apperror.NewNotFound("person")
	}
	return siteIDs, nil
}
