package review

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/sitetime"
)

// PersonColumns selects a Person from the tables people and sites.
const PersonColumns = `people.id AS person_id, people.full_name AS person_name,
	people.start_date AS person_start_date, sites.id AS person_site_id, sites.name AS person_site_name,
	sites.timezone AS person_timezone`

var approverRoles = []api.Role{api.RoleAdmin, api.RoleHR}

// Person is whom an item is about.
type Person struct {
	ID        uuid.UUID
	Name      string    `gorm:"->"`
	StartDate time.Time `gorm:"->"`
	SiteID    uuid.UUID `gorm:"->"`
	SiteName  string    `gorm:"->"`
	Timezone  Timezone  `gorm:"->;type:text"`
}

// Timezone is a location that is read from a column of IANA names.
type Timezone struct {
	Location *time.Location
}

// Scan implements sql.Scanner.
func (t *Timezone) Scan(name any) (err error) {
	t.Location, err = sitetime.LoadLocation(fmt.Sprint(name))
	return err
}

// GetDate returns the date of instant at the person's site.
func (p Person) GetDate(instant time.Time) time.Time {
	return sitetime.GetDate(instant, p.Timezone.Location)
}

// HasApprover reports whether user may decide the person's items.
func (p Person) HasApprover(user identity.User) bool {
	_, hasSite := user.FindSite(p.SiteID)
	return hasSite && user.HasRole(approverRoles...) && !user.IsPerson(p.ID)
}

// GetPerson returns user's own person, who is also the default, or one whose approver user is.
func (s *Service) GetPerson(ctx context.Context, user identity.User, personID *uuid.UUID) (Person, error) {
	if personID == nil {
		personID = user.PersonID
	}
	if personID == nil {
		return Person{}, apperror.New(apperror.KindInvalid, "noLinkedPerson",
			"Your login isn't linked to a person yet. Ask an administrator to link it.")
	}
	var rows []struct {
		Person Person `gorm:"embedded;embeddedPrefix:person_"`
	}
	err := s.DB.WithContext(ctx).Table("people").Select(PersonColumns).Joins("JOIN sites ON sites.id = people.site_id").
		Where("people.id = ?", *personID).Scan(&rows).Error
	if err != nil {
		return Person{}, fmt.Errorf("read person id=%s: %w", *personID, err)
	}
	if len(rows) == 0 || (!user.IsPerson(*personID) && !rows[0].Person.HasApprover(user)) {
		return Person{}, apperror.NewNotFound("person")
	}
	return rows[0].Person, nil
}
