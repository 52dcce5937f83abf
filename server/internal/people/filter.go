package people

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/sitetime"
	"lintel/server/internal/platform/textnorm"
)

// Filter narrows a list of people. A nil field does not narrow it.
type Filter api.ListPersonSummariesParams

// isCountable reports whether one index of people can count the matches.
func (f Filter) isCountable() bool {
	return textnorm.TrimOptional(f.Search) == nil && f.ShiftID == nil && f.HasCard == nil
}

func canReadAccess(user identity.User) bool {
	return user.HasRole(api.RoleAdmin, api.RoleOperator)
}

func canReadShifts(user identity.User) bool {
	return user.HasRole(api.RoleAdmin, api.RoleHR)
}

// buildMatchQuery returns a query on people for the rows within user's scope that match filter.
func (s *Service) buildMatchQuery(ctx context.Context, user identity.User, filter Filter) (*gorm.DB, error) {
	usesAccess := filter.AccessGroupID != nil || filter.HasAccessGroup != nil || filter.HasCard != nil
	if usesAccess && !canReadAccess(user) || filter.ShiftID != nil && !canReadShifts(user) {
		return nil, apperror.NewForbidden()
	}
	siteIDs, err := user.ResolveSiteFilter(filter.SiteID)
	if err != nil {
		return nil, err
	}
	query := s.DB.WithContext(ctx).Table("people").Where("org_id = ? AND site_id = ANY(?)", user.OrgID, database.NewArray(siteIDs))
	if filter.Active != nil {
		query = query.Where("active = ?", *filter.Active)
	}
	if filter.AccessGroupID != nil {
		query = query.Where("access_group_id = ?", *filter.AccessGroupID)
	}
	if filter.HasAccessGroup != nil && *filter.HasAccessGroup {
		query = query.Where("access_group_id IS NOT NULL")
	} else if filter.HasAccessGroup != nil {
		query = query.Where("access_group_id IS NULL")
	}
	if filter.ShiftID != nil {
		query = query.Where(s.buildShiftCondition(user, *filter.ShiftID))
	}
	const hasCard = "EXISTS (SELECT FROM credentials WHERE person_id = people.id AND kind = 'card' AND status <> 'revoked')"
	if filter.HasCard != nil && *filter.HasCard {
		query = query.Where(hasCard)
	} else if filter.HasCard != nil {
		query = query.Not(hasCard)
	}
	if search := textnorm.TrimOptional(filter.Search); search != nil {
		condition, err := s.buildSearchCondition(ctx, user, *search)
		if err != nil {
			return nil, err
		}
		query = query.Where(condition)
	}
	return query, nil
}

// buildShiftCondition matches the people who have the shift on their site's current date.
func (s *Service) buildShiftCondition(user identity.User, shiftID uuid.UUID) clause.Expr {
	siteDates := make([]time.Time, len(user.Sites))
	for index, site := range user.Sites {
		siteDates[index] = sitetime.GetDate(s.Clock.Now(), site.Location)
	}
	return gorm.Expr(`EXISTS (
		SELECT FROM shift_assignments
		WHERE person_id = people.id AND shift_id = ? AND dates @> (?::date[])[array_position(?::uuid[], people.site_id)])`,
		shiftID, database.NewArray(siteDates), database.NewArray(user.SiteIDs()))
}
