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

const latestEntryFirst = "presence.last_at DESC, presence.person_id DESC"

// ListPeopleOnSite returns a page of the people who are inside user's sites, latest entry first.
func (s *Service) ListPeopleOnSite(ctx context.Context, user identity.User, params api.ListPeopleOnSiteParams) (api.PersonOnSiteList, error) {
	var list api.PersonOnSiteList
	page, err := pagination.ParseRequest[sortKey](params.Limit, params.Cursor)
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

	presence := s.queryPresence(ctx, siteIDs).Order(latestEntryFirst).Limit(page.QueryLimit())
	if params.Search != nil {
		presence = presence.Where("person_id IN (SELECT id FROM people WHERE org_id = ? AND search_key LIKE ?)",
			user.OrgID, database.BuildContainsPattern(textnorm.Fold(*params.Search)))
	}
	if page.After != nil {
		presence = presence.Where("(last_at, person_id) < (?, ?)", page.After.At, page.After.ID)
	}
	var people []api.PersonOnSite
	err = s.DB.WithContext(ctx).Table("(?) AS presence", presence).
		Select(`presence.person_id, presence.site_id, presence.last_at, doors.name AS last_door_name,
			people.full_name, people.site_id AS person_site_id, people.employee_code`).
		Joins("JOIN people ON people.id = presence.person_id").
		Joins("JOIN doors ON doors.id = presence.last_door_id").
		Order(latestEntryFirst).Scan(&people).Error
	if err != nil {
		return list, fmt.Errorf("list people on site user_id=%s: %w", user.ID, err)
	}
	for index := range people {
		person := &people[index]
		person.LastAt = person.LastAt.In(user.GetSiteLocation(person.SiteID))
		if !isPersonInScope(user, person.PersonSiteID) {
			person.PersonSiteID, person.EmployeeCode = nil, nil
		}
	}
	list.Items, list.NextCursor, err = pagination.TrimPage(page, people, func(person api.PersonOnSite) sortKey {
		return sortKey{At: person.LastAt, ID: person.PersonID}
	})
	return list, err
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
