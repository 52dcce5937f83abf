package people

import (
	"context"
	"slices"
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
	return textnorm.TrimOptional(f.Search) == nil && !f.hasRelations()
}

// hasRelations reports whether f tests other tables than people.
func (f Filter) hasRelations() bool {
	return f.ShiftID != nil || f.HasCard != nil
}

// rowTests are the SQL conditions that a person has, or lacks, a row in their one parameter, a subquery.
type rowTests struct {
	hasRow   string
	lacksRow string
}

var (
	// OFFSET 0 makes the subquery an index lookup for each person.
	testsByLookup = rowTests{hasRow: "EXISTS (? OFFSET 0)", lacksRow: "NOT EXISTS (? OFFSET 0)"}
	// The subquery compares only IDs, so the join handles narrow rows.
	testsByJoin = rowTests{hasRow: "EXISTS (?)", lacksRow: "id IN (SELECT id FROM people WHERE NOT EXISTS (?) OFFSET 0)"}
)

func canReadAccess(user identity.User) bool {
	return user.HasRole(api.RoleAdmin, api.RoleOperator)
}

func canReadShifts(user identity.User) bool {
	return user.HasRole(api.RoleAdmin, api.RoleHR)
}

// buildCandidateQuery returns a query on people for the rows within user's scope that match filter,
// apart from what matchRelations tests.
func (s *Service) buildCandidateQuery(ctx context.Context, user identity.User, filter Filter) (*gorm.DB, error) {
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
	if search := textnorm.TrimOptional(filter.Search); search != nil {
		condition, err := s.buildSearchCondition(ctx, user, *search)
		if err != nil {
			return nil, err
		}
		query = query.Where(condition)
	}
	return query, nil
}

// matchRelations narrows query, which reads people, by filter's shift and card.
func (s *Service) matchRelations(query *gorm.DB, user identity.User, filter Filter, tests rowTests) *gorm.DB {
	if filter.ShiftID != nil {
		query = query.Where(tests.hasRow, s.buildAssignmentSubquery(user, *filter.ShiftID))
	}
	cards := gorm.Expr("SELECT FROM credentials WHERE person_id = people.id AND kind = 'card' AND status <> 'revoked'")
	if filter.HasCard != nil && *filter.HasCard {
		query = query.Where(tests.hasRow, cards)
	} else if filter.HasCard != nil {
		query = query.Where(tests.lacksRow, cards)
	}
	return query
}

// buildAssignmentSubquery has a row for a person who has the shift on their site's current date.
func (s *Service) buildAssignmentSubquery(user identity.User, shiftID uuid.UUID) clause.Expr {
	siteDates := make([]time.Time, len(user.Sites))
	for index, site := range user.Sites {
		siteDates[index] = sitetime.GetDate(s.Clock.Now(), site.Location)
	}
	distinctDates := slices.CompactFunc(slices.SortedFunc(slices.Values(siteDates), time.Time.Compare), time.Time.Equal)
	// With only equalities to the outer query, the planner can start from a rare shift's assignments.
	return gorm.Expr(`
		SELECT FROM shift_assignments JOIN unnest(?::date[]) AS today ON is_usually_true(dates @> today)
		WHERE person_id = people.id AND shift_id = ? AND today = (?::date[])[array_position(?::uuid[], people.site_id)]`,
		database.NewArray(distinctDates), shiftID, database.NewArray(siteDates), database.NewArray(user.SiteIDs()))
}
