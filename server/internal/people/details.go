package people

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"lintel/server/internal/api"
	"lintel/server/internal/credentials"
	"lintel/server/internal/events"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/phone"
)

// personDetails is a person with what screens show beside them.
type personDetails struct {
	Person          person `gorm:"embedded"`
	SiteName        string
	AccessGroupName *string
	ShiftID         *uuid.UUID
	ShiftName       *string
	UserID          *uuid.UUID
	Presence        *api.PersonPresence `gorm:"serializer:json"`
}

// GetPerson returns what user's role may learn about a person.
func (s *Service) GetPerson(ctx context.Context, user identity.User, personID uuid.UUID) (api.Person, error) {
	found, err := s.loadPeople(ctx, user, []uuid.UUID{personID})
	if err != nil {
		return api.Person{}, err
	}
	if len(found) == 0 {
		return api.Person{}, apperror.NewNotFound("person")
	}
	return found[0], nil
}

// loadPeople returns those of personIDs who are within user's scope, in name order.
func (s *Service) loadPeople(ctx context.Context, user identity.User, personIDs []uuid.UUID) ([]api.Person, error) {
	var rows []personDetails
	err := s.DB.WithContext(ctx).Raw(`
		SELECT people.*, sites.name AS site_name, access_groups.name AS access_group_name,
			shifts.id AS shift_id, shifts.name AS shift_name, users.id AS user_id,
			(SELECT json_build_object('isOnSite', inside AND last_at > @onSiteSince, 'inside', inside, 'lastAt', last_at,
					'siteId', visited_site.id, 'siteName', visited_site.name, 'doorName', doors.name)
				FROM presence_states
				JOIN sites AS visited_site ON visited_site.id = presence_states.site_id
				JOIN doors ON doors.id = last_door_id
				WHERE presence_states.person_id = people.id AND presence_states.site_id = ANY(@siteIDs)
				ORDER BY last_at DESC LIMIT 1) AS presence
		FROM people
		JOIN sites ON sites.id = people.site_id
		LEFT JOIN access_groups ON access_groups.id = people.access_group_id
		LEFT JOIN shift_assignments ON shift_assignments.person_id = people.id
			AND shift_assignments.dates @> (CAST(@now AS timestamptz) AT TIME ZONE sites.timezone)::date
		LEFT JOIN shifts ON shifts.id = shift_assignments.shift_id
		LEFT JOIN users ON users.person_id = people.id AND users.active
		WHERE people.id = ANY(@personIDs) AND sites.id = ANY(@siteIDs)
		ORDER BY people.search_key, people.id`, map[string]any{
		"personIDs":   database.NewArray(personIDs),
		"siteIDs":     database.NewArray(user.SiteIDs()),
		"now":         s.Clock.Now(),
		"onSiteSince": s.Clock.Now().Add(-events.PresenceLifetime),
	}).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("load people person_count=%d: %w", len(personIDs), err)
	}
	result := make([]api.Person, len(rows))
	for index, row := range rows {
		result[index] = row.toAPI(user)
	}
	if canReadAccess(user) {
		err = s.attachCredentials(ctx, user, result)
	}
	return result, err
}

func (s *Service) attachCredentials(ctx context.Context, user identity.User, holders []api.Person) error {
	locationsByPersonID := make(map[uuid.UUID]*time.Location, len(holders))
	for _, holder := range holders {
		locationsByPersonID[holder.ID] = user.GetSiteLocation(holder.SiteID)
	}
	credentialsByPersonID, err := credentials.NewService(s.Dependencies).ListByPerson(ctx, locationsByPersonID)
	for index, holder := range holders {
		holders[index].Credentials = new(credentialsByPersonID[holder.ID])
	}
	return err
}

func (d personDetails) toAPI(user identity.User) api.Person {
	result := api.Person{
		ID:           d.Person.ID,
		OrgID:        d.Person.OrgID,
		SiteID:       d.Person.SiteID,
		SiteName:     d.SiteName,
		EmployeeCode: d.Person.EmployeeCode,
		FullName:     d.Person.FullName,
		Email:        d.Person.Email,
		Phone:        d.Person.Phone,
		Active:       d.Person.Active,
		StartDate:    types.Date{Time: d.Person.StartDate},
		Presence:     d.Presence,
		Version:      d.Person.Version,
		CreatedAt:    d.Person.CreatedAt.In(user.GetSiteLocation(d.Person.SiteID)),
	}
	if d.Person.Phone != nil {
		result.FormattedPhone = new(phone.Format(*d.Person.Phone))
	}
	if d.Presence != nil {
		result.Presence.LastAt = d.Presence.LastAt.In(user.GetSiteLocation(d.Presence.SiteID))
	}
	if canReadAccess(user) {
		result.AccessGroupID, result.AccessGroupName = d.Person.AccessGroupID, d.AccessGroupName
	}
	if canReadShifts(user) {
		result.ShiftID, result.ShiftName = d.ShiftID, d.ShiftName
	}
	if user.HasRole(api.RoleAdmin) {
		result.UserID = d.UserID
	}
	return result
}
