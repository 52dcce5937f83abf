package events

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
	"lintel/server/internal/platform/textnorm"
)

// PresenceLifetime is how long a person counts as on site after an entry with no exit.
const PresenceLifetime = 24 * time.Hour

// maxSortedPeopleCount is the most people who are read whole and sorted for each page.
const maxSortedPeopleCount = 2000

type nameKey struct {
	SearchKey string
	PersonID  uuid.UUID
	SiteID    uuid.UUID
}

type personOnSiteRow struct {
	api.PersonOnSite
	SearchKey string
}

// ListPeopleOnSite returns a page of the people who are inside user's sites, by name.
func (s *Service) ListPeopleOnSite(ctx context.Context, user identity.User, params api.ListPeopleOnSiteParams) (api.PersonOnSiteList, error) {
	var list api.PersonOnSiteList
	page, err := pagination.ParseRequest[nameKey](params.Limit, params.Cursor)
	if err != nil {
		return list, err
	}
	siteIDs, err := user.ResolveSiteFilter(params.SiteID)
	if err != nil {
		return list, err
	}
	if list.TotalCount, err = s.CountPeopleOnSite(ctx, siteIDs...); err != nil {
		return list, err
	}

	candidates := s.joinPeopleAndPresence(ctx, siteIDs, list.TotalCount).Where("people.org_id = ?", user.OrgID)
	if params.Search != nil {
		candidates = candidates.Where("strpos(people.search_key, ?) > 0", textnorm.Fold(*params.Search))
	}
	rows, err := s.findPeoplePage(ctx, candidates, page)
	if err != nil {
		return list, fmt.Errorf("list people on site user_id=%s: %w", user.ID, err)
	}
	rows, list.NextCursor, err = pagination.TrimPage(page, rows, func(row personOnSiteRow) nameKey {
		return nameKey{SearchKey: row.SearchKey, PersonID: row.PersonID, SiteID: row.SiteID}
	})
	for _, row := range rows {
		list.Items = append(list.Items, row.toAPI(user))
	}
	return list, err
}

func (s *Service) findPeoplePage(ctx context.Context, query *gorm.DB, page pagination.Request[nameKey]) ([]personOnSiteRow, error) {
	if after := page.After; after != nil {
		query = query.Where("people.search_key >= ? AND (people.search_key, people.id, presence.site_id) > (?, ?, ?)",
			after.SearchKey, after.SearchKey, after.PersonID, after.SiteID)
	}
	// The page is found in the name index alone, and only its people's rows are read.
	query = query.Select("presence.*, people.search_key").Order("people.search_key, people.id, presence.site_id")
	var rows []personOnSiteRow
	err := s.DB.WithContext(ctx).Table("(?) AS page", query.Limit(page.QueryLimit())).
		Select("page.*, people.full_name, people.site_id AS person_site_id, people.employee_code, doors.name AS last_door_name").
		Joins("JOIN people ON people.id = page.person_id").
		Joins("JOIN doors ON doors.id = page.last_door_id").
		Order("page.search_key, page.person_id, page.site_id").Scan(&rows).Error
	return rows, err
}

// joinPeopleAndPresence fixes the join order by peopleCount, because the planner's statistics lag
// behind a site that fills and empties every day. With a high count most people are inside, so
// reading people in name order fills a page at once.
func (s *Service) joinPeopleAndPresence(ctx context.Context, siteIDs []uuid.UUID, peopleCount int) *gorm.DB {
	presence := s.queryPresence(ctx, siteIDs)
	if peopleCount > maxSortedPeopleCount {
		return s.DB.WithContext(ctx).Table("people CROSS JOIN LATERAL (? OFFSET 0) AS presence", presence.Where("person_id = people.id"))
	}
	return s.DB.WithContext(ctx).Table(
		"(?) AS presence CROSS JOIN LATERAL (SELECT * FROM people WHERE id = presence.person_id OFFSET 0) AS people", presence)
}

func (r personOnSiteRow) toAPI(user identity.User) api.PersonOnSite {
	person := r.PersonOnSite
	person.LastAt = person.LastAt.In(user.GetSiteLocation(person.SiteID))
	if !isPersonInScope(user, person.PersonSiteID) {
		person.PersonSiteID, person.EmployeeCode = nil, nil
	}
	return person
}

// CountPeopleOnSite counts the people who entered siteIDs within PresenceLifetime and have not left.
func (s *Service) CountPeopleOnSite(ctx context.Context, siteIDs ...uuid.UUID) (int, error) {
	var peopleCount int64
	if err := s.queryPresence(ctx, siteIDs).Count(&peopleCount).Error; err != nil {
		return 0, fmt.Errorf("count people on site site_ids=%v: %w", siteIDs, err)
	}
	return int(peopleCount), nil
}

func (s *Service) queryPresence(ctx context.Context, siteIDs []uuid.UUID) *gorm.DB {
	return s.DB.WithContext(ctx).Table("presence_states AS presence").
		Where("site_id = ANY(?) AND inside AND last_at > ?", database.NewArray(siteIDs), s.Clock.Now().Add(-PresenceLifetime))
}
