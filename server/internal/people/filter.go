package people

import (
	"context"
	"strings"
	"unicode/utf8"

	"gorm.io/gorm"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/credentialkey"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/textnorm"
)

const trigramLength = 3

// Filter narrows a list of people. A nil field does not narrow it.
type Filter api.ListPersonSummariesParams

func canReadAccess(user identity.User) bool {
	return user.HasRole(api.RoleAdmin, api.RoleOperator)
}

func canReadShifts(user identity.User) bool {
	return user.HasRole(api.RoleAdmin, api.RoleHR)
}

// buildMatchQuery returns a query on people for the rows within user's scope that match filter.
func (s *Service) buildMatchQuery(ctx context.Context, user identity.User, filter Filter) (*gorm.DB, error) {
	usesAccess := filter.AccessGroupID != nil || filter.HasCard != nil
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
	if filter.ShiftID != nil {
		query = query.Where(`EXISTS (
			SELECT FROM shift_assignments, sites
			WHERE person_id = people.id AND sites.id = people.site_id AND shift_id = ?
				AND dates @> (?::timestamptz AT TIME ZONE sites.timezone)::date)`, *filter.ShiftID, s.Clock.Now())
	}
	const hasCard = "EXISTS (SELECT FROM credentials WHERE person_id = people.id AND kind = 'card' AND status <> 'revoked')"
	if filter.HasCard != nil && *filter.HasCard {
		query = query.Where(hasCard)
	} else if filter.HasCard != nil {
		query = query.Not(hasCard)
	}
	if search := textnorm.TrimOptional(filter.Search); search != nil {
		query = query.Where(s.buildSearchCondition(ctx, user, *search))
	}
	return query, nil
}

// buildSearchCondition matches people whose name and code contain every word of search, and the
// holders of the card with that number.
func (s *Service) buildSearchCondition(ctx context.Context, user identity.User, search string) *gorm.DB {
	condition := s.DB.WithContext(ctx)
	words := strings.Fields(textnorm.Fold(strings.ReplaceAll(search, ",", " ")))
	if len(words) == 0 {
		return condition.Where("false")
	}
	for _, word := range words {
		if utf8.RuneCountInString(word) < trigramLength {
			// With LIKE, a cached plan could read the whole trigram index for a word that has no trigram.
			condition = condition.Where("strpos(search_key, ?) > 0", word)
		} else {
			condition = condition.Where("search_key LIKE ?", database.BuildContainsPattern(word))
		}
	}
	if !canReadAccess(user) {
		return condition
	}
	return condition.Or("id = ANY(ARRAY(SELECT person_id FROM credentials WHERE match_key = ? AND org_id = ? AND kind = 'card'))",
		credentialkey.Build(api.CredentialKindCard, search, ""), user.OrgID)
}
