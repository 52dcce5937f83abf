package events

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/pagination"
	"lintel/server/internal/platform/siterange"
)

const newestEventFirst = "events.at DESC, events.id DESC"

// ListDoorEvents returns a page of the swipes at user's sites, newest first.
func (s *Service) ListDoorEvents(ctx context.Context, user identity.User, params api.ListDoorEventsParams) (api.DoorEventList, error) {
	page, err := pagination.ParseRequest[pagination.TimeKey](params.Limit, params.Cursor)
	if err != nil {
		return api.DoorEventList{}, err
	}
	ranges, err := siterange.ResolveFilter(ctx, s.DB, user,
		siterange.Filter{SiteID: params.SiteID, DoorID: params.DoorID, From: params.From, To: params.To})
	if err != nil {
		return api.DoorEventList{}, err
	}
	if params.PersonID, err = s.resolvePersonFilter(ctx, user, params.PersonID); err != nil {
		return api.DoorEventList{}, err
	}

	candidates := s.queryCandidates(ctx, params)
	if user.HasRole(api.RoleHost) {
		candidates = candidates.Where("is_punch")
	}
	if params.Until != nil {
		ranges = ranges.TruncateAfter(*params.Until)
	}
	if page.After != nil {
		ranges = ranges.TruncateAfter(page.After.At)
		candidates = candidates.Where("at < ? OR id < ?", page.After.At, page.After.ID)
	}
	events, err := s.findNewestEvents(ctx, candidates, ranges, params.Result, page.QueryLimit())
	if err != nil {
		return api.DoorEventList{}, fmt.Errorf("list door events user_id=%s: %w", user.ID, err)
	}
	events, nextCursor, err := pagination.TrimPage(page, events, func(event api.DoorEvent) pagination.TimeKey {
		return pagination.TimeKey{At: event.At, ID: event.ID}
	})
	for index, event := range events {
		events[index] = PresentEvent(event, user)
	}
	return api.DoorEventList{Items: events, NextCursor: nextCursor}, err
}

// resolvePersonFilter returns the person whose events are listed. A host is limited to their own.
func (s *Service) resolvePersonFilter(ctx context.Context, user identity.User, personID *uuid.UUID) (*uuid.UUID, error) {
	if user.HasRole(api.RoleHost) {
		if personID != nil && !user.IsPerson(*personID) {
			return nil, apperror.NewNotFound("person")
		}
		// The nil UUID matches no event, for a host who is not linked to a person.
		return cmp.Or(user.PersonID, new(uuid.Nil)), nil
	}
	if personID == nil {
		return nil, nil
	}
	var personCount int64
	err := s.DB.WithContext(ctx).Table("people").Where("id = ? AND org_id = ?", personID, user.OrgID).Count(&personCount).Error
	if err != nil {
		return nil, fmt.Errorf("check person_id=%s: %w", personID, err)
	}
	if personCount == 0 {
		return nil, apperror.NewNotFound("person")
	}
	return personID, nil
}

// queryCandidates returns the subquery for the swipes of one row of site_range, with any result.
func (s *Service) queryCandidates(ctx context.Context, params api.ListDoorEventsParams) *gorm.DB {
	query := s.DB.WithContext(ctx).Table("door_events AS events")
	if params.PersonID != nil {
		// OFFSET 0 keeps the planner on the person's index, where it might walk a door's or site's.
		query = query.Table(`(
			SELECT * FROM door_events WHERE person_id = ? AND at >= site_range.start_at AND at < site_range.end_at
			ORDER BY at DESC OFFSET 0) AS events`, params.PersonID)
	}
	query = query.Where("type = 'swipe' AND at >= site_range.start_at AND at < site_range.end_at")
	if params.DoorID != nil {
		// site_range then holds only the door's site.
		return query.Where("door_id = ?", params.DoorID)
	}
	return query.Where("events.site_id = site_range.site_id")
}

// findNewestEvents merges the newest candidates of each site and result. Each result is a subquery
// of its own, so that a rare denial is read in order from the partial index of denials.
func (s *Service) findNewestEvents(ctx context.Context, candidates *gorm.DB, ranges siterange.Ranges, results *[]api.AccessResult, limit int) ([]api.DoorEvent, error) {
	candidates = candidates.Order(newestEventFirst).Limit(limit).Session(&gorm.Session{})
	siteEvents := candidates
	if results != nil {
		siteEvents = s.DB.WithContext(ctx).Raw(`
			SELECT matches.* FROM (SELECT DISTINCT unnest(?::text[])) requested (result),
				LATERAL ((?) UNION ALL (?)) matches`,
			database.NewArray(*results),
			candidates.Where("requested.result = 'granted' AND events.result = 'granted'"),
			candidates.Where("events.result = requested.result AND events.result <> 'granted'"))
	}
	newestEvents := s.DB.WithContext(ctx).Table("? CROSS JOIN LATERAL (?) AS events", ranges.BuildTable(), siteEvents).
		Select("events.*").Order(newestEventFirst).Limit(limit)

	var events []api.DoorEvent
	err := s.DB.WithContext(ctx).Table("(?) AS events", newestEvents).
		Select(`events.*, doors.name AS door_name,
			people.full_name AS person_name, people.site_id AS person_site_id, people.employee_code`).
		Joins("JOIN doors ON doors.id = events.door_id").
		Joins("LEFT JOIN people ON people.id = events.person_id").
		Order(newestEventFirst).Scan(&events).Error
	return events, err
}

// PresentEvent converts event to its site's time and removes what user may not learn.
func PresentEvent(event api.DoorEvent, user identity.User) api.DoorEvent {
	site, _ := user.FindSite(event.SiteID)
	event.SiteName, event.At = site.Name, event.At.In(site.Location)
	if !user.HasRole(api.RoleAdmin) {
		event.CredentialValue = nil
	}
	if !isPersonInScope(user, event.PersonSiteID) {
		event.PersonSiteID, event.EmployeeCode = nil, nil
	}
	return event
}
