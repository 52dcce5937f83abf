// Package siterange reads the newest rows of a history table across sites, whose dates begin at
// different instants.
package siterange

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/sitetime"
	"lintel/server/internal/platform/validation"
)

var maxTime = time.Date(9999, time.December, 31, 0, 0, 0, 0, time.UTC)

// Filter holds the query parameters that select sites and dates. Each one is optional.
type Filter struct {
	SiteID *uuid.UUID
	DoorID *uuid.UUID
	From   *types.Date
	To     *types.Date
}

// Ranges is one half-open time range for each site.
type Ranges struct {
	siteIDs    []uuid.UUID
	startTimes []time.Time
	endTimes   []time.Time
}

// ResolveFilter returns the ranges that filter selects, and refuses a site or door outside user's scope.
func ResolveFilter(ctx context.Context, db *database.DB, user identity.User, filter Filter) (Ranges, error) {
	if err := validation.ValidateDateOrder(filter.From, filter.To); err != nil {
		return Ranges{}, err
	}
	siteIDs, err := resolveSiteIDs(ctx, db, user, filter)
	if err != nil {
		return Ranges{}, err
	}
	var ranges Ranges
	for _, siteID := range siteIDs {
		start, end := time.Time{}, maxTime
		if filter.From != nil {
			start = sitetime.GetDayStart(filter.From.Time, user.GetSiteLocation(siteID))
		}
		if filter.To != nil {
			end = sitetime.GetDayStart(filter.To.AddDate(0, 0, 1), user.GetSiteLocation(siteID))
		}
		ranges.AddRange(siteID, start, end)
	}
	return ranges, nil
}

func resolveSiteIDs(ctx context.Context, db *database.DB, user identity.User, filter Filter) ([]uuid.UUID, error) {
	siteIDs, err := user.ResolveSiteFilter(filter.SiteID)
	if err != nil || filter.DoorID == nil {
		return siteIDs, err
	}
	var doorSiteIDs []uuid.UUID
	err = db.WithContext(ctx).Table("doors").
		Where("id = ? AND site_id = ANY(?)", filter.DoorID, database.NewArray(siteIDs)).Pluck("site_id", &doorSiteIDs).Error
	if err != nil {
		return nil, fmt.Errorf("load site of door_id=%s: %w", filter.DoorID, err)
	}
	if len(doorSiteIDs) == 0 {
		return nil, apperror.NewNotFound("door")
	}
	return doorSiteIDs, nil
}

// AddRange adds the instants from start up to, but not including, end.
func (r *Ranges) AddRange(siteID uuid.UUID, start, end time.Time) {
	r.siteIDs = append(r.siteIDs, siteID)
	r.startTimes = append(r.startTimes, start)
	r.endTimes = append(r.endTimes, end)
}

// TruncateAfter returns the ranges without the instants after last.
func (r Ranges) TruncateAfter(last time.Time) Ranges {
	var truncated Ranges
	for index, end := range r.endTimes {
		if last.Before(end) {
			// PostgreSQL's timestamps have microsecond resolution.
			end = last.Add(time.Microsecond)
		}
		truncated.AddRange(r.siteIDs[index], r.startTimes[index], end)
	}
	return truncated
}

// BuildTable returns the FROM item site_range (site_id, start_at, end_at). A LATERAL subquery with
// a LIMIT then reads each site in index order; `site_id = ANY(…)` would sort the whole history.
func (r Ranges) BuildTable() clause.Expr {
	return gorm.Expr("unnest(?::uuid[], ?::timestamptz[], ?::timestamptz[]) site_range (site_id, start_at, end_at)",
		database.NewArray(r.siteIDs), database.NewArray(r.startTimes), database.NewArray(r.endTimes))
}
