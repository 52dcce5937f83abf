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
	fullDays   daySource = "list_attendance_days(?, ?, ?, ?)"
	dayFigures daySource = "list_attendance_figures(?, ?, ?, ?)"
)

// Selection is the days that a request asks for.
type Selection struct {
	From     time.Time
	To       time.Time
	PersonID *uuid.UUID
	SiteID   *uuid.UUID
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

// queryDays selects the rows of source that selection asks for and user may read.
func (s *Service) queryDays(ctx context.Context, source daySource, user identity.User, selection Selection) (*gorm.DB, error) {
	siteIDs, err := user.ResolveSiteFilter(selection.SiteID)
	if err != nil {
		return nil, err
	}
	personID := selection.PersonID
	if user.HasRole(api.RoleHost) && personID == nil {
		if personID = user.PersonID; personID == nil {
			siteIDs = nil
		}
	}
	if personID != nil {
		personSiteIDs, err := s.listReadableSiteIDs(ctx, user, *personID)
		if err != nil {
			return nil, err
		}
		if selection.SiteID == nil {
			siteIDs = personSiteIDs
		}
	}
	query := s.DB.WithContext(ctx).
		Table(string(source), database.NewArray(siteIDs), selection.From, selection.To, s.Clock.Now())
	if personID != nil {
		query = query.Where("person_id = ?", *personID)
	}
	return query, nil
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
